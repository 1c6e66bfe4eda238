import type { Chore } from "./chores/chores";
import type { City } from "./config/city";
import type { PaymentGateway } from "./gateways/paymentGateway";
import type { Log } from "./log";
import type { Db } from "./models/database";
import type { Fetcher } from "./scraper/fetching/page";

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
  /** How long a prepared list is sent before the database is asked whether it changed. */
  recheckMs: number;
  log: Log;
  /** Aborted at shutdown. */
  stopping: AbortSignal;
  /** A running server does these in a process of their own. */
  doChore(chore: Chore): Promise<void>;
  /** The address at which residents open a source's link. Only the sample city's links differ. */
  publicLink(url: string): string;
}
