import { nextAlert, type NextAlert } from "@local-courses/core/rules/courseAlerts";
import { toIso } from "@local-courses/core/rules/koreaTime";
import type { Course } from "@local-courses/core/schemas/course";
import { dateTime } from "@local-courses/core/wording/formats";
import type { TFunction } from "i18next";
import { useUnscheduled } from "../../stores/alertSettings";
import { useFollows } from "../../stores/follows";
import { followerOf } from "./ledger";

/** "unscheduled": the phone would not take the alarm. */
export type NextDeviceAlert = NextAlert | "unscheduled";

/** What this device can promise for a course. Undefined when it is not followed or nothing is due. */
export function nextAlertOf(course: Course, now: number): NextDeviceAlert {
  if (!useFollows.getState().courseIds.includes(course.id)) return undefined;
  if (useUnscheduled.getState().courseIds.includes(course.id)) return "unscheduled";
  return nextAlert(course, followerOf(course.id, now), now);
}

export function nextAlertText(t: TFunction, next: NonNullable<NextDeviceAlert>): string {
  if (typeof next === "string") return t(`alerts.${next}`);
  return t("alerts.next", { when: dateTime(t, toIso(next.at)) });
}
