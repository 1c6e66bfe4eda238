import { deadlineMove } from "../rules/deadline";
import { endOfKoreaDay, fromIso, koreaClock, koreaDay, weekdayOf } from "../rules/koreaTime";
import { seatWarning } from "../rules/seats";
import type { ClassSession, Course } from "../schemas/course";
import type { TFunction } from "i18next";
import { joinFacts, monthDay, nearDay, shortDate, weekdayName, won } from "./formats";

export type DayWording = (day: string) => string;

/** "today" or "tomorrow" where one applies; otherwise the date, or within this week the weekday. */
export function relativeTo(t: TFunction, today: string, thisWeek = false): DayWording {
  return (day) =>
    nearDay(t, day, today)?.toLowerCase() ??
    (thisWeek ? weekdayName(t, weekdayOf(day)) : shortDate(t, day));
}

/** The last instant of a day is that day's midnight. */
export const clockText = (t: TFunction, at: number): string =>
  at === endOfKoreaDay(at) ? t("dates.midnight") : koreaClock(at);

/** A day with its time, never an invented one. */
export function momentText(
  t: TFunction,
  instant: string,
  hasTime: boolean,
  dayText: DayWording,
  phrase?: "opens" | "closes" | "closed" | "courseOpen" | "courseClose",
): string {
  const at = fromIso(instant);
  const when = dayText(koreaDay(at)) + (hasTime ? ` ${clockText(t, at)}` : "");
  const text = phrase ? t(`courses.${phrase}`, { when }) : when;
  return hasTime || phrase === "closed" ? text : joinFacts(text, t("courses.timeNotStated"));
}

/** Where a deadline could not be read, the site's own words stand in for it. */
export const deadlineText = (t: TFunction, course: Course, dayText: DayWording): string =>
  course.applyEnd
    ? momentText(t, course.applyEnd, course.applyEndHasTime, dayText, "closes")
    : (course.applyText ?? t("courses.noDeadline"));

export const openingText = (t: TFunction, course: Course, dayText: DayWording): string =>
  course.applyStart
    ? momentText(t, course.applyStart, course.applyStartHasTime, dayText, "opens")
    : t("courses.statuses.upcoming");

export function countdownText(t: TFunction, to: "opening" | "deadline", total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (total === 0) return t(`courses.countdown.${to}Now`);
  // Far from the moment, minutes are noise.
  const time =
    hours === 0
      ? t("courses.countdown.minutes", { minutes })
      : t(`courses.countdown.${hours < 4 && minutes > 0 ? "both" : "hours"}`, { hours, minutes });
  return t(`courses.countdown.${to}`, { time });
}

/** The round's name, a moved deadline and a warning about seats, where they apply. */
export function cautionTexts(t: TFunction, course: Course): string[] {
  const round = course.rounds.find(
    ({ applyStart, applyEnd }) => applyStart === course.applyStart && applyEnd === course.applyEnd,
  );
  const [move, warning] = [deadlineMove(course), seatWarning(course)];
  return [
    round?.label,
    move && t(`courses.moves.${move}`),
    warning && t(`courses.seatWarnings.${warning}`),
  ].filter((text) => typeof text === "string");
}

export const audienceText = (
  t: TFunction,
  course: Pick<Course, "audienceText" | "audiences">,
): string =>
  course.audienceText ?? course.audiences.map((one) => t(`courses.audiences.${one}`)).join(", ");

export function feeText(t: TFunction, { fee, feeText: wording }: Course): string {
  // Wording with more than the amount, such as the cost of materials, is what a parent needs.
  if (wording && !/^(무료|없음|[\d,]+\s*원?)$/.test(wording)) return wording;
  if (fee === null) return t("courses.feeNotStated");
  return fee === 0 ? t("courses.free") : won(t, fee);
}

/** Sessions that share `hoursOf`, from Monday on, each group with its weekdays as "Tue/Thu". */
export function weeklyPatterns(
  t: TFunction,
  sessions: ClassSession[],
  hoursOf: (session: ClassSession) => string,
): { text: string; sessions: ClassSession[] }[] {
  const mondayFirst = ({ date }: ClassSession): number => weekdayOf(date) || 7;
  const groups = new Map<string, ClassSession[]>();
  for (const session of [...sessions].sort((a, b) => mondayFirst(a) - mondayFirst(b))) {
    if (!groups.get(hoursOf(session))?.push(session)) groups.set(hoursOf(session), [session]);
  }
  return [...groups].map(([hours, alike]) => {
    const weekdays = new Set(alike.map(({ date }) => weekdayName(t, weekdayOf(date))));
    return {
      text: `${[...weekdays].join(t("courses.weekdaySeparator"))} ${hours}`.trim(),
      sessions: alike.sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date)),
    };
  });
}

/** "Class Tue 10:00, Thu 19:00", or with its date for a single class. */
export function scheduleText(t: TFunction, course: Course): string {
  const { sessions, classStart, scheduleText: wording } = course;
  const [first] = sessions;
  function when(): string | null {
    if (!first)
      return wording ?? (classStart && t("courses.from", { date: monthDay(t, classStart) }));
    if (sessions.length === 1) return `${shortDate(t, first.date)} ${first.start ?? ""}`.trim();
    return weeklyPatterns(t, sessions, ({ start }) => start ?? "")
      .map(({ text }) => text)
      .join(", ");
  }
  const text = when();
  return text ? t("courses.classAt", { when: text }) : "";
}

export function seatCountText(t: TFunction, { applied, capacity }: Course): string {
  if (!capacity) return "";
  if (applied === null) return t("courses.seatsOffered", { capacity });
  return t(applied > capacity ? "courses.seatsWanted" : "courses.seatsTaken", {
    applied,
    capacity,
  });
}
