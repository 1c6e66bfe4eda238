import type { NewsStory } from "@local-courses/core/schemas/news";
import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation, useScrollToTop, type ParamListBase } from "@react-navigation/native";
import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { usePlaceKeepingRows } from "../../hooks/usePlaceKeepingRows";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useTextScale } from "../../services/textScale";
import { NewsEnd } from "./NewsEnd";
import { DayHeading } from "./NewsMarkers";
import { newsRows, type NewsRow } from "./newsRows";
import { NewsTop } from "./NewsTop";
import { StoryRow } from "./StoryRow";
import { StorySheet } from "./StorySheet";
import { useNewsCourses } from "./useNewsCourses";
import type { Reading } from "./useReading";

const FILLER: NewsRow = { type: "filler", key: "filler" };
/** Leaves a story that is scrolled to clear of the stuck heading. */
const HEADING_ROOM = 40;
/** A story is seen once all of it, or enough to fill a third of the list, has stood still a moment. */
const SEEN_WHEN = { viewAreaCoveragePercentThreshold: 33, minimumViewTime: 400 };

interface Props {
  reading: Reading;
  /** A story to scroll to, which may lie on a later page. */
  target: NewsStory | undefined;
  onReachTarget(): void;
  onReadAloud(): void;
}

export function StoryList({ reading, target, onReachTarget, onReadAloud }: Props): ReactNode {
  const { source, stories, filter, feed, news } = reading;
  const list = useRef<FlashListRef<NewsRow>>(null);
  useScrollToTop(list);
  const refresh = usePullToRefresh(reading.refresh);
  const findCourse = useNewsCourses();
  const [opened, setOpened] = useState<NewsStory>();

  const canLoadOlder = source === "feed" && feed.older === "ready";
  // The list reports its end once for each array of rows, so it gets a new one when it may load.
  const rows = usePlaceKeepingRows(
    // eslint-disable-next-line react-hooks/exhaustive-deps
    useMemo(() => newsRows(stories), [stories, canLoadOlder]),
    FILLER,
  );
  const days = useMemo(
    () => rows.flatMap(({ type }, index) => (type === "day" ? index : [])),
    [rows],
  );

  const [drawn, setDrawn] = useState(false);
  const viewOffset = -HEADING_ROOM * useTextScale();
  useEffect(() => {
    if (!target || !drawn || feed.answer === "pending" || feed.older === "loading") return;
    const index = rows.findIndex(({ key }) => key === target.id);
    const liesBelow = stories.every(({ sortKey }) => sortKey > target.sortKey);
    if (liesBelow && canLoadOlder) return feed.loadOlder();
    const isInView = index < (list.current?.computeVisibleIndices().endIndex ?? 0);
    if (!isInView) void list.current?.scrollToIndex({ index, viewOffset });
    onReachTarget();
  });

  // Someone who taps the dotted tab has asked for the news, unless they left off further down.
  const tabs = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  useEffect(() =>
    tabs.addListener("tabPress", () => {
      if (list.current?.getFirstVisibleIndex() === 0) reading.bringIn();
    }),
  );

  function noteSeen({ viewableItems }: { viewableItems: { item?: NewsRow }[] }): void {
    if (!tabs.isFocused()) return;
    news.noteSeen(viewableItems.flatMap(({ item }) => (item?.type === "story" ? item.story : [])));
  }

  function renderRow({ item: row, target: use }: ListRenderItemInfo<NewsRow>): ReactElement | null {
    switch (row.type) {
      case "top":
        return (
          <NewsTop reading={reading} onRefresh={refresh.onRefresh} onReadAloud={onReadAloud} />
        );
      case "day":
        return <DayHeading day={row.day} stuck={use === "StickyHeader"} />;
      case "story":
        return (
          <StoryRow
            story={row.story}
            first={row.first}
            last={row.last}
            isNew={news.isNew(row.story)}
            search={filter.search ?? ""}
            findCourse={findCourse}
            onMore={setOpened}
          />
        );
      case "end":
        return <NewsEnd reading={reading} />;
      case "filler":
        return null;
    }
  }

  return (
    <>
      <FlashList
        ref={list}
        testID="news-list"
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        stickyHeaderIndices={days}
        keyboardShouldPersistTaps="handled"
        onLoad={() => setDrawn(true)}
        onEndReached={canLoadOlder ? feed.loadOlder : undefined}
        onEndReachedThreshold={2}
        viewabilityConfig={SEEN_WHEN}
        onViewableItemsChanged={noteSeen}
        {...refresh}
      />
      {opened && <StorySheet story={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
