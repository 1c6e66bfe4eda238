import type { Window } from "./applyWindows";
import { timeTokens } from "./timeTokens";

const MAX_LABEL = 20;

/** The phrases between two dates, without the clock times and the ends of ranges. */
function phrasesIn(text: string): string[] {
  const words = timeTokens(text).reduceRight(
    (rest, { from, to }) => `${rest.slice(0, from)}/${rest.slice(to)}`,
    text,
  );
  return words
    .split(/[/,;|※~]|부터|까지|(?<=[)\]]) (?=[^:])/)
    .map((phrase) =>
      phrase
        .replace(/^[^\p{L}\d([]+|[^\p{L}\d)\]]+$/gu, "")
        .replace(/^[([]([^()[\]]*)[)\]]?$/, "$1")
        .replace(/ ?(기간|일시|일정)$/, ""),
    )
    .filter((phrase) => /[가-힣]/.test(phrase));
}

/** The site's name for each window, whether it writes the names before the dates or after. */
export function roundLabels(windows: Window[]): (string | null)[] {
  const leading = windows.map(({ opens, closes }) => phrasesIn((opens ?? closes)!.before).at(-1));
  const trailing = windows.map(({ opens, closes }) => phrasesIn((closes ?? opens)!.after)[0]);
  const labels = !leading[0] && trailing.every(Boolean) ? trailing : leading;
  // A phrase that every round has, such as 접수, names none of them.
  const alike = new Set(labels).size === 1;
  return labels.map((label) => (label && !alike && label.length <= MAX_LABEL ? label : null));
}
