import type { ScrapeRun } from "@local-courses/core/schemas/scrapeLog";
import { onTestFinished } from "vitest";
import { sweep } from "../controllers/sources/sweep";
import { coursesOf } from "../models/courses/courses";
import type { StoredCourse } from "../models/courses/tables";
import { startCourseSite, type CourseSite } from "./courseSite";
import { fetcherForTest } from "./fetcherForTest";
import { serverForTest } from "./serverForTest";
import type { TestServer, TestServerOptions } from "./testServer";

export async function courseSiteForTest(id: string, count: number): Promise<CourseSite> {
  const site = await startCourseSite(id, count);
  onTestFinished(() => site.close());
  return site;
}

/** A server whose only sources are `sites`, and which retries them with hardly a wait. */
export async function serverReading(
  sites: Pick<CourseSite, "institution">[],
  options?: TestServerOptions,
): Promise<TestServer> {
  const city = { institutions: sites.map((site) => site.institution), news: [] };
  const server = await serverForTest({ ...options, city });
  server.context.fetcher = fetcherForTest({ signal: server.context.stopping });
  return server;
}

export interface TestLibrary {
  site: CourseSite;
  server: TestServer;
  /** Moves the clock on, and runs the scheduled sweep. Undefined when the library was not due. */
  readAfter(wait: number): Promise<ScrapeRun | undefined>;
  /** In the order of the site's ids. */
  stored(): Promise<StoredCourse[]>;
}

/** One library and a server that has read it once. */
export async function libraryForTest(count: number): Promise<TestLibrary> {
  const site = await courseSiteForTest("central", count);
  const server = await serverReading([site]);
  await sweep(server.context);
  return {
    site,
    server,
    async readAfter(wait) {
      server.clock.now += wait;
      return (await sweep(server.context))[0];
    },
    stored: async () =>
      (await coursesOf(server.context.db, "central")).sort((a, b) =>
        a.externalId.localeCompare(b.externalId, "en", { numeric: true }),
      ),
  };
}
