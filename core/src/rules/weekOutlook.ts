import type { Course } from "../schemas/course";
import { weekOf } from "./closingWeek";
import { byDeadline } from "./courseOrder";
import type { CourseSections } from "./courseSections";
import { DAY, koreaDay, toIso } from "./koreaTime";

export interface ClosingDay {
  day: string;
  courses: Course[];
}

export interface WeekOutlook {
  /** Monday to Sunday. */
  days: ClosingDay[];
  /** From Friday on: the courses that close on Monday, which a weekend could make one miss. */
  closingMonday: Course[];
  /** The first course to close after this week. */
  nextToClose: Course | undefined;
}

const FRIDAY = 4;

export function weekOutlook(sections: CourseSections, now: number): WeekOutlook {
  const week = weekOf(now);
  const closingOn = (courses: Course[], dayStart: number): Course[] => {
    const [from, until] = [toIso(dayStart), toIso(dayStart + DAY)];
    return courses.filter(({ applyEnd }) => applyEnd && applyEnd >= from && applyEnd < until);
  };
  const later = [...sections.open, ...sections.openingSoon].filter(({ applyEnd }) => applyEnd);

  return {
    days: Array.from({ length: 7 }, (_, index) => {
      const dayStart = week.start + index * DAY;
      return { day: koreaDay(dayStart), courses: closingOn(sections.closingThisWeek, dayStart) };
    }),
    closingMonday:
      now >= week.start + FRIDAY * DAY ? closingOn(later, week.end).sort(byDeadline) : [],
    nextToClose: later.reduce<Course | undefined>(
      (first, course) => (first && byDeadline(first, course) < 0 ? first : course),
      undefined,
    ),
  };
}
