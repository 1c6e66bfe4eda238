// The measures of the app's components, restated in CSS. `e2e/links.spec.ts` holds the two together.
import { CARD_SHADOW, PALETTES, type Palette } from "@local-courses/core/look/palette";

const variables = (palette: Palette): string =>
  Object.entries(palette)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(";");

const LINE_HEIGHTS = { 14: 20, 16: 24, 18: 26, 20: 28, 24: 32 };
export type TextSize = keyof typeof LINE_HEIGHTS;

const TYPE = Object.entries(LINE_HEIGHTS).map(
  ([size, line]) => `.t${size} { --size: ${size}; line-height: ${line / 16}rem }`,
);

const RULES = `
* { box-sizing: border-box; margin: 0; min-width: 0; min-height: 0; border: 0 solid transparent; flex-shrink: 0 }
a { color: inherit; text-decoration: none }
a:active { background-color: var(--pressed) }
div, a, nav { display: flex; flex-direction: column }
p, h1, h2 { max-width: 100%; white-space: pre-wrap; overflow-wrap: break-word; font-weight: 400; font-size: calc(var(--size) * 1rem / 16) }
${TYPE.join("\n")}
.bar { font-size: min(var(--size) * 1rem / 16, var(--size) * var(--growth, 1.4px)); line-height: 1.4; line-height: round(1.4em, 1px) }
.bold { font-weight: 700 }
.soft { color: var(--inkSoft) }
.red { color: var(--accent) }
svg { fill: currentColor; width: min(var(--size) * 1rem / 16, var(--size) * 1.5px); aspect-ratio: 1 }
.line { flex-direction: row; align-items: center }
.wrap { flex-flow: row wrap; align-content: start }
.fill { flex: 1 }
.grow { flex-grow: 1 }
.whole { width: 100% }
.screen { height: 100%; max-width: 640px; margin: auto; padding: env(safe-area-inset-top) 0 env(safe-area-inset-bottom) }
.scroller { flex: 1; overflow: hidden auto }

.badge { max-width: 100%; padding: 0 6px; border: 1px solid var(--fill); border-radius: 8px; background: var(--fill); color: var(--onBadge) }
.badge.plain { --fill: var(--canvas); color: var(--ink) }
.badge.urgent { --fill: var(--urgent); border-color: var(--urgentEdge) }
.badge.open { --fill: var(--open) }
.badge.soon { --fill: var(--soon) }
.button { min-height: 48px; min-width: 48px; max-width: 100%; justify-content: center; gap: 6px; padding: 8px 16px; border-width: 1px; border-radius: 12px; text-align: center }
.button p { flex-shrink: 1 }
.button.main { background: var(--accent); color: var(--onAccent) }
.button.onCard { background: var(--canvas) }
.button.outlined { border-color: var(--outline) }
.button.narrow { padding: 0 8px }
.button.square { padding: 0 }
.notice { gap: 8px; padding: 8px 12px; border: 1px solid var(--outline); border-radius: 12px }
a.notice { min-height: 48px }
.notice div { align-items: center; justify-content: space-between; column-gap: 12px }
.card { border-radius: 12px; background: var(--panel); box-shadow: ${CARD_SHADOW.boxShadow} }

.loading { height: 2px; margin-bottom: 2px; background: var(--accent) }
.top { min-height: 48px; gap: 8px; padding: 0 8px 0 16px }
.city { max-width: 40%; padding-right: 4px }
.city h1 { --growth: 1.1px; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden }
.city p { --growth: 1.2px }
.search { min-height: 48px; gap: 6px; padding-left: 10px; border-radius: 12px; background: var(--panel); overflow: hidden }
.mine { min-height: 48px; min-width: 48px; align-items: center; justify-content: center; padding: 0 4px }
.chips { gap: 6px; padding: 4px 16px; overflow: hidden }
.chip { min-height: 40px; min-width: 48px; justify-content: center; gap: 2px; padding: 0 12px; border: 1px solid var(--outline); border-radius: 999px }
.chip svg { margin-right: -4px }
.switch { padding: 0 10px; border-bottom: 1px solid var(--outline); --growth: min(1.35px, 100cqw / 275) }
.switch div { flex-shrink: 1; min-height: 48px; margin-top: -4px; padding: 0 6px; justify-content: end }
.switch p { padding-bottom: 4px; border-bottom-width: 4px }
.switch .bold { border-color: var(--accent) }
.notices { padding: 4px 16px 0 }
.inset { padding: 0 16px }
.spaced { padding-top: 8px }
.strip { flex-direction: row; --growth: 1.15px }
.strip > div { flex: 1; min-height: 48px; justify-content: end }
.day { align-items: center }
.strip > div + div .day { border-left: 1px solid var(--panel) }
.count { min-width: 24px; padding: 0 6px; border-radius: 999px; text-align: center }
.count.some { background: var(--urgent); color: var(--onBadge) }
.heading { position: sticky; top: 0; min-height: 32px; align-content: center; align-items: center; padding: 0 8px 0 16px; background: var(--canvas) }
.updated { min-height: 48px; margin: -8px 0 -8px auto; gap: 4px; padding: 0 8px; --growth: 1.3px }
.slot { padding: 0 16px; overflow: hidden }
.slot.last { padding-bottom: 4px }
.course { flex-direction: row; border-radius: 0; border-top: 1px solid var(--canvas) }
.first .course { border-top-width: 0; border-radius: 12px 12px 0 0 }
.last .course { border-bottom-left-radius: 12px; border-bottom-right-radius: 12px }
.slot .course.over { border: solid var(--panel); border-width: 1px 1px 0; background: none; box-shadow: none }
.last .course.over { border-bottom-width: 1px }
.words { flex: 1; justify-content: center; padding: 6px 4px 6px 12px; border-radius: 12px }
.over .words { padding-right: 12px }
.words div { align-items: center; gap: 2px 6px }
.actions { padding: 6px 6px 0 0 }
.tabs { flex-direction: row; border-top: 1px solid var(--panel); --growth: 1.3px }
.tabs a { flex: 1; min-height: 56px; align-items: center; justify-content: center; padding: 4px 0 }

.back { min-height: 56px; gap: 4px; padding: 4px 16px 0 4px }
.detail { gap: 20px; padding: 8px 16px 24px }
.tight { gap: 4px }
.group { gap: 8px }
.summary { gap: 8px; padding: 16px }
.summary .wrap { gap: 6px }
.fact { justify-content: space-between; column-gap: 16px; margin: 0 16px; padding: 12px 0 }
.fact + .fact { border-top: 1px solid var(--canvas) }
a.fact { gap: 12px }
.description { padding: 12px 16px }
.gallery { width: 100%; max-width: 400px; align-self: center; gap: 8px }
img { width: 100%; aspect-ratio: 1; object-fit: cover; border-radius: 16px; background: var(--pressed) }
.gallery div img { width: 48px; margin: 4px; border-radius: 8px }
.footer { padding: 12px 16px; border-top: 1px solid var(--panel) }
.stepper { width: 140px }
.whenNarrow { display: none }`;

