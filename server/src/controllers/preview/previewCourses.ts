import { courseStatus } from "@local-courses/core/rules/courseStatus";
import { inCurrentRound } from "@local-courses/core/rules/rounds";
import type { CourseFacts, CourseStatus } from "@local-courses/core/schemas/course";
import { READER_NAMES, type InstitutionSource } from "../../config/institutionSource";
import { SetupError } from "../../config/SetupError";
import { readCourses } from "../../scraper/courses/readCourses";
import { withPreviewSite, type PreviewRequest } from "./previewSite";

export type PreviewedCourse = CourseFacts & { status: CourseStatus };

/** The courses of one saved page, or of a live source's whole list. Nothing is stored. */
export async function previewCourses(
  request: PreviewRequest & { reader: string },
): Promise<{ courses: PreviewedCourse[]; warnings: string[] }> {
  const reader = READER_NAMES.find((name) => name === request.reader);
  if (!reader) {
    throw new SetupError(`--reader is "${request.reader}"; use ${READER_NAMES.join(", ")}.`);
  }
  return withPreviewSite(request, async ({ url, now, saved, fetchPage }) => {
    const source: InstitutionSource = { id: "preview", name: url, kind: "library", url, reader };
    const { courses, warnings } = await readCourses(source, {
      fetchPage: fetchPage ?? (async () => saved),
      now,
      known: new Map(),
      onePage: saved !== undefined,
    });
    return {
      warnings,
      courses: courses.map((course) => ({
        ...inCurrentRound(course, now),
        status: courseStatus({ ...course, closedAt: null, removedAt: null }, now),
      })),
    };
  });
}
