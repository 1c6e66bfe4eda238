import { DAY } from "@local-courses/core/rules/koreaTime";
import { expect, test } from "vitest";
import { serverForTest } from "../testing/serverForTest";
import { SAMPLE_GOODS } from "./sampleGoods";
import { seedSampleProducts } from "./sampleProducts";

test("keeps every one of the sample goods on sale exactly once, with a picture", async () => {
  const server = await serverForTest();
  for (const days of [0, 0, 3, 40]) {
    server.clock.now += days * DAY;
    await Promise.all([seedSampleProducts(server.context), seedSampleProducts(server.context)]);
    const { products } = (await server.call("GET", "/api/products")).body;
    const names = (list) => list.map(({ name }) => name).sort();
    expect(names(products)).toEqual(names(SAMPLE_GOODS));
    const picture = await server.app.inject(products[0].images[0]);
    expect(picture.headers["content-type"]).toBe("image/webp");
  }
});
