import type { NewsKind } from "@local-courses/core/schemas/news";
import { create } from "zustand";

export type NewsChip = "all" | NewsKind | "saved";

const UNFILTERED = { chip: "all" as NewsChip, publisherIds: [] as string[], search: "" };

/** Not kept: a forgotten filter would hide news at the next start. */
export const useNewsFilter = create(() => UNFILTERED);

export const clearNewsFilter = (): void => useNewsFilter.setState(UNFILTERED);

/** By story, because the list recycles its cards. */
export const useUnfoldedStories = create<Record<string, boolean>>(() => ({}));

/** Where the reader is, which decides how much a refresh reads and whether it may move the list. */
export const useNewsPlace = create(() => ({
  tab: "unopened" as "unopened" | "inFront" | "behind",
  sortKey: null as string | null,
}));
