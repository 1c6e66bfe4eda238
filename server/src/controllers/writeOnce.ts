/*
 * Makes a write safe to repeat when its reply was lost. The caller names the write with a random
 * key, and a receipt is committed in the write's own transaction, so a kill or a second server sees
 * both or neither. A repeat gets the receipt's result and writes nothing.
 *
 * A result may hold a token or an address, so it is encrypted under the key and the input, neither
 * of which is stored. Only a true repeat can open it, which also exposes a key used for other input.
 */
import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";
import { DAY, toIso } from "@local-courses/core/rules/koreaTime";
import type { Context } from "../context";
import { inTransaction } from "../models/database";
import { claimReceipt, fillReceipt, findReceipt } from "../models/receipts/receipts";
import { Refusal } from "./Refusal";

export const RECEIPT_KEPT = DAY;
const CIPHER = "aes-256-gcm";

export interface WriteKey {
  /** The caller's key, with whatever keeps it apart from other users' and other routes'. */
  name: string;
  input: unknown;
}

const sha256 = (value: unknown): Buffer =>
  createHash("sha256").update(JSON.stringify(value)).digest();

function seal(result: unknown, key: WriteKey): string {
  const iv = randomBytes(12);
  const cipher = createCipheriv(CIPHER, sha256(key), iv);
  const text = Buffer.concat([cipher.update(JSON.stringify({ result })), cipher.final()]);
  return [iv, cipher.getAuthTag(), text].map((part) => part.toString("base64url")).join(".");
}

function unseal<Result>(sealed: string, key: WriteKey): Result {
  const [iv, tag, text] = sealed.split(".").map((part) => Buffer.from(part, "base64url"));
  const decipher = createDecipheriv(CIPHER, sha256(key), iv!).setAuthTag(tag!);
  try {
    return JSON.parse(Buffer.concat([decipher.update(text!), decipher.final()]).toString()).result;
  } catch {
    throw new Refusal(409, "keyReused", "This key has already saved something else");
  }
}

/** Runs `write` in a transaction, so it must wait for nothing but the database. */
export function writeOnce<Result>(
  context: Context,
  key: WriteKey | undefined,
  write: (inside: Context) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context.db, async (trx) => {
    const inside = { ...context, db: trx };
    if (!key) return write(inside);
    const id = sha256(key.name).toString("base64url");
    if (!(await claimReceipt(trx, id, toIso(context.now() + RECEIPT_KEPT)))) {
      return unseal((await findReceipt(trx, id))!.sealedResult, key);
    }
    const result = await write(inside);
    await fillReceipt(trx, id, seal(result, key));
    return result;
  });
}
