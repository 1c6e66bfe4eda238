import { copyFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { sql } from "kysely";
import Database from "libsql";
import { describe, expect, test } from "vitest";
import { backUp } from "../controllers/backup/backUp";
import { restore } from "../controllers/backup/restore";
import { folderForTest } from "../testing/folderForTest";
import { serverForTest } from "../testing/serverForTest";
import { sharedDatabase } from "../testing/sharedDatabase";
import { contentsOf } from "../testing/wholeCity";
import { withConnection } from "./connect";
import { markOnce, readMarks } from "./marks";
import { formatOf, LATEST_FORMAT, migrate } from "./migrate";
import { openDatabase } from "./openDatabase";

test("a database from a newer release is refused", async () => {
  const database = await sharedDatabase();
  const db = await openDatabase(database);
  await sql`insert into kysely_migration values ('999-later', '2999-01-01T00:00:00Z')`.execute(db);
  await db.destroy();
  await expect(openDatabase(database)).rejects.toThrow("written by a newer release");
});

async function olderDatabase() {
  const database = await sharedDatabase();
  await withConnection(database, async (db) => {
    await migrate(db, { to: "002-courses" });
    await markOnce(db, "kept", "yes");
  });
  const folder = folderForTest();
  return { database, folder, file: join(folder, "saved.sqlite") };
}
const stateOf = (database) =>
  withConnection(database, async (db) => [await formatOf(db), (await readMarks(db)).get("kept")]);

test("an older database is saved as it was, once, before it is upgraded", async () => {
  const { database, folder, file } = await olderDatabase();
  for (const saveOlderAs of [file, join(folder, "again.sqlite")]) {
    await (await openDatabase(database, { saveOlderAs })).destroy();
  }
  expect(readdirSync(folder)).toEqual(["saved.sqlite"]);
  expect(await stateOf({ sqlitePath: file })).toEqual(["002-courses", "yes"]);
  expect(await stateOf(database)).toEqual([LATEST_FORMAT, "yes"]);
});

test("a new database needs no saving", async () => {
  const folder = folderForTest();
  const saveOlderAs = join(folder, "saved.sqlite");
  await (await openDatabase(await sharedDatabase(), { saveOlderAs })).destroy();
  expect(readdirSync(folder)).toEqual([]);
});

test("a database that cannot be saved is not upgraded", async () => {
  const { database } = await olderDatabase();
  const saveOlderAs = join(folderForTest({ file: "" }), "file/saved.sqlite");
  await expect(openDatabase(database, { saveOlderAs })).rejects.toThrow("Cannot write in");
  expect(await stateOf(database)).toEqual(["002-courses", "yes"]);
});

test("an upgrade that fails changes nothing and leaves no copy", async () => {
  const { database, folder, file } = await olderDatabase();
  await withConnection(database, (db) => sql`create table orders (id text)`.execute(db));
  await expect(openDatabase(database, { saveOlderAs: file })).rejects.toThrow("Cannot upgrade");
  expect(await stateOf(database)).toEqual(["002-courses", "yes"]);
  expect(readdirSync(folder)).toEqual([]);
});

test("a backup leaves an older database in its format", async () => {
  const { database, file } = await olderDatabase();
  await backUp(database, file);
  expect(await stateOf(database)).toEqual(["002-courses", "yes"]);
  expect(await stateOf({ sqlitePath: file })).toEqual(["002-courses", "yes"]);
});

const FORMATS = join(import.meta.dirname, "../testing/formats");

describe.each(readdirSync(FORMATS))("the released format %s", (name) => {
  function copy() {
    const sqlitePath = join(folderForTest(), name);
    copyFileSync(join(FORMATS, name), sqlitePath);
    return sqlitePath;
  }
  const schemaOf = async (sqlitePath) => {
    const db = await openDatabase({ sqlitePath });
    const { rows } = await sql`select sql from sqlite_schema order by name`.execute(db);
    await db.destroy();
    return rows;
  };

  test("opens with every row, and with the tables that a new database gets", async () => {
    const sqlitePath = copy();
    const untouched = new Database(copy());
    const column = (query) => untouched.prepare(query).pluck().all();
    const opened = await contentsOf({ sqlitePath });
    for (const table of column(
      "select name from sqlite_schema where type = 'table' and name not like 'kysely%'",
    )) {
      expect(opened[table].length, table).toBeGreaterThan(0);
      expect([opened[table].length], table).toEqual(column(`select count(*) from "${table}"`));
    }
    expect(await schemaOf(sqlitePath)).toEqual(await schemaOf(":memory:"));
  });

  test("restores, and is served", async () => {
    const database = await sharedDatabase();
    await restore({ file: copy(), database, city: { sample: false } });
    const server = await serverForTest({ database });
    const read = async (path) => (await server.call("GET", `/api/${path}`)).body;
    expect((await read("courses")).courses).toMatchObject([{ title: "어린이 코딩 교실" }]);
    expect(JSON.stringify(await read("news"))).toContain("한빛시 도서관 야간 개관");
    const { products } = await read("products");
    expect(products).toMatchObject([{ name: "아침 딸기", stock: 8 }]);
    const image = await server.app.inject(products[0].images[0]);
    expect(image.rawPayload.toString("ascii", 8, 12)).toBe("WEBP");
  });
});
