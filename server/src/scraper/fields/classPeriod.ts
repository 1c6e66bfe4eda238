import { calendarDays, type YearHints } from "./calendarDays";
import { plainSpelling } from "./spelling";
import { isDate, timeTokens } from "./timeTokens";

export interface ClassDays {
  classStart: string | null;
  classEnd: string | null;
  /** The class days, where the source lists them one by one. */
  listed?: string[];
  /** Days on which the source says there is no class. */
  skipped?: string[];
}

export interface ClassPeriod extends ClassDays {
  /** What the text says besides its dates, often the weekday and time. */
  rest: string;
  unreadable: boolean;
}

const NO_CLASS = /휴강|제외|휴무|휴관|수업 ?없/;
/** A remark runs from one of these marks to the next. */
const REMARK =
  /(?:[※*[]|\((?![일월화수목금토](?:요일)?\))| \/ )(?:\([일월화수목금토]\)|[^※*()[\]])*[)\]]?|(?<=~[^,]*),[^※*[~]*?휴강/g;

export function parseClassPeriod(written: string | undefined, hints: YearHints): ClassPeriod {
  const text = plainSpelling(written);
  const remarks = [...text.matchAll(REMARK)].filter(([remark]) => NO_CLASS.test(remark));
  const inRemark = (at: number): boolean =>
    remarks.some(({ index, 0: remark }) => at >= index && at < index + remark.length);
  const allDates = timeTokens(text).filter(isDate);
  const dates = allDates.filter(({ from }) => !inRemark(from));
  const found = calendarDays(dates, hints);
  const days = found.filter((day) => day !== null);

  // A weekday beside every date describes the dates; beside only the last, the timetable.
  const noted = dates.every(({ weekday }) => weekday !== undefined);
  const ends = dates.map((date) => (noted ? date.noteTo : date.to));
  const gaps = dates.slice(1).map((date, index) => text.slice(ends[index], date.from));
  const tail = text.slice(ends.at(-1) ?? 0);
  const rest = [
    text.slice(0, dates[0]?.from ?? 0),
    ...gaps.map((gap) => (/\d/.test(gap) ? gap : gap.replace(/[~-] ?$/, ""))),
    tail,
  ]
    .join(" ")
    .replace(REMARK, (remark) => (NO_CLASS.test(remark) ? "" : remark))
    .replace(/^[ ~,./-]+|[ ~,/-]+$/g, "")
    .replace(/^\(([^()]*)\)$/, "$1");

  const isRange =
    gaps.some((gap) => /(~|-|부터) ?$/.test(gap)) || (gaps.length === 1 && !gaps[0]!.trim());
  const backwards = isRange && days.length === 2 && days[0]! > days[1]!;
  const skippedNear = (near: string): string[] =>
    allDates
      .filter(({ from }) => inRemark(from))
      .flatMap((date) => calendarDays([date], { near })[0] ?? []);
  if (days.length === 0 || days.length < found.length || backwards) {
    return {
      classStart: null,
      classEnd: null,
      skipped: skippedNear(hints.near),
      rest,
      unreadable: found.length > 0 || /\d{4}/.test(text),
    };
  }
  const sorted = [...new Set(days)].sort();
  const openEnded = days.length === 1 && /^ ?(~|부터)/.test(tail);
  const openStart = days.length === 1 && /~ ?$/.test(text.slice(0, dates[0]!.from));
  return {
    classStart: openStart ? null : sorted[0]!,
    classEnd: openEnded ? null : sorted.at(-1)!,
    listed: isRange || days.length === 1 ? undefined : sorted,
    skipped: skippedNear(sorted[0]!),
    rest,
    unreadable: false,
  };
}
