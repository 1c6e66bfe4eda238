// Plain JavaScript with no imports from packages: it runs before anything is installed.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

// Some packages that run on Node 20 declare a newer one, and npm would warn of each.
const INSTALL =
  "npm install --no-save --include=dev --ignore-scripts --no-audit --no-fund --loglevel=error";
const STAMP = "node_modules/.lockfile-digest";
const digest = createHash("sha256").update(readFileSync("package-lock.json")).digest("hex");

if (!existsSync(STAMP) || readFileSync(STAMP, "utf8") !== digest) {
  console.error("Installing packages…");
  // npm's output goes to stderr, so that a command's own stdout stays parseable.
  const { status } = spawnSync(INSTALL, {
    shell: true,
    stdio: ["ignore", 2, 2],
  });
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(STAMP, digest);
}
