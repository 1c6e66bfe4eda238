import { execFile } from "node:child_process";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { sweep } from "../controllers/sources/sweep";
import type { CourseSite } from "../testing/courseSite";
import { folderForTest } from "../testing/folderForTest";
import { courseSiteForTest, serverReading } from "../testing/libraryForTest";

function cityFolder(sites: CourseSite[]): string {
  const institutions = sites.map((site) => site.institution);
  const city = { name: "한빛", requestGapMs: 0, institutions };
  return folderForTest({ "city.json": JSON.stringify(city) });
}

function cli(command: string, folder: string): Promise<{ code: unknown; output: string }> {
  const env = {
    ...process.env,
    CITY: join(folder, "city.json"),
    DATA_DIR: folder,
    DATABASE_URL: "",
  };
  const args = ["--import", "tsx", join(import.meta.dirname, "main.ts"), ...command.split(" ")];
  return new Promise((resolve) =>
    execFile(process.execPath, args, { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    ),
  );
}

test("scrape reads a source that is not due, beside a running server that then shows it", async () => {
  const site = await courseSiteForTest("central", 2);
  // The command runs on the real clock.
  for (const course of site.courses) course.deadline = "마감 시까지";
  const folder = cityFolder([site]);
  const database = { sqlitePath: join(folder, "city.sqlite") };
  const server = await serverReading([site], { database, now: Date.now() });
  await sweep(server.context);
  const firstTitle = async () => (await server.call("GET", "/api/courses")).body.courses[0].title;
  expect(await firstTitle()).toBe("독서 교실 1반");

  site.courses[0]!.title = "고친 이름";
  const { code, output } = await cli("scrape", folder);
  expect(output).toContain("[1/1] central 도서관: 2 courses (0 new, 1 changed, 0 removed");
  expect(code).toBe(0);
  await expect.poll(firstTitle, { timeout: 15_000 }).toBe("고친 이름");
});

test("check-sources says what worked and why not, and stores nothing", async () => {
  const sound = await courseSiteForTest("sound", 2);
  const broken = await courseSiteForTest("broken", 2);
  broken.fault = (_request, response) => response.writeHead(403).end();
  const folder = cityFolder([sound, broken]);

  const { code, output } = await cli("check-sources", folder);
  expect(output).toMatch(/courses\/sound.*ok.*2/);
  expect(output).toMatch(/courses\/broken.*failed.*403 Forbidden/);
  expect(code).toBe(1);
  expect(readdirSync(folder)).toEqual(["city.json"]);
});

test("a mistake in the city file is printed with no stack trace", async () => {
  const { code, output } = await cli("scrape", folderForTest({ "city.json": '{ "name": 7 }' }));
  expect(output).toContain("at name");
  expect(output).not.toContain("loadCity");
  expect(code).toBe(1);
});

test("scrape leaves course pages that were read lately, and scrape --full reads them", async () => {
  const site = await courseSiteForTest("central", 1);
  site.courses[0]!.deadline = "마감 시까지";
  const folder = cityFolder([site]);
  const pagesRead = [];
  for (const command of ["scrape", "scrape", "scrape --full"]) {
    site.requests.length = 0;
    expect((await cli(command, folder)).code).toBe(0);
    pagesRead.push(site.requests.filter(({ url }) => url.pathname === "/view").length);
  }
  expect(pagesRead).toEqual([1, 0, 1]);
});
