import { expect, test } from "vitest";
import { loadCity } from "./config/city";
import { readSettings } from "./config/settings";
import { contextOptions, openContext } from "./openContext";
import { sharedDatabase } from "./testing/sharedDatabase";

test("the sample city and a real one keep separate files in one data folder", () => {
  const databaseOf = (CITY: string) => contextOptions(readSettings({ CITY })).database;
  expect(databaseOf("sample")).not.toEqual(databaseOf("hanam"));
});

test.each([
  ["sample", "hanam", "holds the sample city"],
  ["hanam", "sample", "holds a real city"],
])("a database used for %s refuses %s", async (first, second, reason) => {
  const database = await sharedDatabase();
  const open = async (name: string) =>
    (await openContext({ city: loadCity(name), database })).close();
  await open(first);
  await expect(open(second)).rejects.toThrow(reason);
  await expect(open(first)).resolves.toBeUndefined();
});
