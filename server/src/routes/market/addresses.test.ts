import { MAX_ADDRESSES } from "@local-courses/core/rules/marketLimits";
import { expect, test } from "vitest";
import { ADDRESS, shopper } from "../../testing/marketRecords";
import { openMarket } from "../../testing/openMarket";

const add = (buyer, change) => buyer.call("POST", "/addresses", { ...ADDRESS, ...change });
const listed = async (buyer) =>
  (await buyer.call("GET", "/addresses")).body.addresses.map((each) => [
    each.line2,
    each.isDefault,
  ]);

test("keeps exactly one default through adding, editing and deleting", async () => {
  const { buyer } = await openMarket();
  await add(buyer, { line2: "집" });
  const { id } = (await add(buyer, { line2: "일터" })).body;
  expect(await listed(buyer)).toEqual([
    ["집", true],
    ["일터", false],
  ]);

  await buyer.call("PUT", `/addresses/${id}`, { ...ADDRESS, line2: "가게", isDefault: true });
  expect(await listed(buyer)).toEqual([
    ["가게", true],
    ["집", false],
  ]);

  expect((await buyer.call("DELETE", `/addresses/${id}`)).status).toBe(204);
  expect(await listed(buyer)).toEqual([["집", true]]);
});

test("a stranger can neither see, edit nor delete an address", async () => {
  const { server, buyer } = await openMarket();
  const { id } = (await add(buyer)).body;
  const stranger = await shopper(server);
  expect((await stranger.call("PUT", `/addresses/${id}`, { ...ADDRESS, line2: "" })).status).toBe(
    404,
  );
  expect((await stranger.call("DELETE", `/addresses/${id}`)).status).toBe(404);
  expect(await listed(stranger)).toEqual([]);
  expect(await listed(buyer)).toEqual([["101호", true]]);
});

test("holds its limit and one default against simultaneous additions", async () => {
  const { buyer } = await openMarket();
  const replies = await Promise.all(
    Array.from({ length: MAX_ADDRESSES + 1 }, () => add(buyer, { isDefault: true })),
  );
  expect(replies.map(({ body }) => body.code).filter(Boolean)).toEqual(["tooManyAddresses"]);
  expect((await listed(buyer)).filter(([, isDefault]) => isDefault)).toHaveLength(1);
});
