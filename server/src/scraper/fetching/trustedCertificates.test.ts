import { join } from "node:path";
import { rootCertificates } from "node:tls";
import { generate } from "selfsigned";
import { expect, test } from "vitest";
import { fetcherForTest } from "../../testing/fetcherForTest";
import { folderForTest } from "../../testing/folderForTest";
import { siteForTest } from "../../testing/siteForTest";
import { trustedCertificates } from "./trustedCertificates";

async function selfSignedSite(ip = "127.0.0.1") {
  const { private: key, cert } = await generate([{ name: "commonName", value: "library" }], {
    keyType: "ec",
    algorithm: "sha256",
    extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip }] }],
  });
  const site = await siteForTest(() => "list", { tls: { key, cert } });
  const folder = folderForTest({ "ca.pem": cert, "notes.txt": "no certificate" });
  const fetcher = fetcherForTest({ folder });
  const read = (caFile?: string) => fetcher.open({ url: site.url, caFile })(site);
  return { read, folder, cert };
}

test("a certificate is trusted only for the source that names its issuer", async () => {
  const { read } = await selfSignedSite();
  await expect(read()).rejects.toThrow(/not trusted.*"caFile"/);
  expect((await read("ca.pem")).text).toBe("list");
  await expect(read()).rejects.toThrow(/not trusted/);
});

test("a trusted certificate must still be for the host", async () => {
  const { read } = await selfSignedSite("127.0.0.2");
  await expect(read("ca.pem")).rejects.toThrow(/not trusted/);
});

test("the file adds to the default roots, and a wrong file is named", async () => {
  const { read, folder, cert } = await selfSignedSite();
  expect(await trustedCertificates(join(folder, "ca.pem"))).toEqual([...rootCertificates, cert]);
  await expect(read("missing.pem")).rejects.toThrow(/missing.pem: there is no such file/);
  await expect(read("notes.txt")).rejects.toThrow(/notes.txt holds no certificate/);
});
