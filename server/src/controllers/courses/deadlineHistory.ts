import { isEndedBySource } from "@local-courses/core/rules/courseStatus";
import { toIso } from "@local-courses/core/rules/koreaTime";
import { closesAt, currentRound, opensAt } from "@local-courses/core/rules/rounds";
import type { CourseFacts, Round } from "@local-courses/core/schemas/course";
import type { StoredCourse } from "../../models/courses/tables";
import { isSameDeadline, type ApplyDates } from "../../scraper/fields/applyPeriod";
import { dayOf } from "../../scraper/fields/calendarDays";

type Window = ApplyDates & Partial<Pick<Round, "label">>;
type StoredWindow = ApplyDates & Pick<Round, "previousApplyEnd">;

/** The stored round that `window` is a new reading of. */
function sameRound(window: Window, rounds: Round[]): Round | undefined {
  const namesakes = rounds.filter(({ label }) => label && label === window.label);
  return (
    (namesakes.length === 1 ? namesakes[0] : undefined) ??
    rounds.find((round) => isSameDeadline(round, window)) ??
    rounds.find(({ applyStart }) => dayOf(applyStart) === dayOf(window.applyStart))
  );
}

function formerDeadline(before: StoredWindow | undefined, after: Window): string | null {
  // A window that opens after the old one closed is the next round, on a site that shows only one.
  if (!before?.applyEnd || !after.applyEnd || opensAt(after) > closesAt(before)) return null;
  return isSameDeadline(before, after) ? before.previousApplyEnd : before.applyEnd;
}

/** When the source was first seen to have closed the course, or its round in progress. */
function closingSeenAt(stored: StoredCourse, facts: CourseFacts, now: number): string | null {
  if (!isEndedBySource(facts)) return null;
  const round = currentRound(facts.rounds, now);
  const opened = round && opensAt(round) <= now ? opensAt(round) : -Infinity;
  const seenInEarlierRound = Date.parse(stored.closedAt ?? stored.firstSeenAt) < opened;
  return isEndedBySource(stored) && !seenInEarlierRound ? stored.closedAt : toIso(now);
}

/** What a new reading adds to the record of how a course's registration has changed. */
export function deadlineHistory(
  stored: StoredCourse,
  facts: CourseFacts,
  now: number,
): Pick<StoredCourse, "rounds" | "previousApplyEnd" | "closedAt"> {
  const before = stored.rounds.length > 0 ? sameRound(facts, stored.rounds) : stored;
  return {
    rounds: facts.rounds.map((round) => ({
      ...round,
      previousApplyEnd: formerDeadline(sameRound(round, stored.rounds), round),
    })),
    previousApplyEnd: facts.rounds.length > 0 ? null : formerDeadline(before, facts),
    closedAt: closingSeenAt(stored, facts, now),
  };
}
