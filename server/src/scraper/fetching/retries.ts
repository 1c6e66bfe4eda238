import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@local-courses/core/rules/koreaTime";
import type { Connection, Reply } from "./exchange";
import { mayPass } from "./networkFaults";

const PASSING_STATUSES = [408, 429, 500, 502, 503, 504];

/** Retry-After holds seconds or a date, and the date is on the site's clock. */
function askedWait({ headers }: Reply): number {
  const asked = headers["retry-after"] ?? "";
  if (/^\d+$/.test(asked)) return Number(asked) * SECOND;
  return Date.parse(asked) - (Date.parse(headers.date ?? "") || Date.now()) || 0;
}

/** Repeats `attempt` while it fails in a way that may pass, and returns the last reply. */
export async function withRetries(
  attempt: () => Promise<Reply>,
  { limits, signal }: Connection,
): Promise<Reply> {
  for (let retry = 0; retry < limits.retries; retry++) {
    let wait = limits.retryDelayMs * 2 ** retry;
    try {
      const reply = await attempt();
      if (!PASSING_STATUSES.includes(reply.status)) return reply;
      wait = Math.max(wait, askedWait(reply));
      if (wait > limits.maxWaitMs) return reply;
    } catch (error) {
      if (!mayPass(error)) throw error;
    }
    await sleep(wait, undefined, { signal });
  }
  return attempt();
}
