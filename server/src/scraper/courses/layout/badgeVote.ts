import type { Element } from "domhandler";
import { datesIn } from "../../fields/calendarDays";
import { isStateBadge } from "../../fields/state";
import { shapeOf } from "./headings";
import { labelsOf } from "./labels";
import type { Piece } from "./pieces";
import { placesOf } from "./tally";

const dressOf = ({ element }: Piece): string =>
  `${shapeOf(element.parent as Element)} ${shapeOf(element)}`;

/** `신청마감` labels one day when it is dressed as the labels on the row's other lines are. */
function namesDeadline(word: Piece, dates: Piece, row: Piece[]): boolean {
  const isLikeWord = (other: Piece): boolean =>
    other.labels.length > 0 && other.line !== word.line && dressOf(other) === dressOf(word);
  return (
    labelsOf(word.text)[0]?.role === "applyEnd" &&
    datesIn(dates.text).length === 1 &&
    row.some(isLikeWord)
  );
}

/**
 * Before a date, `접수` or `신청마감` may be its label or the course's state. A label stays the same
 * from row to row, so where another row has `마감` or `대기` in that place, all are states.
 */
export function voteBadges(rows: Piece[][]): void {
  for (const place of placesOf(rows, ({ type }) => type === "dates")) {
    const words = place.flatMap(({ item: dates, row }) => {
      const word = row[row.indexOf(dates) - 1];
      const isBadgeWord = word && isStateBadge(word.text) && !/[:：]|기간/.test(word.text);
      return isBadgeWord && word.heading === dates.heading ? { word, dates, row } : [];
    });
    if (words.every(({ word, dates, row }) => namesDeadline(word, dates, row))) {
      for (const { word } of words) word.labels = labelsOf(word.text);
      continue;
    }
    const states = words.filter(({ word }) => word.labels.length === 0);
    const tags = new Set(states.map(({ word }) => word.element.name));
    for (const { word } of words) {
      if (tags.has(word.element.name)) Object.assign(word, { type: "state", labels: [] });
    }
  }
}
