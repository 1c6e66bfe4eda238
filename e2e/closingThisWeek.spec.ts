import { at, isoAt } from "../server/src/testing/fixedRecords";
import { courseCard, expectTitles, heading } from "./support/courses";
import { expect, test } from "./support/fixtures";

const closing = (title, deadline, more = {}) => ({ title, applyEnd: isoAt(deadline), ...more });

test.describe("as time passes offline", () => {
  test.use({ timezoneId: "America/Los_Angeles", serverOptions: { now: at("2027-01-10 17:57") } });

  test("a card counts down and leaves, and the week rolls over", async ({
    page,
    context,
    server,
  }) => {
    await server.addCourses(
      closing("저녁 마감", "2027-01-10 18:00"),
      closing("자정 마감", "2027-01-10 23:59:59.999"),
      closing("수요일 마감", "2027-01-13 12:00"),
    );
    await page.clock.install({ time: server.clock.now });
    await page.goto("/");
    await expect(heading(page, "Closing this week 2")).toBeVisible();
    await context.setOffline(true);
    const offset = await page.evaluate(
      () => JSON.parse(localStorage.clockOffset ?? "{}").state?.offset ?? 0,
    );
    const pauseAt = (korean) => page.clock.pauseAt(at(korean) - offset);

    await pauseAt("2027-01-10 17:58:30");
    const evening = courseCard(page, "저녁 마감");
    await expect(evening).toContainText("1 min left");
    const sentence = await evening.getByRole("button").first().getAttribute("aria-label");
    await pauseAt("2027-01-10 18:00:00");
    await expect(evening).toContainText("Under a minute left");
    await expect(evening.getByRole("button").first()).toHaveAttribute("aria-label", sentence);
    await expect(heading(page, "Closing this week 2")).toBeVisible();

    await page.clock.runFor(20);
    await expect(heading(page, "Closing this week 1")).toBeVisible();
    await expectTitles(page, ["자정 마감", "수요일 마감", "저녁 마감"]);

    await pauseAt("2027-01-10 23:59:59");
    await expect(page.getByText("Until Sun, Jan 10")).toBeVisible();
    await page.clock.runFor(1020);
    await expect(page.getByText("Until Sun, Jan 17")).toBeVisible();
    await expectTitles(page, ["수요일 마감", "자정 마감", "저녁 마감"]);
  });
});

test("a device clock that is a week ahead is corrected by the server's", async ({
  page,
  server,
}) => {
  await server.addCourses(closing("도예", "2027-01-06 18:00"));
  await page.clock.install({ time: at("2027-01-13 09:00") });
  await page.goto("/");
  await expect(courseCard(page, "도예")).toContainText(/3 h (19|20) min left/);
  await expect(page.getByText(/Last updated 14:(39|40)/)).toBeVisible();
});

test("a card says all that decides, and a screen reader hears it as one sentence", async ({
  page,
  context,
  server,
}) => {
  await server.addCourses(
    closing("도예", "2027-01-08 12:00", { applyUrl: `${server.url}/api/health` }),
  );
  await page.goto("/");
  await expect(courseCard(page, "도예")).toContainText("D-2");
  await expect(courseCard(page, "도예").getByRole("button").first()).toHaveAccessibleName(
    "도예, Open, Closes Fri, Jan 8 12:00, 중앙도서관, 초등 1~3학년, Tue 10:00, from Feb 2, Free, 7 of 20 taken, First come",
  );
  const opened = context.waitForEvent("page");
  await page.getByRole("button", { name: "Apply: 도예" }).click();
  await expect(await opened).toHaveURL(`${server.url}/api/health`);
});

