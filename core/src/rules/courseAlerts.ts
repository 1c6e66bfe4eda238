/**
 * When a followed course alerts. The server's job and the phone's schedule both ask `owedAlerts`
 * and keep a record of what each follower was told, so the two agree on every alert.
 *
 * An alert is about an occasion: the Korean minute of an opening or deadline. A follower hears of
 * each occasion once. A new occasion on a day that they were told about is a correction.
 */
import type { Course, Round } from "../schemas/course";
import type { CourseNotice } from "../schemas/notification";
import { isCurrent, type CourseTimes } from "./courseStatus";
import {
  DAY,
  HOUR,
  KOREA_OFFSET,
  koreaClock,
  koreaDay,
  MINUTE,
  startOfKoreaDay,
} from "./koreaTime";
import { closesAt, inCurrentRound, opensAt } from "./rounds";
import { shownStatus } from "./shownStatus";

export type AlertedCourse = CourseTimes &
  Pick<Course, "id" | "title" | "applyStartHasTime" | "applyEndHasTime">;
export type AlertKind = CourseNotice["kind"];

export interface Follower {
  followedAt: number;
  /** They have applied or joined the waiting list, so the deadline is no news to them. */
  applied: boolean;
  /** The occasions that they were told of, oldest first. */
  told(kind: AlertKind): string[];
}

export interface CourseAlert {
  /** When it is due, or null for news that is due as soon as it is seen. */
  at: number | null;
  notice: CourseNotice;
}

/** A round, or the one registration period of a course that has no rounds. */
type Period = Omit<Round, "previousApplyEnd">;
type MomentNotice = Extract<CourseNotice, { moment: unknown }>;

const UNDATED = "undated";
const CANCELLED = "cancelled";

const morningOf = (instant: number): number => startOfKoreaDay(instant) + 9 * HOUR;
const minuteOf = (moment: string | null): string =>
  moment ? `${koreaDay(Date.parse(moment))}T${koreaClock(Date.parse(moment))}` : UNDATED;
const dayOf = (occasion: string): string => occasion.slice(0, 10);

export const occasionOf = (notice: CourseNotice): string =>
  notice.kind === "courseCancelled" ? CANCELLED : minuteOf(notice.moment);

/** Names one alert the same way on the phone's schedule and in the server's inbox. */
export const alertKey = (notice: CourseNotice): string =>
  `${notice.kind}.${notice.refId}.${occasionOf(notice)}`;

/** A record may hold a day alone, which stands for any time on that day. */
export const wasToldOf = (told: string[], moment: string | null): boolean =>
  moment ? told.some((occasion) => minuteOf(moment).startsWith(occasion)) : told.length > 0;

export const canFollow = (course: CourseTimes, now: number): boolean =>
  isCurrent(course, now) && course.sourceState !== "cancelled";

/** Why a course will not take place. One that filled up and then left its list still will. */
export function cancellationOf(course: CourseTimes): "cancelled" | "withdrawn" | undefined {
  if (course.sourceState === "cancelled") return "cancelled";
  return course.removedAt && course.sourceState !== "closed" ? "withdrawn" : undefined;
}

const periodsOf = (course: AlertedCourse): Period[] =>
  course.rounds.length > 0 ? course.rounds : [{ ...course, label: null }];

function noticeOf(kind: MomentNotice["kind"], course: AlertedCourse, period: Period): MomentNotice {
  const [moment, hasTime] =
    kind === "courseOpen"
      ? [period.applyStart, period.applyStartHasTime]
      : [period.applyEnd, period.applyEndHasTime];
  const round = period.label ? { round: period.label } : {};
  return { kind, refId: course.id, title: course.title, moment, hasTime, ...round };
}

/** The occasion that the follower holds for this notice's day, leaving other rounds' aside. */
function heldOccasion(
  notice: MomentNotice,
  course: AlertedCourse,
  follower: Follower,
): string | undefined {
  const own = occasionOf(notice);
  const others = periodsOf(course)
    .map((period) => occasionOf(noticeOf(notice.kind, course, period)))
    .filter((occasion) => occasion !== own);
  return follower
    .told(notice.kind)
    .filter((occasion) => dayOf(occasion) === dayOf(own) && !others.includes(occasion))
    .at(-1);
}

/** A source that stops stating the hour has corrected nothing. */
const corrects = ({ moment, hasTime }: MomentNotice, held: string): boolean =>
  hasTime && !wasToldOf([held], moment);

const openingTime = (period: Period): number =>
  period.applyStartHasTime || !period.applyStart ? opensAt(period) : morningOf(opensAt(period));

