// Text for a chat room: dates in full, since it is read later, and each course's page in this app.
import type { MyCourses } from "@local-courses/core/rules/myCourses";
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

const dayText = (day: string): string => shortDate(t, day);

function registrationText(course: Course): string {
  const status = shownStatus(course, trueNow());
  if (isOver(status)) return t(`courses.statuses.${status}`);
  return joinFacts(
    course.applyStart && openingText(t, course, dayText),
    deadlineText(t, course, dayText),
    ...cautionTexts(t, course),
  );
}

function entry(
  course: Course,
  institutionOf: InstitutionOf,
  dates = registrationText(course),
): string {
  const about = joinFacts(
    institutionOf(course)?.name,
    audienceText(t, course),
    scheduleText(t, course),
  );
  return [course.title, dates, about, linkTo(`courses/${course.id}`)].join("\n");
}

const share = (...paragraphs: (string | undefined)[]): Promise<void> =>
  shareText(paragraphs.filter(Boolean).join("\n\n"));

export const shareCourses = (
  courses: Course[],
  institutionOf: InstitutionOf,
  heading?: string,
): Promise<void> => share(heading, ...courses.map((course) => entry(course, institutionOf)));

/** An applied course goes with its next class, since its registration no longer matters. */
export function shareMyCourses(
  { registering, applied }: Omit<MyCourses, "ended">,
  institutionOf: InstitutionOf,
): Promise<void> {
  return share(
    t("myCourses.title"),
    ...registering.map(({ course }) => entry(course, institutionOf)),
    ...applied.map(({ course, application, next }) => {
      const nextClass =
        next && [t("myCourses.nextClass"), dayText(next.date), next.start].join(" ").trim();
      return entry(
        course,
        institutionOf,
        joinFacts(t(`myCourses.states.${application!}`), nextClass),
      );
    }),
  );
}
