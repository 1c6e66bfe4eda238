/**
 * Tells courses apart where their ids cannot. A course with no link has an id made of its
 * description, so an edit gives it a new one; it is found again among the stored courses that the
 * list no longer has, by its title, a date in common, and few differences.
 */
import { foldText } from "@local-courses/core/rules/searchText";
import type { CourseFacts } from "@local-courses/core/schemas/course";
import { dayOf } from "../fields/calendarDays";
import { isStateBadge } from "../fields/state";
import { isMadeKey, keyOf } from "./courseReader";

/** Of the five aspects below, with the same title. A title that is only a part of the old allows one. */
const MOST_DIFFERENCES = 2;

type Aspect = (course: CourseFacts) => (string | null)[];

const registrationDays: Aspect = ({ applyStart, applyEnd }) => [dayOf(applyStart), dayOf(applyEnd)];
const classDays: Aspect = ({ classStart, classEnd }) => [classStart, classEnd];
const ASPECTS: Aspect[] = [
  registrationDays,
  classDays,
  ({ scheduleText }) => [scheduleText],
  ({ audienceText }) => [audienceText],
  ({ venue }) => [venue],
];

/** How many aspects both state, and differently. A wording that only adds to the other agrees. */
function differences(a: CourseFacts, b: CourseFacts): number {
  const conflict = (one: string | null, other?: string | null): boolean =>
    !!one && !!other && !one.includes(other) && !other.includes(one);
  return ASPECTS.filter((aspect) => {
    const others = aspect(b);
    return aspect(a).some((value, index) => conflict(value, others[index]));
  }).length;
}

/** Whether two rows with one id are one course, as when the list moved on between two pages. */
export const isSameRow = (a: CourseFacts, b: CourseFacts): boolean =>
  a.title === b.title && differences(a, b) === 0;

/** The id of one of several courses that share a link. */
export const keyApart = (course: CourseFacts): string =>
  keyOf(course.externalId, course.title, ...ASPECTS.flatMap((aspect) => aspect(course)));

/** The next term's course has the same title, but none of the same dates. */
function datesOf(course: CourseFacts): string[] {
  const dates = [...registrationDays(course), ...classDays(course)].flatMap((day, place) =>
    day ? `${place} ${day}` : [],
  );
  return dates.length > 0 ? dates : ["undated"];
}

/** Infinity for two different courses. An earlier reader may have taken a badge into the title. */
function distance(found: CourseFacts, stored: CourseFacts): number {
  if (!isMadeKey(found.externalId) && !isMadeKey(stored.externalId)) return Infinity;
  const [title, storedTitle] = [foldText(found.title), foldText(stored.title)];
  const isCleaner = storedTitle.includes(title) || isStateBadge(stored.title);
  if (!isCleaner) return Infinity;
  const total = differences(found, stored) + (title === storedTitle ? 0 : 1);
  return total <= MOST_DIFFERENCES ? total : Infinity;
}

/** The stored id for each found id that has changed, the closest pairs first. */
export function formerIds(
  found: CourseFacts[],
  stored: ReadonlyMap<string, CourseFacts>,
): Map<string, string> {
  const listed = new Set(found.map(({ externalId }) => externalId));
  const missingByDate = new Map<string, CourseFacts[]>();
  for (const course of stored.values()) {
    if (listed.has(course.externalId)) continue;
    for (const date of datesOf(course)) {
      if (!missingByDate.get(date)?.push(course)) missingByDate.set(date, [course]);
    }
  }

  // A link that two courses shared stays with one of them, and may be the other's stored id.
  const strangers = found.filter(
    ({ externalId, title }) => stored.get(externalId)?.title !== title,
  );
  const pairs = strangers.flatMap((course) =>
    [...new Set(datesOf(course).flatMap((date) => missingByDate.get(date) ?? []))]
      .map((former) => ({ course, former, apart: distance(course, former) }))
      .filter(({ apart }) => apart < Infinity),
  );
  const [ids, taken] = [new Map<string, string>(), new Set<CourseFacts>()];
  for (const { course, former } of pairs.sort((a, b) => a.apart - b.apart)) {
    if (ids.has(course.externalId) || taken.has(former)) continue;
    ids.set(course.externalId, former.externalId);
    taken.add(former);
  }
  return ids;
}
