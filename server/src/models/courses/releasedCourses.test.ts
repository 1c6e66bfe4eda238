import { copyFileSync } from "node:fs";
import { join } from "node:path";
import { courseDetailSchema } from "@local-courses/core/schemas/course";
import Database from "libsql";
import { expect, test } from "vitest";
import { folderForTest } from "../../testing/folderForTest";
import { serverForTest } from "../../testing/serverForTest";

test("a course stored by 0.1.0 is served with its values, and with nothing in the later fields", async () => {
  const sqlitePath = join(folderForTest(), "city.sqlite");
  copyFileSync(join(import.meta.dirname, "../../testing/formats/0.1.0.sqlite"), sqlitePath);
  const released = new Database(sqlitePath);
  const [row] = released
    .prepare(
      "select id, externalId, title, applyStart, applyEnd, fee, venue, updatedAt from courses",
    )
    .all();
  released.close();

  const server = await serverForTest({ database: { sqlitePath } });
  const { body } = await server.call("GET", `/api/courses/${row.id}`);
  expect(courseDetailSchema.parse(body)).toMatchObject({
    ...row,
    rounds: [],
    applyText: null,
    birthYears: null,
    description: null,
  });
});
