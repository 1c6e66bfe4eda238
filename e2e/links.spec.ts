import { MINUTE } from "@local-courses/core/rules/koreaTime";
import { StorageError } from "../server/src/StorageError";
import { signedIn } from "../server/src/testing/accounts";
import { at, isoAt, round, TEST_NOW } from "../server/src/testing/fixedRecords";
import { addProduct } from "../server/src/testing/marketRecords";
import { chooseFilter, courseCard, expectSaved } from "./support/courses";
import { appHasTakenOver, expect, test } from "./support/fixtures";

const COURSES = [
  { title: "꼬마 과학자의 비눗방울 실험", applyEnd: isoAt("2027-01-06 18:00"), applied: 18 },
  {
    title: "다시 배우는 한글 교실, 받침부터 편지 쓰기까지",
    applyEnd: isoAt("2027-01-06 20:00"),
    audiences: ["senior"],
    applied: 20,
  },
  {
    title: "퇴근길 인문학",
    applyStart: isoAt("2027-01-07 10:00"),
    applyEnd: isoAt("2027-01-08 18:00"),
  },
  {
    title: "겨울 도예",
    rounds: [
      round("1차", "2027-01-04 10:00", "2027-01-20 18:00"),
      round("2차", "2027-01-22 10:00", "2027-01-25 18:00"),
    ],
  },
  { title: "봄맞이 요가", applyStart: isoAt("2027-01-12 10:00") },
  { title: "지난 강좌", applyEnd: isoAt("2027-01-06 10:00") },
];

/** Opens an address and keeps the app from starting, until the returned function is called. */
async function openPrepared(page, path) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route("**/_expo/**/*.js", (route) => released.then(() => route.continue()));
  await page.evaluate((url) => location.assign(url), path);
  await page.locator("#prepared").waitFor();
  await page.waitForLoadState("domcontentloaded");
  return async () => {
    release();
    await appHasTakenOver(page);
  };
}

/** Each word in view, with its place, size and colour. */
const wordsIn = (page, selector) =>
  page.locator(selector).evaluate((parent) => {
    const words = [];
    const texts = document.createTreeWalker(parent, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const { data, parentElement } = texts.currentNode;
      if (!parentElement.checkVisibility({ opacityProperty: true })) continue;
      for (const { 0: word, index } of data.matchAll(/[\p{L}\d]+/gu)) {
        const range = new Range();
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        const { x, y, width } = range.getBoundingClientRect();
        if (y > 0 && y < innerHeight)
          words.push({ word, x, y, width, colour: getComputedStyle(parentElement).color });
      }
    }
    return words;
  });

async function expectNoJump(page, startApp) {
  const before = await wordsIn(page, "#prepared");
  await startApp();
  const after = await wordsIn(page, "#root");
  const isNear = (a, b) => ["x", "y", "width"].every((side) => Math.abs(a[side] - b[side]) <= 1.5);
  // The app's search box is a field, whose placeholder is no text node.
  const moved = before
    .filter(({ word, y }) => y > 52 || !/^(Search|강좌|검색)$/.test(word))
    .filter(
      (one) =>
        !after.some(
          (other) => other.word === one.word && other.colour === one.colour && isNear(one, other),
        ),
    );
  expect(before.length).toBeGreaterThan(20);
  expect(moved.map(({ word, x, y }) => `${word} at ${x}, ${y}`)).toEqual([]);
}

async function savePreferences(page, preferences) {
  const saved = JSON.stringify({ state: preferences, version: 1 });
  await page.addInitScript((text) => localStorage.setItem("preferences", text), saved);
}

const VISITORS = {
  "a new visitor in Korean": { locale: "ko-KR" },
  "a new visitor in English on a small, dark phone": {
    colorScheme: "dark",
    viewport: { width: 340, height: 640 },
  },
  "a saved theme, language and text size": {
    saved: { theme: "dark", language: "ko", textSize: "largest" },
  },
};

for (const [visitor, { saved, ...device }] of Object.entries(VISITORS)) {
  test.describe(() => {
    // Just past the minute, so that no countdown ticks during the test.
    test.use({ ...device, serverOptions: { now: TEST_NOW + 1 } });
    test.beforeEach(({ page }) => saved && savePreferences(page, saved));

    test(`the list keeps its place for ${visitor}`, async ({ page, server }) => {
      await server.addCourses(...COURSES);
      await expectNoJump(page, await openPrepared(page, server.url));
    });

    test(`a course keeps its place for ${visitor}`, async ({ page, server }) => {
      const [{ id }] = await server.addCourses(COURSES[saved ? 3 : 0]);
      await expectNoJump(page, await openPrepared(page, `${server.url}/courses/${id}`));
    });

    test(`a product keeps its place for ${visitor}`, async ({ page, server }) => {
      const { id } = await addProduct(server);
      await expectNoJump(page, await openPrepared(page, `${server.url}/products/${id}`));
    });
  });
}

test("a quiet week with sources out of date keeps its place", async ({ page, server }) => {
  await server.addCourses(...COURSES.slice(3));
  server.clock.now = at("2027-01-09 09:00");
  await expectNoJump(page, await openPrepared(page, server.url));
});

test("a page that was scrolled is replaced where it stands", async ({ page, server }) => {
  await server.addCourses(...COURSES, ...COURSES, ...COURSES);
  const startApp = await openPrepared(page, server.url);
  await page.locator("#prepared .scroller:visible").evaluate((list) => list.scrollTo(0, 700));
  const placeOf = async (parent) =>
    (await wordsIn(page, parent))
      .filter(({ word, y }) => word === "퇴근길" && y > 200)
      .map(({ y }) => Math.round(y))
      .sort();
  const before = await placeOf("#prepared");
  await startApp();
  expect(before).not.toEqual([]);
  expect(await placeOf("#root")).toEqual(before);
});

