import { readFileSync, rmSync, truncateSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Database from "libsql";
import { expect, test } from "vitest";
import { folderForTest } from "../../testing/folderForTest";
import { serverForTest } from "../../testing/serverForTest";
import { sharedDatabase } from "../../testing/sharedDatabase";
import { contentsOf } from "../../testing/wholeCity";
import { backUp } from "./backUp";
import { restore } from "./restore";

async function cityChangedSinceBackup() {
  const [database, folder] = [await sharedDatabase(), folderForTest()];
  const server = await serverForTest({ database });
  const file = join(folder, "backup.sqlite");
  await server.addCourses({ title: "예전 강좌" });
  await backUp(database, file);
  await server.addCourses({ title: "새 강좌" });
  const saveReplacedAs = join(folder, "replaced.sqlite");
  return { server, request: { file, database, saveReplacedAs, city: { sample: false } } };
}

test("replacing saves what was there, and a running server shows the restored city", async () => {
  const { server, request } = await cityChangedSinceBackup();
  const titles = async () =>
    (await server.call("GET", "/api/courses")).body.courses.map(({ title }) => title);
  expect(await titles()).toHaveLength(2);
  const before = await contentsOf(request.database);
  await restore(request);
  await expect.poll(titles, { timeout: 20_000 }).toEqual(["예전 강좌"]);
  expect(await contentsOf({ sqlitePath: request.saveReplacedAs })).toEqual(before);
});

const edit = (statement) => (request) => new Database(request.file).exec(statement);

test.each([
  ["without --replace", "already holds a city", (request) => delete request.saveReplacedAs],
  ["of a missing file", "no file at", ({ file }) => rmSync(file)],
  ["of an empty file", "not a backup", ({ file }) => truncateSync(file)],
  ["of a text file", "not a backup", ({ file }) => writeFileSync(file, "강좌".repeat(999))],
  ["of a file cut short", "damaged", ({ file }) => truncateSync(file, 50_000)],
  [
    "of a file with a ruined page",
    "damaged",
    ({ file }) => writeFileSync(file, readFileSync(file).fill(7, 40_960, 45_056)),
  ],
  [
    "of a newer release's backup",
    "newer release",
    edit("insert into kysely_migration values ('999-later', '2999-01-01T00:00:00.000Z')"),
  ],
  ["of a real city into the sample", "holds a real city", ({ city }) => (city.sample = true)],
  ["that fails halfway", "unknown", edit("alter table courses add column unknown text")],
])("a restore %s changes nothing", async (_name, reason, spoil) => {
  const { request } = await cityChangedSinceBackup();
  const before = await contentsOf(request.database);
  spoil(request);
  await expect(restore(request)).rejects.toThrow(reason);
  expect(await contentsOf(request.database)).toEqual(before);
});
