import { foldText } from "./searchText";

export const SEARCH_LENGTH_LIMIT = 100;
/** More than any headline and summary, and little enough for one entry of a PostgreSQL index. */
const SEARCHED_LENGTH = 800;

export interface NewsText {
  headline: string;
  summary: string | null;
}

/** The words of a search, folded. A story must hold every one, in any order. */
export const searchWords = (query: string): string[] => [
  ...new Set(
    query
      .split(/[\s\p{Cc}]+/u)
      .map(foldText)
      .filter(Boolean),
  ),
];

/** Folded words hold no line break, so none can match across the headline and the summary. */
export const searchableText = ({ headline, summary }: NewsText): string =>
  `${foldText(headline)}\n${foldText(summary ?? "")}`.slice(0, SEARCHED_LENGTH);

export function matchesSearch(story: NewsText, query: string): boolean {
  const text = searchableText(story);
  return searchWords(query).every((word) => text.includes(word));
}

/** Whether the story holds any of the phrases, as muted words and a source's filters ask. */
export function mentionsAny(story: NewsText, phrases: readonly string[]): boolean {
  if (phrases.length === 0) return false;
  const text = searchableText(story);
  return phrases.map(foldText).some((phrase) => phrase !== "" && text.includes(phrase));
}
