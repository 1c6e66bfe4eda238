import { randomUUID } from "node:crypto";
import { HOUR, toIso } from "@local-courses/core/rules/koreaTime";
import { newsSortKey } from "@local-courses/core/rules/newsOrder";
import { batches } from "../models/database";
import { markChanged } from "../models/marks";
import { insertNews } from "../models/news/newsItems";
import { latestListedAt } from "../models/news/newsStories";
import type { StoredNews } from "../models/news/tables";
import type { TestServer } from "./testServer";

/**
 * Stores news items, by default the city's releases of an hour ago. Items of one instant are listed
 * in the order given, and an item whose `storyId` is another's `id` is its reprint.
 */
export async function addNews(
  server: TestServer,
  ...overrides: Partial<StoredNews>[]
): Promise<StoredNews[]> {
  const items = overrides.map((given, place): StoredNews => {
    const { id = randomUUID(), publishedAt = toIso(server.clock.now - HOUR) } = given;
    const { hasTime = true, firstSeenAt = toIso(server.clock.now) } = given;
    const published = { at: Date.parse(publishedAt), hasTime };
    return {
      id,
      publisherId: "press",
      headline: "한빛시, 겨울철 도로 제설 대책 가동",
      summary: "한빛시가 3월까지 제설 상황실을 24시간 운영한다.",
      url: `http://127.0.0.1:9/news/${id}`,
      publishedAt,
      hasTime,
      firstSeenAt,
      storyId: id,
      sortKey: newsSortKey({ id, published, firstSeen: Date.parse(firstSeenAt), place }),
      hidden: false,
      ...given,
    };
  });
  // Like a sweep, each call lists its stories later than the last, though the clock stands still.
  const latest = await latestListedAt(server.context.db);
  await insertNews(server.context.db, items);
  const tied = items.filter(({ firstSeenAt }) => firstSeenAt === toIso(server.clock.now));
  for (const batch of latest >= server.clock.now ? batches(tied) : []) {
    await server.context.db
      .updateTable("newsItems")
      .set({ listedAt: toIso(latest + 1) })
      .where(
        "id",
        "in",
        batch.map(({ id }) => id),
      )
      .execute();
  }
  await markChanged(server.context.db, "news");
  return items;
}
