import { expect, test } from "vitest";
import { troubleCards } from "../../testing/cardTroubles";
import { press, shopperOn, stockOf } from "../../testing/marketRecords";
import { openMarket } from "../../testing/openMarket";
import { serverForTest } from "../../testing/serverForTest";
import { sharedDatabase } from "../../testing/sharedDatabase";

/** One buyer with two in the cart, whose second device talks to a second server. */
async function twoDevices() {
  const database = await sharedDatabase();
  const market = await openMarket({ database });
  const { server, buyer, product } = market;
  const other = shopperOn(await serverForTest({ database }), buyer);
  await buyer.call("PUT", `/cart/${product.id}`, { qty: 2 });
  const place = (device) => device.order([[product, 2]], { fromCart: true });
  return { ...market, ...troubleCards(server.context), other, place };
}

test("a cart that two devices keep paying at the same moment is charged once", async () => {
  const { server, buyer, other, product, place, stateOf } = await twoDevices();
  async function pay(device) {
    const placed = await place(device);
    const page = placed.body.id && (await device.call("POST", `/orders/${placed.body.id}/pay`));
    expect([placed.status, page?.status]).not.toContain(500);
    if (page?.body.url) await press(server, page.body.url, "success");
  }
  for (let round = 0; round < 4; round++) await Promise.all([pay(buyer), pay(other)]);
  await pay(buyer);

  const { orders } = (await buyer.call("GET", "/orders")).body;
  const cards = await Promise.all(orders.filter((order) => order.paymentRef).map(stateOf));
  expect(cards.filter((state) => state !== "declined")).toEqual(["paid"]);
  expect(await stockOf(server, product)).toBe(8);
});

test.each([
  [
    "cancels",
    ({ other }, id) => other.call("POST", `/orders/${id}/cancel`),
    "cancelled refunded 10",
  ],
  ["gives up", ({ other }, id) => other.call("POST", `/orders/${id}/abandon`), "paid paid 8"],
  ["checks out again", ({ other, place }) => place(other), "paid paid 8"],
  [
    "deletes the account",
    async ({ other }) => {
      const { body } = await other.call("DELETE", "/account", { password: other.password });
      expect(body.code).toBe("ordersUnderWay");
    },
    "paid paid 8",
  ],
])("money and stock agree when the other device %s during the capture", async (_name, act, end) => {
  const market = await twoDevices();
  const { server, buyer, product, troubles, stateOf } = market;
  const { order, url } = await buyer.checkOut([[product, 2]], { fromCart: true });
  let meanwhile;
  troubles.capture = (capture) => (meanwhile = act(market, order.id)).then(capture);
  await press(server, url, "success");
  await meanwhile;

  const { orders } = (await buyer.call("GET", "/orders")).body;
  const stock = await stockOf(server, product);
  expect(`${orders.map(({ status }) => status)} ${await stateOf(order)} ${stock}`).toBe(end);
});
