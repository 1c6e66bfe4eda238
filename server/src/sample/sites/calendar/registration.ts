import { DAY, HOUR, startOfKoreaDay } from "@local-courses/core/rules/koreaTime";
import type { CourseFacts } from "@local-courses/core/schemas/course";
import type { WeeklyDeadline } from "./weeklyDeadlines";

export interface Registration {
  listedAt: number;
  opensAt: number;
  /** The first instant at which it is too late, as the site gives it now. */
  closesAt: number;
  /** The time between two rounds. */
  pause?: { from: number; until: number };
  applied: number;
  waiting: number;
  state: NonNullable<CourseFacts["sourceState"]>;
}

export const WEEKS_LISTED = 8;
const USUAL_WINDOW = 42 * DAY;
const NOTICE = 14 * DAY;
/** How long before the deadline the site shows a move or a cancellation. */
export const MOVE_NOTICE = 7 * DAY;
/** The part of its window after which a popular course has no seat left. */
const FULL_AFTER = 0.75;

/** How a course's registration stands at `now`. `demand` is the share of seats wanted in the end. */
export function registrationAt(
  now: number,
  finalDeadline: number,
  { openHours, movedBy = 0, outcome, wording, inRounds }: WeeklyDeadline,
  { capacity, demand }: { capacity: number; demand: number },
): Registration {
  const usualStart = startOfKoreaDay(finalDeadline - USUAL_WINDOW);
  const opensAt = openHours
    ? finalDeadline - openHours * HOUR
    : usualStart + (wording === "dayOnly" ? 0 : 10 * HOUR);
  const closesAt = finalDeadline - (now < finalDeadline - MOVE_NOTICE ? movedBy * DAY : 0);
  const pause = inRounds
    ? { from: closesAt - 7 * DAY, until: closesAt - 3 * DAY + 10 * HOUR }
    : undefined;
  const fills = outcome !== undefined && outcome !== "cancelled";

  // Counts move on the hour, fastest just after opening.
  const elapsed = Math.min(Math.max(now - (now % HOUR), opensAt), finalDeadline) - opensAt;
  const progress = elapsed / (finalDeadline - opensAt);
  const wanted = Math.floor(
    capacity * Math.sqrt(progress * (fills ? 1 / FULL_AFTER : demand ** 2)),
  );

  const filled = fills && wanted >= capacity;
  let state: Registration["state"] = "open";
  if (now < opensAt || (pause && now >= pause.from && now < pause.until)) state = "upcoming";
  else if (outcome === "cancelled" && now >= closesAt - MOVE_NOTICE) state = "cancelled";
  else if (now >= closesAt || (filled && outcome === "closedEarly")) state = "closed";
  else if (filled && outcome === "waitlist") state = "waitlist";

  return {
    listedAt: opensAt - NOTICE,
    opensAt,
    closesAt,
    pause,
    applied: filled ? capacity : wanted,
    waiting: state === "waitlist" ? wanted - capacity : 0,
    state,
  };
}
