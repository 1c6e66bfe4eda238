import { toIso } from "./koreaTime";

/**
 * What staff's hiding does to a course: closed and then removed, long ago. Every rule on the server
 * and on phones leaves such a course out of lists and alerts, and tells nobody that it was cancelled.
 */
export const HIDDEN = { sourceState: "closed", removedAt: toIso(0) } as const;
