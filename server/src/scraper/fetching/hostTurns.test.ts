import { afterEach, expect, test, vi } from "vitest";
import { fetcherForTest } from "../../testing/fetcherForTest";
import { siteForTest } from "../../testing/siteForTest";
import { hostTurns } from "./hostTurns";

// Vitest's fake clock reaches the global timers only.
vi.mock("node:timers/promises", () => ({
  setTimeout: vi.fn((wait) => new Promise((resolve) => setTimeout(resolve, wait))),
}));
afterEach(() => void vi.useRealTimers());

test("requests to one host start a gap apart, and hosts do not wait for each other", async () => {
  vi.useFakeTimers();
  const takeTurn = hostTurns();
  const zero = performance.now();
  const starts = Promise.all(
    ["http://a.example/1", "https://www.a.example/2", "http://b.example", "http://a.example/3"].map(
      (address) => takeTurn(new URL(address), 1000).then(() => performance.now() - zero),
    ),
  );
  await vi.runAllTimersAsync();
  expect(await starts).toEqual([0, 1000, 0, 2000]);
});

test.each([
  ["the city's gap", 5000, ""],
  ["a longer Crawl-delay", 0, "User-agent: *\nCrawl-delay: 5"],
])("sources that share a host share %s", async (_name, requestGapMs, rules) => {
  const { setTimeout: sleep } = await import("node:timers/promises");
  vi.mocked(sleep).mockClear().mockResolvedValue(undefined);
  vi.useFakeTimers({ toFake: ["performance"] });
  const site = await siteForTest(() => "list", { robots: () => rules });
  const fetcher = fetcherForTest({ requestGapMs });
  const libraries = ["a", "b", "c"].map((name) => ({ url: `${site.url}/${name}` }));
  await Promise.all(libraries.map((library) => fetcher.open(library)(library)));
  expect(vi.mocked(sleep).mock.calls.map(([wait]) => wait)).toEqual([5000, 5000, 5000]);
});
