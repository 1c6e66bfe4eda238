import { courseStatus } from "@local-courses/core/rules/courseStatus";
import type { CourseList } from "@local-courses/core/schemas/course";
import School from "@material-design-icons/svg/filled/school.svg";
import SearchOff from "@material-design-icons/svg/filled/search_off.svg";
import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/messages/EmptyState";
import { usePlaceKeepingRows } from "../../hooks/usePlaceKeepingRows";
import type { PullToRefresh } from "../../hooks/usePullToRefresh";
import { ClosingMonday } from "./ClosingMonday";
import { CourseCard } from "./CourseCard";
import { clearCourseFilters } from "./courseFilter";
import { CourseFilters } from "./CourseFilters";
import { SectionHeading } from "./SectionHeading";
import { sectionRows, FILLER, isHeading, type SectionRow } from "./sectionRows";
import { useCourseSections } from "./useCourseSections";
import { WeekSummary } from "./WeekSummary";

function NoCourses({ filtered }: { filtered: boolean }): ReactNode {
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

interface Props extends PullToRefresh {
  catalogue: CourseList;
}

const keyOf = (row: SectionRow): string => row.key;
const typeOf = (row: SectionRow): string => row.type;

export function SectionedList({ catalogue, ...refresh }: Props): ReactNode {
  const list = useRef<FlashListRef<SectionRow>>(null);
  useScrollToTop(list);
  const shown = useCourseSections(catalogue);
  const rows = usePlaceKeepingRows(
    useMemo(() => sectionRows(shown), [shown]),
    FILLER,
  );
  const headings = useMemo(
    () => rows.flatMap((row, index) => (isHeading(row) ? index : [])),
    [rows],
  );
  const { institutions } = catalogue;
  const institutionName = (id: string): string =>
    institutions.find((one) => one.id === id)?.name ?? "";

  function jumpTo(headingKey: string): void {
    const index = rows.findIndex(({ key }) => key === headingKey);
    void list.current?.scrollToIndex({ index, animated: false });
  }

  function renderRow({ item: row, target }: ListRenderItemInfo<SectionRow>): ReactElement | null {
    switch (row.type) {
      case "week":
        return <WeekSummary shown={shown} institutionName={institutionName} onJump={jumpTo} />;
      case "day":
      case "section":
        return <SectionHeading row={row} today={shown.today} stuck={target === "StickyHeader"} />;
      case "closingMonday":
        return (
          <ClosingMonday courses={shown.outlook.closingMonday} institutionName={institutionName} />
        );
      case "filler":
        return null;
      case "nothing":
        return <NoCourses filtered={shown.hidden.all > 0} />;
      case "pinnedCourse":
      case "course":
        return (
          <CourseCard
            course={row.course}
            status={courseStatus(row.course, shown.now)}
            pinned={row.type === "pinnedCourse"}
            institution={institutionName(row.course.institutionId)}
            today={shown.today}
          />
        );
    }
  }

  return (
    <FlashList
      ref={list}
      testID="course-list"
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderRow}
      stickyHeaderIndices={headings}
      // The phones' default. The web's is twice that, and a filter redraws every mounted card.
      drawDistance={250}
      ListHeaderComponent={<CourseFilters institutions={institutions} />}
      keyboardShouldPersistTaps="handled"
      {...refresh}
    />
  );
}
