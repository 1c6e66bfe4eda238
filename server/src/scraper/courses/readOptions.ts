import type { FetchPage } from "../fetching/page";
import type { CourseContent } from "../fields/statement";

/** What one read leaves for the next about a course. */
export interface Visit {
  /** A digest of the course's list row when its page was last read. */
  rowKey: string | null;
  pageReadAt: string | null;
  /** When its deadline was last read; null where the list gives it on every read. */
  readAt: string | null;
}

export interface ReadOptions {
  fetchPage: FetchPage;
  now: number;
  /** Stored courses by `externalId`; their values stand in where a course's page is not read. */
  known: ReadonlyMap<string, CourseContent>;
  /** By `externalId`. A course that has none has its page read. */
  visits?: ReadonlyMap<string, Visit>;
  /** Reads every current course's page, whenever it was last read. */
  full?: boolean;
  /** Reads the first page of the list and nothing else, as for a saved page. */
  onePage?: boolean;
  /** Is given each list page's courses as they are read, before the list is known to be whole. */
  onListed?(courses: CourseContent[]): Promise<void>;
}
