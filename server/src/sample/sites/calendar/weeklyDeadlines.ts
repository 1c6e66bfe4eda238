import type { Institution } from "@local-courses/core/schemas/course";

export interface WeeklyDeadline {
  /** 0 for Monday to 6 for Sunday. */
  day: number;
  /** The hour at which registration ends; 24 is the end of the day. */
  hour: number;
  /** How the site words the deadline where it gives no hour, or no date. */
  wording?: "dayOnly" | "상시" | "마감 시까지";
  /** For a window that opens in the same week. */
  openHours?: number;
  /** The days by which the deadline moves, a week before it. */
  movedBy?: number;
  outcome?: "full" | "waitlist" | "closedEarly" | "cancelled";
  /** A first round closes a week before this deadline, and a second opens three days before it. */
  inRounds?: boolean;
  lottery?: boolean;
}

/**
 * One course closes at each of these every week. Every day has one that closes at 24:00, so at any
 * hour something is counting down and something has just closed.
 */
export const WEEKLY_DEADLINES: Record<Institution["kind"], WeeklyDeadline[]> = {
  library: [
    { day: 0, hour: 24 },
    { day: 0, hour: 10, outcome: "cancelled" },
    { day: 1, hour: 24, lottery: true },
    { day: 2, hour: 24, inRounds: true },
    { day: 2, hour: 18, outcome: "full" },
    { day: 4, hour: 18, movedBy: 3 },
    { day: 4, hour: 24, outcome: "closedEarly" },
    { day: 5, hour: 24, openHours: 38 },
    { day: 6, hour: 24, movedBy: -2 },
    { day: 6, hour: 24, openHours: 3 },
    { day: 1, hour: 12, wording: "상시" },
    { day: 3, hour: 12, wording: "마감 시까지" },
  ],
  portal: [
    { day: 1, hour: 24, wording: "dayOnly" },
    { day: 3, hour: 24, wording: "dayOnly", outcome: "waitlist" },
    { day: 6, hour: 24, wording: "dayOnly", lottery: true },
  ],
  foundation: [
    { day: 0, hour: 17 },
    { day: 3, hour: 24 },
  ],
  youth: [
    { day: 1, hour: 20 },
    { day: 5, hour: 17, outcome: "waitlist" },
  ],
};
