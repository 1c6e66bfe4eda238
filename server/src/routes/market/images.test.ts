import { DAY } from "@local-courses/core/rules/koreaTime";
import sharp from "sharp";
import { expect, onTestFinished, test, vi } from "vitest";
import { pruneImages } from "../../controllers/market/images";
import { productInput } from "../../testing/marketRecords";
import { openMarket } from "../../testing/openMarket";

const canvas = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "#c33" } });

async function upload({ server, staff }, bytes) {
  const body = new FormData();
  body.set("file", new Blob([bytes]), "photo.jpg");
  const headers = { authorization: `Bearer ${staff.token}` };
  const reply = await fetch(`${server.url}/api/admin/images`, { method: "POST", headers, body });
  return { status: reply.status, ...(await reply.json()) };
}

test("turns a photo upright, shrinks it and drops its metadata", async () => {
  const market = await openMarket();
  const photo = canvas(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: "37/1 32/1 0/1" } });
  const { path } = await upload(market, await photo.jpeg().toBuffer());

  const served = await market.server.app.inject(path);
  const metadata = await sharp(served.rawPayload).metadata();
  expect(metadata).toMatchObject({ format: "webp", width: 810, height: 1080 });
  expect(metadata.exif).toBeUndefined();
  expect(served.headers["cache-control"]).toContain("immutable");
});

test("takes a 48-megapixel photo of 20 MB", async () => {
  const photo = await canvas(8064, 6048).jpeg().toBuffer();
  const padded = Buffer.concat([photo], 20 * 1024 * 1024);
  expect((await upload(await openMarket(), padded)).status).toBe(201);
});

test("shrinks one picture at a time, which leaves threads for other requests", async () => {
  const market = await openMarket();
  const photo = await canvas(3000, 3000).png().toBuffer();
  const { toBuffer } = sharp.prototype;
  let [running, most] = [0, 0];
  const spy = vi.spyOn(sharp.prototype, "toBuffer").mockImplementation(function () {
    most = Math.max(most, ++running);
    return toBuffer.call(this).finally(() => running--);
  });
  onTestFinished(() => spy.mockRestore());

  const replies = await Promise.all([photo, "", photo, photo].map((each) => upload(market, each)));
  expect(replies.map(({ status }) => status)).toEqual([201, 415, 201, 201]);
  expect(most).toBe(1);
});

test.each([
  ["an empty file", "badImage", async () => ""],
  ["a text file", "badImage", async () => "딸기 사진"],
  [
    "a drawing",
    "badImage",
    async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  [
    "half a photo",
    "badImage",
    async () => (await canvas(900, 900).png().toBuffer()).subarray(0, 900),
  ],
  ["too many pixels", "imageTooLarge", () => canvas(8100, 8100).jpeg().toBuffer()],
  ["a very long strip", "imageTooLarge", () => canvas(20_001, 9).png().toBuffer()],
  [
    "a large progressive picture",
    "imageTooLarge",
    () => canvas(5100, 5000).jpeg({ progressive: true }).toBuffer(),
  ],
  ["too many bytes", "tooLarge", async () => Buffer.alloc(30 * 1024 * 1024 + 1)],
])("refuses %s with %s", async (_name, code, bytes) => {
  expect(await upload(await openMarket(), await bytes())).toMatchObject({ code });
});

test("refuses a request with no file", async () => {
  const { staff } = await openMarket();
  expect((await staff.call("POST", "/admin/images", {})).body.code).toBe("badImage");
});

test("prunes only day-old images that no product shows", async () => {
  const market = await openMarket();
  const { server, staff } = market;
  const add = async () => (await upload(market, await canvas(9, 9).png().toBuffer())).path;
  const [kept, removed, unused] = [await add(), await add(), await add()];
  const input = productInput({ images: [removed, kept] });
  const { id } = (await staff.call("POST", "/admin/products", input)).body;
  await staff.call("PUT", `/admin/products/${id}`, { ...input, stockSeen: 10, images: [kept] });
  server.clock.now += DAY + 1;
  const fresh = await add();

  await pruneImages(server.context);
  const replies = await Promise.all(
    [kept, fresh, removed, unused].map((path) => server.app.inject(path)),
  );
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 200, 404, 404]);
});
