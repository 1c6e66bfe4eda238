import { DAY } from "@local-courses/core/rules/koreaTime";
import type { NewsSource } from "../../config/newsSource";
import type { Context } from "../../context";
import { itemIdsByKey } from "../../models/news/newsKeys";
import type { FetchPage, Validators } from "../../scraper/fetching/page";
import { readNews, type IdentifiedArticle } from "../../scraper/news/readNews";
import type { RunStart } from "../sources/sourceRun";
import { isRecent, passesFilters } from "./newsChanges";
import { digestOf, linkKeyOf } from "./articleKeys";

const FILTERED_REMEMBERED = 100;

/** What one read of a source leaves for the next. */
export interface NewsMemory {
  /** A digest of the source's settings. With other settings, the rest no longer holds. */
  settings: string;
  validators: Validators;
  /** When the page itself last came, as opposed to a "not modified". */
  downloadedAt: number;
  found: number;
  /** Whether the press list's older pages are still to be read. */
  unfinished: boolean;
  /** The newest articles that the filters dropped, which count as known when reading back. */
  filtered: string[];
}

export interface Collection {
  articles: IdentifiedArticle[];
  warnings: string[];
  memory: NewsMemory;
}

/** Reads what may be new at a source: nothing if it is unchanged, and a press list only as far as needed. */
export async function collectArticles(
  { db, now }: Context,
  source: NewsSource,
  fetchPage: FetchPage,
  { source: state, startedAt, force }: RunStart,
): Promise<Collection> {
  const settings = digestOf(source);
  const remembered: NewsMemory | null = JSON.parse(state.memory ?? "null");
  const last = remembered?.settings === settings && !remembered.unfinished ? remembered : null;

  // Some servers go on answering "not modified" for ever, so once a day they are not asked.
  const trusted = last && !force && startedAt - last.downloadedAt < DAY ? last : null;
  const page = await fetchPage({ url: source.url, validators: trusted?.validators });
  if (trusted && page.notModified) return { articles: [], warnings: [], memory: trusted };

  const keyOf = (article: IdentifiedArticle): string => linkKeyOf(source.id, article);
  async function wantsMore(articles: IdentifiedArticle[]): Promise<boolean> {
    const recent = articles.filter((article) => isRecent(article, now()));
    // With neither dates nor an earlier read to stop at, a press list's whole archive would look new.
    if (!last) return recent.some((article) => article.published);
    const keys = recent.map(keyOf).filter((key) => !last.filtered.includes(key));
    return (await itemIdsByKey(db, keys)).size < keys.length;
  }
  const { articles, warnings, unfinished, validators } = await readNews(page, source, now(), {
    fetchPage,
    wantsMore,
  });

  const dropped = articles.filter((article) => !passesFilters(article, source));
  return {
    articles,
    warnings,
    memory: {
      settings,
      validators,
      downloadedAt: startedAt,
      found: articles.length - dropped.length,
      unfinished,
      filtered: dropped.slice(0, FILTERED_REMEMBERED).map(keyOf),
    },
  };
}
