import { randomUUID } from "node:crypto";
import { MAX_ADDRESSES } from "@local-courses/core/rules/marketLimits";
import type { Address, AddressInput } from "@local-courses/core/schemas/address";
import type { Context } from "../../context";
import type { Db } from "../../models/database";
import {
  addressesOf,
  deleteAddresses,
  setDefaultAddress,
  upsertAddress,
} from "../../models/market/addresses";
import { notFound, Refusal } from "../Refusal";
import { asBuyer } from "./asBuyer";

export const listAddresses = ({ db }: Context, userId: string): Promise<Address[]> =>
  addressesOf(db, userId);

export async function ownAddress(db: Db, userId: string, id: string): Promise<Address> {
  const address = (await addressesOf(db, userId)).find((each) => each.id === id);
  if (!address) throw notFound("address");
  return address;
}

/** Adds an address, or replaces the one with `id`. A user with addresses has exactly one default. */
export function saveAddress(
  context: Context,
  userId: string,
  input: AddressInput,
  id?: string,
): Promise<Address> {
  return asBuyer(context, userId, async (trx) => {
    const held = await addressesOf(trx, userId);
    if (id) await ownAddress(trx, userId, id);
    else if (held.length >= MAX_ADDRESSES) {
      throw new Refusal(409, "tooManyAddresses", `At most ${MAX_ADDRESSES} addresses are kept`);
    }
    const address = { ...input, id: id ?? randomUUID() };
    await upsertAddress(trx, userId, address, context.now());
    if (input.isDefault || held.length === 0) await setDefaultAddress(trx, userId, address.id);
    return ownAddress(trx, userId, address.id);
  });
}

export function removeAddress(context: Context, userId: string, id: string): Promise<void> {
  return asBuyer(context, userId, async (trx) => {
    await ownAddress(trx, userId, id);
    await deleteAddresses(trx, userId, id);
    const [first] = await addressesOf(trx, userId);
    if (first) await setDefaultAddress(trx, userId, first.id);
  });
}
