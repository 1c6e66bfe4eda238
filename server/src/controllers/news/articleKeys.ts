import { hash } from "node:crypto";
import type { IdentifiedArticle } from "../../scraper/news/readNews";

export const digestOf = (...parts: unknown[]): string =>
  hash("sha256", JSON.stringify(parts), "base64url").slice(0, 22);

export const linkKeyOf = (publisherId: string, { identity }: IdentifiedArticle): string =>
  digestOf(publisherId, identity);

export interface KeyedArticle {
  article: IdentifiedArticle;
  linkKey: string;
  /** Recognises the article after its link has changed for good. */
  guidKey: string | null;
}

/** Feeds reuse guids, so one counts only if it is unique here, and with its time or its headline. */
export function keyArticles(publisherId: string, articles: IdentifiedArticle[]): KeyedArticle[] {
  const uses = new Map<string | null, number>();
  for (const { guid } of articles) uses.set(guid, (uses.get(guid) ?? 0) + 1);
  return articles.map((article) => {
    const { guid, published, headline } = article;
    const witness = published?.hasTime ? published.at : headline;
    return {
      article,
      linkKey: linkKeyOf(publisherId, article),
      guidKey: guid && uses.get(guid) === 1 ? digestOf(publisherId, guid, witness) : null,
    };
  });
}
