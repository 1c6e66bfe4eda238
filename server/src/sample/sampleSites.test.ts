import { expect, test } from "vitest";
import { TEST_NOW } from "../testing/fixedRecords";
import { serverForTest } from "../testing/serverForTest";
import { coursesAt } from "./sites/calendar/courses";
import { markup } from "../markup";
import { INSTITUTIONS } from "./sites/sources";

test("an address that names no page is a readable 404", async () => {
  const { url } = await serverForTest({ city: "sample" });
  for (const path of [
    "nowhere/",
    "central/",
    "central/selectWebEdcLctreView.do",
    "central/selectWebEdcLctreView.do?edcLctreNo=9999999",
    "foundation/experience-program/program/-1",
    "daily/news/articleView.html?idxno=1e99",
    "press/selectBbsNttView.do?nttNo=x",
  ]) {
    const reply = await fetch(`${url}/sample/${path}`);
    expect([path, reply.status]).toEqual([path, 404]);
    expect(await reply.text()).toContain("페이지를 찾을 수 없습니다");
  }
});

test("text stays text in a page", () => {
  expect(markup`<a title="${'"'}">${["<눈> & ", markup`<br>`]}</a>`.text).toBe(
    '<a title="&quot;">&lt;눈&gt; &amp; <br></a>',
  );
});

test("a course keeps its id as days pass, and its seats only fill", () => {
  const listed = (now: number) => INSTITUTIONS.flatMap((source) => coursesAt(source, now));
  const later = listed(TEST_NOW + 5 * 86_400_000);
  const current = listed(TEST_NOW).filter(({ closesAt }) => closesAt > TEST_NOW);
  const gains = current.map(({ id, institution, title, applied }) => {
    const same = later.find((course) => course.id === id && course.institution === institution);
    expect(same?.title).toBe(title);
    return same!.applied - applied;
  });
  expect(Math.min(...gains)).toBe(0);
  expect(Math.max(...gains)).toBeGreaterThan(0);
});
