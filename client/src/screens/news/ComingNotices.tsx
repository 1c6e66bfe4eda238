import {
  DAY,
  koreaClock,
  koreaDay,
  startOfKoreaDay,
  weekdayOf,
} from "@local-courses/core/rules/koreaTime";
import { isMuted, passesFilter } from "@local-courses/core/rules/newsStories";
import type { ComingNotice } from "@local-courses/core/schemas/news";
import { clockText } from "@local-courses/core/wording/courseWording";
import { useQuery } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { CardRow, edgesAt } from "../../components/layout/CardRow";
import { AppText } from "../../components/text/AppText";
import { SectionTitle } from "../../components/text/Titles";
import { useNow, useToday } from "../../hooks/useNow";
import { noticesQuery } from "../../services/news";
import { nearDay, shortDate, weekdayName } from "@local-courses/core/wording/formats";
import { Highlighted } from "./Highlighted";
import { TextAction } from "./NewsMarkers";
import { openArticle, useNewsSettings } from "./newsReader";
import type { Reading } from "./useReading";

const SHOWN_AT_FIRST = 2;

/** Two lines, such as "Tomorrow" over "01:00–05:00". */
function periodLines(t: TFunction, notice: ComingNotice, today: string): string[] {
  const [start, end] = [Date.parse(notice.from), Date.parse(notice.until)];
  const nameOf = (instant: number): string => {
    const day = koreaDay(instant);
    const weekday = weekdayName(t, weekdayOf(day));
    const inThisMonth = day.slice(0, 7) === today.slice(0, 7);
    const short = t("news.notices.day", { day: Number(day.slice(8)), weekday });
    return nearDay(t, day, today) ?? (inThisMonth ? short : shortDate(t, day));
  };
  const range = (from: string, until: string): string => t("news.notices.range", { from, until });
  const [first, last] = [nameOf(start), nameOf(end - 1)];
  if (!notice.hasTime) return first === last ? [first] : [first, range("", last)];
  const opens = koreaClock(start);
  const closes = clockText(t, end === startOfKoreaDay(end) ? end - 1 : end);
  return end - start < DAY
    ? [first, range(opens, closes)]
    : [`${first} ${opens}`, range("", `${last} ${closes}`)];
}

function useComingNotices({ filter, listedUntil = "" }: Reading): ComingNotice[] {
  const notices = useQuery(noticesQuery).data?.notices;
  const { mutedWords, followedWords } = useNewsSettings();
  const nextEnd = useCallback(
    (now: number) =>
      Math.min(...(notices ?? []).map(({ until }) => Date.parse(until)).filter((end) => end > now)),
    [notices],
  );
  const now = useNow(nextEnd);
  const isFollowed = ({ story }: ComingNotice): number =>
    Number(followedWords.some((search) => passesFilter(story, { search })));
  return (notices ?? [])
    .filter(({ until, story }) => Date.parse(until) > now && story.listedAt <= listedUntil)
    .filter(({ story }) => passesFilter(story, filter) && !isMuted(story, mutedWords))
    .sort((a, b) => isFollowed(b) - isFollowed(a));
}

/** Cuts and closures that are still to come. Those about the reader's words get a place first. */
export function ComingNotices({ reading }: { reading: Reading }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const words = useNewsSettings(({ followedWords }) => followedWords);
  const notices = useComingNotices(reading);
  const [showsAll, setShowsAll] = useState(false);
  if (notices.length === 0) return null;
  const shown = notices
    .slice(0, showsAll ? undefined : SHOWN_AT_FIRST)
    .sort((a, b) => a.from.localeCompare(b.from));
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between pl-4 pr-2">
        <SectionTitle size={16} className="py-1">
          {t("news.notices.title")}
        </SectionTitle>
        {notices.length > shown.length && (
          <TextAction
            label={t("news.notices.more", { count: notices.length - shown.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </View>
      {shown.map((notice, index) => {
        const { id, article } = notice.story;
        const lines = periodLines(t, notice, today);
        return (
          <CardRow key={id} {...edgesAt(index, shown.length)}>
            <Pressable
              testID="coming-notice"
              role="link"
              aria-label={`${lines.join(" ")}, ${article.headline}`}
              className="min-h-12 flex-row flex-wrap items-center gap-x-3 rounded-md px-3 py-1.5 active:bg-pressed"
              onPress={() => openArticle(article)}
            >
              <AppText size={14} bold className="min-w-[5.25rem]">
                {lines.join("\n")}
              </AppText>
              <AppText size={14} className="grow basis-[8rem]">
                <Highlighted text={article.headline} words={words} />
              </AppText>
            </Pressable>
          </CardRow>
        );
      })}
    </View>
  );
}
