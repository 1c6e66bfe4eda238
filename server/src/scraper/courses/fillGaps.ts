import { endOfKoreaDay, koreaClock, koreaDay } from "@local-courses/core/rules/koreaTime";
import type { CourseFacts } from "@local-courses/core/schemas/course";
import {
  dayOf,
  joinSchedules,
  readCourseFacts,
  span,
  type CourseReadout,
  type CourseTexts,
} from "../fields/courseFacts";
import type { ListEntry } from "./readList";

const SELECTION_WORDS = { firstCome: "선착순", lottery: "추첨" };

export const hasGaps = (facts: CourseFacts): boolean =>
  !facts.applyEndHasTime ||
  !facts.sessions[0]?.start ||
  [facts.audienceText, facts.feeText, facts.capacity, facts.venue].includes(null);

/** The list is the fresher, so a detail page may add a deadline or its hour, but not move its day. */
function sharpensDeadline(listed: CourseFacts, detailed: CourseFacts): boolean {
  if (!listed.applyEnd) return detailed.applyEnd !== null || !listed.applyStart;
  const sameDay = dayOf(detailed.applyEnd) === dayOf(listed.applyEnd);
  return sameDay && detailed.applyEndHasTime && !listed.applyEndHasTime;
}

/** The course with whatever `detail` adds to its list row. */
export function fillGaps(
  entry: ListEntry,
  detail: CourseTexts,
  now: number,
  known?: CourseFacts,
): CourseReadout {
  const { facts: listed } = entry;
  const detailed = readCourseFacts({ ...entry, texts: detail }, now, known).facts;
  const stated = Object.entries(entry.texts).filter(([, text]) => /[\p{L}\d]/u.test(text ?? ""));
  const texts: CourseTexts = { ...detail, ...Object.fromEntries(stated) };

  const applyFrom = sharpensDeadline(listed, detailed) ? detail : entry.texts;
  texts.applyPeriod =
    applyFrom.applyPeriod || span(applyFrom.applyStart, applyFrom.applyEnd) || texts.applyPeriod;
  const classFrom = !listed.classEnd && detailed.classStart ? detail : entry.texts;
  texts.classPeriod =
    classFrom.classPeriod || span(classFrom.classStart, classFrom.classEnd) || texts.classPeriod;
  texts.schedule = joinSchedules(listed.scheduleText, detailed.scheduleText) ?? texts.schedule;
  return readCourseFacts({ ...entry, texts }, now, known);
}

function written(instant: string | null, hasTime: boolean): string {
  if (!instant) return "";
  const at = Date.parse(instant);
  const clock = at === endOfKoreaDay(at) ? "24:00" : koreaClock(at);
  return hasTime ? `${koreaDay(at)} ${clock}` : koreaDay(at);
}

/** The course with its last known values in place of a detail page that was not read. */
export function fillFromKnown(entry: ListEntry, known: CourseFacts, now: number): CourseReadout {
  const { facts, unreadable } = fillGaps(
    entry,
    {
      applyPeriod: span(
        written(known.applyStart, known.applyStartHasTime),
        written(known.applyEnd, known.applyEndHasTime),
      ),
      classPeriod: span(known.classStart ?? "", known.classEnd ?? ""),
      schedule: known.scheduleText ?? "",
      audience: known.audienceText ?? "",
      fee: known.feeText ?? "",
      venue: known.venue ?? "",
      selection: known.selection ? SELECTION_WORDS[known.selection] : "",
    },
    now,
    known,
  );
  const sameClasses = (["classStart", "classEnd", "scheduleText"] as const).every(
    (key) => facts[key] === known[key],
  );
  return {
    unreadable,
    facts: {
      ...facts,
      capacity: facts.capacity ?? known.capacity,
      applied: facts.applied ?? known.applied,
      sourceState: facts.sourceState ?? known.sourceState,
      field: facts.title === known.title && !entry.texts.subject ? known.field : facts.field,
      sessions: sameClasses ? known.sessions : facts.sessions,
    },
  };
}
