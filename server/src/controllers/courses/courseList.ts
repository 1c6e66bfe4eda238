import { courseStatus, isListed, nextStatusChange } from "@local-courses/core/rules/courseStatus";
import { inCurrentRound } from "@local-courses/core/rules/rounds";
import type {
  Course,
  CourseDetail,
  CourseList,
  Institution,
} from "@local-courses/core/schemas/course";
import { homepageOf } from "../../config/institutionSource";
import type { Context } from "../../context";
import { findCourseDetail } from "../../models/courses/courseDetails";
import { findCourse, recentCoursesOf } from "../../models/courses/courses";
import type { StoredCourse } from "../../models/courses/tables";
import { yieldToRequests } from "../../yieldToRequests";
import { notFound } from "../Refusal";
import { sourceHealth } from "../sources/cityStatus";
import { notesOf } from "./courseNotes";

export function publicCourse(context: Context, course: StoredCourse, now: number): Course {
  return {
    ...inCurrentRound(course, now),
    applyUrl: context.publicLink(course.applyUrl),
    status: courseStatus(course, now),
  };
}

/** Any course, also one that has left the lists: links and alerts outlive them. */
export async function getCourse(context: Context, id: string): Promise<Course> {
  const course = await findCourse(context.db, id);
  if (!course) throw notFound("course");
  return publicCourse(context, course, context.now());
}

export async function getCourseDetail(context: Context, id: string): Promise<CourseDetail> {
  const course = await getCourse(context, id);
  const detail = await findCourseDetail(context.db, id);
  const source = (await listInstitutions(context)).find((one) => one.id === course.institutionId);
  return {
    ...course,
    ...notesOf(detail),
    readAt: detail?.readAt ?? source?.lastFetchedAt ?? null,
  };
}

export async function listInstitutions(context: Context): Promise<Institution[]> {
  const health = (await sourceHealth(context)).filter(({ topic }) => topic === "courses");
  return context.city.institutions.map((institution) => {
    const { id, name, kind } = institution;
    const { lastFetchedAt = null, lastStatus = "ok" } = health.find((row) => row.id === id) ?? {};
    return {
      id,
      name,
      kind,
      sourceUrl: context.publicLink(homepageOf(institution)),
      lastFetchedAt,
      lastStatus,
    };
  });
}

/** The listed courses, and the instant at which the clock alone would change the answer. */
export async function listCourses(context: Context): Promise<CourseList & { validUntil: number }> {
  const now = context.now();
  const institutions = await listInstitutions(context);
  const courses: Course[] = [];
  let validUntil = Infinity;
  for (const { id } of institutions) {
    const listed = (await recentCoursesOf(context.db, id, now))
      .filter((course) => isListed(course, now))
      // Sorted here because the two databases collate differently, and the ETag must not.
      .sort((a, b) => (a.externalId < b.externalId ? -1 : 1));
    for (const course of listed) {
      courses.push(publicCourse(context, course, now));
      validUntil = Math.min(validUntil, nextStatusChange(course, now));
    }
    await yieldToRequests();
  }
  return { courses, institutions, validUntil };
}
