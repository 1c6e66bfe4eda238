import { MINUTE } from "@local-courses/core/rules/koreaTime";

/** A mass removal that one read showed and a later one has yet to confirm. */
export interface SuspectRemoval {
  seenAt: number;
  ids: string[];
  /** An operator has seen it, so the second read need not wait. */
  confirmed?: boolean;
}

export const suspectRemovalOf = ({ memory }: { memory: string | null }): SuspectRemoval | null =>
  JSON.parse(memory ?? "null");

export const RECHECK_DELAY = 5 * MINUTE;
const GUARDED_FROM = 6;

/** Returns the removal to hold back, or null when it may take effect. */
export function holdBackRemoval(
  { ids, currentCount, now }: { ids: string[]; currentCount: number; now: number },
  earlier: SuspectRemoval | null,
): SuspectRemoval | null {
  if (currentCount < GUARDED_FROM || ids.length * 2 <= currentCount) return null;
  const suspected = new Set(earlier?.ids);
  if (!earlier || !ids.every((id) => suspected.has(id))) return { seenAt: now, ids };
  return earlier.confirmed || now >= earlier.seenAt + RECHECK_DELAY ? null : earlier;
}
