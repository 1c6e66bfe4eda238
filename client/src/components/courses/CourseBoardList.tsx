import { courseStatus } from "@local-courses/core/rules/courseStatus";
import type { CourseList } from "@local-courses/core/schemas/course";
import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { useCourseBoard } from "../../hooks/useCourseBoard";
import { usePlaceKeepingRows } from "../../hooks/usePlaceKeepingRows";
import type { PullToRefresh } from "../../hooks/usePullToRefresh";
import { BoardHeading } from "./BoardHeading";
import { boardRows, FILLER, isHeading, type BoardRow } from "./boardRows";
import { ClosingMonday } from "./ClosingMonday";
import { CourseCard } from "./CourseCard";
import { CourseFilters } from "./CourseFilters";
import { NoCourses } from "./NoCourses";
import { WeekSummary } from "./WeekSummary";

interface Props extends PullToRefresh {
  catalogue: CourseList;
}

const keyOf = (row: BoardRow): string => row.key;
const typeOf = (row: BoardRow): string => row.type;

export function CourseBoardList({ catalogue, ...refresh }: Props): ReactNode {
  const list = useRef<FlashListRef<BoardRow>>(null);
  useScrollToTop(list);
  const board = useCourseBoard(catalogue);
  const rows = usePlaceKeepingRows(
    useMemo(() => boardRows(board), [board]),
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

  function renderRow({ item: row, target }: ListRenderItemInfo<BoardRow>): ReactElement | null {
    switch (row.type) {
      case "week":
        return <WeekSummary board={board} institutionName={institutionName} onJump={jumpTo} />;
      case "day":
      case "section":
        return <BoardHeading row={row} today={board.today} stuck={target === "StickyHeader"} />;
      case "closingMonday":
        return (
          <ClosingMonday courses={board.outlook.closingMonday} institutionName={institutionName} />
        );
      case "filler":
        return null;
      case "nothing":
        return <NoCourses filtered={board.hidden.all > 0} />;
      case "pinnedCourse":
      case "course":
        return (
          <CourseCard
            course={row.course}
            status={courseStatus(row.course, board.now)}
            pinned={row.type === "pinnedCourse"}
            institution={institutionName(row.course.institutionId)}
            today={board.today}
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
