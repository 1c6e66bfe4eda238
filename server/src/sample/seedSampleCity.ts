import type { Context } from "../context";
import { seedSampleAccounts } from "./sampleAccounts";

/** Adds what no site supplies. Safe to repeat. */
export async function seedSampleCity(context: Context): Promise<void> {
  await seedSampleAccounts(context);
  await context.doChore("stockSampleMarket");
}
