import { koreaClock, koreaDay } from "@local-courses/core/rules/koreaTime";
import type { ListAnatomy } from "../controllers/preview/listAnatomy";
import {
  previewCourses,
  type CoursePreview,
  type PreviewedCourse,
} from "../controllers/preview/previewCourses";
import type { PreviewFlags } from "./previewCommand";

function koreaTime(instant: string | null, hasTime: boolean): string {
  if (!instant) return "?";
  const at = Date.parse(instant);
  return hasTime ? `${koreaDay(at)} ${koreaClock(at)}` : koreaDay(at);
}

const tableRow = (course: PreviewedCourse): object => ({
  title: course.title,
  status: course.status,
  opens: koreaTime(course.applyStart, course.applyStartHasTime),
  closes: koreaTime(course.applyEnd, course.applyEndHasTime),
  classes: `${course.classStart ?? "?"} ~ ${course.classEnd ?? "?"}`,
  audiences: course.audiences.join(),
  seats: `${course.applied ?? "?"}/${course.capacity ?? "?"}`,
  fee: course.fee ?? "?",
});

const EXAMPLE_LENGTH = 50;

function printAnatomy({ items, parts }: ListAnatomy): void {
  console.log(`On the first page, each course is ${items.join(" or ")}:`);
  console.table(
    parts.map(({ field, example, ...part }) => ({
      field: field ?? "(unread)",
      ...part,
      example: example.length > EXAMPLE_LENGTH ? `${example.slice(0, EXAMPLE_LENGTH)}…` : example,
    })),
  );
}

function print({ courses, warnings, anatomy }: CoursePreview, json?: boolean): void {
  for (const warning of warnings) console.error(`Warning: ${warning}`);
  if (json) return console.log(JSON.stringify(courses, null, 2));
  if (courses.length === 0) return console.log("The list is empty.");
  console.table(courses.map(tableRow));
  const parts = anatomy();
  if (parts) printAnatomy(parts);
}

export async function printCourses(
  location: string | undefined,
  { json, ...flags }: PreviewFlags & { reader?: string; source?: string },
): Promise<void> {
  const request = { location, ...flags };
  if (flags.source === undefined) return print(await previewCourses(request), json);
  const { withContext } = await import("./withContext");
  await withContext(async (context) => print(await previewCourses(request, context), json), {
    database: { sqlitePath: ":memory:" },
  });
}
