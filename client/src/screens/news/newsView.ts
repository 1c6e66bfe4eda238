import { SEARCH_LENGTH_LIMIT } from "@local-courses/core/rules/newsSearch";
import type { NewsFilter } from "@local-courses/core/rules/newsStories";
import { create } from "zustand";

export const READY_CHIPS = {
  all: {},
  living: { topic: "living" },
  recruiting: { topic: "recruiting" },
  cityPress: { kind: "cityPress" },
  localPaper: { kind: "localPaper" },
  saved: {},
} satisfies Record<string, NewsFilter>;

export type ReadyChip = keyof typeof READY_CHIPS;

export interface NewsView {
  chip: ReadyChip | { word: string };
  publisherIds: string[];
  search: string;
}

const UNFILTERED: NewsView = { chip: "all", publisherIds: [], search: "" };

/** Not kept: a forgotten filter would hide news at the next start. */
export const useNewsView = create(() => UNFILTERED);

export const clearNewsFilter = (): void => useNewsView.setState(UNFILTERED);

export function filterOf({ chip, publisherIds, search }: NewsView): NewsFilter {
  if (typeof chip === "string") return { ...READY_CHIPS[chip], publisherIds, search };
  return { publisherIds, search: `${chip.word} ${search}`.trim().slice(0, SEARCH_LENGTH_LIMIT) };
}
