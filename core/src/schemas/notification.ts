import { z } from "zod";
import { ORDER_STATUSES } from "../rules/orderSteps";
import { daySchema, instantSchema } from "./common";

const courseMoment = z.object({
  kind: z.enum(["courseOpen", "courseClose"]),
  refId: z.uuid().describe("The course"),
  title: z.string(),
  moment: instantSchema.nullable().describe("When registration opens or closes, if stated"),
  hasTime: z.boolean().describe("False when the source gave only the day"),
  round: z.string().optional().describe("The round's name, where there are several"),
  corrected: z.boolean().optional().describe("An earlier notice gave another time on this day"),
});

const courseCancellation = z.object({
  kind: z.literal("courseCancelled"),
  refId: z.uuid().describe("The course"),
  title: z.string(),
  reason: z.enum(["cancelled", "withdrawn"]).describe("Withdrawn: its source no longer lists it"),
});

const keywordMatch = z.object({
  kind: z.literal("keyword"),
  refId: z.uuid().describe("The first matching course"),
  title: z.string().describe("The title of the first matching course"),
  keyword: z.string(),
  count: z.int(),
  courseIds: z.array(z.uuid()).optional().describe("Every match; given until it is delivered"),
});

const orderStep = z.object({
  kind: z.literal("order"),
  refId: z.uuid().describe("The order"),
  status: z.enum(ORDER_STATUSES).describe("The order's new status"),
  title: z.string().optional().describe("The name of its first product"),
  count: z.int().optional().describe("How many products it has"),
  movedTo: daySchema.optional().describe("Its new delivery date, when that is what changed"),
});

/** What a notification says. It holds facts, not sentences: the app words them in its language. */
export type Notice = CourseNotice | KeywordNotice | z.infer<typeof orderStep>;
export type CourseNotice = z.infer<typeof courseMoment | typeof courseCancellation>;
export type KeywordNotice = z.infer<typeof keywordMatch>;

const envelope = {
  id: z.uuid(),
  sentAt: instantSchema,
  delivered: z.boolean().describe("An app has collected it and shown it as a push"),
};

export const notificationSchema = z.discriminatedUnion("kind", [
  courseMoment.extend(envelope),
  courseCancellation.extend(envelope),
  keywordMatch.extend(envelope),
  orderStep.extend(envelope),
]);
export type InboxNotification = z.infer<typeof notificationSchema>;

export const INBOX_SIZE = 100;
export const inboxSchema = z.object({ notifications: z.array(notificationSchema) });
export const deliveredSchema = z.object({ ids: z.array(z.uuid()).max(INBOX_SIZE) });
