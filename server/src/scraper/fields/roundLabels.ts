import type { Window } from "./applyWindows";
import { timeTokens } from "./timeTokens";

const MAX_LABEL = 20;
const NAMES_A_ROUND =
  /접수|신청|모집|예약|\d ?[차기]|추가|우선|일반|정시|선착|관[내외]|[시구군주]민|온라인|인터넷|방문|현장/;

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

const nameBefore = ({ opens, closes }: Window): string | undefined =>
  phrasesIn((opens ?? closes)!.before).at(-1);

const nameAfter = ({ opens, closes }: Window): string | undefined =>
  phrasesIn((closes ?? opens)!.after)[0];

/**
 * Leaves out dates that are about something else, such as an interview. A later window is a round
 * if it has no name, a round's name, or, beside a named first window, any name before a range.
 */
export function onlyRounds(windows: Window[]): Window[] {
  const firstName = windows[0] && nameBefore(windows[0]);
  const namedInTurn = !!firstName && !/^(접수|신청|모집)$/.test(firstName);
  return windows.filter((window, index) => {
    const before = nameBefore(window);
    const name = before ?? nameAfter(window);
    const isOneDay = window.opens?.date === window.closes?.date;
    return (
      index === 0 || !name || NAMES_A_ROUND.test(name) || (namedInTurn && !!before && !isOneDay)
    );
  });
}

/** The site's name for each window, whether it writes the names before the dates or after. */
export function roundLabels(windows: Window[]): (string | null)[] {
  const [leading, trailing] = [windows.map(nameBefore), windows.map(nameAfter)];
  const labels = !leading[0] && trailing.every(Boolean) ? trailing : leading;
  // A phrase that every round has, such as 접수, names none of them.
  const alike = new Set(labels).size === 1;
  return labels.map((label) => (label && !alike && label.length <= MAX_LABEL ? label : null));
}
