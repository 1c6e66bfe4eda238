import { NO_FILTER, type CourseFilter } from "@local-courses/core/rules/courseFilter";
import { create } from "zustand";
import { persistedStore } from "../../stores/persistedStore";

export const useCourseFilter = persistedStore<CourseFilter>("courseFilter", NO_FILTER);

/** Not kept: a forgotten search would hide deadlines at the next start. */
export const useCourseSearch = create(() => ({ search: "" }));

export function clearCourseFilters(): void {
  useCourseFilter.setState(NO_FILTER);
  useCourseSearch.setState({ search: "" });
}
