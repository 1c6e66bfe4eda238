import type { Context } from "../context";

export async function seedSampleProducts(_context: Context): Promise<void> {}
