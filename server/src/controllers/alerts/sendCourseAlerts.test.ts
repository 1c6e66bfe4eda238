import { inRounds, round } from "@local-courses/core/testing/courses";
import { expect, test } from "vitest";
import { updateCourses } from "../../models/courses/courses";
import { inboxOf, signedIn } from "../../testing/accounts";
import { at, isoAt } from "../../testing/fixedRecords";
import { serverForTest } from "../../testing/serverForTest";
import { sendCourseAlerts } from "./sendCourseAlerts";

const WINDOW = { applyStart: isoAt("2027-01-11 10:00"), applyEnd: isoAt("2027-01-15 18:00") };
const OPEN_ALREADY = { applyStart: isoAt("2027-01-04 10:00") };

async function following(overrides = {}) {
  const server = await serverForTest();
  const account = await signedIn(server);
  let [course] = await server.addCourses({ ...WINDOW, ...overrides });
  const setFollow = (method) => server.call(method, `/api/courses/${course.id}/follow`, account);
  expect((await setFollow("PUT")).status).toBe(204);
  return {
    server,
    account,
    course,
    setFollow,
    revise: (changes) => updateCourses(server.context.db, [(course = { ...course, ...changes })]),
    runAt(time) {
      server.clock.now = at(`2027-01-${time}`);
      return sendCourseAlerts(server.context);
    },
  };
}

test("sends one alert at opening and one at 09:00 on the closing day", async () => {
  const { server, account, course, runAt } = await following();
  const sent = [];
  for (const time of ["11 09:59", "11 10:00", "11 10:01", "15 08:59", "15 09:00", "15 09:01"]) {
    sent.push(await runAt(time));
  }
  expect(sent).toEqual([0, 1, 0, 0, 1, 0]);
  expect(await inboxOf(server, account)).toMatchObject([
    { kind: "courseClose", refId: course.id, title: course.title, moment: WINDOW.applyEnd },
    { kind: "courseOpen", refId: course.id, moment: WINDOW.applyStart, hasTime: true },
  ]);
  expect((await server.call("GET", "/api/follows", account)).body.follows).toMatchObject([
    { courseId: course.id, notifiedOpen: true, notifiedClose: true },
  ]);
});

test("sends nothing for a moment before the follow", async () => {
  const { server, course, runAt, setFollow } = await following();
  const latecomer = await signedIn(server);
  server.clock.now = at("2027-01-11 10:00:30");
  await server.call("PUT", `/api/courses/${course.id}/follow`, latecomer);
  expect(await runAt("11 10:01")).toBe(1);
  expect(await inboxOf(server, latecomer)).toEqual([]);

  await setFollow("DELETE");
  await setFollow("PUT");
  expect(await runAt("11 10:02")).toBe(0);
});

test("on an opening day with no hour, those who followed before the site opened hear of it", async () => {
  const today = { applyStart: isoAt("2027-01-06 00:00"), applyStartHasTime: false };
  const { server, course, revise, runAt } = await following({ ...today, sourceState: "upcoming" });
  expect(await runAt("06 14:41")).toBe(0);
  await revise({ sourceState: "open" });
  const latecomer = await signedIn(server);
  await server.call("PUT", `/api/courses/${course.id}/follow`, latecomer);
  expect([await runAt("06 15:00"), await runAt("06 15:01")]).toEqual([1, 0]);
  expect(await inboxOf(server, latecomer)).toEqual([]);
});

test("following again keeps an alert that is already due", async () => {
  const { server, runAt, setFollow } = await following();
  server.clock.now = at("2027-01-11 10:00:30");
  await setFollow("PUT");
  expect(await runAt("11 10:01")).toBe(1);
});

test("catches up after an outage, but not once registration has ended", async () => {
  expect(await (await following()).runAt("15 17:00")).toBe(2);
  expect(await (await following()).runAt("15 18:01")).toBe(0);
});

test.each([
  [{ removedAt: isoAt("2027-01-06 14:00") }, "withdrawn"],
  [{ sourceState: "cancelled" }, "cancelled"],
])("tells once of %o, sends nothing more, and refuses a follow", async (changes, reason) => {
  const { server, account, course, runAt, revise, setFollow } = await following();
  await revise(changes);
  expect((await setFollow("PUT")).body.code).toBe("courseClosed");
  expect([await runAt("06 14:41"), await runAt("06 14:42"), await runAt("11 10:00")]).toEqual([
    1, 0, 0,
  ]);
  expect(await inboxOf(server, account)).toMatchObject([
    { kind: "courseCancelled", refId: course.id, title: course.title, reason },
  ]);
});

test("a deadline that moves within its day is corrected, and one on another day alerts anew", async () => {
  const { server, account, runAt, revise } = await following(OPEN_ALREADY);
  expect(await runAt("15 09:00")).toBe(1);
  await revise({ applyEnd: isoAt("2027-01-15 13:00") });
  expect([await runAt("15 10:00"), await runAt("15 10:01"), await runAt("15 12:00")]).toEqual([
    1, 0, 0,
  ]);
  expect((await inboxOf(server, account))[0]).toMatchObject({
    moment: isoAt("2027-01-15 13:00"),
    corrected: true,
  });
  await revise({ applyEnd: isoAt("2027-01-18 18:00") });
  expect([await runAt("18 08:59"), await runAt("18 09:00")]).toEqual([0, 1]);
});

