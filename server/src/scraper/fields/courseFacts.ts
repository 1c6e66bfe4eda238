import type { CourseFacts } from "@local-courses/core/schemas/course";
import type { Column } from "../../config/institutionSource";
import { parseApplyPeriod } from "./applyPeriod";
import { NO_DEADLINE } from "./applyWindows";
import { datesIn, dayOf, firstFullDay, type YearHints } from "./calendarDays";
import { parseClassPeriod } from "./classPeriod";
import { parseNotes } from "./notes";
import { headcountIn, parseSeats } from "./seats";
import { clip } from "./spelling";
import { isBareWait, isStateBadge, parseSelection, parseState } from "./state";
import type { CourseAddress, Registration, Statement } from "./statement";
import { fieldOf } from "./subject";
import { parseTimetable } from "./timetable";

/** A course in its source's own words. */
export type CourseTexts = Partial<Record<Column, string>>;

export interface WrittenCourse extends CourseAddress {
  texts: CourseTexts;
}

const MAX_WORDING = 200;

/** The source's wording, or null where it is blank or a mere dash. */
const wording = (text = ""): string | null =>
  /[\p{L}\p{Nd}]/u.test(text) ? clip(text, MAX_WORDING) || null : null;

export const span = (start = "", end = ""): string => (start || end ? `${start} ~ ${end}` : "");

/** Joins texts as far as each adds the weekday or the hours that those before it lack. */
export function joinSchedules(...texts: (string | null | undefined)[]): string | null {
  const joined = texts.reduce<string>((sofar, text) => {
    const [had, adds] = [parseTimetable(sofar), parseTimetable(text)];
    const addsDays = had.weekdays.size === 0 && adds.weekdays.size > 0;
    if (!addsDays && !(adds.hours && !had.hours)) return sofar;
    return adds.weekdays.size > 0 && adds.hours ? text! : `${sofar} ${text}`;
  }, "");
  return wording(joined);
}

/** An unreadable period for the log, with its cause where that is a known one. */
function quotedPeriod(written = ""): string {
  const text = clip(written, 80);
  if (/(^|~ )[45]\d{4}(\.\d+)?( ~|$)/.test(text)) {
    return `"${text}": it has a spreadsheet's day number; save the column as YYYY-MM-DD`;
  }
  const endsInYear = /(^|~ )\d\d?[./ -](\d\d?|[a-z]{3,9})[./ -](\d{4}|\d\d)( |$)/i.test(text);
  return endsInYear ? `"${text}": write the year first, as YYYY-MM-DD` : `"${text}"`;
}

function readRegistration(
  text: string,
  hints: YearHints,
): { registration: Registration | null; unreadable?: string } {
  // Some sites put 접수마감 in place of a period that is over.
  if (!wording(text) || (isStateBadge(text) && !NO_DEADLINE.test(text)))
    return { registration: null };
  const { unreadable, ...period } = parseApplyPeriod(text, hints);
  return {
    registration: { ...period, applyText: unreadable && !period.applyEnd ? wording(text) : null },
    unreadable: unreadable ? `registration period ${quotedPeriod(text)}` : undefined,
  };
}

function readClasses(
  text: string | undefined,
  schedule: string | undefined,
  hints: YearHints,
): Pick<Statement, "classDays" | "scheduleText"> & { unreadable?: string } {
  const { rest, unreadable, ...period } = parseClassPeriod(text, hints);
  const inSchedule = parseClassPeriod(schedule, { near: period.classStart ?? hints.near });
  const timetable = datesIn(schedule).length > 0 ? inSchedule.rest : schedule;
  return {
    classDays: {
      ...period,
      listed: period.listed ?? inSchedule.listed,
      skipped: [period, inSchedule].flatMap(({ skipped = [] }) => skipped),
    },
    scheduleText: joinSchedules(timetable, rest) ?? wording(schedule),
    unreadable: unreadable ? `class period ${quotedPeriod(text)}` : undefined,
  };
}

/**
 * Reads every field of a list row or a course's page. A date without a year is placed near `day`,
 * or keeps the year that it has in `known`, the course's last reading.
 */
export function readStatement(texts: CourseTexts, day: string, known?: CourseFacts): Statement {
  const applyText = texts.applyPeriod || span(texts.applyStart, texts.applyEnd);
  const classText =
    texts.classPeriod ||
    span(texts.classStart, texts.classEnd) ||
    (datesIn(texts.schedule).length > 0 ? texts.schedule : "");
  // In an archive, a date without a year belongs near the course's other dates, not near today.
  const near = [firstFullDay(applyText), firstFullDay(classText)].reduce<string>(
    (earliest, stated) => (stated && stated < earliest ? stated : earliest),
    day,
  );
  const { registration, unreadable: unreadRegistration } = readRegistration(applyText, {
    near,
    settled: [dayOf(known?.applyStart), dayOf(known?.applyEnd)],
  });
  const { unreadable: unreadClasses, ...classes } = readClasses(classText, texts.schedule, {
    near,
    settled: [known?.classStart ?? null, known?.classEnd ?? null],
  });
  const { capacity, applied } = parseSeats(texts.seats, texts.applied);
  return {
    title: clip(texts.title ?? "", MAX_WORDING),
    registration,
    ...classes,
    values: {
      audienceText: wording(texts.audience),
      category: fieldOf(texts.subject) ?? null,
      feeText: wording(texts.fee),
      capacity: capacity ?? headcountIn(texts.audience),
      applied,
      selection: parseSelection([texts.selection, applyText, texts.seats, texts.state].join(" ")),
      venue: wording(texts.venue),
      sourceState: parseState(texts.state),
      ...parseNotes(texts),
    },
    bareWait: isBareWait(texts.state),
    near,
    unreadable: { registration: unreadRegistration, classes: unreadClasses },
  };
}
