import { addDays, koreaDay } from "@local-courses/core/rules/koreaTime";
import type { Course, CourseStatus } from "@local-courses/core/schemas/course";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  cautionTexts,
  deadlineText,
  relativeTo,
  statusText,
} from "../../translations/courseWording";
import { AppText } from "../text/AppText";
import { Badge, type BadgeKind } from "../text/Badge";
import { Countdown } from "./Countdown";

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
  const openGoesUnsaid = status === "open" && (counting || course.sourceState === "closed");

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
