import { z } from "zod";
import { FEEDBACK_LENGTH } from "../rules/accountLimits";
import { instantSchema } from "./common";
import { pageQuerySchema } from "./page";
import { typedText } from "./typedText";

export const FEEDBACK_CATEGORIES = ["bug", "missing", "request"] as const;
export const FEEDBACK_STATUSES = ["open", "planned", "done"] as const;

/** A post as everyone sees it: nothing in it names the author. */
export const feedbackSchema = z.object({
  id: z.uuid(),
  category: z.enum(FEEDBACK_CATEGORIES),
  body: z.string(),
  status: z.enum(FEEDBACK_STATUSES),
  reply: z.string().nullable(),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable().describe("When its author last changed it"),
  course: z
    .object({ id: z.uuid(), title: z.string() })
    .nullable()

    .describe("What it is about"),
  mine: z.boolean(),
});
export type Feedback = z.infer<typeof feedbackSchema>;

export const feedbackInputSchema = z.object({
  category: z.enum(FEEDBACK_CATEGORIES, "required"),
  body: typedText(FEEDBACK_LENGTH),
});
export type FeedbackInput = z.infer<typeof feedbackInputSchema>;

export const newFeedbackSchema = feedbackInputSchema.extend({
  courseId: z.uuid().optional().describe("The course that the post is about"),
});
export type NewFeedback = z.infer<typeof newFeedbackSchema>;

export const feedbackAnswerSchema = z.object({
  status: z.enum(FEEDBACK_STATUSES, "required"),
  reply: typedText({ min: 0, max: FEEDBACK_LENGTH.max }).describe("Empty for no reply"),
  bodySeen: z.string().optional().describe("The text being answered; refused if it has changed"),
});
export type FeedbackAnswer = z.infer<typeof feedbackAnswerSchema>;

export const feedbackQuerySchema = pageQuerySchema.extend({
  status: z.enum(FEEDBACK_STATUSES).optional(),
});
export type FeedbackQuery = z.infer<typeof feedbackQuerySchema>;

export const feedbackPageSchema = z.object({
  posts: z.array(feedbackSchema),
  nextCursor: z.string().nullable(),
});
export type FeedbackPage = z.infer<typeof feedbackPageSchema>;
