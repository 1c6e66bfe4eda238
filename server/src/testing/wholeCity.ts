import { randomUUID } from "node:crypto";
import { toIso } from "@local-courses/core/rules/koreaTime";
import { storeImage } from "../controllers/market/images";
import { sweep } from "../controllers/sources/sweep";
import { saveCourseDetails } from "../models/courses/courseDetails";
import type { Tables } from "../models/database";
import { openDatabase, type DatabaseLocation } from "../models/openDatabase";
import { TEST_NOW } from "./fixedRecords";
import { startLoopbackSite } from "./loopbackSite";
import { addProduct, ADDRESS, shopper } from "./marketRecords";
import { rssFeed } from "./newsPages";
import { startTestServer } from "./testServer";

/** Leaves at least one row in every table, each written as the product writes it. */
export async function fillWholeCity(database: DatabaseLocation): Promise<void> {
  const story = { title: "한빛시 도서관 야간 개관", link: "/1", date: toIso(TEST_NOW) };
  const site = await startLoopbackSite(() => rssFeed([{ ...story, text: "밤 10시까지 엽니다." }]));
  const news = [{ id: "daily", name: "한빛일보", source: "localPaper" as const, url: site.url }];
  const server = await startTestServer({ database, city: { news } });
  const { context } = server;
  await sweep({ ...context, city: { ...context.city, institutions: [] } }, { force: true });

  const { default: sharp } = await import("sharp");
  const photo = sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } });
  const images = [await storeImage(context, await photo.png().toBuffer())];
  const product = await addProduct(server, { images });
  const [course] = await server.addCourses({});
  await saveCourseDetails(context.db, [{ courseId: course!.id, phone: "031-000-0000" }]);
  const resident = await shopper(server);
  await resident.buy([[product, 2]]);
  await resident.call("PUT", `/courses/${course!.id}/follow`);
  await resident.call("PUT", `/cart/${product.id}`, { qty: 1 });
  await resident.call("POST", "/addresses", { ...ADDRESS, isDefault: true });
  await resident.call("POST", "/keyword-alerts", { keyword: "코딩" });
  await resident.call("POST", "/feedback", {
    category: "request",
    body: "주말 강좌가 더 필요해요",
  });
  await resident.call("POST", "/auth/sign-in", { username: "nobody", password: "not this one" });
  await server.app.inject({
    method: "POST",
    url: "/api/auth/sign-up",
    headers: { "idempotency-key": randomUUID() },
    body: { username: "newcomer", password: "long enough", deviceId: randomUUID() },
  });
  await server.close();
  await site.close();
}

/** Every row of every table as text, in an order and form that both databases share. */
export async function contentsOf(database: DatabaseLocation): Promise<Record<string, string[]>> {
  const db = await openDatabase(database);
  const asText = (row: object): string =>
    JSON.stringify(
      Object.values(row).map((value) =>
        value && typeof value === "object" ? Buffer.from(value).toString("hex") : value,
      ),
    );
  const contents: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db
      .selectFrom(name as keyof Tables)
      .selectAll()
      .execute();
    contents[name] = rows.map(asText).sort();
  }
  await db.destroy();
  return contents;
}
