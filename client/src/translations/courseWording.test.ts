import { isoAt, listedCourse } from "@local-courses/core/testing/courses";
import { rowWording } from "@local-courses/core/wording/courseRowWording";
import {
  countdownText,
  deadlineText,
  feeText,
  relativeTo,
  scheduleText,
} from "@local-courses/core/wording/courseWording";
import { i18n } from ".";

const en = i18n.getFixedT("en");
const ko = i18n.getFixedT("ko");

test.each([
  ["2027-01-06 18:00", true, "Closes today 18:00", "오늘 18:00 마감"],
  ["2027-01-08 12:00", true, "Closes Fri 12:00", "금 12:00 마감"],
  ["2027-01-07 23:59:59.999", true, "Closes tomorrow midnight", "내일 밤 12시 마감"],
  ["2027-01-10 23:59:59.999", false, "Closes Sun · time not stated", "일 마감 · 시각 안내 없음"],
])("a deadline of %s (time stated: %s)", (deadline, applyEndHasTime, english, korean) => {
  const course = listedCourse({ applyEnd: isoAt(deadline), applyEndHasTime });
  const worded = (t) => deadlineText(t, course, relativeTo(t, "2027-01-06", true));
  expect([worded(en), worded(ko)]).toEqual([english, korean]);
});

test("an unreadable deadline shows in the site's own words", () => {
  const worded = (applyText) =>
    deadlineText(en, listedCourse({ applyEnd: null, applyText }), String);
  expect([worded("설 연휴 전까지"), worded(null)]).toEqual([
    "설 연휴 전까지",
    "No deadline stated",
  ]);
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

test.each([
  [["02-07 10:00", "02-09 10:00"], "수업 화·일 10:00"],
  [["02-02 10:00", "02-04 19:00", "02-09 10:00"], "수업 화 10:00, 목 19:00"],
  [["02-09 10:00"], "수업 2월 9일(화) 10:00"],
  [[], "수업 추후 안내"],
])("classes on %j read %s", (classes, text) => {
  const sessions = classes.map((one) => ({
    date: `2027-${one.slice(0, 5)}`,
    start: one.slice(6),
    end: null,
  }));
  expect(scheduleText(ko, listedCourse({ sessions, scheduleText: "추후 안내" }))).toBe(text);
});

test.each([
  ["deadline", 199, "3시간 19분 남음"],
  ["deadline", 559, "9시간 남음"],
  ["deadline", 0, "1분 안에 마감"],
  ["opening", 5, "5분 뒤"],
])("a countdown to the %s of %i minutes reads %s", (to, minutes, text) => {
  expect(countdownText(ko, to, minutes)).toBe(text);
});

test.each([
  [{ applied: 18 }, "2자리 남음", true],
  [{ applied: 7 }, "7/20명", false],
  [{ applied: 18, selection: "lottery" }, "18/20명 · 추첨", false],
  [{ applied: 29, selection: "lottery" }, "20명 모집에 29명 · 추첨", false],
])("a row words the seats of %j as %s", (facts, seats, fewSeats) => {
  const place = { status: "open", section: "open", today: "2027-01-06" };
  expect(rowWording(ko, listedCourse(facts), place)).toMatchObject({ seats, fewSeats });
});
