import { Cron } from "croner";
import type { Context } from "../context";
import { TIMED_JOBS, type TimedJob } from "./timedJobs";

/** Starts the timed jobs, and returns the function that stops them and waits for running ones. */
export function startJobs(context: Context): () => Promise<void> {
  const running = new Set<Promise<unknown>>();
  const crons = Object.entries<TimedJob>(TIMED_JOBS).map(([name, job]) => {
    const cron = new Cron(job.every, { timezone: "Asia/Seoul", protect: true }, async () => {
      const run = job.run(context).catch((error) => context.log.error(error, name));
      running.add(run);
      await run;
      running.delete(run);
    });
    void cron.trigger();
    return cron;
  });

  return async () => {
    for (const cron of crons) cron.stop();
    await Promise.all(running);
  };
}
