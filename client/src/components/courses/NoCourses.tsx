import School from "@material-design-icons/svg/filled/school.svg";
import SearchOff from "@material-design-icons/svg/filled/search_off.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { clearCourseFilters } from "../../stores/courseFilter";
import { EmptyState } from "../messages/EmptyState";

export function NoCourses({ filtered }: { filtered: boolean }): ReactNode {
  const { t } = useTranslation();
  if (!filtered)
    return <EmptyState icon={School} title={t("courses.none")} body={t("courses.noneBody")} />;
  return (
    <EmptyState
      icon={SearchOff}
      title={t("courses.noMatch")}
      action={{ label: t("courses.clearFilters"), onPress: clearCourseFilters }}
    />
  );
}
