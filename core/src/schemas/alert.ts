import { z } from "zod";
import { KEYWORD_LENGTH } from "../rules/accountLimits";
import { AUDIENCES } from "../rules/courseTags";
import { instantSchema } from "./common";
import { courseSchema } from "./course";
import { typedText } from "./typedText";

export const applicationSchema = z.object({
  application: z
    .enum(["applied", "waiting"])
    .nullable()
    .describe("What the resident says they did. Either value stops the closing alert"),
});
export type Application = NonNullable<z.infer<typeof applicationSchema>["application"]>;

export const followSchema = z.object({
  courseId: z.uuid(),
  createdAt: instantSchema,
  notifiedOpen: z.boolean(),
  notifiedClose: z.boolean(),
  ...applicationSchema.shape,
  course: courseSchema,
});
export type CourseFollow = z.infer<typeof followSchema>;
export const followListSchema = z.object({ follows: z.array(followSchema) });

export const keywordAlertInputSchema = z.object({
  keyword: typedText(KEYWORD_LENGTH),
  audience: z.enum(AUDIENCES).nullable().default(null),
  institutionId: z.string().max(100).nullable().default(null),
});
export type KeywordAlertInput = z.infer<typeof keywordAlertInputSchema>;

export const keywordAlertSchema = z.object({
  id: z.uuid(),
  keyword: z.string(),
  audience: z.enum(AUDIENCES).nullable(),
  institutionId: z.string().nullable(),
  createdAt: instantSchema,
});
export type KeywordAlert = z.infer<typeof keywordAlertSchema>;
export const keywordAlertListSchema = z.object({ alerts: z.array(keywordAlertSchema) });

export const keywordMatchesSchema = z.object({
  keyword: z.string(),
  courses: z.array(courseSchema),
});
export type KeywordMatches = z.infer<typeof keywordMatchesSchema>;
