import type { Context, ReadRequest } from "../context";
import { openContext, type ContextOptions, type OpenContext } from "../openContext";
import { readSamplePast } from "./readSamplePast";
import { fetchFromSampleSites } from "./sampleOrigin";
import { seedSampleProducts } from "./sampleProducts";

interface SampleRequest extends ReadRequest {
  withPast?: boolean;
}

/** The real context, reading the made-up sites. Its first reading also restocks the market. */
export async function openSampleContext(options: ContextOptions): Promise<OpenContext> {
  const context = await openContext(options);
  const { fetcher, now, stopping, readSources } = context;
  context.fetcher = await fetchFromSampleSites(fetcher, now, stopping);

  async function prepare({ withPast }: SampleRequest): Promise<void> {
    await seedSampleProducts(context);
    if (withPast) await readSamplePast(context);
  }
  let prepared: Promise<void> | undefined;
  context.readSources = async (request = {}) => {
    await (prepared ??= prepare(request));
    await readSources(request);
  };
  return context;
}

/** The sample sites answer at once, so the app can be full by the time its address shows. */
export function fillSampleCity(context: Context): Promise<void> {
  const request: SampleRequest = { force: true, withPast: true };
  return context.readSources(request);
}
