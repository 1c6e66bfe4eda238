import type { Context } from "../context";

export async function seedSampleAccounts(_context: Context): Promise<void> {}
