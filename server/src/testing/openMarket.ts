import type { Product } from "@local-courses/core/schemas/product";
import { addProduct, shopper, type Shopper } from "./marketRecords";
import { serverForTest } from "./serverForTest";
import type { TestServer, TestServerOptions } from "./testServer";

/** A server for one Vitest test, with a buyer, an operator and ten of one product. */
export async function openMarket(
  options?: TestServerOptions,
): Promise<{ server: TestServer; buyer: Shopper; staff: Shopper; product: Product }> {
  const server = await serverForTest(options);
  return {
    server,
    buyer: await shopper(server),
    staff: await shopper(server, "staff"),
    product: await addProduct(server),
  };
}
