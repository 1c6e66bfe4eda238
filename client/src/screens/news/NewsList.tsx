import { isCurrent } from "@local-courses/core/rules/courseStatus";
import { courseFinder, type CourseFinder } from "@local-courses/core/rules/newsCourseLinks";
import { isFiltered } from "@local-courses/core/rules/newsStories";
import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation, useScrollToTop, type ParamListBase } from "@react-navigation/native";
import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useNow } from "../../hooks/useNow";
import { usePlaceKeepingRows } from "../../hooks/usePlaceKeepingRows";
import type { PullToRefresh } from "../../hooks/usePullToRefresh";
import { coursesQuery } from "../../services/courses";
import { useNewsPlace } from "../../stores/newsView";
import { NewsFilters } from "./NewsFilters";
import { DayHeading, NewPill, ReadLine } from "./NewsMarkers";
import { newsRows, type NewsRow } from "./newsRows";
import { NewsEnd, NewsNotes } from "./NewsStates";
import { StoryCard } from "./StoryCard";
import { useNewsArrivals } from "./useNewsArrivals";
import type { NewsSource } from "./useNewsFeed";
import { useNewsStories } from "./useNewsStories";

/** Leaves the renewal to `useNow`, which is hourly at the least. */
const noSetTime = (): number => Infinity;

/** Finds the open or upcoming course that a story names. */
function useNewsCourses(): CourseFinder {
  const courses = useQuery(coursesQuery).data?.courses;
  const now = useNow(noSetTime);
  return useMemo(
    () => courseFinder(courses?.filter((course) => isCurrent(course, now)) ?? []),
    [courses, now],
  );
}

const FILLER: NewsRow = { type: "filler", key: "filler" };
/** Leaves a story that is scrolled to clear of the stuck heading. */
const HEADING_ROOM = 80;

export function NewsList({
  source,
  ...refresh
}: PullToRefresh & { source: NewsSource }): ReactNode {
  const list = useRef<FlashListRef<NewsRow>>(null);
  useScrollToTop(list);
  const findCourse = useNewsCourses();
  const reading = useNewsStories(source);
  const [arrivals, noteArrivals] = useNewsArrivals();
  const readUpTo = source.showsSaved || isFiltered(source.filter) ? "" : arrivals.readUpTo;
  // Built on `reading`, so that even a wholly muted page makes the list ask for the next one.
  const rows = usePlaceKeepingRows(
    useMemo(
      () => newsRows(reading.stories, readUpTo, arrivals.round),
      [reading, readUpTo, arrivals],
    ),
    FILLER,
  );
  const days = useMemo(
    () => rows.flatMap(({ type }, index) => (type === "day" ? index : [])),
    [rows],
  );

  const scrollTarget = useRef<string>(undefined);
  function bringIn(): void {
    noteArrivals(reading.waitingIds);
    source.admitWaiting();
  }
  function goToNew(): void {
    scrollTarget.current = reading.waitingIds[0];
    bringIn();
  }
  useEffect(() => {
    const id = scrollTarget.current;
    const index = id ? rows.findIndex((row) => row.type === "story" && row.story.id === id) : -1;
    if (index < 0) return;
    scrollTarget.current = undefined;
    void list.current?.scrollToIndex({ index, viewOffset: -HEADING_ROOM });
  }, [rows]);

  // Someone who taps the dotted tab has asked for the news, unless they left off further down.
  const tabs = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  useEffect(() =>
    tabs.addListener("tabPress", () => {
      const atTop = useNewsPlace.getState().sortKey === null;
      if (reading.waitingIds.length > 0 && atTop) bringIn();
    }),
  );

  function notePlace(): void {
    const top = list.current?.getFirstVisibleIndex() ?? 0;
    const row = top > 0 ? rows.slice(top, top + 3).find((one) => one.type === "story") : undefined;
    useNewsPlace.setState({ sortKey: row?.story.face.sortKey ?? null });
  }

  function renderRow({ item: row, target }: ListRenderItemInfo<NewsRow>): ReactElement | null {
    switch (row.type) {
      case "notes":
        return <NewsNotes source={source} reading={reading} />;
      case "day":
        return <DayHeading day={row.day} stuck={target === "StickyHeader"} />;
      case "readLine":
        return <ReadLine />;
      case "story": {
        const isNew = arrivals.storyIds.includes(row.story.id);
        return <StoryCard story={row.story} isNew={isNew} findCourse={findCourse} />;
      }
      case "end":
        return <NewsEnd source={source} reading={reading} />;
      case "filler":
        return null;
    }
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={list}
        testID="news-list"
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        stickyHeaderIndices={days}
        ListHeaderComponent={<NewsFilters />}
        keyboardShouldPersistTaps="handled"
        onScroll={notePlace}
        onEndReached={source.loadOlder}
        onEndReachedThreshold={2}
        {...refresh}
      />
      <NewPill count={reading.waitingIds.length} onPress={goToNew} />
    </View>
  );
}
