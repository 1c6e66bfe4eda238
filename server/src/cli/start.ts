import { readSettings } from "../config/settings";
import { readerProcess } from "../jobs/readerProcess";
import { contextOptions } from "../openContext";
import { startServer } from "../startServer";
import { openCity } from "./withContext";

export async function start(): Promise<void> {
  const settings = readSettings(process.env);
  const options = { ...settings, ...contextOptions(settings) };
  const { city, database } = options;
  const context = await openCity(options);
  context.readSources = readerProcess({ city, database }, context.stopping);
  const serve = city.sample
    ? (await import("../sample/sampleServer")).startSampleServer
    : startServer;
  const server = await serve(context, settings);
  // Ctrl-C arrives twice under npm, from the terminal and from npm, and must not cut the drain short.
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => context.stopping.aborted || void server.close());
  }

  // The sample sites answer at once, so the app is full by the time its address shows.
  if (city.sample) await context.readSources({ force: true });
  if (context.stopping.aborted) return;
  server.startJobs();
  context.log.info(
    `\n${city.name}${city.sample ? " (sample data)" : ""} is ready at ${server.url}`,
  );
}
