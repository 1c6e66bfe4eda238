import { join } from "node:path";
import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { folderForTest } from "../../testing/folderForTest";
import { readSavedPage } from "./savedPage";

const url = "https://library.example/list";

test("reads a file as the page at an address", async () => {
  const folder = folderForTest({ "list.csv": iconv.encode("강좌명", "cp949") });
  const page = await readSavedPage(join(folder, "list.csv"), { url, encoding: "cp949" });
  expect(page).toEqual({
    url,
    text: "강좌명",
    encoding: "euc-kr",
    notModified: false,
    validators: {},
  });
});

test("names a missing file, a folder and a file that is too large", async () => {
  const folder = folderForTest({ "big.html": "x".repeat(101) });
  await expect(readSavedPage(join(folder, "no.html"), { url })).rejects.toThrow(/no such file/);
  await expect(readSavedPage(folder, { url })).rejects.toThrow(/is a folder/);
  await expect(
    readSavedPage(join(folder, "big.html"), { url, maxBytes: 100 }),
  ).rejects.toMatchObject({ kind: "tooLarge" });
});
