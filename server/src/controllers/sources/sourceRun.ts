/**
 * One read of one source: take its lease, fetch outside any transaction while renewing the lease,
 * then store the result, the source's state and the log entry in one transaction. What to fetch and
 * store is the `SourceTask`'s business.
 */
import { randomUUID } from "node:crypto";
import { SECOND, toIso } from "@local-courses/core/rules/koreaTime";
import type { ScrapeCounts, ScrapeRun } from "@local-courses/core/schemas/scrapeLog";
import type { Context } from "../../context";
import { inTransaction, type Db } from "../../models/database";
import { markChanged } from "../../models/marks";
import { insertScrapeRun } from "../../models/sources/scrapeRuns";
import { takeLease, updateLeased, type Lease } from "../../models/sources/sources";
import type { SourceKey, SourceRow } from "../../models/sources/tables";
import { SourceFailure } from "../../scraper/SourceFailure";

type Failure = Pick<SourceFailure, "kind" | "message">;

export interface RunResult extends ScrapeCounts {
  warnings: string[];
  nextRunAt: number;
  /** Kept as JSON for the source's next run. */
  memory?: unknown;
  /** Set when a read that looked complete is not trusted yet. */
  failure?: Failure;
}

export interface RunStart {
  source: SourceRow;
  startedAt: number;
  force: boolean;
  /** Also reads the pages that were read lately. */
  full?: boolean;
  /** Stores something ahead of the result, if the lease still holds. */
  storeEarly(store: (trx: Db) => Promise<void>): Promise<void>;
}

/** One source of the city, as the schedule and the CLI see it. */
export interface SourceTask extends SourceKey {
  name: string;
  url: string;
  /** The usual time between reads. */
  interval: number;
  /** Fetches outside any transaction, and returns the step that stores the result inside one. */
  read(start: RunStart): Promise<(trx: Db) => Promise<RunResult>>;
  /** Reads the source, stores nothing, and says what it found. */
  check(): Promise<{ found: number; warnings: string[] }>;
  /** The wait after this many failures in a row. */
  retryDelay(failures: number): number;
}

const LEASE = 30 * SECOND;
const WARNINGS_KEPT = 20;
export const NO_COUNTS: ScrapeCounts = { found: 0, added: 0, changed: 0, removed: 0 };

function failureOf(context: Context, error: unknown): Failure {
  if (error instanceof SourceFailure) return error;
  context.log.error(error);
  return { kind: "internal", message: `Unexpected error: ${(error as Error).message}` };
}

export const failureReason = (context: Context, error: unknown): string =>
  failureOf(context, error).message;

/** Stores the result, the source's state and the log entry together, if the lease still holds. */
function finish(
  context: Context,
  task: SourceTask,
  lease: Lease,
  { source, startedAt }: Pick<RunStart, "source" | "startedAt">,
  store: (trx: Db) => Promise<RunResult>,
): Promise<ScrapeRun | null> {
  return inTransaction(context.db, async (trx) => {
    if (!(await updateLeased(trx, lease, { leaseUntil: null }))) return null;
    const { warnings, nextRunAt, memory, failure, ...counts } = await store(trx);
    const run: ScrapeRun = {
      id: randomUUID(),
      topic: task.topic,
      sourceId: task.id,
      sourceName: task.name,
      startedAt: toIso(startedAt),
      finishedAt: toIso(context.now()),
      status: failure ? "failed" : "ok",
      failureKind: failure?.kind ?? null,
      reason: failure?.message ?? null,
      warnings: warnings.slice(0, WARNINGS_KEPT),
      ...counts,
    };
    await updateLeased(trx, lease, {
      leaseId: null,
      lastStatus: run.status,
      lastFetchedAt: failure ? source.lastFetchedAt : run.finishedAt,
      failures: failure ? source.failures + 1 : 0,
      nextRunAt: toIso(nextRunAt),
      memory: memory === undefined ? source.memory : JSON.stringify(memory),
    });
    await insertScrapeRun(trx, run);
    await markChanged(trx, task.topic);
    return run;
  });
}

export function recordFailure(
  context: Context,
  task: SourceTask,
  lease: Lease,
  start: Pick<RunStart, "source" | "startedAt">,
  failure: Failure,
  retryIn = task.retryDelay(start.source.failures + 1),
): Promise<ScrapeRun | null> {
  const result = { ...NO_COUNTS, warnings: [], failure, nextRunAt: context.now() + retryIn };
  return finish(context, task, lease, start, async () => result);
}

/**
 * Reads one source under a lease, so that servers and the CLI never store two reads of it at once.
 * Returns null when the source is not due, or when a forced run took it over.
 */
export async function runSource(
  context: Context,
  task: SourceTask,
  { startedAt, force, full }: Omit<RunStart, "source" | "storeEarly">,
): Promise<ScrapeRun | null> {
  const { db, now, log, stopping } = context;
  const lease = { topic: task.topic, id: task.id, leaseId: randomUUID() };
  const source = await takeLease(db, lease, { now: now(), until: now() + LEASE, force });
  if (!source) return null;

  const storeEarly: RunStart["storeEarly"] = (store) =>
    inTransaction(db, async (trx) => {
      if (!(await updateLeased(trx, lease, { leaseUntil: toIso(now() + LEASE) }))) return;
      await store(trx);
      await markChanged(trx, task.topic);
    });
  const start = { source, startedAt, force, full, storeEarly };
  const renewal = setInterval(() => {
    updateLeased(db, lease, { leaseUntil: toIso(now() + LEASE) }).catch((error) =>
      log.error(error),
    );
  }, LEASE / 3);
  try {
    return await finish(context, task, lease, start, await task.read(start));
  } catch (error) {
    if (stopping.aborted) {
      await updateLeased(db, lease, { leaseId: null, leaseUntil: null });
      return null;
    }
    return await recordFailure(context, task, lease, start, failureOf(context, error));
  } finally {
    clearInterval(renewal);
  }
}
