import { keywordNotices } from "@local-courses/core/rules/keywordMatch";
import { MINUTE } from "@local-courses/core/rules/koreaTime";
import type { Context } from "../../context";
import { allKeywordAlerts } from "../../models/accounts/keywordAlerts";
import { claimUnannounced, unannouncedSince } from "../../models/accounts/newCourses";
import { notifyAll } from "../../models/accounts/notifications";
import { dueSources, heldSources } from "../../models/sources/sources";
import { withAlertLock } from "./withAlertLock";

/** A sweep that never ends may hold new courses back for this long. */
export const LONGEST_HOLD = 30 * MINUTE;

/** A source that is due but not held belongs to a sweep that a restart cut short. */
async function isSweeping({ db, city, now }: Context): Promise<boolean> {
  const unread = [...(await heldSources(db, now())), ...(await dueSources(db, now()))];
  return unread.some(
    ({ topic, id }) => topic === "courses" && city.institutions.some((one) => one.id === id),
  );
}

/** Matches keyword alerts against new courses, once every source of their sweep has been read. */
export async function announceNewCourses(context: Context): Promise<void> {
  const now = context.now();
  const since = await unannouncedSince(context.db);
  if (since === undefined) return;
  if (now < since + LONGEST_HOLD && (await isSweeping(context))) return;
  await withAlertLock(context.db, async (trx) => {
    const courses = await claimUnannounced(trx);
    if (courses.length === 0) return;
    await notifyAll(trx, keywordNotices(await allKeywordAlerts(trx), courses, now), now);
  });
}