test("on the closing day each follower gets one alert, by when they followed", async () => {
  const { server, course, runAt } = await following(OPEN_ALREADY);
  const followers = [];
  for (const time of ["09:00:30", "17:30"]) {
    server.clock.now = at(`2027-01-15 ${time}`);
    followers.push(await signedIn(server));
    await server.call("PUT", `/api/courses/${course.id}/follow`, followers.at(-1));
  }
  const sent = [];
  for (const time of ["09:01", "16:59", "17:00", "17:31"]) sent.push(await runAt(`15 ${time}`));
  expect(sent).toEqual([1, 0, 1, 0]);
  expect(await inboxOf(server, followers[0])).toMatchObject([
    { sentAt: isoAt("2027-01-15 17:00") },
  ]);
});

test("every round has its two alerts, even where rounds overlap", async () => {
  const { server, account, runAt } = await following(
    inRounds(
      round("우선", "2027-01-07 10:00", "2027-01-12 18:00"),
      round("일반", "2027-01-08 10:00", "2027-01-14 18:00"),
    ),
  );
  for (const time of ["07 10:00", "08 10:00", "08 10:01", "12 09:00", "14 09:00", "14 17:00"]) {
    await runAt(time);
  }
  expect((await inboxOf(server, account)).map(({ round, kind }) => `${round} ${kind}`)).toEqual([
    "일반 courseClose",
    "우선 courseClose",
    "일반 courseOpen",
    "우선 courseOpen",
  ]);
});

test("an application stops that resident's closing alert until it is taken back", async () => {
  const { server, account, course, runAt, setFollow } = await following(OPEN_ALREADY);
  await server.call("PUT", `/api/courses/${course.id}/follow`, await signedIn(server));
  const say = (application) =>
    server.call("PUT", `/api/courses/${course.id}/follow/application`, {
      ...account,
      body: { application },
    });
  await say("applied");
  expect((await server.call("GET", "/api/follows", account)).body.follows).toMatchObject([
    { application: "applied" },
  ]);
  expect([await runAt("15 09:00"), await inboxOf(server, account)]).toEqual([1, []]);
  await say(null);
  expect(await runAt("15 09:01")).toBe(1);
  await setFollow("DELETE");
  expect((await say("waiting")).status).toBe(404);
});

test("a follow that release 0.1.0 marked by the day does not alert again", async () => {
  const { server, account, runAt } = await following();
  await server.context.db
    .updateTable("follows")
    .set({ notifiedOpenFor: "2027-01-11", notifiedCloseFor: "2027-01-15" })
    .execute();
  expect([await runAt("15 09:01"), await runAt("15 17:00")]).toEqual([0, 0]);
  expect((await server.call("GET", "/api/follows", account)).body.follows).toMatchObject([
    { notifiedOpen: true, notifiedClose: true },
  ]);
});

test("an undated course alerts when its source opens it, unless it was open at the follow", async () => {
  const undated = { applyStart: null, applyEnd: null };
  const { runAt, revise } = await following({ ...undated, sourceState: "upcoming" });
  expect(await runAt("11 10:00")).toBe(0);
  await revise({ sourceState: "open" });
  expect([await runAt("11 10:01"), await runAt("11 10:02")]).toEqual([1, 0]);
  expect(await (await following(undated)).runAt("11 10:00")).toBe(0);
});

test("jobs that run side by side send each alert once", async () => {
  const { server, course, runAt } = await following();
  for (let count = 0; count < 20; count++) {
    await server.call("PUT", `/api/courses/${course.id}/follow`, await signedIn(server));
  }
  await Promise.all([runAt("11 10:00"), runAt("11 10:00"), runAt("11 10:00")]);
  const rows = await server.context.db.selectFrom("notifications").select("userId").execute();
  expect(rows).toHaveLength(21);
  expect(new Set(rows.map(({ userId }) => userId)).size).toBe(21);
});

test("an alert that could not be stored is still owed", async () => {
  const { server, runAt } = await following();
  const { schema } = server.context.db;
  await schema.alterTable("notifications").renameTo("elsewhere").execute();
  await expect(runAt("11 10:00")).rejects.toThrow(/notifications/);
  await schema.alterTable("elsewhere").renameTo("notifications").execute();
  expect(await runAt("11 10:01")).toBe(1);
});

test("a follow leaves the list with its course", async () => {
  const { server, account } = await following();
  server.clock.now = at("2027-01-16 17:59");
  expect((await server.call("GET", "/api/follows", account)).body.follows).toHaveLength(1);
  server.clock.now = at("2027-01-16 18:00");
  expect((await server.call("GET", "/api/follows", account)).body.follows).toEqual([]);
});
