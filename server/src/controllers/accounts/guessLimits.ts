/*
 * Keeps guessing slow without letting a stranger lock the owner out. Only wrong passwords count,
 * and a counter that is over its allowance admits one more try a minute.
 *
 * An address cannot tell the owner from a stranger, because a carrier puts many people behind one.
 * So a caller who has shown the password before (a device that has signed in, or a session) has a
 * counter that nobody else can reach. All others share counters by name, by address and by both.
 */
import { MINUTE, toIso } from "@local-courses/core/rules/koreaTime";
import type { User } from "@local-courses/core/schemas/user";
import type { Context } from "../../context";
import { isKnownDevice, saveKnownDevice } from "../../models/accounts/knownDevices";
import {
  countAttempt,
  deleteCountersStartingWith,
  runningCounts,
} from "../../models/accounts/passwordAttempts";
import { inTransaction, type Db } from "../../models/database";
import { Refusal } from "../Refusal";
import { digestOf } from "./tokens";

export const PER_CALLER = { allowed: 10, period: 15 * MINUTE };
export const PER_NAME = { allowed: 30, period: 15 * MINUTE };
export const PER_ADDRESS = { allowed: 300, period: MINUTE };
export const PAUSE = MINUTE;
export const DEVICES_KEPT = 10;

export interface Guest {
  address: string;
  deviceId?: string;
}
export type Caller = Guest | "signedIn";

export interface Counter {
  name: string;
  allowed: number;
  period: number;
}

// Digests, because people sometimes type their password into the name field.
const counterName = (username: string, part = ""): string =>
  digestOf(username) + (part && digestOf(part));
const deviceDigest = (username: string, deviceId: string): string =>
  digestOf(`${deviceId} ${username}`);

export async function countersOf(db: Db, username: string, caller: Caller): Promise<Counter[]> {
  const own = (part: string): Counter => ({ name: counterName(username, part), ...PER_CALLER });
  if (caller === "signedIn") return [own("session")];
  const { address, deviceId } = caller;
  if (deviceId && (await isKnownDevice(db, deviceDigest(username, deviceId)))) {
    return [own(`device ${deviceId}`)];
  }
  return [
    own(`address ${address}`),
    { name: counterName(username), ...PER_NAME },
    { name: `address ${digestOf(address)}`, ...PER_ADDRESS },
  ];
}

export async function refuseIfPaused({ db, now }: Context, counters: Counter[]): Promise<void> {
  const allowances = new Map(counters.map(({ name, allowed }) => [name, allowed]));
  const paused = (await runningCounts(db, [...allowances.keys()], now())).some(
    ({ counter, count, lastAt }) =>
      count >= allowances.get(counter)! && (lastAt ?? "") > toIso(now() - PAUSE),
  );
  if (paused) {
    throw new Refusal(429, "tooManyAttempts", "Too many wrong passwords. Try again in a minute.");
  }
}

export function countWrongPassword({ db, now }: Context, counters: Counter[]): Promise<void> {
  return inTransaction(db, async (trx) => {
    for (const { name, period } of counters) await countAttempt(trx, name, { now: now(), period });
  });
}

export function forgiveWrongPasswords(db: Db, user: User): Promise<void> {
  return deleteCountersStartingWith(db, counterName(user.authSubject));
}

export function rememberDevice({ db, now }: Context, user: User, deviceId: string): Promise<void> {
  const digest = deviceDigest(user.authSubject, deviceId);
  return saveKnownDevice(db, { digest, userId: user.id, seenAt: toIso(now()) }, DEVICES_KEPT);
}
