import Tune from "@material-design-icons/svg/filled/tune.svg";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SearchBox } from "../../components/forms/SearchBox";
import { TabPage, TitleAction } from "../../components/layout/TabPage";
import { NewsChips } from "./NewsChips";
import { NewsList } from "./NewsList";
import { useNewsView } from "./newsView";
import { useReading } from "./useReading";
import { ViewSheet } from "./ViewSheet";

/** Apart from the screen, so that a keystroke draws nothing else. */
function NewsSearch(): ReactNode {
  const { t } = useTranslation();
  return (
    <SearchBox
      label={t("news.search")}
      value={useNewsView(({ search }) => search)}
      onChange={(search) => useNewsView.setState({ search })}
    />
  );
}

export function News(): ReactNode {
  const { t } = useTranslation();
  const reading = useReading();
  const [sheetOpen, setSheetOpen] = useState(false);
  const openSheet = (): void => setSheetOpen(true);
  return (
    <TabPage
      title={t("shell.tabs.News")}
      fetching={reading.firstPage.isFetching || reading.feed.isFetching}
      search={<NewsSearch />}
      actions={<TitleAction icon={Tune} label={t("news.view.open")} onPress={openSheet} />}
    >
      <NewsChips unreadAbout={reading.unreadAbout} onAddWord={openSheet} />
      <NewsList reading={reading} />
      {sheetOpen && <ViewSheet news={reading.news} onClose={() => setSheetOpen(false)} />}
    </TabPage>
  );
}
