import type { Course, CourseDetail } from "@local-courses/core/schemas/course";
import type { ScrapeRun } from "@local-courses/core/schemas/scrapeLog";
import { sweep, type SweepOptions } from "../controllers/sources/sweep";
import { paged } from "../sample/sites/layout";
import { tableOf } from "./cannedSource";
import { at } from "./fixedRecords";
import { serverReading } from "./libraryForTest";
import { siteForTest } from "./siteForTest";
import type { TestServer, TestServerOptions } from "./testServer";

/** A row's cells by their headings. With `no` its title is a link, and `page` is what that shows. */
export interface Row {
  cells: Record<string, string>;
  no?: number;
  page?: Record<string, string>;
}

export interface EditableSite {
  rows: Row[];
  /** Whether the course's page fails. */
  isDown(no: number): boolean;
  server: TestServer;
  /** Sets the clock to a time in Korea, and reads the site as `scrape` does. */
  readAt(time: string, options?: SweepOptions): Promise<ScrapeRun & { pagesRead: number[] }>;
  /** What the API lists, by title. */
  listed(): Promise<Course[]>;
  detail(id: string): Promise<CourseDetail>;
}

function listPage(all: Row[], params: URLSearchParams): string {
  const { rows, pager } = paged(all, params, "pageIndex");
  const body = rows.map(({ cells, no }) =>
    Object.values(cells).map((text, column) =>
      column === 0 && no ? `<a href="/view?lectureNo=${no}">${text}</a>` : text,
    ),
  );
  return tableOf(Object.keys(all[0]!.cells), ...body) + pager.text;
}

const coursePage = ({ page }: Row): string =>
  `<table>${Object.entries({ 수강료: "무료", 교육시간: "화 10:00~12:00", ...page })
    .map(([label, value]) => `<tr><th>${label}</th><td>${value}</td></tr>`)
    .join("")}</table>`;

/** A loopback site of any columns, ten rows to a page, and a server that has yet to read it. */
export async function editableSite(
  rows: Row[],
  options?: TestServerOptions,
): Promise<EditableSite> {
  const loopback = await siteForTest(({ url }, response) => {
    if (url.pathname === "/list") return listPage(site.rows, url.searchParams);
    const row = site.rows.find(({ no }) => `${no}` === url.searchParams.get("lectureNo"));
    return row && !site.isDown(row.no!) ? coursePage(row) : response.writeHead(404).end();
  });
  const url = `${loopback.url}/list`;
  const institution = { id: "central", name: "중앙도서관", kind: "library" as const, url };
  const server = await serverReading([{ institution }], options);
  const site: EditableSite = {
    rows,
    isDown: () => false,
    server,
    async readAt(time, sweepOptions) {
      server.clock.now = at(time);
      loopback.requests.length = 0;
      const [run] = await sweep(server.context, { force: true, ...sweepOptions });
      const pagesRead = loopback.requests.flatMap(
        (request) => Number(request.url.searchParams.get("lectureNo")) || [],
      );
      return { ...run!, pagesRead };
    },
    async listed() {
      const courses: Course[] = (await server.call("GET", "/api/courses")).body.courses;
      return courses.sort((a, b) => a.title.localeCompare(b.title, "ko", { numeric: true }));
    },
    detail: async (id) => (await server.call("GET", `/api/courses/${id}`)).body,
  };
  return site;
}
