import { newsStory } from "@local-courses/core/testing/news";
import { trimFeed } from "../../services/news";
import * as reader from "./newsReader";

const story = (rank) => newsStory(rank);
const upTo = (count) => Array.from({ length: count }, (_, index) => index);

test("the oldest read mark makes room", () => {
  reader.useReadStories.setState({ ids: upTo(reader.MARK_LIMIT).map(String) });
  reader.addMarks(reader.useReadStories, ["latest"]);
  const { ids } = reader.useReadStories.getState();
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([reader.MARK_LIMIT, "1", "latest"]);
});

test("a full saved list refuses a story and loses none", () => {
  const stories = upTo(reader.SAVED_LIMIT).map(story);
  reader.useSavedStories.setState({ stories });
  expect(reader.saveStory(story(1000))).toBe(false);
  expect(reader.useSavedStories.getState().stories).toEqual(stories);
  reader.unsaveStory("story 0");
  expect(reader.saveStory(story(1000))).toBe(true);
});

test("a word that cannot be added says why", () => {
  const mute = (word) => reader.addWord("mutedWords", word);
  expect([" ", "Sale", " sale"].map(mute)).toEqual(["empty", undefined, "repeated"]);
  expect(upTo(reader.WORD_LIMITS.mutedWords).map(String).map(mute).at(-1)).toBe("full");
});

test("the device keeps the top of a long feed", () => {
  expect(trimFeed({ pages: upTo(9), pageParams: upTo(9) })).toEqual({
    pages: upTo(5),
    pageParams: upTo(5),
  });
});
