import { nextWholeMinute } from "@local-courses/core/rules/koreaTime";
import type { Course } from "@local-courses/core/schemas/course";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/text/AppText";
import { useNow } from "../../hooks/useNow";
import { nextAlertOf, nextAlertText } from "../../services/alerts/nextAlert";
import { useUnscheduled } from "../../stores/alertSettings";
import { useApplications, useFollows } from "../../stores/follows";

/** When a followed course will next alert, or why it will not. */
export function NextAlert({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  // The stores that the answer comes from.
  useFollows();
  useApplications();
  useUnscheduled();
  const next = nextAlertOf(course, useNow(nextWholeMinute));
  if (!next) return null;
  return (
    <AppText size={14} tone="inkSoft">
      {nextAlertText(t, next)}
    </AppText>
  );
}
