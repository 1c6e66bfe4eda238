import type { PhoneApp } from "../config/phoneApp";
import { notFound } from "../controllers/Refusal";
import type { Api } from "./routeTypes";

/** The pages that residents share. The app's config names the same ones to Android. */
export const SHARED_PATHS = ["/courses/", "/products/"];

/** The two files that a phone reads before it lets the installed app open this server's links. */
export function registerAppLinks(app: Api, { iosAppId, android }: PhoneApp = {}): void {
  const components = SHARED_PATHS.map((path) => ({ "/": `${path}*` }));
  const files = {
    "apple-app-site-association": iosAppId && {
      applinks: { details: [{ appIDs: [iosAppId], components }] },
    },
    "assetlinks.json": android && [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: android.name,
          sha256_cert_fingerprints: android.fingerprints,
        },
      },
    ],
  };
  for (const [name, content] of Object.entries(files)) {
    app.get(`/.well-known/${name}`, { schema: { hide: true } }, async () => {
      if (!content) throw notFound("phone app");
      return content;
    });
  }
}
