import { describe, expect, test } from "vitest";
import { MAINTENANCE_PAGE } from "../../../testing/cannedSource";
import { isoAt } from "../../../testing/fixedRecords";
import { readLive } from "../../../testing/liveSource";
import { siteForTest } from "../../../testing/siteForTest";

const ROW = {
  name: "도예 &amp; 물레",
  applyFrom: "2027-01-04 10:00",
  applyTo: "2027-01-08 18:00",
  room: { name: "공방" },
  stateCode: "02",
};
const rowsOf = (count, more = {}) =>
  Array.from({ length: count }, (_, index) => ({ ...ROW, no: index + 1, ...more }));
const SETTINGS = {
  rows: "data.list",
  total: "data.count",
  id: "no",
  link: "/course?no={no}",
  fields: {
    title: "name",
    applyPeriod: "{applyFrom} ~ {applyTo}",
    venue: "hall|room.name",
    state: "stateCode",
  },
  words: { state: { "02": "접수중" } },
};
const replyOf = (list, count = list.length) => ({ data: { list, count } });

async function read(answer, settings = {}, query = "") {
  const site = await siteForTest((request) => {
    const reply = typeof answer === "function" ? answer(request) : answer;
    return typeof reply === "string" ? reply : JSON.stringify(reply);
  });
  const keys = { reader: "json-list", json: { ...SETTINGS, ...settings } };
  return { ...(await readLive(`${site.url}/api${query}`, keys)), site };
}

test("reads each column from its field", async () => {
  const { courses, site } = await read(replyOf(rowsOf(1)));
  expect(courses).toMatchObject([
    {
      externalId: "1",
      title: "도예 & 물레",
      applyStart: isoAt("2027-01-04 10:00"),
      applyEnd: isoAt("2027-01-08 18:00"),
      venue: "공방",
      sourceState: "open",
      applyUrl: `${site.url}/course?no=1`,
    },
  ]);
  expect(site.requests).toHaveLength(1);
});

test.each([
  ["2027-01-08T09:00:00.000+00:00", "2027-01-08 18:00"],
  ["2027-01-08T18:00:00", "2027-01-08 18:00"],
  [Date.parse("2027-01-08T09:00Z"), "2027-01-08 18:00"],
  [Date.parse("2027-01-07T15:00Z"), "2027-01-08 23:59:59.999"],
])("the deadline %s is %s in Korea", async (applyTo, deadline) => {
  expect((await read(replyOf(rowsOf(1, { applyTo })))).courses).toMatchObject([
    { applyEnd: isoAt(deadline) },
  ]);
});

test("a link may be a whole field, if it is a web address", async () => {
  const rows = ["/c?a=1&copy=2", "javascript:go()"].map((href, no) => ({ ...ROW, no, href }));
  const { courses, site } = await read(replyOf(rows), { link: "href" });
  expect(courses.map(({ applyUrl }) => applyUrl)).toEqual([
    `${site.url}/c?a=1&copy=2`,
    `${site.url}/api`,
  ]);
});

test("course pages are read where the settings ask", async () => {
  const page = "<dl><dt>수강료</dt><dd>5,000원</dd><dt>대상</dt><dd>성인</dd></dl>";
  const answer = ({ url }) => (url.pathname === "/course" ? page : replyOf(rowsOf(1)));
  expect((await read(answer, { readCoursePages: true })).courses).toMatchObject([{ fee: 5000 }]);
});

describe("paging", () => {
  const from = (start) => replyOf(rowsOf(25).slice(start, start + 10), 25);

  test.each([
    [
      "the address",
      { paging: { at: { first: 0, step: 10 } } },
      ({ url }) => from(+url.searchParams.get("at")),
    ],
    [
      "a form",
      { form: { size: 10 }, paging: { page: { first: 1 } } },
      ({ form }) => from((form.get("page") - 1) * form.get("size")),
    ],
    [
      "a JSON body, with a header",
      {
        body: { at: { size: 10 } },
        headers: { "X-Site": "edu" },
        paging: { "at.page": { first: 0 } },
      },
      ({ body, headers }) =>
        headers["x-site"] === "edu" && headers["content-type"] === "application/json"
          ? from(JSON.parse(body).at.page * JSON.parse(body).at.size)
          : "",
    ],
    [
      "the address of a POST",
      { method: "POST", paging: { page: { first: 0 } } },
      ({ url, method }) => (method === "POST" ? from(url.searchParams.get("page") * 10) : ""),
    ],
  ])("counts in %s", async (_where, settings, answer) => {
    const { courses, site } = await read(answer, settings);
    expect(courses).toHaveLength(25);
    expect(site.requests).toHaveLength(3);
  });

  test.each([{}, { paging: { wrong: { first: 1 } } }])(
    "that is %j fails by the total",
    async (settings) => {
      await expect(read(from(0), settings)).rejects.toThrow("10 of 25");
    },
  );
});

test.each([
  [replyOf([]), {}],
  [replyOf(null, 0), {}],
  [{ result: "OK", error: false, ...replyOf([]) }, {}],
  [{ code: "S1", ...replyOf([]) }, { expect: { code: "S1" } }],
])("%j is an empty list", async (reply, settings) => {
  expect((await read(reply, settings)).courses).toEqual([]);
});

test.each([
  ["a web page", MAINTENANCE_PAGE, {}, "did not answer with JSON"],
  [
    "rows elsewhere",
    { items: [] },
    {},
    /no list of rows at "rows": "data.list". The reply has: items/,
  ],
  ["no total", { data: { list: rowsOf(1) } }, {}, 'no number at "total"'],
  ["no rows under a total", replyOf([], 4), {}, "0 of 4"],
  ["an error with an empty list", { success: false, ...replyOf([]) }, {}, '"success": false'],
  ["another code", { code: "E9", ...replyOf([]) }, { expect: { code: "S1" } }, '"E9" as "code"'],
  [
    "a renamed field",
    replyOf(rowsOf(2, { applyTo: undefined })),
    {},
    /no field "applyTo" for "applyPeriod". A row has: name,/,
  ],
  ["a blank title", replyOf(rowsOf(1, { name: null })), {}, 'nothing in "name" on row 1'],
  [
    "an id that is shared",
    replyOf([...rowsOf(1), ...rowsOf(1, { name: "요가" })]),
    {},
    'two courses the id "1"',
  ],
])("%s fails with its cause", async (_what, reply, settings, cause) => {
  await expect(read(reply, settings)).rejects.toThrow(cause);
});

test.each([
  [{ fields: { venue: "room" } }, /Name the field for/],
  [{ fields: { title: "name", deadline: "to" } }, /deadline/],
  [{ id: "{no" }, /Close each brace/],
  [{ form: {}, body: {} }, /not both/],
  [{ method: "GET", form: {} }, /A GET has no/],
  [{ headers: { referer: "https://a.example/강좌" } }, /Use ASCII/],
])("the settings %j are refused", async (settings, cause) => {
  await expect(read("", settings)).rejects.toThrow(cause);
});
