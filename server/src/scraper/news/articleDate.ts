import {
  calendarDay,
  DAY,
  HOUR,
  koreaDay,
  koreaInstant,
  MINUTE,
  SECOND,
  startOfKoreaDay,
} from "@local-courses/core/rules/koreaTime";
import type { Published } from "@local-courses/core/rules/newsOrder";

const LONGEST_DATE = 80;
const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const MONTH = `(?<month>${MONTHS.join("|")}|\\d\\d?(?=월))[a-z월]*\\.?`;
const KOREA_HOURS = 9;
const ZONE_HOURS: Record<string, number> = {
  ...{ z: 0, ut: 0, utc: 0, gmt: 0, bst: 1, cet: 1, cest: 2, kst: 9, jst: 9 },
  ...{ est: -5, edt: -4, cst: -6, cdt: -5, mst: -7, mdt: -6, pst: -8, pdt: -7 },
};

const DAY_SPELLINGS = [
  /(?<!\d)(?<year>\d{4}) ?[-./년] ?(?<month>\d\d?) ?[-./월 ] ?(?<day>\d\d?)(?!\d)/,
  new RegExp(`(?<!\\d)(?<day>\\d\\d?)[ -]${MONTH},?[ -](?<year>\\d{4}|\\d\\d(?![\\d:]))`),
  new RegExp(`${MONTH} (?<day>\\d\\d?)(?!\\d).*?(?<![\\d+-])(?<year>\\d{4})`),
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)(?!\d)/,
  /(?<![\d.-])(?<year>\d\d)([-./]) ?(?<month>\d\d?)\2 ?(?<day>\d\d?)(?![\d-]|\.\d)/,
  // A card's calendar leaf: the day, large, above the year and month.
  /^(?<day>\d\d?) (?<year>\d{4})[-./](?<month>\d\d?)$/,
  /^(?<month>\d\d)[-./](?<day>\d\d)\.?(?= ?\(|$| \d\d?:)/,
  /^(?<month>\d\d?)월 ?(?<day>\d\d?)일(?= ?\(|$| \d\d?:| 오[전후])/,
];
const CLOCK =
  /(?<![\d+:])(?<hour>\d\d?)(?::|시 ?)(?<minute>\d\d?)분?(?::(?<second>\d\d)(?:\.\d+)?)?(?<rest>.*)/;
const ONLY_CLOCK = /^(오늘 )?(오[전후] )?\d\d?:\d\d(:\d\d)?$/;
const AGO = /^(?:(\d{1,3}) ?(초|분|시간|일) ?전|(방금|오늘|어제)(?: ?전)?)$/;
const UNITS: Record<string, number> = { 초: SECOND, 분: MINUTE, 시간: HOUR, 일: DAY, 어제: DAY };

function readDay(text: string, now: number): string | null {
  for (const spelling of DAY_SPELLINGS) {
    const { year, month, day } = spelling.exec(text)?.groups ?? {};
    if (!month) continue;
    const inYear = (candidate: number): string | null =>
      calendarDay(candidate, Number(month) || MONTHS.indexOf(month) + 1, Number(day));
    if (year) return inYear(Number(year) + (year.length === 2 ? 2000 : 0));
    // With no year it is the latest such day; a day's grace allows for a post dated ahead.
    const tomorrow = koreaDay(now + DAY);
    const thisYear = Number(tomorrow.slice(0, 4));
    return [thisYear, thisYear - 1].map(inYear).find((found) => found && found <= tomorrow) ?? null;
  }
  return null;
}

function zoneOffset(afterClock: string): number {
  const [, sign, hours, minutes = 0] = /([+-])(\d\d?):?(\d\d)?(?![\d:])/.exec(afterClock) ?? [];
  if (sign) return Number(`${sign}1`) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
  const name = afterClock.match(/[a-z]+/g)?.find((word) => Object.hasOwn(ZONE_HOURS, word));
  return (name ? ZONE_HOURS[name]! : KOREA_HOURS) * HOUR;
}

function onDay(day: string, text: string): Published {
  const { hour, minute, second = 0, rest = "" } = CLOCK.exec(text)?.groups ?? {};
  if (!hour || Number(hour) > 24 || Number(minute) > 59) {
    return { at: koreaInstant(day), hasTime: false };
  }
  const half = /오전|오후|(?<![a-z])[ap]m\b/.exec(text)?.[0];
  const hours =
    half && Number(hour) <= 12 ? (Number(hour) % 12) + (/후|p/.test(half) ? 12 : 0) : hour;
  const sinceMidnight = Number(hours) * HOUR + Number(minute) * MINUTE + Number(second) * SECOND;
  const at = Date.parse(day) + sinceMidnight - zoneOffset(rest);
  // Systems that know only the day write it as midnight.
  return { at, hasTime: sinceMidnight > 0 || at !== koreaInstant(day) };
}

/** Reads a feed's or a press list's date. One that names no zone is in Korea time. */
export function readArticleDate(written: string | undefined, now: number): Published | null {
  if (!written || written.length > LONGEST_DATE) return null;
  const text = written
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim()
    .replace(
      /^(20\d{6})[t ]?(\d\d)(\d\d)(\d\d)?(?!\d)/,
      (_all, day, hour, minute, second = "00") => `${day} ${hour}:${minute}:${second}`,
    );
  const day = readDay(text, now);
  if (day) return onDay(day, text);

  if (ONLY_CLOCK.test(text)) {
    const today = onDay(koreaDay(now), text);
    return today.at > now + HOUR ? { ...today, at: today.at - DAY } : today;
  }
  const [ago, count = 1, unit, word] = AGO.exec(text) ?? [];
  if (!ago) return null;
  return { at: startOfKoreaDay(now - Number(count) * (UNITS[unit ?? word!] ?? 0)), hasTime: false };
}
