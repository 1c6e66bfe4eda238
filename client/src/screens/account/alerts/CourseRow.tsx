import { canFollow, courseAlerts } from "@local-courses/core/rules/courseAlerts";
import { courseStatus, nextStatusChange } from "@local-courses/core/rules/courseStatus";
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
  if (!canFollow(course, now)) return t("alerts.ended");
  const kind = courseStatus(course, now) === "upcoming" ? "courseOpen" : "courseClose";
  const alert = courseAlerts(course, now).find(({ notice }) => notice.kind === kind);
  return alert ? courseNoticeText(t, alert.notice) : t("alerts.noDeadline");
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
