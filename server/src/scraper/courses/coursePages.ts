/**
 * Reads courses' own pages, as seldom as keeps them true: when the course is new, when its row has
 * changed, when only the page has a deadline that is near, and otherwise about daily.
 */
import { isEndedBySource } from "@local-courses/core/rules/courseStatus";
import { DAY, koreaDay, MINUTE } from "@local-courses/core/rules/koreaTime";
import { closesAt, inCurrentRound } from "@local-courses/core/rules/rounds";
import type { CourseFacts } from "@local-courses/core/schemas/course";
import type { CourseTexts } from "../fields/courseFacts";
import { SourceFailure } from "../SourceFailure";
import { keyOf, type CourseReader } from "./courseReader";
import type { ListEntry } from "./listEntry";
import type { ReadOptions } from "./readOptions";

/** Short of a day, so that the same run of each day finds the page due. */
const PAGE_LASTS = DAY - 30 * MINUTE;
/** Past this the site's pages are taken to be down, and each would cost its timeouts. */
const FAILURES_IN_A_ROW = 5;

/** The count of applicants is left out: it changes by the hour and says nothing of the page. */
export const rowKeyOf = ({ facts }: ListEntry): string =>
  keyOf(JSON.stringify({ ...facts, applied: null }));

/** Whether nothing on the course's own page could bring it back into the lists. */
function isOver(listed: CourseFacts, known: CourseFacts | undefined, now: number): boolean {
  if (listed.applyEnd) return closesAt(listed) < now - DAY;
  if (!isEndedBySource(listed)) return false;
  if (known?.applyEnd) return closesAt(known) < now;
  return listed.classStart !== null && listed.classStart < koreaDay(now - DAY);
}

function isDue(entry: ListEntry, { now, known, visits, full }: ReadOptions): boolean {
  const [stored, visit] = [known.get(entry.externalId), visits?.get(entry.externalId)];
  if (full || !stored || !visit?.pageReadAt || visit.rowKey !== rowKeyOf(entry)) return true;
  const readAt = Date.parse(visit.pageReadAt);
  if (Math.abs(now - readAt) >= PAGE_LASTS) return true;
  // As it stood at the last read, so that a deadline is read once more after it: it may be extended.
  const deadline = closesAt(inCurrentRound(stored, readAt));
  const onlyOnPage = deadline !== closesAt(inCurrentRound(entry.facts, readAt));
  return onlyOnPage && readAt <= deadline && deadline <= now + DAY;
}

const needsPageForDeadline = ({ facts, statement }: ListEntry, known?: CourseFacts): boolean =>
  !facts.applyEnd && (!statement.registration || !!facts.applyText || !!known?.applyEnd);

export interface CoursePages {
  texts: Map<ListEntry, CourseTexts>;
  warnings: string[];
  /** Set when the pages are down and deadlines depend on them. */
  failure?: string;
}

export async function readCoursePages(
  reader: CourseReader,
  entries: ListEntry[],
  options: ReadOptions,
): Promise<CoursePages> {
  const { fetchPage, now, known, onePage } = options;
  const pages: CoursePages = { texts: new Map(), warnings: [] };
  const { parseDetail } = reader;
  if (onePage || !parseDetail) return pages;
  let [failed, inARow, firstReason] = [0, 0, ""];

  async function read(entry: ListEntry): Promise<void> {
    try {
      pages.texts.set(entry, parseDetail!(await fetchPage(entry.detail!)));
      inARow = 0;
    } catch (error) {
      if (!(error instanceof SourceFailure)) throw error;
      failed += 1;
      firstReason ||= error.message;
      const rest = ++inARow === FAILURES_IN_A_ROW ? "; the rest were not tried" : "";
      pages.warnings.push(`The page of "${entry.facts.title}" failed: ${error.message}${rest}`);
    }
  }

  const current = entries.filter(
    ({ detail, facts, externalId }) => detail && !isOver(facts, known.get(externalId), now),
  );
  const due = new Set(current.filter((entry) => isDue(entry, options)));
  for (const entry of due) if (inARow < FAILURES_IN_A_ROW) await read(entry);

  const unconfirmed = [...due].filter(
    (entry) => !pages.texts.has(entry) && needsPageForDeadline(entry, known.get(entry.externalId)),
  );
  const seemDown = (): boolean =>
    unconfirmed.length > 0 && (inARow === FAILURES_IN_A_ROW || failed > pages.texts.size);
  // One broken page may be the only one due, so pages that were sound are asked too.
  for (const entry of current) {
    if (!due.has(entry) && seemDown() && inARow < FAILURES_IN_A_ROW) await read(entry);
  }
  if (seemDown()) {
    pages.failure = `Deadlines are only on the courses' own pages, and those failed: ${firstReason}`;
  }
  return pages;
}
