import { koreaClock } from "@local-courses/core/rules/koreaTime";
import type { CourseFinder } from "@local-courses/core/rules/newsCourseLinks";
import { itemsOf, type Story } from "@local-courses/core/rules/newsStories";
import type { NewsItem } from "@local-courses/core/schemas/news";
import { joinFacts } from "@local-courses/core/wording/formats";
import { useNavigation } from "@react-navigation/native";
import { memo, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Card } from "../../components/layout/Card";
import { AppText } from "../../components/text/AppText";
import { Badge } from "../../components/text/Badge";
import { openInBrowser } from "../../services/browser";
import { useUnfoldedStories } from "../../stores/newsView";
import { markRead, useReadStories } from "./newsReader";
import { StoryActions } from "./StoryActions";
import { StoryLink } from "./StoryLink";

interface Props {
  story: Story;
  /** Just brought in by the pill. */
  isNew: boolean;
  findCourse: CourseFinder;
}

function openArticle({ storyId, url }: NewsItem): void {
  openInBrowser(url);
  markRead(storyId);
}

export const StoryCard = memo(function StoryCard({ story, isNew, findCourse }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const read = useReadStories(({ ids }) => ids.includes(story.id));
  const unfolded = useUnfoldedStories((stories) => stories[story.id] ?? false);
  const course = useMemo(() => itemsOf(story).map(findCourse).find(Boolean), [story, findCourse]);

  const { face } = story;
  const kind = t(`news.kinds.${face.source}`);
  const time = face.hasTime && koreaClock(Date.parse(face.publishedAt));
  const state = read ? t("news.read") : isNew && t("news.new");
  const sentence = [face.headline, state, kind, face.publisher, time, face.summary];

  return (
    <View testID="story-card" className="px-4 pb-3 pt-0.5">
      <Card>
        <Pressable
          role="link"
          aria-label={sentence.filter(Boolean).join(", ")}
          className="rounded-md px-3 pt-3 active:bg-pressed"
          onPress={() => openArticle(face)}
        >
          <View aria-hidden className="gap-1">
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <Badge label={kind} kind={face.source === "cityPress" ? "soon" : "open"} />
              <AppText size={14} tone="inkSoft">
                {joinFacts(face.publisher, time)}
              </AppText>
              {state && <Badge label={state} kind={read ? "plain" : "urgent"} />}
            </View>
            <AppText testID="story-headline" size={18} bold={!read}>
              {face.headline}
            </AppText>
            {face.summary ? <AppText tone="inkSoft">{face.summary}</AppText> : null}
          </View>
        </Pressable>
        <StoryActions story={story} unfolded={unfolded} size={14} />
        {unfolded &&
          story.reprints.map((item) => (
            <StoryLink
              key={item.id}
              role="link"
              caption={item.publisher}
              title={item.headline}
              onPress={() => openArticle(item)}
            />
          ))}
        {course && (
          <StoryLink
            role="button"
            caption={t("news.namedCourse")}
            title={course.title}
            onPress={() => navigate("CourseDetail", { id: course.id })}
          />
        )}
      </Card>
    </View>
  );
});
