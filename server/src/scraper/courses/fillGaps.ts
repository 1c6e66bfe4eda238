/**
 * Merges what two places say of one course. The list is read on every run, so it wins; the course's
 * page, or the stored record in its stead, adds only what the list leaves out.
 */
import type { Round } from "@local-courses/core/schemas/course";
import { isSameDeadline, type ApplyDates } from "../fields/applyPeriod";
import { dayOf } from "../fields/calendarDays";
import type { ClassDays } from "../fields/classPeriod";
import { joinSchedules } from "../fields/courseFacts";
import type { CourseContent, PlainValues, Registration, Statement } from "../fields/statement";

/** `listed` with the opening and the hours that `other` adds on the same days. */
function sharpened(listed: Registration, other: ApplyDates): Registration {
  const { applyStart, applyStartHasTime, applyEnd, applyEndHasTime } = other;
  const sameOpening = dayOf(listed.applyStart) === dayOf(applyStart);
  const addsStart = !listed.applyStart || (sameOpening && !listed.applyStartHasTime);
  return {
    ...listed,
    ...(addsStart && { applyStart, applyStartHasTime }),
    ...(!listed.applyEndHasTime && { applyEnd, applyEndHasTime }),
  };
}

function mergeRegistration(
  listed: Registration | null,
  other: Registration | null,
): Registration | null {
  if (!listed || !other) return listed ?? other;
  if (listed.rounds.length > 0) return listed;
  if (!listed.applyEnd) {
    if (other.applyEnd || other.rounds.length > 0) return other;
    return { ...sharpened(listed, other), applyText: listed.applyText ?? other.applyText };
  }
  // A list often shows one of the rounds, or their whole span. A deadline of its own is newer.
  if (other.rounds.some((round) => isSameDeadline(listed, round))) {
    const withHour = <Dates extends ApplyDates>(dates: Dates): Dates =>
      listed.applyEndHasTime && isSameDeadline(listed, dates)
        ? { ...dates, applyEnd: listed.applyEnd, applyEndHasTime: true }
        : dates;
    return { ...withHour(other), rounds: other.rounds.map(withHour) };
  }
  return isSameDeadline(listed, other) ? sharpened(listed, other) : listed;
}

function mergeClassDays(listed: ClassDays, other: ClassDays): ClassDays {
  if (!listed.classEnd && other.classStart) return other;
  if (listed.classStart !== other.classStart || listed.classEnd !== other.classEnd) return listed;
  const skipped = [listed, other].flatMap((days) => days.skipped ?? []);
  return { ...listed, listed: listed.listed ?? other.listed, skipped };
}

function mergeValues(listed: PlainValues, other: PlainValues): PlainValues {
  const stated = Object.entries(listed).filter(([, value]) => value !== null);
  return { ...other, ...Object.fromEntries(stated) };
}

export function fillGaps(listed: Statement, other: Statement): Statement {
  const registration = mergeRegistration(listed.registration, other.registration);
  const classDays = mergeClassDays(listed.classDays, other.classDays);
  const unread = (what: keyof Statement["unreadable"]): string | undefined =>
    listed.unreadable[what] ?? other.unreadable[what];
  return {
    ...listed,
    registration,
    classDays,
    scheduleText:
      joinSchedules(listed.scheduleText, other.scheduleText) ??
      listed.scheduleText ??
      other.scheduleText,
    values: mergeValues(listed.values, other.values),
    unreadable: {
      registration: registration?.applyText ? unread("registration") : undefined,
      classes: classDays.classStart ? undefined : unread("classes"),
    },
  };
}

/** A stored course's dates, without the history that the server keeps of them. */
export function knownRegistration(known: CourseContent): Registration {
  const { applyStart, applyStartHasTime, applyEnd, applyEndHasTime, applyText } = known;
  const rounds = known.rounds.map((round): Round => ({ ...round, previousApplyEnd: null }));
  return { applyStart, applyStartHasTime, applyEnd, applyEndHasTime, applyText, rounds };
}

/** The stored course as a stand-in for its page, where that was not read. */
export function knownStatement(known: CourseContent, listed: Statement): Statement {
  const { classStart, classEnd, scheduleText, audienceText, feeText, capacity, applied } = known;
  const { selection, venue, sourceState, description, phone, materials, eligibility } = known;
  // Its class days hold the page's skipped days, but only while the timetable is the same.
  const sameTimetable =
    (joinSchedules(listed.scheduleText, scheduleText) ?? scheduleText) === scheduleText;
  const days = sameTimetable ? known.sessions.map(({ date }) => date) : undefined;
  return {
    ...listed,
    registration: knownRegistration(known),
    classDays: { classStart, classEnd, listed: days },
    scheduleText,
    values: {
      ...{ audienceText, feeText, capacity, applied, selection, venue, sourceState },
      ...{ description, phone, materials, eligibility },
      category: known.title === listed.title ? known.field : null,
    },
  };
}
