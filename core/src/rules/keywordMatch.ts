import type { KeywordAlertInput } from "../schemas/alert";
import type { Course } from "../schemas/course";

/** Unlike search, this keeps word breaks: an alert for "art" must not ring for "guitar tuning". */
export const foldKeyword = (text: string): string =>
  text.normalize("NFKC").toLowerCase().replace(/\s+/g, " ");

export const passesAlertFilters = (
  { audience, institutionId }: KeywordAlertInput,
  course: Pick<Course, "audiences" | "institutionId">,
): boolean =>
  (!audience || course.audiences.includes(audience)) &&
  (!institutionId || course.institutionId === institutionId);

export const isSameAlert = (a: KeywordAlertInput, b: KeywordAlertInput): boolean =>
  foldKeyword(a.keyword) === foldKeyword(b.keyword) &&
  a.audience === b.audience &&
  a.institutionId === b.institutionId;
