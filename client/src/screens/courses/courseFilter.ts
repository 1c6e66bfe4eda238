import { NO_FILTER, type CourseFilter } from "@local-courses/core/rules/courseFilter";
import { create } from "zustand";
import { persistedStore } from "../../stores/persistedStore";

/** Never sent anywhere, so children's birth years stay on the device. */
export const useCourseFilter = persistedStore<CourseFilter>("courseFilter", NO_FILTER);

export const clearFilters = (): void => useCourseFilter.setState(NO_FILTER);

/** Not kept: a forgotten search would hide deadlines at the next start. */
export const useCourseSearch = create(() => ({ search: "" }));

export const setSearch = (search: string): void => useCourseSearch.setState({ search });
