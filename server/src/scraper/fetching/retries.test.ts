import { setTimeout as sleep } from "node:timers/promises";
import { beforeEach, expect, test, vi } from "vitest";
import { fetchOnce } from "../../testing/fetcherForTest";
import { siteForTest } from "../../testing/siteForTest";

vi.mock("node:timers/promises", () => ({ setTimeout: vi.fn(async () => {}) }));
beforeEach(() => void vi.mocked(sleep).mockClear());
const waits = () => vi.mocked(sleep).mock.calls.map(([wait]) => wait);

test("a cut connection and a 503 are tried again, after a doubling wait", async () => {
  const site = await siteForTest((_request, response) => {
    if (site.requests.length === 1) return response.destroy();
    return site.requests.length === 2 ? response.writeHead(503).end() : "back";
  });
  expect((await fetchOnce(site, { retryDelayMs: 1000 })).text).toBe("back");
  expect(waits()).toEqual([1000, 2000]);
});

test.each([
  ["seconds", "7", [7000, 7000]],
  ["a date on the site's clock", "Mon, 01 Jan 2001 00:00:09 GMT", [9000, 9000]],
  ["nonsense", "soon", [1, 2]],
  ["too long to wait for", "3600", []],
])("Retry-After as %s", async (_name, value, expected) => {
  const headers = { "retry-after": value, date: "Mon, 01 Jan 2001 00:00:00 GMT" };
  const site = await siteForTest((_request, response) => response.writeHead(429, headers).end());
  await expect(fetchOnce(site)).rejects.toThrow("answered 429 Too Many Requests");
  expect(waits()).toEqual(expected);
  expect(site.requests).toHaveLength(expected.length + 1);
});
