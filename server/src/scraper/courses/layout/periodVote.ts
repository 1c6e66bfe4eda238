import { DAY } from "@local-courses/core/rules/koreaTime";
import { calendarDays, datesIn } from "../../fields/calendarDays";
import { plainSpelling } from "../../fields/spelling";
import { parseState } from "../../fields/state";
import { isClock, timeTokens } from "../../fields/timeTokens";
import { parseTimetable } from "../../fields/timetable";
import { stateOf } from "./courseTexts";
import type { Role } from "./labels";
import type { Value } from "./values";
import { mean, placesOf, weigh } from "./tally";
import { WEIGHTS } from "./weights";

const LONGEST_REGISTRATION = 62 * DAY;
/** Longer than a class, in minutes. */
const OFFICE_HOURS = 5 * 60;

export const isApply = ({ role, type }: Value): boolean =>
  /^apply(Period|Start|End)$/.test(role ?? "") || (role === "applying" && type === "dates");
export const isClass = ({ role }: Value): boolean => /^class/.test(role ?? "");
const isUndecided = ({ role = "period", type }: Value): boolean =>
  type === "dates" && /^(period|when)$/.test(role);

const clocksIn = (text: string): number[] =>
  timeTokens(plainSpelling(text)).flatMap((token) => (isClock(token) ? token.minutes : []));
const isWeekly = (text: string): boolean =>
  parseTimetable(text.replace(/평일|주중|매일|월 ?~ ?금/g, "")).weekdays.size > 0;

interface Days {
  first: string;
  last: string;
}

function daysOf({ text }: Value, near: string): Days | undefined {
  const days = calendarDays(datesIn(text), { near }).filter((day) => day !== null);
  return days[0]
    ? { first: /^\D*~/.test(text) ? "" : days[0], last: /~\D*$/.test(text) ? "9" : days.at(-1)! }
    : undefined;
}

/** 1 if the row's state is what these days would give it today, -1 if it cannot be, or else 0. */
export function fitsState(value: Value, row: Value[], today: string): number {
  const [days, state] = [daysOf(value, today), parseState(stateOf(row)?.text)];
  if (!days || !state) return 0;
  if (state === "open" || state === "waitlist")
    return days.first <= today && today <= days.last ? 1 : -1;
  return state === "upcoming" ? -Number(days.first < today) : Number(days.last < today) / 2;
}

const isOneDay = ({ text }: Value): boolean => !/~|∼|까지/.test(text) && datesIn(text).length === 1;

/** 1 if these days come before the other's, -1 if after, and 0 if neither. */
const leadOver = (days?: Days, other?: Days): number =>
  days && other
    ? Math.sign(other.first.localeCompare(days.first) + other.last.localeCompare(days.last))
    : 0;

/** Above zero if the dates are a registration's, and below if they are the classes'. */
function registrationScore(value: Value, row: Value[], today: string): number {
  const days = daysOf(value, today);
  const others = row.filter(
    (one) => one !== value && (isApply(one) || isClass(one) || isUndecided(one)),
  );
  const lead = mean(
    others.flatMap((one) => {
      const own = leadOver(days, daysOf(one, today));
      // An earlier day with no label may be the day of posting.
      return own < 0 && !one.role && isOneDay(one) ? [] : own;
    }),
  );
  const next = row[row.indexOf(value) + 1];
  const aloneIsCalled = (name: Role): boolean =>
    value.role === name && !others.some(({ role }) => role === name);
  const [, afterDates = ""] = /.*\d[./월-] ?\d\d?(.*)/.exec(value.text) ?? [];
  const score = weigh(WEIGHTS.period, {
    saysSo:
      Number(/접수|신청|모집/.test(value.text)) - Number(/교육|수업|강의|운영/.test(value.text)),
    fitsState: fitsState(value, row, today),
    comesFirst: lead,
    otherIsLabelled: Number(others.some(isClass)) - 2 * Number(others.some(isApply)),
    classHours: clocksIn(afterDates).length > 1 || (next?.type === "hours" && isWeekly(next.text)),
    lastsMonths: !!days && Date.parse(days.last) - Date.parse(days.first) > LONGEST_REGISTRATION,
    calledPeriod: aloneIsCalled("period"),
    calledOtherPeriod: aloneIsCalled("period") && /[가-힣]기간/.test(value.label!.words),
    calledWhen: aloneIsCalled("when"),
  });
  if (!isOneDay(value)) return score;
  // One bare day is never a deadline, and is a class only if something besides the state says so.
  const isPosted = !value.role && lead >= 0 && next?.type !== "hours";
  return isPosted ? 0 : Math.min(score, 0);
}

const labelWords = ({ label }: Value): string | undefined => label?.words;

/** Hours are those of registration when they stand with its period and are not a class's. */
export function voteHours(rows: Value[][]): void {
  const isHours = ({ role = "hours", type }: Value): boolean =>
    role === "hours" && type === "hours";
  for (const place of placesOf(rows, isHours, labelWords)) {
    const votes = place.map(({ item: value, row }) => {
      const before = row.slice(0, row.indexOf(value)).findLast(({ type }) => type !== "state");
      const [opens, closes] = clocksIn(value.text);
      if (!before || !isApply(before) || isWeekly(value.text) || clocksIn(before.text).length > 0)
        return 0;
      const hasClassHours = row.some(
        (one) => one !== value && one.role !== "applyHours" && clocksIn(one.text).length > 0,
      );
      const isTooLong =
        closes !== undefined && (closes <= opens! || closes - opens! >= OFFICE_HOURS);
      const sharesLabel = value.scope === before.scope && value.scope?.labels.length === 1;
      return Number(sharesLabel || hasClassHours || isTooLong);
    });
    for (const { item: value } of place) value.role = mean(votes) > 0.5 ? "applyHours" : "schedule";
  }
}

/** Gives a role to the dates and hours that have none. Returns a warning for each place left open. */
export function votePeriods(rows: Value[][], today: string): string[] {
  const verdicts = placesOf(rows, isUndecided, labelWords).map((place) => ({
    place,
    score: mean(place.map(({ item: value, row }) => registrationScore(value, row, today))),
  }));
  const warnings = verdicts.flatMap(({ place, score }) => {
    const isClear = Math.abs(score) >= WEIGHTS.period.margin;
    for (const { item: value } of place)
      value.role = isClear ? (score > 0 ? "applyPeriod" : "classPeriod") : undefined;
    const { item: value, row } = place[0]!;
    const matters =
      !isClear && /[~∼]/.test(value.text) && !(row.some(isApply) && row.some(isClass));
    return matters
      ? `Cannot tell whether "${value.text}" is a registration period or a class period; set "selectors" or "columns"`
      : [];
  });
  voteHours(rows);
  return warnings;
}
