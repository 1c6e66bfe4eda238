import type { Course, Institution } from "@local-courses/core/schemas/course";
import { useQuery } from "@tanstack/react-query";
import { coursesQuery } from "../../services/courses";

export type InstitutionOf = (course: Course) => Institution | undefined;

export function useInstitutionOf(): InstitutionOf {
  const institutions = useQuery(coursesQuery).data?.institutions;
  return ({ institutionId }) => institutions?.find(({ id }) => id === institutionId);
}
