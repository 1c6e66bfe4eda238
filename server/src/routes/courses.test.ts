import { expect, test } from "vitest";
import { serverForTest } from "../testing/serverForTest";

test("lists a stored course", async () => {
  const server = await serverForTest();
  await server.addCourses({ title: "도예" });
  const { body } = await server.call("GET", "/api/courses");
  expect(body.courses).toMatchObject([{ title: "도예", status: "open" }]);
  expect((await server.call("GET", "/api/openapi.json")).body.paths).toHaveProperty("/api/courses");
});
