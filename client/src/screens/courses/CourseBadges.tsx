import { isEndedBySource } from "@local-courses/core/rules/courseStatus";
import { nextTimeLeftChange, timeLeft } from "@local-courses/core/rules/deadline";
import { addDays, koreaDay } from "@local-courses/core/rules/koreaTime";
import type { Course, CourseStatus } from "@local-courses/core/schemas/course";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/text/AppText";
import { Badge, type BadgeKind } from "../../components/text/Badge";
import { useNow } from "../../hooks/useNow";
import {
  cautionTexts,
  deadlineText,
  relativeTo,
  statusText,
  timeLeftText,
} from "../../translations/courseWording";

/** Keeps its own time, so that a tick re-renders this badge and nothing else. */
function Countdown({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(useCallback((from) => nextTimeLeftChange(course, from), [course]));
  const left = timeLeft(course, now);
  return left && <Badge kind="urgent" label={timeLeftText(t, left)} />;
}

export interface CourseState {
  course: Course;
  status: CourseStatus;
  pinned: boolean;
  today: string;
}

const STATUS_KINDS: Record<CourseStatus, BadgeKind> = {
  upcoming: "soon",
  open: "open",
  closed: "plain",
  removed: "plain",
};

export const isOver = (status: CourseStatus): boolean =>
  status === "closed" || status === "removed";

/** Time left, state and cautions, with the exact deadline at the end of the line. */
export function CourseBadges({ course, status, pinned, today }: CourseState): ReactNode {
  const { t } = useTranslation();
  const dayText = relativeTo(t, today, pinned);
  const over = isOver(status);
  // On Sunday, Monday's deadlines are not pinned yet but are just as near.
  const closesTomorrow =
    course.applyEnd && koreaDay(Date.parse(course.applyEnd)) === addDays(today, 1);
  const counting = !over && (pinned || closesTomorrow);
  const openGoesUnsaid = status === "open" && (counting || isEndedBySource(course));

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {counting && <Countdown course={course} />}
      {!openGoesUnsaid && (
        <Badge kind={STATUS_KINDS[status]} label={statusText(t, course, status, dayText)} />
      )}
      {!over && cautionTexts(t, course).map((label) => <Badge key={label} label={label} />)}
      <AppText size={14} bold={!over} className="grow text-right">
        {deadlineText(t, course, status, dayText)}
      </AppText>
    </View>
  );
}
