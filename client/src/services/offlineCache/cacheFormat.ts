import type { Course } from "@local-courses/core/schemas/course";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { COURSES_KEY, type CourseCatalogue } from "../courses";
import { packCourses, unpackCourses } from "./packedCourses";

// Two lines: the packed courses, which rarely change, then the rest of the cache as JSON.

const packedLists = new WeakMap<Course[], string>();

function mapCourses(
  client: PersistedClient,
  change: (courses: Course[]) => Course[],
): PersistedClient {
  const queries = client.clientState.queries.map((query) => {
    // Saved as a success: the data is good even if the latest refetch failed.
    const state = {
      ...query.state,
      status: "success" as const,
      error: null,
      fetchFailureReason: null,
    };
    if (query.queryKey[0] !== COURSES_KEY) return { ...query, state };
    const data = state.data as CourseCatalogue;
    return { ...query, state: { ...state, data: { ...data, courses: change(data.courses) } } };
  });
  return { ...client, clientState: { mutations: [], queries } };
}

export function serializeCache(client: PersistedClient): string {
  let packed = "";
  const rest = mapCourses(client, (courses) => {
    packed = packedLists.get(courses) ?? packCourses(courses);
    packedLists.set(courses, packed);
    return [];
  });
  return `${packed}\n${JSON.stringify(rest)}`;
}

export function deserializeCache(text: string): PersistedClient {
  const [packed = "", rest = ""] = text.split("\n");
  return mapCourses(JSON.parse(rest), () => {
    const courses = unpackCourses(packed);
    packedLists.set(courses, packed);
    return courses;
  });
}
