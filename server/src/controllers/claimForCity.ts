import type { City } from "../config/city";
import { SetupError } from "../config/SetupError";
import type { Db } from "../models/database";
import { markOnce } from "../models/marks";

/** Keeps sample data, whose logins are public, from ever mixing with a real city's. */
export async function claimForCity(
  db: Db,
  city: Pick<City, "sample">,
  holder = "This database",
): Promise<void> {
  const kind = city.sample ? "the sample city" : "a real city";
  const heldKind = await markOnce(db, "cityKind", kind);
  if (heldKind !== kind) {
    throw new SetupError(`${holder} holds ${heldKind}, so it cannot be used for ${kind}.`);
  }
}
