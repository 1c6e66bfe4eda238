import { join } from "node:path";
import { loadCity, type City } from "./config/city";
import type { Settings } from "./config/settings";
import { SetupError } from "./config/SetupError";
import type { Context } from "./context";
import { standInOf } from "./controllers/market/gateways";
import { sourceTasks } from "./controllers/sources/sourceTasks";
import type { PaymentGateway } from "./gateways/paymentGateway";
import { consoleLog, type Log } from "./log";
import { markOnce } from "./models/marks";
import { openDatabase, type DatabaseLocation } from "./models/openDatabase";
import { registerSources } from "./models/sources/sources";
import { fetchFromSampleSites, SAMPLE_ORIGIN, swapOrigin } from "./sample/sampleOrigin";
import { createFetcher } from "./scraper/fetching/fetcher";

export interface ContextOptions {
  city: City;
  database: DatabaseLocation;
  now?: () => number;
  log?: Log;
  /** A real card payment service. It takes the place of the city's test payments. */
  payments?: PaymentGateway;
  publicUrl?: string;
  /** The server's address as residents reach it, which is known only once it listens. */
  publicOrigin?: () => string;
}

export interface OpenContext extends Context {
  /** Ends the requests to sources that are under way. */
  stop(): void;
  close(): Promise<void>;
}

export function contextOptions(settings: Settings): ContextOptions {
  const city = loadCity(settings.city);
  const sqlitePath = join(settings.dataDir, city.sample ? "sample.sqlite" : "city.sqlite");
  const { databaseUrl } = settings;
  return { city, database: databaseUrl ? { postgresUrl: databaseUrl } : { sqlitePath } };
}

export async function openContext({
  city,
  database,
  now = Date.now,
  log = consoleLog,
  payments,
  publicUrl,
  publicOrigin = () => SAMPLE_ORIGIN,
}: ContextOptions): Promise<OpenContext> {
  const db = await openDatabase(database);
  const kind = city.sample ? "the sample city" : "a real city";
  const heldKind = await markOnce(db, "cityKind", kind);
  if (heldKind !== kind) {
    await db.destroy();
    throw new SetupError(`This database holds ${heldKind}, so it cannot be used for ${kind}.`);
  }

  const shutdown = new AbortController();
  const stopping = shutdown.signal;
  const { requestGapMs, folder } = city;
  const fetcher = createFetcher({ requestGapMs, folder, signal: stopping });
  const context: OpenContext = {
    db,
    city,
    now,
    log,
    stopping,
    publicUrl,
    payments: payments ?? (city.market.testPayments ? standInOf({ db, now }) : undefined),
    fetcher: city.sample ? await fetchFromSampleSites(fetcher, now, stopping) : fetcher,
    publicLink: (url) => (city.sample ? swapOrigin(url, SAMPLE_ORIGIN, publicOrigin()) : url),
    stop: () => shutdown.abort(),
    close() {
      shutdown.abort();
      return db.destroy();
    },
  };
  await registerSources(db, sourceTasks(context), now());
  return context;
}
