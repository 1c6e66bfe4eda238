import type { Course } from "../schemas/course";
import type { NewsText } from "./newsSearch";
import { foldText } from "./searchText";

export type NamedCourse = Pick<Course, "id" | "title" | "institutionId">;
export type CourseFinder = (story: NewsText) => NamedCourse | undefined;

const MIN_LENGTH = 7;
const MIN_OWN_LENGTH = 2;
/** Tags such as "[특강]" and "(A반)", which an article leaves out. */
const TAGS = /\[[^[\]]*\]|\([^()]*\)/g;
const COMMON_WORDS =
  /\d+[년월기차]?|겨울|여름|봄|가을|방학|학기|[상하]반기|주말|토요|야간|어린이|유아|초등학생|초등|청소년|청년|성인|어르신|시니어|시민|주민|가족|부모|[을를]위한|[와과]함께하는|평생|학습|교육|문화|센터|도서관|독서|인문학|건강|정보화|디지털|스마트폰|활용|체험|기초|[초중고]급|정규|프로그램|아카데미|교실|강좌|특강|강연|과정|수업|수강생|참[가여]자|모집|운영|안내/g;

const letters = (text: string): string => foldText(text).replace(/[^\p{L}\p{N}]/gu, "");

/** A Hangul syllable says about as much as two Latin letters. */
const weight = (text: string): number => text.replace(/[a-z]{2}/g, "a").length;

const isDistinctive = (name: string): boolean =>
  weight(name) >= MIN_LENGTH && weight(name.replace(COMMON_WORDS, "")) >= MIN_OWN_LENGTH;

/**
 * Finds the course whose whole title a story holds, the longest if there are several. A title that
 * is short, made of common words or used by two institutions names no course.
 */
export function courseFinder(courses: NamedCourse[]): CourseFinder {
  const byName = new Map<string, NamedCourse | undefined>();
  // Keyed by a name's opening, so that a story costs its own length however many courses there are.
  const lengths = new Map<string, Set<number>>();
  for (const course of courses) {
    const name = letters(course.title.replace(TAGS, ""));
    if (!isDistinctive(name)) continue;
    if (!byName.has(name)) byName.set(name, course);
    else if (byName.get(name)?.institutionId !== course.institutionId) byName.set(name, undefined);
    const opening = name.slice(0, MIN_LENGTH);
    lengths.set(opening, (lengths.get(opening) ?? new Set<number>()).add(name.length));
  }

  return ({ headline, summary }) => {
    const text = `${letters(headline)}\n${letters(summary ?? "")}`;
    let longest = "";
    for (let start = 0; start < text.length; start++) {
      for (const length of lengths.get(text.slice(start, start + MIN_LENGTH)) ?? []) {
        const name = text.slice(start, start + length);
        if (name.length > longest.length && byName.has(name)) longest = name;
      }
    }
    return byName.get(longest);
  };
}
