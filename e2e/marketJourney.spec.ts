import sharp from "sharp";
import { shopper } from "../server/src/testing/marketRecords";
import { expect, test } from "./support/fixtures";
import { answerCardPage, button, expectFact, field, shown } from "./support/market";
import { fillSignIn, openSignedIn } from "./support/signIn";

test("a product goes from the operator's photo to a delivered order", async ({
  page,
  browser,
  server,
}) => {
  const [staff, buyer] = [await shopper(server, "staff"), await shopper(server)];
  const admin = await browser.newPage();

  await test.step("the operator creates a product with a picture", async () => {
    await openSignedIn(admin, "/admin", staff);
    await button(admin, /^Products/).click();
    await button(admin, "New product").click();
    await field(admin, "Name").fill("햇밤 1kg");
    await field(admin, "Producer region").fill("한빛시 밤골");
    await field(admin, "Price (won)").fill("９,000");
    await field(admin, "Stock left").fill("5");
    await admin.getByLabel("Last day to order").fill("2027-01-09");
    await admin.getByLabel("Expected delivery").fill("2027-01-08");

    const photo = sharp({ create: { width: 2400, height: 1800, channels: 3, background: "#853" } });
    const buffer = await photo.jpeg().toBuffer();
    const chooser = admin.waitForEvent("filechooser");
    await button(admin, "Add picture").click();
    await (await chooser).setFiles({ name: "밤.jpg", mimeType: "image/jpeg", buffer });
    await expect(button(admin, "Remove picture 1")).toBeVisible();

    await button(admin, "Save").click();
    await expect(shown(admin, "Delivery cannot come before the pre-order ends.")).toBeVisible();
    await admin.getByLabel("Expected delivery").fill("2027-01-11");
    await button(admin, "Save").click();
    await expect(button(admin, /^햇밤 1kg, ₩9,000 · 5 left/)).toBeVisible();
  });

  await test.step("a guest adds it to the cart, signing in on the way", async () => {
    await page.goto("/market");
    await button(page, /^햇밤 1kg/).click();
    await expect(page.getByRole("img", { name: "햇밤 1kg" })).toHaveJSProperty(
      "naturalWidth",
      1080,
    );
    await expectFact(page, "Producer region", "한빛시 밤골");
    await expectFact(page, "Order by", "Sat, Jan 9 20:00");
    await button(page, "One more 햇밤 1kg").click();
    await button(page, "Add to cart").click();
    await fillSignIn(page, buyer);
    await button(page, "View cart").click();
    await button(page, "One more 햇밤 1kg").click();
    await button(page, "Check out · ₩30,000").click();
  });

  await test.step("and pays, with a new address", async () => {
    await expect(button(page, /^Pay/)).toBeDisabled();
    await button(page, "Add address").click();
    await field(page, "Recipient").fill("받는 사람");
    await field(page, "Phone").fill("010 0000 0000");
    await field(page, "Postcode").fill("1234");
    await field(page, "Street address").fill("한빛시 호수로 1");
    await button(page, "Save").click();
    await expect(shown(page, "Enter 5 digits.")).toBeVisible();
    await field(page, "Postcode").fill("１２３４５");
    await button(page, "Save").click();
    await button(page, "Pay ₩30,000 by card").click();
    await answerCardPage(page, "Pay");
    await expect(shown(page, "Your order is placed")).toBeVisible();
    await expect(shown(page, "Test order")).toBeVisible();
    await button(page, "Back").click();
    await expect(button(page, "Cart")).toBeVisible();
  });

  await test.step("the operator packs and delivers it", async () => {
    await button(admin, "Back").click();
    await button(admin, /^Packing list/).click();
    await expectFact(admin, "햇밤 1kg", "× 3");
    await button(admin, /010-0000-0000 한빛시 호수로 1 \(12345\)/).click();
    for (const status of ["Preparing", "Shipped", "Delivered"]) {
      await button(admin, `Mark as: ${status}`).click();
      await button(admin, "Confirm").click();
    }
    await expect(button(admin, "Cancel order")).toHaveCount(0);
    await button(admin, "Back").click();
    await expect(shown(admin, "No paid order is waiting to go out")).toBeVisible();
  });

  await test.step("the buyer sees every step, and none of it is saved on the device", async () => {
    await page.getByRole("tab", { name: "More" }).click();
    await button(page, "Orders").click();
    await button(page, /^Delivered/).click();
    await expect(page.getByRole("listitem")).toHaveText([
      /^Ordered/,
      /^Paid/,
      /^Preparing/,
      /^Shipped/,
      /^Delivered/,
    ]);
    const saved = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
    expect(saved).toContain("햇밤");
    expect(saved).not.toMatch(/호수로|받는 사람|01000000000|shippingFee/);
  });
  await admin.close();
});
