import type {
  Feedback,
  FeedbackAnswer,
  FeedbackInput,
  FeedbackPage,
  FeedbackQuery,
} from "@local-courses/core/schemas/feedback";
import { api } from "./api";
import { queryClient } from "./queryClient";

export const BOARD_KEY = "feedbackBoard";

export async function fetchBoard(params: FeedbackQuery): Promise<FeedbackPage> {
  return (await api.get<FeedbackPage>("/feedback", { params })).data;
}

export async function fetchPost(id: string): Promise<Feedback> {
  return (await api.get<Feedback>(`/feedback/${encodeURIComponent(id)}`)).data;
}

async function changeBoard(request: Promise<unknown>): Promise<void> {
  await request;
  await queryClient.invalidateQueries({ queryKey: [BOARD_KEY] });
}

export const savePost = (input: FeedbackInput, id?: string): Promise<void> =>
  changeBoard(id ? api.put(`/feedback/${id}`, input) : api.post("/feedback", input));

export const answerPost = (id: string, answer: FeedbackAnswer): Promise<void> =>
  changeBoard(api.put(`/admin/feedback/${id}`, answer));

/** Someone else's post can be deleted by staff only. */
export const deletePost = ({ id, mine }: Feedback): Promise<void> =>
  changeBoard(api.delete(`${mine ? "" : "/admin"}/feedback/${id}`));
