import { toIso } from "@local-courses/core/rules/koreaTime";
import iconv from "iconv-lite";
import type { NewsSource } from "../../../config/newsSource";
import { dayAndTime } from "../calendar/days";
import { findStory, storiesAt, type SampleStory } from "../calendar/stories";
import { markup } from "../../../markup";
import type { Platform, SiteReply } from "../site";
import { articlePage } from "./article";

const ARTICLE = "news/articleView.html";
const link = (paper: NewsSource, { id }: SampleStory): string =>
  new URL(`/sample/${paper.id}/${ARTICLE}?idxno=${id}`, paper.url).href;

/** As the commonest Korean newspaper system writes it: dates have no zone. */
function rss(paper: NewsSource, stories: SampleStory[], encoding: string): SiteReply {
  const items = stories.map(
    (story) => markup`<item>
<title>${story.headline}</title>
<link>${link(paper, story)}</link>
<description>${markup`${story.lead}`.text}</description>
<pubDate>${dayAndTime(story.publishedAt)}:00</pubDate>
</item>`,
  );
  const feed = markup`<?xml version="1.0" encoding="${encoding}"?>
<rss version="2.0"><channel>
<title>${paper.name}</title><link>${paper.url}</link><description>전체 기사</description>
${items}
</channel></rss>`;
  return { type: "application/xml", body: iconv.encode(feed.text, encoding) };
}

function atom(paper: NewsSource, stories: SampleStory[]): SiteReply {
  const entries = stories.map(
    (story) => markup`<entry>
<id>${link(paper, story)}</id>
<title>${story.headline}</title>
<link href="${link(paper, story)}"/>
<summary>${story.lead}</summary>
<updated>${toIso(story.publishedAt)}</updated>
</entry>`,
  );
  const feed = markup`<?xml version="1.0" encoding="utf-8"?>
<feed xmlns="http://www.w3.org/2005/Atom">
<id>${paper.url}</id><title>${paper.name}</title><author><name>${paper.name}</name></author>
<updated>${toIso(stories[0]!.publishedAt)}</updated>
${entries}
</feed>`;
  return { type: "application/atom+xml", body: feed.text };
}

const ENCODINGS: Record<string, string> = { town: "EUC-KR" };

export const newspaperSite: Platform<NewsSource> = (paper, { path, params, now }) => {
  if (path === "feed.atom") return atom(paper, storiesAt(paper.id, now));
  if (path === "rss/allArticle.xml") {
    return rss(paper, storiesAt(paper.id, now), ENCODINGS[paper.id] ?? "UTF-8");
  }
  if (path !== ARTICLE) return undefined;
  const story = findStory(paper.id, params.get("idxno"), now);
  return story && articlePage(paper.name, story, dayAndTime(story.publishedAt));
};
