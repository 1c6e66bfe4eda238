import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { join, relative } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { CLIENT_ROOT, EXPO_ENV, PROJECT_ROOT } from "./expo";

const OUTPUT = join(PROJECT_ROOT, "dist/web");
const STAMP = join(PROJECT_ROOT, "dist/web.digest");
const NOT_INPUT = /^(node_modules|dist|\..*|.*\.test\.tsx?)$/;
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;

function filesIn(folder: string, skip?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !skip?.test(entry.name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesIn(join(folder, entry.name), skip) : join(folder, entry.name),
    );
}

function digestOfInputs(): string {
  const hash = createHash("sha256");
  const inputs = [
    join(PROJECT_ROOT, "package-lock.json"),
    ...filesIn(join(PROJECT_ROOT, "core"), NOT_INPUT),
    ...filesIn(CLIENT_ROOT, NOT_INPUT),
  ];
  for (const file of inputs.sort()) {
    hash.update(relative(PROJECT_ROOT, file)).update(readFileSync(file));
  }
  return hash.digest("hex");
}

async function precompress(file: string): Promise<void> {
  const bytes = readFileSync(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

export async function buildWebIfStale(): Promise<void> {
  const digest = digestOfInputs();
  if (existsSync(OUTPUT) && existsSync(STAMP) && readFileSync(STAMP, "utf8") === digest) return;

  console.error("Building the app for the web (about a minute the first time)…");
  execSync("npx expo export --platform web --output-dir ../dist/web", {
    cwd: CLIENT_ROOT,
    env: { ...process.env, ...EXPO_ENV },
    stdio: ["ignore", 2, 2],
  });
  await Promise.all(
    filesIn(OUTPUT)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(precompress),
  );
  writeFileSync(STAMP, digest);
}
