import { koreaDay } from "@local-courses/core/rules/koreaTime";
import type { NewsStory } from "@local-courses/core/schemas/news";
import type { CardEdges } from "../../components/layout/CardRow";

export type NewsRow = { key: string } & (
  | { type: "top" | "end" | "filler" }
  | { type: "day"; day: string }
  | ({ type: "story"; story: NewsStory } & CardEdges)
);

/** The stories as one flat list, a card to a day. */
export function newsRows(stories: NewsStory[]): NewsRow[] {
  const days = stories.map(({ article }) => koreaDay(Date.parse(article.publishedAt)));
  const rows: NewsRow[] = [{ type: "top", key: "top" }];
  for (const [index, story] of stories.entries()) {
    const day = days[index]!;
    const [first, last] = [day !== days[index - 1], day !== days[index + 1]];
    if (first) rows.push({ type: "day", key: day, day });
    rows.push({ type: "story", key: story.id, story, first, last });
  }
  // The list holds its place by key, and must not follow its end down as older stories load.
  return [...rows, { type: "end", key: `end ${stories.length}` }];
}
