import { canFollow, courseAlerts, UNDATED } from "@local-courses/core/rules/courseAlerts";
import { isListed } from "@local-courses/core/rules/courseStatus";
import { koreaDay, toIso } from "@local-courses/core/rules/koreaTime";
import type { CourseFollow } from "@local-courses/core/schemas/alert";
import type { Context } from "../../context";
import { deleteFollow, insertFollow, recentFollowsOf } from "../../models/accounts/follows";
import { getCourse, publicCourse } from "../courses/courseList";
import { Refusal } from "../Refusal";

const wasNotified = (occasion: string | null, moment: string | null): boolean =>
  moment ? occasion === koreaDay(Date.parse(moment)) : occasion !== null;

/** A follow stays in this list for as long as its course stays in the public one. */
export async function listFollows(context: Context, userId: string): Promise<CourseFollow[]> {
  const now = context.now();
  return (await recentFollowsOf(context.db, userId, now))
    .filter(({ course }) => isListed(course, now))
    .map(({ courseId, createdAt, notifiedOpenFor, notifiedCloseFor, course }) => ({
      courseId,
      createdAt,
      notifiedOpen: wasNotified(notifiedOpenFor, course.applyStart),
      notifiedClose: wasNotified(notifiedCloseFor, course.applyEnd),
      course: publicCourse(context, course, now),
    }));
}

export async function follow(context: Context, userId: string, courseId: string): Promise<void> {
  const now = context.now();
  const course = await getCourse(context, courseId);
  if (!canFollow(course, now)) throw new Refusal(409, "courseClosed", "Registration has ended");
  // An opening with no date cannot be compared with the follow's time later, so it is settled now.
  const openedUndated = courseAlerts(course, now).some(({ occasion }) => occasion === UNDATED);
  await insertFollow(context.db, {
    userId,
    courseId,
    createdAt: toIso(now),
    notifiedOpenFor: openedUndated ? UNDATED : null,
    notifiedCloseFor: null,
  });
}

export function unfollow({ db }: Context, userId: string, courseId: string): Promise<void> {
  return deleteFollow(db, userId, courseId);
}
