import {
  filterMatcher,
  isFiltering,
  searchMatcher,
  type CourseFilter,
} from "@local-courses/core/rules/courseFilter";
import {
  buildSections,
  filterSections,
  nextBoundary,
  type CourseSections,
} from "@local-courses/core/rules/courseSections";
import { koreaDay } from "@local-courses/core/rules/koreaTime";
import { weekOutlook, type WeekOutlook } from "@local-courses/core/rules/weekOutlook";
import type { Course, CourseList } from "@local-courses/core/schemas/course";
import { useCallback, useDeferredValue, useMemo } from "react";
import { useNow } from "../../hooks/useNow";
import { useCourseFilter, useCourseSearch } from "./courseFilter";

export interface ShownSections {
  now: number;
  today: string;
  /** What the search found, before the filters. */
  found: CourseSections;
  sections: CourseSections;
  outlook: WeekOutlook;
  filter: CourseFilter;
  search: string;
  filtering: boolean;
  searching: boolean;
}

export const matcherOn = (today: string, filter: CourseFilter): ((course: Course) => boolean) =>
  filterMatcher(filter, Number(today.slice(0, 4)));

/** The list as it stands now, searched and filtered. One timer waits for the next boundary. */
export function useCourseSections({ courses, institutions }: CourseList): ShownSections {
  const now = useNow(useCallback((from) => nextBoundary(courses, from), [courses]));
  // Deferred, so that a tap or a key shows at once and fast typing skips the lists between.
  const saved = useDeferredValue(useCourseFilter());
  const search = useDeferredValue(useCourseSearch().search);

  const all = useMemo(() => buildSections(courses, now), [courses, now]);
  const found = useMemo(
    () => filterSections(all, searchMatcher(search, institutions)),
    [all, search, institutions],
  );
  return useMemo(() => {
    // An institution that has left the city has no chip to clear, so it must not filter.
    const institutionIds = saved.institutionIds.filter((id) =>
      institutions.some((one) => one.id === id),
    );
    const filter = { ...saved, institutionIds };
    const today = koreaDay(now);
    const sections = filterSections(found, matcherOn(today, filter));
    const narrowing = {
      filter,
      search,
      filtering: isFiltering(filter),
      searching: search.trim() !== "",
    };
    return { now, today, found, sections, outlook: weekOutlook(sections, now), ...narrowing };
  }, [found, saved, institutions, search, now]);
}
