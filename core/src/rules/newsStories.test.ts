import { expect, test } from "vitest";
import { newsItem } from "../testing/news";
import { arrangeStories, foldStories, isUnseen, markSeen, NOTHING_SEEN } from "./newsStories";

const faces = (stories) => stories.map(({ face }) => face.headline);
const reprint = (rank, more = {}) => newsItem(rank, { storyId: "shared", ...more });

test("a story stands at the city's release, or else at its earliest article", () => {
  const release = reprint(3, { source: "cityPress" });
  const stories = foldStories([reprint(5), newsItem(4), release, newsItem(2), reprint(1)]);
  expect(faces(stories)).toEqual(["소식 4", "소식 3", "소식 2"]);
  expect(stories[1].reprints).toEqual([reprint(5), reprint(1)]);
  expect(faces(foldStories([reprint(5), newsItem(4), reprint(1)]))).toEqual(["소식 4", "소식 1"]);
});

test("a later page or a new reprint joins a card without moving it", () => {
  const items = [newsItem(6), reprint(5), newsItem(4)];
  const shown = foldStories(items);
  const stories = foldStories([reprint(7), ...items, reprint(1, { source: "cityPress" })], shown);
  expect(faces(stories)).toEqual(faces(shown));
  expect(stories[1].reprints).toHaveLength(2);
  expect(stories[0]).toBe(shown[0]);
});

test("a card shows an edit, and outlives a hidden face", () => {
  const shown = foldStories([reprint(2), reprint(1)]);
  expect(faces(foldStories([reprint(1, { headline: "고침" })], shown))).toEqual(["고침"]);
  expect(faces(foldStories([reprint(2)], shown))).toEqual(["소식 2"]);
});

test("only the stories that the reader would see are counted as waiting", () => {
  const arrivals = [
    newsItem(9, { headline: "부고" }),
    newsItem(8, { storyId: "pair" }),
    newsItem(7, { storyId: "pair" }),
    reprint(6),
  ];
  const ids = arrivals.map(({ id }) => id);
  expect(arrangeStories([...arrivals, reprint(1)], ids, ["부 고"])).toEqual({
    stories: [{ id: "shared", face: reprint(1), reprints: [reprint(6)] }],
    waitingIds: ["pair"],
    mutedCount: 1,
  });
});

test("a late arrival is unseen, and a reprint of a seen story is not", () => {
  const mark = markSeen(NOTHING_SEEN, [newsItem(5), reprint(4)]);
  const late = newsItem(2, { firstSeenAt: newsItem(9).firstSeenAt });
  const stories = foldStories([reprint(7), newsItem(6), newsItem(5), reprint(4), late]);
  expect(faces(stories.filter((story) => isUnseen(story, mark)))).toEqual(["소식 6", "소식 2"]);
});
