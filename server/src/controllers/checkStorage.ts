import type { Context } from "../context";
import { freeBytes } from "../models/diskSpace";
import { markChanged } from "../models/marks";
import { StorageError } from "../StorageError";

/** On a full disk a small write may still fit in space that the database already has. */
const MEGABYTES_NEEDED = 32;

/** Throws a `StorageError` unless the database takes a write and has room for more. */
export async function checkStorage({ db }: Context): Promise<void> {
  await markChanged(db, "health");
  if (((await freeBytes(db)) ?? Infinity) < MEGABYTES_NEEDED * 2 ** 20) {
    throw new StorageError(`The database's disk has less than ${MEGABYTES_NEEDED} MB left.`);
  }
}
