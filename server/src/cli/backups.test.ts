import { readdirSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { backUp } from "../controllers/backup/backUp";
import { folderForTest } from "../testing/folderForTest";
import { runCli } from "../testing/runCli";
import { serverForTest } from "../testing/serverForTest";
import { sharedDatabase } from "../testing/sharedDatabase";
import { POSTGRES_URL } from "../testing/testDatabase";
import { contentsOf, fillWholeCity } from "../testing/wholeCity";

async function sqliteCity() {
  const folder = folderForTest({ "city.json": JSON.stringify({ name: "한빛" }) });
  const database = { sqlitePath: join(folder, "city.sqlite") };
  // Copied, because libsql keeps a closed file locked until its statements are collected.
  const original = { sqlitePath: join(folderForTest(), "city.sqlite") };
  await fillWholeCity(original);
  await backUp(original, database.sqlitePath);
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

test("a command without CITY never makes a sample beside a real city", async () => {
  const { env } = await sqliteCity();
  const { DATA_DIR } = env;
  const file = join(folderForTest(), "backup.sqlite");
  const refused = runCli(["backup", file], { DATA_DIR });
  expect([refused.status, refused.stderr]).toEqual([1, expect.stringContaining("Set CITY")]);

  runCli(["make-staff", "desk"], env);
  expect(runCli(["reset-password", "desk"], { DATA_DIR }).status).toBe(0);
  expect(runCli(["backup", file], { DATA_DIR }).stdout).toContain("rows of 한빛 to");
  expect(readdirSync(DATA_DIR)).not.toContain("sample.sqlite");
});

test("move-to-postgres is refused while a server has the file", async () => {
  const { database, env } = await sqliteCity();
  await serverForTest({ database });
  const DATABASE_URL = (await sharedDatabase()).postgresUrl ?? "postgres://127.0.0.1:0/unused";
  const { status, stderr } = runCli(["move-to-postgres"], { ...env, DATABASE_URL });
  expect([status, stderr]).toEqual([1, expect.stringContaining("Stop it first")]);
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
  expect(move().stderr).toContain("already holds a city");
  expect(await contentsOf(postgres)).toEqual(await contentsOf(database));

  const { stderr } = runCli(["backup", join(env.DATA_DIR, "backup.sqlite")], env);
  expect(stderr).toContain("last served from PostgreSQL");
});
