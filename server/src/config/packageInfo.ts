import { createRequire } from "node:module";
import { dirname, join } from "node:path";

// Found by package name, so it holds in the checkout and in the bundled package alike.
const MANIFEST = "local-courses/package.json";
const require = createRequire(import.meta.url);
const PACKAGE_ROOT = dirname(require.resolve(MANIFEST));

export const VERSION: string = require(MANIFEST).version;
export const CITIES_DIR = join(PACKAGE_ROOT, "server/cities");
export const WEB_APP_DIR = join(PACKAGE_ROOT, "dist/web");
