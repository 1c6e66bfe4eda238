import { isoAt } from "../server/src/testing/fixedRecords";
import { chooseFilter, expectTitles } from "./support/courses";
import { expect, test } from "./support/fixtures";

const friday = { applyEnd: isoAt("2027-01-08 18:00") };
const on = (date, start = "10:00") => ({ sessions: [{ date, start, end: null }] });
const born = (from, to) => ({ birthYears: { from, to } });
const [SATURDAY, TUESDAY] = ["2027-02-06", "2027-02-02"];

test("a parent free on Saturdays keeps what fits two children, and whatever is unknown", async ({
  page,
  server,
}) => {
  await server.addCourses(
    { title: "가 큰아이", ...friday, ...on(SATURDAY), ...born(2018, 2019) },
    { title: "나 작은아이", ...friday, ...on(SATURDAY), ...born(2022, 2023), fee: 5000 },
    { title: "다 평일", ...friday, ...on(TUESDAY), ...born(2018, 2019) },
    { title: "라 고학년", ...friday, ...on(SATURDAY), ...born(2014, 2016) },
    {
      title: "마 안내 없음",
      ...friday,
      sessions: [],
      audiences: [],
      birthYears: null,
      applied: 20,
    },
  );
  const sent = [];
  page.on("request", (request) =>
    sent.push(request.url().replace(/at=\d+/, "") + request.postData()),
  );
  await page.goto("/");
  await page.getByRole("button", { name: "Audience" }).click();
  await expect(page.getByRole("checkbox", { name: "Born 2019 (3)" })).toBeVisible();
  await page.getByRole("button", { name: "Done" }).click();
  await chooseFilter(page, "Audience", "Born 2019", "Born 2022");
  await chooseFilter(page, "Day and time", "Sat (3)");
  await expectTitles(page, ["가 큰아이", "나 작은아이", "마 안내 없음"]);

  await page.getByRole("checkbox", { name: "Free (2)" }).click();
  await page.getByRole("checkbox", { name: "Seats left (1)" }).click();
  await expectTitles(page, ["가 큰아이"]);
  await page.reload();
  await expectTitles(page, ["가 큰아이"]);
  expect(sent.filter((request) => /\/api\/.*(2019|2022)/.test(request))).toEqual([]);
});

test("a wheel and Space reach the last filter, which is the first at the next start", async ({
  page,
  server,
}) => {
  await server.addCourses({ title: "가", ...friday }, { title: "나", ...friday, applied: 20 });
  await page.goto("/");
  const seatsLeft = page.getByRole("checkbox", { name: "Seats left" });
  await page.getByRole("button", { name: "Audience" }).hover();
  await expect(seatsLeft).not.toBeInViewport();
  await page.mouse.wheel(0, 600);
  await expect(seatsLeft).toBeInViewport();
  await seatsLeft.press("Space");
  await expectTitles(page, ["가"]);
  await page.reload();
  await expect(seatsLeft).toBeInViewport({ ratio: 0.99 });
});

test("a search finds institutions, holds while a syllable is built, and leaves the filters alone", async ({
  page,
  server,
}) => {
  await server.addCourses(
    { title: "스마트폰 교실", ...friday, audiences: ["senior"] },
    { title: "K-POP 댄스", institutionId: "lakeside", audiences: ["senior"] },
    { title: "요가", audiences: ["adult"] },
  );
  await page.goto("/");
  await chooseFilter(page, "Audience", "Seniors");
  const search = page.getByRole("searchbox");
  for (const typed of ["kpop", "호수"]) {
    await search.fill(typed);
    await expectTitles(page, ["K-POP 댄스"]);
  }
  for (const typed of ["슴", "스맡", "스마틒"]) {
    await search.fill("");
    await expectTitles(page, ["스마트폰 교실", "K-POP 댄스"]);
    await search.fill(typed);
    await expectTitles(page, ["스마트폰 교실"]);
  }
  await expect(page.getByRole("button", { name: /closing$/ })).toHaveCount(0);

  await search.fill("요가");
  await expect(page.getByText("No courses match; clear filters")).toBeVisible();
  await search.fill("없는 강좌");
  await expect(page.getByText("No course or institution has that name")).toBeVisible();
  await expect(search).toBeFocused();
  await page.getByRole("button", { name: "Clear search" }).last().click();
  await expectTitles(page, ["스마트폰 교실", "K-POP 댄스"]);
});

test("the week says what the filters hide only when they hide all of it", async ({
  page,
  server,
}) => {
  await server.addCourses(
    { title: "도예", ...friday, audiences: ["adult"], fee: 5000 },
    { title: "바둑", ...friday, audiences: ["adult"] },
    { title: "요가", audiences: ["senior"] },
  );
  await page.goto("/");
  await page.getByRole("checkbox", { name: /^Free/ }).click();
  await expectTitles(page, ["바둑", "요가"]);
  await expect(page.getByText("Filters hide")).toBeHidden();
  await chooseFilter(page, "Audience", "Seniors");
  await page.getByRole("button", { name: /Filters hide 2 closing this week/ }).click();
  await expectTitles(page, ["도예", "바둑", "요가"]);
});
