import type { Feedback } from "@local-courses/core/schemas/feedback";

export type FeedbackRow = Omit<Feedback, "mine"> & { userId: string };

export interface FeedbackTables {
  feedback: FeedbackRow;
}
