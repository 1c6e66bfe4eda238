import type { OperatorPart, Overview } from "@local-courses/core/schemas/overview";
import { missingParts } from "../config/operator";
import type { Context } from "../context";
import { listCorrections } from "./courses/corrections";
import { marketInfo } from "./market/marketInfo";
import { sourceReports } from "./sources/sourceReports";

const FOR_SELLERS: OperatorPart[] = ["seller", "refundPolicy"];

/** What needs the operator's attention. */
export async function overview(context: Context): Promise<Overview> {
  const corrected = await listCorrections(context);
  const sells = (await marketInfo(context)).inUse;
  return {
    sources: await sourceReports(context),
    correctionsToReview: corrected.filter(({ changedAtSource }) => changedAtSource.length).length,
    missing: missingParts(context.city).filter((part) => sells || !FOR_SELLERS.includes(part)),
  };
}
