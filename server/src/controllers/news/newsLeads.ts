import type { Context } from "../../context";
import { newsAwaitingLead, type NewsWords } from "../../models/news/newsItems";
import type { FetchPage } from "../../scraper/fetching/page";
import { readArticleLead } from "../../scraper/news/articleLead";
import { failureReason } from "../sources/sourceRun";
import type { NewsChanges } from "./newsChanges";

/** Keeps a first import from holding its articles back for the sake of their summaries. */
const ARTICLES_PER_RUN = 30;
const FAILURES_PER_RUN = 3;

export interface Leads {
  /** The source's changes, with the summaries that were found. */
  changes: NewsChanges;
  /** The items whose article pages were asked for, which is done once whatever comes of it. */
  readIds: string[];
  warnings: string[];
  /** Whether more article pages wait, on a site that answers. */
  moreWaiting: boolean;
}

/** Reads the article pages of new items that came with no summary, and then of earlier ones. */
export async function readLeads(
  context: Context,
  publisherId: string,
  fetchPage: FetchPage,
  changes: NewsChanges,
): Promise<Leads> {
  const editedIds = new Set(changes.edited.map(({ id }) => id));
  const earlier = (await newsAwaitingLead(context.db, publisherId, ARTICLES_PER_RUN + 1)).filter(
    ({ id }) => !editedIds.has(id),
  );
  const waiting: NewsWords[] = [...changes.added.filter((item) => item.leadDue), ...earlier];

  const leads = new Map<string, string | null>();
  const warnings: string[] = [];
  for (const { id, url, headline } of waiting.slice(0, ARTICLES_PER_RUN)) {
    if (warnings.length === FAILURES_PER_RUN) break;
    try {
      leads.set(id, readArticleLead((await fetchPage({ url })).text, headline));
    } catch (error) {
      context.stopping.throwIfAborted();
      leads.set(id, null);
      warnings.push(`No summary for "${headline}": ${failureReason(context, error)}`);
    }
  }

  const withLead = <Item extends NewsWords>(item: Item): Item => ({
    ...item,
    summary: leads.get(item.id) ?? item.summary,
  });
  return {
    changes: {
      ...changes,
      added: changes.added.map(withLead),
      edited: [...changes.edited, ...earlier.filter(({ id }) => leads.get(id)).map(withLead)],
    },
    readIds: [...leads.keys()],
    warnings,
    moreWaiting: waiting.length > leads.size && warnings.length < FAILURES_PER_RUN,
  };
}
