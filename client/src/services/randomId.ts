import { getRandomValues } from "expo-crypto";

/** 128 random bits. Not `randomUUID`, which a browser withholds from a plain http address. */
export function randomId(): string {
  const bytes = new Uint8Array(16);
  getRandomValues(bytes);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}
