import { isFiltered, markSeen } from "@local-courses/core/rules/newsStories";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useLayoutEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LastUpdated } from "../../components/layout/LastUpdated";
import { TabPage } from "../../components/layout/TabPage";
import { useCity } from "../../hooks/useCity";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useNewsPlace } from "../../stores/newsView";
import { NewsList } from "./NewsList";
import { useSeenNews } from "./newsReader";
import { TextSizeButton } from "./TextSizeButton";
import { useNewsFeed, type NewsSource } from "./useNewsFeed";

/** Records that the tab is open, and how far the whole feed reached while it was in front. */
function useNewsVisit({ feed, filter, showsSaved }: NewsSource): void {
  const focused = useIsFocused();
  // Before the queries' own effects, so that the refresh on opening knows of the reader.
  useLayoutEffect(() => useNewsPlace.setState({ tab: focused ? "inFront" : "behind" }), [focused]);

  const inView = focused && !showsSaved && !isFiltered(filter) ? feed : undefined;
  useEffect(() => {
    if (!inView) return;
    const waiting = new Set(inView.waitingIds);
    const shown = inView.items.filter(({ id }) => !waiting.has(id));
    useSeenNews.setState((mark) => markSeen(mark, shown));
  }, [inView]);
}

export function News(): ReactNode {
  const { t } = useTranslation();
  const city = useCity()?.name;
  const source = useNewsFeed();
  const refresh = usePullToRefresh(source.refetch);
  useNewsVisit(source);
  return (
    <TabPage
      title={city ? t("news.title", { city }) : t("shell.tabs.News")}
      fetching={source.isFetching}
      actions={
        <>
          <TextSizeButton />
          <LastUpdated dataUpdatedAt={source.whole.dataUpdatedAt} onRefresh={refresh.onRefresh} />
        </>
      }
    >
      <NewsList source={source} {...refresh} />
    </TabPage>
  );
}
