import { articlesOf } from "@local-courses/core/rules/newsStories";
import type { NewsStory } from "@local-courses/core/schemas/news";
import Bookmark from "@material-design-icons/svg/filled/bookmark.svg";
import BookmarkBorder from "@material-design-icons/svg/filled/bookmark_border.svg";
import Share from "@material-design-icons/svg/filled/share.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { RowGroup } from "../../components/layout/RowGroup";
import { Sheet } from "../../components/layout/Sheet";
import { AppText } from "../../components/text/AppText";
import { shareText } from "../../services/share";
import { showToast } from "../../services/toast";
import { SAVED_LIMIT, saveStory, unsaveStory, useSavedStories } from "./newsReader";
import { ArticleLink } from "./ArticleLink";

/** A story's whole summary, every publisher's article, and what can be done with it. */
export function StorySheet({ story, onClose }: { story: NewsStory; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const copy = useSavedStories(({ stories }) => stories.find(({ id }) => id === story.id));
  const { headline, summary, url } = story.article;

  function save(kept: NewsStory): void {
    if (!saveStory(kept)) showToast(t("news.savedFull", { limit: SAVED_LIMIT }));
  }

  function toggleSaved(): void {
    onClose();
    if (!copy) return save(story);
    unsaveStory(copy.id);
    // The server may no longer have it.
    showToast(t("news.unsaved"), { label: t("news.undo"), run: () => save(copy) });
  }

  async function share(): Promise<void> {
    // An iPhone presents its share sheet from this one, which must stay until that is done.
    await shareText(`${headline}\n${url}`);
    onClose();
  }

  return (
    <Sheet title={t("news.more")} onClose={onClose}>
      <View className="gap-1">
        <AppText size={18} bold>
          {headline}
        </AppText>
        {summary ? <AppText>{summary}</AppText> : null}
      </View>
      <RowGroup>
        {articlesOf(story).map((article) => (
          <ArticleLink key={article.id} article={article} />
        ))}
      </RowGroup>
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="outlined"
          className="grow"
          icon={copy ? Bookmark : BookmarkBorder}
          label={t(copy ? "news.unsave" : "common.save")}
          onPress={toggleSaved}
        />
        <Button
          kind="outlined"
          className="grow"
          icon={Share}
          label={t("common.share")}
          onPress={share}
        />
      </View>
    </Sheet>
  );
}
