import { randomUUID } from "node:crypto";
import { toIso } from "@local-courses/core/rules/koreaTime";
import {
  feedPosition,
  NEWS_KEPT,
  newsSortKey,
  settlePublished,
} from "@local-courses/core/rules/newsOrder";
import type { NewsSource } from "../../config/newsSource";
import type { Db } from "../../models/database";
import { newsWordsOf, type NewNews, type NewsWords } from "../../models/news/newsItems";
import { itemIdsByKey } from "../../models/news/newsKeys";
import type { NewsKey } from "../../models/news/tables";
import type { IdentifiedArticle } from "../../scraper/news/readNews";
import type { Article } from "../../scraper/news/article";
import { keyArticles } from "./articleKeys";

export interface NewsChanges {
  added: NewNews[];
  edited: NewsWords[];
  keys: NewsKey[];
}

export const isRecent = ({ published }: Article, now: number): boolean =>
  feedPosition(settlePublished(published, now), now) >= now - NEWS_KEPT;

/** Spacing counts here, unlike in a search: 축하 남긴 does not mention 하남. */
export function passesFilters(
  article: Article,
  { include = [], exclude = [] }: NewsSource,
): boolean {
  if (include.length + exclude.length === 0) return true;
  const plain = (text: string): string => text.normalize("NFKC").toLowerCase();
  const text = plain(`${article.headline}\n${article.description}`);
  const mentions = (word: string): boolean => text.includes(plain(word));
  return (include.length === 0 || include.some(mentions)) && !exclude.some(mentions);
}

function newItem(publisherId: string, article: Article, firstSeen: number, place: number): NewNews {
  const id = randomUUID();
  const published = settlePublished(article.published, firstSeen);
  return {
    id,
    publisherId,
    headline: article.headline,
    summary: article.summary,
    url: article.url,
    publishedAt: toIso(published.at),
    hasTime: published.hasTime,
    firstSeenAt: toIso(firstSeen),
    sortKey: newsSortKey({ id, published, firstSeen, place }),
    storyId: null,
    hidden: false,
    leadDue: article.summary === null,
  };
}

/** The item as the source has it now, or null if nothing differs. Its date and place never change. */
function editOf(stored: NewsWords, article: Article, hasMoved: boolean): NewsWords | null {
  const isNowSecure = stored.url.startsWith("http:") && article.url.startsWith("https:");
  const url = hasMoved || isNowSecure ? article.url : stored.url;
  const summary = article.summary ?? stored.summary;
  const isSame =
    article.headline === stored.headline && summary === stored.summary && url === stored.url;
  return isSame ? null : { id: stored.id, headline: article.headline, summary, url };
}

/** Compares what a source lists with what is stored. Nothing is removed for being absent. */
export async function newsChanges(
  db: Db,
  source: NewsSource,
  articles: IdentifiedArticle[],
  now: number,
): Promise<NewsChanges> {
  const keyed = keyArticles(source.id, articles).filter(({ article }) =>
    passesFilters(article, source),
  );
  const known = await itemIdsByKey(
    db,
    keyed.flatMap(({ linkKey, guidKey }) => [linkKey, guidKey ?? []].flat()),
  );
  const stored = await newsWordsOf(db, [...new Set(known.values())]);
  const foundByLink = new Set(keyed.map(({ linkKey }) => known.get(linkKey)));

  const changes: NewsChanges = { added: [], edited: [], keys: [] };
  for (const [place, { article, linkKey, guidKey }] of keyed.entries()) {
    const byGuid = guidKey ? known.get(guidKey) : undefined;
    let itemId = known.get(linkKey) ?? (foundByLink.has(byGuid) ? undefined : byGuid);
    if (itemId) {
      const item = stored.get(itemId);
      const edit = item && editOf(item, article, !known.has(linkKey));
      if (edit) changes.edited.push(edit);
    } else {
      if (!isRecent(article, now)) continue;
      const item = newItem(source.id, article, now, place);
      changes.added.push(item);
      itemId = item.id;
    }
    for (const key of [linkKey, guidKey])
      if (key && !known.has(key)) changes.keys.push({ key, itemId });
  }
  return changes;
}
