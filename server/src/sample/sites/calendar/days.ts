import {
  DAY,
  koreaClock,
  koreaDay,
  koreaInstant,
  weekdayOf,
} from "@local-courses/core/rules/koreaTime";

/** A Monday. Ids count from it, so a course or story keeps its id whenever it is read. */
const FIRST_DAY = koreaInstant("2001-01-01");

export const dayNumber = (instant: number): number => Math.floor((instant - FIRST_DAY) / DAY);
export const startOfDayNumber = (number: number): number => FIRST_DAY + number * DAY;

export const weekdayName = (day: string): string => "일월화수목금토".charAt(weekdayOf(day));

/** Such as 1월 8일. */
export const spokenDay = (day: string): string => `${+day.slice(5, 7)}월 ${+day.slice(8)}일`;

export const dayAndTime = (instant: number): string =>
  `${koreaDay(instant)} ${koreaClock(instant)}`;
