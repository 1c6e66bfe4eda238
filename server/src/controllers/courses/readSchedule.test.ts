import { HOUR, MINUTE } from "@local-courses/core/rules/koreaTime";
import { expect, test } from "vitest";
import { at } from "../../testing/fixedRecords";
import { libraryForTest } from "../../testing/libraryForTest";
import { nextReadAt } from "./readSchedule";

test.each([
  ["no deadline", "06 10:00", [], "06 16:00"],
  ["a distant deadline", "06 10:00", ["20 18:00"], "06 16:00"],
  ["a deadline that has passed", "06 10:00", ["06 09:00"], "06 16:00"],
  ["a deadline today", "06 10:00", ["20 18:00", "06 18:00"], "06 11:00"],
  ["a deadline that comes within 24 hours", "06 10:00", ["07 13:00"], "06 13:00"],
  ["a deadline tomorrow, late at night", "06 22:30", ["07 18:00"], "07 04:30"],
  ["a deadline today, before dawn", "07 04:30", ["07 18:00"], "07 07:00"],
])("the next read with %s", (_name, lastRead, deadlines, expected) => {
  const january = (time: string) => at(`2027-01-${time}`);
  expect(nextReadAt(january(lastRead), deadlines.map(january))).toBe(january(expected));
});

test("a source is read every six hours, and hourly once a deadline is near", async () => {
  const { site, readAfter } = await libraryForTest(1);
  const asked = site.requests.length;
  expect(await readAfter(6 * HOUR - 1)).toBeUndefined();
  expect(site.requests).toHaveLength(asked);

  site.courses[0]!.deadline = "2027-01-07 12:00";
  expect(await readAfter(1)).toMatchObject({ status: "ok" });
  expect(await readAfter(HOUR - 1)).toBeUndefined();
  expect(await readAfter(1)).toMatchObject({ status: "ok" });
});

test("a failing source is tried less and less often, but at least hourly", async () => {
  const { site, readAfter } = await libraryForTest(1);
  site.fault = (_request, response) => response.writeHead(404).end();
  await readAfter(6 * HOUR);
  for (const minutes of [10, 20, 40, 60, 60]) {
    expect(await readAfter(minutes * MINUTE - 1)).toBeUndefined();
    expect(await readAfter(1)).toMatchObject({ status: "failed" });
  }
});
