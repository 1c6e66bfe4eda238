import type { Published } from "@local-courses/core/rules/newsOrder";
import type { NewsSource } from "../../config/newsSource";

/** One story as its source lists it. */
export interface Story {
  headline: string;
  url: string;
  summary: string | null;
  /** The description before it was cut, for the source's word filters. It is never stored. */
  description: string;
  published: Published | null;
  /** What the source calls the story apart from its link. Sources repeat these, so it is a hint. */
  guid: string | null;
}

export interface StoryList {
  stories: Story[];
  warnings: string[];
}

export type BoardHints = Pick<NewsSource, "linkTemplate" | "pageParameter" | "selectors">;

/** Longer addresses are dropped with their stories. */
export const LINK_LIMIT = 2000;
