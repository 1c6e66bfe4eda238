import type { HeldRemoval } from "@local-courses/core/schemas/scrapeLog";
import type { Context } from "../../context";
import { allSources, leaveMemoryAndMakeDue } from "../../models/sources/sources";
import type { SourceRow } from "../../models/sources/tables";
import { Refusal } from "../Refusal";
import { suspectRemovalOf, type SuspectRemoval } from "./removalGuard";

interface Held extends HeldRemoval {
  source: SourceRow;
  removal: SuspectRemoval;
}

/** The mass removals that wait for a second read, and that no operator has confirmed. */
export async function heldRemovals({ db, city }: Context): Promise<Held[]> {
  const sources = await allSources(db);
  return city.institutions.flatMap(({ id: sourceId, name: sourceName }) => {
    const source = sources.find(({ topic, id }) => topic === "courses" && id === sourceId);
    const removal = source && suspectRemovalOf(source);
    if (!removal || removal.confirmed) return [];
    return { sourceId, sourceName, count: removal.ids.length, source, removal };
  });
}

const confirm = ({ db, now }: Context, { source, removal }: Held): Promise<boolean> =>
  leaveMemoryAndMakeDue(db, source, JSON.stringify({ ...removal, confirmed: true }), now());

/** The source is read again at once, and the courses go only if they are still missing. */
export async function confirmRemoval(
  context: Context,
  sourceId: string,
  countSeen: number,
): Promise<void> {
  const held = (await heldRemovals(context)).find((each) => each.sourceId === sourceId);
  if (held?.count !== countSeen || !(await confirm(context, held))) {
    throw new Refusal(409, "removalChanged", `No removal of ${countSeen} courses is waiting there`);
  }
}

export async function confirmAllRemovals(context: Context): Promise<void> {
  for (const held of await heldRemovals(context)) await confirm(context, held);
}
