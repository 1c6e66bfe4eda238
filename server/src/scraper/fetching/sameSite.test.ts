import { expect, test } from "vitest";
import { siteOf, webUrl } from "./sameSite";

test.each([
  ["https://library.example/a", true],
  ["https://M.library.example:443/a", true],
  ["http://www.library.example:8080", false],
  ["http://api.library.example", false],
  ["http://library.example.other.example", false],
  ["http://www.library.example@other.example", false],
])("%s is on www.library.example: %s", (address, same) => {
  expect(siteOf(new URL(address)) === siteOf(new URL("http://www.library.example"))).toBe(same);
});

test.each(["list.csv", "C:\\data\\list.csv", "file:///list.csv", "javascript:go(1)", "http://"])(
  "%s is not a web address",
  (address) => expect(webUrl(address)).toBeNull(),
);
