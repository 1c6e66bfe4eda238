import { setTimeout as sleep } from "node:timers/promises";
import { siteOf } from "./sameSite";

/** Resolves when a request to `url` may start: `gapMs` or more after the last one to its host. */
export type TakeTurn = (url: URL, gapMs: number) => Promise<void>;

/** Only the starts are spaced, so one source's hanging request does not hold up its neighbours. */
export function hostTurns(signal?: AbortSignal): TakeTurn {
  const lastStarts = new Map<string, Promise<number>>();

  async function after(previous: Promise<number> | undefined, gapMs: number): Promise<number> {
    const wait = ((await previous) ?? -Infinity) + gapMs - performance.now();
    if (wait > 0) await sleep(Math.ceil(wait), undefined, { signal });
    return performance.now();
  }

  return async (url, gapMs) => {
    const start = after(lastStarts.get(siteOf(url)), gapMs);
    lastStarts.set(siteOf(url), start);
    await start;
  };
}
