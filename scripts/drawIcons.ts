// Draws client/assets: a calendar page with one day ticked.
import { PALETTES } from "@local-courses/core/look/palette";
import { join } from "node:path";
import sharp from "sharp";
import { CLIENT_ROOT } from "./expo";

const { accent, onAccent } = PALETTES.light;

const MARK = `
  <mask id="mark">
    <rect x="-50" y="-42" width="100" height="92" rx="16" fill="white"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M-50-16H50" stroke="black" stroke-width="6"/>
      <path d="M-25-50v14M25-50v14" stroke="black" stroke-width="18"/>
      <path d="M-25-50v14M25-50v14" stroke="white" stroke-width="9"/>
      <path d="M-21 18l14 14 29-29" stroke="black" stroke-width="11"/>
    </g>
  </mask>`;

interface Icon {
  pixels: number;
  /** The side of the picture, where the mark is 100 wide. */
  side: number;
  /** The corner radius of the red ground. Without it the ground is clear. */
  corner?: number;
}

const ICONS: Record<string, Icon> = {
  icon: { pixels: 1024, side: 170, corner: 0 },
  // Android crops this layer to any shape that holds the middle 61%.
  adaptiveIcon: { pixels: 1024, side: 240 },
  splash: { pixels: 512, side: 170, corner: 85 },
  notification: { pixels: 96, side: 120 },
  favicon: { pixels: 48, side: 140, corner: 28 },
};

function svgOf({ pixels, side, corner }: Icon): string {
  const square = `x="${-side / 2}" y="${-side / 2}" width="${side}" height="${side}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="${-side / 2} ${-side / 2} ${side} ${side}">${MARK}
    ${corner === undefined ? "" : `<rect ${square} rx="${corner}" fill="${accent}"/>`}
    <rect ${square} fill="${onAccent}" mask="url(#mark)"/>
  </svg>`;
}

for (const [name, icon] of Object.entries(ICONS)) {
  await sharp(Buffer.from(svgOf(icon)))
    .png({ palette: true })
    .toFile(join(CLIENT_ROOT, "assets", `${name}.png`));
}
