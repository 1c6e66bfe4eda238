import type { Element } from "domhandler";
import { NO_DEADLINE } from "../../fields/applyPeriod";
import { datesIn } from "../../fields/calendarDays";
import type { CourseTexts } from "../../fields/courseFacts";

/** One course's part of a list page. */
export interface CourseItem {
  element: Element;
  /** Where the title stands, which is the likeliest place of its link. */
  titleAt?: Element;
  texts: CourseTexts;
}

/** Whether the texts say when to apply or when classes are, as only a course's do. */
export function hasPeriod({
  applyPeriod,
  applyEnd,
  classPeriod,
  classStart,
}: CourseTexts): boolean {
  const periods = [applyPeriod, applyEnd, classPeriod, classStart];
  return periods.some((text) => datesIn(text).length > 0) || NO_DEADLINE.test(applyPeriod ?? "");
}
