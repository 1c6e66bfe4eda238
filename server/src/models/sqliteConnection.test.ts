import { chmodSync } from "node:fs";
import { join } from "node:path";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { folderForTest } from "../testing/folderForTest";
import { inTransaction } from "./database";
import { markOnce, readMarks } from "./marks";
import { openDatabase } from "./openDatabase";

async function open(sqlitePath = join(folderForTest(), "city.sqlite")) {
  const db = await openDatabase({ sqlitePath });
  onTestFinished(() => db.destroy());
  return db;
}
const names = async (db) => [...(await readMarks(db)).keys()].sort();

test("writes wait for another connection's lock while reads go on", async () => {
  const path = join(folderForTest(), "city.sqlite");
  const [holder, db] = [await open(path), await open(path)];
  let waiting;
  await inTransaction(holder, async (trx) => {
    await markOnce(trx, "a", "");
    waiting = Promise.all([markOnce(db, "b", ""), inTransaction(db, (t) => markOnce(t, "c", ""))]);
    await new Promise(setImmediate);
    expect(await names(db)).toEqual([]);
  });
  await waiting;
  expect(await names(holder)).toEqual(["a", "b", "c"]);
});

test("a full disk is named, saves no part of a transaction, and passes once there is room", async () => {
  const db = await open();
  const large = "x".repeat(100_000);
  await sql`pragma max_page_count = 1`.execute(db);
  await expect(markOnce(db, "large", large)).rejects.toThrow("the disk is full");
  const carryingOn = inTransaction(db, async (trx) => {
    await markOnce(trx, "before", "");
    await markOnce(trx, "large", large).catch(() => {});
    await markOnce(trx, "after", "");
  });
  await expect(carryingOn).rejects.toThrow("rolled back");

  await sql`pragma max_page_count = 100000`.execute(db);
  await markOnce(db, "large", large);
  expect(await names(db)).toEqual(["large"]);
});

test("a file that is no database is named", async () => {
  const folder = folderForTest({ "city.sqlite": "강좌".repeat(999) });
  await expect(open(join(folder, "city.sqlite"))).rejects.toThrow("the file is not a database");
});

// Root may write anywhere, and Windows has no such modes.
test.runIf(process.getuid?.()).each(["city.sqlite", "data/city.sqlite"])(
  "a read-only folder is named for %s",
  async (path) => {
    const folder = folderForTest();
    chmodSync(folder, 0o500);
    await expect(open(join(folder, path))).rejects.toThrow("read-only for this user");
  },
);
