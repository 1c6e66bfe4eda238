import type { KeywordMatches } from "@local-courses/core/schemas/alert";
import type { InboxNotification } from "@local-courses/core/schemas/notification";
import type { Context } from "../../context";
import { findCourses } from "../../models/accounts/newCourses";
import {
  findNotification,
  markDelivered,
  notificationsOf,
} from "../../models/accounts/notifications";
import { publicCourse } from "../courses/courseList";
import { notFound } from "../Refusal";

/** A phone needs a keyword's matches only to decide whether to ring, and the inbox is polled. */
export async function readInbox({ db }: Context, userId: string): Promise<InboxNotification[]> {
  return (await notificationsOf(db, userId)).map((notification) =>
    notification.delivered ? { ...notification, courseIds: undefined } : notification,
  );
}

export function claimDelivery({ db }: Context, userId: string, ids: string[]): Promise<string[]> {
  return markDelivered(db, userId, ids);
}

export async function keywordMatches(
  context: Context,
  userId: string,
  id: string,
): Promise<KeywordMatches> {
  const notification = await findNotification(context.db, { id, userId });
  if (notification?.kind !== "keyword") throw notFound("keyword notification");
  const { courseIds = [] } = notification;
  const found = await findCourses(context.db, courseIds);
  const courses = courseIds.flatMap((courseId) => found.get(courseId) ?? []);
  return {
    keyword: notification.keyword,
    courses: courses.map((course) => publicCourse(context, course, context.now())),
  };
}
