import type { Feedback } from "@local-courses/core/schemas/feedback";

export type FeedbackRow = Omit<Feedback, "mine" | "course"> & {
  userId: string;
  courseId: string | null;
};

export interface FeedbackTables {
  feedback: FeedbackRow;
}
