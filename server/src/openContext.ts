import type { City } from "./config/city";
import { automaticBackupPath, cityOf, sqlitePathOf } from "./config/dataFolder";
import type { Settings } from "./config/settings";
import type { Context } from "./context";
import { claimForCity } from "./controllers/claimForCity";
import { standInOf } from "./controllers/market/gateways";
import { sourceTasks } from "./controllers/sources/sourceTasks";
import { sweepAndLog } from "./controllers/sources/sweep";
import type { PaymentGateway } from "./gateways/paymentGateway";
import { consoleLog } from "./log";
import { openDatabase, type DatabaseLocation, type OpenOptions } from "./models/openDatabase";
import { registerSources } from "./models/sources/sources";
import { lazyFetcher } from "./scraper/fetching/lazyFetcher";

export interface ContextOptions extends OpenOptions {
  city: City;
  database: DatabaseLocation;
  now?: () => number;
  recheckMs?: number;
  /** A real card payment service. It takes the place of the city's test payments. */
  payments?: PaymentGateway;
  publicUrl?: string;
  webhookUrl?: string;
}

export interface OpenContext extends Context {
  /** Ends the requests to sources that are under way. */
  stop(): void;
  close(): Promise<void>;
}

export function contextOptions(settings: Settings): ContextOptions {
  const city = cityOf(settings);
  const sqlitePath = sqlitePathOf(settings, city);
  const { databaseUrl } = settings;
  return {
    city,
    database: databaseUrl ? { postgresUrl: databaseUrl } : { sqlitePath },
    saveOlderAs: automaticBackupPath(settings, "before-upgrade"),
  };
}

export async function openContext({
  city,
  database,
  saveOlderAs,
  now = Date.now,
  log = consoleLog,
  recheckMs = 250,
  payments,
  publicUrl,
  webhookUrl,
}: ContextOptions): Promise<OpenContext> {
  const db = await openDatabase(database, { saveOlderAs, log });
  await claimForCity(db, city).catch(async (error) => {
    await db.destroy();
    throw error;
  });

  const shutdown = new AbortController();
  const stopping = shutdown.signal;
  const { requestGapMs, folder } = city;
  const context: OpenContext = {
    db,
    city,
    now,
    log,
    recheckMs,
    stopping,
    publicUrl,
    webhookUrl,
    payments: payments ?? (city.market.testPayments ? standInOf({ db, now }) : undefined),
    fetcher: lazyFetcher({ requestGapMs, folder, signal: stopping }),
    publicLink: (url) => url,
    readSources: (request) => sweepAndLog(context, request),
    stop: () => shutdown.abort(),
    close() {
      shutdown.abort();
      return db.destroy();
    },
  };
  await registerSources(db, sourceTasks(context), now());
  return context;
}
