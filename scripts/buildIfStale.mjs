// Plain JavaScript, so that a command does not wait for a TypeScript loader to find nothing to do.
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";

export const PROJECT_ROOT = join(import.meta.dirname, "..");

const NOT_INPUT = /^(node_modules|dist|android|ios|\..*|.*\.test\.tsx?)$/;

/** @type {(folder: string, skip?: RegExp) => string[]} */
export const filesIn = (folder, skip) =>
  readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !skip?.test(entry.name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesIn(join(folder, entry.name), skip) : join(folder, entry.name),
    );

/** @param {string[]} folders */
function digestOf(folders) {
  const hash = createHash("sha256");
  const files = [
    join(PROJECT_ROOT, "package-lock.json"),
    ...["scripts", ...folders].flatMap((folder) => filesIn(join(PROJECT_ROOT, folder), NOT_INPUT)),
  ];
  for (const file of files.sort()) {
    hash.update(relative(PROJECT_ROOT, file)).update(readFileSync(file));
  }
  return hash.digest("hex");
}

/**
 * Runs `build` unless dist/`name` was built from what `folders` hold now.
 * @param {string} name
 * @param {string[]} folders
 * @param {(output: string) => Promise<void>} build
 */
export async function buildIfStale(name, folders, build) {
  const output = join(PROJECT_ROOT, "dist", name);
  const stamp = `${output}.digest`;
  const digest = digestOf(folders);
  try {
    if (existsSync(output) && readFileSync(stamp, "utf8") === digest) return;
  } catch (error) {
    if (error.code !== "ENOENT") throw error;
  }
  rmSync(stamp, { force: true });
  await build(output);
  writeFileSync(stamp, digest);
}
