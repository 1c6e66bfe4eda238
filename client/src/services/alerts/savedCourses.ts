import { isListed } from "@local-courses/core/rules/courseStatus";
import type { Course } from "@local-courses/core/schemas/course";
import { replaceEqualDeep } from "@tanstack/react-query";
import { useApplications, useFollows, useSavedCourses } from "../../stores/follows";
import { problemOf } from "../api";
import { trueNow } from "../clock";
import { fetchCourse } from "../courses";

const wantedIds = (): Set<string> =>
  new Set([
    ...useFollows.getState().courseIds,
    ...Object.keys(useApplications.getState().byCourse),
  ]);

/** Keeps those of `courses` that are followed or applied for, and lets go of any that no longer are. */
export function saveCourses(courses: Course[]): void {
  const wanted = wantedIds();
  const before = useSavedCourses.getState().byId;
  const byId: Record<string, Course> = {};
  for (const course of [...Object.values(before), ...courses]) {
    // The list on the device may be older than what the background check has seen.
    const isNewest = course.updatedAt >= (byId[course.id]?.updatedAt ?? "");
    if (wanted.has(course.id) && isNewest) byId[course.id] = course;
  }
  const shared = replaceEqualDeep(before, byId);
  if (shared !== before) useSavedCourses.setState({ byId: shared });
}

async function lookUp(id: string): Promise<void> {
  try {
    saveCourses([await fetchCourse(id)]);
  } catch (error) {
    if (problemOf(error).code !== "notFound") throw error;
    useFollows.setState(({ courseIds }) => ({ courseIds: courseIds.filter((one) => one !== id) }));
  }
}

/** Saves from the whole list, and asks what became of a followed course that it should have held. */
export async function saveFromList(courses: Course[]): Promise<void> {
  saveCourses(courses);
  const listed = new Set(courses.map(({ id }) => id));
  const { byId } = useSavedCourses.getState();
  const missing = useFollows
    .getState()
    .courseIds.filter((id) => !listed.has(id) && (!byId[id] || isListed(byId[id], trueNow())));
  await Promise.all(missing.map(lookUp));
}

export function followedCourses(): Course[] {
  const { byId } = useSavedCourses.getState();
  return useFollows.getState().courseIds.flatMap((id) => byId[id] ?? []);
}
