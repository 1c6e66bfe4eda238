import { randomUUID } from "node:crypto";
import { brotliDecompressSync, gunzipSync } from "node:zlib";
import { DAY, HOUR } from "@local-courses/core/rules/koreaTime";
import { courseListSchema } from "@local-courses/core/schemas/course";
import { expect, test } from "vitest";
import { at, isoAt } from "../testing/fixedRecords";
import { libraryForTest } from "../testing/libraryForTest";
import { serverForTest } from "../testing/serverForTest";
import type { TestServer } from "../testing/testServer";

const getList = (server: TestServer, headers = {}) =>
  server.app.inject({ url: "/api/courses", headers });

test("lists a stored course, in the shape that the API describes", async () => {
  const server = await serverForTest();
  await server.addCourses({ title: "도예" });
  const { body } = await server.call("GET", "/api/courses");
  expect(body.courses).toMatchObject([{ title: "도예", status: "open" }]);
  expect(courseListSchema.parse(body)).toEqual(body);
  expect((await server.call("GET", "/api/openapi.json")).body.paths).toHaveProperty("/api/courses");
});

test.each([
  ["gzip, deflate, br", "br", brotliDecompressSync],
  ["gzip", "gzip", gunzipSync],
  ["br;q=0, gzip", "gzip", gunzipSync],
  ["compress", undefined, Buffer.from],
])("a client that accepts %s gets %s", async (accepted, encoding, decode) => {
  const server = await serverForTest();
  await server.addCourses({}, {});
  const plain = await getList(server);
  const { headers, rawPayload } = await getList(server, { "accept-encoding": accepted });
  expect(headers["content-encoding"]).toBe(encoding);
  expect(headers).toMatchObject({ etag: plain.headers.etag, vary: "accept-encoding" });
  expect(String((decode as typeof gunzipSync)(rawPayload))).toBe(plain.body);
});

test("the list is a 304 after an unchanged sweep, and new after a change or a failure", async () => {
  const { site, server, readAfter } = await libraryForTest(3);
  async function statusAfterNextSweep() {
    const before = await getList(server);
    await readAfter(6 * HOUR);
    // The reply is rebuilt a moment after any sweep, and then has a newer read time or status.
    await expect.poll(async () => (await getList(server)).body).not.toBe(before.body);
    return (await getList(server, { "if-none-match": before.headers.etag })).statusCode;
  }

  expect(await statusAfterNextSweep()).toBe(304);
  site.courses[0]!.applied++;
  expect(await statusAfterNextSweep()).toBe(200);
  await site.close();
  expect(await statusAfterNextSweep()).toBe(200);
});

test("the clock alone opens, closes and hides a course, whose link still works", async () => {
  const server = await serverForTest();
  const [opens, closes] = ["2027-01-07 10:00", "2027-01-08 18:00"];
  const [course] = await server.addCourses({ applyStart: isoAt(opens), applyEnd: isoAt(closes) });
  const statuses = [];
  for (const now of [at(opens) - 1, at(opens), at(closes), at(closes) + 1, at(closes) + DAY]) {
    server.clock.now = now;
    statuses.push((await getList(server)).json().courses[0]?.status);
  }
  expect(statuses).toEqual(["upcoming", "open", "open", "closed", undefined]);
  expect((await server.call("GET", `/api/courses/${course!.id}`)).body.status).toBe("closed");
});

test("an unknown course is a 404, and a malformed id a 400", async () => {
  const server = await serverForTest();
  expect((await server.call("GET", `/api/courses/${randomUUID()}`)).status).toBe(404);
  expect((await server.call("GET", "/api/courses/7")).status).toBe(400);
});
