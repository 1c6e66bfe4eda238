import type { KeywordAlertInput } from "../schemas/alert";
import type { Course } from "../schemas/course";
import type { KeywordNotice } from "../schemas/notification";
import { groupedBy } from "./groupedBy";
import { opensAt } from "./rounds";
import { isOver, shownStatus, type ShownCourse } from "./shownStatus";

type NewCourse = ShownCourse & Pick<Course, "id" | "title" | "audiences" | "institutionId">;

/** Unlike search, this keeps word breaks: an alert for "art" must not ring for "guitar tuning". */
export const foldKeyword = (text: string): string =>
  text.normalize("NFKC").toLowerCase().replace(/\s+/g, " ");

const passesAlertFilters = (
  { audience, institutionId }: KeywordAlertInput,
  course: NewCourse,
): boolean =>
  (!audience || course.audiences.includes(audience)) &&
  (!institutionId || course.institutionId === institutionId);

function takesApplications(course: NewCourse, now: number): boolean {
  const status = shownStatus(course, now);
  if (status === "closedEarly") return course.rounds.some((round) => opensAt(round) > now);
  return !isOver(status);
}

export const isSameAlert = (a: KeywordAlertInput, b: KeywordAlertInput): boolean =>
  foldKeyword(a.keyword) === foldKeyword(b.keyword) &&
  a.audience === b.audience &&
  a.institutionId === b.institutionId;

/**
 * One notice per user and keyword, even when the user holds the keyword under several filters.
 * `isNewFor` lets a phone leave out what an alert has met before.
 */
export function keywordNotices<
  Alert extends KeywordAlertInput & { userId?: string },
  Subject extends NewCourse,
>(
  alerts: Alert[],
  newCourses: Subject[],
  now: number,
  isNewFor: (alert: Alert, course: Subject) => boolean = () => true,
): (KeywordNotice & Pick<Alert, "userId">)[] {
  const courses = newCourses.filter((course) => takesApplications(course, now));
  const titles = courses.map(({ title }) => foldKeyword(title));
  const notices = [];
  for (const [folded, sharing] of groupedBy(alerts, ({ keyword }) => foldKeyword(keyword))) {
    const named = courses.filter((_course, index) => titles[index]!.includes(folded));
    for (const own of groupedBy(sharing, ({ userId = "" }) => userId).values()) {
      const matches = named.filter((course) =>
        own.some((alert) => passesAlertFilters(alert, course) && isNewFor(alert, course)),
      );
      if (!matches[0]) continue;
      notices.push({
        userId: own[0]!.userId,
        kind: "keyword" as const,
        refId: matches[0].id,
        title: matches[0].title,
        keyword: own[0]!.keyword,
        count: matches.length,
        courseIds: matches.map(({ id }) => id),
      });
    }
  }
  return notices;
}
