// Keeps the phone's pending notifications equal to the alerts that its followed courses owe.
// Every run sets every alarm again, because Android's "pending" list is only what was asked for:
// a force-stop or a revoked permission deletes the alarms and leaves the list as it was.
import {
  alertKey,
  isDue,
  occasionOf,
  owedAlerts,
  type CourseAlert,
} from "@local-courses/core/rules/courseAlerts";
import { MINUTE, SECOND } from "@local-courses/core/rules/koreaTime";
import type { Course } from "@local-courses/core/schemas/course";
import { joinFacts } from "@local-courses/core/wording/formats";
import { t } from "i18next";
import { useAlertSettings, useUnscheduled } from "../../stores/alertSettings";
import { useAlertLedger, useFollows, useSavedCourses } from "../../stores/follows";
import { trueNow } from "../clock";
import { describeNotice } from "./describeNotice";
import {
  courseIdOf,
  followerOf,
  forget,
  hasRung,
  record,
  settleLedger,
  withLedger,
} from "./ledger";
import { notifier } from "./notifier";
import type { Push, Schedule } from "./push";
import { followedCourses } from "./savedCourses";

/** iOS keeps 64 pending notifications and drops the rest. */
export const MOST_PENDING = 60;
const EARLY_BY = 10 * MINUTE;

interface Alarm {
  key: string;
  at: number;
  push: Push;
}

function earlyReminder(
  { at: opens, notice }: CourseAlert,
  followedAt: number,
  now: number,
): Alarm[] {
  if (notice.kind !== "courseOpen" || !notice.hasTime || opens === null || opens <= now) return [];
  const key = `earlyReminder.${notice.refId}.${occasionOf(notice)}`;
  const at = opens - EARLY_BY;
  if (at <= followedAt || hasRung(key, now)) return [];
  const push = describeNotice(t, notice);
  return [{ key, at, push: { ...push, body: joinFacts(t("alerts.getReady"), push.body) } }];
}

function alarmsOf(course: Course, now: number): Alarm[] {
  const follower = followerOf(course.id, now);
  const early = useAlertSettings.getState().earlyReminder;
  return owedAlerts(course, follower, now).flatMap((alert) => [
    { key: alertKey(alert.notice), at: alert.at ?? now, push: describeNotice(t, alert.notice) },
    ...(early ? earlyReminder(alert, follower.followedAt, now) : []),
  ]);
}

/** A follow that is new to this phone does not ring for its past, which the inbox holds. */
function notePastAlerts(courses: Course[], now: number): void {
  const known = useAlertLedger.getState().pastAtStart;
  const pastOf = (course: Course): string[] =>
    owedAlerts(course, followerOf(course.id, now), now)
      .filter((alert) => isDue(alert, now))
      .map(({ notice }) => alertKey(notice));
  const entries = courses.map((course) => [course.id, known[course.id] ?? pastOf(course)]);
  useAlertLedger.setState({ pastAtStart: Object.fromEntries(entries) });
}

async function setAlarm(schedule: Schedule, { key, at, push }: Alarm): Promise<void> {
  const now = trueNow();
  // iOS refuses a time less than a second away.
  const later = at > now + SECOND;
  if (later) await schedule.add(key, push, Date.now() + at - now);
  else await schedule.cancel(key).then(() => notifier.show(push, key));
  record([key], later ? at : now);
}

async function reschedule(schedule: Schedule): Promise<void> {
  const allowed = (await notifier.permissionStatus()) === "granted";
  const { courseIds } = useFollows.getState();
  // With no copy of a course there are no dates to go by, and what is pending is the best there is.
  if (courseIds.length > 0 && Object.keys(useSavedCourses.getState().byId).length === 0) return;
  const pending = await schedule.pending();
  const now = trueNow();
  const courses = followedCourses();
  settleLedger(pending, now);
  notePastAlerts(courses, now);
  const owed = courses.flatMap((course) => alarmsOf(course, now)).sort((a, b) => a.at - b.at);
  const overdue = owed.filter(({ at }) => at <= now).length;
  const alarms = allowed ? owed.slice(0, overdue + MOST_PENDING) : [];
  const refused = allowed ? [] : [...owed];

  const wanted = new Set(alarms.map(({ key }) => key));
  for (const key of pending.filter((one) => !wanted.has(one))) {
    await schedule.cancel(key);
    forget(key);
  }
  // A refused alarm stays out of the ledger, so the next run or the server's copy brings it.
  for (const alarm of alarms) await setAlarm(schedule, alarm).catch(() => refused.push(alarm));
  useUnscheduled.setState({ courseIds: refused.map(({ key }) => courseIdOf(key)) });
}

let queued: Promise<void> | undefined;

/** Shows what is overdue and sets the alarms of the rest, soonest first. */
export async function syncSchedule(): Promise<void> {
  const { schedule } = notifier;
  if (!schedule) return;
  // A run that has not begun will see this change too.
  await (queued ??= withLedger(() => {
    queued = undefined;
    return reschedule(schedule);
  }));
}
