import type { Section, SectionRow } from "@local-courses/core/rules/sectionRows";
import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, useState, type RefObject } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import type { ShownSections } from "./useCourseSections";

interface SectionInView {
  list: RefObject<FlashListRef<SectionRow> | null>;
  section: Section;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  showSection(section: Section): void;
  showRow(key: string): void;
}

/** Follows the list as it scrolls, and moves it. Jumps are not animated: they can be very long. */
export function useSectionInView(
  rows: SectionRow[],
  { filter, search }: ShownSections,
): SectionInView {
  const list = useRef<FlashListRef<SectionRow>>(null);
  const [section, setSection] = useState<Section>("closingThisWeek");
  // A short last section cannot reach the top, so at the list's end the one asked for stands.
  const askedFor = useRef<Section>(undefined);

  function showIndex(index: number): void {
    askedFor.current = rows[index]?.section;
    setSection(askedFor.current ?? "closingThisWeek");
    if (index > 0) void list.current?.scrollToIndex({ index, animated: false });
    else list.current?.scrollToTop({ animated: false });
  }
  const firstOf = (wanted: Section): number => rows.findIndex((row) => row.section === wanted);

  const latest = useRef({ showIndex, firstOf, section });
  useEffect(() => void (latest.current = { showIndex, firstOf, section }));
  useScrollToTop(useRef(useMemo(() => ({ scrollToTop: () => latest.current.showIndex(0) }), [])));

  // Another filter starts the same section afresh, and another search the whole list.
  const chosen = JSON.stringify(filter);
  useEffect(
    () => latest.current.showIndex(Math.max(latest.current.firstOf(latest.current.section), 0)),
    [chosen],
  );
  useEffect(() => latest.current.showIndex(0), [search]);

  return {
    list,
    section,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const atEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
      if (!atEnd) askedFor.current = undefined;
      // The topmost row lies under the heading that sticks, so the next is the first one seen.
      const top = contentOffset.y > 0 ? (list.current?.getFirstVisibleIndex() ?? 0) + 1 : 0;
      setSection(askedFor.current ?? rows[top]?.section ?? "closingThisWeek");
    },
    showSection(wanted) {
      if (firstOf(wanted) >= 0) showIndex(firstOf(wanted));
    },
    showRow: (key) => showIndex(rows.findIndex((row) => row.key === key)),
  };
}
