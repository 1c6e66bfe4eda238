import type { NewsQuery, StaffNewsPage } from "@local-courses/core/schemas/news";
import type { HeldRemoval, ScrapeLog, ScrapeRun } from "@local-courses/core/schemas/scrapeLog";
import { call } from "./call";
import { isPublic, queryClient } from "./queryClient";

export const STAFF_NEWS_KEY = "staffNews";
export const SCRAPE_LOG_KEY = "scrapeLog";

export const fetchScrapeLog = (status?: ScrapeRun["status"]): Promise<ScrapeLog> =>
  call("GET /admin/scrape-runs", { query: { status } });

export async function readSourcesNow(): Promise<void> {
  await call("POST /admin/scrape-runs");
}

export async function confirmRemoval({ sourceId, count }: HeldRemoval): Promise<void> {
  await call("POST /admin/confirmed-removals", { body: { sourceId, count } });
  await queryClient.invalidateQueries({ queryKey: [SCRAPE_LOG_KEY] });
}

export const fetchStaffNews = (query: NewsQuery): Promise<StaffNewsPage> =>
  call("GET /admin/news", { query });

export async function setNewsHidden(id: string, hidden: boolean): Promise<void> {
  await call("PUT /admin/news/{id}/hidden", { path: { id }, body: { hidden } });
  void queryClient.invalidateQueries({ predicate: isPublic });
  await queryClient.invalidateQueries({ queryKey: [STAFF_NEWS_KEY] });
}
