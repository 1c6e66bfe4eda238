import { StorageError } from "../server/src/StorageError";
import { courseCard } from "./support/courses";
import { expect, test } from "./support/fixtures";

test("with the database down, a new visitor sees the courses and a warning", async ({
  page,
  server,
}) => {
  const { context } = server;
  await server.addCourses({ title: "도예" });
  for (const path of ["/api/courses", "/api/city"]) await server.call("GET", path);
  context.db = context.db.withPlugin({
    transformQuery() {
      throw new StorageError("The database is down, as this test intends.");
    },
    transformResult: async ({ result }) => result,
  });

  await page.goto("/");
  await expect(courseCard(page, "도예")).toBeVisible();
  await expect(page.getByText("Some sources may be out of date")).toBeVisible();
});
