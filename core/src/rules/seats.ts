import type { Course } from "../schemas/course";

export type SeatWarning = "cancelled" | "closedBySource" | "waitlist" | "full";

/** Why applying may not bring a seat. It is shown as a badge and never changes the order. */
export function seatWarning({
  sourceState,
  applied,
  capacity,
  selection,
}: Pick<Course, "sourceState" | "applied" | "capacity" | "selection">): SeatWarning | null {
  if (sourceState === "cancelled") return "cancelled";
  if (sourceState === "closed") return "closedBySource";
  if (sourceState === "waitlist") return "waitlist";
  // A lottery takes applications past its capacity, and each has the same chance.
  const full = selection !== "lottery" && capacity && applied !== null && applied >= capacity;
  return full ? "full" : null;
}
