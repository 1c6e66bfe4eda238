import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { isCurrent } from "@local-courses/core/rules/courseStatus";
import { koreaDay, toIso } from "@local-courses/core/rules/koreaTime";
import type { CourseFacts } from "@local-courses/core/schemas/course";
import type { StoredCourse } from "../../models/courses/tables";

export interface CourseChanges {
  added: StoredCourse[];
  changed: StoredCourse[];
  removed: StoredCourse[];
}

/** A source that adds or drops the hour of the same day has not moved its deadline. */
function deadlineMoved(before: CourseFacts, after: CourseFacts): boolean {
  if (!before.applyEnd || !after.applyEnd) return false;
  return before.applyEndHasTime && after.applyEndHasTime
    ? before.applyEnd !== after.applyEnd
    : koreaDay(Date.parse(before.applyEnd)) !== koreaDay(Date.parse(after.applyEnd));
}

function revise(stored: StoredCourse, facts: CourseFacts, now: number): StoredCourse {
  const closedAt = stored.sourceState === "closed" ? stored.closedAt : toIso(now);
  const formerDeadline = deadlineMoved(stored, facts) ? stored.applyEnd : stored.previousApplyEnd;
  return {
    ...stored,
    ...facts,
    previousApplyEnd: facts.applyEnd ? formerDeadline : null,
    closedAt: facts.sourceState === "closed" ? closedAt : null,
    removedAt: null,
  };
}

/** Compares a complete read of one institution with its stored courses. */
export function reconcile(
  institutionId: string,
  stored: StoredCourse[],
  found: CourseFacts[],
  now: number,
): CourseChanges {
  const updatedAt = toIso(now);
  const unseen = new Map(stored.map((course) => [course.externalId, course]));
  const added: StoredCourse[] = [];
  const changed: StoredCourse[] = [];

  for (const facts of found) {
    const before = unseen.get(facts.externalId);
    unseen.delete(facts.externalId);
    if (before) {
      const after = revise(before, facts, now);
      if (!isDeepStrictEqual(before, after)) changed.push({ ...after, updatedAt });
    } else {
      const history = { previousApplyEnd: null, closedAt: null, removedAt: null };
      const identity = { id: randomUUID(), institutionId };
      added.push({ ...facts, ...identity, ...history, firstSeenAt: updatedAt, updatedAt });
    }
  }

  // A course that already ended stays closed: paging stops before a site's archive does.
  const removed = [...unseen.values()]
    .filter((course) => isCurrent(course, now))
    .map((course) => ({ ...course, removedAt: updatedAt, updatedAt }));
  return { added, changed, removed };
}
