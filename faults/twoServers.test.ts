import { DAY, MINUTE, toIso } from "@local-courses/core/rules/koreaTime";
import sharp from "sharp";
import { expect, test } from "vitest";
import { inboxOf, signedIn } from "../server/src/testing/accounts";
import { stockOf } from "../server/src/testing/marketRecords";
import { realCity } from "./realCity";

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, at) => make(at)));

test("two servers read each source once and send each alert once", async () => {
  const { inside, db, site, start } = await realCity({ feedPause: () => 500 });
  const now = Date.now();
  const [course] = await inside.addCourses({
    applyStart: toIso(now - MINUTE),
    applyEnd: toIso(now + 9 * DAY),
  });
  inside.clock.now = now - DAY;
  const followers = await times(20, () => signedIn(inside));
  for (const follower of followers) {
    await inside.call("PUT", `/api/courses/${course.id}/follow`, follower);
  }

  const servers = await times(2, start);
  const runs = () => db.selectFrom("scrapeRuns").select("sourceId").orderBy("sourceId").execute();
  await expect.poll(async () => (await runs()).length).toBeGreaterThanOrEqual(4);
  await expect.poll(() => inboxOf(inside, followers[0])).not.toEqual([]);
  // Stopping waits for the jobs, so whatever either server would repeat is in by now.
  for (const { child } of servers) child.kill();
  await Promise.all(servers.map(({ exit }) => exit));

  expect((await runs()).map((run) => run.sourceId)).toEqual([
    "central",
    "daily",
    "press",
    "weekly",
  ]);
  const paths = site.requests.map(({ url }) => url.pathname);
  expect(paths).toEqual([...new Set(paths)]);
  for (const follower of followers) expect(await inboxOf(inside, follower)).toHaveLength(1);
});

test("thirty buyers on two servers get the ten in stock, and the rest are not charged", async () => {
  const { inside, db, product, order, start } = await realCity({ stock: 10 });
  const servers = await times(2, start);
  const pages = await times(30, async (at) => {
    const { token } = await signedIn(inside);
    const { id } = await (await servers[at % 2].call("POST", "/orders", token, order)).json();
    return (await (await servers[at % 2].call("POST", `/orders/${id}/pay`, token)).json()).url;
  });
  // Each page is answered on both servers at once.
  await times(60, (at) =>
    servers[at % 2].call("GET", `${pages[at >> 1].split("/api")[1]}?result=success`),
  );

  const orders = await db.selectFrom("orders").select(["status", "payment"]).execute();
  expect(orders.map(({ status, payment }) => `${status} ${payment}`).sort()).toEqual([
    ...Array(20).fill("failed declined"),
    ...Array(10).fill("paid charged"),
  ]);
  expect(await stockOf(inside, product)).toBe(0);
});

test("each server shows the other's pictures and changes", async () => {
  const { inside, product, start } = await realCity();
  const [first, second] = await times(2, start);
  const { token } = await signedIn(inside, { role: "staff" });
  const shown = async (path) => (await second.call("GET", path)).text();
  expect(await shown("/products")).toContain(product.name);
  expect(await shown("/courses")).not.toContain("새 강좌");

  const photo = sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } });
  const body = new FormData();
  body.append("file", new Blob([await photo.png().toBuffer()]), "photo.png");
  const headers = { authorization: `Bearer ${token}` };
  const upload = await fetch(`${first.url}/api/admin/images`, { method: "POST", headers, body });
  const { path } = await upload.json();
  const served = await (await fetch(second.url + path)).arrayBuffer();
  expect(await sharp(served).metadata()).toMatchObject({ format: "webp", width: 8 });

  await first.call("POST", "/admin/products", token, {
    ...product,
    name: "햇고구마",
    images: [path],
  });
  await expect.poll(() => shown("/products")).toContain("햇고구마");
  await inside.addCourses({ title: "새 강좌", applyEnd: toIso(Date.now() + DAY) });
  await expect.poll(() => shown("/courses")).toContain("새 강좌");
});
