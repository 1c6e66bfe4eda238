import { deadlineMove, type TimeLeft } from "@local-courses/core/rules/deadline";
import {
  endOfKoreaDay,
  koreaClock,
  koreaDay,
  weekdayOf,
} from "@local-courses/core/rules/koreaTime";
import { seatWarning } from "@local-courses/core/rules/seats";
import type { Course, CourseStatus } from "@local-courses/core/schemas/course";
import type { TFunction } from "i18next";
import { joinFacts, monthDay, nearDay, shortDate, weekdayName, won } from "./formats";

type DayWording = (day: string) => string;

/** "today" or "tomorrow" where one applies; otherwise the date, or within this week the weekday. */
export function relativeTo(t: TFunction, today: string, thisWeek = false): DayWording {
  return (day) =>
    nearDay(t, day, today)?.toLowerCase() ??
    (thisWeek ? weekdayName(t, weekdayOf(day)) : shortDate(t, day));
}

/** A day with its time, never an invented one. Midnight reads 24:00 of the day that ends. */
export function momentText(
  t: TFunction,
  instant: string,
  hasTime: boolean,
  dayText: DayWording,
  phrase?: "opens" | "closes" | "closed" | "courseOpen" | "courseClose",
): string {
  const at = Date.parse(instant);
  const clock = at === endOfKoreaDay(at) ? "24:00" : koreaClock(at);
  const when = dayText(koreaDay(at)) + (hasTime ? ` ${clock}` : "");
  const text = phrase ? t(`courses.${phrase}`, { when }) : when;
  return hasTime || phrase === "closed" ? text : joinFacts(text, t("courses.timeNotStated"));
}

export function deadlineText(
  t: TFunction,
  course: Course,
  status: CourseStatus,
  dayText: DayWording,
): string {
  if (status === "removed") return "";
  if (!course.applyEnd) return status === "closed" ? "" : t("courses.noDeadline");
  const phrase = status === "closed" ? "closed" : "closes";
  return momentText(t, course.applyEnd, course.applyEndHasTime, dayText, phrase);
}

export function statusText(
  t: TFunction,
  course: Course,
  status: CourseStatus,
  dayText: DayWording,
): string {
  if (status !== "upcoming" || !course.applyStart) return t(`courses.statuses.${status}`);
  return momentText(t, course.applyStart, course.applyStartHasTime, dayText, "opens");
}

export function timeLeftText(t: TFunction, left: TimeLeft): string {
  if ("days" in left) return left.days === 0 ? t("courses.lastDay") : t("courses.dDay", left);
  const [hours, minutes] = [Math.floor(left.minutes / 60), left.minutes % 60];
  if (hours > 0) return t("courses.hoursLeft", { hours, minutes });
  return minutes > 0 ? t("courses.minutesLeft", { minutes }) : t("courses.lastMinute");
}

/** A moved deadline and a warning about seats, where they apply. */
export function cautionTexts(t: TFunction, course: Course): string[] {
  const [move, warning] = [deadlineMove(course), seatWarning(course)];
  return [
    ...(move ? [t(`courses.moves.${move}`)] : []),
    ...(warning ? [t(`courses.seatWarnings.${warning}`)] : []),
  ];
}

export const audienceText = (t: TFunction, course: Course): string =>
  course.audienceText ?? course.audiences.map((one) => t(`courses.audiences.${one}`)).join(", ");

export function feeText(t: TFunction, { fee, feeText: wording }: Course): string {
  // Wording with more than the amount, such as the cost of materials, is what a parent needs.
  if (wording && !/^(무료|없음|[\d,]+\s*원?)$/.test(wording)) return wording;
  if (fee === null) return t("courses.feeNotStated");
  return fee === 0 ? t("courses.free") : won(t, fee);
}

/** "Tue/Thu 10:00 · from Jan 12" */
export function scheduleText(t: TFunction, course: Course): string {
  const { sessions, classStart, classEnd } = course;
  const mondayFirst = [...new Set(sessions.map(({ date }) => weekdayOf(date) || 7))].sort();
  const weekdays = mondayFirst.map((weekday) => weekdayName(t, weekday % 7));
  const pattern = `${weekdays.join(t("courses.weekdaySeparator"))} ${sessions[0]?.start ?? ""}`;
  const firstDay = sessions[0]?.date ?? classStart;
  const once = sessions.length === 1 || classStart === classEnd;
  const date = firstDay && monthDay(t, firstDay);
  return joinFacts(
    pattern.trim() || course.scheduleText,
    date && (once ? date : t("courses.from", { date })),
  );
}

export function seatCountText(t: TFunction, { applied, capacity }: Course): string {
  if (!capacity) return "";
  if (applied === null) return t("courses.seatsOffered", { capacity });
  return t(applied > capacity ? "courses.seatsWanted" : "courses.seatsTaken", {
    applied,
    capacity,
  });
}

export const seatsText = (t: TFunction, course: Course): string =>
  joinFacts(
    seatCountText(t, course),
    course.selection && t(`courses.selections.${course.selection}`),
  );

/** The week's list for a chat room: full dates, since it is read later, and a link each. */
export function weekListText(
  t: TFunction,
  city: string,
  courses: Course[],
  institutionName: (id: string) => string,
): string {
  const entries = courses.map((course) => {
    const closes = deadlineText(t, course, "open", (day) => shortDate(t, day));
    const facts = joinFacts(
      closes,
      institutionName(course.institutionId),
      audienceText(t, course),
      ...cautionTexts(t, course),
    );
    return `${course.title}\n${facts}\n${course.applyUrl}`;
  });
  return [`${city} · ${t("courses.sections.closingThisWeek")}`, ...entries].join("\n\n");
}
