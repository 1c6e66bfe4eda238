import { isEndedBySource } from "@local-courses/core/rules/courseStatus";
import { DAY, koreaDay } from "@local-courses/core/rules/koreaTime";
import type { CourseFacts } from "@local-courses/core/schemas/course";
import { dayOf } from "../fields/calendarDays";

const LONG_AGO = 30 * DAY;
const ARCHIVE_PAGES = 2;

const lastDayOf = ({ applyEnd, classEnd }: CourseFacts): string | null =>
  dayOf(applyEnd) ?? classEnd;

function isLongClosed(course: CourseFacts, now: number): boolean {
  const day = lastDayOf(course);
  if (!course.applyEnd && !isEndedBySource(course)) return false;
  return day !== null && day < koreaDay(now - LONG_AGO);
}

const daysOf = (page: CourseFacts[]): string[] =>
  page.flatMap((course) => lastDayOf(course) ?? []).sort();

/** A page with no dates is taken for one of current courses. */
function middleDay(page: CourseFacts[]): string {
  const days = daysOf(page);
  return days[Math.floor(days.length / 2)] ?? "9999";
}

/**
 * Whether the pages read so far have run into the site's archive. Old courses alone do not show
 * that, since some lists begin with them: the dates must also be seen to descend.
 */
export function reachedArchive(pages: CourseFacts[][], now: number): boolean {
  const latest = pages.slice(-ARCHIVE_PAGES);
  if (latest.length < ARCHIVE_PAGES) return false;
  if (!latest.flat().every((course) => isLongClosed(course, now))) return false;
  const last = pages.at(-1)!;
  return daysOf(last).at(-1)! < middleDay(pages[0]!) && middleDay(last) <= middleDay(latest[0]!);
}
