import { plainSpelling } from "./spelling";
import { endMinutes, isClock, timeTokens, WEEKDAY_LETTERS } from "./timeTokens";

export interface Hours {
  start: string;
  end: string | null;
}

export interface Timetable {
  /** By weekday, 0 for Sunday. A weekday whose hours are not stated has null. */
  weekdays: Map<number, Hours | null>;
  /** The first hours stated. */
  hours: Hours | null;
  /** Which of a month's Tuesdays, say, have a class; -1 is the last. Empty means all. */
  weeksOfMonth: number[];
  fortnightly: boolean;
  /** Classes are monthly, in a week that is not stated. */
  irregular: boolean;
}

const LETTER = `[${WEEKDAY_LETTERS}]`;
const WEEKDAY_WORD = new RegExp(
  String.raw`(?<![가-힣\d])(?:매주|격주)?(?:(${LETTER})(?:요일)? ?(?:[~-]|부터) ?(${LETTER})|(평일|주중|주말|매일|${LETTER}+))(?: ?요일?[가-힣]*|(?![가-힣]))(?! ?\d ?회(?!차))`,
  "g",
);
const NAMED_DAYS: Record<string, string> = {
  평일: "월화수목금",
  주중: "월화수목금",
  주말: "토일",
  매일: WEEKDAY_LETTERS,
};
const ORDINALS = [/첫/, /둘|두 ?번/, /셋|세 ?번/, /넷|네 ?번/, /다섯/];
const DAYS_OFF = /\([^()]*(휴무|휴강|휴관|제외)\)/g;

function weekdaysOf([, first, last, word]: RegExpMatchArray): number[] {
  if (word) return [...(NAMED_DAYS[word] ?? word)].map((letter) => WEEKDAY_LETTERS.indexOf(letter));
  const from = WEEKDAY_LETTERS.indexOf(first!);
  const length = ((WEEKDAY_LETTERS.indexOf(last!) - from + 7) % 7) + 1;
  return Array.from({ length }, (_, offset) => (from + offset) % 7);
}

function clockText(minutes: number): string {
  const shown = Math.min(minutes, 24 * 60 - 1);
  return [Math.floor(shown / 60), shown % 60].map((n) => String(n).padStart(2, "0")).join(":");
}

function hoursIn(text: string): (Hours & { at: number })[] {
  const clocks = timeTokens(text).filter(isClock);
  const spans = [];
  for (let index = 0; index < clocks.length; index += 1) {
    const { from, to, minutes } = clocks[index]!;
    const next = clocks[index + 1];
    const paired = next && /^ ?(~|-|부터|에서)? ?$/.test(text.slice(to, next.from));
    if (paired) index += 1;
    const written = paired ? endMinutes(minutes, next.minutes) : NaN;
    // `00:00~00:00` is an empty form, and no class starts at two in the night.
    if (!(minutes > 0 && minutes < 24 * 60)) continue;
    const shift = minutes >= 60 && minutes < 5 * 60 ? 12 * 60 : 0;
    const end = written < 12 * 60 ? written + shift : written;
    spans.push({
      at: from,
      start: clockText(minutes + shift),
      end: end > minutes + shift ? clockText(end) : null,
    });
  }
  return spans;
}

function weeksOfMonthIn(text: string): number[] {
  const inWords = /째|첫 ?주/.test(text)
    ? ORDINALS.flatMap((word, index) => (word.test(text) ? index + 1 : []))
    : [];
  // `4주` alone is a length, and `1,3주`, `3째주` or `매월 3주` a choice of weeks.
  const inDigits =
    /(?<![\d:])(?:[1-5]주? ?[,·/] ?)+[1-5] ?번?째? ?주|(?<!\d)[1-5] ?번?째|(?<=매월 ?)[1-5] ?주/.exec(
      text,
    )?.[0];
  const last = /마지막 ?(주|.요일)/.test(text) ? [-1] : [];
  return [...inWords, ...(inDigits?.match(/\d/g) ?? []).map(Number), ...last];
}

/** Reads weekdays and hours, as in `매주 화·목 오후 2:00~4:00` or `월 10시, 수 14시`. */
export function parseTimetable(written: string | null | undefined): Timetable {
  const text = plainSpelling(written ?? "")
    .replace(DAYS_OFF, "")
    .replace(/(?<=째|\d)주(?=[일월화수목금토])/g, "주 ");
  const spans = hoursIn(text);
  const words = [...text.matchAll(WEEKDAY_WORD)];
  const hoursLead = spans.length > 0 && words.length > 0 && spans[0]!.at < words[0]!.index;
  const weekdays: Timetable["weekdays"] = new Map();
  for (const word of words) {
    const span = hoursLead
      ? spans.findLast(({ at }) => at < word.index)
      : (spans.find(({ at }) => at > word.index) ?? spans.at(-1));
    for (const weekday of weekdaysOf(word)) {
      if (!weekdays.has(weekday)) weekdays.set(weekday, span ?? null);
    }
  }
  const weeksOfMonth = weeksOfMonthIn(text);
  return {
    weekdays,
    hours: spans[0] ?? null,
    weeksOfMonth,
    fortnightly: weeksOfMonth.length === 0 && text.includes("격주"),
    irregular: weeksOfMonth.length === 0 && /매월|매달|월 ?[12] ?회/.test(text),
  };
}
