import type { Application } from "../schemas/alert";
import type { ClassSession, Course } from "../schemas/course";
import { isListed } from "./courseStatus";
import { DAY, endOfKoreaDay, fromIso, koreaDay, MINUTE } from "./koreaTime";
import { inCurrentRound } from "./rounds";
import { isOver, shownStatus, type ShownStatus } from "./shownStatus";

export interface MyCourse {
  /** In its current round. */
  course: Course;
  status: ShownStatus;
  application: Application | undefined;
}

export interface RegistrationMoment {
  kind: "opening" | "deadline";
  at: string | null;
  hasTime: boolean;
}

export interface MyCourses {
  /** Followed, and not applied for yet. */
  registering: (MyCourse & { next: RegistrationMoment })[];
  applied: (MyCourse & { next: ClassSession | null })[];
  ended: MyCourse[];
}

const openingOf = (course: Course): RegistrationMoment => ({
  kind: "opening",
  at: course.applyStart,
  hasTime: course.applyStartHasTime,
});
const deadlineOf = (course: Course): RegistrationMoment => ({
  kind: "deadline",
  at: course.applyEnd,
  hasTime: course.applyEndHasTime,
});

/** Null where the source gave no date for it, and undefined once the classes are over. */
function nextClass(
  { sessions, classStart, classEnd }: Course,
  today: string,
): ClassSession | null | undefined {
  if (sessions.length > 0) return sessions.find(({ date }) => date >= today);
  if (classStart && classStart >= today) return { date: classStart, start: null, end: null };
  return classEnd && classEnd < today ? undefined : null;
}

/** Dates are ISO text, which sorts as time does; "~" puts the undated last. */
function sortByDate<Entry>(entries: Entry[], dateOf: (entry: Entry) => string | null): Entry[] {
  const keyOf = (entry: Entry): string => dateOf(entry) ?? "~";
  return entries.sort((a, b) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b)));
}

/** Followed and applied courses, each part in the order of what happens next. */
export function arrangeMyCourses(
  courses: Course[],
  applications: Record<string, Application>,
  now: number,
): MyCourses {
  const { registering, applied, ended }: MyCourses = { registering: [], applied: [], ended: [] };
  for (const saved of courses) {
    const course = inCurrentRound(saved, now);
    const status = shownStatus(course, now);
    const mine = { course, status, application: applications[course.id] };
    if (mine.application) {
      const next = status === "cancelled" ? undefined : nextClass(course, koreaDay(now));
      if (next === undefined) ended.push(mine);
      else applied.push({ ...mine, next });
    } else if (!isOver(status)) {
      registering.push({ ...mine, next: (status === "upcoming" ? openingOf : deadlineOf)(course) });
    } else if (isListed(course, now)) ended.push(mine);
  }
  return {
    registering: sortByDate(registering, ({ next }) => next.at),
    applied: sortByDate(applied, ({ next }) => next && next.date + (next.start ?? "")),
    ended,
  };
}

/** Seats go in the minutes after an opening, so it stays the news for this long. */
const JUST_OPENED = 30 * MINUTE;

/** An opening with no hour may come at any time of its day. */
const latestAt = ({ at, hasTime }: RegistrationMoment): number =>
  hasTime ? fromIso(at!) : endOfKoreaDay(fromIso(at!));

/** The followed course that needs the resident first, if any does within 24 hours. */
export function mostPressing(
  { registering }: MyCourses,
  now: number,
): MyCourses["registering"][number] | undefined {
  const justOpened = registering.find(
    ({ course, status }) =>
      status === "open" &&
      course.applyStart &&
      course.applyStartHasTime &&
      now - fromIso(course.applyStart) < JUST_OPENED,
  );
  if (justOpened) return { ...justOpened, next: openingOf(justOpened.course) };
  return registering
    .filter(({ next }) => next.at && fromIso(next.at) - now < DAY && latestAt(next) >= now)
    .sort((a, b) => latestAt(a.next) - latestAt(b.next))[0];
}
