/**
 * Coming notices: a cut or a closure that a headline announces, for one period that is certain.
 * A wrong date would mislead more than a missing one, so any doubt leaves an ordinary story.
 */
import type { ComingNotice, NewsItem, NewsStory } from "../schemas/news";
import { koreaDay, toIso } from "./koreaTime";
import { disruptionIn } from "./newsTopics";
import { statedPeriods, type Period } from "./statedPeriods";

const CALLED_OFF = /취소|철회|연기|보류|변경|해제|안 한다|않/;
/** The headline is about a disruption, but does not say that one will happen. */
const NOT_ANNOUNCED =
  /\?|없|검토|추진|우려|가능성|논란|요구|촉구|반대|대비|예방|훈련|피해|발생|복구|재개|끝|마치|종료/;
const DOUBTFUL_LEAD = /잠정|미정|검토|매주|매월|매달|격주/;
/** Words that two unrelated notices share. */
const COMMON_WORD = /\d|[시군],?$|^(?:안내|공사|임시|일부|지역|전면|예정|일정|교통|도로|차량)/;

type Article = Pick<NewsItem, "headline" | "summary" | "publishedAt">;

const firstDay = ({ from }: Period): string => koreaDay(from);
const lastDay = ({ until }: Period): string => koreaDay(until - 1);

/** When the disruption that an article announces will be, if that is certain. */
export function announcedPeriod({ headline, summary, ...article }: Article): Period | undefined {
  if (!disruptionIn(headline) || CALLED_OFF.test(headline) || NOT_ANNOUNCED.test(headline)) return;
  if (DOUBTFUL_LEAD.test(`${headline} ${summary}`)) return;
  const publishedAt = Date.parse(article.publishedAt);
  const stated = statedPeriods(`${headline}\n${summary ?? ""}`, publishedAt);
  if (stated.includes("unclear")) return;
  // The day of publication, with no hours, dates the report or something that has happened.
  const periods = stated
    .filter((period) => typeof period === "object")
    .filter((period) => period.hasTime || lastDay(period) > koreaDay(publishedAt));

  // A headline gives the day and the lead its hours. Anything else is two periods.
  const detailed = periods.filter((one) => one.hasTime || firstDay(one) !== lastDay(one));
  const period = detailed.find(({ hasTime }) => hasTime) ?? detailed[0] ?? periods[0];
  if (!period || periods.some((other) => firstDay(other) !== firstDay(period))) return;
  const differs = (other: Period): boolean =>
    other.hasTime
      ? other.from !== period.from || other.until !== period.until
      : lastDay(other) !== lastDay(period);
  if (detailed.some(differs) || (stated.includes("endless") && detailed.length === 0)) return;
  return period.until > publishedAt ? period : undefined;
}

const ownWords = (headline: string): string[] =>
  (headline.match(/[가-힣\d]{2,}/g) ?? []).filter(
    (word) => !COMMON_WORD.test(word) && !disruptionIn(word),
  );

const callsOff = (later: NewsItem, notice: NewsItem): boolean =>
  later.sortKey > notice.sortKey &&
  disruptionIn(later.headline) === disruptionIn(notice.headline) &&
  ownWords(notice.headline).some((word) => later.headline.includes(word));

/** The stories' notices, past ones included, soonest first. One that was called off is left out. */
export function noticesAmong(stories: NewsStory[]): ComingNotice[] {
  const retractions = stories
    .flatMap(({ article, reprints }) => [article, ...reprints])
    .filter(({ headline }) => CALLED_OFF.test(headline));
  return stories
    .flatMap((story) => {
      const period = announcedPeriod(story.article);
      if (!period || retractions.some((later) => callsOff(later, story.article))) return [];
      const { from, until, hasTime } = period;
      return { story, from: toIso(from), until: toIso(until), hasTime };
    })
    .sort((a, b) => a.from.localeCompare(b.from));
}
