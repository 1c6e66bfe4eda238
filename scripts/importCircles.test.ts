import { readFileSync } from "node:fs";
import { dirname, join, relative } from "node:path";
import typescript from "typescript";
import { expect, test } from "vitest";
import { filesIn, PROJECT_ROOT } from "./buildIfStale.mjs";

// ESLint's rule for circles passes over type imports, which tie files together all the same.
test.each(["core/src", "server/src", "client/src"])("%s has no import circle", (folder) => {
  const files = new Set(filesIn(join(PROJECT_ROOT, folder)).filter((file) => /\.tsx?$/.test(file)));
  const importsOf = (file) =>
    typescript
      .preProcessFile(readFileSync(file, "utf8"))
      .importedFiles.map(({ fileName }) => join(dirname(file), fileName))
      .flatMap((path) => [`${path}.ts`, `${path}.tsx`, `${path}/index.ts`])
      .filter((path) => files.has(path));

  const circles = [];
  const finished = new Set();
  function visit(file, trail) {
    if (finished.has(file)) return;
    if (trail.includes(file)) return circles.push(trail.slice(trail.indexOf(file)));
    for (const imported of importsOf(file)) visit(imported, [...trail, file]);
    finished.add(file);
  }
  for (const file of files) visit(file, []);

  expect(circles.map((circle) => circle.map((file) => relative(PROJECT_ROOT, file)))).toEqual([]);
});
