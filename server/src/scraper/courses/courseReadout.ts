import { toIso } from "@local-courses/core/rules/koreaTime";
import { closesAt } from "@local-courses/core/rules/rounds";
import { readStatement, type CourseTexts } from "../fields/courseFacts";
import { contentOf, type CourseContent, type Statement } from "../fields/statement";
import { rowKeyOf } from "./coursePages";
import { fillGaps, knownRegistration, knownStatement } from "./fillGaps";
import type { ListEntry } from "./listEntry";
import type { ReadOptions, Visit } from "./readOptions";

/** One course as this read leaves it. */
export interface CourseReadout {
  course: CourseContent;
  visit: Visit;
  /** The site no longer gives the deadline in a form that can be read, so the known one stands. */
  deadlineLost: boolean;
  warnings: string[];
}

/** The row with what its page adds, or with what the page added when it was last read. */
function withPage(
  entry: ListEntry,
  page: CourseTexts | undefined,
  options: ReadOptions,
): Statement {
  const { statement: listed, externalId } = entry;
  const known = options.known.get(externalId);
  if (page) return fillGaps(listed, readStatement(page, listed.near, known));
  if (!entry.detail || !known) return listed;
  const merged = fillGaps(listed, knownStatement(known, listed));
  const isNewWording = options.visits?.get(externalId)?.rowKey !== rowKeyOf(entry);
  // The stored deadline answers the row's old wording, not a new one that cannot be read.
  if (!entry.facts.applyText || !isNewWording) return merged;
  return { ...merged, registration: listed.registration, unreadable: listed.unreadable };
}

export function courseReadout(
  entry: ListEntry,
  page: CourseTexts | undefined,
  options: ReadOptions,
): CourseReadout {
  const { now } = options;
  const known = options.known.get(entry.externalId);
  const last = options.visits?.get(entry.externalId);
  const statement = withPage(entry, page, options);
  const { registration: read } = statement;

  // Only a site that says "no deadline" lifts one.
  const deadlineLost = !!known?.applyEnd && (!read || read.applyText !== null);
  const registration = deadlineLost
    ? { ...knownRegistration(known), applyText: read?.applyText ?? null }
    : read;
  const isAsListed = statement === entry.statement && !deadlineLost;
  const course = isAsListed ? entry.facts : contentOf(entry, { ...statement, registration }, now);

  // A page that lost a coming deadline stays due, so that each run asks it again.
  const staysDue = deadlineLost && !entry.statement.registration && now <= closesAt(course);
  const { rowKey = null, pageReadAt = null } = page
    ? { rowKey: staysDue ? null : rowKeyOf(entry), pageReadAt: toIso(now) }
    : (last ?? {});
  const confirmedAt = page && !deadlineLost ? toIso(now) : (last?.readAt ?? null);
  return {
    course,
    deadlineLost,
    visit: {
      rowKey,
      pageReadAt,
      readAt: course.applyEnd && !entry.facts.applyEnd ? confirmedAt : null,
    },
    warnings: Object.values(statement.unreadable).flatMap((what) =>
      what ? `"${course.title}": cannot read the ${what}` : [],
    ),
  };
}
