import { readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { buildIfStale, filesIn } from "./buildIfStale.mjs";
import { exportApp } from "./expo";

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

await buildIfStale("web", ["core", "client"], async (output) => {
  console.error("Building the app for the web (about a minute the first time)…");
  exportApp(["web"], output, { SERVED_BY_BACKEND: "1" });
  // Imported here, so that a start with nothing to build does not load their libraries.
  const { writeManifest, writeServiceWorker } = await import("./installableWeb");
  const { writePageFrame } = await import("./pageFrame");
  await writeManifest(output);
  await writeServiceWorker(output);
  await writePageFrame(output);
  await Promise.all(
    filesIn(output)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(precompress),
  );
});
