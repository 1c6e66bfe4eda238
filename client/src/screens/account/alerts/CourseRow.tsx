import { cancellationOf } from "@local-courses/core/rules/courseAlerts";
import { nextStatusChange } from "@local-courses/core/rules/courseStatus";
import { inCurrentRound } from "@local-courses/core/rules/rounds";
import { isOver, shownStatus } from "@local-courses/core/rules/shownStatus";
import type { Course } from "@local-courses/core/schemas/course";
import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { useCallback, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components/layout/Row";
import { useInstitutions } from "../../../hooks/useCity";
import { useNow } from "../../../hooks/useNow";
import { courseNoticeText } from "../../../services/alerts/describeNotice";

function nextStep(t: TFunction, course: Course, now: number): string {
  const cancellation = cancellationOf(course);
  if (cancellation) return t(`alerts.${cancellation}`);
  const round = inCurrentRound(course, now);
  const status = shownStatus(round, now);
  if (isOver(status)) return t(`courses.statuses.${status}`);
  const [kind, moment, hasTime] =
    status === "upcoming"
      ? (["courseOpen", round.applyStart, round.applyStartHasTime] as const)
      : (["courseClose", round.applyEnd, round.applyEndHasTime] as const);
  if (!moment) return t("alerts.noDeadline");
  return courseNoticeText(t, { kind, refId: course.id, title: course.title, moment, hasTime });
}

type Props = { course: Course } & Pick<ComponentProps<typeof Row>, "endIcon">;

/** A course in one row: who holds it, and when its registration next opens or closes. */
export function CourseRow({ course, endIcon }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const now = useNow(useCallback((from: number) => nextStatusChange(course, from), [course]));
  const institution = useInstitutions().find(({ id }) => id === course.institutionId);
  return (
    <Row
      label={course.title}
      detail={[institution?.name, nextStep(t, course, now)].filter(Boolean).join("\n")}
      endIcon={endIcon}
      onPress={() => navigate("CourseDetail", { id: course.id })}
    />
  );
}
