import type { Context } from "../../context";
import type { SourceTask } from "../sources/sourceRun";

export function newsTasks(_context: Context): SourceTask[] {
  return [];
}
