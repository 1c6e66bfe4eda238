import { fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { MINUTE } from "@local-courses/core/rules/koreaTime";
import { describe, expect, onTestFinished, test } from "vitest";
import { followUpOrders } from "../server/src/controllers/market/settleOrder";
import { findOrder } from "../server/src/models/market/orders";
import { troubleCards } from "../server/src/testing/cardTroubles";
import { addProduct, press, shopper, stockOf } from "../server/src/testing/marketRecords";
import { serverForTest } from "../server/src/testing/serverForTest";
import { sharedDatabase } from "../server/src/testing/sharedDatabase";

/** Two buyers want the last item. The first one's requests go to a process that is about to die. */
async function lastItem(when, call) {
  const database = await sharedDatabase();
  const survivor = await serverForTest({ database });
  const product = await addProduct(survivor, { stock: 1 });
  const [buyer, rival] = [await shopper(survivor), await shopper(survivor)];
  const { order, url } = await buyer.checkOut([[product, 1]]);
  const rivals = await rival.checkOut([[product, 1]]);

  const child = fork(
    join(import.meta.dirname, "dyingServer.ts"),
    [JSON.stringify(database), when, call],
    { execArgv: ["--import", "tsx"] },
  );
  const exit = once(child, "exit");
  onTestFinished(async () => void (child.kill("SIGKILL"), await exit));
  const [origin] = await once(child, "message");

  async function dieOn(method, path) {
    const headers = { authorization: `Bearer ${buyer.token}` };
    await expect(fetch(origin + path, { method, headers })).rejects.toThrow();
    expect(await exit).toEqual([null, "SIGKILL"]);
  }

  /** Each order's status and its payment in the service's books, once the timed job has run. */
  async function ending() {
    survivor.clock.now += MINUTE;
    await followUpOrders(survivor.context);
    const { stateOf } = troubleCards(survivor.context);
    async function of({ id, paymentRef }) {
      return `${(await findOrder(survivor.context.db, { id })).status} ${await stateOf({ paymentRef })}`;
    }
    const stock = await stockOf(survivor, product);
    return { buyer: await of(order), rival: await of(rivals.order), stock };
  }

  return {
    ending,
    dieOnApproval: () => dieOn("GET", `${new URL(url).pathname}?result=success`),
    dieOnOrder: (action) => dieOn("POST", `/api/orders/${order.id}/${action}`),
    buyerPays: () => press(survivor, url, "success"),
    rivalPays: () => press(survivor, rivals.url, "success"),
  };
}

const BUYER_HAS_IT = { buyer: "paid paid", rival: "failed declined", stock: 0 };
const RIVAL_HAS_IT = { buyer: "failed declined", rival: "paid paid", stock: 0 };

describe.each(["before", "after"])("a server that is killed %s", (when) => {
  test("the start leaves an order that can still be paid", async () => {
    const sale = await lastItem(when, "start");
    await sale.dieOnOrder("pay");
    await sale.buyerPays();
    await sale.rivalPays();
    expect(await sale.ending()).toEqual(BUYER_HAS_IT);
  });

  test("the confirmation has secured nothing, so the loser is not charged", async () => {
    const sale = await lastItem(when, "confirm");
    await sale.dieOnApproval();
    await sale.rivalPays();
    expect(await sale.ending()).toEqual(RIVAL_HAS_IT);
  });

  test("the capture keeps the item for its buyer, and loses no charge", async () => {
    const sale = await lastItem(when, "capture");
    await sale.dieOnApproval();
    await sale.rivalPays();
    expect(await sale.ending()).toEqual(BUYER_HAS_IT);
  });

  test("the release leaves no hold on the loser's card", async () => {
    const sale = await lastItem(when, "release");
    await sale.rivalPays();
    await sale.dieOnApproval();
    expect(await sale.ending()).toEqual(RIVAL_HAS_IT);
  });

  test("the refund gives back the money, and the item once", async () => {
    const sale = await lastItem(when, "refund");
    await sale.buyerPays();
    await sale.dieOnOrder("cancel");
    await sale.rivalPays();
    expect(await sale.ending()).toEqual({ ...RIVAL_HAS_IT, buyer: "cancelled refunded" });
  });
});
