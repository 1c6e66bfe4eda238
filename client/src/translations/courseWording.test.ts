import { isoAt, listedCourse } from "@local-courses/core/testing/courses";
import { i18n } from ".";
import { deadlineText, feeText, relativeTo, scheduleText, seatsText } from "./courseWording";

const en = i18n.getFixedT("en");
const ko = i18n.getFixedT("ko");

test.each([
  ["2027-01-06 18:00", true, "Closes today 18:00", "오늘 18:00 마감"],
  ["2027-01-08 12:00", true, "Closes Fri 12:00", "금 12:00 마감"],
  ["2027-01-07 23:59:59.999", true, "Closes tomorrow 24:00", "내일 24:00 마감"],
  ["2027-01-10 23:59:59.999", false, "Closes Sun · time not stated", "일 마감 · 시간 미정"],
])("a deadline of %s (time stated: %s)", (deadline, applyEndHasTime, english, korean) => {
  const course = listedCourse({ applyEnd: isoAt(deadline), applyEndHasTime });
  const worded = (t) => deadlineText(t, course, "open", relativeTo(t, "2027-01-06", true));
  expect([worded(en), worded(ko)]).toEqual([english, korean]);
});

test.each([
  [0, "무료", "Free"],
  [15000, "15000", "₩15,000"],
  [null, null, "Fee not stated"],
  [0, "무료(재료비 별도)", "무료(재료비 별도)"],
  [null, "유료", "유료"],
])("a fee of %s worded %s reads %s", (fee, wording, text) => {
  expect(feeText(en, listedCourse({ fee, feeText: wording }))).toBe(text);
});

test("a schedule gives weekdays from Monday, the time and the first date", () => {
  const sessions = ["2027-02-07", "2027-02-09"].map((date) => ({
    date,
    start: "10:00",
    end: null,
  }));
  expect(scheduleText(ko, listedCourse({ sessions }))).toBe("화·일 10:00 · 2월 7일부터");
  expect(scheduleText(en, listedCourse({ sessions: sessions.slice(1) }))).toBe("Tue 10:00 · Feb 9");
  const undated = { sessions: [], classStart: null, classEnd: null, scheduleText: "추후 안내" };
  expect(scheduleText(en, listedCourse(undated))).toBe("추후 안내");
});

test("more applicants than seats is not worded as seats taken", () => {
  const lottery = listedCourse({ applied: 19, capacity: 12, selection: "lottery" });
  expect(seatsText(en, lottery)).toBe("19 applied for 12 · Lottery");
});