/** The closing morning, or else an hour before: the first that comes after the opening and the follow. */
function closingTime(period: Period, followedAt: number): number | undefined {
  const closes = closesAt(period);
  const morning = closes > morningOf(closes) ? morningOf(closes) : morningOf(closes) - DAY;
  const lastHour = Math.ceil(closes / MINUTE) * MINUTE - HOUR;
  return [morning, lastHour].find((time) => time > Math.max(followedAt, openingTime(period)));
}

/** The course as it would be with this period alone. */
function inPeriod(course: AlertedCourse, period: Period, now: number): AlertedCourse {
  const rounds = course.rounds.filter((round) => round === period);
  return inCurrentRound({ ...course, rounds }, now);
}

function openingAlert(
  course: AlertedCourse,
  period: Period,
  follower: Follower,
  now: number,
): CourseAlert[] {
  // Some sites say "closed" until they open, so only one that was seen afterwards counts.
  const closedEarly = course.closedAt !== null && Date.parse(course.closedAt) >= opensAt(period);
  if (closedEarly || now > closesAt(period)) return [];
  const notice = noticeOf("courseOpen", course, period);
  const onceShownOpen = (): CourseAlert[] =>
    shownStatus(inPeriod(course, period, now), now) === "open" ? [{ at: null, notice }] : [];
  if (!period.applyStart) {
    const isNews = course.rounds.length === 0 && !wasToldOf(follower.told(notice.kind), null);
    return isNews ? onceShownOpen() : [];
  }
  const at = openingTime(period);
  const held = heldOccasion(notice, course, follower);
  if (!held && at > follower.followedAt) return [{ at, notice }];
  // With no stated hour, a follow after 09:00 may still come before the opening.
  if (!held) return !notice.hasTime && now < opensAt(period) + DAY ? onceShownOpen() : [];
  // An opening that moved later is corrected when it comes, since that is when the race starts.
  const correction = { at: at > now ? at : null, notice: { ...notice, corrected: true } };
  return corrects(notice, held) ? [correction] : [];
}

function wantsClosing(
  course: AlertedCourse,
  period: Period,
  follower: Follower,
  now: number,
): boolean {
  const closedEarly = inPeriod(course, period, now).sourceState === "closed";
  return period.applyEnd !== null && !follower.applied && !closedEarly;
}

function closingAlert(
  course: AlertedCourse,
  period: Period,
  follower: Follower,
  now: number,
): CourseAlert[] {
  if (!wantsClosing(course, period, follower, now)) return [];
  const notice = noticeOf("courseClose", course, period);
  const held = heldOccasion(notice, course, follower);
  if (!held) {
    const at = closingTime(period, follower.followedAt);
    return at !== undefined && now <= closesAt(period) ? [{ at, notice }] : [];
  }
  if (!corrects(notice, held)) return [];
  // Worth sending even if registration has now ended, while they still count on the old hour.
  const matters = now <= Math.max(closesAt(period), Date.parse(held + KOREA_OFFSET));
  return matters ? [{ at: null, notice: { ...notice, corrected: true } }] : [];
}

/** The alerts that a follower has yet to get, in every round: those overdue and those to come. */
export function owedAlerts(course: AlertedCourse, follower: Follower, now: number): CourseAlert[] {
  const reason = cancellationOf(course);
  if (reason) {
    const notice = {
      kind: "courseCancelled",
      refId: course.id,
      title: course.title,
      reason,
    } as const;
    return follower.told(notice.kind).length > 0 ? [] : [{ at: null, notice }];
  }
  if (course.removedAt || (!course.applyEnd && !isCurrent(course, now))) return [];
  return periodsOf(course).flatMap((period) => [
    ...openingAlert(course, period, follower, now),
    ...closingAlert(course, period, follower, now),
  ]);
}

export const isDue = ({ at }: CourseAlert, now: number): boolean => at === null || at <= now;

/** "tooLate": a deadline is ahead, but was too near for an alert when they followed. */
export type NextAlert = { at: number; kind: AlertKind } | "tooLate" | undefined;

export function nextAlert(course: AlertedCourse, follower: Follower, now: number): NextAlert {
  if (!canFollow(course, now)) return undefined;
  const [next] = owedAlerts(course, follower, now)
    .flatMap(({ at, notice }) => (at !== null && at > now ? { at, kind: notice.kind } : []))
    .sort((a, b) => a.at - b.at);
  const missed = (period: Period): boolean =>
    now <= closesAt(period) &&
    wantsClosing(course, period, follower, now) &&
    closingTime(period, follower.followedAt) === undefined;
  return next ?? (periodsOf(course).some(missed) ? "tooLate" : undefined);
}
