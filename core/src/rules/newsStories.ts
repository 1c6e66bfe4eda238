import type { NewsItem, NewsKind, NewsStory } from "../schemas/news";
import { matchesSearch, mentionsAny } from "./newsSearch";
import { isAbout, type NewsTopic } from "./newsTopics";

export interface NewsFilter {
  kind?: NewsKind;
  topic?: NewsTopic;
  publisherIds?: string[];
  search?: string;
}

export const isFiltered = ({ kind, topic, publisherIds, search }: NewsFilter): boolean =>
  Boolean(kind || topic || publisherIds?.length || search);

export const articlesOf = ({ article, reprints }: NewsStory): NewsItem[] => [article, ...reprints];

/** The server's filter, for stories that are already on the device. */
export const passesFilter = (story: NewsStory, filter: NewsFilter): boolean =>
  articlesOf(story).some(
    (article) =>
      (!filter.kind || article.source === filter.kind) &&
      (!filter.topic || isAbout(article, filter.topic)) &&
      (!filter.publisherIds?.length || filter.publisherIds.includes(article.publisherId)) &&
      (!filter.search || matchesSearch(article, filter.search)),
  );

/** Only the article on the card counts: a word in one paper's reprint hides no story. */
export const isMuted = ({ article }: NewsStory, mutedWords: string[]): boolean =>
  mentionsAny(article, mutedWords);

export const byNewest = (a: NewsStory, b: NewsStory): number => (a.sortKey < b.sortKey ? 1 : -1);
