import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { previewCourses } from "../controllers/preview/previewCourses";
import { previewNews } from "../controllers/preview/previewNews";
import { MAINTENANCE_PAGE, tableOf } from "../testing/cannedSource";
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
