import { expect, test } from "vitest";
import { unannouncedSince } from "../../models/accounts/newCourses";
import { editableSite } from "../../testing/editableSite";
import { courseSiteForTest, serverReading } from "../../testing/libraryForTest";
import { signedIn } from "../../testing/accounts";
import { sweep } from "../sources/sweep";
import { listCourses } from "./courseList";

const row = (no, cells = {}) => ({
  no,
  cells: {
    강좌명: `수채화 ${no}반`,
    접수기간: "2027-01-04 10:00 ~ 2027-01-07 18:00",
    "신청/정원": "3 / 20",
    ...cells,
  },
});

test("a course's page is read when it is new, when its row changes, daily, and on request", async () => {
  const site = await editableSite([
    row(1),
    row(2),
    row(3, { 접수기간: "2026-12-01 ~ 2026-12-20" }),
  ]);
  const pagesAt = async (time, options) => (await site.readAt(time, options)).pagesRead;
  expect(await pagesAt("2027-01-06 06:00")).toEqual([1, 2]);
  const [before] = await site.listed();

  site.rows = [row(4), row(1, { "신청/정원": "9 / 20" }), row(2, { 강좌명: "수채화 심화반" })];
  expect(await pagesAt("2027-01-06 12:00")).toEqual([4, 2]);
  expect((await site.listed())[0]).toEqual({
    ...before,
    applied: 9,
    updatedAt: expect.any(String),
  });
  expect(await pagesAt("2027-01-06 20:00")).toEqual([]);
  expect(await pagesAt("2027-01-07 06:00")).toEqual([1]);
  expect(await pagesAt("2027-01-07 07:00", { full: true })).toEqual([4, 1, 2]);
});

test("a new source's courses are listed before their pages are read, and announce nothing", async () => {
  const site = await courseSiteForTest("central", 12);
  const server = await serverReading([site]);
  const { token } = await signedIn(server);
  await server.call("POST", "/api/keyword-alerts", { token, body: { keyword: "독서" } });
  const pageAsked = new Promise((resolve) => {
    site.fault = ({ url }) => {
      if (url.pathname !== "/view") return undefined;
      site.fault = undefined;
      return new Promise((answer) => resolve(answer));
    };
  });

  const swept = sweep(server.context);
  const answer = await pageAsked;
  const { courses: early } = await listCourses(server.context);
  expect(early).toHaveLength(12);
  expect(await unannouncedSince(server.context.db)).toBeUndefined();
  answer("<table><tr><th>수강료</th><td>무료</td></tr><tr><th>장소</th><td>공방</td></tr></table>");

  expect(await swept).toMatchObject([{ status: "ok", added: 12, changed: 0 }]);
  const { courses } = await listCourses(server.context);
  expect(courses).toMatchObject(early.map(({ id }) => ({ id, fee: expect.any(Number) })));
  expect(await server.context.db.selectFrom("notifications").selectAll().execute()).toEqual([]);
});
