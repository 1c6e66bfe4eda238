import { randomUUID } from "node:crypto";
import { copyFileSync } from "node:fs";
import { join } from "node:path";
import { HOUR, toIso } from "@local-courses/core/rules/koreaTime";
import { sortKeyAt } from "@local-courses/core/rules/newsOrder";
import Database from "libsql";
import { expect, test } from "vitest";
import { TEST_NOW } from "../../testing/fixedRecords";
import { folderForTest } from "../../testing/folderForTest";
import { serverForTest } from "../../testing/serverForTest";
import { foldNews } from "./foldNews";

test("the stories of release 0.1.0 keep their ids, and a wrong fold among them is undone", async () => {
  const sqlitePath = join(folderForTest(), "city.sqlite");
  copyFileSync(join(import.meta.dirname, "../../testing/formats/0.1.0.sqlite"), sqlitePath);
  const released = new Database(sqlitePath);
  const storyId = randomUUID();
  const rows = [
    [storyId, storyId, "press", "한빛시, 복합쇼핑몰 유치 추진"],
    [randomUUID(), storyId, "daily", "한빛시 복합쇼핑몰 유치 나선다"],
    [randomUUID(), storyId, "weekly", "한빛시, 복합쇼핑몰 유치 실패"],
    [randomUUID(), randomUUID(), "weekly", "첫 기사가 지워진 소식"],
  ];
  released.exec("delete from newsItems");
  for (const [place, row] of rows.entries()) {
    const at = TEST_NOW - (9 - place) * HOUR;
    released
      .prepare(
        `insert into newsItems (id, storyId, publisherId, headline, sortKey, publishedAt, firstSeenAt,
        url, searchText, hasTime, hidden, foldDue, leadDue) values (?, ?, ?, ?, ?, ?, ?, '', '', 1, 0, 0, 0)`,
      )
      .run(...row, `${sortKeyAt(at)}0`, toIso(at), toIso(at));
  }
  released.close();

  const server = await serverForTest({ database: { sqlitePath } });
  await foldNews(server.context);
  expect((await server.call("GET", "/api/news/stories")).body.stories).toMatchObject([
    { article: { headline: rows[3][3] }, reprints: [] },
    { article: { headline: rows[2][3] }, reprints: [], listedAt: toIso(TEST_NOW) },
    { id: storyId, reprints: [{ headline: rows[1][3] }], listedAt: toIso(TEST_NOW - 9 * HOUR) },
  ]);
});
