import type { Order, OrderInput, SettledOrder } from "@local-courses/core/schemas/order";
import type { Product, ProductInput } from "@local-courses/core/schemas/product";
import { createProduct, getProduct } from "../controllers/market/products";
import { signedIn, type TestAccount } from "./accounts";
import { isoAt } from "./fixedRecords";
import type { TestServer } from "./testServer";

export const CONTACT = { recipient: "받는 사람", phone: "01000000000" };
export const ADDRESS = { ...CONTACT, postcode: "12345", line1: "한빛시 호수로 1", line2: "101호" };

export function productInput(overrides: Partial<ProductInput> = {}): ProductInput {
  return {
    name: "아침 딸기",
    description: "배송하는 날 새벽에 땁니다.",
    region: "한빛시 강변동",
    images: [],
    price: 12_500,
    stock: 10,
    saleDeadline: isoAt("2027-01-08 18:00"),
    deliveryDate: "2027-01-10",
    pickupAllowed: true,
    active: true,
    ...overrides,
  };
}

export const addProduct = (
  server: TestServer,
  overrides?: Partial<ProductInput>,
): Promise<Product> => createProduct(server.context, productInput(overrides));

export const stockOf = async (server: TestServer, { id }: Product): Promise<number> =>
  (await getProduct(server.context, id)).stock;

type Reply = ReturnType<TestServer["call"]>;

/** Saves a form that was opened on `seen`, and in which `change` was made. */
export const editAs = (staff: Shopper, seen: Product, change: Partial<ProductInput>): Reply =>
  staff.call("PUT", `/admin/products/${seen.id}`, {
    ...seen,
    ...change,
    seen,
    stockSeen: seen.stock,
  });

type Line = [product: Product, qty: number];

export interface Shopper extends TestAccount {
  /** Calls a path under /api as this user. */
  call(method: Parameters<TestServer["call"]>[0], path: string, body?: object): Reply;
  /** Asks for a pickup order, unless `extra` says otherwise. */
  order(lines: Line[], extra?: Partial<OrderInput>): Reply;
  /** Places an order and opens its payment page. */
  checkOut(lines: Line[], extra?: Partial<OrderInput>): Promise<{ order: Order; url: string }>;
  /** Places an order and pays it on the test page. */
  buy(lines: Line[], extra?: Partial<OrderInput>): Promise<Order>;
  read(order: { id: string }): Promise<SettledOrder>;
}

/** Presses a button of the test payment page, and returns the status of the answer. */
export async function press(server: TestServer, url: string, result: string): Promise<number> {
  return (await server.app.inject(`${new URL(url).pathname}?result=${result}`)).statusCode;
}

export function shopperOn(server: TestServer, account: TestAccount): Shopper {
  const self: Shopper = {
    ...account,
    call: (method, path, body) =>
      server.call(method, `/api${path}`, { token: account.token, body }),
    order(lines, extra) {
      const items = lines.map(([{ id }, qty]) => ({ productId: id, qty }));
      return self.call("POST", "/orders", { ...CONTACT, method: "pickup", items, ...extra });
    },
    async checkOut(lines, extra) {
      const { id } = (await self.order(lines, extra)).body;
      const { url } = (await self.call("POST", `/orders/${id}/pay`)).body;
      return { order: await self.read({ id }), url };
    },
    async buy(lines, extra) {
      const { order, url } = await self.checkOut(lines, extra);
      await press(server, url, "success");
      return self.read(order);
    },
    read: async ({ id }) => (await self.call("GET", `/orders/${id}`)).body,
  };
  return self;
}

export const shopper = async (server: TestServer, role?: "staff"): Promise<Shopper> =>
  shopperOn(server, await signedIn(server, { role }));
