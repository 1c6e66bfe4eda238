import { SECOND } from "@local-courses/core/rules/koreaTime";
import type { Correction, StaffCourse } from "@local-courses/core/schemas/correction";
import type { SourceReport } from "@local-courses/core/schemas/overview";
import type { NewsQuery, StaffNewsPage } from "@local-courses/core/schemas/news";
import type { HeldRemoval, ScrapeLog, ScrapeRun } from "@local-courses/core/schemas/scrapeLog";
import { queryOptions } from "@tanstack/react-query";
import { call } from "./call";
import { isPublic, queryClient } from "./queryClient";

export const STAFF_NEWS_KEY = "staffNews";
export const SCRAPE_LOG_KEY = "scrapeLog";
export const STAFF_COURSES_KEY = "staffCourses";

export const overviewQuery = queryOptions({
  queryKey: ["overview"],
  queryFn: () => call("GET /admin/overview"),
  staleTime: 0,
  refetchInterval: ({ state }) =>
    state.data?.sources.some(({ reading }) => reading) ? 2 * SECOND : 30 * SECOND,
});

export async function readSourceAgain({ topic, id }: SourceReport): Promise<void> {
  await call("POST /admin/sources/{topic}/{id}/reads", { path: { topic, id } });
  await queryClient.invalidateQueries({ queryKey: overviewQuery.queryKey });
}

export const fetchStaffCourses = async (q?: string): Promise<StaffCourse[]> =>
  (await call("GET /admin/courses", { query: { q } })).courses;

export const fetchStaffCourse = (id: string): Promise<StaffCourse> =>
  call("GET /admin/courses/{id}", { path: { id } });

export async function correctCourse(id: string, body: Correction): Promise<void> {
  await call("PUT /admin/courses/{id}/correction", { path: { id }, body });
  // A course shows in lists, follows, posts and Admin.
  void queryClient.invalidateQueries();
}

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
