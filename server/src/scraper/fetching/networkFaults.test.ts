import { once } from "node:events";
import { createServer as createTlsServer } from "node:https";
import { createServer } from "node:net";
import { generate } from "selfsigned";
import { expect, onTestFinished, test } from "vitest";
import { fetchOnce } from "../../testing/fetcherForTest";
import { siteForTest } from "../../testing/siteForTest";

async function portOf(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return server.address().port;
}

test("a site with only TLS 1.0 is named as outdated", async () => {
  const { private: key, cert } = await generate([], { keyType: "ec", algorithm: "sha256" });
  const old = { minVersion: "TLSv1", maxVersion: "TLSv1", ciphers: "DEFAULT@SECLEVEL=0" } as const;
  const port = await portOf(createTlsServer({ key, cert, ...old }));
  await expect(fetchOnce({ url: `https://127.0.0.1:${port}/` })).rejects.toMatchObject({
    kind: "oldTls",
    message: expect.stringMatching(/outdated encryption \(TLS\), which is not safe to use$/),
  });
});

test("https to a plain port is named", async () => {
  const site = await siteForTest(() => "");
  await expect(fetchOnce({ url: site.url.replace("http", "https") })).rejects.toThrow(
    "does not speak https",
  );
});

test.each(["Cache Control: none", "Content-Length: 2\r\nContent-Length: 3", "X-Name: a\u0001b"])(
  "the header %j is named as malformed",
  async (header) => {
    const port = await portOf(
      createServer((socket) =>
        socket.once("data", () => socket.end(`HTTP/1.1 200 OK\r\n${header}\r\n\r\nok`)),
      ),
    );
    await expect(fetchOnce({ url: `http://127.0.0.1:${port}/` })).rejects.toMatchObject({
      kind: "badHeaders",
    });
  },
);

test.each(["gzip", "deflate", "br"])(
  "a false %s label is named, and not asked for again",
  async (label) => {
    const site = await siteForTest((_request, response) => {
      response.setHeader("content-encoding", label);
      return "<html><body>강좌 목록</body></html>";
    });
    await expect(fetchOnce(site)).rejects.toMatchObject({ kind: "badCompression" });
    expect(site.requests).toHaveLength(1);
  },
);

test.each([
  [403, "refused"],
  [404, "notFound"],
  [503, "serverError"],
])("status %i is %s", async (status, kind) => {
  const site = await siteForTest((_request, response) => void response.writeHead(status).end());
  await expect(fetchOnce(site)).rejects.toMatchObject({ kind });
});
