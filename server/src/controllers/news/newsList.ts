import { searchWords } from "@local-courses/core/rules/newsSearch";
import type { NewsPage, NewsQuery, StaffNewsPage } from "@local-courses/core/schemas/news";
import type { Context } from "../../context";
import { inTransaction } from "../../models/database";
import { markChanged } from "../../models/marks";
import { newestNews, updateHidden } from "../../models/news/newsList";
import { notFound } from "../Refusal";

const PAGE_SIZE = 30;

async function readPage(
  context: Context,
  { cursor, limit = PAGE_SIZE, kind, publisher, q = "" }: NewsQuery,
  { withHidden }: { withHidden: boolean },
): Promise<StaffNewsPage> {
  const chosen = publisher ? publisher.split(",").map((id) => id.trim()) : undefined;
  const publishers = new Map(
    context.city.news
      .filter(({ id, source }) => (!kind || source === kind) && (!chosen || chosen.includes(id)))
      .map((source) => [source.id, source]),
  );
  const found = await newestNews(context.db, {
    publisherIds: [...publishers.keys()],
    words: searchWords(q),
    withHidden,
    before: cursor,
    limit: limit + 1,
  });
  const items = found.slice(0, limit).map((item) => {
    const { name, source } = publishers.get(item.publisherId)!;
    return { ...item, source, publisher: name, url: context.publicLink(item.url) };
  });
  return { items, nextCursor: found.length > limit ? items.at(-1)!.sortKey : null };
}

export async function listNews(context: Context, query: NewsQuery): Promise<NewsPage> {
  const { items, nextCursor } = await readPage(context, query, { withHidden: false });
  return { items: items.map(({ hidden: _hidden, ...item }) => item), nextCursor };
}

export function listNewsForStaff(context: Context, query: NewsQuery): Promise<StaffNewsPage> {
  return readPage(context, query, { withHidden: true });
}

export function setNewsHidden(context: Context, id: string, hidden: boolean): Promise<void> {
  return inTransaction(context.db, async (trx) => {
    await markChanged(trx, "news");
    if (!(await updateHidden(trx, id, hidden))) throw notFound("news item");
  });
}
