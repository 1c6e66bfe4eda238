import { koreaClock, koreaDay } from "@local-courses/core/rules/koreaTime";
import { previewCourses, type PreviewedCourse } from "../controllers/preview/previewCourses";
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

export async function printCourses(
  location: string,
  { json, ...flags }: PreviewFlags & { reader: string },
): Promise<void> {
  const { courses, warnings } = await previewCourses({ location, ...flags });
  for (const warning of warnings) console.error(`Warning: ${warning}`);
  if (json) console.log(JSON.stringify(courses, null, 2));
  else if (courses.length > 0) console.table(courses.map(tableRow));
  else console.log("The list is empty.");
}
