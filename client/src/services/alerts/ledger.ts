// The phone's record of its alerts, by which each rings once whoever finds it first. A key reads
// `kind.courseId.occasion`; a keyword match has its keyword for the occasion.
import {
  wasToldOf,
  alertKey,
  type AlertKind,
  type Follower,
} from "@local-courses/core/rules/courseAlerts";
import { foldKeyword } from "@local-courses/core/rules/keywordMatch";
import { DAY, SECOND } from "@local-courses/core/rules/koreaTime";
import type { Notice } from "@local-courses/core/schemas/notification";
import { useAlertLedger, useApplications, useFollows } from "../../stores/follows";
import { trueNow } from "../clock";
import { oneAtATime } from "../oneAtATime";

/** As long as the server keeps a notification. */
const KEPT_FOR = 90 * DAY;

/** Whatever reads the ledger, rings and then writes it takes its turn here. */
export const withLedger = oneAtATime();

export const courseIdOf = (key: string): string => key.split(".")[1]!;

export const keywordKey = (keyword: string, courseId: string): string =>
  `keyword.${courseId}.${foldKeyword(keyword)}`;

const isRecorded = (key: string): boolean => key in useAlertLedger.getState().dueAt;

export const hasRung = (key: string, now: number): boolean =>
  (useAlertLedger.getState().dueAt[key] ?? Infinity) <= now;

function occasionsIn(keys: string[], kind: AlertKind, courseId: string): string[] {
  const prefix = `${kind}.${courseId}.`;
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** This device as a follower of the course, told of what was due by `now`. */
export function followerOf(courseId: string, now: number): Follower {
  const { dueAt, pastAtStart } = useAlertLedger.getState();
  const rung = Object.keys(dueAt)
    .filter((key) => key.includes(courseId) && hasRung(key, now))
    .sort((a, b) => dueAt[a]! - dueAt[b]!);
  return {
    followedAt: useFollows.getState().followedAt[courseId] ?? 0,
    applied: courseId in useApplications.getState().byCourse,
    told: (kind) => occasionsIn([...(pastAtStart[courseId] ?? []), ...rung], kind, courseId),
  };
}

function keysOf(notice: Notice): string[] {
  if (notice.kind === "order") return [];
  if (notice.kind !== "keyword") return [alertKey(notice)];
  return (notice.courseIds ?? [notice.refId]).map((id) => keywordKey(notice.keyword, id));
}

/** Whether this phone has rung for all that the notice says, or is set to. */
export function isCovered(notice: Notice): boolean {
  if (notice.kind !== "courseOpen" && notice.kind !== "courseClose") {
    return notice.kind !== "order" && keysOf(notice).every(isRecorded);
  }
  const keys = Object.keys(useAlertLedger.getState().dueAt);
  return wasToldOf(occasionsIn(keys, notice.kind, notice.refId), notice.moment);
}

export function record(keys: string[], at: number): void {
  const added = Object.fromEntries(keys.map((key) => [key, at]));
  useAlertLedger.setState(({ dueAt }) => ({ dueAt: { ...dueAt, ...added } }));
}

export const recordNotice = (notice: Notice, at: number): void =>
  record(keysOf(notice), Math.min(at, trueNow()));

/**
 * Brings the ledger in line with the phone's pending list. An alert that has left the list at its
 * time has rung; one that is due and still there never did, and is owed again.
 */
export function settleLedger(pending: string[], now: number): void {
  const { courseIds } = useFollows.getState();
  const entries = Object.entries(useAlertLedger.getState().dueAt).flatMap(([key, at]) => {
    if (pending.includes(key)) return at > now ? [[key, at]] : [];
    const matters = at > now - KEPT_FOR || courseIds.includes(courseIdOf(key));
    // iOS rounds an alarm down to its second.
    return matters && at <= now + SECOND ? [[key, Math.min(at, now)]] : [];
  });
  useAlertLedger.setState({ dueAt: Object.fromEntries(entries) });
}

export function forget(key: string): void {
  useAlertLedger.setState(({ dueAt: { [key]: _at, ...dueAt } }) => ({ dueAt }));
}
