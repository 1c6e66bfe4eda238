import { useState } from "react";

/**
 * FlashList looks for the row that the reader was on only if the list's length changed. When as many
 * rows leave as arrive, this adds `filler`, a row that draws nothing, so that it does.
 */
export function usePlaceKeepingRows<Row>(rows: Row[], filler: Row): Row[] {
  const [last, setLast] = useState({ rows, shown: rows });
  if (last.rows === rows) return last.shown;
  const shown = rows.length === last.shown.length ? [...rows, filler] : rows;
  setLast({ rows, shown });
  return shown;
}
