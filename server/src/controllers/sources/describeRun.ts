import type { ScrapeRun } from "@local-courses/core/schemas/scrapeLog";

export function describeRun(run: ScrapeRun): string {
  if (run.status === "failed") return `${run.sourceName}: failed. ${run.reason}`;
  const counts = `${run.added} new, ${run.changed} changed, ${run.removed} removed`;
  const warnings = run.warnings.length > 0 ? `, ${run.warnings.length} warnings` : "";
  const unit = run.topic === "courses" ? "courses" : "stories";
  return `${run.sourceName}: ${run.found} ${unit} (${counts}${warnings})`;
}
