/**
 * The one rule by which typed words meet a story, for search, followed words and muted words.
 * Case and Unicode form are ignored. A word may lie inside a longer one (사고 in 교통사고), since
 * Korean joins nouns and endings, but never across a gap (행사 고유의).
 */

export const SEARCH_LENGTH_LIMIT = 100;

export interface NewsText {
  headline: string;
  summary: string | null;
}

/** A stretch of a text, as `slice` takes it. */
export interface TextRange {
  start: number;
  end: number;
}

/** A letter with the marks or loose Hangul vowels and finals that combine with it. */
const WHOLE_LETTER = /[^][\p{M}\u1160-\u11ff]*/gu;

const comparable = (text: string): string => text.normalize("NFKC").toLowerCase();

const typedWords = (typed: string): string[] => comparable(typed).match(/[^\s\p{Cc}]+/gu) ?? [];

/** The words of a search. A story must hold every one, in any order. */
export const searchWords = (query: string): string[] => [...new Set(typedWords(query))];

export const searchableText = ({ headline, summary }: NewsText): string =>
  comparable(`${headline}\n${summary ?? ""}`);

export const holdsEvery = (searchable: string, words: readonly string[]): boolean =>
  words.every((word) => searchable.includes(word));

export const matchesSearch = (story: NewsText, query: string): boolean =>
  holdsEvery(searchableText(story), searchWords(query));

/** Whether the story holds one of the phrases. A gap typed in a phrase may be missing in the story. */
export function mentionsAny(story: NewsText, phrases: readonly string[]): boolean {
  if (phrases.length === 0) return false;
  const text = searchableText(story);
  return phrases.map(typedWords).some((words) => {
    if (words.length < 2) return words.length === 1 && holdsEvery(text, words);
    const escaped = words.map((word) => word.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"));
    return new RegExp(escaped.join(" ?")).test(text);
  });
}

/** Where the words of the queries lie in `text`, in order, with touching matches joined. */
export function matchRanges(text: string, queries: readonly string[]): TextRange[] {
  const words = searchWords(queries.join(" "));
  const whole = comparable(text);
  if (!words.some((word) => whole.includes(word))) return [];

  // Making text comparable changes its length (… becomes three dots), so each unit keeps its origin.
  let searchable = "";
  const origins: TextRange[] = [];
  for (const { 0: letter, index } of text.matchAll(WHOLE_LETTER)) {
    searchable += comparable(letter);
    while (origins.length < searchable.length) {
      origins.push({ start: index, end: index + letter.length });
    }
  }

  const ranges: TextRange[] = [];
  for (const [at, { start }] of origins.entries()) {
    for (const word of words) {
      if (!searchable.startsWith(word, at)) continue;
      const { end } = origins[at + word.length - 1]!;
      const last = ranges.at(-1);
      if (last && start <= last.end) last.end = Math.max(last.end, end);
      else ranges.push({ start, end });
    }
  }
  return ranges;
}
