import { ancestorsOf } from "../../html/ancestors";
import { isFurniture } from "../../html/furniture";
import { textsOf } from "./courseTexts";
import { fitsState, isApply, isClass } from "./periodVote";
import type { Piece } from "./pieces";
import type { CourseRecord } from "./candidates";
import { mean } from "./tally";
import { valuesOf, type Value } from "./values";

/** How far above a list a period that holds for all of it may stand. */
const PIECES_ABOVE = 40;

const isAside = ({ element }: Piece): boolean =>
  [element, ...ancestorsOf(element)].some((outer) => outer.name === "a" || isFurniture(outer));

/** For each record, the text between it and the record before it. */
export function textAbove(
  all: Piece[],
  records: CourseRecord[],
): (record: CourseRecord) => Piece[] {
  const taken = new Set(records.flatMap(({ pieces }) => pieces));
  const positions = new Map(all.map((piece, index) => [piece, index]));
  return ({ pieces }) => {
    const start = positions.get(pieces[0]!) ?? 0;
    const near = all.slice(Math.max(start - PIECES_ABOVE, 0), start);
    return near
      .slice(near.findLastIndex((piece) => taken.has(piece)) + 1)
      .filter((piece) => !isAside(piece));
  };
}

/** A period stated once above some rows holds for them, unless they or their states say otherwise. */
export function sharePeriods(above: Piece[], rows: Value[][], today: string): void {
  const values = valuesOf(above);
  const statedOnce = (isPeriod: (value: Value) => boolean): Value[] => {
    const stated = values.filter((value) => isPeriod(value) && value.type === "dates");
    return textsOf(stated).used.size === stated.length && !rows.flat().some(isPeriod) ? stated : [];
  };
  const [rounds, classes] = [statedOnce(isApply), statedOnce(isClass)];
  const fit = mean(
    rows.map((row) => Math.max(-1, ...rounds.map((round) => fitsState(round, row, today)))),
  );
  const applying =
    fit < 0 ? [] : [...rounds, ...values.filter(({ role }) => role === "applyHours")];
  for (const row of rows) row.push(...applying, ...classes);
}
