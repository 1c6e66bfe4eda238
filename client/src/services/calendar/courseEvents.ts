import { DAY, HOUR, koreaDay, koreaInstant, MINUTE } from "@local-courses/core/rules/koreaTime";
import type { ClassSession, Course } from "@local-courses/core/schemas/course";
import { t } from "i18next";

/** A whole Korean day where the source gave no time. */
export type EventTime = { day: string } | { start: number; end: number };

export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  time: EventTime;
  remindMinutesBefore?: number;
}

/** Events that are added together. An event's identity is the set's key and its place in the set. */
export interface EventSet {
  key: string;
  name: string;
  events: CalendarEvent[];
}

export type CalendarOutcome = "added" | "updated" | "unchanged" | "downloaded" | "denied";

function sessionTime({ date, start: from, end: until }: ClassSession): EventTime {
  if (!from) return { day: date };
  const start = koreaInstant(date, from);
  const end = until && until !== from ? koreaInstant(date, until) : start + HOUR;
  return { start, end: end < start ? end + DAY : end };
}

export function sessionEvents({ id, title, venue, applyUrl, sessions }: Course): EventSet {
  const shared = { title, location: venue ?? "", notes: applyUrl };
  const events = sessions.map((session) => ({ ...shared, time: sessionTime(session) }));
  return { key: `${id}.sessions`, name: title, events };
}

export function deadlineEvents(course: Course): EventSet {
  const name = t("calendar.deadlineTitle", { title: course.title });
  const set = { key: `${course.id}.deadline`, name };
  if (!course.applyEnd) return { ...set, events: [] };
  const at = Math.floor(Date.parse(course.applyEnd) / MINUTE) * MINUTE;
  const when = course.applyEndHasTime
    ? { time: { start: at, end: at }, remindMinutesBefore: 60 }
    : { time: { day: koreaDay(at) } };
  return { ...set, events: [{ title: name, location: "", notes: course.applyUrl, ...when }] };
}
