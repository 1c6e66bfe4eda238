import { fork } from "node:child_process";
import { once } from "node:events";
import type { ContextOptions } from "../openContext";
import type { Chore } from "./chores";

export const CHORES_COMMAND = "chores";
/** Far above the largest page that the fetcher lets through. */
const HEAP_LIMIT = "--max-old-space-size=1024";

export type Workplace = Pick<ContextOptions, "city" | "database">;

export interface ChoreRequest extends Workplace {
  id: number;
  chore: Chore;
}

export interface ChoreReply {
  id: number;
  failure?: string;
}

interface ChoreChild {
  run(request: ChoreRequest): Promise<void>;
  isAlive(): boolean;
}

/** A child process that ends with its last chore, or as soon as `stopping` is aborted. */
function startChoreChild(stopping: AbortSignal): ChoreChild {
  const child = fork(process.argv[1]!, [CHORES_COMMAND], {
    execArgv: [...process.execArgv, HEAP_LIMIT],
  });
  const waiting = new Map<number, (reply: ChoreReply) => void>();
  const dismiss = (): void => void (child.connected && child.disconnect());
  child.on("message", (reply: ChoreReply) => waiting.get(reply.id)?.(reply));
  stopping.addEventListener("abort", dismiss);
  const ended = once(child, "exit")
    .then(([code, signal]) => ({ failure: `The chore process ended with ${signal ?? code}` }))
    .finally(() => stopping.removeEventListener("abort", dismiss));

  return {
    isAlive: () => child.connected,
    async run(request) {
      const answered = new Promise<ChoreReply>((resolve) => waiting.set(request.id, resolve));
      child.send(request);
      const { failure } = await Promise.race([answered, ended]);
      waiting.delete(request.id);
      if (waiting.size === 0) dismiss();
      if (failure && !stopping.aborted) throw new Error(failure);
    },
  };
}

/** Chores that overlap share one process, so that its fetcher keeps their requests to a host apart. */
export function choreProcess(
  workplace: Workplace,
  stopping: AbortSignal,
): (chore: Chore) => Promise<void> {
  let current: ChoreChild | undefined;
  let id = 0;
  return async (chore) => {
    if (stopping.aborted) return;
    if (!current?.isAlive()) current = startChoreChild(stopping);
    await current.run({ ...workplace, chore, id: ++id });
  };
}
