import type { ScrapeRun } from "@local-courses/core/schemas/scrapeLog";
import type { Context } from "../context";
import { describeRun } from "../controllers/sources/describeRun";
import { sweep } from "../controllers/sources/sweep";
import { readSampleCity } from "../sample/readSampleCity";
import { seedSampleProducts } from "../sample/sampleProducts";

const logTo = (context: Context) => (run: ScrapeRun) => context.log.info(describeRun(run));

/** Work that parses or draws for seconds, and so would stall replies and swell the server. */
const CHORES = {
  readDueSources: (context) => sweep(context, { onRun: logTo(context) }),
  readAllSources: (context) => sweep(context, { force: true, onRun: logTo(context) }),
  readSampleCity: (context) => readSampleCity(context, logTo(context)),
  stockSampleMarket: seedSampleProducts,
} satisfies Record<string, (context: Context) => Promise<unknown>>;

export type Chore = keyof typeof CHORES;

export async function doChoreHere(context: Context, chore: Chore): Promise<void> {
  await CHORES[chore](context);
}
