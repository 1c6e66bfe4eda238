import type { Context } from "../context";
import { StorageError } from "../StorageError";

export interface Known<Value> {
  value: Value;
  /** False when the database failed or was slow, and `value` is from before. */
  isCurrent: boolean;
}

/** How many rechecks' time a request waits for the database before it takes the former value. */
const PATIENCE = 8;

/** Calls `load`, once for all who ask meanwhile, and falls back on what it last returned. */
export function lastKnown<Value>(
  { recheckMs, log }: Context,
  subject: string,
  load: () => Promise<Value>,
): () => Promise<Known<Value>> {
  let former: Known<Value> | undefined;
  let answer: Promise<Known<Value>> | undefined;
  let failing = false;

  async function reload(): Promise<Known<Value>> {
    try {
      const value = await load();
      former = { value, isCurrent: false };
      failing = false;
      return { value, isCurrent: true };
    } catch (error) {
      if (!former || !(error instanceof StorageError)) throw error;
      if (!failing) log.error(error, `Serving the last known ${subject}`);
      failing = true;
      return former;
    }
  }

  return () =>
    (answer ??= new Promise((resolve, reject) => {
      const fallBack = (): void => void (recheckMs > 0 && former && resolve(former));
      const timer = setTimeout(fallBack, PATIENCE * recheckMs);
      reload()
        .finally(() => (clearTimeout(timer), (answer = undefined)))
        .then(resolve, reject);
    }));
}
