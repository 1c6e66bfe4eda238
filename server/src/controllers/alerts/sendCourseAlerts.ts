import { isDue, occasionOf, owedAlerts } from "@local-courses/core/rules/courseAlerts";
import type { CourseNotice } from "@local-courses/core/schemas/notification";
import type { Context } from "../../context";
import {
  claimFollows,
  followGroups,
  occasionsTold,
  type FollowClaim,
  type FollowGroup,
} from "../../models/accounts/follows";
import { notifyAll } from "../../models/accounts/notifications";
import { withAlertLock } from "./withAlertLock";

/** Alerts of several courses that one statement can claim together. */
interface AlertBatch {
  claim: FollowClaim;
  noticeByCourse: Map<string, CourseNotice>;
}

/** A group is judged by its first follow. Those too recent for its alert form a group next time. */
function dueBatches(groups: FollowGroup[], now: number): AlertBatch[] {
  const batches = new Map<string, AlertBatch>();
  for (const group of groups) {
    const { id, application, firstFollowedAt } = group;
    const follower = {
      followedAt: Date.parse(firstFollowedAt),
      applied: application !== null,
      told: occasionsTold.bind(null, group),
    };
    for (const alert of owedAlerts(group, follower, now)) {
      if (!isDue(alert, now)) continue;
      const { at, notice } = alert;
      const { kind } = notice;
      const told = follower.told(kind);
      const claim = { kind, occasion: occasionOf(notice), told, application, followedBefore: at };
      const key = JSON.stringify(claim);
      const batch = batches.get(key) ?? { claim, noticeByCourse: new Map() };
      batch.noticeByCourse.set(id, notice);
      batches.set(key, batch);
    }
  }
  return [...batches.values()];
}

/** Sends the course alerts that are due, and returns how many. */
export async function sendCourseAlerts(context: Context): Promise<number> {
  const now = context.now();
  const batches = dueBatches(await followGroups(context.db, now), now);
  if (batches.length === 0) return 0;
  return withAlertLock(context.db, async (trx) => {
    let sent = 0;
    for (const { claim, noticeByCourse } of batches) {
      const follows = await claimFollows(trx, [...noticeByCourse.keys()], claim);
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
