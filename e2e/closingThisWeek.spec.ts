import { sweep } from "../server/src/controllers/sources/sweep";
import { at, isoAt } from "../server/src/testing/fixedRecords";
import { courseCard, expectTitles, heading, sectionTab } from "./support/courses";
import { expect, test } from "./support/fixtures";
import { scrollTo } from "./support/lists";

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
    await expect(sectionTab(page, "Closing this week 2")).toBeVisible();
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
    await expect(sectionTab(page, "Closing this week 2")).toBeVisible();

    await page.clock.runFor(20);
    await expect(sectionTab(page, "Closing this week 1")).toBeVisible();
    await expectTitles(page, ["자정 마감", "수요일 마감", "저녁 마감"]);

    await pauseAt("2027-01-10 23:59:59");
    await expect(heading(page, "Today · Sun, Jan 10")).toBeVisible();
    await page.clock.runFor(1020);
    await expect(heading(page, "Wed, Jan 13")).toBeVisible();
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
  await expect(courseCard(page, "도예")).toContainText(/3h (19|20)m left/);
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
  await expect(courseCard(page, "도예")).toHaveText(
    "Closes 12:00도예중앙도서관 · 초등 1~3학년 · FreeClass Tue 10:00 · 7/20 takenApply",
  );
  await expect(courseCard(page, "도예").getByRole("button").first()).toHaveAccessibleName(
    "도예, Closes Fri, Jan 8 12:00, 중앙도서관, 초등 1~3학년, Free, Class Tue 10:00, 7/20 taken",
  );
  const opened = context.waitForEvent("page");
  await page.getByRole("button", { name: "Apply: 도예" }).dblclick();
  await expect(await opened).toHaveURL(`${server.url}/api/health`);
  await page.getByRole("radio", { name: "Not yet" }).click();
  expect(context.pages()).toHaveLength(2);
});

test("badges warn without changing the order", async ({ page, server }) => {
  await page.setViewportSize({ width: 390, height: 2400 });
  const cases = [
    [
      closing("가", "2027-01-06 23:59:59.999", { applyEndHasTime: false }),
      /^Closing time not stated가/,
    ],
    [closing("나", "2027-01-08 10:00", { applied: 18 }), /2 seats left/],
    [closing("다", "2027-01-08 11:00", { sourceState: "waitlist" }), /Waiting list.*Wait$/],
    [closing("라", "2027-01-08 12:00", { applied: 20 }), /Full/],
    [
      closing("마", "2027-01-08 13:00", { previousApplyEnd: isoAt("2027-01-15 18:00") }),
      /Closes earlier/,
    ],
    [
      closing("바", "2027-01-09 13:00", { applyStart: isoAt("2027-01-08 10:00") }),
      /^Closes 13:00Opens Fri 10:00.*View$/,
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

test("the strip and the switch jump, the switch follows the list, and the tab returns", async ({
  page,
  server,
}) => {
  const many = (name, course) =>
    Array.from({ length: 30 }, (_, index) => ({ title: `${name} ${index + 10}`, ...course }));
  await server.addCourses(
    ...many("목", { applyEnd: isoAt("2027-01-07 18:00") }),
    ...many("토", { applyEnd: isoAt("2027-01-09 18:00") }),
    ...many("접수", {}),
    ...many("예정", { applyStart: isoAt("2027-01-07 10:00") }),
    { title: "나중 예정", applyStart: isoAt("2027-01-14 10:00") },
  );
  await page.goto("/");
  const expectIn = (name) =>
    expect(sectionTab(page, name)).toHaveAttribute("aria-selected", "true");

  await page.getByRole("button", { name: "Sat, Jan 9, 30 closing" }).click();
  await expect(courseCard(page, "토 10")).toBeInViewport({ ratio: 0.9 });
  await scrollTo(page, courseCard(page, "토 20"));
  await expect(page.getByText("Sat, Jan 9", { exact: true }).last()).toBeInViewport();
  await expectIn("Closing this week 60");
  await scrollTo(page, courseCard(page, "접수 22"));
  await expectIn("Open now 30");
  await expect(page.getByRole("button", { name: "Audience" })).toBeInViewport();

  await sectionTab(page, "Opening soon 31").click();
  await expect(courseCard(page, "예정 10")).toBeInViewport({ ratio: 0.9 });
  await expect(courseCard(page, "예정 10")).toContainText(/^Opens 10:00In 19h.*View$/);
  await expect(page.getByText("Opens Tomorrow · Thu, Jan 7").last()).toBeInViewport();
  await expectIn("Opening soon 31");

  await page.getByRole("tab", { name: "Courses" }).click();
  await expect(courseCard(page, "목 10")).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("button", { name: "Sat, Jan 9, 30 closing" })).toBeInViewport();
  await expectIn("Closing this week 60");
});

test("what the institution has ended leaves the week and says which; a day's opening waits for the site", async ({
  page,
  server,
}) => {
  await server.addCourses(
    closing("조기", "2027-01-08 10:00", {
      sourceState: "closed",
      closedAt: isoAt("2027-01-06 12:00"),
    }),
    closing("취소", "2027-01-08 11:00", { sourceState: "cancelled" }),
    closing("만석", "2027-01-08 12:00", { applied: 20 }),
    {
      title: "오늘 시작",
      applyStart: isoAt("2027-01-06 00:00"),
      applyStartHasTime: false,
      sourceState: "upcoming",
    },
  );
  await page.goto("/");
  await expectTitles(page, ["만석", "오늘 시작", "조기", "취소"]);
  for (const name of ["Closing this week 1", "Open now 0", "Opening soon 1"])
    await expect(sectionTab(page, name)).toBeVisible();
  await expect(courseCard(page, "조기")).toContainText("Closed early");
  await expect(courseCard(page, "취소")).toContainText("Cancelled");
  await expect(page.getByRole("button", { name: /^Apply/ })).toHaveCount(1);
  await expect(page.getByRole("button", { name: "Apply: 만석" })).toHaveCSS(
    "background-color",
    "rgb(232, 235, 247)",
  );
});

test("while a source is out of date, no calm week is promised, and its courses say so", async ({
  page,
  server,
}) => {
  await server.addCourses({ title: "도예" });
  await sweep(server.context);
  await page.goto("/");
  await expect(page.getByText("Nothing known so far closes this week.")).toBeVisible();
  await expect(page.getByText("take your time")).toBeHidden();
  await page.getByRole("button", { name: /^도예,/ }).click();
  await expect(page.getByText("What is shown of 중앙도서관 may be out of date")).toBeVisible();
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

test("the week's list is shared with its dates and this app's links, and says when it is filtered", async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const [course] = await server.addCourses(
    closing("도예", "2027-01-08 12:00"),
    closing("끝난 강좌", "2027-01-08 12:00", { sourceState: "closed" }),
    { title: "요가" },
  );
  await page.goto("/");
  const expectShared = async (heading) => {
    await page.getByRole("button", { name: "Share this week's list" }).click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe(
        `${heading}\n\n도예\nOpens Mon, Jan 4 10:00 · Closes Fri, Jan 8 12:00\n중앙도서관 · 초등 1~3학년 · Class Tue 10:00\n${server.url}/courses/${course.id}`,
      );
  };
  await expectShared("한빛 · Closing this week");
  await page.getByRole("checkbox", { name: /^Free/ }).click();
  await expectShared("한빛 · Closing this week · filtered");
});
