import { readSettings } from "../config/settings";
import { contextOptions } from "../openContext";
import { startServer } from "../startServer";

export async function start(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await startServer({ ...settings, ...contextOptions(settings), choresApart: true });
  const { context } = server;
  // Ctrl-C arrives twice under npm, from the terminal and from npm, and must not cut the drain short.
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => context.stopping.aborted || void server.close());
  }

  // The sample sites answer at once, so the app is full by the time its address shows.
  if (context.city.sample) await context.doChore("readSampleCity");
  if (context.stopping.aborted) return;
  server.startJobs();
  const city = `${context.city.name}${context.city.sample ? " (sample data)" : ""}`;
  context.log.info(`\n${city} is ready at ${server.url}`);
}
