import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { previewCourses } from "../controllers/preview/previewCourses";
import { previewNews } from "../controllers/preview/previewNews";
import { MAINTENANCE_PAGE, tableOf } from "../testing/cannedSource";
import { fetcherForTest } from "../testing/fetcherForTest";
import { folderForTest } from "../testing/folderForTest";
import { rssFeed } from "../testing/newsPages";
import { runCli } from "../testing/runCli";
import { siteForTest } from "../testing/siteForTest";

function saved(text) {
  const path = join(folderForTest(), "page.html");
  writeFileSync(path, text);
  return path;
}

describe.each([
  {
    topic: "courses",
    page: tableOf(["강좌명", "접수기간"], ['<a href="/view?no=1">도예</a>', "1. 4. ~ 1. 8."]),
    preview: async (request) =>
      (await previewCourses({ ...request, reader: "course-list" })).courses,
    found: [{ title: "도예", status: "open", applyEnd: "2027-01-08T14:59:59.999Z" }],
  },
  {
    topic: "news",
    page: rssFeed([{ title: "썰매장 개장", link: "https://paper.example/1" }]),
    preview: async (request) => (await previewNews(request)).stories,
    found: [{ headline: "썰매장 개장", url: "https://paper.example/1" }],
  },
])("preview $topic", { timeout: 60_000 }, ({ topic, page, preview, found }) => {
  const asOf = "2027-01-06";

  test("makes no request for a saved page, and reads a live one", async () => {
    const site = await siteForTest(() => page);
    const url = `${site.url}/list`;
    expect(await preview({ location: saved(page), url, asOf })).toMatchObject(found);
    expect(site.requests).toEqual([]);
    expect(await preview({ location: url, asOf })).toMatchObject(found);
  });

  test("prints JSON", () => {
    const { status, stdout } = runCli(
      ["preview", topic, saved(page), "--as-of", asOf, "--json"],
      {},
    );
    expect(status).toBe(0);
    expect(JSON.parse(stdout)).toMatchObject(found);
  });

  test("exits with 1 and the reason on a page that it cannot read", () => {
    expect(runCli(["preview", topic, saved(MAINTENANCE_PAGE)], {})).toMatchObject({
      status: 1,
      stdout: "",
      stderr: expect.stringMatching(/not a course list|neither a feed/),
    });
  });
});

describe("preview courses --source", { timeout: 60_000 }, () => {
  const PAGE = `<ul class="lessons"><li><a href="/view?no=1">도예</a> <em>마감</em>
<span class="d1">2027-01-04 ~ 2027-01-08</span> <span class="room">공방</span> <span>12명</span></li></ul>`;
  const institution = (url) => ({
    id: "central",
    name: "중앙도서관",
    kind: "library",
    url,
    selectors: { applyPeriod: "span.d1" },
  });
  function run(...args) {
    const city = JSON.stringify({
      name: "한빛",
      institutions: [institution("http://127.0.0.1:9/list")],
    });
    const folder = folderForTest({ "city.json": city });
    return runCli(["preview", "courses", ...args], {
      CITY: join(folder, "city.json"),
      DATA_DIR: folder,
    });
  }
  const found = [{ title: "도예", applyEnd: "2027-01-08T14:59:59.999Z" }];

  test("applies the source's settings and address to a saved page", () => {
    const courses = JSON.parse(run(saved(PAGE), "--source", "central", "--json").stdout);
    expect(courses).toMatchObject(found);
    expect(courses[0].applyUrl).toBe("http://127.0.0.1:9/view?no=1");
  });

  test("shows where each field came from, and what was left unread", () => {
    const { stdout } = run(saved(PAGE), "--source", "central");
    expect(stdout).toContain("each course is ul.lessons > li");
    expect(stdout).toMatch(/applyPeriod.*span\.d1.*2027-01-04/);
    expect(stdout).toMatch(/\(unread\).*span\.room.*공방/);
  });

  test("reads the source's own site when no page is given", async () => {
    const site = await siteForTest(() => PAGE);
    const context = {
      city: { institutions: [{ ...institution(`${site.url}/list`), reader: "course-list" }] },
      fetcher: fetcherForTest(),
    };
    expect((await previewCourses({ source: "central" }, context)).courses).toMatchObject(found);
  });

  test.each([
    [["--source", "east"], /"east".*central/],
    [[], /Give a saved page, an address, or --source/],
  ])("refuses %j", (args, reason) => {
    expect(run(...args)).toMatchObject({ status: 1, stderr: expect.stringMatching(reason) });
  });
});
