import { MINUTE, toIso } from "@local-courses/core/rules/koreaTime";
import { expect, test } from "vitest";
import { inboxOf, signedIn } from "../../testing/accounts";
import { isoAt, TEST_NOW } from "../../testing/fixedRecords";
import { addNewCourses } from "../../testing/newCourses";
import { serverForTest } from "../../testing/serverForTest";
import { announceNewCourses, LONGEST_HOLD } from "./announceNewCourses";

async function watching(...alerts) {
  const server = await serverForTest();
  const account = await signedIn(server);
  for (const body of alerts) await server.call("POST", "/api/keyword-alerts", { ...account, body });
  return {
    server,
    account,
    setSource: (id, columns) =>
      server.context.db.updateTable("sources").set(columns).where("id", "=", id).execute(),
    async announce() {
      await announceNewCourses(server.context);
      return inboxOf(server, account);
    },
  };
}

test.each([
  ["coding", "Kids Coding Club", 1],
  ["ＡＩ", "생활 속 ai", 1],
  ["코딩", "어린이코딩".normalize("NFD"), 1],
  ["c++", "C++ 입문", 1],
  ["%_", "서예", 0],
  ["art", "Guitar tuning", 0],
])("%s against %s gives %i", async (keyword, title, count) => {
  const { server, announce } = await watching({ keyword });
  const [course] = await addNewCourses(server, { title });
  expect(await announce()).toMatchObject(Array(count).fill({ kind: "keyword", refId: course.id }));
});

test("groups a keyword's matches across institutions and filters, once", async () => {
  const { server, account, announce } = await watching(
    { keyword: "코딩", audience: "teen" },
    { keyword: "코딩", institutionId: "portal" },
    { keyword: "도예" },
  );
  await addNewCourses(
    server,
    { title: "청소년 코딩", audiences: ["teen"] },
    { title: "주말 코딩", audiences: ["teen"], institutionId: "portal" },
    { title: "어린이 코딩" },
    { title: "생활 도예" },
  );
  await Promise.all([announce(), announce(), announce()]);
  const inbox = await announce();
  expect(inbox.map(({ keyword, count }) => `${keyword} ${count}`).sort()).toEqual([
    "도예 1",
    "코딩 2",
  ]);

  const { id, courseIds } = inbox.find(({ count }) => count === 2);
  expect(courseIds).toHaveLength(2);
  await server.call("POST", "/api/notifications/delivered", { ...account, body: { ids: [id] } });
  expect((await announce()).find((one) => one.id === id)).not.toHaveProperty("courseIds");
  const { body } = await server.call("GET", `/api/notifications/${id}/courses`, account);
  expect(body.courses.map(({ title }) => title).sort()).toEqual(["주말 코딩", "청소년 코딩"]);
});

test("is silent about a first import and about closed courses", async () => {
  const { server, announce } = await watching({ keyword: "코딩" });
  await server.addCourses({ title: "처음 읽은 코딩" });
  await addNewCourses(server, { title: "끝난 코딩", applyEnd: isoAt("2027-01-06 12:00") });
  await addNewCourses(server, { title: "일찍 마감한 코딩", sourceState: "closed" });
  expect(await announce()).toEqual([]);
});

test.each([
  ["is being read by another server", { leaseUntil: toIso(TEST_NOW + MINUTE) }],
  ["was left unread by a crash", { nextRunAt: toIso(TEST_NOW - MINUTE) }],
])("waits for a source that %s", async (_name, unfinished) => {
  const { server, announce, setSource } = await watching({ keyword: "코딩" });
  await addNewCourses(server, { title: "코딩 1" });
  await setSource("lakeside", unfinished);
  expect(await announce()).toEqual([]);

  await addNewCourses(server, { title: "코딩 2", institutionId: "lakeside" });
  await setSource("lakeside", { leaseUntil: null });
  expect(await announce()).toMatchObject([{ count: 2 }]);
});

test("does not wait for news, nor for ever", async () => {
  const { server, announce, setSource } = await watching({ keyword: "코딩" });
  await addNewCourses(server, { title: "코딩 1" });
  await setSource("press", { nextRunAt: toIso(TEST_NOW) });
  expect(await announce()).toHaveLength(1);

  await addNewCourses(server, { title: "코딩 2" });
  await setSource("lakeside", { nextRunAt: toIso(TEST_NOW) });
  server.clock.now += LONGEST_HOLD;
  expect(await announce()).toHaveLength(2);
});
