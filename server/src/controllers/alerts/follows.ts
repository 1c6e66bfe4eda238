import {
  canFollow,
  occasionOf,
  owedAlerts,
  wasToldOf,
} from "@local-courses/core/rules/courseAlerts";
import { isListed } from "@local-courses/core/rules/courseStatus";
import { toIso } from "@local-courses/core/rules/koreaTime";
import type { Application, CourseFollow } from "@local-courses/core/schemas/alert";
import type { Context } from "../../context";
import {
  deleteFollow,
  insertFollow,
  occasionsTold,
  recentFollowsOf,
  updateApplication,
} from "../../models/accounts/follows";
import { getCourse, publicCourse } from "../courses/courseList";
import { notFound, Refusal } from "../Refusal";

/** A follow stays in this list for as long as its course stays in the public one. */
export async function listFollows(context: Context, userId: string): Promise<CourseFollow[]> {
  const now = context.now();
  return (await recentFollowsOf(context.db, userId, now))
    .filter(({ course }) => isListed(course, now))
    .map((stored) => {
      const course = publicCourse(context, stored.course, now);
      return {
        courseId: stored.courseId,
        createdAt: stored.createdAt,
        notifiedOpen: wasToldOf(occasionsTold(stored, "courseOpen"), course.applyStart),
        notifiedClose: wasToldOf(occasionsTold(stored, "courseClose"), course.applyEnd),
        application: stored.application,
        course,
      };
    });
}

export async function follow(context: Context, userId: string, courseId: string): Promise<void> {
  const now = context.now();
  const course = await getCourse(context, courseId);
  if (!canFollow(course, now)) throw new Refusal(409, "courseClosed", "Registration has ended");
  // An opening with no date or hour cannot be compared with the follow's time later, so it is settled now.
  const newcomer = { followedAt: now, applied: false, told: () => [] };
  const opened = owedAlerts(course, newcomer, now).find(({ at }) => at === null);
  await insertFollow(context.db, {
    userId,
    courseId,
    createdAt: toIso(now),
    notifiedOpenFor: opened ? occasionOf(opened.notice) : null,
  });
}

export async function recordApplication(
  { db }: Context,
  userId: string,
  courseId: string,
  application: Application | null,
): Promise<void> {
  if (!(await updateApplication(db, { userId, courseId }, application))) throw notFound("follow");
}

export function unfollow({ db }: Context, userId: string, courseId: string): Promise<void> {
  return deleteFollow(db, userId, courseId);
}
