import type { Course, Institution } from "../schemas/course";
import { seatWarning } from "./seats";
import type { ShownStatus } from "./shownStatus";

export const hasOwnPage = (course: Course, institution: Institution | undefined): boolean =>
  course.applyUrl !== institution?.sourceUrl;

/** What a course's link to its institution is good for, and whether it can bring a seat now. */
export function applyAction(
  course: Course,
  status: ShownStatus,
  institution: Institution | undefined,
): { action: "frontPage" | "view" | "wait" | "apply"; promising: boolean } {
  const warning = seatWarning(course);
  const promising = status === "open" && !warning;
  if (!hasOwnPage(course, institution)) return { action: "frontPage", promising };
  if (status !== "open") return { action: "view", promising };
  return { action: warning === "waitlist" ? "wait" : "apply", promising };
}
