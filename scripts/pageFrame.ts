import { readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { PAGE_ICONS } from "@local-courses/core/look/pageIcons";
import { load } from "cheerio";
import { CLIENT_ROOT } from "./expo";

const fromClient = createRequire(join(CLIENT_ROOT, "package.json"));

async function symbolOf(name: string): Promise<string> {
  const file = fromClient.resolve(`@material-design-icons/svg/filled/${name}.svg`);
  const shape = load(await readFile(file, "utf8"))("svg").html();
  return `<symbol id="icon-${name}" viewBox="0 0 24 24">${shape}</symbol>`;
}

/**
 * Writes the shell again as the frame of the server's pages (`server/src/routes/pages`), with two
 * slots, the icons, and nothing that holds up the first paint. The page's own script runs the app.
 */
export async function writePageFrame(output: string): Promise<void> {
  const $ = load(await readFile(join(output, "index.html"), "utf8"));
  const symbols = await Promise.all(PAGE_ICONS.map(symbolOf));
  $("title").replaceWith("<!--head-->");
  $("body").prepend(`<svg style="display:none">${symbols.join("")}</svg><!--page-->`);
  $("body").append($("link[rel=stylesheet]"));
  for (const script of $("script[src]").remove())
    $("head").append(`<link rel="preload" as="script" href="${script.attribs.src}">`);
  await writeFile(join(output, "frame.html"), $.html());
}
