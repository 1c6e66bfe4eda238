import { courseAlerts, type CourseAlert } from "@local-courses/core/rules/courseAlerts";
import type { CourseNotice } from "@local-courses/core/schemas/notification";
import type { Context } from "../../context";
import {
  claimFollows,
  followedCourses,
  NOTIFIED_COLUMN,
  type FollowedCourse,
} from "../../models/accounts/follows";
import { notifyAll } from "../../models/accounts/notifications";
import { inAlertTurn } from "./inAlertTurn";

/** Alerts of one kind and moment, which one statement can claim together. */
interface Wave extends Pick<CourseAlert, "at" | "occasion">, Pick<CourseNotice, "kind"> {
  noticeByCourse: Map<string, CourseNotice>;
}

function isDue(
  course: FollowedCourse,
  { at, occasion, notice }: CourseAlert,
  now: number,
): boolean {
  const notifiedFor = course[NOTIFIED_COLUMN[notice.kind]];
  if (at === null) return notifiedFor === null;
  return at <= now && notifiedFor !== occasion && Date.parse(course.firstFollowedAt) < at;
}

function dueWaves(courses: FollowedCourse[], now: number): Wave[] {
  const waves = new Map<string, Wave>();
  for (const course of courses) {
    for (const alert of courseAlerts(course, now)) {
      if (!isDue(course, alert, now)) continue;
      const { at, occasion, notice } = alert;
      const key = `${notice.kind} ${at} ${occasion}`;
      const wave = waves.get(key) ?? { kind: notice.kind, at, occasion, noticeByCourse: new Map() };
      wave.noticeByCourse.set(course.id, notice);
      waves.set(key, wave);
    }
  }
  return [...waves.values()];
}

/** Sends the opening and closing alerts that are due, and returns how many. */
export async function sendCourseAlerts(context: Context): Promise<number> {
  const now = context.now();
  const waves = dueWaves(await followedCourses(context.db, now), now);
  if (waves.length === 0) return 0;
  return inAlertTurn(context.db, async (trx) => {
    let sent = 0;
    for (const { noticeByCourse, ...alert } of waves) {
      const follows = await claimFollows(trx, [...noticeByCourse.keys()], alert);
      const notices = follows.map(({ userId, courseId }) => ({
        ...noticeByCourse.get(courseId)!,
        userId,
      }));
      await notifyAll(trx, notices, now);
      sent += notices.length;
    }
    return sent;
  });
}
