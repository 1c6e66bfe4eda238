import { detectFeed, parseFeed, type AnyFeed, type AtomFeed } from "feedsmith";
import { yieldToRequests } from "../../yieldToRequests";
import type { Page } from "../fetching/page";
import { resolveLink } from "../html/links";
import { SourceFailure } from "../SourceFailure";
import { LINK_LIMIT, type Article, type ArticleList } from "./article";
import { readArticleDate } from "./articleDate";
import { cleanHeadline, descriptionLines } from "./articleText";
import { summarise } from "./summary";

const MAX_ITEMS = 5000;
const ITEMS_PER_TURN = 100;
const ENTITY_OF_ENTITIES = /<!ENTITY\s[^>&]{1,200}&\w+;/;

/** An item's fields in any format, each with its spellings in order of trust. */
interface Entry {
  title?: string;
  links: (string | undefined)[];
  base?: string;
  guid?: string;
  dates: (string | undefined)[];
  descriptions: (string | undefined)[];
}

function atomEntry(entry: AtomFeed.Entry<string>, feedBase?: string): Entry {
  const pages = entry.links?.filter(({ rel = "alternate" }) => rel === "alternate") ?? [];
  return {
    title: entry.title?.value,
    links: [(pages.find(({ type }) => type?.includes("html")) ?? pages[0])?.href],
    base: entry.xml?.base ?? feedBase,
    guid: entry.id,
    dates: [entry.published, entry.updated, entry.dc?.dates?.[0]],
    descriptions: [entry.summary?.value, entry.content?.value],
  };
}

function entriesOf({ format, feed }: AnyFeed): Entry[] {
  if (format === "json") throw new SourceFailure("unrecognised", "JSON feeds are not read");
  if (format === "atom")
    return feed.entries?.map((entry) => atomEntry(entry, feed.xml?.base)) ?? [];
  return (feed.items ?? []).map((item) => {
    const guid = "guid" in item ? item.guid : undefined;
    const permalink = guid?.isPermaLink !== false && /^https?:/.test(guid?.value ?? "");
    const atom = atomEntry(item.atom ?? {});
    return {
      title: item.title ?? item.dc?.titles?.[0],
      links: [item.feedburner?.origLink, item.link, ...atom.links, permalink ? guid?.value : ""],
      guid: guid?.value,
      dates: ["pubDate" in item ? item.pubDate : "", item.dc?.dates?.[0], ...atom.dates],
      descriptions: [item.description, item.content?.encoded, item.dc?.descriptions?.[0]],
    };
  });
}

function firstOf<Value>(
  spellings: (string | undefined)[],
  read: (spelling: string) => Value | null,
): Value | null {
  for (const spelling of spellings) {
    const value = spelling ? read(spelling) : null;
    if (value) return value;
  }
  return null;
}

function toArticle(entry: Entry, feedUrl: string, now: number): Article | null {
  const headline = cleanHeadline(entry.title ?? "");
  const base = resolveLink(entry.base, feedUrl) ?? feedUrl;
  const url = firstOf(entry.links, (link) =>
    resolveLink(link.replace(/&(amp;)+/g, "&").replace(/^www\./, "//www."), base),
  );
  if (!headline || !url || url.length > LINK_LIMIT) return null;
  const text = firstOf(entry.descriptions, (description) => {
    const lines = descriptionLines(description);
    const summary = summarise(lines, headline);
    return summary ? { summary, description: lines.join(" ") } : null;
  });
  return {
    headline,
    url,
    ...(text ?? { summary: null, description: "" }),
    published: firstOf(entry.dates, (date) => readArticleDate(date, now)),
    guid: entry.guid ?? null,
  };
}

function parse(text: string): AnyFeed {
  if (ENTITY_OF_ENTITIES.test(text)) {
    throw new SourceFailure("tooLarge", "The feed defines entities that expand into one another");
  }
  try {
    return parseFeed(text);
  } catch (error) {
    const { message } = ((error as Error).cause ?? error) as Error;
    throw new SourceFailure("unrecognised", `The feed is malformed: ${message.slice(0, 100)}`);
  }
}

export const isFeed = ({ text }: Page): boolean =>
  !/^\s*<(!doctype )?html/i.test(text) && Boolean(detectFeed(text));

/** Reads RSS 2.0, RSS 1.0 or Atom. */
export async function readFeed(page: Page, now: number): Promise<ArticleList> {
  const entries = entriesOf(parse(page.text));
  if (entries.length > MAX_ITEMS) {
    throw new SourceFailure("tooLarge", `The feed has more than ${MAX_ITEMS} items`);
  }
  const articles: Article[] = [];
  for (const [index, entry] of entries.entries()) {
    if (index % ITEMS_PER_TURN === 0) await yieldToRequests();
    const article = toArticle(entry, page.url, now);
    if (article) articles.push(article);
  }
  const skipped = entries.length - articles.length;
  if (skipped === 0) return { articles, warnings: [] };
  const fault = `${skipped} of ${entries.length} items have no headline or no http(s) link`;
  if (articles.length === 0) throw new SourceFailure("unrecognised", fault);
  return { articles, warnings: [fault] };
}
