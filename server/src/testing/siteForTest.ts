import { onTestFinished } from "vitest";
import {
  startLoopbackSite,
  type LoopbackSite,
  type SiteHandler,
  type SiteOptions,
} from "./loopbackSite";

/** A loopback site that closes when the running Vitest test ends. */
export async function siteForTest(
  handler: SiteHandler,
  options?: SiteOptions,
): Promise<LoopbackSite> {
  const site = await startLoopbackSite(handler, options);
  onTestFinished(() => site.close());
  return site;
}
