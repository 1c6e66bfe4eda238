import { buildSections } from "@local-courses/core/rules/courseSections";
import { courseSchema } from "@local-courses/core/schemas/course";
import {
  inRounds,
  isoAt,
  listedCourse,
  round,
  TEST_NOW,
} from "@local-courses/core/testing/courses";
import { dehydrate, QueryClient } from "@tanstack/react-query";
import { deviceStorage } from "../deviceStorage";
import { deserializeCache, serializeCache } from "./cacheFormat";
import { chunkedStorage } from "./chunkedStorage";

beforeEach(() => deviceStorage.clear());

function cacheOf(courses) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  client.setQueryData(["courses"], { courses, institutions: [], etag: "a" });
  client.setQueryData(["city"], { name: "한빛\n" });
  return { timestamp: 1, buster: "", clientState: dehydrate(client) };
}

test("the saved lists open whole", () => {
  const courses = [
    listedCourse({ title: '줄\n바꿈 "1" 😀', fee: null }),
    listedCourse({ title: "1", fee: 1, sessions: [], audiences: [] }),
    listedCourse(
      inRounds(
        round("1차", "2027-01-04 10:00", "2027-01-08 18:00"),
        round(null, "2027-01-11 10:00", "2027-01-12 18:00"),
      ),
    ),
  ];
  const { queries } = deserializeCache(serializeCache(cacheOf(courses))).clientState;
  expect(queries.map(({ state }) => state.data)).toEqual([
    { courses, institutions: [], etag: "a" },
    { name: "한빛\n" },
  ]);
});

test("the first format stays readable", () => {
  const saved = [
    '{"fields":["id","fee"],"values":["a",null],"sessions":[{"date":"2027-02-02","start":"10:00","end":null}],"rows":[[[0],0,1]]}',
    '{"clientState":{"queries":[{"queryKey":["courses"],"state":{"data":{"courses":[]}}}]}}',
  ].join("\n");
  expect(deserializeCache(saved).clientState.queries[0].state.data.courses).toEqual([
    {
      id: "a",
      fee: null,
      rounds: [],
      applyText: null,
      birthYears: null,
      sessions: [{ date: "2027-02-02", start: "10:00", end: null }],
    },
  ]);
});

test("a list saved before courses had rounds opens whole, and sorts into sections", () => {
  const course = listedCourse({ applyEnd: isoAt("2027-01-08 18:00"), birthYears: null });
  const { rounds: _rounds, applyText: _text, birthYears: _years, ...released } = course;
  const saved = serializeCache(cacheOf([released]));
  const { courses } = deserializeCache(saved).clientState.queries[0].state.data;
  expect(courseSchema.array().parse(courses)).toEqual([course]);
  expect(buildSections(courses, TEST_NOW).closingThisWeek).toEqual([course]);
});

test("a long value goes into rows that Android can read, and no character is cut in two", async () => {
  const value = `가${"😀".repeat(500_000)}`;
  await chunkedStorage().setItem("lists", value);
  for (const [, row] of await deviceStorage.multiGet(await deviceStorage.getAllKeys())) {
    expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
    expect(row.isWellFormed()).toBe(true);
  }
  expect((await chunkedStorage().getItem("lists")) === value).toBe(true);
});

test("only changed rows are written, and surplus ones are deleted", async () => {
  const storage = chunkedStorage();
  const start = "a".repeat(400_000);
  await storage.setItem("lists", `${start}${start}1`);
  await storage.setItem("lists", `${start}2`);
  expect(deviceStorage.multiSet.mock.lastCall[0]).toEqual([
    ["lists.1", "2"],
    ["lists", expect.any(String)],
  ]);
  expect((await deviceStorage.getAllKeys()).sort()).toEqual(["lists", "lists.0", "lists.1"]);
});

test("two tabs never leave a mixture of their rows", async () => {
  const [first, second] = [chunkedStorage(), chunkedStorage()];
  const start = "a".repeat(400_000);
  await first.setItem("lists", `${start}1`);
  await second.setItem("lists", `${"b".repeat(400_000)}2`);
  await first.setItem("lists", `${start}3`);
  expect((await chunkedStorage().getItem("lists")) === `${start}3`).toBe(true);
});
