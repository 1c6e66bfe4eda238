/**
 * Reading the sources parses for seconds and swells the heap, so a server leaves it to a child
 * process (`cli/readForServer.ts`). The child gets one assignment and exits when it is done; leases
 * coordinate the work, and results go to the database. This side only starts the child, and kills
 * one that falls silent, overruns or will not stop.
 */
import { fork } from "node:child_process";
import { once } from "node:events";
import { HOUR, MINUTE, SECOND } from "@local-courses/core/rules/koreaTime";
import type { Context, ReadRequest } from "../context";
import type { ContextOptions } from "../openContext";

export const READER_COMMAND = "read-for-server";
/** Far above the largest page that the fetcher lets through. */
const HEAP_LIMIT = "--max-old-space-size=1024";
const LONGEST_RUN = 2 * HOUR;
/** The child signals four times in this span, unless it is frozen or stuck in a loop. */
const LONGEST_SILENCE = MINUTE;
const TIME_TO_STOP = 5 * SECOND;
const PAUSE_AFTER_FAILURE = { first: 30 * SECOND, longest: 10 * MINUTE };

/** The server's own city, since its file may have been edited since the server started. */
export interface Assignment extends Pick<ContextOptions, "city" | "database" | "saveOlderAs"> {
  request: ReadRequest;
}

async function runChild(assignment: Assignment, dismissed: AbortSignal): Promise<void> {
  if (dismissed.aborted) return;
  const child = fork(process.argv[1]!, [READER_COMMAND], {
    execArgv: [...process.execArgv, HEAP_LIMIT],
    timeout: LONGEST_RUN,
    killSignal: "SIGKILL",
  });
  const killAfter = (wait: number): NodeJS.Timeout =>
    setTimeout(() => child.kill("SIGKILL"), wait).unref();
  const silence = killAfter(LONGEST_SILENCE);
  child.on("message", () => silence.refresh());
  // A child that died before it could be told shows in its exit.
  child.send(assignment, () => {});
  dismissed.addEventListener("abort", () => {
    if (child.connected) child.disconnect();
    killAfter(TIME_TO_STOP);
  });

  const [code, signal] = await once(child, "exit").finally(() => clearTimeout(silence));
  if (code === 0 || dismissed.aborted) return;
  const end = child.killed ? "hung and was killed" : `ended with ${signal ?? `code ${code}`}`;
  throw new Error(`The process that reads the sources ${end}`);
}

/**
 * One child at a time, so that one fetcher keeps the requests to a host apart. A forced request
 * replaces the child at work, and any other is left to it.
 */
export function readerProcess(
  place: Omit<Assignment, "request">,
  stopping: AbortSignal,
): Context["readSources"] {
  let current: { ended: Promise<void>; dismissal: AbortController } | undefined;
  let pause = PAUSE_AFTER_FAILURE.first;
  let pausedUntil = -Infinity;
  stopping.addEventListener("abort", () => current?.dismissal.abort());

  return async (request = {}) => {
    if (stopping.aborted) return;
    if (!request.force && (current || performance.now() < pausedUntil)) return;
    const former = current;
    former?.dismissal.abort();
    const dismissal = new AbortController();
    const run = (): Promise<void> => runChild({ ...place, request }, dismissal.signal);
    const ended = former ? former.ended.then(run, run) : run();
    current = { ended, dismissal };
    try {
      await ended;
      pause = PAUSE_AFTER_FAILURE.first;
    } catch (error) {
      pausedUntil = performance.now() + pause;
      pause = Math.min(2 * pause, PAUSE_AFTER_FAILURE.longest);
      throw error;
    } finally {
      if (current?.ended === ended) current = undefined;
    }
  };
}
