import { DAY } from "@local-courses/core/rules/koreaTime";
import type { ScrapeRun } from "@local-courses/core/schemas/scrapeLog";
import type { Context, ReadRequest } from "../../context";
import { spanToFold } from "../../models/news/newsStories";
import { deleteScrapeRunsBefore } from "../../models/sources/scrapeRuns";
import { announceNewCourses } from "../alerts/announceNewCourses";
import { foldNews } from "../news/foldNews";
import { describeRun } from "./describeRun";
import { dueTasks, mendSchedule } from "./schedule";
import { failureReason, runSource, type SourceTask } from "./sourceRun";
import { sourceTasks } from "./sourceTasks";

const LOG_KEPT = 30 * DAY;

export interface SweepOptions extends ReadRequest {
  /** Reads every current course's page too, however lately it was read. */
  full?: boolean;
  onRun?(run: ScrapeRun, total: number): void;
}

/** Whether a sweep would find a source to read or stories to fold. */
export async function isSweepDue(context: Context): Promise<boolean> {
  await mendSchedule(context);
  return (await dueTasks(context)).length > 0 || (await spanToFold(context.db)) !== null;
}

/** Reads the sources side by side; the fetcher keeps requests to one host apart. */
export async function sweep(
  context: Context,
  { force = false, full, onRun }: SweepOptions = {},
): Promise<ScrapeRun[]> {
  const startedAt = context.now();
  const tasks = force ? sourceTasks(context) : await dueTasks(context);
  const runs: ScrapeRun[] = [];
  const outcomes = await Promise.allSettled(
    tasks.map(async (task) => {
      const run = await runSource(context, task, { startedAt, force, full });
      if (!run) return;
      runs.push(run);
      onRun?.(run, tasks.length);
    }),
  );
  if (runs.some((run) => run.topic === "courses")) await announceNewCourses(context);
  // On every sweep, so that stories never wait for a slow source or a server that was killed.
  await foldNews(context);
  const rejected = outcomes.find((outcome) => outcome.status === "rejected");
  if (rejected) throw rejected.reason;
  return runs;
}

export async function sweepAndLog(context: Context, request?: ReadRequest): Promise<void> {
  await sweep(context, { ...request, onRun: (run) => context.log.info(describeRun(run)) });
}

export interface SourceCheck extends Pick<SourceTask, "topic" | "id" | "name"> {
  found: number | null;
  warnings: string[];
  failure: string | null;
}

export function checkSources(context: Context): Promise<SourceCheck[]> {
  return Promise.all(
    sourceTasks(context).map(async ({ topic, id, name, check }) => {
      try {
        return { topic, id, name, failure: null, ...(await check()) };
      } catch (error) {
        const failure = failureReason(context, error);
        return { topic, id, name, failure, found: null, warnings: [] };
      }
    }),
  );
}

export function pruneScrapeLog(context: Context): Promise<void> {
  return deleteScrapeRunsBefore(context.db, context.now() - LOG_KEPT);
}
