import { join } from "node:path";
import { choreProcess } from "./chores/choreProcess";
import { doChoreHere } from "./chores/chores";
import { loadCity, type City } from "./config/city";
import type { Settings } from "./config/settings";
import type { Context } from "./context";
import { claimForCity } from "./controllers/claimForCity";
import { standInOf } from "./controllers/market/gateways";
import { sourceTasks } from "./controllers/sources/sourceTasks";
import type { PaymentGateway } from "./gateways/paymentGateway";
import { consoleLog, type Log } from "./log";
import { openDatabase, type DatabaseLocation } from "./models/openDatabase";
import { registerSources } from "./models/sources/sources";
import { fetchFromSampleSites, SAMPLE_ORIGIN, swapOrigin } from "./sample/sampleOrigin";
import { lazyFetcher } from "./scraper/fetching/lazyFetcher";

export interface ContextOptions {
  city: City;
  database: DatabaseLocation;
  now?: () => number;
  log?: Log;
  recheckMs?: number;
  /** A real card payment service. It takes the place of the city's test payments. */
  payments?: PaymentGateway;
  publicUrl?: string;
  /** Does chores in a child process, which takes the real clock and a database that it can open. */
  choresApart?: boolean;
  /** The server's address as residents reach it, which is known only once it listens. */
  publicOrigin?: () => string;
}

export interface OpenContext extends Context {
  /** Ends the requests to sources that are under way. */
  stop(): void;
  close(): Promise<void>;
}

export const sqlitePathOf = ({ dataDir }: Settings, city: City): string =>
  join(dataDir, city.sample ? "sample.sqlite" : "city.sqlite");

export function contextOptions(settings: Settings): ContextOptions {
  const city = loadCity(settings.city);
  const sqlitePath = sqlitePathOf(settings, city);
  const { databaseUrl } = settings;
  return { city, database: databaseUrl ? { postgresUrl: databaseUrl } : { sqlitePath } };
}

export async function openContext({
  city,
  database,
  now = Date.now,
  log = consoleLog,
  recheckMs = 250,
  payments,
  publicUrl,
  choresApart,
  publicOrigin = () => SAMPLE_ORIGIN,
}: ContextOptions): Promise<OpenContext> {
  const db = await openDatabase(database);
  await claimForCity(db, city).catch(async (error) => {
    await db.destroy();
    throw error;
  });

  const shutdown = new AbortController();
  const stopping = shutdown.signal;
  const { requestGapMs, folder } = city;
  const fetcher = lazyFetcher({ requestGapMs, folder, signal: stopping });
  const context: OpenContext = {
    db,
    city,
    now,
    log,
    recheckMs,
    stopping,
    publicUrl,
    payments: payments ?? (city.market.testPayments ? standInOf({ db, now }) : undefined),
    fetcher: city.sample ? await fetchFromSampleSites(fetcher, now, stopping) : fetcher,
    publicLink: (url) => (city.sample ? swapOrigin(url, SAMPLE_ORIGIN, publicOrigin()) : url),
    doChore: choresApart
      ? choreProcess({ city, database }, stopping)
      : (chore) => doChoreHere(context, chore),
    stop: () => shutdown.abort(),
    close() {
      shutdown.abort();
      return db.destroy();
    },
  };
  await registerSources(db, sourceTasks(context), now());
  return context;
}
