import type { TFunction } from "i18next";
import { deadlineMove } from "../rules/deadline";
import { endOfKoreaDay, koreaDay } from "../rules/koreaTime";
import type { Course, CourseDetail, Round } from "../schemas/course";
import { audienceText, feeText, momentText, seatCountText, weeklyPatterns } from "./courseWording";
import { dateTime, fullDate, monthDay, shortDate, type Fact } from "./formats";

const span = (...ends: (string | false | null | undefined)[]): string =>
  [...new Set(ends.filter(Boolean))].join(" – ");

function formerDeadline(t: TFunction, dates: Omit<Round, "label">): string | null {
  const former = dates.previousApplyEnd;
  if (!former || !deadlineMove(dates)) return null;
  // Whether a former end of day was a stated time is not kept, so it shows as the day alone.
  const at = Date.parse(former);
  return t("courses.formerly", {
    when: at === endOfKoreaDay(at) ? shortDate(t, koreaDay(at)) : dateTime(t, former),
  });
}

function roundFact(t: TFunction, round: Round, number: number): Fact {
  const { applyStart, applyEnd } = round;
  const dayText = (day: string): string => shortDate(t, day);
  const dates = [
    applyStart && momentText(t, applyStart, round.applyStartHasTime, dayText, "opens"),
    applyEnd
      ? momentText(t, applyEnd, round.applyEndHasTime, dayText, "closes")
      : t("courses.noDeadline"),
  ];
  return {
    label: round.label ?? t("courses.round", { number }),
    value: dates.filter(Boolean).join("\n"),
    note: formerDeadline(t, round),
  };
}

function windowFacts(t: TFunction, course: Course): Fact[] {
  const { applyStart, applyEnd, applyText, rounds } = course;
  if (rounds.length > 0) return rounds.map((round, index) => roundFact(t, round, index + 1));
  const dayText = (day: string): string => fullDate(t, day);
  return [
    {
      label: t("courses.opening"),
      value: applyStart
        ? momentText(t, applyStart, course.applyStartHasTime, dayText)
        : t("courses.notStated"),
    },
    {
      label: t("courses.deadline"),
      value: applyEnd
        ? momentText(t, applyEnd, course.applyEndHasTime, dayText)
        : (applyText ?? t("courses.noDeadline")),
      note:
        applyEnd && applyText
          ? t("courses.siteNowSays", { text: applyText })
          : formerDeadline(t, course),
    },
  ];
}

const ifKnown = (label: string, value: string | null | undefined): Fact[] =>
  value ? [{ label, value }] : [];

/** `detail` is what the list leaves out, and `readAt` is when the seats were counted. */
export function registrationFacts(
  t: TFunction,
  course: Course,
  detail: CourseDetail | undefined,
  readAt: string | null | undefined,
): Fact[] {
  const { applied, selection } = course;
  return [
    ...windowFacts(t, course),
    {
      label: t("courses.seats"),
      value: seatCountText(t, course) || t("courses.notStated"),
      note:
        applied !== null && readAt ? t("courses.seatsRead", { when: dateTime(t, readAt) }) : null,
    },
    ...ifKnown(t("courses.selection"), selection && t(`courses.selections.${selection}`)),
    ...ifKnown(t("courses.eligibility"), detail?.eligibility),
  ];
}

export function classFacts(t: TFunction, course: Course, detail: CourseDetail | undefined): Fact[] {
  const { classStart, classEnd, sessions } = course;
  const fact = (label: string, value: string | null): Fact => ({
    label,
    value: value || t("courses.notStated"),
  });
  const times = weeklyPatterns(t, sessions, ({ start, end }) => span(start, end)).map(
    ({ text, sessions: alike }) => ({
      label: t("courses.sessions", { count: alike.length }),
      value: text,
      note:
        sessions.length > 1
          ? alike.map(({ date }) => monthDay(t, date).replaceAll(" ", "\u00a0")).join(", ")
          : null,
    }),
  );
  return [
    fact(t("courses.filters.audience"), audienceText(t, course)),
    fact(t("courses.filters.field"), t(`courses.fields.${course.field}`)),
    fact(t("courses.fee"), feeText(t, course)),
    fact(
      t("courses.classDates"),
      span(...[classStart, classEnd].map((day) => day && fullDate(t, day))),
    ),
    ...(times.length > 0 ? times : [fact(t("courses.classTime"), course.scheduleText)]),
    fact(t("courses.venue"), course.venue),
    ...ifKnown(t("courses.materials"), detail?.materials),
  ];
}
