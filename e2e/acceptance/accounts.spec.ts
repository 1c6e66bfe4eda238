import { readFileSync } from "node:fs";
import { sweep } from "../../server/src/controllers/sources/sweep";
import { TIMED_JOBS } from "../../server/src/jobs/timedJobs";
import { inboxOf, signedIn } from "../../server/src/testing/accounts";
import { at, isoAt } from "../../server/src/testing/fixedRecords";
import { startLoopbackSite } from "../../server/src/testing/loopbackSite";
import { expect, test } from "../support/fixtures";
import { fillSignIn, openSignedIn } from "../support/signIn";

const button = (page, name) => page.getByRole("button", { name });
const notifyMe = (page) => page.getByRole("switch", { name: "Notify me" });

/** Records every toast, which is how the web app shows a push. */
async function recordToasts(page) {
  await page.clock.install();
  await page.addInitScript(() => {
    const seen = new WeakMap();
    window.toasts = [];
    new MutationObserver(() => {
      for (const toast of document.querySelectorAll("[role=alert]")) {
        if (seen.get(toast) !== toast.textContent) window.toasts.push(toast.textContent);
        seen.set(toast, toast.textContent);
      }
    }).observe(document, { childList: true, characterData: true, subtree: true });
  });
  return async (text) =>
    (await page.evaluate(() => window.toasts)).filter((toast) => toast.includes(text));
}

async function nextInboxPoll(page) {
  const polled = page.waitForResponse("**/api/notifications");
  await page.clock.fastForward("00:21");
  await (await polled).finished();
}

test("check 3: a followed course sends exactly one push when registration opens", async ({
  page,
  server,
}) => {
  const toastsWith = await recordToasts(page);
  const account = await signedIn(server);
  const [course] = await server.addCourses({ applyStart: isoAt("2027-01-07 10:00") });
  await page.goto(`/courses/${course.id}`);
  await notifyMe(page).click();
  await fillSignIn(page, account);
  await expect(notifyMe(page)).toBeChecked();

  for (const time of ["10:00", "10:01", "10:02"]) {
    server.clock.now = at(`2027-01-07 ${time}`);
    await TIMED_JOBS.sendCourseAlerts.run(server.context);
    await nextInboxPoll(page);
    await expect.poll(() => toastsWith("Registration opens Thu, Jan 7 10:00")).toHaveLength(1);
  }
  expect(await inboxOf(server, account)).toMatchObject([
    { kind: "courseOpen", refId: course.id, delivered: true },
  ]);
});

const withLibrary = test.extend({
  async titles({}, use) {
    await use(["Watercolour for Beginners"]);
  },
  async serverOptions({ titles }, use) {
    const row = (title, index) =>
      `<tr><td><a href="/view?id=${index}">${title}</a></td><td>2027-01-04 10:00 ~ 2027-01-20 18:00</td><td>초등학생</td></tr>`;
    const site = await startLoopbackSite(
      () =>
        `<table><thead><tr><th>강좌명</th><th>접수기간</th><th>대상</th></tr></thead><tbody>${titles.map(row).join("")}</tbody></table>`,
    );
    const library = { id: "central", name: "중앙도서관", kind: "library", url: `${site.url}/list` };
    await use({ city: { institutions: [library], news: [] } });
    await site.close();
  },
});

withLibrary(
  "check 4: a keyword alert sends one push that opens the new course",
  async ({ page, server, titles }) => {
    const toastsWith = await recordToasts(page);
    const account = await signedIn(server);
    await sweep(server.context, { force: true });
    await openSignedIn(page, "/alerts", account);
    await button(page, "Add keyword alert").click();
    await page.getByRole("textbox", { name: "Keyword" }).fill("coding");
    await button(page, "Save").click();
    await expect(button(page, "Delete the alert for coding")).toBeVisible();

    titles.push("Kids Coding Club");
    expect(await sweep(server.context, { force: true })).toMatchObject([
      { status: "ok", added: 1 },
    ]);
    await sweep(server.context, { force: true });
    await nextInboxPoll(page);
    await page.getByRole("alert").getByRole("button", { name: "Open" }).click();

    await expect(page.getByRole("heading", { name: "Kids Coding Club" })).toBeVisible();
    await nextInboxPoll(page);
    expect(await toastsWith("Kids Coding Club")).toHaveLength(1);
    expect(await inboxOf(server, account)).toHaveLength(1);
  },
);

test("check 6: adding to the calendar twice gives one set of events", async ({ page, server }) => {
  const [course] = await server.addCourses({});
  await page.goto(`/courses/${course.id}`);
  async function add() {
    const download = page.waitForEvent("download");
    await button(page, "Add to calendar").click();
    return readFileSync(await (await download).path(), "utf8").replaceAll("\r\n ", "");
  }
  const both = (await add()) + (await add());

  // A calendar holds one event per UID.
  const distinct = (name) => [...new Set(both.match(new RegExp(`^${name}:.*`, "gm")))];
  expect(distinct("UID")).toHaveLength(course.sessions.length);
  expect(distinct("DTSTART")).toEqual(["DTSTART:20270202T010000Z", "DTSTART:20270209T010000Z"]);
});

test("check 11: feedback that its author deletes leaves the board", async ({ page, server }) => {
  const account = await signedIn(server);
  await openSignedIn(page, "/feedback", account);
  await button(page, "Write feedback").click();
  await page.getByRole("radio", { name: "Request" }).click();
  await page.getByRole("textbox", { name: "Your feedback" }).fill("Please add evening classes");
  await button(page, "Post").click();
  await expect(page.getByText("Request · 14:40 · My post")).toBeVisible();

  await button(page, "Delete").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText("No feedback yet")).toBeVisible();
  await expect(page.getByText("Please add evening classes")).toHaveCount(0);
  expect((await server.call("GET", "/api/feedback", account)).body.posts).toEqual([]);
});

test("check 12: a guest's Notify me opens Sign-in, and is saved afterwards", async ({
  page,
  server,
}) => {
  const account = await signedIn(server);
  const [course] = await server.addCourses({});
  await page.goto(`/courses/${course.id}`);
  await notifyMe(page).click();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await fillSignIn(page, account);

  await expect(page).toHaveURL(`/courses/${course.id}`);
  await expect(notifyMe(page)).toBeChecked();
  const { follows } = (await server.call("GET", "/api/follows", account)).body;
  expect(follows).toMatchObject([{ courseId: course.id }]);
});
