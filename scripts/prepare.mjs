// npm runs this before packing and for an install from git, but also after an install in the
// checkout, which needs no build.
import { execSync } from "node:child_process";
import { rmSync } from "node:fs";
import { join, sep } from "node:path";
import { PROJECT_ROOT } from "./buildIfStale.mjs";

const { npm_command: command, INIT_CWD: calledFrom } = process.env;
const inCheckout = `${calledFrom}${sep}`.startsWith(PROJECT_ROOT + sep);

if (!(inCheckout && ["install", "ci"].includes(command))) {
  // Chunks of earlier builds are not to be shipped.
  rmSync(join(PROJECT_ROOT, "dist/server"), { recursive: true, force: true });
  execSync("npm run -s build", { cwd: PROJECT_ROOT, stdio: ["ignore", 2, 2] });
}
