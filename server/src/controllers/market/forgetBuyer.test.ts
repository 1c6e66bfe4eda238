import { expect, test } from "vitest";
import { deleteUser } from "../../models/accounts/users";
import { inTransaction } from "../../models/database";
import { OUTAGES, troubleCards } from "../../testing/cardTroubles";
import { ADDRESS, press, shopper, stockOf } from "../../testing/marketRecords";
import { openMarket } from "../../testing/openMarket";
import { forgetBuyer } from "./forgetBuyer";

const leave = (server, { user }) =>
  inTransaction(server.context.db, async (trx) => {
    await forgetBuyer(trx, user.id);
    await deleteUser(trx, user.id);
  });

test("refuses while an order is under way, then keeps it with nothing personal", async () => {
  const { server, buyer, staff, product } = await openMarket();
  const addressId = (await buyer.call("POST", "/addresses", ADDRESS)).body.id;
  const { id } = await buyer.buy([[product, 1]], {
    method: "delivery",
    addressId,
  });
  await buyer.call("PUT", `/cart/${product.id}`, { qty: 1 });

  for (const status of ["preparing", "shipped", "delivered"]) {
    await expect(leave(server, buyer)).rejects.toMatchObject({ code: "ordersUnderWay" });
    await staff.call("PATCH", `/admin/orders/${id}`, { status });
  }
  await leave(server, buyer);

  const rows = (table) => server.context.db.selectFrom(table).selectAll().execute();
  expect([await rows("addresses"), await rows("cartLines")]).toEqual([[], []]);
  expect(await rows("orders")).toMatchObject([
    {
      total: 15_500,
      userId: null,
      recipient: null,
      phone: null,
      addressSnapshot: null,
    },
  ]);
});

test("a payment that lands after its buyer has left is never charged", async () => {
  const { server, buyer, staff, product } = await openMarket();
  const { order, url } = await buyer.checkOut([[product, 1]]);
  await leave(server, buyer);
  await press(server, url, "success");
  const { body } = await staff.call("GET", `/admin/orders/${order.id}`);
  expect(body).toMatchObject({ status: "failed", payment: "declined", userId: null });
  expect(await stockOf(server, product)).toBe(10);
});

test("refuses while the card is being charged", async () => {
  const { server, buyer, product } = await openMarket();
  troubleCards(server.context).troubles.capture = OUTAGES.fails;
  await buyer.buy([[product, 1]]);
  await expect(leave(server, buyer)).rejects.toMatchObject({ code: "ordersUnderWay" });
});

test("leaving while the payment lands never leaves a paid order without a buyer", async () => {
  const { server, staff, product } = await openMarket();
  for (let delay = 0; delay < 10; delay++) {
    const buyer = await shopper(server);
    const { order, url } = await buyer.checkOut([[product, 1]]);
    const [answer] = await Promise.all([
      press(server, url, "success"),
      new Promise((resolve) => setTimeout(resolve, delay * 2))
        .then(() => leave(server, buyer))
        .catch(({ code }) => expect(code).toBe("ordersUnderWay")),
    ]);
    const { body } = await staff.call("GET", `/admin/orders/${order.id}`);
    expect([answer, body.payment]).toEqual([302, body.userId ? "charged" : "declined"]);
  }
});
