import { LARGE_TEXT } from "@local-courses/core/look/textSizes";
import {
  FILLER,
  headingKey,
  sectionRows,
  type SectionRow,
} from "@local-courses/core/rules/sectionRows";
import { shownStatus } from "@local-courses/core/rules/shownStatus";
import type { CourseList } from "@local-courses/core/schemas/course";
import School from "@material-design-icons/svg/filled/school.svg";
import SearchOff from "@material-design-icons/svg/filled/search_off.svg";
import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { LastUpdated } from "../../components/layout/LastUpdated";
import { EmptyState } from "../../components/messages/EmptyState";
import { ListNotices } from "../../components/messages/Notices";
import { usePlaceKeepingRows } from "../../hooks/usePlaceKeepingRows";
import type { PullToRefresh } from "../../hooks/usePullToRefresh";
import { useTextScale } from "../../services/textScale";
import { clearFilters, setSearch } from "./courseFilter";
import { CourseFilters } from "./CourseFilters";
import { CourseListRow } from "./CourseListRow";
import { SectionHeading } from "./SectionHeading";
import { SectionSwitch } from "./SectionSwitch";
import { useCourseSections, type ShownSections } from "./useCourseSections";
import { useInstitutionOf } from "./useInstitutionOf";
import { useSectionInView } from "./useSectionInView";
import { EmptyWeek, WeekEnd } from "./WeekNotes";
import { WeekStrip } from "./WeekStrip";

function NoCourses({ shown: { found, searching } }: { shown: ShownSections }): ReactNode {
  const { t } = useTranslation();
  if (Object.values(found).some((courses) => courses.length > 0)) {
    const action = { label: t("courses.clearFilters"), onPress: clearFilters };
    return <EmptyState icon={SearchOff} title={t("courses.noMatch")} action={action} />;
  }
  if (!searching)
    return <EmptyState icon={School} title={t("courses.none")} body={t("courses.noneBody")} />;
  const action = { label: t("common.clearSearch"), onPress: () => setSearch("") };
  return <EmptyState icon={SearchOff} title={t("courses.notFound")} action={action} />;
}

interface Props extends PullToRefresh {
  catalogue: CourseList;
  dataUpdatedAt: number;
}

const keyOf = (row: SectionRow): string => row.key;
const typeOf = (row: SectionRow): string => row.type;

const NOTICES = (
  <View className="gap-1 px-4 pt-1">
    <ListNotices topic="courses" />
  </View>
);

export function SectionedList({ catalogue, dataUpdatedAt, ...refresh }: Props): ReactNode {
  const shown = useCourseSections(catalogue);
  const rows = usePlaceKeepingRows(
    useMemo(() => sectionRows(shown), [shown]),
    FILLER,
  );
  const headings = useMemo(
    () => rows.flatMap(({ type }, index) => (type === "heading" ? index : [])),
    [rows],
  );
  const { list, section, onScroll, showSection, showRow } = useSectionInView(rows, shown);
  const institutionOf = useInstitutionOf();
  const largeText = useTextScale() >= LARGE_TEXT;
  const { today, now, outlook } = shown;
  const age = { dataUpdatedAt, onRefresh: refresh.onRefresh };

  function renderRow({
    item: row,
    index,
    target,
  }: ListRenderItemInfo<SectionRow>): ReactElement | null {
    switch (row.type) {
      case "strip":
        return largeText ? null : (
          <WeekStrip
            days={outlook.days}
            today={today}
            onPick={(day) => showRow(headingKey(row.section, day))}
          />
        );
      case "emptyWeek":
        return <EmptyWeek shown={shown} />;
      case "weekEnd":
        return <WeekEnd shown={shown} institutionOf={institutionOf} />;
      case "heading":
        return (
          <SectionHeading
            row={row}
            today={today}
            first={index === headings[0]}
            stuck={target === "StickyHeader"}
            {...age}
          />
        );
      case "course":
        return (
          <CourseListRow
            course={row.course}
            status={shownStatus(row.course, now)}
            section={row.section}
            institution={institutionOf(row.course)}
            today={today}
            first={row.first}
            last={row.last}
          />
        );
      case "nothing":
        return (
          <View className="items-center">
            <NoCourses shown={shown} />
            <LastUpdated {...age} />
          </View>
        );
      case "filler":
        return null;
    }
  }

  return (
    <>
      <CourseFilters shown={shown} institutions={catalogue.institutions} />
      <SectionSwitch sections={shown.sections} current={section} onPick={showSection} />
      <FlashList
        ref={list}
        testID="course-list"
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        stickyHeaderIndices={headings}
        // The phones' default. The web's is twice that, and a filter redraws every mounted row.
        drawDistance={250}
        ListHeaderComponent={NOTICES}
        contentContainerStyle={{ paddingBottom: 12 }}
        keyboardShouldPersistTaps="handled"
        // `keyboardDismissMode` would do it on the web at every scroll, even a search's own.
        onScrollBeginDrag={Keyboard.dismiss}
        onScroll={onScroll}
        {...refresh}
      />
    </>
  );
}
