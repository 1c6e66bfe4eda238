import type { Course } from "../schemas/course";

type Seats = Pick<Course, "sourceState" | "applied" | "capacity" | "selection">;

export const FEW_SEATS = 3;

/** Null where it is not known, and for a lottery, in which a late application has the same chance. */
export function seatsLeft({ applied, capacity, selection }: Seats): number | null {
  if (selection === "lottery" || !capacity || applied === null) return null;
  return Math.max(capacity - applied, 0);
}

/** Why applying may not bring a seat. It is shown as a badge and never changes the order. */
export function seatWarning(course: Seats): "waitlist" | "full" | null {
  if (course.sourceState === "waitlist") return "waitlist";
  return seatsLeft(course) === 0 ? "full" : null;
}
