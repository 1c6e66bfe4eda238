import { randomUUID } from "node:crypto";
import { toIso } from "@local-courses/core/rules/koreaTime";
import type {
  Feedback,
  FeedbackAnswer,
  FeedbackInput,
  FeedbackPage,
  FeedbackQuery,
  NewFeedback,
} from "@local-courses/core/schemas/feedback";
import type { User } from "@local-courses/core/schemas/user";
import type { Context } from "../../context";
import { findCourses } from "../../models/accounts/newCourses";
import { findCourse } from "../../models/courses/courses";
import type { Db } from "../../models/database";
import {
  deletePost,
  findPost,
  insertPost,
  latestPosts,
  updatePost,
} from "../../models/feedback/posts";
import type { FeedbackRow } from "../../models/feedback/tables";
import { notFound, Refusal } from "../Refusal";

async function allShownTo(db: Db, reader: User, rows: FeedbackRow[]): Promise<Feedback[]> {
  const courses = await findCourses(
    db,
    rows.flatMap(({ courseId }) => courseId ?? []),
  );
  return rows.map(({ userId, courseId, ...post }) => {
    const course = courseId && courses.get(courseId);
    return {
      ...post,
      course: course ? { id: course.id, title: course.title } : null,
      mine: userId === reader.id,
    };
  });
}

async function shownTo(db: Db, reader: User, row: FeedbackRow | undefined): Promise<Feedback> {
  if (!row) throw notFound("post");
  return (await allShownTo(db, reader, [row]))[0]!;
}

export async function listPosts(
  { db }: Context,
  reader: User,
  query: FeedbackQuery,
): Promise<FeedbackPage> {
  const { rows, nextCursor } = await latestPosts(db, query);
  return { posts: await allShownTo(db, reader, rows), nextCursor };
}

export async function readPost({ db }: Context, reader: User, id: string): Promise<Feedback> {
  return shownTo(db, reader, await findPost(db, id));
}

export async function createPost(
  { db, now }: Context,
  author: User,
  { courseId, ...input }: NewFeedback,
): Promise<Feedback> {
  if (courseId && !(await findCourse(db, courseId))) throw notFound("course");
  const identity = { id: randomUUID(), userId: author.id, createdAt: toIso(now()) };
  const post: FeedbackRow = {
    ...input,
    ...identity,
    courseId: courseId ?? null,
    status: "open",
    reply: null,
    editedAt: null,
  };
  await insertPost(db, post);
  return shownTo(db, author, post);
}

/** A changed post is open again, because its status and reply were given to other words. */
export async function editPost(
  { db, now }: Context,
  author: User,
  id: string,
  input: FeedbackInput,
): Promise<Feedback> {
  const post = await findPost(db, id);
  if (post?.userId !== author.id) throw notFound("post");
  if (post.body === input.body && post.category === input.category)
    return shownTo(db, author, post);
  const edit = { ...input, status: "open" as const, editedAt: toIso(now()) };
  return shownTo(db, author, await updatePost(db, { id }, edit));
}

/** Removes the post if `userId` wrote it; with no `userId`, whoever did. */
export async function removePost({ db }: Context, id: string, userId?: string): Promise<void> {
  if (!(await deletePost(db, userId ? { id, userId } : { id }))) throw notFound("post");
}

export async function answerPost(
  { db }: Context,
  staff: User,
  id: string,
  { status, reply, bodySeen }: FeedbackAnswer,
): Promise<Feedback> {
  const key = bodySeen === undefined ? { id } : { id, body: bodySeen };
  const answered = await updatePost(db, key, { status, reply: reply || null });
  if (!answered && (await findPost(db, id))) {
    throw new Refusal(409, "postChanged", "The author changed this post during the answer");
  }
  return shownTo(db, staff, answered);
}
