import type { Course } from "../schemas/course";
import { closesThisWeek, weekOf } from "./closingWeek";
import { byDeadline, byLatestEnded, byNewest, byOpening } from "./courseOrder";
import { isListed, nextStatusChange } from "./courseStatus";
import { endOfKoreaDay } from "./koreaTime";
import { inCurrentRound } from "./rounds";
import { isOver, shownStatus } from "./shownStatus";

/** Each listed course is in exactly one of these. */
export interface CourseSections {
  closingThisWeek: Course[];
  open: Course[];
  openingSoon: Course[];
  recentlyClosed: Course[];
}

/** Sorts by the clock alone: the `status` and the round that the server sent may be hours old. */
export function buildSections(courses: readonly Course[], now: number): CourseSections {
  const week = weekOf(now);
  const sections: CourseSections = {
    closingThisWeek: [],
    open: [],
    openingSoon: [],
    recentlyClosed: [],
  };
  for (const listed of courses) {
    const course = inCurrentRound(listed, now);
    const status = shownStatus(course, now);
    if (isOver(status)) {
      if (isListed(course, now)) sections.recentlyClosed.push(course);
    } else if (closesThisWeek(course, now, week)) sections.closingThisWeek.push(course);
    else sections[status === "open" ? "open" : "openingSoon"].push(course);
  }
  sections.closingThisWeek.sort(byDeadline);
  sections.open.sort(byNewest);
  sections.openingSoon.sort(byOpening);
  sections.recentlyClosed.sort(byLatestEnded);
  return sections;
}

export function filterSections(
  sections: CourseSections,
  keep: (course: Course) => boolean,
): CourseSections {
  return {
    closingThisWeek: sections.closingThisWeek.filter(keep),
    open: sections.open.filter(keep),
    openingSoon: sections.openingSoon.filter(keep),
    recentlyClosed: sections.recentlyClosed.filter(keep),
  };
}

/** The next instant at which a course changes section or the day, and with it the week, turns. */
export function nextBoundary(courses: readonly Course[], now: number): number {
  return courses.reduce(
    (next, course) => Math.min(next, nextStatusChange(course, now)),
    endOfKoreaDay(now) + 1,
  );
}
