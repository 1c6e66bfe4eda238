import { toIso } from "@local-courses/core/rules/koreaTime";
import type { CityStatus, SourceHealth } from "@local-courses/core/schemas/city";
import type { Context } from "../../context";
import { allSources } from "../../models/sources/sources";
import { rowOf } from "./schedule";
import { sourceTasks } from "./sourceTasks";

const MISSED_RUNS_WHEN_STALE = 2;

export async function sourceHealth(context: Context): Promise<SourceHealth[]> {
  const rows = await allSources(context.db);
  return sourceTasks(context).flatMap(({ topic, id, name, url, interval }) => {
    const row = rowOf(rows, { topic, id });
    if (!row) return [];
    const { lastFetchedAt, lastStatus, registeredAt } = row;
    // A time far ahead was stored by a wrong clock, and proves nothing.
    const age = Math.abs(context.now() - Date.parse(lastFetchedAt ?? registeredAt));
    const stale = lastStatus === "failed" || age > MISSED_RUNS_WHEN_STALE * interval;
    return { id, topic, name, url: context.publicLink(url), lastFetchedAt, lastStatus, stale };
  });
}

export function cityStatus(context: Context, sources: SourceHealth[]): CityStatus {
  const { name, sample } = context.city;
  return { name, sample, now: toIso(context.now()), sources };
}
