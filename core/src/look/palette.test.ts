import { describe, expect, test } from "vitest";
import { PALETTES } from "./palette";

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_ON_GROUND = [
  ["ink", "canvas"],
  ["ink", "panel"],
  ["inkSoft", "canvas"],
  ["inkSoft", "panel"],
  ["accent", "canvas"],
  ["onAccent", "accent"],
  ["onAccent", "accentPressed"],
  ["onBadge", "urgent"],
  ["onBadge", "open"],
  ["onBadge", "soon"],
];

describe.each(Object.entries(PALETTES))("%s", (_scheme, palette) => {
  test.each(TEXT_ON_GROUND)("%s on %s has a contrast of 4.5", (text, ground) => {
    expect(contrast(palette[text], palette[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test("on a card, an urgent badge stands out more than a plain button", () => {
    const { urgentEdge, canvas, panel } = palette;
    expect(contrast(urgentEdge, panel)).toBeGreaterThan(contrast(canvas, panel));
  });
});
