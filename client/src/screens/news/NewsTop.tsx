import Close from "@material-design-icons/svg/filled/close.svg";
import Filter from "@material-design-icons/svg/filled/filter_list.svg";
import CloudOff from "@material-design-icons/svg/filled/cloud_off.svg";
import VisibilityOff from "@material-design-icons/svg/filled/visibility_off.svg";
import VolumeUp from "@material-design-icons/svg/filled/volume_up.svg";
import type { NewsStory } from "@local-courses/core/schemas/news";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { LastUpdated } from "../../components/layout/LastUpdated";
import { RowGroup } from "../../components/layout/RowGroup";
import { Sheet } from "../../components/layout/Sheet";
import { Notice } from "../../components/messages/Notice";
import { ListNotices } from "../../components/messages/Notices";
import { AppText } from "../../components/text/AppText";
import { Icon } from "../../components/text/Icon";
import { ComingNotices } from "./ComingNotices";
import { TextAction } from "./NewsMarkers";
import { SAVED_LIMIT, useNewsSettings, useSavedStories } from "./newsReader";
import { ArticleLink } from "./ArticleLink";
import type { Reading } from "./useReading";

/** The count of new stories, which also switches between them and the whole list. */
function UnreadSwitch({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const unreadOnly = useNewsSettings((settings) => settings.unreadOnly);
  const label = count > 0 ? t("news.newCount", { count }) : t("news.nothingNew");
  const tone = unreadOnly ? "onAccent" : count > 0 ? "accent" : "inkSoft";
  return (
    <Pressable
      role="checkbox"
      aria-checked={unreadOnly}
      aria-label={`${label}. ${t("news.view.unreadOnly")}`}
      className="min-h-12 max-w-full justify-center rounded-md active:bg-pressed"
      onPress={() => useNewsSettings.setState({ unreadOnly: !unreadOnly })}
    >
      <View
        className={`flex-row items-center gap-1 rounded-full px-2 py-1 ${unreadOnly ? "bg-accent" : ""}`}
      >
        <AppText size={14} bold tone={tone} className="shrink">
          {unreadOnly && count === 0 ? t("news.view.unreadOnly") : label}
        </AppText>
        <Icon glyph={unreadOnly ? Close : Filter} size={16} tone={tone} />
      </View>
    </Pressable>
  );
}

function MutedStories({ stories }: { stories: NewsStory[] }): ReactNode {
  const { t } = useTranslation();
  const words = useNewsSettings(({ mutedWords }) => mutedWords);
  const [open, setOpen] = useState(false);
  const label = t("news.mutedWords.hidden", { count: stories.length });
  return (
    <View className="items-start px-2">
      <TextAction icon={VisibilityOff} label={label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t("news.mutedWords.hiddenTitle")} onClose={() => setOpen(false)}>
          <RowGroup>
            {stories.map(({ id, article }) => (
              <ArticleLink key={id} article={article} words={words} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </View>
  );
}

function SavedCount(): ReactNode {
  const { t } = useTranslation();
  const saved = useSavedStories(({ stories }) => stories.length);
  return (
    <AppText size={14} tone="inkSoft" className="px-4 py-1">
      {t("news.savedCount", { saved, limit: SAVED_LIMIT })}
    </AppText>
  );
}

interface Props {
  reading: Reading;
  onRefresh(): void;
  onReadAloud(): void;
}

/** Above the stories: what is coming, what is new, and what the list leaves out. */
export function NewsTop({ reading, onRefresh, onReadAloud }: Props): ReactNode {
  const { t } = useTranslation();
  const { source, unread, muted, feed, firstPage } = reading;
  if (source === "saved") return <SavedCount />;
  return (
    <View>
      <View className="gap-1 px-4">
        <ListNotices topic="news" />
        {feed.answer === "device" && (
          <Notice
            icon={CloudOff}
            text={t("news.deviceOnly")}
            action={{ label: t("common.retry"), onPress: onRefresh }}
          />
        )}
      </View>
      <ComingNotices reading={reading} />
      {firstPage.data && (
        <View className="flex-row flex-wrap items-center px-2">
          <UnreadSwitch count={unread.length} />
          <View className="grow items-start">
            {unread.length > 0 && (
              <TextAction icon={VolumeUp} label={t("news.aloud.start")} onPress={onReadAloud} />
            )}
          </View>
          <LastUpdated dataUpdatedAt={firstPage.dataUpdatedAt} onRefresh={onRefresh} />
        </View>
      )}
      {muted.length > 0 && <MutedStories stories={muted} />}
    </View>
  );
}
