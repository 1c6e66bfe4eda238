import { REPRINT_WINDOW, storyFolder } from "@local-courses/core/rules/newsFolding";
import { positionOfKey } from "@local-courses/core/rules/newsOrder";
import type { Context } from "../../context";
import { inTransaction, type Db } from "../../models/database";
import { markChangedIf } from "../../models/marks";
import {
  newsWithin,
  saveStories,
  spanToFold,
  type FoldingRow,
  type Move,
  type Span,
} from "../../models/news/newsStories";
import { yieldToRequests } from "../../yieldToRequests";
import { revisionOf } from "../changes";

/** A due item reaches one window to its reprints, and they one more to the stories they leave. */
const REACH = 2 * REPRINT_WINDOW;

async function storiesAround(db: Db, { from, until }: Span): Promise<FoldingRow[][]> {
  const folder = storyFolder<FoldingRow & { position: number }>();
  for await (const rows of newsWithin(db, { from: from - REACH, until: until + REACH })) {
    for (const row of rows) folder.add({ ...row, position: positionOfKey(row.sortKey) });
    await yieldToRequests();
  }
  return folder.stories();
}

/**
 * The article that stands for a story and gives it its id and place: the city's release, or else
 * the earliest. Once residents have seen one, it stays, whatever joins it.
 */
function mainArticle(story: FoldingRow[], cityPressIds: Set<string>): FoldingRow {
  const [listedFirst] = story
    .filter((item) => item.id === item.storyId)
    .sort((a, b) => a.listedAt.localeCompare(b.listedAt));
  if (listedFirst) return listedFirst;
  const oldestFirst = story.toSorted((a, b) => a.sortKey.localeCompare(b.sortKey));
  return oldestFirst.find((item) => cityPressIds.has(item.publisherId)) ?? oldestFirst[0]!;
}

/** The items whose story changes. Stories that no due item touches are left as they are. */
function movesOf(stories: FoldingRow[][], cityPressIds: Set<string>): Move[] {
  const isDue = (story: FoldingRow[]): boolean => story.some(({ foldDue }) => foldDue);
  const touched = new Set(
    stories.filter(isDue).flatMap((story) => story.map((item) => item.storyId)),
  );
  return stories
    .filter((story) => isDue(story) || story.some((item) => touched.has(item.storyId)))
    .flatMap((story) => {
      const storyId = mainArticle(story, cityPressIds).id;
      return story
        .filter((item) => (item.storyId ?? item.id) !== storyId)
        .map(({ id }) => ({ id, storyId }));
    });
}

/**
 * Puts new and edited items into their stories, which also lists the new ones. The comparing holds
 * no lock: every writer of news changes its mark first, so a stale result is seen and done again.
 */
export async function foldNews(context: Context): Promise<void> {
  const { db, city, now, stopping } = context;
  const cityPressIds = new Set(
    city.news.filter(({ source }) => source === "cityPress").map(({ id }) => id),
  );
  while (!stopping.aborted) {
    const revision = await revisionOf(context, "news");
    const span = await spanToFold(db);
    if (!span || !revision) return;
    const moves = movesOf(await storiesAround(db, span), cityPressIds);
    await inTransaction(db, async (trx) => {
      if (await markChangedIf(trx, "news", revision)) await saveStories(trx, moves, now());
    });
  }
}
