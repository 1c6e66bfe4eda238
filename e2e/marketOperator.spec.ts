import { isoAt } from "../server/src/testing/fixedRecords";
import { addProduct, ADDRESS, editAs, shopper } from "../server/src/testing/marketRecords";
import { expect, test } from "./support/fixtures";
import { button, expectFact, field, shown } from "./support/market";
import { openSignedIn } from "./support/signIn";

async function openProductForm({ page, server }, overrides?) {
  const [product, staff] = [await addProduct(server, overrides), await shopper(server, "staff")];
  await openSignedIn(page, `/admin/products/${product.id}`, staff);
  await expect(field(page, "Name")).toHaveValue(product.name);
  const stored = async () => (await staff.call("GET", `/products/${product.id}`)).body;
  return { product, staff, stored };
}

test("a product form left open keeps another operator's changes", async ({ page, server }) => {
  const saleDeadline = "2027-01-08T08:59:59.000Z";
  const { product, staff, stored } = await openProductForm({ page, server }, { saleDeadline });
  await editAs(staff, product, { price: 9000, active: false });
  await field(page, "Name").fill("저녁 딸기");
  await button(page, "Save").click();
  await expect.poll(stored).toEqual({ ...product, name: "저녁 딸기", price: 9000, active: false });
});

test("two edits of one field stop, show both values, and save when asked again", async ({
  page,
  server,
}) => {
  const { product, staff, stored } = await openProductForm({ page, server });
  await editAs(staff, product, { price: 9000, active: false });
  await field(page, "Price (won)").fill("9500");
  await button(page, "Save").click();
  await expect(shown(page, "Price (won): ₩9,000")).toBeVisible();
  await expect(field(page, "Price (won)")).toHaveValue("9500");

  await button(page, "Save").click();
  await expect.poll(stored).toMatchObject({ price: 9500, active: false });
});

test("a deadline that has passed is saved only after a question", async ({ page, server }) => {
  const { product, stored } = await openProductForm({ page, server });
  await page.getByLabel("Last day to order").fill("2027-01-05");
  await button(page, "Save").click();
  await expect(shown(page, /^The deadline, Tue, Jan 5 18:00, has passed/)).toBeVisible();
  await button(page, "Cancel").click();
  expect(await stored()).toEqual(product);

  await button(page, "Save").click();
  await button(page, "Save anyway").click();
  await expect.poll(stored).toMatchObject({ saleDeadline: isoAt("2027-01-05 18:00") });
});

test("a postponed delivery reaches its buyer, in a notice that names the order", async ({
  page,
  server,
}) => {
  const { product } = await openProductForm({ page, server });
  const buyer = await shopper(server);
  const order = await buyer.buy([[product, 1]]);
  await page.getByLabel("Expected delivery").fill("2027-01-20");
  await button(page, "Save").click();
  await expect(shown(page, /^Paid orders that have not gone out follow/)).toBeVisible();
  await button(page, "Save anyway").click();
  await expect(shown(page, "Product saved.")).toBeVisible();

  await openSignedIn(page, "/alerts", buyer);
  const name = `아침 딸기 · Order ${order.id.slice(0, 8).toUpperCase()}`;
  await button(page, new RegExp(`^${name},? Your order now comes on Wed, Jan 20`)).click();
  await expectFact(page, "Pickup day", "Wed, Jan 20");
});

for (const path of ["/admin/packing", "/admin/orders"]) {
  test(`a cancelled order leaves ${path} on a refresh, and by itself`, async ({ page, server }) => {
    const [product, buyer] = [await addProduct(server), await shopper(server)];
    const orders = [];
    for (const qty of [1, 2, 3]) orders.push(await buyer.buy([[product, qty]]));
    await page.clock.install();
    await openSignedIn(page, path, await shopper(server, "staff"));
    await expect(button(page, /^Paid/)).toHaveCount(3);

    await buyer.call("POST", `/orders/${orders[0].id}/cancel`);
    await button(page, /^Refresh/).click();
    await expect(button(page, /^Paid/)).toHaveCount(2);

    await buyer.call("POST", `/orders/${orders[1].id}/cancel`);
    await page.clock.fastForward("00:15");
    await expect(button(page, /^Paid/)).toHaveCount(1);
  });
}

test("a double tap on Confirm takes one step and asks nothing more", async ({ page, server }) => {
  const [product, buyer] = [await addProduct(server), await shopper(server)];
  const { id } = await buyer.buy([[product, 1]]);
  await openSignedIn(page, `/admin/orders/${id}`, await shopper(server, "staff"));
  await button(page, "Mark as: Preparing").click();
  await button(page, "Confirm").dblclick({ delay: 60 });
  await expect(button(page, "Mark as: Picked up")).toBeEnabled();
  await expect(button(page, "Confirm")).toHaveCount(0);
});

test.describe("a city with no way to pay", () => {
  test.use({ serverOptions: { city: { market: {} } } });
  const marketTab = (page) => page.getByRole("tab", { name: "Market" });

  test("hides its market until a product is on sale", async ({ page, server }) => {
    await page.goto("/more");
    await expect(button(page, "Settings")).toBeVisible();
    await expect(marketTab(page)).toHaveCount(0);
    await expect(button(page, /^(Orders|Addresses)$/)).toHaveCount(0);

    await addProduct(server);
    await page.evaluate(() => localStorage.clear());
    await page.reload();
    await marketTab(page).click();
    await expect(button(page, /^아침 딸기/)).toBeVisible();
  });

  test("keeps a resident's orders and addresses in reach", async ({ page, server }) => {
    const [product, buyer] = [await addProduct(server), await shopper(server)];
    const addressId = (await buyer.call("POST", "/addresses", ADDRESS)).body.id;
    await buyer.order([[product, 1]], { method: "delivery", addressId });
    server.clock.now = Date.parse(product.saleDeadline);
    await openSignedIn(page, "/more", buyer);
    await expect(marketTab(page)).toHaveCount(0);
    await expect(button(page, /^(Orders|Addresses)$/)).toHaveCount(2);
  });
});
