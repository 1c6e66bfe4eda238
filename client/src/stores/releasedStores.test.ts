const RELEASED = {
  preferences: { theme: "dark", language: "ko" },
  newsSettings: { textSize: "larger", mutedWords: ["부고"] },
  courseFilter: { audiences: ["senior"], institutionIds: ["central"], fields: [] },
};

/** Starts the app's stores afresh, on a device that holds `rows`. */
async function start(rows) {
  jest.resetModules();
  const { deviceStorage } = jest.requireActual("../services/deviceStorage");
  await deviceStorage.multiSet(rows);
  const stores = [
    jest.requireActual("./preferences").usePreferences,
    jest.requireActual("../screens/news/newsReader").useNewsSettings,
    jest.requireActual("../screens/courses/courseFilter").useCourseFilter,
  ];
  await jest.requireActual("./persistedStore").storesRestored();
  const saved = await deviceStorage.multiGet(await deviceStorage.getAllKeys());
  return { states: stores.map((store) => store.getState()), saved };
}

const asStored = (stores) =>
  Object.entries(stores).map(([name, state]) => [name, JSON.stringify({ state, version: 1 })]);

test("the choices of version 1 open whole, and the news's text size becomes the app's", async () => {
  const first = await start(asStored(RELEASED));
  expect(first.states).toMatchObject([
    { theme: "dark", language: "ko", textSize: "larger" },
    { mutedWords: ["부고"] },
    RELEASED.courseFilter,
  ]);
  expect((await start(first.saved)).states).toEqual(first.states);
});

test("the text size carries over where no other preference was ever saved", async () => {
  const { states } = await start(asStored({ newsSettings: RELEASED.newsSettings }));
  expect(states[0]).toEqual({ theme: "system", language: "system", textSize: "larger" });
});
