import { MINUTE, toIso } from "@local-courses/core/rules/koreaTime";
import { isoAt } from "@local-courses/core/testing/courses";
import { sendCourseAlerts } from "../server/src/controllers/alerts/sendCourseAlerts";
import { updateCourses } from "../server/src/models/courses/courses";
import { markChanged } from "../server/src/models/marks";
import { signedIn } from "../server/src/testing/accounts";
import { expect, test } from "./support/fixtures";
import { fillSignIn, openSignedIn } from "./support/signIn";

async function following(server, facts = {}) {
  const account = await signedIn(server);
  const [course] = await server.addCourses(facts);
  await server.call("PUT", `/api/courses/${course.id}/follow`, account);
  return { account, course };
}

async function revise(server, course, changes) {
  const { db } = server.context;
  await updateCourses(db, [{ ...course, ...changes, updatedAt: toIso(server.clock.now) }]);
  await markChanged(db, "courses");
}

// The server's clock stands at 14:40.
for (const [closes, promise] of [
  ["18:00", "Next alert: Wed, Jan 6 17:00"],
  ["15:00", "It closes too soon for an alert."],
]) {
  test(`following a course that closes today at ${closes} says what to expect`, async ({
    page,
    server,
  }) => {
    const [course] = await server.addCourses({ applyEnd: isoAt(`2027-01-06 ${closes}`) });
    await page.goto(`/courses/${course.id}`);
    await page.getByRole("switch", { name: "Notify me" }).last().click();
    await fillSignIn(page, await signedIn(server));
    await expect(page.getByText(promise).first()).toBeVisible();
  });
}

test("a deadline that moves while Alerts is open is shown", async ({ page, server }) => {
  const { account, course } = await following(server);
  await page.clock.install({ time: server.clock.now });
  await openSignedIn(page, "/alerts", account);
  await expect(page.getByText("Registration closes Wed, Jan 20 18:00")).toBeVisible();
  await revise(server, course, { applyEnd: isoAt("2027-01-22 13:00") });
  server.clock.now += 5 * MINUTE;
  await page.clock.fastForward(5 * MINUTE);
  await expect(page.getByText("Registration closes Fri, Jan 22 13:00")).toBeVisible();
});

test("a cancelled course says so in the inbox and among the follows", async ({ page, server }) => {
  const { account, course } = await following(server);
  await revise(server, course, { sourceState: "cancelled" });
  await sendCourseAlerts(server.context);
  await openSignedIn(page, "/alerts", account);
  const rows = page.getByRole("button", { name: "The institution has cancelled this course." });
  await expect(rows.filter({ hasText: "Received" })).toBeVisible();
  await expect(rows.filter({ hasText: "중앙도서관" })).toBeVisible();
});

test("a followed course reads in Alerts as it does in the list", async ({ page, server }) => {
  const today = { applyStart: isoAt("2027-01-06 00:00"), applyStartHasTime: false };
  const { account } = await following(server, { ...today, sourceState: "upcoming" });
  const [full] = await server.addCourses({ sourceState: "closed" });
  await server.call("PUT", `/api/courses/${full.id}/follow`, account);
  await openSignedIn(page, "/alerts", account);
  await expect(page.getByRole("button", { name: "Registration opens Wed, Jan 6" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Closed early" })).toBeVisible();
});

test("a restarted app keeps its alerts until the account is deleted", async ({ page, server }) => {
  const { account, course } = await following(server);
  await openSignedIn(page, "/alerts", account);
  await expect(page.getByText("Registration closes Wed, Jan 20 18:00")).toBeVisible();
  const toggle = page.getByRole("switch", { name: "Notify me" }).last();
  await page.goto(`/courses/${course.id}`);
  await expect(toggle).toBeChecked();
  await server.call("DELETE", "/api/account", account);
  await page.reload();
  await expect(toggle).not.toBeChecked();
});

test("an account deleted on another device is no longer notifying", async ({ page, server }) => {
  const { account, course } = await following(server);
  await page.clock.install({ time: server.clock.now });
  await openSignedIn(page, "/alerts", account);
  await expect(page.getByText("Registration closes Wed, Jan 20 18:00")).toBeVisible();
  await server.call("DELETE", "/api/account", account);
  await page.clock.fastForward(MINUTE);
  await expect(page.getByRole("heading", { name: "Sign in" }).last()).toBeVisible();
  await page.goto(`/courses/${course.id}`);
  await expect(page.getByRole("switch", { name: "Notify me" }).last()).not.toBeChecked();
});
