import { minutesUntil, nextCountdownChange } from "@local-courses/core/rules/deadline";
import { fromIso } from "@local-courses/core/rules/koreaTime";
import type { ShownStatus } from "@local-courses/core/rules/shownStatus";
import type { Course } from "@local-courses/core/schemas/course";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/text/Badge";
import { useNow } from "../../hooks/useNow";
import { cautionTexts, countdownText } from "../../translations/courseWording";

/** Keeps its own time, so that a tick re-renders this badge and nothing else. */
function Countdown({ to, moment }: { to: "opening" | "deadline"; moment: number }): ReactNode {
  const { t } = useTranslation();
  const minutes = minutesUntil(
    moment,
    useNow(useCallback((now) => nextCountdownChange(moment, now), [moment])),
  );
  return (
    minutes !== null && (
      <Badge kind={to === "opening" ? "soon" : "urgent"} label={countdownText(t, to, minutes)} />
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
  const { applyStart, applyStartHasTime, applyEnd, applyEndHasTime } = course;
  const [to, moment] =
    status === "upcoming"
      ? (["opening", applyStartHasTime && applyStart] as const)
      : (["deadline", applyEndHasTime && applyEnd] as const);
  return (
    <>
      {moment && <Countdown to={to} moment={fromIso(moment)} />}
      {cautionTexts(t, course).map((label) => (
        <Badge key={label} label={label} />
      ))}
    </>
  );
}
