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

const rowCount = (header: string | null): number => parseInt(header ?? "0");

/** Holds one long value in several rows, and rewrites only the rows that differ. */
export function chunkedStorage(): AsyncStorage<string> {
  let stored: string[] = [];
  /** The number of rows, then a mark of the write that left them. */
  let header: string | null = null;

  async function setItem(key: string, value: string): Promise<void> {
    const chunks = split(value);
    const found = await deviceStorage.getItem(key);
    // Another browser tab may have written since, and its rows must not be mixed with these.
    const before = found === header ? stored : [];
    header = `${chunks.length} ${Math.random()}`;
    const changed = chunks.flatMap((chunk, index): [string, string][] =>
      chunk === before[index] ? [] : [[`${key}.${index}`, chunk]],
    );
    // If the write fails, nothing is known of the rows and the next one rewrites them all.
    stored = [];
    await deviceStorage.multiSet([...changed, [key, header]]);
    const surplus = rowKeys(key, chunks.length, rowCount(found));
    if (surplus.length > 0) await deviceStorage.multiRemove(surplus);
    stored = chunks;
  }

  return {
    async getItem(key) {
      header = await deviceStorage.getItem(key);
      const keys = rowKeys(key, 0, rowCount(header));
      if (keys.length === 0) return null;
      stored = (await deviceStorage.multiGet(keys)).map(([, chunk]) => chunk ?? "");
      return stored.join("");
    },
    setItem,
    removeItem: (key) => setItem(key, ""),
  };
}
