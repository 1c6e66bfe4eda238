// The phone's record of its alerts, by which each rings once whoever finds it first. A key reads
// `kind.courseId.occasion`; a keyword match has its keyword for the occasion.
import {
  wasToldOf,
  alertKey,
  type AlertKind,
  type Follower,
} from "@local-courses/core/rules/courseAlerts";
import { foldKeyword } from "@local-courses/core/rules/keywordMatch";
import { DAY } from "@local-courses/core/rules/koreaTime";
import type { Notice } from "@local-courses/core/schemas/notification";
import { useAlertLedger, useApplications, useFollows } from "../../stores/follows";
import { oneAtATime } from "../oneAtATime";

/** As long as the server keeps a notification. */
const KEPT_FOR = 90 * DAY;

/** Whatever reads the ledger, rings and then writes it takes its turn here. */
export const withLedger = oneAtATime();

export const courseIdOf = (key: string): string => key.split(".")[1]!;

export const keywordKey = (keyword: string, courseId: string): string =>
  `keyword.${courseId}.${foldKeyword(keyword)}`;

export const isRecorded = (key: string): boolean => key in useAlertLedger.getState().dueAt;

function occasionsIn(keys: string[], kind: AlertKind, courseId: string): string[] {
  const prefix = `${kind}.${courseId}.`;
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** This device as a follower of the course, told of what was due by `now`. */
export function followerOf(courseId: string, now: number): Follower {
  const { dueAt, pastAtStart } = useAlertLedger.getState();
  const rung = Object.keys(dueAt)
    .filter((key) => key.includes(courseId) && dueAt[key]! <= now)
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

export const recordNotice = (notice: Notice, at: number): void => record(keysOf(notice), at);

/** Leaves only what has rung: an alert that is due and still pending never did. */
export function forgetUnrung(pending: string[], now: number): void {
  const { courseIds } = useFollows.getState();
  const stays = ([key, at]: [string, number]): boolean =>
    at <= now &&
    !pending.includes(key) &&
    (at > now - KEPT_FOR || courseIds.includes(courseIdOf(key)));
  useAlertLedger.setState(({ dueAt }) => ({
    dueAt: Object.fromEntries(Object.entries(dueAt).filter(stays)),
  }));
}
