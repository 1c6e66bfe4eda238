import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TabPage } from "../../components/layout/TabPage";
import { NewsList } from "../../components/news/NewsList";
import { TextSizeButton } from "../../components/news/TextSizeButton";
import { LastUpdated } from "../../components/refresh/LastUpdated";
import { RefreshBar } from "../../components/refresh/RefreshBar";
import { useCity } from "../../hooks/useCity";
import { useNewsFeed } from "../../hooks/useNewsFeed";
import { useNewsVisit } from "../../hooks/useNewsVisit";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";

export function News(): ReactNode {
  const { t } = useTranslation();
  const city = useCity()?.name;
  const source = useNewsFeed();
  const refresh = usePullToRefresh(source.refetch);
  useNewsVisit(source);
  return (
    <TabPage
      title={city ? t("news.title", { city }) : t("shell.tabs.News")}
      actions={
        <>
          <TextSizeButton />
          <LastUpdated dataUpdatedAt={source.whole.dataUpdatedAt} onRefresh={refresh.onRefresh} />
        </>
      }
    >
      <RefreshBar active={source.isFetching} />
      <NewsList source={source} {...refresh} />
    </TabPage>
  );
}
