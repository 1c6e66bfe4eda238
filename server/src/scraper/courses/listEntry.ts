import { koreaDay } from "@local-courses/core/rules/koreaTime";
import type { CourseFacts } from "@local-courses/core/schemas/course";
import { readStatement } from "../fields/courseFacts";
import { contentOf, type CourseContent, type Statement } from "../fields/statement";
import type { ListedCourse } from "./courseReader";

/** A course as its list alone describes it. */
export interface ListEntry extends ListedCourse {
  statement: Statement;
  facts: CourseContent;
}

export function listEntry(course: ListedCourse, now: number, known?: CourseFacts): ListEntry {
  const statement = readStatement(course.texts, koreaDay(now), known);
  return { ...course, statement, facts: contentOf(course, statement, now) };
}
