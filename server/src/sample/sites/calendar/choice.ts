import { createHash } from "node:crypto";

/** A number that looks random and is always the same for one seed. */
export const scatter = (seed: string): number =>
  createHash("sha256").update(seed).digest().readUInt32BE();

/** The entry at `position`, going round the list as often as it takes. */
export const cycle = <Entry>(list: readonly Entry[], position: number): Entry =>
  list[position % list.length]!;

export const choose = <Entry>(list: readonly Entry[], seed: string): Entry =>
  cycle(list, scatter(seed));

/** The whole numbers from `first` to `last`. */
export const range = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
