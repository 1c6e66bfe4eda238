import type {
  Feedback,
  FeedbackAnswer,
  FeedbackPage,
  FeedbackQuery,
  NewFeedback,
} from "@local-courses/core/schemas/feedback";
import { call } from "./call";
import { queryClient } from "./queryClient";

export const POSTS_KEY = "feedbackPosts";

export const fetchPosts = (query: FeedbackQuery): Promise<FeedbackPage> =>
  call("GET /feedback", { query });

export const fetchPost = (id: string): Promise<Feedback> =>
  call("GET /feedback/{id}", { path: { id } });

async function changePosts(request: Promise<unknown>): Promise<void> {
  await request;
  await queryClient.invalidateQueries({ queryKey: [POSTS_KEY] });
}

export const savePost = (body: NewFeedback, id?: string): Promise<void> =>
  changePosts(
    id ? call("PUT /feedback/{id}", { path: { id }, body }) : call("POST /feedback", { body }),
  );

export const answerPost = (id: string, answer: FeedbackAnswer): Promise<void> =>
  changePosts(call("PUT /admin/feedback/{id}", { path: { id }, body: answer }));

/** Someone else's post can be deleted by staff only. */
export const deletePost = ({ id, mine }: Feedback): Promise<void> =>
  changePosts(call(`DELETE ${mine ? "" : "/admin"}/feedback/{id}`, { path: { id } }));
