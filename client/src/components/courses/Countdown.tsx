import { nextTimeLeftChange, timeLeft } from "@local-courses/core/rules/deadline";
import type { Course } from "@local-courses/core/schemas/course";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/useNow";
import { timeLeftText } from "../../translations/courseWording";
import { Badge } from "../text/Badge";

/** Keeps its own time, so that a tick re-renders this badge and nothing else. */
export function Countdown({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(useCallback((from) => nextTimeLeftChange(course, from), [course]));
  const left = timeLeft(course, now);
  return left && <Badge kind="urgent" label={timeLeftText(t, left)} />;
}
