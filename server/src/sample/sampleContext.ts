import { openContext, type ContextOptions, type OpenContext } from "../openContext";
import { readSamplePast } from "./readSamplePast";
import { fetchFromSampleSites } from "./sampleOrigin";
import { seedSampleProducts } from "./sampleProducts";

/** The real context, reading the made-up sites. Its first reading also restocks the market. */
export async function openSampleContext(options: ContextOptions): Promise<OpenContext> {
  const context = await openContext(options);
  const { fetcher, now, stopping, readSources } = context;
  context.fetcher = await fetchFromSampleSites(fetcher, now, stopping);
  let prepared: Promise<void> | undefined;
  context.readSources = async (request) => {
    await (prepared ??= seedSampleProducts(context).then(() => readSamplePast(context)));
    await readSources(request);
  };
  return context;
}
