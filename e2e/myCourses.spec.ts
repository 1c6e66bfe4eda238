import { signedIn } from "../server/src/testing/accounts";
import { at, inRounds, isoAt, round } from "../server/src/testing/fixedRecords";
import { courseCard, expectSaved, heading } from "./support/courses";
import { expect, test } from "./support/fixtures";
import { bottomOf, setTextScale } from "./support/layout";
import { fillSignIn } from "./support/signIn";

test.use({ permissions: ["notifications", "clipboard-read", "clipboard-write"] });

const button = (page, name) => page.getByRole("button", { name, exact: true });
const rows = (page) => page.getByTestId("my-course");

async function follow(page, server, ...titles) {
  const account = await signedIn(server);
  await page.goto("/");
  for (const title of titles) {
    const bell = courseCard(page, title).getByRole("switch");
    await bell.click();
    if (title === titles[0]) await fillSignIn(page, account);
    await expect(bell).toBeChecked();
  }
  await expect.poll(() => page.evaluate(() => localStorage.savedCourses)).toContain(titles.at(-1));
  return account;
}

test("follows are listed by their next date, offline and signed out, until a sign-out on purpose", async ({
  page,
  context,
  server,
}) => {
  await server.addCourses(
    { title: "도예", applyEnd: isoAt("2027-01-09 23:59:59.999") },
    { title: "바둑", applyStart: isoAt("2027-01-07 10:00") },
  );
  const account = await follow(page, server, "도예", "바둑");
  await expect(page.getByTestId("pressing-course")).toContainText(
    "바둑Opens tomorrow 10:00 · In 19h",
  );
  await expectSaved(page, '"queries"');

  await context.route("**/api/**", (route) => route.abort());
  await page.reload();
  await button(page, "My courses").click();
  await expect(rows(page)).toHaveText([
    "Tomorrow10:00바둑중앙도서관Opens",
    "Sat, Jan 9midnight도예중앙도서관Closes",
  ]);
  await button(page, "Share my courses").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^My courses\n\n바둑\nOpens Thu, Jan 7 10:00.*\n\n도예\n/s);

  await context.unroute("**/api/**");
  await page.goto("/settings");
  await page.getByRole("button", { name: /^Sign in/ }).click();
  await fillSignIn(page, account);
  await button(page, "Sign out").click();
  await page.goto("/my-courses");
  await expect(page.getByText("No courses of your own yet")).toBeVisible();
});

test("the bar turns to Apply at the opening", async ({ page, server }) => {
  await server.addCourses({ title: "바둑", applyStart: isoAt("2027-01-06 14:45") });
  await page.clock.install({ time: server.clock.now });
  await follow(page, server, "바둑");
  const bar = page.getByTestId("pressing-course");
  await expect(bar).toContainText(/In [45] min/);
  server.clock.now = at("2027-01-06 14:46");
  await page.clock.fastForward("06:00");
  await expect(bar).toContainText("Registration has opened");
  await expect(bar.getByRole("button", { name: "Apply: 바둑" })).toBeVisible();
});

test("after Apply a guest is asked once, and the course outlasts its deadline with its next class", async ({
  page,
  server,
}) => {
  await server.addCourses({
    title: "도예",
    applyEnd: isoAt("2027-01-08 12:00"),
    applyUrl: `${server.url}/api/health`,
  });
  await page.goto("/");
  await button(page, "Apply: 도예").click();
  await expect(page.getByRole("radiogroup", { name: "도예, Did you apply?" })).toBeVisible();
  await page.getByRole("radio", { name: "I applied" }).click();
  await expect(courseCard(page, "도예")).toContainText("Applied");
  await expect(page.getByRole("button", { name: /^도예,.*, Applied$/ })).toBeVisible();
  await expect(button(page, "Apply: 도예")).not.toHaveClass(/bg-accent/);
  await button(page, "Apply: 도예").click();
  await expect(page.getByText("Did you apply?")).toBeHidden();

  server.clock.now = at("2027-02-03 09:00");
  await page.reload();
  await expect(page.getByText("No courses are listed yet")).toBeVisible();
  await button(page, "My courses").click();
  await expect(rows(page)).toHaveText(["Tue, Feb 910:00도예Next class · 중앙도서관Applied"]);
  await button(page, "Share my courses").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain("도예\nApplied · Next class Tue, Feb 9 10:00\n");

  await setTextScale(page, 150);
  await expect(rows(page)).toHaveText(["Tue, Feb 910:00Applied도예Next class · 중앙도서관"]);
});

test("neither an unanswered question nor a toast hides an opening", async ({ page, server }) => {
  const long = "겨울방학 특강, 엄마 아빠와 함께 흙으로 빚는 우리 집 밥그릇과 국그릇";
  await server.addCourses(
    { title: long, applyUrl: `${server.url}/api/health` },
    { title: "바둑", applyStart: isoAt("2027-01-06 15:00") },
  );
  await follow(page, server, "바둑");
  await button(page, `Apply: ${long}`).click();
  const question = page.getByRole("radiogroup");
  await expect(question).toBeVisible();
  await expect(page.getByTestId("pressing-course")).toContainText("바둑");
  expect((await question.boundingBox()).height).toBeLessThan(80);

  await courseCard(page, long).getByRole("switch").click();
  await expect
    .poll(async () => (await bottomOf(page.getByRole("alert"))) - (await question.boundingBox()).y)
    .toBeLessThan(0);
});

test("a course with no page of its own says what opens and what to look for", async ({
  page,
  server,
}) => {
  await server.addCourses({ title: "농구", applyUrl: server.context.city.institutions[0].url });
  await page.goto("/");
  const advice = "the front page of 중앙도서관 opens. Look for “농구”";
  await button(page, "Open the institution's site: 농구").click();
  await expect(page.getByRole("dialog")).toContainText(advice);
  await button(page, "Cancel").click();
  await page.getByRole("button", { name: /^농구,/ }).click();
  await expect(page.getByText(advice)).toBeVisible();
});

test("Detail gives every round and the notes, folds the sessions, and puts the opening in the calendar", async ({
  page,
  server,
}) => {
  const [course] = await server.addCourses({
    title: "요리",
    ...inRounds(
      round("1차", "2026-12-21 10:00", "2026-12-24 18:00"),
      round("2차", "2027-01-12 10:00", "2027-01-14 18:00"),
    ),
  });
  const notes = {
    description: "아이와 함께 빚는 만두",
    materials: "앞치마",
    phone: "031-000-0000",
  };
  await server.context.db
    .insertInto("courseDetails")
    .values({ courseId: course.id, ...notes })
    .execute();
  await page.goto(`/courses/${course.id}`);
  await expect(heading(page, "요리")).toBeVisible();
  for (const text of [
    notes.description,
    notes.materials,
    "Closes Thu, Dec 24 18:00",
    "Opens Tue, Jan 12 10:00",
    "Tue 10:00 – 12:00",
    "Feb 2, Feb 9",
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  expect(await bottomOf(page.getByText(notes.description))).toBeGreaterThan(
    await bottomOf(page.getByText("Opens Tue, Jan 12 10:00")),
  );
  await expect(page.getByRole("link", { name: "Call 031-000-0000" })).toBeVisible();

  const download = page.waitForEvent("download");
  await button(page, "Add the opening to the calendar").click();
  const file = await (await (await download).createReadStream()).toArray();
  expect(file.join("")).toContain("DTSTART:20270112T010000Z");
});
