/**
 * Which sources to read now. A source is due when its time has come and nobody holds its lease.
 * Two accidents would otherwise stop it unseen, and are mended first: a reader that died with the
 * lease, and times stored while the clock ran ahead.
 */
import { MINUTE, toIso } from "@local-courses/core/rules/koreaTime";
import type { Context } from "../../context";
import { allSources, dueSources, freeSources, makeDue } from "../../models/sources/sources";
import type { SourceKey, SourceRow } from "../../models/sources/tables";
import { notFound } from "../Refusal";
import { recordFailure, type SourceTask } from "./sourceRun";
import { sourceTasks } from "./sourceTasks";

/** How far the clocks of two servers may differ. */
const CLOCK_SLACK = 5 * MINUTE;

const READER_DIED = {
  kind: "internal",
  message: "The reading process stopped or hung before this read was done",
} as const;

export const rowOf = (rows: SourceRow[], { topic, id }: SourceKey): SourceRow | undefined =>
  rows.find((row) => row.topic === topic && row.id === id);

function isFromTheFuture(source: SourceRow, task: SourceTask, now: number): boolean {
  const longestWait = 2 * Math.max(task.interval, task.retryDelay(source.failures + 1));
  if (Date.parse(source.nextRunAt) > now + longestWait) return true;
  return source.lastStatus === "ok" && (source.lastFetchedAt ?? "") > toIso(now + CLOCK_SLACK);
}

/** Random, so that the source that kills its reader is soon parted from those that died with it. */
function delayAfterDeath({ failures }: SourceRow, task: SourceTask): number {
  const longest = Math.min(2 * MINUTE * 2 ** failures, task.retryDelay(failures + 1));
  return (longest * (1 + Math.random())) / 2;
}

export async function mendSchedule(context: Context): Promise<void> {
  const now = context.now();
  const free = await freeSources(context.db, now);
  for (const task of sourceTasks(context)) {
    const source = rowOf(free, task);
    if (source?.leaseId && source.leaseUntil) {
      const lease = { topic: task.topic, id: task.id, leaseId: source.leaseId };
      const start = { source, startedAt: now };
      await recordFailure(context, task, lease, start, READER_DIED, delayAfterDeath(source, task));
    } else if (source && isFromTheFuture(source, task, now)) {
      await makeDue(context.db, source, now);
    }
  }
}

export async function dueTasks(context: Context): Promise<SourceTask[]> {
  const due = await dueSources(context.db, context.now());
  return sourceTasks(context).filter((task) => rowOf(due, task));
}

/** Brings one source's next read forward to now, whatever its back-off says. */
export async function readSoon({ db, now }: Context, key: SourceKey): Promise<void> {
  const source = rowOf(await allSources(db), key);
  if (!source) throw notFound("source");
  await makeDue(db, source, now());
}
