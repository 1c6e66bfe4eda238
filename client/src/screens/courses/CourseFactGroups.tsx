import type { Course, CourseDetail } from "@local-courses/core/schemas/course";
import { classFacts, registrationFacts } from "@local-courses/core/wording/courseFacts";
import Phone from "@material-design-icons/svg/filled/call.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FactRow } from "../../components/layout/FactRow";
import { Row } from "../../components/layout/Row";
import { RowGroup } from "../../components/layout/RowGroup";
import { dial } from "../../services/dial";

interface Props {
  course: Course;
  /** What the list leaves out, once the server has sent it. */
  detail: CourseDetail | undefined;
}

export function RegistrationFacts({
  course,
  detail,
  readAt,
}: Props & { readAt: string | null | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup title={t("courses.registration")}>
      {registrationFacts(t, course, detail, readAt).map((fact, index) => (
        <FactRow key={index} {...fact} />
      ))}
      {detail?.phone && (
        <Row
          role="link"
          icon={Phone}
          endIcon={null}
          label={t("courses.call", { phone: detail.phone })}
          onPress={() => dial(detail.phone!)}
        />
      )}
    </RowGroup>
  );
}

export function ClassFacts({ course, detail }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup title={t("courses.classes")}>
      {classFacts(t, course, detail).map((fact, index) => (
        <FactRow key={index} {...fact} />
      ))}
    </RowGroup>
  );
}
