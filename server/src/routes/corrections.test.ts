import { DAY, HOUR, koreaInstant } from "@local-courses/core/rules/koreaTime";
import { expect, test } from "vitest";
import { sendCourseAlerts } from "../controllers/alerts/sendCourseAlerts";
import { sweep } from "../controllers/sources/sweep";
import { inboxOf, signedIn } from "../testing/accounts";
import { isoAt } from "../testing/fixedRecords";
import { libraryForTest } from "../testing/libraryForTest";

const period = (endDay, more = {}) => ({
  label: null,
  startDay: "2027-01-04",
  startTime: "10:00",
  endDay,
  endTime: "18:00",
  ...more,
});

/** A library of three courses that close on 20 January, and tools to work on the first. */
async function library() {
  const { site, server, stored, readAfter } = await libraryForTest(3);
  const staff = await signedIn(server, { role: "staff" });
  const admin = (method, path, body) =>
    server.call(method, `/api/admin${path}`, { ...staff, body });
  const [{ id }] = await stored();
  const follower = await signedIn(server);
  await server.call("PUT", `/api/courses/${id}/follow`, follower);
  return {
    id,
    site,
    server,
    admin,
    follower,
    read: () => readAfter(7 * HOUR),
    correct: (body) => admin("PUT", `/courses/${id}/correction`, body),
    flags: async () => (await admin("GET", `/courses/${id}`)).body.changedAtSource,
    listed: async () =>
      (await server.call("GET", "/api/courses")).body.courses.find((course) => course.id === id),
    alertsOn(day) {
      server.clock.now = koreaInstant(day, "09:00");
      return sendCourseAlerts(server.context);
    },
  };
}

test("a correction outlives reads, which see no change, and an undo gives the source's values back", async () => {
  const { correct, listed, read, flags } = await library();
  const before = await listed();
  const values = { title: "겨울 독서", applyUrl: "https://library.example/apply" };
  await correct({ ...values, periods: [period("2027-01-08")] });
  const corrected = await listed();
  expect(corrected).toMatchObject({ ...values, applyEnd: isoAt("2027-01-08 18:00") });
  expect(corrected.updatedAt > before.updatedAt).toBe(true);

  expect(await read()).toMatchObject({ status: "ok", added: 0, changed: 0, removed: 0 });
  expect(await listed()).toEqual(corrected);
  expect(await flags()).toEqual([]);

  await correct({});
  expect(await listed()).toEqual({ ...before, updatedAt: expect.any(String) });
  expect((await listed()).updatedAt > corrected.updatedAt).toBe(true);
});

test("only a corrected value that the source changes is flagged, until staff save again", async () => {
  const { site, admin, correct, listed, read, flags } = await library();
  const correction = { periods: [period("2027-01-08")] };
  await correct(correction);
  Object.assign(site.courses[0], { applied: 9, title: "새 이름" });
  await read();
  expect(await flags()).toEqual([]);

  site.courses[0].deadline = "2027-01-22 18:00";
  await read();
  expect(await listed()).toMatchObject({
    title: "새 이름",
    applied: 9,
    applyEnd: isoAt("2027-01-08 18:00"),
    previousApplyEnd: null,
  });
  expect(await flags()).toEqual(["periods"]);
  expect((await admin("GET", "/overview")).body.correctionsToReview).toBe(1);
  await correct(correction);
  expect(await flags()).toEqual([]);

  site.courses[0].deadline = "2027-01-08 18:00";
  await read();
  expect(await flags()).toEqual([]);
});

test("a correction made while its source is being read survives that read", async () => {
  const { site, server, correct, listed } = await library();
  site.courses[0].applied = 9;
  site.fault = (request) => {
    if (request.url.pathname !== "/list") return undefined;
    site.fault = undefined;
    return correct({ title: "고친 이름" })
      .then(() => fetch(site.institution.url))
      .then((reply) => reply.text());
  };
  await sweep(server.context, { force: true });
  expect(await listed()).toMatchObject({ title: "고친 이름", applied: 9 });
});

