import type { SourceTopic } from "@local-courses/core/schemas/city";
import type { ScrapeRun } from "@local-courses/core/schemas/scrapeLog";

export interface SourceKey {
  topic: SourceTopic;
  id: string;
}

export interface SourceRow extends SourceKey {
  registeredAt: string;
  /** The last read that succeeded. */
  lastFetchedAt: string | null;
  lastStatus: ScrapeRun["status"];
  /** Failed reads since the last success. */
  failures: number;
  nextRunAt: string;
  leaseId: string | null;
  leaseUntil: string | null;
  /** JSON that one run of the source leaves for the next. */
  memory: string | null;
}

export interface SourceTables {
  marks: { name: string; value: string };
  sources: SourceRow;
  scrapeRuns: Omit<ScrapeRun, "warnings"> & { warnings: string };
}
