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
import type { IdentifiedStory } from "../../scraper/news/readNews";
import type { Story } from "../../scraper/news/story";
import { keyStories } from "./storyKeys";

export interface NewsChanges {
  added: NewNews[];
  edited: NewsWords[];
  keys: NewsKey[];
}

export const isRecent = ({ published }: Story, now: number): boolean =>
  feedPosition(settlePublished(published, now), now) >= now - NEWS_KEPT;

/** Spacing counts here, unlike in a search: 축하 남긴 does not mention 하남. */
export function passesFilters(story: Story, { include = [], exclude = [] }: NewsSource): boolean {
  if (include.length + exclude.length === 0) return true;
  const plain = (text: string): string => text.normalize("NFKC").toLowerCase();
  const text = plain(`${story.headline}\n${story.description}`);
  const mentions = (word: string): boolean => text.includes(plain(word));
  return (include.length === 0 || include.some(mentions)) && !exclude.some(mentions);
}

function newItem(publisherId: string, story: Story, firstSeen: number, place: number): NewNews {
  const id = randomUUID();
  const published = settlePublished(story.published, firstSeen);
  return {
    id,
    publisherId,
    headline: story.headline,
    summary: story.summary,
    url: story.url,
    publishedAt: toIso(published.at),
    hasTime: published.hasTime,
    firstSeenAt: toIso(firstSeen),
    sortKey: newsSortKey({ id, published, firstSeen, place }),
    storyId: null,
    hidden: false,
    leadDue: story.summary === null,
  };
}

/** The item as the source has it now, or null if nothing differs. Its date and place never change. */
function editOf(stored: NewsWords, story: Story, hasMoved: boolean): NewsWords | null {
  const isNowSecure = stored.url.startsWith("http:") && story.url.startsWith("https:");
  const url = hasMoved || isNowSecure ? story.url : stored.url;
  const summary = story.summary ?? stored.summary;
  const isSame =
    story.headline === stored.headline && summary === stored.summary && url === stored.url;
  return isSame ? null : { id: stored.id, headline: story.headline, summary, url };
}

/** Compares what a source lists with what is stored. Nothing is removed for being absent. */
export async function newsChanges(
  db: Db,
  source: NewsSource,
  stories: IdentifiedStory[],
  now: number,
): Promise<NewsChanges> {
  const keyed = keyStories(source.id, stories).filter(({ story }) => passesFilters(story, source));
  const known = await itemIdsByKey(
    db,
    keyed.flatMap(({ linkKey, guidKey }) => [linkKey, guidKey ?? []].flat()),
  );
  const stored = await newsWordsOf(db, [...new Set(known.values())]);
  const foundByLink = new Set(keyed.map(({ linkKey }) => known.get(linkKey)));

  const changes: NewsChanges = { added: [], edited: [], keys: [] };
  for (const [place, { story, linkKey, guidKey }] of keyed.entries()) {
    const byGuid = guidKey ? known.get(guidKey) : undefined;
    let itemId = known.get(linkKey) ?? (foundByLink.has(byGuid) ? undefined : byGuid);
    if (itemId) {
      const item = stored.get(itemId);
      const edit = item && editOf(item, story, !known.has(linkKey));
      if (edit) changes.edited.push(edit);
    } else {
      if (!isRecent(story, now)) continue;
      const item = newItem(source.id, story, now, place);
      changes.added.push(item);
      itemId = item.id;
    }
    for (const key of [linkKey, guidKey])
      if (key && !known.has(key)) changes.keys.push({ key, itemId });
  }
  return changes;
}
