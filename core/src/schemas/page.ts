import { z } from "zod";

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^[\w:.-]{24}_[\w-]{36}$/)
    .optional()
    .describe("The `nextCursor` of the page before"),
});
