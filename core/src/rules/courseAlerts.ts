import type { Course } from "../schemas/course";
import type { CourseNotice } from "../schemas/notification";
import { courseStatus, type CourseTimes } from "./courseStatus";
import { DAY, HOUR, koreaDay, startOfKoreaDay } from "./koreaTime";

export type AlertedCourse = CourseTimes &
  Pick<Course, "id" | "title" | "applyStartHasTime" | "applyEndHasTime">;

export interface CourseAlert {
  /** When it is due, or null for an opening that has no date and that the source has declared. */
  at: number | null;
  /** The Korean day of the opening or deadline. A follow gets one alert per kind and occasion. */
  occasion: string;
  notice: CourseNotice;
}

export const UNDATED = "undated";

const morningOf = (instant: number): number => startOfKoreaDay(instant) + 9 * HOUR;

function openingAlert(course: AlertedCourse, now: number): CourseAlert[] {
  const { id: refId, title, applyStart: moment, applyStartHasTime: hasTime } = course;
  const notice: CourseNotice = { kind: "courseOpen", refId, title, moment, hasTime };
  if (!moment) {
    return courseStatus(course, now) === "open" ? [{ at: null, occasion: UNDATED, notice }] : [];
  }
  const opens = Date.parse(moment);
  return [{ at: hasTime ? opens : morningOf(opens), occasion: koreaDay(opens), notice }];
}

function closingAlert(course: AlertedCourse): CourseAlert[] {
  const { id: refId, title, applyEnd: moment, applyEndHasTime: hasTime } = course;
  if (!moment) return [];
  const closes = Date.parse(moment);
  const morning = morningOf(closes);
  const notice: CourseNotice = { kind: "courseClose", refId, title, moment, hasTime };
  return [{ at: closes > morning ? morning : morning - DAY, occasion: koreaDay(closes), notice }];
}

export const canFollow = (course: CourseTimes, now: number): boolean =>
  ["upcoming", "open"].includes(courseStatus(course, now));

/** A course's alerts, past and to come, for the server's job and the phone's schedule alike. */
export function courseAlerts(course: AlertedCourse, now: number): CourseAlert[] {
  return canFollow(course, now) ? [...openingAlert(course, now), ...closingAlert(course)] : [];
}

/** Names one alert the same way on the phone's schedule and in the server's inbox. */
export const alertKey = ({ kind, refId, moment }: CourseNotice): string =>
  `${kind}.${refId}.${moment ? koreaDay(Date.parse(moment)) : UNDATED}`;
