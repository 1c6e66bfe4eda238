import type { Story } from "@local-courses/core/rules/newsStories";
import Bookmark from "@material-design-icons/svg/filled/bookmark.svg";
import BookmarkBorder from "@material-design-icons/svg/filled/bookmark_border.svg";
import Collapse from "@material-design-icons/svg/filled/expand_less.svg";
import Expand from "@material-design-icons/svg/filled/expand_more.svg";
import Share from "@material-design-icons/svg/filled/share.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Button } from "../../components/controls/Button";
import { AppText, type TextSize } from "../../components/text/AppText";
import { Icon } from "../../components/text/Icon";
import { shareText } from "../../services/share";
import { showToast } from "../../services/toast";
import { useUnfoldedStories } from "../../stores/newsView";
import { SAVED_LIMIT, saveStory, unsaveStory, useSavedStories } from "./newsReader";

interface Props {
  story: Story;
  unfolded: boolean;
  size: TextSize;
}

/** Every card has this row, so a reprint that joins later finds its room already there. */
export function StoryActions({ story, unfolded, size }: Props): ReactNode {
  const { t } = useTranslation();
  const copy = useSavedStories(({ stories }) => stories.find(({ id }) => id === story.id));
  const { headline, url } = story.face;
  const count = story.reprints.length;

  function save(kept: Story): void {
    if (!saveStory(kept)) showToast(t("news.savedFull", { limit: SAVED_LIMIT }));
  }

  function unsave(kept: Story): void {
    unsaveStory(kept.id);
    // The server may no longer have it.
    showToast(t("news.unsaved"), { label: t("news.undo"), run: () => save(kept) });
  }

  return (
    <View className="flex-row items-center justify-end">
      {count > 0 && (
        <Pressable
          role="button"
          aria-expanded={unfolded}
          className="min-h-12 flex-1 flex-row items-center gap-1 rounded-md pl-3 active:bg-pressed"
          onPress={() => useUnfoldedStories.setState({ [story.id]: !unfolded })}
        >
          <AppText size={size} bold className="shrink">
            {t("news.reprints", { count })}
          </AppText>
          <Icon glyph={unfolded ? Collapse : Expand} size={20} />
        </Pressable>
      )}
      <Button
        kind="bare"
        iconOnly
        icon={Share}
        label={`${t("common.share")}: ${headline}`}
        onPress={() => shareText(`${headline}\n${url}`)}
      />
      <Button
        kind="bare"
        iconOnly
        icon={copy ? Bookmark : BookmarkBorder}
        label={`${t(copy ? "news.unsave" : "common.save")}: ${headline}`}
        onPress={() => (copy ? unsave(copy) : save(story))}
      />
    </View>
  );
}
