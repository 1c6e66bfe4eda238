import type { CourseFacts } from "@local-courses/core/schemas/course";
import type { InstitutionSource } from "../../config/institutionSource";
import type { FetchPage } from "../fetching/page";
import { SourceFailure } from "../SourceFailure";

export interface CourseReading {
  /** Each `externalId` once. */
  courses: CourseFacts[];
  /** Values that could not be read and detail pages that failed. */
  warnings: string[];
}

export interface ReadOptions {
  fetchPage: FetchPage;
  now: number;
  /** Stored courses by `externalId`; their values stand in where a detail page is not read. */
  known: ReadonlyMap<string, CourseFacts>;
}

/** Reads a source's whole list, or throws a `SourceFailure`: it never returns part of one. */
export async function readCourses(
  source: InstitutionSource,
  _options: ReadOptions,
): Promise<CourseReading> {
  throw new SourceFailure("unrecognised", `No reader named ${source.reader}`);
}
