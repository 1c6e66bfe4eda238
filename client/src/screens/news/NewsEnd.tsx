import { isFiltered } from "@local-courses/core/rules/newsStories";
import Article from "@material-design-icons/svg/filled/article.svg";
import BookmarkBorder from "@material-design-icons/svg/filled/bookmark_border.svg";
import CloudOff from "@material-design-icons/svg/filled/cloud_off.svg";
import DoneAll from "@material-design-icons/svg/filled/done_all.svg";
import SearchOff from "@material-design-icons/svg/filled/search_off.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/messages/EmptyState";
import { Loaded, Loading } from "../../components/messages/Loaded";
import { AppText } from "../../components/text/AppText";
import { useNewsSettings } from "./newsReader";
import { clearNewsFilter } from "./newsView";
import type { Reading } from "./useReading";

function NoStories({ reading: { source, filter, muted } }: { reading: Reading }): ReactNode {
  const { t } = useTranslation();
  if (isFiltered(filter) && muted.length === 0) {
    const action = { label: t("news.showAll"), onPress: clearNewsFilter };
    return <EmptyState icon={SearchOff} title={t("news.noMatch")} action={action} />;
  }
  const reason = source === "saved" ? "noneSaved" : muted.length > 0 ? "allMuted" : "none";
  return (
    <EmptyState
      icon={source === "saved" ? BookmarkBorder : Article}
      title={t(`news.${reason}.title`)}
      body={t(`news.${reason}.body`)}
    />
  );
}

function CaughtUp(): ReactNode {
  const { t } = useTranslation();
  const onPress = (): void => useNewsSettings.setState({ unreadOnly: false });
  return (
    <EmptyState
      icon={DoneAll}
      title={t("news.caughtUp")}
      action={{ kind: "outlined", label: t("news.showEarlier"), onPress }}
    />
  );
}

/** Below the stories: more on its way, a failure, or the end. */
export function NewsEnd({ reading }: { reading: Reading }): ReactNode {
  const { t } = useTranslation();
  const { source, stories, feed, firstPage, news } = reading;
  if (source !== "saved" && !firstPage.data) return <Loaded query={firstPage}>{() => null}</Loaded>;
  // Only the server knows that no new story is left.
  if (source === "unread") return <Loaded query={news.arrivals}>{() => <CaughtUp />}</Loaded>;
  if (source === "feed" && feed.older === "failed") {
    const action = { label: t("common.retry"), onPress: feed.loadOlder };
    return <EmptyState icon={CloudOff} title={t("news.olderFailed")} action={action} />;
  }
  if (source === "feed" && (feed.answer === "pending" || feed.older !== "none")) return <Loading />;
  if (stories.length === 0) return <NoStories reading={reading} />;
  return (
    <AppText size={14} tone="inkSoft" className="px-4 pb-20 pt-2 text-center">
      {source === "feed" && feed.answer === "server" && t("news.end")}
    </AppText>
  );
}
