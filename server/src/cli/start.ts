import { noteCity, refuseAbandonedSqlite } from "../config/dataFolder";
import { readSettings } from "../config/settings";
import { readerProcess } from "../jobs/readerProcess";
import { contextOptions } from "../openContext";
import { startServer } from "../startServer";
import { openCity } from "./withContext";

export async function start(): Promise<void> {
  const settings = readSettings(process.env);
  const options = { ...settings, ...contextOptions(settings) };
  const { city, database, saveOlderAs } = options;
  refuseAbandonedSqlite(settings, city);
  const context = await openCity(options);
  context.readSources = readerProcess({ city, database, saveOlderAs }, context.stopping);
  const serve = city.sample
    ? (await import("../sample/sampleServer")).startSampleServer
    : startServer;
  const server = await serve(context, settings);
  noteCity(settings, city, { replace: true });
  // Ctrl-C arrives twice under npm, from the terminal and from npm, and must not cut the drain short.
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => context.stopping.aborted || void server.close());
  }

  if (city.sample) await (await import("../sample/sampleContext")).fillSampleCity(context);
  if (context.stopping.aborted) return;
  server.startJobs();
  context.log.info(
    `\n${city.name}${city.sample ? " (sample data)" : ""} is ready at ${server.url}`,
  );
}
