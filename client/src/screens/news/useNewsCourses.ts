import { isCurrent } from "@local-courses/core/rules/courseStatus";
import { courseFinder } from "@local-courses/core/rules/newsCourseLinks";
import { articlesOf } from "@local-courses/core/rules/newsStories";
import type { Course } from "@local-courses/core/schemas/course";
import type { NewsStory } from "@local-courses/core/schemas/news";
import { useQuery } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import { useNow } from "../../hooks/useNow";
import { coursesQuery } from "../../services/courses";

/** Leaves the renewal to `useNow`, which is hourly at the least. */
const noSetTime = (): number => Infinity;

/** Finds the open or upcoming course that a story names. */
export function useNewsCourses(): (story: NewsStory) => Course | undefined {
  const { courses, institutions } = useQuery(coursesQuery).data ?? {};
  const find = useMemo(
    () => courseFinder(courses ?? [], institutions ?? []),
    [courses, institutions],
  );
  const now = useNow(noSetTime);
  return useCallback(
    (story) => {
      // Read as one text: a reprint may have dropped the class or the host that rules a course out.
      const texts = articlesOf(story).flatMap(({ headline, summary }) => [headline, summary ?? ""]);
      const course = find(texts);
      return course && isCurrent(course, now) ? course : undefined;
    },
    [find, now],
  );
}
