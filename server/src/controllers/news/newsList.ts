import { searchWords } from "@local-courses/core/rules/newsSearch";
import { isAbout } from "@local-courses/core/rules/newsTopics";
import { isBeyond } from "@local-courses/core/rules/newsUnread";
import type {
  NewsItem,
  NewsPage,
  NewsQuery,
  StaffNewsPage,
  StoryPage,
  StoryQuery,
} from "@local-courses/core/schemas/news";
import pLimit from "p-limit";
import type { Context } from "../../context";
import { inTransaction } from "../../models/database";
import { markChanged } from "../../models/marks";
import { updateStoryHidden } from "../../models/news/newsList";
import { yieldToRequests } from "../../yieldToRequests";
import { notFound } from "../Refusal";
import { newsCatalogue, type CataloguedStory, type NewsCatalogue } from "./newsCatalogue";

const PAGE_SIZE = 30;

/** One search to a turn of the event loop: however many wait, other requests pass between them. */
const oneSearchAtATime = pLimit(1);

interface Selection extends NewsCatalogue {
  /** Whether the article at this place in `articles` meets the query's filters. */
  passes(place: number): boolean;
}

async function search(catalogue: NewsCatalogue, q = ""): Promise<Selection["passes"]> {
  const words = searchWords(q);
  if (words.length === 0) return () => true;
  const index = await catalogue.index();
  await oneSearchAtATime(() => yieldToRequests());
  return index.holding(words);
}

async function select(context: Context, query: StoryQuery): Promise<Selection> {
  const catalogue = await newsCatalogue(context);
  const holdsWords = await search(catalogue, query.q);
  const chosen = query.publisher ? query.publisher.split(",").map((id) => id.trim()) : undefined;
  const isFromChosen = ({ source, publisherId }: NewsItem): boolean =>
    (!query.kind || source === query.kind) && (!chosen || chosen.includes(publisherId));
  return {
    ...catalogue,
    passes: (place) =>
      holdsWords(place) &&
      isFromChosen(catalogue.articles[place]!) &&
      (!query.topic || isAbout(catalogue.articles[place]!, query.topic)),
  };
}

function pageOf<Entry extends { sortKey: string }>(
  entries: Entry[],
  { cursor, limit = PAGE_SIZE }: NewsQuery,
  isWanted: (entry: Entry, place: number) => boolean,
): { found: Entry[]; nextCursor: string | null } {
  const found: Entry[] = [];
  const start = cursor ? entries.findIndex(({ sortKey }) => sortKey < cursor) : 0;
  for (let place = start; place >= 0 && place < entries.length; place++) {
    if (!isWanted(entries[place]!, place)) continue;
    if (found.length === limit) return { found, nextCursor: found.at(-1)!.sortKey };
    found.push(entries[place]!);
  }
  return { found, nextCursor: null };
}

export async function listArticles(context: Context, query: NewsQuery): Promise<NewsPage> {
  const { articles, hiddenStoryIds, passes } = await select(context, query);
  const { found, nextCursor } = pageOf(
    articles,
    query,
    (article, place) => passes(place) && !hiddenStoryIds.has(article.storyId),
  );
  return { items: found, nextCursor };
}

function isListedWithin(story: CataloguedStory, query: StoryQuery): boolean {
  const { listedUntil, listedAfter, orAbove = story.sortKey } = query;
  if (listedUntil && story.listedAt > listedUntil) return false;
  return !listedAfter || isBeyond(story, { firstSeenAt: listedAfter, sortKey: orAbove });
}

/** A story is listed, whole, when any of its articles meets the filters. */
export async function listStories(context: Context, query: StoryQuery): Promise<StoryPage> {
  const { stories, hiddenStoryIds, listedUntil, passes, wholeStory } = await select(context, query);
  const { found, nextCursor } = pageOf(
    stories,
    query,
    (story) =>
      isListedWithin(story, query) && story.members.some(passes) && !hiddenStoryIds.has(story.id),
  );
  return { stories: found.map(wholeStory), nextCursor, listedUntil };
}

export async function listStoriesForStaff(
  context: Context,
  query: NewsQuery,
): Promise<StaffNewsPage> {
  const { stories, hiddenStoryIds, passes, wholeStory } = await select(context, query);
  const { found, nextCursor } = pageOf(stories, query, ({ members }) => members.some(passes));
  const items = found.map(wholeStory).map(({ id, article, reprints }) => ({
    ...article,
    reprints,
    hidden: hiddenStoryIds.has(id),
  }));
  return { items, nextCursor };
}

/** Hides or shows the whole story that the article is in. */
export function setNewsHidden(context: Context, articleId: string, hidden: boolean): Promise<void> {
  return inTransaction(context.db, async (trx) => {
    await markChanged(trx, "news");
    if (!(await updateStoryHidden(trx, articleId, hidden))) throw notFound("news item");
  });
}
