import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { DAY, HOUR, toIso } from "@local-courses/core/rules/koreaTime";
import fc from "fast-check";
import { expect, test } from "vitest";
import { followUpOrders } from "../server/src/controllers/market/settleOrder";
import { signedIn } from "../server/src/testing/accounts";
import { stockOf } from "../server/src/testing/marketRecords";
import { realCity, STORIES_PER_READ } from "./realCity";

const KILLS = 30;
const seed = Number(process.env.FAULT_SEED ?? 1);
const delays = (numRuns, max) => fc.sample(fc.noBias(fc.nat(max)), { seed, numRuns });

test(`${KILLS} kills during sweeps and payments lose nothing that was acknowledged`, async () => {
  const pauses = delays(KILLS * 4, 300);
  const { inside, db, site, product, order, start } = await realCity({
    feedPause: () => pauses.pop(),
  });
  const [course] = await inside.addCourses({ applyEnd: toIso(Date.now() + 9 * DAY) });
  const acknowledged = { placed: [], paid: [], followers: [], posts: [] };
  const refused = [];

  async function keepBusy(server, onPaid) {
    async function send(...request) {
      const reply = await server.call(...request);
      if (!reply.ok) refused.push(`${request[1]} ${reply.status}`);
      return reply.headers.get("content-type")?.includes("json") ? reply.json() : undefined;
    }
    for (;;) {
      const { token, user } = await signedIn(inside);
      const { id } = await send("POST", "/orders", token, order);
      acknowledged.placed.push(id);
      const { url } = await send("POST", `/orders/${id}/pay`, token);
      await send("GET", `${url.split("/api")[1]}?result=success`);
      acknowledged.paid.push(id);
      onPaid();
      await send("PUT", `/courses/${course.id}/follow`, token);
      acknowledged.followers.push(user.id);
      const body = randomUUID();
      await send("POST", "/feedback", token, { category: "bug", body });
      acknowledged.posts.push(body);
    }
  }

  for (const [round, delay] of delays(KILLS, 300).entries()) {
    // Stands for the wait until the dead server's leases run out and the sources are due.
    await db
      .updateTable("sources")
      .set({ nextRunAt: toIso(0), leaseUntil: null })
      .execute();
    const requestsBefore = site.requests.length;
    const server = await start();
    let residents;
    await new Promise((onPaid, onFailure) => {
      residents = [1, 2, 3, 4].map(() => keepBusy(server, onPaid).catch(onFailure));
    });
    await expect.poll(() => site.requests.length, { interval: 10 }).toBeGreaterThan(requestsBefore);
    await sleep(delay);
    // Every other kill also takes the process that reads the sources; otherwise it must end by itself.
    process.kill(round % 2 ? -server.child.pid : server.child.pid, "SIGKILL");
    expect(await server.exit).toEqual([null, "SIGKILL"]);
    await Promise.all(residents);
  }
  expect((await (await start()).call("GET", "/health")).status).toBe(200);
  expect(refused).toEqual([]);

  const all = (table) => db.selectFrom(table).selectAll().execute();
  const missing = (wanted, rows, column) =>
    wanted.filter((value) => !rows.some((row) => row[column] === value));
  expect(missing(acknowledged.followers, await all("follows"), "userId")).toEqual([]);
  expect(missing(acknowledged.posts, await all("feedback"), "body")).toEqual([]);
  expect(missing(acknowledged.placed, await all("orders"), "id")).toEqual([]);
  const paidOrders = async () => (await all("orders")).filter(({ status }) => status === "paid");
  expect(missing(acknowledged.paid, await paidOrders(), "id")).toEqual([]);

  // A payment that a kill cut off is finished by the timed job.
  inside.clock.now = Date.now() + HOUR;
  await expect
    .poll(async () => {
      await followUpOrders(inside.context);
      return (await all("orders")).filter(({ status }) => status === "pending");
    })
    .toEqual([]);
  const paid = await paidOrders();
  const charges = (await all("testPayments")).filter(({ state }) => state === "paid");
  expect(charges.map(({ ref }) => ref).sort()).toEqual(paid.map((row) => row.paymentRef).sort());
  expect(await stockOf(inside, product)).toBe(product.stock - paid.length);
  expect((await all("orderItems")).length).toBe((await all("orders")).length);

  const reads = async () =>
    (await all("scrapeRuns")).filter((run) => run.topic === "news" && run.status === "ok").length;
  expect(await reads()).toBeGreaterThan(0);
  await expect
    .poll(async () => (await all("newsItems")).length - (await reads()) * STORIES_PER_READ)
    .toBe(0);
});
