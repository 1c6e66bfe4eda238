import { courseStatus } from "@local-courses/core/rules/courseStatus";
import { courseFinder, type CourseFinder } from "@local-courses/core/rules/newsCourseLinks";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { coursesQuery } from "../services/courses";
import { useNow } from "./useNow";

/** Leaves the renewal to `useNow`, which is hourly at the least. */
const noSetTime = (): number => Infinity;

/** Finds the open or upcoming course that a story names. */
export function useNewsCourses(): CourseFinder {
  const courses = useQuery(coursesQuery).data?.courses;
  const now = useNow(noSetTime);
  return useMemo(
    () =>
      courseFinder(
        courses?.filter((course) => ["open", "upcoming"].includes(courseStatus(course, now))) ?? [],
      ),
    [courses, now],
  );
}
