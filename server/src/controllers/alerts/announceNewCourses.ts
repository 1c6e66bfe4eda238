import type { Context } from "../../context";

export async function announceNewCourses(_context: Context): Promise<void> {}