test("badges warn without changing the order", async ({ page, server }) => {
  await page.setViewportSize({ width: 390, height: 2400 });
  const cases = [
    [
      closing("가", "2027-01-06 23:59:59.999", { applyEndHasTime: false }),
      /D-day.*Closes today · time not stated/,
    ],
    [closing("나", "2027-01-08 10:00", { sourceState: "closed" }), /Closed by the institution/],
    [closing("다", "2027-01-08 11:00", { sourceState: "waitlist" }), /Waiting list/],
    [closing("라", "2027-01-08 12:00", { applied: 20 }), /Full/],
    [
      closing("마", "2027-01-08 13:00", { previousApplyEnd: isoAt("2027-01-15 18:00") }),
      /Closes earlier/,
    ],
    [
      closing("바", "2027-01-09 13:00", { applyStart: isoAt("2027-01-08 10:00") }),
      /Opens Fri 10:00.*Notify me$/s,
    ],
    [
      closing("사", "2027-01-10 13:00", { previousApplyEnd: isoAt("2027-01-07 18:00") }),
      /Extended/,
    ],
  ];
  await server.addCourses(...cases.map(([course]) => course));
  await page.goto("/");
  await expectTitles(page, [..."가나다라마바사"]);
  for (const [{ title }, text] of cases) await expect(courseCard(page, title)).toContainText(text);

  await page.getByRole("button", { name: /^사,/ }).click();
  await expect(page.getByText("Formerly Thu, Jan 7 18:00")).toBeVisible();
});

test("the strip and the jump links scroll, under a heading that sticks", async ({
  page,
  server,
}) => {
  const many = (name, course) =>
    Array.from({ length: 12 }, (_, index) => ({ title: `${name} ${index + 10}`, ...course }));
  await server.addCourses(
    ...many("목", { applyEnd: isoAt("2027-01-07 18:00") }),
    ...many("토", { applyEnd: isoAt("2027-01-09 18:00") }),
    ...many("접수", {}),
    ...many("예정", { applyStart: isoAt("2027-01-14 10:00") }),
  );
  await page.goto("/");
  const toTop = () => page.getByRole("tab", { name: "Courses" }).click();

  await page.getByRole("button", { name: "Sat, Jan 9, 12 closing" }).click();
  await expect(courseCard(page, "토 10")).toBeInViewport({ ratio: 0.9 });
  await page.mouse.wheel(0, 900);
  await expect(courseCard(page, "토 16")).toBeInViewport();
  await expect(page.getByText("Sat, Jan 9", { exact: true }).last()).toBeInViewport();

  await toTop();
  await expect(heading(page, "Closing this week 24")).toBeInViewport();
  await page.getByRole("button", { name: "Jump to Open now" }).click();
  await expect(courseCard(page, "접수 10")).toBeInViewport({ ratio: 0.9 });
  await toTop();
  await page.getByRole("button", { name: "Jump to Opening soon" }).click();
  await expect(courseCard(page, "예정 10")).toBeInViewport({ ratio: 0.9 });
});

test("the section says what a search hides, and one tap clears it", async ({ page, server }) => {
  await server.addCourses(
    closing("코딩 교실", "2027-01-08 12:00"),
    closing("도예", "2027-01-08 13:00"),
    { title: "요가" },
  );
  await page.goto("/");
  await page.getByRole("searchbox").fill("ㅋㄷ");
  await expectTitles(page, ["코딩 교실"]);
  await page.getByRole("button", { name: /Filters hide 1 closing this week/ }).click();
  await expectTitles(page, ["코딩 교실", "도예", "요가"]);

  await page.getByRole("searchbox").pressSequentially("없는 강좌");
  await expect(page.getByText("No courses match; clear filters")).toBeVisible();
  await expect(page.getByRole("searchbox")).toBeFocused();
});

test.describe("on a Friday with nothing closing", () => {
  test.use({ serverOptions: { now: at("2027-01-08 09:00") } });

  test("it names the next deadline and points to Monday's", async ({ page, server }) => {
    await server.addCourses(
      closing("도예", "2027-01-11 10:00"),
      closing("요가", "2027-01-11 18:00"),
      { title: "서예" },
    );
    await page.goto("/");
    await expect(page.getByText("Nothing closes this week")).toBeVisible();
    await expect(page.getByText("Next deadline: 도예, Mon, Jan 11 10:00")).toBeVisible();
    await page.getByRole("button", { name: /2 courses close on Monday/ }).click();
    await page.getByRole("dialog").getByRole("button", { name: /^요가/ }).click();
    await expect(heading(page, "요가")).toBeVisible();
  });
});

test("the week's list is shared as text with links", async ({ page, context, server }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const [course] = await server.addCourses(closing("도예", "2027-01-08 12:00"), { title: "요가" });
  await page.goto("/");
  await page.getByRole("button", { name: "Share this week's list" }).click();
  await expect(page.getByText("Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `한빛 · Closing this week\n\n도예\nCloses Fri, Jan 8 12:00 · 중앙도서관 · 초등 1~3학년\n${course.applyUrl}`,
  );
});
