/**
 * Tells the operator's webhook when a source goes out of date, and when it recovers. A mark holds
 * what was last told of each source, and is set only once the message is accepted. Servers take
 * turns through another mark, so that two never tell the same change.
 */
import { MINUTE } from "@local-courses/core/rules/koreaTime";
import type { SourceHealth } from "@local-courses/core/schemas/city";
import type { Context } from "../../context";
import { postToWebhook } from "../../gateways/webhook";
import { markChanged, markChangedIf, markOnce, readMarks } from "../../models/marks";
import { sourceHealth } from "./cityStatus";

const TURN = "webhookTurnTakenAt";
const TURN_LASTS = 5 * MINUTE;
const WORDING = {
  stale: "정보를 가져오지 못하고 있어요 (out of date)",
  recovered: "다시 정상이에요 (up to date again)",
};

const markOf = ({ topic, id }: SourceHealth): string => `reported ${topic}/${id}`;

interface ReportOptions {
  /** After a long stop every source has missed its runs, and is about to be read. */
  justStarted?: boolean;
}

async function untold(context: Context, { justStarted }: ReportOptions): Promise<SourceHealth[]> {
  const marks = await readMarks(context.db);
  return (await sourceHealth(context))
    .filter((source) => source.stale !== (marks.get(markOf(source)) === "stale"))
    .filter(({ stale, lastStatus }) => !(justStarted && stale && lastStatus === "ok"));
}

export async function reportSources(context: Context, options: ReportOptions = {}): Promise<void> {
  const { db, city, webhookUrl } = context;
  if (!webhookUrl || (await untold(context, options)).length === 0) return;

  const now = context.now();
  const takenAt = (await markOnce(db, TURN, "0"))!;
  if (Math.abs(now - Number(takenAt)) < TURN_LASTS) return;
  if (!(await markChangedIf(db, TURN, takenAt, String(now)))) return;
  try {
    for (const source of await untold(context, options)) {
      if (context.stopping.aborted || context.now() > now + TURN_LASTS - MINUTE) return;
      const event = source.stale ? "stale" : "recovered";
      const text = `[${city.name}] ${source.name}: ${WORDING[event]}`;
      await postToWebhook(webhookUrl, text, { event, source });
      await markChanged(db, markOf(source), event);
    }
  } finally {
    await markChangedIf(db, TURN, String(now), "0");
  }
}
