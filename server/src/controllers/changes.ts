import type { Context } from "../context";
import { readMarks } from "../models/marks";

/** A value that differs whenever any process has called `markChanged` for `subject`. */
export async function revisionOf(context: Context, subject: string): Promise<string | undefined> {
  return (await readMarks(context.db)).get(subject);
}
