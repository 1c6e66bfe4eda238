import { join } from "node:path";
import { expect, test } from "vitest";
import { folderForTest } from "../testing/folderForTest";
import { runCli } from "../testing/runCli";
import { sharedDatabase } from "../testing/sharedDatabase";
import { POSTGRES_URL } from "../testing/testDatabase";
import { contentsOf, fillWholeCity } from "../testing/wholeCity";

async function sqliteCity() {
  const folder = folderForTest({ "city.json": JSON.stringify({ name: "한빛" }) });
  const database = { sqlitePath: join(folder, "city.sqlite") };
  await fillWholeCity(database);
  return { database, env: { DATA_DIR: folder, CITY: join(folder, "city.json") } };
}

test("backup and restore carry a city to another data folder", async () => {
  const { database, env } = await sqliteCity();
  const DATA_DIR = folderForTest();
  const file = join(DATA_DIR, "backups/monday.sqlite");
  expect(runCli(["backup", file], env).stdout).toMatch(/^Backed up \d+ rows/);
  expect(runCli(["restore", file], { ...env, DATA_DIR }).stdout).toMatch(/^Restored \d+ rows/);
  const sqlitePath = join(DATA_DIR, "city.sqlite");
  expect(await contentsOf({ sqlitePath })).toEqual(await contentsOf(database));
});

test("move-to-postgres asks for the database to move into", () => {
  const { status, stderr } = runCli(["move-to-postgres"], { DATA_DIR: folderForTest() });
  expect([status, stderr]).toEqual([1, expect.stringContaining("Set DATABASE_URL")]);
});

test.runIf(POSTGRES_URL)("move-to-postgres moves a city whole, and only once", async () => {
  const { database, env } = await sqliteCity();
  const postgres = await sharedDatabase();
  const move = () => runCli(["move-to-postgres"], { ...env, DATABASE_URL: postgres.postgresUrl });
  expect(move().status).toBe(0);
  expect(await contentsOf(postgres)).toEqual(await contentsOf(database));
  expect(move().stderr).toContain("already holds a city");
});
