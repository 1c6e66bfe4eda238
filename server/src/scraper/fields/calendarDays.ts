import { calendarDay, DAY, koreaDay, weekdayOf } from "@local-courses/core/rules/koreaTime";
import { plainSpelling } from "./spelling";
import { isDate, timeTokens, type DateToken } from "./timeTokens";

/** What places a date that is written without its year. */
export interface YearHints {
  /** A day near the dates. */
  near: string;
  /** Days read from the same course before. They keep their year as the calendar moves on. */
  settled?: (string | null)[];
}

/** Sites announce a few months ahead, but leave the past up for long. */
const FUTURE_WEIGHT = 1.5;
const FURTHEST_AHEAD = 300 * DAY;

/** Each date takes what it leaves out from the one before it. */
function daysFrom(firstYear: number, dates: DateToken[]): (string | null)[] {
  let [year, month, day] = [firstYear, 0, 0];
  return dates.map((date) => {
    const nextMonth = date.month ?? (date.day < day ? (month % 12) + 1 : month);
    year = date.year ?? (nextMonth < month - 1 ? year + 1 : year);
    [month, day] = [nextMonth, date.day];
    return calendarDay(year, month, day);
  });
}

/** The day of each date, or null where it names none. */
export function calendarDays(dates: DateToken[], hints: YearHints): (string | null)[] {
  if (dates.length === 0) return [];
  if (dates[0]!.year !== undefined) return daysFrom(dates[0]!.year, dates);
  const stated = dates.find((date) => date.year !== undefined);
  if (stated) return daysFrom(stated.year! - (dates[0]!.month! > stated.month! ? 1 : 0), dates);

  const near = Date.parse(hints.near);
  const nearYear = Number(hints.near.slice(0, 4));
  const settledYears = (hints.settled ?? []).flatMap((day) => (day ? Number(day.slice(0, 4)) : []));
  const readings = [nearYear - 1, nearYear, nearYear + 1, ...settledYears].map((year) => {
    const days = daysFrom(year, dates);
    const times = days.flatMap((day) => (day ? Date.parse(day) : []));
    const ahead = Math.min(...times) - near;
    const distance = Math.max(ahead * FUTURE_WEIGHT, near - Math.max(...times), 0);
    const noted = dates.flatMap(({ weekday }, index) =>
      weekday === undefined ? [] : [!!days[index] && weekdayOf(days[index]) === weekday],
    );
    return {
      days,
      distance,
      fitsWeekdays: noted.length > 0 && noted.every(Boolean) && ahead < FURTHEST_AHEAD,
      settled: !noted.includes(false) && days.some((day) => day && hints.settled?.includes(day)),
    };
  });
  readings.sort((a, b) => a.distance - b.distance);
  const best =
    readings.find(({ settled }) => settled) ?? readings.find(({ fitsWeekdays }) => fitsWeekdays);
  return (best ?? readings[0]!).days;
}

export const datesIn = (text?: string): DateToken[] =>
  timeTokens(plainSpelling(text)).filter(isDate);

/** The first date that is written with its year. */
export function firstFullDay(text?: string): string | null {
  const date = datesIn(text).find(({ year }) => year !== undefined);
  return date ? calendarDay(date.year!, date.month!, date.day) : null;
}

export const dayOf = (instant?: string | null): string | null =>
  instant ? koreaDay(Date.parse(instant)) : null;
