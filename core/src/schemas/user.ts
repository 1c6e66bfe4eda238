import { z } from "zod";
import { instantSchema } from "./common";

export const userSchema = z.object({
  id: z.uuid(),
  authSubject: z.string().describe("The username"),
  displayName: z.string().nullable(),
  role: z.enum(["resident", "staff"]),
  pushToken: z.string().nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;
