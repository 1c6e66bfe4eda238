import { toIso } from "@local-courses/core/rules/koreaTime";
import { noticesAmong } from "@local-courses/core/rules/newsNotices";
import { disruptionIn } from "@local-courses/core/rules/newsTopics";
import type { ComingNotice, NewsStory, NoticeList } from "@local-courses/core/schemas/news";
import type { Context } from "../../context";
import { batches } from "../../models/database";
import { yieldToRequests } from "../../yieldToRequests";
import { newsCatalogue, type NewsCatalogue } from "./newsCatalogue";

const found = new WeakMap<NewsCatalogue, Promise<ComingNotice[]>>();

async function findNotices(catalogue: NewsCatalogue): Promise<ComingNotice[]> {
  const { articles, stories, hiddenStoryIds, wholeStory } = catalogue;
  const disruptions: NewsStory[] = [];
  for (const batch of batches(stories)) {
    for (const story of batch) {
      const tellsOfOne = story.members.some((place) => disruptionIn(articles[place]!.headline));
      if (tellsOfOne && !hiddenStoryIds.has(story.id)) disruptions.push(wholeStory(story));
    }
    await yieldToRequests();
  }
  return noticesAmong(disruptions);
}

export async function listComingNotices(context: Context): Promise<NoticeList> {
  const catalogue = await newsCatalogue(context);
  if (!found.has(catalogue)) found.set(catalogue, findNotices(catalogue));
  const now = toIso(context.now());
  return { notices: (await found.get(catalogue)!).filter(({ until }) => until > now) };
}
