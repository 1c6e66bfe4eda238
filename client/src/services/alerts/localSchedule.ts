import { alertKey, courseAlerts } from "@local-courses/core/rules/courseAlerts";
import { DAY } from "@local-courses/core/rules/koreaTime";
import type { Course } from "@local-courses/core/schemas/course";
import type { Notice } from "@local-courses/core/schemas/notification";
import { t } from "i18next";
import { useClockOffset } from "../../stores/clockOffset";
import { useAlertLedger } from "../../stores/follows";
import { trueNow } from "../clock";
import { oneAtATime } from "../oneAtATime";
import { describeNotice } from "./describeNotice";
import { notifier } from "./notifier";

/** iOS keeps 64 pending notifications and drops the rest. */
export const MOST_PENDING = 60;
const LEDGER_KEPT = 90 * DAY;

const inTurn = oneAtATime();

/** The ledger's alerts that have been shown already. */
function shownBy(now: number): Record<string, number> {
  const entries = Object.entries(useAlertLedger.getState().dueAt);
  return Object.fromEntries(entries.filter(([, at]) => at <= now && at > now - LEDGER_KEPT));
}

async function reschedule(courses: Course[]): Promise<void> {
  const { schedule } = notifier;
  if (!schedule) return;
  const allowed = (await notifier.permissionStatus()) === "granted";
  const pending = await schedule.pending();
  const now = trueNow();
  const dueAt = shownBy(now);
  const alerts = (allowed ? courses : [])
    .flatMap((course) => courseAlerts(course, now))
    .flatMap(({ at, notice }) => (at === null ? [] : { at, notice, key: alertKey(notice) }));
  const coming = alerts
    .filter(({ at, key }) => at > now && !(key in dueAt))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_PENDING);
  // Android may fire late, so an alert that is due and still pending stays.
  const kept = new Set(
    [...coming, ...alerts.filter(({ key }) => key in dueAt)].map(({ key }) => key),
  );

  for (const key of pending.keys()) if (!kept.has(key)) await schedule.cancel(key);
  for (const { at, notice, key } of coming) {
    const push = describeNotice(t, notice);
    const deviceTime = at - useClockOffset.getState().offset;
    const revision = JSON.stringify([deviceTime, push.title, push.body]);
    try {
      if (pending.get(key) !== revision)
        await schedule.add(key, push, { at: deviceTime, revision });
      dueAt[key] = at;
    } catch {
      // iOS refuses a time less than a second away. Left out of the ledger, the server's copy shows.
    }
  }
  useAlertLedger.setState({ dueAt });
}

/** Makes the phone's pending notifications those of these followed courses, soonest first. */
export const scheduleAlerts = (courses: Course[]): Promise<void> =>
  inTurn(() => reschedule(courses));

/** Leaves out the notices that the phone's own schedule covers, and enters the rest in the ledger. */
export function withoutScheduled<Item extends Notice>(notices: Item[]): Promise<Item[]> {
  return inTurn(async () => {
    if (!notifier.schedule) return notices;
    const dueAt = { ...useAlertLedger.getState().dueAt };
    const fresh = notices.filter((notice: Notice) => {
      if (notice.kind === "keyword" || notice.kind === "order") return true;
      if (alertKey(notice) in dueAt) return false;
      dueAt[alertKey(notice)] = trueNow();
      return true;
    });
    useAlertLedger.setState({ dueAt });
    return fresh;
  });
}
