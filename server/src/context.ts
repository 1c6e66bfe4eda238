import type { City } from "./config/city";
import type { PaymentGateway } from "./gateways/paymentGateway";
import type { Log } from "./log";
import type { Db } from "./models/database";
import type { Fetcher } from "./scraper/fetching/page";

/** Plain JSON, since it is passed to a child process. */
export interface ReadRequest {
  /** Reads every source, whatever its schedule or back-off says. */
  force?: boolean;
}

/** Everything that controllers depend on, so that tests can swap the clock, city and database. */
export interface Context {
  db: Db;
  city: City;
  now(): number;
  fetcher: Fetcher;
  /** Absent while card payment is not set up. */
  payments?: PaymentGateway;
  /** PUBLIC_URL, where it is set. */
  publicUrl?: string;
  /** SOURCE_WEBHOOK_URL, where it is set. */
  webhookUrl?: string;
  /** How long a prepared list is sent before the database is asked whether it changed. */
  recheckMs: number;
  log: Log;
  /** Aborted at shutdown. */
  stopping: AbortSignal;
  /** Reads the sources that are due. The `start` command has a child process do it. */
  readSources(request?: ReadRequest): Promise<void>;
  /** The address at which residents open a source's link. */
  publicLink(url: string): string;
}
