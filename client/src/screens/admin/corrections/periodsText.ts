import type { Period } from "@local-courses/core/schemas/correction";
import { fullDate, joinFacts } from "@local-courses/core/wording/formats";
import type { TFunction } from "i18next";

/** A line for each round, with its years, since a misread year is a common mistake. */
export function periodsText(t: TFunction, periods: Period[]): string {
  const moment = (day: string | null, time: string | null): string =>
    day ? `${fullDate(t, day)} ${time ?? ""}`.trim() : t("corrections.noDate");
  return periods
    .map(({ label, startDay, startTime, endDay, endTime }) =>
      joinFacts(label, `${moment(startDay, startTime)} ~ ${moment(endDay, endTime)}`),
    )
    .join("\n");
}
