import { expect, test } from "vitest";
import { newsItem, newsStory } from "../testing/news";
import { isMuted, passesFilter } from "./newsStories";

const reprint = { ...newsItem(2, { headline: "호수동 단수에 민원" }), saysMore: true };
const story = newsStory(1, { headline: "수도관 공사", source: "cityPress", publisherId: "press" }, [
  reprint,
]);

test("a story passes when one of its articles meets the whole filter", () => {
  expect(passesFilter(story, { kind: "localPaper", search: "호수동", topic: "living" })).toBe(true);
  expect(passesFilter(story, { publisherIds: ["press"], search: "호수동" })).toBe(false);
});

test("a word in a reprint alone mutes nothing", () => {
  expect([["민원"], ["공사"]].map((words) => isMuted(story, words))).toEqual([false, true]);
});
