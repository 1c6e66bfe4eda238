import { z } from "zod";
import { ORDER_STATUSES } from "../rules/orderSteps";
import { daySchema, instantSchema } from "./common";

const courseMoment = z.object({
  kind: z.enum(["courseOpen", "courseClose"]),
  refId: z.uuid().describe("The course"),
  title: z.string(),
  moment: instantSchema.nullable().describe("When registration opens or closes, if stated"),
  hasTime: z.boolean().describe("False when the source gave only the day"),
});

const keywordMatch = z.object({
  kind: z.literal("keyword"),
  refId: z.uuid().describe("The first matching course"),
  title: z.string().describe("The title of the first matching course"),
  keyword: z.string(),
  count: z.int(),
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
export type Notice = z.infer<typeof courseMoment | typeof keywordMatch | typeof orderStep>;
export type CourseNotice = z.infer<typeof courseMoment>;

const envelope = {
  id: z.uuid(),
  sentAt: instantSchema,
  delivered: z.boolean().describe("An app has collected it and shown it as a push"),
};

export const notificationSchema = z.discriminatedUnion("kind", [
  courseMoment.extend(envelope),
  keywordMatch.extend(envelope),
  orderStep.extend(envelope),
]);
export type InboxNotification = z.infer<typeof notificationSchema>;

export const INBOX_SIZE = 100;
export const inboxSchema = z.object({ notifications: z.array(notificationSchema) });
export const deliveredSchema = z.object({ ids: z.array(z.uuid()).max(INBOX_SIZE) });
