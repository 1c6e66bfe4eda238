import type { AsyncStorage } from "@tanstack/react-query-persist-client";
import { deviceStorage } from "../deviceStorage";

/** Android reads at most 2 MB a row, and a character takes up to three bytes. */
const CHUNK_LENGTH = 400_000;

function split(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const splitsPair = (text.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH + Number(splitsPair);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

const rowKeys = (key: string, from: number, to: number): string[] =>
  Array.from({ length: Math.max(to - from, 0) }, (_, index) => `${key}.${from + index}`);

/** Holds one long value in several rows, and rewrites only the rows that differ. */
export function chunkedStorage(): AsyncStorage<string> {
  let stored: string[] = [];

  async function setItem(key: string, value: string): Promise<void> {
    const chunks = split(value);
    const before = stored;
    const changed = chunks.flatMap((chunk, index): [string, string][] =>
      chunk === before[index] ? [] : [[`${key}.${index}`, chunk]],
    );
    // If the write fails, nothing is known of the rows and the next one rewrites them all.
    stored = [];
    await deviceStorage.multiSet([...changed, [key, String(chunks.length)]]);
    const surplus = rowKeys(key, chunks.length, before.length);
    if (surplus.length > 0) await deviceStorage.multiRemove(surplus);
    stored = chunks;
  }

  return {
    async getItem(key) {
      const keys = rowKeys(key, 0, Number(await deviceStorage.getItem(key)));
      if (keys.length === 0) return null;
      stored = (await deviceStorage.multiGet(keys)).map(([, chunk]) => chunk ?? "");
      return stored.join("");
    },
    setItem,
    removeItem: (key) => setItem(key, ""),
  };
}
