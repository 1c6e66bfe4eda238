import { once } from "node:events";
import { SECOND } from "@local-courses/core/rules/koreaTime";
import type { ReadRequest } from "../context";
import { isSweepDue } from "../controllers/sources/sweep";
import type { Assignment } from "../jobs/readerProcess";
import { openCity } from "./withContext";

const TICK = 15 * SECOND;

/** The child's side of `readerProcess`. It stops when the server hangs up, or is killed. */
export async function readForServer(): Promise<void> {
  // Ctrl-C reaches the whole process group, and the server decides when this one ends.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
  if (!process.connected) return;
  const hungUp = once(process, "disconnect");
  // With the server gone, nobody else would end a read that ignores the stop.
  void hungUp.then(() => setTimeout(() => process.exit(1), TICK));
  const [message] = await Promise.race([once(process, "message"), hungUp]);
  if (!message) return;
  const { request, ...place } = message as Assignment;
  const context = await openCity(place);
  void hungUp.then(context.stop);

  const underWay = new Set<Promise<unknown>>();
  function track(work: Promise<unknown>): void {
    const tracked = work.catch((error) => {
      context.log.error(error, "Reading the sources");
      process.exitCode = 1;
    });
    underWay.add(tracked);
    void tracked.then(() => underWay.delete(tracked));
  }
  const read = (what?: ReadRequest): void => track(context.readSources(what));

  read(request);
  const ticks = setInterval(() => {
    process.send?.("alive", () => {});
    // What falls due meanwhile does not wait for a slow source.
    if (!context.stopping.aborted) track(isSweepDue(context).then((due) => due && read()));
  }, TICK);
  while (underWay.size > 0) await Promise.all(underWay);
  clearInterval(ticks);
  await context.close();
  process.exit();
}
