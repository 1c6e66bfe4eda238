import { courseStatus } from "@local-courses/core/rules/courseStatus";
import { koreaDay } from "@local-courses/core/rules/koreaTime";
import { inCurrentRound } from "@local-courses/core/rules/rounds";
import type { CourseFacts, CourseStatus } from "@local-courses/core/schemas/course";
import { READER_NAMES, type InstitutionSource } from "../../config/institutionSource";
import { SetupError } from "../../config/SetupError";
import type { Context } from "../../context";
import { readCourses } from "../../scraper/courses/readCourses";
import type { FetchPage, Page } from "../../scraper/fetching/page";
import { anatomyOf, type ListAnatomy } from "./listAnatomy";
import { withPreviewSite, type PreviewRequest, type PreviewSite } from "./previewSite";

export type PreviewedCourse = CourseFacts & { status: CourseStatus };

export interface CoursePreviewRequest extends PreviewRequest {
  reader?: string;
  /** The id of an institution whose settings apply. */
  source?: string;
}

export interface CoursePreview {
  courses: PreviewedCourse[];
  warnings: string[];
  /** Of the first page with courses, where `course-list` read it. */
  anatomy(): ListAnatomy | undefined;
}

/** Enough to pass the frames and refreshes before a list. */
const PAGES_KEPT = 10;

function institutionOf({ city }: Pick<Context, "city">, id?: string): InstitutionSource {
  const found = city.institutions.find((institution) => institution.id === id);
  if (found) return found;
  const ids = city.institutions.map((institution) => institution.id).join(", ");
  throw new SetupError(`--source is "${id}"; the city's institutions are ${ids || "none"}.`);
}

/** The courses of one saved page, or of a live source's whole list. Nothing is stored. */
export async function previewCourses(
  request: CoursePreviewRequest,
  context?: Pick<Context, "city" | "fetcher">,
): Promise<CoursePreview> {
  const known = context && {
    site: institutionOf(context, request.source),
    fetcher: context.fetcher,
  };
  const wanted = request.reader ?? known?.site.reader ?? "course-list";
  const reader = READER_NAMES.find((name) => name === wanted);
  if (!reader) throw new SetupError(`--reader is "${wanted}"; use ${READER_NAMES.join(", ")}.`);

  async function read({ url, now, saved, fetchPage }: PreviewSite): Promise<CoursePreview> {
    const source = {
      id: "preview",
      name: url,
      kind: "library" as const,
      ...known?.site,
      url,
      reader: reader!,
    };
    const pages: Page[] = [];
    const keeping: FetchPage = async (asked) => {
      const page = saved ?? (await fetchPage(asked));
      if (pages.length < PAGES_KEPT) pages.push(page);
      return page;
    };
    const { courses, warnings, failure } = await readCourses(source, {
      fetchPage: keeping,
      now,
      known: new Map(),
      onePage: saved !== undefined,
    });
    return {
      warnings: failure ? [...warnings, failure] : warnings,
      courses: courses.map((course) => ({
        ...inCurrentRound(course, now),
        status: courseStatus({ ...course, closedAt: null, removedAt: null }, now),
      })),
      anatomy: () =>
        reader === "course-list" && courses[0]
          ? anatomyOf(pages, source, koreaDay(now))
          : undefined,
    };
  }
  return withPreviewSite(request, read, known);
}
