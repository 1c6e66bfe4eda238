import { MINUTE } from "@local-courses/core/rules/koreaTime";

/** A mass removal that one read showed and a later one has yet to confirm. */
export interface SuspectRemoval {
  seenAt: number;
  ids: string[];
}

export const RECHECK_DELAY = 5 * MINUTE;
const GUARDED_FROM = 6;

/** Returns the removal to hold back, or null when it may take effect. */
export function holdBackRemoval(
  {
    ids,
    currentCount,
    now,
    force,
  }: { ids: string[]; currentCount: number; now: number; force: boolean },
  earlier: SuspectRemoval | null,
): SuspectRemoval | null {
  if (currentCount < GUARDED_FROM || ids.length * 2 <= currentCount) return null;
  const suspected = new Set(earlier?.ids);
  if (!earlier || !ids.every((id) => suspected.has(id))) return { seenAt: now, ids };
  // An operator who asks for the second read need not wait for it.
  return force || now >= earlier.seenAt + RECHECK_DELAY ? null : earlier;
}
