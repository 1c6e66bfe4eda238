import { isBeyond } from "@local-courses/core/rules/newsUnread";
import { newsItem, newsStory } from "@local-courses/core/testing/news";

const release = newsItem(1, { id: "story 1", source: "cityPress" });
const reprint = newsItem(3, { storyId: "story 1" });
const folded = newsStory(1, release, [{ ...reprint, saysMore: true }]);

/** Starts the app afresh, on a device whose stores were written by version 1. */
async function start(stores, cachedLists = []) {
  jest.resetModules();
  const { deviceStorage } = jest.requireActual("../../services/deviceStorage");
  const { SERVER_URL } = jest.requireActual("../../services/serverAddress");
  const { chunkedStorage } = jest.requireActual("../../services/offlineCache/chunkedStorage");
  await deviceStorage.multiSet(
    Object.entries(stores).map(([name, state]) => [name, JSON.stringify({ state, version: 1 })]),
  );
  const clientState = { mutations: [], queries: cachedLists };
  const cache = { buster: `1 ${SERVER_URL}`, timestamp: 1, clientState };
  await chunkedStorage().setItem("publicLists", `\n${JSON.stringify(cache)}`);

  const reader = jest.requireActual("./newsReader");
  await jest.requireActual("../../stores/persistedStore").storesRestored();
  await jest.requireActual("../../services/offlineCache/offlineCache").openOfflineCache();
  return { reader, queryClient: jest.requireActual("../../services/queryClient").queryClient };
}

test("read marks, the seen mark, saved stories and muted words open whole", async () => {
  const { sortKey, firstSeenAt } = newsItem(5);
  const { reader } = await start({
    readStories: { ids: ["story 1"] },
    seenNews: { sortKey, firstSeenAt },
    savedStories: { stories: [{ id: "story 1", face: release, reprints: [reprint] }] },
    newsSettings: { textSize: "normal", mutedWords: ["부고", "인사 발령"] },
  });
  expect(reader.useReadStories.getState().ids).toEqual(["story 1"]);
  expect(reader.useSavedStories.getState().stories).toEqual([folded]);
  expect(reader.useNewsSettings.getState()).toEqual({
    mutedWords: ["부고", "인사 발령"],
    followedWords: [],
    layout: "summaries",
    unreadOnly: false,
  });
  const visits = reader.useNewsVisits.getState();
  expect([5, 6].map((rank) => isBeyond(newsStory(rank), visits))).toEqual([false, true]);
});

test("the cached list of articles opens as stories, as old as it was", async () => {
  const data = {
    items: [reprint, newsItem(2), release],
    nextCursor: "1",
    waitingIds: [],
    etag: "a",
  };
  const state = { data, dataUpdatedAt: 7, status: "success" };
  const queryKey = ["news", {}];
  const { queryClient } = await start({}, [{ queryKey, queryHash: '["news",{}]', state }]);
  const [only, ...others] = queryClient.getQueryCache().getAll();
  expect(others).toEqual([]);
  expect(only.queryKey).toEqual(["newsFirstPage"]);
  expect(only.state).toMatchObject({ dataUpdatedAt: 7 });
  expect(only.state.data).toEqual({
    stories: [newsStory(2), folded],
    nextCursor: "1",
    listedUntil: newsStory(2).listedAt,
  });
});
