import {
  DAY,
  HOUR,
  koreaDay,
  koreaInstant,
  MINUTE,
  SECOND,
} from "@local-courses/core/rules/koreaTime";
import type { ClassSession, Course } from "@local-courses/core/schemas/course";
import { t } from "i18next";

/** A whole Korean day where the source gave no time. */
export type EventTime = { day: string } | { start: number; end: number };

export interface CalendarEvent {
  /** Unique in its set, and the same however the other events change. */
  id: string;
  title: string;
  location: string;
  notes: string;
  time: EventTime;
  remindMinutesBefore?: number;
}

/** Events that are added together. */
export interface EventSet {
  key: string;
  name: string;
  /** Grows whenever the source changes the course. */
  revision: number;
  events: CalendarEvent[];
}

export type CalendarOutcome = "added" | "updated" | "unchanged" | "downloaded" | "denied";

function sessionTime({ date, start: from, end: until }: ClassSession): EventTime {
  if (!from) return { day: date };
  const start = koreaInstant(date, from);
  const end = until && until !== from ? koreaInstant(date, until) : start + HOUR;
  return { start, end: end < start ? end + DAY : end };
}

const revisionOf = ({ firstSeenAt, updatedAt }: Course): number =>
  Math.floor((Date.parse(updatedAt) - Date.parse(firstSeenAt)) / SECOND);

export function sessionEvents(course: Course): EventSet {
  const { title, venue, applyUrl, sessions } = course;
  const shared = { title, location: venue ?? "", notes: applyUrl };
  const events = sessions.map((session, index) => {
    const earlierThatDay = sessions.slice(0, index).filter(({ date }) => date === session.date);
    return {
      ...shared,
      id: `${session.date}.${earlierThatDay.length}`,
      time: sessionTime(session),
    };
  });
  return { key: `${course.id}.sessions`, name: title, revision: revisionOf(course), events };
}

const MINUTES_OF_WARNING = { opening: 10, deadline: 60 };

function momentEvents(
  course: Course,
  kind: "opening" | "deadline",
  moment: string | null,
  hasTime: boolean,
): EventSet {
  const name = t(`calendar.${kind}Title`, { title: course.title });
  const set = { key: `${course.id}.${kind}`, name, revision: revisionOf(course) };
  if (!moment) return { ...set, events: [] };
  const at = Math.floor(Date.parse(moment) / MINUTE) * MINUTE;
  const when = hasTime
    ? { time: { start: at, end: at }, remindMinutesBefore: MINUTES_OF_WARNING[kind] }
    : { time: { day: koreaDay(at) } };
  return {
    ...set,
    events: [{ id: "0", title: name, location: "", notes: course.applyUrl, ...when }],
  };
}

export const openingEvents = (course: Course): EventSet =>
  momentEvents(course, "opening", course.applyStart, course.applyStartHasTime);

export const deadlineEvents = (course: Course): EventSet =>
  momentEvents(course, "deadline", course.applyEnd, course.applyEndHasTime);
