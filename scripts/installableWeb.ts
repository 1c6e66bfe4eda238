// What lets the web app be put on a home screen and open offline.
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { PALETTES } from "@local-courses/core/look/palette";
import { ko } from "@local-courses/core/wording/ko/index";
import sharp from "sharp";
import { generateSW } from "workbox-build";
import { CLIENT_ROOT } from "./expo";

const ICON_SIDES = [192, 512];
const LINKS = `<link rel="manifest" href="/manifest.json"><link rel="apple-touch-icon" href="/icon-192.png">`;

export async function writeManifest(output: string): Promise<void> {
  const icons = [];
  for (const side of ICON_SIDES) {
    const src = `/icon-${side}.png`;
    const picture = sharp(join(CLIENT_ROOT, "assets/icon.png")).resize(side);
    await picture.png({ palette: true }).toFile(join(output, src));
    icons.push({ src, sizes: `${side}x${side}`, type: "image/png" });
  }
  const manifest = {
    name: ko.shell.appName,
    lang: "ko",
    start_url: "/",
    display: "standalone",
    background_color: PALETTES.light.canvas,
    theme_color: PALETTES.light.canvas,
    icons,
  };
  await writeFile(join(output, "manifest.json"), JSON.stringify(manifest));
  const shell = join(output, "index.html");
  await writeFile(shell, (await readFile(shell, "utf8")).replace("</head>", `${LINKS}</head>`));
}

/**
 * A page always comes from the server, and is never kept: so it is not stale, and it names the
 * newest release. Where the server fails or is silent for four seconds, the empty shell stands in.
 * This is text because it runs in the worker.
 */
const PAGE_OR_SHELL = `async ({ request }) => {
  const asked = fetch(request);
  const silence = new Promise((resolve) => setTimeout(resolve, 4000));
  const page = await Promise.race([asked, silence]).catch(() => {});
  if (page && page.status < 500) return page;
  return (await caches.match("/index.html", { ignoreSearch: true })) ?? asked;
}`;

/** The worker keeps the files of one build, and nothing that the server answers. */
export async function writeServiceWorker(output: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(output, "sw.js"),
    globDirectory: output,
    globPatterns: ["index.html", "favicon.ico", "_expo/**/*.{js,css}"],
    dontCacheBustURLsMatching: /^_expo\//,
    maximumFileSizeToCacheInBytes: 8_000_000,
    // Or the kept shell would answer for "/".
    directoryIndex: null,
    // An offline start must not run an older release on what a newer one has stored.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
    runtimeCaching: [
      {
        // Payment pages are under /api. Neither they nor the operator's notices are the app's.
        urlPattern: ({ request, url }) =>
          request.mode === "navigate" && !/^\/(api|legal)\//.test(url.pathname),
        handler: new Function(`return ${PAGE_OR_SHELL}`)(),
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
