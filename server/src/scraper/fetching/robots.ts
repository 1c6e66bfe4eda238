import { SECOND } from "@local-courses/core/rules/koreaTime";
import { LRUCache } from "lru-cache";
import robotsParser from "robots-parser";
import { SourceFailure } from "../SourceFailure";
import { USER_AGENT, type Reply } from "./exchange";
import { BadRedirect } from "./redirects";
import { shortAddress } from "./sameSite";

type Rules = ReturnType<typeof robotsParser>;
type Load = (url: URL) => Promise<Reply>;

/** Throws if robots.txt forbids `url`, and otherwise returns the gap that it asks for. */
export type AskRobots = (url: URL, load: Load) => Promise<{ crawlDelayMs: number }>;

/** RFC 9309: a missing file allows everything, and one that fails to load allows nothing. */
async function loadRules(url: URL, load: Load): Promise<Rules> {
  const reply = await load(url).catch((error) => {
    if (error instanceof BadRedirect) return null;
    throw error;
  });
  if (reply && (reply.status >= 500 || reply.status === 429)) {
    throw new SourceFailure(
      "serverError",
      `${url.href} answered ${reply.status}, so the site may not be read for now`,
    );
  }
  return robotsParser(url.href, reply?.body.toString() ?? "");
}

export function robotsKeeper(keptMs: number): AskRobots {
  const byOrigin = new LRUCache<string, Rules, Load>({
    max: 500,
    ttl: keptMs,
    fetchMethod: (origin, _stale, { context }) =>
      loadRules(new URL("/robots.txt", origin), context),
  });

  return async (url, load) => {
    const rules = await byOrigin.forceFetch(url.origin, { context: load });
    if (rules.isDisallowed(url.href, USER_AGENT)) {
      throw new SourceFailure("robots", `The site's robots.txt forbids ${shortAddress(url)}`);
    }
    return { crawlDelayMs: (rules.getCrawlDelay(USER_AGENT) ?? 0) * SECOND };
  };
}