/** Confines each line's selectors to the page, where they also outweigh the app's own styles. */
const within = (scope: string, rules: string): string =>
  rules.replace(/^(.+?) \{/gm, `${scope} :is($1){`).replace(/(?<=[{:;,]) | (?=})|\n/g, "");

export const PAGE_STYLE = `
#prepared{${variables(PALETTES.light)};position:fixed;inset:0;z-index:1;container-type:inline-size;background:var(--canvas);color:var(--ink);font-family:-apple-system,BlinkMacSystemFont,"Segoe UI",Roboto,Helvetica,Arial,sans-serif}
[data-dark] #prepared{${variables(PALETTES.dark)}}
#prepared~#root{visibility:hidden}
${within("#prepared", RULES)}
[lang=ko] #prepared>[lang=en],[lang=en] #prepared>[lang=ko],[data-filtered] #prepared .unfiltered>*{display:none}
${within(
  "[data-large] #prepared",
  `.mine p, .strip, .fact svg { display: none }
.course { flex-direction: column }
.words { flex: none; padding-right: 12px }
.actions { flex-direction: row-reverse; gap: 8px; padding: 0 12px 8px }
.actions a { flex-grow: 1 }`,
)}
@container (width < 23.75rem){#prepared .strip .whenWide{display:none}#prepared .strip .whenNarrow{display:block}}
@container (width < 22.5rem){#prepared .switch .whenWide{display:none}#prepared .switch .whenNarrow{display:block}}`;
