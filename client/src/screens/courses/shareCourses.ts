import { isOver, shownStatus } from "@local-courses/core/rules/shownStatus";
import type { Course } from "@local-courses/core/schemas/course";
import {
  audienceText,
  cautionTexts,
  deadlineText,
  openingText,
  scheduleText,
} from "@local-courses/core/wording/courseWording";
import { joinFacts, shortDate } from "@local-courses/core/wording/formats";
import { t } from "i18next";
import { trueNow } from "../../services/clock";
import { linkTo } from "../../services/deepLinks";
import { shareText } from "../../services/share";
import type { InstitutionOf } from "./useInstitutionOf";

/** Text for a chat room: dates in full, since it is read later, and each course's page in this app. */
export function shareCourses(
  courses: Course[],
  institutionOf: InstitutionOf,
  heading?: string,
): Promise<void> {
  const dayText = (day: string): string => shortDate(t, day);
  const entries = courses.map((course) => {
    const status = shownStatus(course, trueNow());
    const registration = isOver(status)
      ? t(`courses.statuses.${status}`)
      : joinFacts(
          course.applyStart && openingText(t, course, dayText),
          deadlineText(t, course, dayText),
          ...cautionTexts(t, course),
        );
    const about = joinFacts(
      institutionOf(course)?.name,
      audienceText(t, course),
      scheduleText(t, course),
    );
    return [course.title, registration, about, linkTo(`courses/${course.id}`)].join("\n");
  });
  return shareText([heading, ...entries].filter(Boolean).join("\n\n"));
}
