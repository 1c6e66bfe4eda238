import { HOUR, MINUTE } from "@local-courses/core/rules/koreaTime";
import type { NewsSource } from "../../config/newsSource";
import type { Context } from "../../context";
import type { Db } from "../../models/database";
import { markChanged } from "../../models/marks";
import { insertNews, markLeadsRead, updateNewsWords } from "../../models/news/newsItems";
import { insertNewsKeys } from "../../models/news/newsKeys";
import type { SourceTask } from "../sources/sourceRun";
import { newsChanges, passesFilters } from "./newsChanges";
import type { Leads } from "./newsLeads";

const USUAL_MINUTES = 30;
const WHILE_LEADS_WAIT = 3 * MINUTE;

/** Never longer than two hours, since a regional paper's feed rolls over within a few. */
const retryDelay = (failures: number): number =>
  Math.min(10 * MINUTE * 2 ** (failures - 1), 2 * HOUR);

async function store(trx: Db, { changes, readIds }: Leads): Promise<void> {
  // First, because the mark's row is also the lock on which writers of news take turns.
  if (changes.added.length + changes.edited.length + readIds.length > 0) {
    await markChanged(trx, "news");
  }
  await insertNews(trx, changes.added);
  await insertNewsKeys(trx, changes.keys);
  await updateNewsWords(trx, changes.edited);
  await markLeadsRead(trx, readIds);
}

function newsTask(context: Context, source: NewsSource): SourceTask {
  const { id, name, url, everyMinutes = USUAL_MINUTES } = source;
  const interval = everyMinutes * MINUTE;
  return {
    topic: "news",
    id,
    name,
    url,
    interval,
    retryDelay,
    async read(start) {
      // Loaded here for the same reason as the course readers.
      const { collectArticles } = await import("./collectArticles");
      const { readLeads } = await import("./newsLeads");
      const fetchPage = context.fetcher.open(source);
      const { articles, warnings, memory } = await collectArticles(
        context,
        source,
        fetchPage,
        start,
      );
      // The lease makes this the source's only writer, so the changes still hold when stored.
      const changes = await newsChanges(context.db, source, articles, context.now());
      const leads = await readLeads(context, id, fetchPage, changes);
      return async (trx) => {
        await store(trx, leads);
        return {
          found: memory.found,
          added: leads.changes.added.length,
          changed: leads.changes.edited.length,
          removed: 0,
          warnings: [...warnings, ...leads.warnings],
          memory,
          nextRunAt: leads.moreWaiting
            ? context.now() + WHILE_LEADS_WAIT
            : start.startedAt + interval,
        };
      };
    },
    async check() {
      const { readNews } = await import("../../scraper/news/readNews");
      const fetchPage = context.fetcher.open(source);
      const page = await fetchPage({ url });
      const { articles, warnings } = await readNews(page, source, context.now(), { fetchPage });
      return {
        found: articles.filter((article) => passesFilters(article, source)).length,
        warnings,
      };
    },
  };
}

export function newsTasks(context: Context): SourceTask[] {
  return context.city.news.map((source) => newsTask(context, source));
}
