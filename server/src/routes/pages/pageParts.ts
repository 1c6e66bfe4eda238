// The app's shared components, as markup.
import { COUNTDOWN_BADGES, type BadgeKind } from "@local-courses/core/look/badges";
import type { PageIcon } from "@local-courses/core/look/pageIcons";
import { countdownTarget, minutesUntil } from "@local-courses/core/rules/deadline";
import { isOver, type ShownStatus } from "@local-courses/core/rules/shownStatus";
import type { Course } from "@local-courses/core/schemas/course";
import { cautionTexts, countdownText } from "@local-courses/core/wording/courseWording";
import type { TFunction } from "i18next";
import { markup, type Markup } from "../../markup";
import type { TextSize } from "./pageStyle";

/** What is absent or switched off draws nothing. */
export type Part = Markup | Part[] | false | null | undefined | "";

const drawn = (part: Part): Markup[] =>
  Array.isArray(part) ? part.flatMap(drawn) : part ? [part] : [];

export const box = (look: string, ...parts: Part[]): Markup =>
  markup`<div class="${look}">${drawn(parts)}</div>`;

/** A control that works only once the app has taken over. It keeps the app's place for it. */
export const standIn = (look: string, ...parts: Part[]): Markup =>
  markup`<div class="${look}" aria-hidden="true">${drawn(parts)}</div>`;

export const link = (href: string, look: string, ...parts: Part[]): Markup =>
  markup`<a href="${href}" class="${look}">${drawn(parts)}</a>`;

/** A source's address opens beside the page, and only if it is a web address. */
export const outwardLink = (href: string, look: string, ...parts: Part[]): Markup =>
  /^https?:\/\//i.test(href)
    ? markup`<a href="${href}" target="_blank" rel="noreferrer" class="${look}">${drawn(parts)}</a>`
    : standIn(look, parts);

export const text = (size: TextSize, look: string, words: string | Markup): Markup =>
  markup`<p class="t${size} ${look}">${words}</p>`;

export const heading = (level: 1 | 2, size: TextSize, look: string, words: string): Markup =>
  markup`<h${level} class="t${size} bold ${look}">${words}</h${level}>`;

export const icon = (name: PageIcon, size = 24): Markup =>
  markup`<svg style="--size:${size}" aria-hidden="true"><use href="#icon-${name}"/></svg>`;

export const badge = (label: string, kind: BadgeKind = "plain"): Markup =>
  text(14, `bold badge ${kind}`, label);

export function notice(
  glyph: PageIcon,
  words: string,
  { detail, action }: { detail?: string; action?: { label: string; href: string } } = {},
): Markup {
  const parts = [
    icon(glyph, 20),
    box(
      "fill wrap",
      text(14, detail ? "bold" : "", words),
      detail && text(14, "soft whole", detail),
      action && text(14, "bold red", action.label),
    ),
  ];
  return action ? link(action.href, "line notice", parts) : box("line notice", parts);
}

/** The countdown and the cautions of a course that is open or upcoming. */
export function courseBadges(t: TFunction, course: Course, status: ShownStatus, now: number): Part {
  if (isOver(status)) return null;
  const target = countdownTarget(course, status);
  const minutes = target && minutesUntil(target.moment, now);
  return [
    target &&
      minutes !== null &&
      badge(countdownText(t, target.to, minutes), COUNTDOWN_BADGES[target.to]),
    cautionTexts(t, course).map((label) => badge(label)),
  ];
}