test("the page's links work before the app has loaded", async ({ page, server }) => {
  const [course] = await server.addCourses(COURSES[0]);
  await openPrepared(page, server.url);
  await expect(page.getByRole("link", { name: "News" })).toBeInViewport({ ratio: 1 });
  await page.getByRole("link", { name: course.title }).click();
  await expect(page.getByRole("heading", { name: course.title })).toBeVisible();
  await expect(page.getByRole("link", { name: "Apply" })).toHaveAttribute("href", course.applyUrl);
});

test("a saved filter keeps other courses from showing first", async ({ page, server }) => {
  await server.addCourses(...COURSES);
  await page.goto("/");
  await chooseFilter(page, "Audience", "Seniors");
  const startApp = await openPrepared(page, `${server.url}/?again`);
  await expect(page.locator("#prepared .course:visible")).toHaveCount(0);
  await startApp();
  await expect(courseCard(page, COURSES[1].title)).toBeVisible();
});

test("the saved list stands in when the app's requests stall", async ({ page, server }) => {
  await server.addCourses({ title: "도예" });
  await page.goto("/");
  await expectSaved(page, "도예");
  await page.route("**/api/**", () => {});
  await page.reload();
  await expect(courseCard(page, "도예")).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeHidden();
});

test("a source's markup stays text, in the page and in its preview", async ({ page, server }) => {
  const title = `"><img src=x> $& <!--page--> {{count}} </title>`;
  const [{ id }] = await server.addCourses({ title, applyUrl: "javascript:void(0)" });
  await openPrepared(page, `${server.url}/courses/${id}`);
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
  await expect(page).toHaveTitle(`${title} · 우리 동네 강좌`);
  const tag = (name) => page.locator(`meta[property="og:${name}"]`);
  await expect(tag("title")).toHaveAttribute("content", title);
  await expect(tag("description")).toHaveAttribute("content", /1월 20일.*중앙도서관/);
  await expect(page.locator("img, [href^=javascript]")).toHaveCount(0);
});

test.describe("what the server sends", () => {
  const read = async (server, path = "/") => (await fetch(server.url + path)).text();
  const isShell = (html) => html.includes('id="root"') && !html.includes('id="prepared"');

  test("follows the countdown, the data and the turn of the week", async ({ server }) => {
    await server.addCourses(
      { applyEnd: isoAt("2027-01-06 15:00") },
      { applyEnd: isoAt("2027-01-12 18:00") },
    );
    expect(await read(server)).toContain("20 min left");
    server.clock.now += 1;
    expect(await read(server)).toContain("19 min left");
    await server.addCourses({ title: "새 강좌" });
    expect(await read(server)).toContain("새 강좌");
    server.clock.now = at("2027-01-11 00:00") - 1;
    expect(await read(server)).toContain("Closing this week 0");
    server.clock.now += 1;
    expect(await read(server)).toContain("Closing this week 1");
  });

  test("has the security headers of any page, and is never kept", async ({ server }) => {
    const policyOf = ({ headers }) => headers.get("content-security-policy");
    const policy = policyOf(await fetch(`${server.url}/index.html`));
    expect(policy).toContain("script-src 'self' 'sha256-");
    const [{ id }] = await server.addCourses({});
    for (const path of ["/", "/", "/?from=chat", `/courses/${id}`]) {
      const reply = await fetch(server.url + path);
      expect([policyOf(reply), reply.headers.get("cache-control")]).toEqual([policy, "no-store"]);
    }
  });

  test("has the same bundle in any encoding, and no other release's", async ({ server }) => {
    const [bundle] = (await read(server)).match(/\/_expo\/[^"]+\.js/);
    const get = (path, encoding) =>
      fetch(server.url + path, { headers: { "accept-encoding": encoding } });
    const plain = await (await get(bundle, "identity")).text();
    for (const encoding of ["br", "br", "gzip"]) {
      const reply = await get(bundle, encoding);
      expect(reply.headers.get("content-encoding")).toBe(encoding);
      expect(reply.headers.get("cache-control")).toContain("immutable");
      expect((await reply.text()) === plain).toBe(true);
    }
    expect((await get(bundle.replace(".js", "0.js"), "br")).status).toBe(404);
  });

  test("is the plain shell for a hidden or unknown course", async ({ server }) => {
    const [{ id }] = await server.addCourses({});
    expect(isShell(await read(server, `/courses/${id}`))).toBe(false);
    const staff = await signedIn(server, { role: "staff" });
    const body = { hidden: true };
    await server.call("PUT", `/api/admin/courses/${id}/correction`, { ...staff, body });
    for (const path of [`/courses/${id}`, "/courses/cut-sho", `/products/${id}`])
      expect(isShell(await read(server, path)), path).toBe(true);
  });

  test("is the plain shell, not an old page, while the database is down", async ({ server }) => {
    const { context } = server;
    expect(isShell(await read(server))).toBe(false);
    context.db = context.db.withPlugin({
      transformQuery() {
        throw new StorageError("The database is down, as this test intends.");
      },
      transformResult: async ({ result }) => result,
    });
    server.clock.now += MINUTE;
    expect(isShell(await read(server))).toBe(true);
  });
});
