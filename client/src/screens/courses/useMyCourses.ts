import { MINUTE } from "@local-courses/core/rules/koreaTime";
import { arrangeMyCourses, type MyCourses } from "@local-courses/core/rules/myCourses";
import type { Application } from "@local-courses/core/schemas/alert";
import type { Course } from "@local-courses/core/schemas/course";
import { useQuery } from "@tanstack/react-query";
import { useNow } from "../../hooks/useNow";
import { coursesQuery } from "../../services/courses";
import { useApplications, useFollows, useSavedCourses } from "../../stores/follows";

/** Just past each minute, since a deadline lasts through its own instant. */
const nextMinute = (now: number): number => now - ((now - 1) % MINUTE) + MINUTE;

/** From the device alone, so it needs no network and no sign-in. */
export function useMyCourses(): MyCourses & { now: number } {
  const now = useNow(nextMinute);
  const { courseIds } = useFollows();
  const { byCourse } = useApplications();
  const { byId } = useSavedCourses();
  const ids = new Set([...courseIds, ...Object.keys(byCourse)]);
  return {
    now,
    ...arrangeMyCourses(
      [...ids].flatMap((id) => byId[id] ?? []),
      byCourse,
      now,
    ),
  };
}

export const useApplication = (courseId: string): Application | undefined =>
  useApplications(({ byCourse }) => byCourse[courseId]);

/** A course as the device holds it: in the list, or among the resident's own after it has left. */
export function useHeldCourse(id: string | null): Course | undefined {
  const courses = useQuery(coursesQuery).data?.courses;
  const saved = useSavedCourses(({ byId }) => (id ? byId[id] : undefined));
  return (id ? courses?.find((course) => course.id === id) : undefined) ?? saved;
}
