import { koreaDay } from "@local-courses/core/rules/koreaTime";
import type { Story } from "@local-courses/core/rules/newsStories";

export type NewsRow = { key: string } & (
  | { type: "notes" | "readLine" | "end" | "filler" }
  | { type: "day"; day: string }
  | { type: "story"; story: Story }
);

/**
 * The stories as one flat list. The list holds its place by key, so a new `round` lets go of it.
 * The first row never changes, which keeps the search box in view while the results do.
 */
export function newsRows(stories: Story[], readUpTo: string, round: number): NewsRow[] {
  const rows: NewsRow[] = [{ type: "notes", key: "notes" }];
  const firstOld = stories.findIndex(({ face }) => face.sortKey <= readUpTo);
  let lastDay: string | undefined;
  stories.forEach((story, index) => {
    if (index === firstOld && index > 0) rows.push({ type: "readLine", key: `${round} line` });
    const day = koreaDay(Date.parse(story.face.publishedAt));
    if (day !== lastDay) rows.push({ type: "day", key: `${round} ${day}`, day });
    lastDay = day;
    rows.push({ type: "story", key: `${round} ${story.id}`, story });
  });
  return [...rows, { type: "end", key: `${round} end ${stories.length}` }];
}
