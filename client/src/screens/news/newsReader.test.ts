import { newsItem } from "@local-courses/core/testing/news";
import { trimFeed } from "../../services/news";
import * as reader from "./newsReader";

const story = (rank) => ({ id: `story ${rank}`, face: newsItem(rank), reprints: [] });
const upTo = (count) => Array.from({ length: count }, (_, index) => index);

test("the oldest read mark makes room", () => {
  reader.useReadStories.setState({ ids: upTo(reader.READ_LIMIT).map(String) });
  reader.markRead("latest");
  const { ids } = reader.useReadStories.getState();
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([reader.READ_LIMIT, "1", "latest"]);
});

test("a full saved list refuses a story and loses none", () => {
  const stories = upTo(reader.SAVED_LIMIT).map(story);
  reader.useSavedStories.setState({ stories });
  expect(reader.saveStory(story(1000))).toBe(false);
  expect(reader.useSavedStories.getState().stories).toEqual(stories);
  reader.unsaveStory("story 0");
  expect(reader.saveStory(story(1000))).toBe(true);
});

test("a word that cannot be muted says why", () => {
  expect([" ", "부고", "부 고"].map(reader.muteWord)).toEqual(["empty", undefined, "repeated"]);
  expect(upTo(reader.MUTED_LIMIT).map(String).map(reader.muteWord).at(-1)).toBe("full");
});

test("the device keeps the top of a long feed, with a cursor that continues it", () => {
  const items = upTo(400).map((index) => newsItem(-index));
  expect(trimFeed({ items, nextCursor: null, waitingIds: [] })).toEqual({
    items: items.slice(0, 150),
    nextCursor: items[149].sortKey,
    waitingIds: [],
  });
});
