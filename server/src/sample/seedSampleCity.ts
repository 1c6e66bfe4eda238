import type { Context } from "../context";
import { seedSampleAccounts } from "./sampleAccounts";
import { seedSampleProducts } from "./sampleProducts";

/** Adds what no site supplies. Safe to repeat. */
export async function seedSampleCity(context: Context): Promise<void> {
  await seedSampleAccounts(context);
  await seedSampleProducts(context);
}
