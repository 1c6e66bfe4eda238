import type { ClassSession, Course, Institution } from "../schemas/course";
import { searchable, searchPatterns } from "./courseSearch";
import type { Audience, SubjectField } from "./courseTags";
import { weekdayOf } from "./koreaTime";
import { seatWarning } from "./seats";

export const DAY_PARTS = ["morning", "afternoon", "evening"] as const;
export type DayPart = (typeof DAY_PARTS)[number];

export interface CourseFilter {
  audiences: Audience[];
  /** Children's years of birth. They and `audiences` are one group. */
  birthYears: number[];
  institutionIds: string[];
  fields: SubjectField[];
  /** 0 for Sunday. */
  weekdays: number[];
  dayParts: DayPart[];
  free: boolean;
  seatsLeft: boolean;
}

export const NO_FILTER: CourseFilter = {
  audiences: [],
  birthYears: [],
  institutionIds: [],
  fields: [],
  weekdays: [],
  dayParts: [],
  free: false,
  seatsLeft: false,
};

export const isFiltering = (filter: CourseFilter): boolean =>
  Object.values(filter).some((chosen) => (Array.isArray(chosen) ? chosen.length > 0 : chosen));

/** The year less the year of birth. School begins in March, so a boundary year is in both stages. */
const STAGE_AGES: Record<Audience, [number, number]> = {
  toddler: [0, 7],
  elementary: [7, 13],
  teen: [13, 19],
  adult: [19, Infinity],
  senior: [60, Infinity],
};

function suitsChild({ birthYears, audiences }: Course, born: number, year: number): boolean {
  if (birthYears) return born >= (birthYears.from ?? born) && born <= (birthYears.to ?? born);
  const age = year - born;
  return (
    audiences.length === 0 ||
    audiences.some((stage) => age >= STAGE_AGES[stage][0] && age <= STAGE_AGES[stage][1])
  );
}

const dayPartOf = (clock: string): DayPart =>
  clock < "12:00" ? "morning" : clock < "18:00" ? "afternoon" : "evening";

const isAmong = <Value>(chosen: Value[], value: Value): boolean =>
  chosen.length === 0 || chosen.includes(value);

/** Any choice within a group, and all groups at once. Unknown ages and hours hide nothing. */
export function filterMatcher(filter: CourseFilter, year: number): (course: Course) => boolean {
  const { audiences, birthYears, weekdays, dayParts } = filter;
  const suitsAudience = (course: Course): boolean =>
    audiences.length + birthYears.length === 0 ||
    audiences.some((one) => course.audiences.includes(one)) ||
    birthYears.some((born) => suitsChild(course, born, year));
  const isAtChosenTime = ({ date, start }: ClassSession): boolean =>
    (!start || isAmong(dayParts, dayPartOf(start))) &&
    (weekdays.length === 0 || weekdays.includes(weekdayOf(date)));

  return (course) =>
    isAmong(filter.institutionIds, course.institutionId) &&
    isAmong(filter.fields, course.field) &&
    (!filter.free || course.fee === 0) &&
    (!filter.seatsLeft || seatWarning(course) === null) &&
    suitsAudience(course) &&
    (course.sessions.length === 0 || course.sessions.some(isAtChosenTime));
}

const searchableTitles = new WeakMap<Course, string>();

function searchableTitle(course: Course): string {
  if (!searchableTitles.has(course)) searchableTitles.set(course, searchable(course.title));
  return searchableTitles.get(course)!;
}

/** Every typed word, in the title or the institution's name. */
export function searchMatcher(
  search: string,
  institutions: Pick<Institution, "id" | "name">[],
): (course: Course) => boolean {
  const words = searchPatterns(search).map((pattern) => ({
    pattern,
    institutionIds: institutions
      .filter(({ name }) => pattern.test(searchable(name)))
      .map(({ id }) => id),
  }));
  return (course) =>
    words.every(
      ({ pattern, institutionIds }) =>
        institutionIds.includes(course.institutionId) || pattern.test(searchableTitle(course)),
    );
}
