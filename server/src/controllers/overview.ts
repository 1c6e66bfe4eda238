import type { Overview } from "@local-courses/core/schemas/overview";
import { missingParts } from "../config/operator";
import type { Context } from "../context";
import { listCorrections } from "./courses/corrections";
import { sourceReports } from "./sources/sourceReports";

/** What needs the operator's attention. */
export async function overview(context: Context): Promise<Overview> {
  const corrected = await listCorrections(context);
  return {
    sources: await sourceReports(context),
    correctionsToReview: corrected.filter(({ changedAtSource }) => changedAtSource.length).length,
    missing: missingParts(context.city),
  };
}
