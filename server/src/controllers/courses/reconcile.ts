import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { isCurrent, isEndedBySource } from "@local-courses/core/rules/courseStatus";
import { toIso } from "@local-courses/core/rules/koreaTime";
import type { CourseFacts } from "@local-courses/core/schemas/course";
import type { StoredCourse } from "../../models/courses/tables";
import { deadlineHistory } from "./deadlineHistory";

export interface CourseChanges {
  added: StoredCourse[];
  changed: StoredCourse[];
  removed: StoredCourse[];
}

export function newRecord(institutionId: string, facts: CourseFacts, now: number): StoredCourse {
  // A course that arrives closed was never seen to close, but its next round may yet open.
  const closedAt = facts.rounds.length > 0 && isEndedBySource(facts) ? toIso(now) : null;
  return {
    ...facts,
    id: randomUUID(),
    institutionId,
    previousApplyEnd: null,
    closedAt,
    removedAt: null,
    firstSeenAt: toIso(now),
    updatedAt: toIso(now),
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
      const after = {
        ...before,
        ...facts,
        ...deadlineHistory(before, facts, now),
        removedAt: null,
      };
      if (!isDeepStrictEqual(before, after)) changed.push({ ...after, updatedAt });
    } else {
      added.push(newRecord(institutionId, facts, now));
    }
  }

  // A course that already ended stays closed: paging stops before a site's archive does.
  const removed = [...unseen.values()]
    .filter((course) => isCurrent(course, now))
    .map((course) => ({ ...course, removedAt: updatedAt, updatedAt }));
  return { added, changed, removed };
}
