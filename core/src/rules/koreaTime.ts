/**
 * Instants become Korean days and clocks by a fixed offset, and date-fns does the calendar, where no
 * zone enters. Its time zone package needs `Intl` polyfills on a phone, and is ten times slower.
 */
import { addDays as addCalendarDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";

import { parseISO } from "date-fns/parseISO";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Korea has no daylight saving, so a fixed offset is exact and needs no time zone data. */
export const KOREA_OFFSET = "+09:00";
const OFFSET_MS = 9 * HOUR;

export const toIso = (instant: number): string => new Date(instant).toISOString();

const parsed = new Map<string, number>();

/** `Date.parse`, remembered: thousands of courses share a few hundred openings and deadlines. */
export function fromIso(text: string): number {
  let instant = parsed.get(text);
  if (instant === undefined) {
    if (parsed.size === 10_000) parsed.clear();
    parsed.set(text, (instant = Date.parse(text)));
  }
  return instant;
}

/** The calendar day in Korea, as `YYYY-MM-DD`. */
export const koreaDay = (instant: number): string => toIso(instant + OFFSET_MS).slice(0, 10);

/** The time on a clock in Korea, as `HH:mm`. */
export const koreaClock = (instant: number): string => toIso(instant + OFFSET_MS).slice(11, 16);

/** The instant at which Korean clocks show `clock` on `day`. */
export const koreaInstant = (day: string, clock = "00:00"): number =>
  Date.parse(`${day}T${clock}:00${KOREA_OFFSET}`);

export const startOfKoreaDay = (instant: number): number =>
  Math.floor((instant + OFFSET_MS) / DAY) * DAY - OFFSET_MS;

export const nextWholeMinute = (instant: number): number => instant - (instant % MINUTE) + MINUTE;

/** The last millisecond of the Korean day that holds `instant`. */
export const endOfKoreaDay = (instant: number): number => startOfKoreaDay(instant) + DAY - 1;

/** `YYYY-MM-DD`, or null if the calendar has no such day in this century. */
export function calendarDay(year: number, month: number, day: number): string | null {
  if (year < 2000 || year > 2099) return null;
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : null;
}

export const addDays = (day: string, days: number): string =>
  formatISO(addCalendarDays(parseISO(day), days), { representation: "date" });

/** 0 for Sunday to 6 for Saturday. A filter asks this of every class, and date-fns is nine times slower. */
export const weekdayOf = (day: string): number => new Date(fromIso(day)).getUTCDay();
