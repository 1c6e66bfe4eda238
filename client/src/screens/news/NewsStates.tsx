import { isFiltered, type Reading } from "@local-courses/core/rules/newsStories";
import Article from "@material-design-icons/svg/filled/article.svg";
import BookmarkBorder from "@material-design-icons/svg/filled/bookmark_border.svg";
import CloudOff from "@material-design-icons/svg/filled/cloud_off.svg";
import SearchOff from "@material-design-icons/svg/filled/search_off.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "../../components/messages/EmptyState";
import { Loaded, Loading } from "../../components/messages/Loaded";
import { Notice } from "../../components/messages/Notice";
import { AppText } from "../../components/text/AppText";
import { clearNewsFilter } from "../../stores/newsView";
import { SAVED_LIMIT, useNewsSettings, useSavedStories } from "./newsReader";
import type { NewsSource } from "./useNewsFeed";

interface Props {
  source: NewsSource;
  reading: Reading;
}

/** Above the stories: what the list leaves out. */
export function NewsNotes({ source, reading }: Props): ReactNode {
  const { t } = useTranslation();
  const muting = useNewsSettings(({ mutedWords }) => mutedWords.length > 0);
  const savedCount = useSavedStories(({ stories }) => stories.length);
  const note = source.showsSaved
    ? t("news.savedCount", { saved: savedCount, limit: SAVED_LIMIT })
    : muting && t("news.muted.hidden", { count: reading.mutedCount });
  return (
    <View className="gap-1 px-4 pt-1">
      {source.answer === "device" && (
        <Notice
          icon={CloudOff}
          text={t("news.deviceOnly")}
          action={{ label: t("common.retry"), onPress: source.refetch }}
        />
      )}
      {note && (
        <AppText size={14} tone="inkSoft">
          {note}
        </AppText>
      )}
    </View>
  );
}

function NoStories({ source, reading }: Props): ReactNode {
  const { t } = useTranslation();
  if (isFiltered(source.filter)) {
    const action = { label: t("news.showAll"), onPress: clearNewsFilter };
    return <EmptyState icon={SearchOff} title={t("news.noMatch")} action={action} />;
  }
  const reason = source.showsSaved ? "noneSaved" : reading.mutedCount > 0 ? "allMuted" : "none";
  return (
    <EmptyState
      icon={source.showsSaved ? BookmarkBorder : Article}
      title={t(`news.${reason}.title`)}
      body={t(`news.${reason}.body`)}
    />
  );
}

/** Below the stories: more on its way, a failure, or the end. */
export function NewsEnd({ source, reading }: Props): ReactNode {
  const { t } = useTranslation();
  const { feed, showsSaved, answer } = source;
  if (!showsSaved) {
    if (!feed) return <Loaded query={source.whole}>{() => <Loading />}</Loaded>;
    if (source.olderFailed) {
      const action = { label: t("common.retry"), onPress: source.loadOlder };
      return <EmptyState icon={CloudOff} title={t("news.olderFailed")} action={action} />;
    }
    if (answer === "pending" || feed.nextCursor) return <Loading />;
  }
  if (reading.stories.length === 0) return <NoStories source={source} reading={reading} />;
  return (
    <AppText size={14} tone="inkSoft" className="px-4 pb-20 pt-2 text-center">
      {!showsSaved && answer === "server" && t("news.end")}
    </AppText>
  );
}
