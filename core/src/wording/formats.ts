import { addDays, koreaClock, koreaDay, weekdayOf } from "../rules/koreaTime";
import type { TFunction } from "i18next";

// Days are Korean calendar days (`YYYY-MM-DD`) and times are Korea time, wherever the device is.

export const weekdayName = (t: TFunction, weekday: number): string =>
  t("dates.weekdays").split(" ")[weekday]!;

/** "Jan 8" */
export function monthDay(t: TFunction, day: string): string {
  const month = t("dates.months").split(" ")[Number(day.slice(5, 7)) - 1];
  return t("dates.monthDay", { month, day: Number(day.slice(8)) });
}

/** "Fri, Jan 8" */
export const shortDate = (t: TFunction, day: string): string =>
  t("dates.withWeekday", { date: monthDay(t, day), weekday: weekdayName(t, weekdayOf(day)) });

/** "Fri, Jan 8, 2027" */
export const fullDate = (t: TFunction, day: string): string =>
  t("dates.withYear", { date: shortDate(t, day), year: day.slice(0, 4) });

/** "Today", "Tomorrow" or "Yesterday", where one applies. */
export function nearDay(t: TFunction, day: string, today: string): string | undefined {
  if (day === today) return t("dates.today");
  if (day === addDays(today, 1)) return t("dates.tomorrow");
  return day === addDays(today, -1) ? t("dates.yesterday") : undefined;
}

/** "Today · Wed, Jan 6" */
export const dayHeading = (t: TFunction, day: string, today: string): string =>
  joinFacts(nearDay(t, day, today), shortDate(t, day));

/** "Fri, Jan 8 18:00" */
export function dateTime(t: TFunction, instant: string): string {
  const at = Date.parse(instant);
  return `${shortDate(t, koreaDay(at))} ${koreaClock(at)}`;
}

/** "14:40" today, and "Jan 5 14:40" on any other day. */
export function recentTime(t: TFunction, instant: number, today: string): string {
  const day = koreaDay(instant);
  return day === today ? koreaClock(instant) : `${monthDay(t, day)} ${koreaClock(instant)}`;
}

export const won = (t: TFunction, amount: number): string =>
  t("common.won", { amount: amount.toLocaleString("en-US") });

const NAMES_SHOWN = 3;

/** A long list of sources would push the deadlines off the screen, so the rest are in About. */
export function namesInBrief(t: TFunction, names: string[]): { brief: string; isCut: boolean } {
  const shown = names.slice(0, NAMES_SHOWN).join(", ");
  const count = names.length - NAMES_SHOWN;
  return {
    brief: count > 0 ? t("common.andMore", { names: shown, count }) : shown,
    isCut: count > 0,
  };
}

/** A labelled line of a detail page. */
export interface Fact {
  label: string;
  value: string;
  note?: string | null;
}

export const joinFacts = (...facts: (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(" · ");
