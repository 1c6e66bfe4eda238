import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { inSnapshot } from "../../models/backup/copyTables";
import { markChanged, readMarks } from "../../models/marks";
import { openDatabase } from "../../models/openDatabase";
import { folderForTest } from "../../testing/folderForTest";
import { serverForTest } from "../../testing/serverForTest";
import { sharedDatabase } from "../../testing/sharedDatabase";
import { contentsOf, fillWholeCity } from "../../testing/wholeCity";
import { backUp } from "./backUp";
import { restore } from "./restore";

test("every row of every table survives a backup and a restore", async () => {
  const [database, fresh] = [await sharedDatabase(), await sharedDatabase()];
  await fillWholeCity(database);
  const running = await serverForTest({ database });
  await running.addCourses(...Array(250).fill({}));
  const before = await contentsOf(database);
  expect(Object.keys(before).filter((table) => before[table].length === 0)).toEqual([]);

  const folder = folderForTest();
  const file = join(folder, "backup.sqlite");
  expect(await backUp(database, file)).toBe(Object.values(before).flat().length);
  await restore({ file, database: fresh, city: { sample: false } });
  expect(await contentsOf(fresh)).toEqual(before);
  expect(readdirSync(folder)).toEqual(["backup.sqlite"]);
  if (process.platform !== "win32") expect(statSync(file).mode & 0o777).toBe(0o600);
});

test("a snapshot neither holds up nor sees a write made during it", async () => {
  const database = await sharedDatabase();
  const [reader, writer] = [await openDatabase(database), await openDatabase(database)];
  onTestFinished(async () => void (await Promise.all([reader.destroy(), writer.destroy()])));
  await inSnapshot(reader, async (view) => {
    await readMarks(view);
    await markChanged(writer, "courses");
    expect((await readMarks(view)).size).toBe(0);
  });
  expect((await readMarks(reader)).size).toBe(1);
});

test("a backup never takes the place of a file", async () => {
  const database = await sharedDatabase();
  await serverForTest({ database });
  const folder = folderForTest({ kept: "last night" });
  await expect(backUp(database, join(folder, "kept"))).rejects.toThrow("already exists");
  expect(readFileSync(join(folder, "kept"), "utf8")).toBe("last night");
  expect(readdirSync(folder)).toEqual(["kept"]);
});

test("settings that name no city give an error, not an empty backup", async () => {
  const file = join(folderForTest(), "backup.sqlite");
  await expect(backUp(await sharedDatabase(), file)).rejects.toThrow("no city to back up");
  expect(existsSync(file)).toBe(false);
});
