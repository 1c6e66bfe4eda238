/**
 * Finds the course that a story names. The story must hold the whole title, and whatever else it
 * says, of the class (B반) or of the host, must fit. If that leaves two courses, it names neither.
 */
import type { Course, Institution } from "../schemas/course";
import { foldText } from "./searchText";

type NamedCourse = Pick<Course, "title" | "institutionId" | "venue">;
export type CourseFinder<Found> = (storyTexts: string[]) => Found | undefined;

const MIN_LENGTH = 7;
const MIN_OWN_LENGTH = 2;
/** Tags such as "[특강]" and "(A반)", which an article may leave out. */
const TAGS = /\[[^[\]]*\]|\([^()]*\)/g;
const COMMON_WORDS =
  /\d+[년월기차]?|겨울|여름|봄|가을|방학|학기|[상하]반기|주말|토요|야간|어린이|유아|초등학생|초등|청소년|청년|성인|어르신|시니어|시민|주민|가족|부모|[을를]위한|[와과]함께하는|평생|학습|교육|문화|센터|도서관|독서|인문학|건강|정보화|디지털|스마트폰|활용|체험|기초|[초중고]급|정규|프로그램|아카데미|교실|강좌|특강|강연|과정|수업|수강생|참[가여]자|모집|운영|안내/g;
/** What tells one class of a title from another, straight after the title. */
const CLASS_MARK =
  /^(?:[a-z\d]반|\d+[기차]|[가-힣]{1,3}반|[초중고]급|심화|입문|오전(?!\d)|오후(?!\d))/;
const HOST =
  /[가-힣\d]*(?:도서관|학습관|복지관|수련관|박물관|미술관|과학관|회관|센터|재단|문화원|문화의집|보건소|학교)/g;

const letters = (text: string): string => foldText(text).replace(/[^\p{L}\p{N}]/gu, "");

/** A Hangul syllable says about as much as two Latin letters. */
const weight = (text: string): number => text.replace(/[a-z]{2}/g, "a").length;

const isDistinctive = (name: string): boolean =>
  weight(name) >= MIN_LENGTH && weight(name.replace(COMMON_WORDS, "")) >= MIN_OWN_LENGTH;

/** `courses` includes closed ones, so that a story about one is not taken for its namesake. */
export function courseFinder<Found extends NamedCourse>(
  courses: Found[],
  institutions: Pick<Institution, "id" | "name">[],
): CourseFinder<Found> {
  const hostNames = new Map(institutions.map(({ id, name }) => [id, letters(name)]));
  const byName = new Map<string, Found[]>();
  // Keyed by a name's opening, so that a story costs its own length however many courses there are.
  const lengths = new Map<string, Set<number>>();
  for (const course of courses) {
    const name = letters(course.title.replace(TAGS, ""));
    if (!isDistinctive(name)) continue;
    if (!byName.has(name)) byName.set(name, []);
    byName.get(name)!.push(course);
    const opening = name.slice(0, MIN_LENGTH);
    lengths.set(opening, (lengths.get(opening) ?? new Set<number>()).add(name.length));
  }

  function longestName(text: string): string {
    let longest = "";
    for (let start = 0; start < text.length; start++) {
      for (const length of lengths.get(text.slice(start, start + MIN_LENGTH)) ?? []) {
        const name = text.slice(start, start + length);
        if (name.length > longest.length && byName.has(name)) longest = name;
      }
    }
    return longest;
  }

  function isHeldBy({ institutionId, venue, title }: Found, host: string): boolean {
    const own = hostNames.get(institutionId);
    if (own && (own.includes(host) || host.endsWith(own))) return true;
    return letters(venue ?? "").includes(host) && !letters(title).includes(host);
  }

  return (storyTexts) => {
    const text = storyTexts.map(letters).join("\n");
    const name = longestName(text);
    if (!name) return undefined;
    const marks = text
      .split(name)
      .slice(1)
      .flatMap((after) => CLASS_MARK.exec(after) ?? []);
    const named = (storyTexts.join("\n").match(HOST) ?? []).filter((host) => !name.includes(host));
    // "도서관은" after "호수도서관이" is the same library, not any library.
    const hosts = named.filter((host) => !named.some((one) => one !== host && one.endsWith(host)));
    const fitting = byName
      .get(name)!
      .filter(({ title }) => marks.every((mark) => letters(title).includes(mark)))
      .filter((course) => hosts.length === 0 || hosts.some((host) => isHeldBy(course, host)));
    return fitting.length === 1 ? fitting[0] : undefined;
  };
}
