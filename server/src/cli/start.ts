import { readSettings } from "../config/settings";
import { describeRun } from "../controllers/sources/describeRun";
import { sweep } from "../controllers/sources/sweep";
import { contextOptions } from "../openContext";
import { startServer } from "../startServer";

export async function start(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await startServer({ ...settings, ...contextOptions(settings) });
  const { context } = server;
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.close());

  // The sample sites answer at once, so the app is full by the time its address shows.
  if (context.city.sample) {
    await sweep(context, { force: true, onRun: (run) => context.log.info(describeRun(run)) });
  }
  if (context.stopping.aborted) return;
  server.startJobs();
  const city = `${context.city.name}${context.city.sample ? " (sample data)" : ""}`;
  context.log.info(`\n${city} is ready at ${server.url}`);
}
