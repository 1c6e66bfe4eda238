/**
 * Reads the periods that a news text states, such as "오는 8일 밤 10시부터 다음 날 오전 6시까지".
 *
 * A period is a moment, then perhaps an end or a length. A missing month or year comes from the day
 * of publication. Nothing is guessed: a period that could mean two things is reported as unclear.
 */
import {
  addDays,
  calendarDay,
  DAY,
  HOUR,
  koreaDay,
  koreaInstant,
  MINUTE,
  weekdayOf,
} from "./koreaTime";

export interface Period {
  from: number;
  /** The first instant after it. */
  until: number;
  /** False when only the days are known. */
  hasTime: boolean;
}

/** `endless` has a start and no end. */
export type StatedPeriod = Period | "endless" | "unclear";

const DATES = [
  /^(?:(?<year>20\d\d)년 ?|내년 )?(?<month>\d\d?)월 ?(?<day>\d\d?)(?:일|(?= ?[~∼-]))/,
  /^(?<year>20\d\d)[.-] ?(?<month>\d\d?)[.-] ?(?<day>\d\d?)\.?/,
  /^(?<month>\d\d?)(?:\. ?|\/)(?<day>\d\d?)\.?(?= ?\([월화수목금토일])/,
  /^(?<nextMonth>(?:다음 ?달|내달) ?)?(?<day>\d\d?)(?:일(?! ?(?:간|동안|째|만에|자리))|(?=[~∼·,-] ?\d\d?일))/,
];
const DATE_START = /(?<![\d.:/])(?:(?:다음 ?달|내달|내년) ?)?\d/g;
const WEEKDAY = /^ ?(?:\(([월화수목금토일])(?:요일)?\)|([월화수목금토일])요일)/;
const CLOCK =
  /^,? ?(?:(?<named>자정|정오)|(?<part>오전|새벽|아침|오후|낮|저녁|밤)? ?(?<hour>\d\d?)(?::(?<digits>\d\d)|시(?!간)(?: ?(?<minute>\d\d?)분| ?(?<half>반))?|(?=[~∼-]\d\d?시(?!간))))/;
const ONWARDS = /^ ?(?:부터|[~∼–-]) ?/;
const NEXT_DAY = /^(?:다음 ?날|이튿날|익일)(?:인)? ?/;
const LENGTH = /^(?:약 )?(\d\d?)(시간|일(?=간| ?동안))/;
/** Dates of other things: what is over, the report itself, a reopening. */
const PAST_BEFORE = /(?:지난(?:달|해)?|작년) ?$/;
const ASIDE_AFTER =
  /^ ?(?:밝혔|전했|알렸|말했|발표했|당부했)|^ \S+에 따르면|^[^.,~]{0,12}부터는? (?:재개|정상|다시)/;
const COMING_BEFORE = /오는 ?$/;
/** How far ahead a date with no month, or with no year, is believed. */
const DAYS_AHEAD = { noMonth: 31, noYear: 120 };

/** Takes patterns off the front of a text. */
class Scanner {
  constructor(public rest: string) {}

  take(pattern: RegExp): RegExpExecArray | null {
    const found = pattern.exec(this.rest);
    if (found) this.rest = this.rest.slice(found[0].length);
    return found;
  }
}

/** A day from `earliest` on. Undefined if the text has no date here, and null if it is unclear. */
function takeDay(text: Scanner, earliest: string, mayRollOver: boolean): string | null | undefined {
  const date = DATES.find((pattern) => pattern.test(text.rest));
  if (!date) return undefined;
  const { year, month, nextMonth, day } = text.take(date)!.groups!;
  const [thisYear, thisMonth] = earliest.split("-").map(Number) as [number, number];
  const years = year ? [Number(year)] : [thisYear, thisYear + 1];
  const monthsOn = nextMonth ? [1] : mayRollOver ? [0, 1] : [0];
  const candidates = month
    ? years.map((one) => calendarDay(one, Number(month), Number(day)))
    : monthsOn.map((on) =>
        thisMonth + on > 12
          ? calendarDay(thisYear + 1, 1, Number(day))
          : calendarDay(thisYear, thisMonth + on, Number(day)),
      );
  const ahead = month || nextMonth ? DAYS_AHEAD.noYear : DAYS_AHEAD.noMonth;
  const found = candidates.find((one) => one && one >= earliest && one <= addDays(earliest, ahead));

  const weekday = text.take(WEEKDAY)?.slice(1).join("");
  return found && (!weekday || "일월화수목금토"[weekdayOf(found)] === weekday) ? found : null;
}

/** What a clock time may mean, as time since the day began: "3시" has two readings. */
function takeClock(text: Scanner): number[] {
  const { named, part, hour, digits, minute, half } = text.take(CLOCK)?.groups ?? {};
  if (named) return [named === "정오" ? 12 * HOUR : DAY];
  if (!hour) return [];
  const at = (hours: number): number =>
    hours * HOUR + Number(digits ?? minute ?? (half ? 30 : 0)) * MINUTE;
  const stated = Number(hour);
  if (stated > 12 || hour.startsWith("0") || (digits && !part)) return [at(stated)];
  if (!part) return [at(stated), at(stated + 12)];
  if (part === "밤") return [at(stated < 6 ? stated + 24 : stated + 12)];
  const isMorning = ["오전", "새벽", "아침"].includes(part) || (part === "낮" && stated > 8);
  return [at(isMorning || stated === 12 ? stated : stated + 12)];
}

const wholeDays = (first: string, last: string): Period => ({
  from: koreaInstant(first),
  until: koreaInstant(last) + DAY,
  hasTime: false,
});

function takePeriodFrom(firstDay: string, text: Scanner): StatedPeriod {
  const starts = takeClock(text);
  // "8일 자정" is said of both ends of the day.
  if (starts[0]! >= DAY) return "unclear";
  if (!text.take(ONWARDS)) return text.take(/^ ?까지/) ? "unclear" : wholeDays(firstDay, firstDay);

  const from = koreaInstant(firstDay) + (starts[0] ?? 0);
  const [, count, unit] = text.take(LENGTH) ?? [];
  if (unit === "일") return wholeDays(firstDay, addDays(firstDay, Number(count) - 1));
  if (unit)
    return starts.length === 1
      ? { from, until: from + Number(count) * HOUR, hasTime: true }
      : "unclear";

  const isNextDay = text.take(NEXT_DAY);
  const statedDay = takeDay(text, firstDay, true);
  if (statedDay === null) return "unclear";
  const lastDay = statedDay ?? addDays(firstDay, isNextDay ? 1 : 0);
  const ends = takeClock(text).map((clock) => koreaInstant(lastDay) + clock);
  if (!statedDay && ends.length === 0) return "endless";

  const isOneDay = lastDay === firstDay;
  if (starts.length !== 1 || ends.length === 0 || (ends.length > 1 && !isOneDay)) {
    return wholeDays(firstDay, lastDay);
  }
  return { from, until: ends.find((end) => end > from) ?? ends[0]! + DAY, hasTime: true };
}

/** Every period in `text`, but for the dates that it gives as asides. */
export function statedPeriods(text: string, publishedAt: number): StatedPeriod[] {
  const periods: StatedPeriod[] = [];
  let readUntil = 0;
  for (const { index } of text.matchAll(DATE_START)) {
    if (index < readUntil) continue;
    const before = text.slice(Math.max(index - 5, 0), index);
    const scanner = new Scanner(text.slice(index));
    const firstDay = takeDay(scanner, koreaDay(publishedAt), COMING_BEFORE.test(before));
    if (firstDay === undefined) continue;
    if (!PAST_BEFORE.test(before) && !ASIDE_AFTER.test(scanner.rest)) {
      periods.push(firstDay ? takePeriodFrom(firstDay, scanner) : "unclear");
    }
    readUntil = text.length - scanner.rest.length;
  }
  return periods;
}
