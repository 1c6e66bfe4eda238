import { expect, test } from "vitest";
import { readSettings } from "../config/settings";
import { serverForTest } from "../testing/serverForTest";
import { buildApp } from "./app";

const FINGERPRINT = Array(32).fill("A1").join(":");

async function wellKnown(environment) {
  const app = await buildApp((await serverForTest()).context, readSettings(environment));
  return (name) => app.inject({ url: `/.well-known/${name}`, headers: { accept: "text/html" } });
}

test("serves both association files as JSON", async () => {
  const get = await wellKnown({
    IOS_APP_ID: "AB12CD34EF.org.example.courses",
    ANDROID_PACKAGE: "org.example.courses",
    ANDROID_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
  });
  const apple = await get("apple-app-site-association");
  expect(apple.headers["content-type"]).toMatch(/^application\/json/);
  expect(apple.json().applinks.details).toEqual([
    {
      appIDs: ["AB12CD34EF.org.example.courses"],
      components: expect.arrayContaining([{ "/": "/courses/*" }, { "/": "/products/*" }]),
    },
  ]);
  expect((await get("assetlinks.json")).json()[0].target).toEqual({
    namespace: "android_app",
    package_name: "org.example.courses",
    sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
  });
});

test("with no app named, neither file exists, and the web app does not stand in", async () => {
  const get = await wellKnown({});
  expect((await get("apple-app-site-association")).statusCode).toBe(404);
  expect((await get("assetlinks.json")).statusCode).toBe(404);
});

test.each([
  [{ IOS_APP_ID: "org.example.courses" }, /team id/],
  [{ ANDROID_PACKAGE: "org.example.courses" }, /together/],
  [{ ANDROID_PACKAGE: "org.example.courses", ANDROID_FINGERPRINTS: "A1:B2" }, /SHA-256/],
])("refuses %o", (environment, reason) => {
  expect(() => readSettings(environment)).toThrow(reason);
});
