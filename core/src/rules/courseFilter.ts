import type { Course } from "../schemas/course";
import type { Audience, SubjectField } from "./courseTags";
import { foldText } from "./searchText";

export interface CourseFilter {
  audiences: Audience[];
  institutionIds: string[];
  fields: SubjectField[];
}

export const NO_FILTER: CourseFilter = { audiences: [], institutionIds: [], fields: [] };

// Keyboards join two consonants typed in a row, so ㄱㅅ arrives as ㄳ.
const JOINED = "ㄳㄵㄶㄺㄻㄼㄽㄾㄿㅀㅄ";
const JOINED_PARTS = "ㄱㅅ ㄴㅈ ㄴㅎ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅂㅅ".split(" ");

// Folding turns ㄱ to ㅎ into these, in the order in which Unicode lays out its syllables.
const INITIALS = /[\u1100-\u1112]/g;
const SYLLABLES_PER_INITIAL = 588;

function syllablesStartingWith(initial: string): string {
  const first = "가".charCodeAt(0) + (initial.charCodeAt(0) - 0x1100) * SYLLABLES_PER_INITIAL;
  return `[${initial}${String.fromCharCode(first)}-${String.fromCharCode(first + SYLLABLES_PER_INITIAL - 1)}]`;
}

function titlePattern(search: string): RegExp | null {
  const separated = [...search].map((letter) => JOINED_PARTS[JOINED.indexOf(letter)] ?? letter);
  const literal = foldText(separated.join("")).replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
  return literal ? new RegExp(literal.replace(INITIALS, syllablesStartingWith)) : null;
}

const foldedTitles = new WeakMap<Course, string>();

function foldedTitle(course: Course): string {
  if (!foldedTitles.has(course)) foldedTitles.set(course, foldText(course.title));
  return foldedTitles.get(course)!;
}

/** Any choice within a group, all groups at once, and the search in the title. */
export function courseMatcher(
  { audiences, institutionIds, fields }: CourseFilter,
  search: string,
): (course: Course) => boolean {
  const pattern = titlePattern(search);
  return (course) =>
    (institutionIds.length === 0 || institutionIds.includes(course.institutionId)) &&
    (fields.length === 0 || fields.includes(course.field)) &&
    (audiences.length === 0 || audiences.some((one) => course.audiences.includes(one))) &&
    (!pattern || pattern.test(foldedTitle(course)));
}
