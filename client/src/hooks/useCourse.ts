import type { Course, Institution } from "@local-courses/core/schemas/course";
import { useQuery } from "@tanstack/react-query";
import { coursesQuery, fetchCourse } from "../services/courses";

interface CourseQuery {
  data: Course | undefined;
  error: unknown;
  refetch(): unknown;
  institution: Institution | undefined;
}

/** From the cached list, so it opens at once and offline; from the server if it has left the list. */
export function useCourse(id: string): CourseQuery {
  const catalogue = useQuery(coursesQuery).data;
  const listed = catalogue?.courses.find((course) => course.id === id);
  const {
    data: fetched,
    error,
    refetch,
  } = useQuery({ queryKey: ["course", id], queryFn: () => fetchCourse(id), enabled: !listed });
  const data = listed ?? fetched;
  const institution = catalogue?.institutions.find((one) => one.id === data?.institutionId);
  return { data, error, refetch, institution };
}
