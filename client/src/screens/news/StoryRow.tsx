import { koreaClock } from "@local-courses/core/rules/koreaTime";
import { matchesSearch } from "@local-courses/core/rules/newsSearch";
import type { Course } from "@local-courses/core/schemas/course";
import type { NewsStory } from "@local-courses/core/schemas/news";
import More from "@material-design-icons/svg/filled/more_horiz.svg";
import { useNavigation } from "@react-navigation/native";
import { memo, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { CardRow, type CardEdges } from "../../components/layout/CardRow";
import { AppText } from "../../components/text/AppText";
import { Icon } from "../../components/text/Icon";
import { joinFacts } from "@local-courses/core/wording/formats";
import { Highlighted } from "./Highlighted";
import { openArticle, useNewsSettings, useReadStories, useSavedStories } from "./newsReader";
import { ArticleLink } from "./ArticleLink";

const SUMMARY_LINES = 3;
const FOOT_BUTTON =
  "min-w-12 max-w-full items-center justify-end rounded-md px-1 pb-2 pt-5 active:bg-pressed";

interface Props extends CardEdges {
  story: NewsStory;
  isNew: boolean;
  /** The words that the list was narrowed to. */
  search: string;
  findCourse(story: NewsStory): Course | undefined;
  onMore(story: NewsStory): void;
}

export const StoryRow = memo(function StoryRow(props: Props): ReactNode {
  const { story, search, findCourse, onMore, first, last } = props;
  const { article, reprints } = story;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { layout, followedWords } = useNewsSettings();
  const read = useReadStories(({ ids }) => ids.includes(story.id));
  const saved = useSavedStories(({ stories }) => stories.some(({ id }) => id === story.id));
  const course = useMemo(() => findCourse(story), [story, findCourse]);

  // A story that was found shows why: its whole summary, or the reprint that holds the words.
  const words = [search, ...followedWords];
  const foundBelow = !matchesSearch({ ...article, summary: null }, search);
  const foundIn = matchesSearch(article, search)
    ? article
    : reprints.find((reprint) => matchesSearch(reprint, search));
  const otherHeadlines = reprints.filter((reprint) => reprint.saysMore || reprint === foundIn);
  const withSummaries = layout === "summaries";
  const summary = withSummaries || foundBelow ? article.summary : null;

  const isNew = props.isNew && !read;
  const facts = [
    article.publisher,
    article.hasTime && koreaClock(Date.parse(article.publishedAt)),
    reprints.length > 0 && t("news.reprints", { count: reprints.length }),
    read && t("news.read"),
    saved && t("news.saved"),
  ];
  const sentence = [article.headline, isNew && t("news.new"), ...facts, summary];

  return (
    <CardRow testID="story-card" first={first} last={last}>
      <Pressable
        role="link"
        aria-label={sentence.filter(Boolean).join(", ")}
        className="rounded-md px-3 pb-[28px] pt-2 active:bg-pressed"
        onPress={() => openArticle(article)}
      >
        <View aria-hidden className="flex-row gap-1.5">
          {isNew && (
            <View className="mt-[0.45rem] h-2.5 w-2.5 rounded-full border border-onBadge bg-accent" />
          )}
          <AppText
            testID="story-headline"
            bold={withSummaries ? !read : isNew}
            className="min-w-0 flex-1"
          >
            <Highlighted text={article.headline} words={words} />
          </AppText>
        </View>
        {summary ? (
          <AppText
            aria-hidden
            size={14}
            numberOfLines={foundBelow ? undefined : SUMMARY_LINES}
            className="py-0.5"
          >
            <Highlighted text={summary} words={words} />
          </AppText>
        ) : null}
      </Pressable>
      {/* Laid over the link's foot, so that buttons a thumb high add no height to the story. */}
      <View pointerEvents="box-none" className="-mt-12 flex-row flex-wrap justify-end pl-3">
        <View aria-hidden pointerEvents="none" className="grow basis-[6rem] pb-2 pt-5">
          <AppText size={14} tone="inkSoft">
            {joinFacts(...facts)}
          </AppText>
        </View>
        {course && (
          <Pressable
            role="button"
            aria-label={`${t("news.namedCourse")}: ${course.title}`}
            className={FOOT_BUTTON}
            onPress={() => navigate("CourseDetail", { id: course.id })}
          >
            <AppText size={14} bold className="underline">
              {t("news.namedCourse")}
            </AppText>
          </Pressable>
        )}
        <Pressable
          role="button"
          aria-label={`${t("news.more")}: ${article.headline}`}
          className={FOOT_BUTTON}
          onPress={() => onMore(story)}
        >
          <Icon glyph={More} size={20} tone="inkSoft" />
        </Pressable>
      </View>
      {otherHeadlines.map((reprint) => (
        <ArticleLink key={reprint.id} article={reprint} words={words} />
      ))}
    </CardRow>
  );
});
