import { COUNTDOWN_BADGES } from "@local-courses/core/look/badges";
import {
  countdownTarget,
  minutesUntil,
  nextCountdownChange,
  type CountdownTarget,
} from "@local-courses/core/rules/deadline";
import type { ShownStatus } from "@local-courses/core/rules/shownStatus";
import type { Course } from "@local-courses/core/schemas/course";
import { cautionTexts, countdownText } from "@local-courses/core/wording/courseWording";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/text/Badge";
import { useNow } from "../../hooks/useNow";
import { useApplication } from "./useMyCourses";

/** Keeps its own time, so that a tick re-renders this badge and nothing else. */
function Countdown({ to, moment }: CountdownTarget): ReactNode {
  const { t } = useTranslation();
  const minutes = minutesUntil(
    moment,
    useNow(useCallback((now) => nextCountdownChange(moment, now), [moment])),
  );
  return (
    minutes !== null && <Badge kind={COUNTDOWN_BADGES[to]} label={countdownText(t, to, minutes)} />
  );
}

export function ApplicationBadge({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const application = useApplication(courseId);
  return (
    application && (
      <Badge
        kind={application === "applied" ? "open" : "plain"}
        label={t(`myCourses.states.${application}`)}
      />
    )
  );
}

/** The countdown of the last day and any cautions, for a course that is open or upcoming. */
export function CourseBadges({
  course,
  status,
}: {
  course: Course;
  status: ShownStatus;
}): ReactNode {
  const { t } = useTranslation();
  const target = countdownTarget(course, status);
  return (
    <>
      {target && <Countdown {...target} />}
      {cautionTexts(t, course).map((label) => (
        <Badge key={label} label={label} />
      ))}
    </>
  );
}
