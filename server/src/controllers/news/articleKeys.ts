import { hash } from "node:crypto";
import type { IdentifiedStory } from "../../scraper/news/readNews";

export const digestOf = (...parts: unknown[]): string =>
  hash("sha256", JSON.stringify(parts), "base64url").slice(0, 22);

export const linkKeyOf = (publisherId: string, { identity }: IdentifiedStory): string =>
  digestOf(publisherId, identity);

export interface KeyedStory {
  story: IdentifiedStory;
  linkKey: string;
  /** Recognises the story after its link has changed for good. */
  guidKey: string | null;
}

/** Feeds reuse guids, so one counts only if it is unique here, and with its time or its headline. */
export function keyStories(publisherId: string, stories: IdentifiedStory[]): KeyedStory[] {
  const uses = new Map<string | null, number>();
  for (const { guid } of stories) uses.set(guid, (uses.get(guid) ?? 0) + 1);
  return stories.map((story) => {
    const { guid, published, headline } = story;
    const witness = published?.hasTime ? published.at : headline;
    return {
      story,
      linkKey: linkKeyOf(publisherId, story),
      guidKey: guid && uses.get(guid) === 1 ? digestOf(publisherId, guid, witness) : null,
    };
  });
}
