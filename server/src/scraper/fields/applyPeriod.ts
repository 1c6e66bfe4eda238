import { DAY, koreaInstant, MINUTE, toIso } from "@local-courses/core/rules/koreaTime";
import type { CourseFacts } from "@local-courses/core/schemas/course";
import { calendarDays, type YearHints } from "./calendarDays";
import { plainSpelling } from "./spelling";
import { endMinutes, isClock, isDate, timeTokens } from "./timeTokens";

export type ApplyPeriod = Pick<
  CourseFacts,
  "applyStart" | "applyStartHasTime" | "applyEnd" | "applyEndHasTime"
> & {
  /** The text seems to hold a date that could not be read. */
  unreadable: boolean;
};

/** A date with the clock times and the words around it. */
interface Mention {
  day: string | null;
  clocks: number[];
  before: string;
  after: string;
}

interface Window {
  opens?: Mention;
  closes?: Mention;
}

export const NO_DEADLINE =
  /상시|수시|연중|시 ?까지|때 ?까지|선착순|추후|미정|별도|문의|없음|현장|방문|전화/;
const OTHER_EVENT =
  /발표|추첨일|추첨 ?:|결제|납부|입금|취소|환불|개강|휴관|제외|(교육|운영|행사|수업|강의)( ?(기간|일)|[ :\]]*$)/;
/** A break in the window, whose days and hours are not its ends. */
const BREAK = /\([^()]*(점심|휴게|제외)[^()]*\)/g;
const ENDS_HERE = /^[^가-힣]*(오[전후]|낮|저녁|밤|정오|자정)?[\d :시분]*(까지|마감(?! ?시)|한$)/;
const RANGE_MARK = /(~|-|부터|에서)[ ([]*$/;
/** Some systems write "no end" as a day in the far future. */
const FAR_FUTURE = /(?:9999|2999)[./-]\d\d[./-]\d\d(?: [\d:]+)?/;

function mentionsIn(text: string, hints: YearHints): Mention[] {
  const tokens = timeTokens(text);
  const dates = tokens.filter(isDate);
  const days = calendarDays(dates, hints);
  return dates.map((date, index) => {
    const after = text.slice(date.noteTo, dates[index + 1]?.from);
    const ownEnd = date.noteTo + (OTHER_EVENT.exec(after)?.index ?? after.length);
    return {
      day: days[index] ?? null,
      clocks: tokens
        .filter(isClock)
        .filter(({ from }) => from >= date.to && from < ownEnd)
        .map(({ minutes }) => minutes),
      before: text.slice(dates[index - 1]?.noteTo ?? 0, date.from),
      after,
    };
  });
}

function loneWindow(mention: Mention): Window {
  const { before, after, clocks } = mention;
  if (RANGE_MARK.test(before) || /마감[ :]*$/.test(before)) return { closes: mention };
  if (clocks.length > 1) return { opens: mention, closes: mention };
  // In `1. 8. ~ 18:00` the time is the end of that day's window.
  if (clocks.length === 1 && /^ ?~/.test(after)) {
    return { opens: { ...mention, clocks: [] }, closes: mention };
  }
  if (/~|부터|- ?$/.test(after)) return { opens: mention };
  if (ENDS_HERE.test(after)) return { closes: mention };
  const onlyOpens =
    clocks.length === 1 || NO_DEADLINE.test(after) || /시작|오픈/.test(before + after);
  return onlyOpens ? { opens: mention } : { opens: mention, closes: mention };
}

function windowsOf(mentions: Mention[]): Window[] {
  const windows: Window[] = [];
  for (let index = 0; index < mentions.length; index += 1) {
    const mention = mentions[index]!;
    const next = mentions[index + 1];
    const paired = next && (RANGE_MARK.test(next.before) || !/[가-힣]{2}/.test(next.before));
    if (paired) index += 1;
    if (OTHER_EVENT.test(mention.before)) continue;
    const namedAfter = OTHER_EVENT.test(mention.after) || /^[^가-힣]*추첨/.test(mention.after);
    if (!paired && windows.length > 0 && namedAfter) continue;
    if (!paired) windows.push(loneWindow(mention));
    // In `1. 4. ~ 1. 8. 09:00~18:00` the hours are those of each day.
    else if (mention.clocks.length === 0 && next.clocks.length > 1) {
      windows.push({ opens: { ...mention, clocks: next.clocks }, closes: next });
    } else windows.push({ opens: mention, closes: next });
  }
  return windows;
}

interface Moment {
  at: number;
  hasTime: boolean;
}

function opening({ day, clocks: [clock] }: Mention): Moment {
  const at = day ? koreaInstant(day) + (clock ?? 0) * MINUTE : NaN;
  return { at, hasTime: clock !== undefined };
}

/** A day without a time ends at its last millisecond, and so does the day before a midnight. */
function closing({ day, clocks: [first, second] }: Mention, opens?: Mention): Moment {
  const midnight = day ? koreaInstant(day) : NaN;
  const clock = second === undefined ? first : endMinutes(first!, second);
  if (clock === undefined || (clock === 0 && opens?.day === day)) {
    return { at: midnight + DAY - 1, hasTime: false };
  }
  return { at: midnight + clock * MINUTE - (clock % (24 * 60) === 0 ? 1 : 0), hasTime: true };
}

/** Reads a registration period. Several rounds give the first opening and the last deadline. */
export function parseApplyPeriod(written: string | undefined, hints: YearHints): ApplyPeriod {
  const text = plainSpelling(written).replace(FAR_FUTURE, "상시").replace(BREAK, "");
  const windows = windowsOf(mentionsIn(text, hints));
  const starts = windows.flatMap(({ opens }) => (opens ? opening(opens) : []));
  const ends = windows.flatMap(({ opens, closes }) => (closes ? closing(closes, opens) : []));
  const readable = (moments: Moment[]): Moment[] =>
    moments.some(({ at }) => Number.isNaN(at)) ? [] : moments.toSorted((a, b) => a.at - b.at);
  let start = readable(starts)[0];
  let end = readable(ends).at(-1);
  if (start && end && start.at > end.at) start = end = undefined;

  const lostOne = (starts.length > 0 && !start) || (ends.length > 0 && !end);
  const unreadRest = windows.length === 0 ? text : (/~(.*\d.*)/.exec(text)?.[1] ?? "");
  return {
    applyStart: start ? toIso(start.at) : null,
    applyStartHasTime: start?.hasTime ?? false,
    applyEnd: end ? toIso(end.at) : null,
    applyEndHasTime: end?.hasTime ?? false,
    unreadable: lostOne || (!end && /[\p{L}\d]/u.test(unreadRest) && !NO_DEADLINE.test(unreadRest)),
  };
}
