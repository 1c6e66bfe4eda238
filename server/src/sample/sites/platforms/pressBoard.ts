import { koreaDay } from "@local-courses/core/rules/koreaTime";
import type { NewsSource } from "../../../config/newsSource";
import { findStory, noticeAt, storiesAt, type SampleStory } from "../calendar/stories";
import { page, paged } from "../layout";
import { markup, type Markup } from "../../../markup";
import type { Platform } from "../site";
import { articlePage } from "./article";

function card(story: SampleStory, params: URLSearchParams, pinned = false): Markup {
  const query = new URLSearchParams(params);
  query.set("nttNo", String(story.id));
  // Some cards have no lead, which is then only on the article's page.
  const lead = pinned || story.id % 7 === 0 ? "" : markup`<p>${story.lead}</p>`;
  return markup`<div class="cont_area"><a href="./selectBbsNttView.do?${query.toString()}">
${pinned ? markup`<em class="notice">공지</em>` : ""}<span class="post_title">${story.headline}</span>
${lead}<span class="post_data">${koreaDay(story.publishedAt)}</span>
</a></div>`;
}

/** Paged cards that give the day but not the time, under a pinned notice. */
export const pressBoardSite: Platform<NewsSource> = (board, { path, params, now }) => {
  if (path === "selectBbsNttList.do") {
    const { rows, pager } = paged(storiesAt(board.id, now), params, "pageIndex");
    const cards = [card(noticeAt(now), params, true), ...rows.map((story) => card(story, params))];
    return page(board.name, "보도자료", markup`<div class="list_box">${cards}</div>${pager}`);
  }
  if (path !== "selectBbsNttView.do") return undefined;
  const story = findStory(board.id, params.get("nttNo"), now);
  return story && articlePage(board.name, story, koreaDay(story.publishedAt));
};
