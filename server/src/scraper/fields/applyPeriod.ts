import { DAY, koreaInstant, MINUTE, toIso } from "@local-courses/core/rules/koreaTime";
import { closesAt, opensAt } from "@local-courses/core/rules/rounds";
import type { CourseFacts, Round } from "@local-courses/core/schemas/course";
import { NO_DEADLINE, windowsIn, type Mention, type Window } from "./applyWindows";
import { dayOf, type YearHints } from "./calendarDays";
import { onlyRounds, roundLabels } from "./roundLabels";
import { plainSpelling } from "./spelling";
import { endMinutes } from "./timeTokens";

export type ApplyDates = Omit<Round, "label" | "previousApplyEnd">;

/** With rounds, the dates run from the first opening to the last deadline. */
export interface ApplyPeriod extends ApplyDates, Pick<CourseFacts, "rounds"> {
  /** The text seems to hold a date that could not be read. */
  unreadable: boolean;
}

/** A break in the window, whose days and hours are not its ends. */
const BREAK = /\([^()]*(점심|휴게|제외)[^()]*\)/g;
/** Some systems write "no end" as a day in the far future. */
const FAR_FUTURE = /(?:9999|2999)[./-]\d\d[./-]\d\d(?: [\d:]+)?/;

/** `at` is NaN for a day or a time that cannot be. */
interface Moment {
  at: number;
  hasTime: boolean;
}

interface Span {
  start?: Moment;
  end?: Moment;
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

/** In `관내 1. 4.~ / 관외 1. 6.~1. 15.` the rounds share the one deadline. */
function spansOf(windows: Window[]): Span[] {
  return windows.map(({ opens }, index) => {
    const ending = windows.slice(index).find(({ closes }) => closes);
    return { start: opens && opening(opens), end: ending && closing(ending.closes!, ending.opens) };
  });
}

const datesOf = ({ start, end }: Span): ApplyDates => ({
  applyStart: start ? toIso(start.at) : null,
  applyStartHasTime: start?.hasTime ?? false,
  applyEnd: end ? toIso(end.at) : null,
  applyEndHasTime: end?.hasTime ?? false,
});

/** In order of opening. Windows with the same dates, as for online and in person, are one. */
function roundsOf(spans: Span[], labels: (string | null)[]): Round[] {
  const all = spans.map((span, index) => ({
    label: labels[index] ?? null,
    ...datesOf(span),
    previousApplyEnd: null,
  }));
  const distinct = new Map(all.map((round) => [`${round.applyStart} ${round.applyEnd}`, round]));
  return [...distinct.values()].sort((a, b) => opensAt(a) - opensAt(b) || 0);
}

export function periodOf(rounds: Round[]): Omit<ApplyPeriod, "unreadable"> {
  const { applyStart, applyStartHasTime } = rounds[0]!;
  const last = rounds.reduce((latest, round) =>
    closesAt(round) > closesAt(latest) ? round : latest,
  );
  const { applyEnd, applyEndHasTime } = last;
  const several = rounds.length > 1 ? rounds : [];
  return { applyStart, applyStartHasTime, applyEnd, applyEndHasTime, rounds: several };
}

const isImpossible = (moment?: Moment): boolean => Number.isNaN(moment?.at);

/** Reads a registration period, with each of its rounds. */
export function parseApplyPeriod(written: string | undefined, hints: YearHints): ApplyPeriod {
  const text = plainSpelling(written).replace(FAR_FUTURE, "상시").replace(BREAK, "");
  const windows = onlyRounds(windowsIn(text, hints));
  const spans = spansOf(windows);
  const backwards = spans.some(({ start, end }) => start && end && start.at > end.at);
  const lostStart = backwards || spans.some(({ start }) => isImpossible(start));
  const lostEnd = backwards || spans.some(({ end }) => isImpossible(end));
  if (lostStart || lostEnd) {
    // Of several rounds, those that were read could give a deadline that is not the next one.
    const [{ start }, { end }] = [spans[0]!, spans.length === 1 ? spans[0]! : ({} as Span)];
    const kept = { start: lostStart ? undefined : start, end: lostEnd ? undefined : end };
    return { ...datesOf(kept), rounds: [], unreadable: true };
  }

  const period = periodOf(roundsOf(spans.length > 0 ? spans : [{}], roundLabels(windows)));
  const last = windows.at(-1);
  const unreadRest = last ? (/~(.*\d.*)/.exec(last.opens?.after ?? "")?.[1] ?? "") : text;
  const saysMore = /[\p{L}\d]/u.test(unreadRest) && !NO_DEADLINE.test(unreadRest);
  return { ...period, unreadable: !period.applyEnd && saysMore };
}

/** A source that adds or drops the hour of the same day names the same deadline. */
export function isSameDeadline(a: ApplyDates, b: ApplyDates): boolean {
  if (a.applyEndHasTime && b.applyEndHasTime) return a.applyEnd === b.applyEnd;
  return dayOf(a.applyEnd) === dayOf(b.applyEnd);
}
