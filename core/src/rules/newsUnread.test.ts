import { expect, test } from "vitest";
import { TEST_NOW } from "../testing/courses";
import { newsStory } from "../testing/news";
import { DAY, HOUR, toIso } from "./koreaTime";
import { afterLooking, hasArrivals, isBeyond, NO_VISITS } from "./newsUnread";

const story = (published, listed = published) =>
  newsStory(published, { firstSeenAt: toIso(TEST_NOW + listed) });
const lookAt = (...times) =>
  times.reduce(
    (visits, at) => afterLooking(visits, toIso(TEST_NOW + at), TEST_NOW + at),
    NO_VISITS,
  );

test("on a first visit only the last day is new, though all was collected at once", () => {
  expect([-HOUR, -2 * DAY].map((at) => isBeyond(story(at, 0), lookAt(0)))).toEqual([true, false]);
});

test("a story that is collected later is new, however old its date", () => {
  expect(isBeyond(story(-30 * DAY, HOUR), lookAt(0, 2 * HOUR))).toBe(true);
});

test("a story waits three days for a daily reader, and any time for one who is away", () => {
  const missed = story(HOUR);
  const days = (...numbers) => lookAt(...numbers.map((day) => day * DAY));
  expect(isBeyond(missed, days(0, 1, 2, 3, 4))).toBe(true);
  expect(isBeyond(missed, days(0, 1, 2, 3, 4, 5))).toBe(false);
  expect(isBeyond(missed, days(0, 40, 40.1))).toBe(true);
});

test("the dot is for a wanted arrival, or one below the first page", () => {
  const dot = (stories, listed) =>
    hasArrivals(
      { stories, listedUntil: toIso(TEST_NOW + listed) },
      lookAt(0),
      ({ id }) => id !== "story 2",
    );
  expect([
    dot([story(0)], 0),
    dot([story(1), story(0)], 1),
    dot([story(2), story(0)], 2),
    dot([story(0)], 3),
  ]).toEqual([false, true, false, true]);
});
