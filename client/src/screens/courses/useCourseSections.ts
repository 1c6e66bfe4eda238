import { courseMatcher } from "@local-courses/core/rules/courseFilter";
import {
  buildSections,
  filterSections,
  nextBoundary,
  type CourseSections,
} from "@local-courses/core/rules/courseSections";
import { koreaDay } from "@local-courses/core/rules/koreaTime";
import { weekOutlook, type WeekOutlook } from "@local-courses/core/rules/weekOutlook";
import type { CourseList } from "@local-courses/core/schemas/course";
import { useCallback, useDeferredValue, useMemo } from "react";
import { useNow } from "../../hooks/useNow";
import { useCourseFilter, useCourseSearch } from "./courseFilter";

export interface ShownSections {
  now: number;
  today: string;
  sections: CourseSections;
  outlook: WeekOutlook;
  /** How many courses the filters hide: those closing this week, and all. */
  hidden: { thisWeek: number; all: number };
}

const size = (sections: CourseSections): number =>
  Object.values(sections).reduce((sum, courses) => sum + courses.length, 0);

/** The list as it stands now, filtered. One timer waits for the next boundary. */
export function useCourseSections({ courses, institutions }: CourseList): ShownSections {
  const now = useNow(useCallback((from) => nextBoundary(courses, from), [courses]));
  // Deferred, so that a tap or a key shows at once and fast typing skips the lists between.
  const filter = useDeferredValue(useCourseFilter());
  const search = useDeferredValue(useCourseSearch().search);
  const all = useMemo(() => buildSections(courses, now), [courses, now]);

  return useMemo(() => {
    // An institution that has left the city has no chip to clear, so it must not filter.
    const institutionIds = filter.institutionIds.filter((id) =>
      institutions.some((one) => one.id === id),
    );
    const sections = filterSections(all, courseMatcher({ ...filter, institutionIds }, search));
    const hidden = {
      thisWeek: all.closingThisWeek.length - sections.closingThisWeek.length,
      all: size(all) - size(sections),
    };
    return { now, today: koreaDay(now), sections, outlook: weekOutlook(sections, now), hidden };
  }, [all, filter, institutions, search, now]);
}
