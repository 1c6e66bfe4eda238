/**
 * Finds the windows in a registration text. Dates pair up across a range mark, a lone date opens
 * or closes by the words around it, and the dates of other events, such as a draw, are left out.
 */
import { calendarDays, type YearHints } from "./calendarDays";
import { isClock, isDate, timeTokens, type DateToken } from "./timeTokens";

/** A date with the clock times and the words around it. */
export interface Mention {
  date: DateToken;
  day: string | null;
  clocks: number[];
  before: string;
  after: string;
}

export interface Window {
  opens?: Mention;
  closes?: Mention;
}

export const NO_DEADLINE =
  /상시|수시|연중|시 ?까지|때 ?까지|선착순|추후|미정|별도|문의|없음|현장|방문|전화/;
const OTHER_EVENT =
  /발표|추첨일|추첨 ?:|결제|납부|입금|취소|환불|개강|휴관|제외|(교육|운영|행사|수업|강의)( ?(기간|일)|[ :\]]*$)/;
const ENDS_HERE = /^[^가-힣]*(오[전후]|낮|저녁|밤|정오|자정)?[\d :시분]*(까지|마감(?! ?시)|한$)/;
const RANGE_MARK = /(~|-|부터|에서)[ ([]*$/;

/** Whether the text between two dates makes them the ends of one window. */
const joins = (between: string): boolean =>
  !/\d[차기](?!간)/.test(between) && (RANGE_MARK.test(between) || !/[가-힣]{2}/.test(between));

function mentionsIn(text: string, hints: YearHints): Mention[] {
  const tokens = timeTokens(text);
  const dates = tokens.filter(isDate);
  const days = calendarDays(dates, hints);
  return dates.map((date, index) => {
    const after = text.slice(date.noteTo, dates[index + 1]?.from);
    const ownEnd = date.noteTo + (OTHER_EVENT.exec(after)?.index ?? after.length);
    return {
      date,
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
  if (RANGE_MARK.test(before) || /(마감|종료)(일시?|일자)?[ :]*$/.test(before)) {
    return { closes: mention };
  }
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

function pairedWindow(opens: Mention, closes: Mention): Window {
  // In `1. 4. ~ 1. 8. 09:00~18:00` the hours are those of each day.
  const daily = opens.clocks.length === 0 && closes.clocks.length > 1;
  return { opens: daily ? { ...opens, clocks: closes.clocks } : opens, closes };
}

/** Whether `later` only gives `earlier` its end, or a new one, and so is no round of its own. */
function onlyEnds(earlier: Window, { opens, closes }: Window): boolean {
  if (!closes) return false;
  const saysExtended =
    /연장[^/,]*$/.test((opens ?? closes).before) || /^[^/,]*연장[ )]*$/.test(closes.after);
  return saysExtended || (!opens && !earlier.closes);
}

/** A round may open before the one above it ends, so its year is taken from the first round. */
function datedNear(near: string, window: Window): Window {
  const mentions = [window.opens, window.closes].filter((mention) => mention !== undefined);
  if (mentions[0]!.date.month === undefined) return window;
  const days = calendarDays(
    mentions.map(({ date }) => date),
    { near },
  );
  return {
    opens: window.opens && { ...window.opens, day: days[0] ?? null },
    closes: window.closes && { ...window.closes, day: days.at(-1) ?? null },
  };
}

export function windowsIn(text: string, hints: YearHints): Window[] {
  const mentions = mentionsIn(text, hints);
  const windows: Window[] = [];
  for (let index = 0; index < mentions.length; index += 1) {
    const mention = mentions[index]!;
    const next = mentions[index + 1];
    const paired = next && joins(next.before);
    if (paired) index += 1;
    if (OTHER_EVENT.test(mention.before)) continue;
    const namedAfter = OTHER_EVENT.test(mention.after) || /^[^가-힣]*추첨/.test(mention.after);
    if (!paired && windows.length > 0 && namedAfter) continue;

    const window = paired ? pairedWindow(mention, next) : loneWindow(mention);
    const earlier = windows.at(-1);
    const near = (windows[0]?.closes ?? windows[0]?.opens)?.day;
    if (earlier && onlyEnds(earlier, window)) earlier.closes = window.closes;
    else windows.push(near ? datedNear(near, window) : window);
  }
  return windows;
}
