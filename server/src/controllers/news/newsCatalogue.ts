/**
 * The listed news, held in memory and read again after each change. Ninety days of a city's news are
 * a few megabytes, and this way every list and search is one rule for both databases. Loading and
 * indexing go in small steps, so that other requests are answered in between.
 */
import { toIso } from "@local-courses/core/rules/koreaTime";
import { saysMore } from "@local-courses/core/rules/newsReprints";
import { searchableText } from "@local-courses/core/rules/newsSearch";
import type { NewsItem, NewsStory } from "@local-courses/core/schemas/news";
import type { Context } from "../../context";
import { batches } from "../../models/database";
import { listedNews } from "../../models/news/newsList";
import { latestListedAt } from "../../models/news/newsStories";
import { yieldToRequests } from "../../yieldToRequests";
import { revisionOf } from "../changes";
import { textIndex, type TextIndex } from "./textIndex";

export interface CataloguedStory extends Pick<NewsStory, "id" | "sortKey" | "listedAt"> {
  /** Places in the catalogue's `articles`, oldest first. */
  members: number[];
}

export interface NewsCatalogue {
  /** Newest first, as are the stories. */
  articles: NewsItem[];
  stories: CataloguedStory[];
  hiddenStoryIds: Set<string>;
  /** The latest `listedAt` of the stories. */
  listedUntil: string;
  wholeStory(story: CataloguedStory): NewsStory;
  /** The articles' texts, numbered by their places. It is built at the first search. */
  index(): Promise<TextIndex>;
}

async function indexArticles(articles: NewsItem[]): Promise<TextIndex> {
  const index = textIndex(articles.length);
  for (const batch of batches(articles)) {
    for (const article of batch) index.add(searchableText(article));
    await yieldToRequests();
  }
  return index;
}

function assemble(
  { id, sortKey, listedAt }: CataloguedStory,
  members: NewsItem[],
  cityName: string,
): NewsStory {
  // The story's own article is missing only when its publisher has left the city file.
  const article = members.find((member) => member.id === id) ?? members[0]!;
  // Papers add the name of the city, which tells its residents nothing.
  const shown = `${cityName}시, ${article.headline}`;
  const reprints = members
    .filter((member) => member !== article)
    .map((member) => ({ ...member, saysMore: saysMore(member.headline, shown) }));
  return { id, sortKey, listedAt, article, reprints };
}

async function loadCatalogue(context: Context): Promise<NewsCatalogue> {
  const publishers = new Map(context.city.news.map((source) => [source.id, source]));
  const articles: NewsItem[] = [];
  const stories: CataloguedStory[] = [];
  const membersOf = new Map<string, number[]>();
  const hiddenStoryIds = new Set<string>();
  // Stories that are listed during the load all wait for the next: a device never sees half of them.
  const listedUntil = toIso(await latestListedAt(context.db));
  for await (const rows of listedNews(context.db)) {
    for (const { hidden, listedAt, ...item } of rows) {
      const { id, storyId, sortKey } = item;
      const members = membersOf.get(storyId) ?? [];
      membersOf.set(storyId, members);
      if (id === storyId && listedAt <= listedUntil)
        stories.push({ id, sortKey, listedAt, members });
      if (hidden) hiddenStoryIds.add(storyId);

      const publisher = publishers.get(item.publisherId);
      if (!publisher) continue;
      members.unshift(articles.length);
      const { name, source } = publisher;
      articles.push({ ...item, source, publisher: name, url: context.publicLink(item.url) });
    }
    await yieldToRequests();
  }

  const assembled = new Map<string, NewsStory>();
  let index: Promise<TextIndex> | undefined;
  return {
    articles,
    stories,
    hiddenStoryIds,
    listedUntil,
    wholeStory(story) {
      if (!assembled.has(story.id)) {
        const members = story.members.map((place) => articles[place]!);
        assembled.set(story.id, assemble(story, members, context.city.name));
      }
      return assembled.get(story.id)!;
    },
    index: () => (index ??= indexArticles(articles)),
  };
}

const latest = new WeakMap<Context, { revision?: string; catalogue: Promise<NewsCatalogue> }>();

/** The catalogue as of the last change by any process. */
export async function newsCatalogue(context: Context): Promise<NewsCatalogue> {
  const revision = await revisionOf(context, "news");
  const known = latest.get(context);
  if (known && known.revision === revision) return known.catalogue;
  const catalogue = loadCatalogue(context);
  latest.set(context, { revision, catalogue });
  catalogue.catch(() => latest.delete(context));
  return catalogue;
}
