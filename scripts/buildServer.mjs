import "./ensureInstalled.mjs";
import { mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { buildIfStale, PROJECT_ROOT } from "./buildIfStale.mjs";

await buildIfStale("server", ["core", "server/src"], async (outdir) => {
  const { build } = await import("esbuild");
  const { dependencies } = JSON.parse(readFileSync(join(PROJECT_ROOT, "package.json"), "utf8"));
  const { outputFiles, metafile } = await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: ["server/src/cli/main.ts"],
    outdir,
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    external: Object.keys(dependencies),
    banner: { js: "#!/usr/bin/env node" },
    metafile: true,
    write: false,
  });
  const undeclared = Object.keys(metafile.inputs).find((path) => path.includes("node_modules/"));
  if (undeclared) throw new Error(`${undeclared} is in no dependency of the root package.json.`);

  // Another command may be starting from this folder. So each file appears whole, the entry appears
  // after its chunks, and older chunks, which are named by their content, stay.
  const isEntry = ({ path }) => path === join(outdir, "main.js");
  mkdirSync(outdir, { recursive: true });
  for (const { path, contents } of outputFiles.toSorted((a, b) => isEntry(a) - isEntry(b))) {
    const draft = `${path}.${process.pid}`;
    writeFileSync(draft, contents, { mode: 0o755 });
    renameSync(draft, path);
  }
});