test("alerts follow corrected rounds, and not the source's deadline", async () => {
  const { correct, listed, alertsOn, server, follower } = await library();
  const second = { label: "2차", startDay: "2027-01-11", startTime: null, endTime: null };
  await correct({
    periods: [period("2027-01-13", second), period("2027-01-08", { label: "1차" })],
  });
  expect(await listed()).toMatchObject({
    applyEnd: isoAt("2027-01-08 18:00"),
    rounds: [{ label: "1차" }, { applyEnd: "2027-01-13T14:59:59.999Z", applyEndHasTime: false }],
  });
  for (const day of ["08", "11", "13", "20"]) await alertsOn(`2027-01-${day}`);
  expect((await inboxOf(server, follower)).map(({ kind, round }) => `${kind} ${round}`)).toEqual([
    "courseClose 2차",
    "courseOpen 2차",
    "courseClose 1차",
  ]);
});

test("a hidden course is unlisted and silent through reads, and comes back with its follows", async () => {
  const { id, site, admin, correct, listed, read, alertsOn } = await library();
  await correct({ hidden: true });
  site.courses[0].applied = 9;
  await read();
  expect(await listed()).toBeUndefined();
  expect((await admin("GET", "/courses")).body.courses).toMatchObject([{ id, hidden: true }]);
  expect(await alertsOn("2027-01-20")).toBe(0);

  await correct({});
  expect(await listed()).toMatchObject({ status: "open", applied: 9, removedAt: null });
  expect(await alertsOn("2027-01-20")).toBe(1);
  expect((await admin("GET", "/courses")).body.courses).toEqual([]);
});

test("hiding silences an alert that was sent and has not rung yet", async () => {
  const { server, follower, correct, alertsOn } = await library();
  await alertsOn("2027-01-20");
  await correct({ hidden: true });
  expect(await inboxOf(server, follower)).toMatchObject([{ delivered: true }]);
});

test("a course that a wrong deadline took off the list is found by its title, and brought back", async () => {
  const { id, server, admin, correct, listed } = await library();
  server.clock.now += 20 * DAY;
  const found = async (words) =>
    (await admin("GET", `/courses?q=${encodeURIComponent(words)}`)).body.courses;
  expect(await listed()).toBeUndefined();
  expect(await found("교실1 반")).toMatchObject([{ id }]);
  expect(await found("%")).toEqual([]);
  await correct({ periods: [period("2027-02-01")] });
  expect(await listed()).toMatchObject({ status: "open" });
});

test.each([
  [{ title: " " }, { title: "required" }],
  [{ applyUrl: "javascript:alert(1)" }, { applyUrl: "badLink" }],
  [{ periods: [period("2027-01-03")] }, { "periods.0.endDay": "endsBeforeStart" }],
  [{ periods: [period(null)] }, { "periods.0.endDay": "required" }],
  [{ periods: [period("2027-01-08", { endTime: "25:00" })] }, { "periods.0.endTime": "invalid" }],
])("%j is refused beside its field", async (body, fields) => {
  const { correct } = await library();
  expect(await correct(body)).toMatchObject({ status: 400, body: { fields } });
});

test("a post about a course names it, also after an edit", async () => {
  const { id, server, follower } = await library();
  const send = (method, path, more) =>
    server.call(method, `/api/feedback${path}`, {
      ...follower,
      body: { category: "bug", body: "마감일이 달라요", ...more },
    });
  const post = (await send("POST", "", { courseId: id })).body;
  const edited = (await send("PUT", `/${post.id}`, { body: "마감 시각이 달라요" })).body;
  expect(edited.course).toEqual({ id, title: "독서 교실 1반" });
  expect((await send("POST", "", { courseId: post.id })).status).toBe(404);
});
