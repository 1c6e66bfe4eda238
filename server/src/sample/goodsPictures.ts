type Spot = [x: number, y: number, turn?: number, scale?: number];

/** Draws `shape`, which is centred on the origin, at each spot. */
const at = (shape: string, ...spots: Spot[]): string =>
  spots
    .map(
      ([x, y, turn = 0, scale = 1]) =>
        `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${shape}</g>`,
    )
    .join("");

const fill = (colour: string, path: string): string => `<path fill="${colour}" d="${path}"/>`;

const line = (colour: string, width: number, path: string): string =>
  `<path fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" d="${path}"/>`;

const LIT = "url(#lit)";

interface Palette {
  wall: string;
  table: string;
  /** The lit and the shaded side of whatever is filled with `LIT`. */
  lit: [string, string];
}

const stillLife = ({ wall, table, lit }: Palette, ...parts: string[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800" viewBox="0 0 400 400">
  <radialGradient id="lit" cx=".35" cy=".3" r=".8">
    <stop stop-color="${lit[0]}"/><stop offset="1" stop-color="${lit[1]}"/>
  </radialGradient>
  ${fill(wall, "M0 0h400v400H0z")}
  <circle cx="200" cy="190" r="150" fill="#fff" opacity=".35"/>
  ${fill(table, "M0 285h400v115H0z")}
  <ellipse cx="205" cy="328" rx="135" ry="15" opacity=".14"/>
  ${parts.join("")}
</svg>`;

export function strawberries(): string {
  const seed = '<ellipse rx="1.5" ry="2.6" fill="#ffe9a8"/>';
  const berry =
    fill(LIT, "M0-34C26-44 46-26 39 0 33 24 12 46 0 46S-33 24-39 0C-46-26-26-44 0-34z") +
    at(seed, [-24, -10], [-8, -12], [9, -12], [25, -10], [-17, 6], [0, 4], [17, 6]) +
    at(seed, [-9, 21], [9, 21], [0, 35]) +
    fill("#3d8b40", "M0-42l20-6-6 10 18 8-20 2 1 12-13-10-13 10 1-12-20-2 18-8-6-10z") +
    line("#2e6b31", 4, "M0-40q0-10 6-15");
  return stillLife(
    { wall: "#fbd9d6", table: "#f0b5ae", lit: ["#ff6158", "#c4142a"] },
    at(berry, [200, 140, 6], [155, 175, -28], [246, 176, 30], [120, 212, -50], [280, 214, 52]),
    at(berry, [200, 208, -8]),
    fill("#fffdf8", "M72 222h256c0 52-34 86-78 96v10H150v-10c-44-10-78-44-78-96z"),
    line("#4a78b5", 5, "M79 242h242"),
    at(berry, [322, 328, 70, 0.8]),
  );
}

export function eggs(): string {
  const shell = "M0-50C22-50 38-14 38 10a38 38 0 0 1-76 0C-38-14-22-50 0-50z";
  return stillLife(
    { wall: "#d5e8e4", table: "#a5c9c1", lit: ["#f8d9b4", "#cf9358"] },
    line("#9c6b35", 11, "M92 230C86 36 314 36 308 230"),
    at(fill(LIT, shell), [168, 176, -10], [130, 216, -24], [272, 216, 24]),
    at(fill("#fffaf0", shell), [236, 178, 14]),
    at(fill(LIT, shell), [200, 222]),
    fill("#c89552", "M78 232h244l-22 80q-5 16-22 16H122q-17 0-22-16z"),
    line("#a8763a", 4, "M90 260h220M96 284h208M103 308h194"),
    line("#dcb273", 5, "M125 240l12 82M162 240l6 82M200 240v82M238 240l-6 82M275 240l-12 82"),
    line("#9c6b35", 14, "M78 232h244"),
  );
}

export function honey(): string {
  const cell = fill("#eda31d", "M0-15l13 7.5v15L0 15l-13-7.5v-15z");
  const blossom =
    at(
      '<ellipse cy="-11" rx="7" ry="10" fill="#fff"/>',
      ...[0, 72, 144, 216, 288].map((turn): Spot => [0, 0, turn]),
    ) + '<circle r="5" fill="#f2c230"/>';
  return stillLife(
    { wall: "#fdeab5", table: "#e9c479", lit: ["#ffc93c", "#d97a06"] },
    fill(LIT, "M146 116h108v16q30 12 30 48v118q0 30-30 30H146q-30 0-30-30V180q0-36 30-48z"),
    '<rect x="136" y="84" width="128" height="36" rx="9" fill="#6b4423"/>',
    line("#8a5c33", 3, "M156 92v20M178 92v20M200 92v20M222 92v20M244 92v20"),
    line("#ffe9a6", 7, "M133 178q0-20 14-29M133 198v70"),
    '<circle cx="204" cy="232" r="52" fill="#fffaf0"/>',
    at(cell, [189, 221], [219, 221], [204, 247]),
    at(blossom, [88, 322, 10], [308, 326, 40, 1.1], [336, 304, 0, 0.75]),
  );
}

export function bread(): string {
  const slash = fill("#fbe7c0", "M0-36q20 32 0 72-12-38 0-72z");
  const grain = '<ellipse cx="-6" rx="4" ry="10" transform="rotate(-25)" fill="#d9a441"/>';
  const pair = `${grain}<g transform="scale(-1 1)">${grain}</g>`;
  const ear = line("#b98626", 3, "M0 0v130") + at(pair, [0, 0], [0, 17], [0, 34], [0, 51]);
  return stillLife(
    { wall: "#e3e0f0", table: "#b9b3d6", lit: ["#e6a85a", "#96501c"] },
    at(ear, [286, 84, 18], [322, 116, 36]),
    '<rect x="44" y="302" width="312" height="26" rx="13" fill="#7a5233"/>',
    fill(LIT, "M66 272c0-70 60-116 134-116s134 46 134 116q0 32-40 32H106q-40 0-40-32z"),
    at(slash, [138, 220, 32, 0.9], [198, 208, 28, 1.1], [258, 220, 24, 0.9]),
  );
}

export function carrots(): string {
  const leaf =
    fill("#4c9a3f", "M0 0C-20-30-16-62 0-88 16-62 20-30 0 0z") + line("#2f7030", 2, "M0 0v-70");
  const carrot =
    at(leaf, [0, -72, -28, 0.85], [0, -72, 28, 0.85], [0, -72]) +
    fill(LIT, "M-27-56q0-22 27-22t27 22C25-6 12 66 4 96q-4 8-8 0C-12 66-25-6-27-56z") +
    line("#c75808", 2.5, "M-24-42h16M22-18H8M-17 8h13M13 36H4M-9 60h7");
  return stillLife(
    { wall: "#e2efcf", table: "#b5cf92", lit: ["#ffa53d", "#e5650a"] },
    at(carrot, [150, 232, -18], [250, 232, 18], [200, 222, 0, 1.08]),
  );
}

export function pears(): string {
  const speck = '<circle r="1.4" fill="#fbecc0"/>';
  const pear =
    fill(LIT, "M0-48C34-60 60-34 60 2 60 36 34 56 0 56S-60 36-60 2C-60-34-34-60 0-48z") +
    at(speck, [-30, -18], [-8, -24], [22, -22], [38, 0], [10, -2], [-20, 6], [-42, 10], [22, 22]) +
    line("#5d3d1c", 5, "M0-44q-1-14 7-24");
  return stillLife(
    { wall: "#d8e6f5", table: "#a7c1df", lit: ["#f5d276", "#bd8428"] },
    at(pear, [200, 148, 4]),
    fill("#4c9a3f", "M208 88q26-32 62-16-22 34-62 16z"),
    at(pear, [138, 222, -14], [262, 222, 14]),
    '<rect x="66" y="244" width="268" height="84" rx="6" fill="#b07c48"/>',
    line("#8a5c33", 3, "M68 272h264M68 300h264"),
    fill("#c9955d", "M66 244h24v84H66zM310 244h24v84h-24z"),
  );
}
