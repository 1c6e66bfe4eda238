import { koreaDay } from "@local-courses/core/rules/koreaTime";
import type { CourseFacts } from "@local-courses/core/schemas/course";
import type { Column } from "../../config/institutionSource";
import { parseApplyPeriod } from "./applyPeriod";
import { audiencesInTitle, parseAudiences } from "./audience";
import { datesIn, firstFullDay } from "./calendarDays";
import { parseClassPeriod } from "./classPeriod";
import { parseFee } from "./fee";
import { parseSeats } from "./seats";
import { classSessions } from "./sessions";
import { clip } from "./spelling";
import { parseSelection, parseState } from "./state";
import { subjectField } from "./subject";
import { parseTimetable } from "./timetable";

/** A course in its source's own words. */
export type CourseTexts = Partial<Record<Column, string>>;

export interface WrittenCourse {
  externalId: string;
  applyUrl: string;
  texts: CourseTexts;
}

export interface CourseReadout {
  facts: CourseFacts;
  /** The values that seem to be dates and could not be read. */
  unreadable: string[];
}

const MAX_WORDING = 200;

/** The source's wording, or null where it is blank or a mere dash. */
const wording = (text = ""): string | null =>
  /[\p{L}\d]/u.test(text) ? clip(text, MAX_WORDING) || null : null;

export const span = (start = "", end = ""): string => (start || end ? `${start} ~ ${end}` : "");

export const dayOf = (instant?: string | null): string | null =>
  instant ? koreaDay(Date.parse(instant)) : null;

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

/** Reads every field of one course. `known` is its last reading, whose years are kept. */
export function readCourseFacts(
  { externalId, applyUrl, texts }: WrittenCourse,
  now: number,
  known?: CourseFacts,
): CourseReadout {
  const title = clip(texts.title ?? "", MAX_WORDING);
  const applyText = texts.applyPeriod || span(texts.applyStart, texts.applyEnd);
  const scheduleHasDates = datesIn(texts.schedule).length > 0;
  const periodText = texts.classPeriod || span(texts.classStart, texts.classEnd);
  const classText = periodText || (scheduleHasDates ? texts.schedule : "");

  // In an archive, a date without a year belongs near the course's other dates, not near today.
  const near = [firstFullDay(applyText), firstFullDay(classText)].reduce<string>(
    (earliest, day) => (day && day < earliest ? day : earliest),
    koreaDay(now),
  );
  const { unreadable: applyUnreadable, ...applyPeriod } = parseApplyPeriod(applyText, {
    near,
    settled: [dayOf(known?.applyStart), dayOf(known?.applyEnd)],
  });
  const classHints = { near, settled: [known?.classStart ?? null, known?.classEnd ?? null] };
  const classPeriod = parseClassPeriod(classText, classHints);
  const inSchedule = parseClassPeriod(texts.schedule, { near: classPeriod.classStart ?? near });
  const scheduleText =
    joinSchedules(scheduleHasDates ? inSchedule.rest : texts.schedule, classPeriod.rest) ??
    wording(texts.schedule);
  const classDays = {
    ...classPeriod,
    listed: classPeriod.listed ?? inSchedule.listed,
    skipped: [classPeriod, inSchedule].flatMap(({ skipped = [] }) => skipped),
  };

  // Birth years are counted from the course's own year, so they do not age between reads.
  const year = Number(
    (classPeriod.classStart ?? dayOf(applyPeriod.applyStart) ?? near).slice(0, 4),
  );
  const audiences = parseAudiences(texts.audience, year);
  return {
    facts: {
      externalId,
      title,
      audiences: audiences.length > 0 ? audiences : audiencesInTitle(title, year),
      audienceText: wording(texts.audience),
      birthYears: null,
      field: subjectField(title, texts.subject),
      fee: parseFee(texts.fee),
      feeText: wording(texts.fee),
      ...parseSeats(texts.seats, texts.applied),
      selection: parseSelection([texts.selection, applyText, texts.seats, texts.state].join(" ")),
      ...applyPeriod,
      rounds: [],
      applyText: applyUnreadable ? wording(applyText) : null,
      classStart: classPeriod.classStart,
      classEnd: classPeriod.classEnd,
      sessions: classSessions(classDays, parseTimetable(scheduleText)),
      scheduleText,
      venue: wording(texts.venue),
      applyUrl,
      sourceState: parseState(texts.state),
    },
    unreadable: [
      ...(applyUnreadable ? [`registration period ${quotedPeriod(applyText)}`] : []),
      ...(classPeriod.unreadable ? [`class period ${quotedPeriod(classText)}`] : []),
    ],
  };
}
