import type { NewsQuery, StaffNewsPage } from "@local-courses/core/schemas/news";
import type { ScrapeLog, ScrapeRun } from "@local-courses/core/schemas/scrapeLog";
import { api } from "./api";
import { isPublic, queryClient } from "./queryClient";

export const STAFF_NEWS_KEY = "staffNews";

export async function fetchScrapeLog(status?: ScrapeRun["status"]): Promise<ScrapeLog> {
  return (await api.get<ScrapeLog>("/admin/scrape-runs", { params: { status } })).data;
}

export async function readSourcesNow(): Promise<void> {
  await api.post("/admin/scrape-runs");
}

export async function fetchStaffNews(params: NewsQuery): Promise<StaffNewsPage> {
  return (await api.get<StaffNewsPage>("/admin/news", { params })).data;
}

export async function setNewsHidden(id: string, hidden: boolean): Promise<void> {
  await api.put(`/admin/news/${id}/hidden`, { hidden });
  void queryClient.invalidateQueries({ predicate: isPublic });
  await queryClient.invalidateQueries({ queryKey: [STAFF_NEWS_KEY] });
}
