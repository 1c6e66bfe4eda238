import { expect, test } from "vitest";
import { MAINTENANCE_PAGE, readCanned } from "../../../testing/cannedSource";
import { isoAt } from "../../../testing/fixedRecords";

const SOURCE = {
  reader: "hdream",
  url: "https://api.example/user/program",
  linkTemplate: "https://www.example/program/{id}",
} as const;
const ROW = {
  PROGRAM_TITLE: "승무원 진로 체험",
  APPLY_PERIOD: "2027.01.07 00:00 ~ 2027.01.11 00:00",
  PRGROM_PERIOD: "2027.01.16 10:00 ~ 2027.01.16 12:00",
  PROGRAM_APPLY_STATUS: "wait",
  EXPERIENCE_TARGET: "중학생",
  EXPERIENCE_TYPE: "진로",
  COST_YN: "N",
  COST: null,
  MAX_APPLY: 15,
  APPLY_COUNT: 0,
  SHOW_PLACE_NAME: "",
  PLACE_NAME: "체험관",
};
const api =
  (count, more = {}) =>
  ({ url }) => {
    const start = Number(new URL(url).searchParams.get("startRow"));
    const rows = Array.from({ length: count }, (_, index) => ({
      ...ROW,
      PROGRAM_ID: index + 1,
      TOTAL_COUNT: count,
      ...more,
    }));
    return JSON.stringify({ code: "response.ok", data: rows.slice(start, start + 10) });
  };

test("reads a programme, whose midnight deadline stays in the week that ends", async () => {
  expect((await readCanned(api(1), SOURCE)).courses).toMatchObject([
    {
      externalId: "1",
      title: "승무원 진로 체험",
      audiences: ["teen"],
      audienceText: "중학생",
      field: "career",
      fee: 0,
      feeText: "무료",
      capacity: 15,
      applied: 0,
      selection: null,
      applyStart: isoAt("2027-01-07 00:00"),
      applyStartHasTime: true,
      applyEnd: isoAt("2027-01-10 23:59:59.999"),
      applyEndHasTime: true,
      classStart: "2027-01-16",
      classEnd: "2027-01-16",
      sessions: [{ date: "2027-01-16", start: "10:00", end: "12:00" }],
      scheduleText: "10:00 ~ 12:00",
      venue: "체험관",
      applyUrl: "https://www.example/program/1",
      sourceState: "upcoming",
    },
  ]);
});

test("a paid programme with no amount is not free", async () => {
  const { courses } = await readCanned(api(1, { COST_YN: "Y", COST: 0 }), SOURCE);
  expect(courses).toMatchObject([{ fee: null, feeText: "유료" }]);
});

test.each([0, 25])("reads a list of %i", async (count) => {
  expect((await readCanned(api(count), SOURCE)).courses).toHaveLength(count);
});

test.each([MAINTENANCE_PAGE, '{"code":"response.fail","data":[]}'])(
  "fails on %s",
  async (reply) => {
    await expect(readCanned(() => reply, SOURCE)).rejects.toMatchObject({ kind: "unrecognised" });
  },
);
