import { DAY, HOUR, koreaDay, MINUTE } from "@local-courses/core/rules/koreaTime";
import {
  LOCAL_STORIES,
  PAPER_CLOSING,
  STORIES_FROM_ELSEWHERE,
  type PaperStory,
} from "../content/paperStories";
import { LAKESIDE_STORIES, NOTICES } from "../content/neighbourhood";
import { DISTRICTS, PRESS_CLOSING, PRESS_RELEASES } from "../content/pressReleases";
import { cycle, range, scatter } from "./choice";
import { courseInTheNews } from "./courses";
import { dayNumber, spokenDay, startOfDayNumber } from "./days";

export interface SampleStory {
  /** The number of its day, followed by two digits for its place in the day. */
  id: number;
  publisherId: string;
  publishedAt: number;
  headline: string;
  lead: string;
  closing: string;
}
type Words = Pick<SampleStory, "headline" | "lead" | "closing">;

const DAYS_LISTED = 40;
const IDS_PER_DAY = 100;

/** Fills the placeholders. Stories of one day with the same `variant` share their particulars. */
function written(
  [headline, lead]: PaperStory,
  closing: string,
  day: number,
  variant: number,
): Words {
  const particulars: Record<string, string> = {
    동: cycle(DISTRICTS, day + variant),
    날: spokenDay(koreaDay(startOfDayNumber(day) + (4 + variant) * DAY)),
    수: String(12 + ((day * 7 + variant * 5) % 27)),
  };
  const fill = (text: string): string => text.replace(/\{(.)\}/g, (_, name) => particulars[name]!);
  return { headline: fill(headline), lead: fill(lead), closing };
}

function courseRelease(day: number): Words {
  const { institution, title, audience, capacity, firstDay } = courseInTheNews(day);
  return {
    headline: `${institution.name}, ‘${title}’ 수강생 모집`,
    lead: `한빛시 ${institution.name}이 ‘${title}’ 수강생 ${capacity}명을 모집한다. 대상은 ${audience}이며 첫 수업은 ${spokenDay(firstDay)}이다.`,
    closing: "신청은 도서관 누리집에서 받는다.",
  };
}

function storiesOfDay(day: number): SampleStory[] {
  const [headline, papersHeadline, lead] = cycle(PRESS_RELEASES, day);
  const release = (title: string, variant = 0): Words =>
    written([title, lead], PRESS_CLOSING, day, variant);
  const report = (list: PaperStory[], position: number, variant: number): Words =>
    written(cycle(list, position), PAPER_CLOSING, day, variant);
  const every = (days: number, words: Words): Words | null => (day % days === 0 ? words : null);

  const plan: [publisherId: string, hour: number, Words | null][] = [
    ["daily", 6, report(LOCAL_STORIES, day, 1)],
    ["regional", 7, report(STORIES_FROM_ELSEWHERE, day, 2)],
    ["press", 9, release(headline)],
    ["daily", 11, day % 4 === 3 ? null : release(papersHeadline)],
    ["regional", 13, every(2, release(papersHeadline))],
    ["press", 14, every(2, courseRelease(day))],
    // Nearly the same words about another district, day and number: a different story.
    ["town", 16, every(3, release(papersHeadline, 3))],
    ["town", 19, report(LOCAL_STORIES, day + 8, 4)],
    ["town", 5, report(LAKESIDE_STORIES, day, 0)],
    // Each is announced five days ahead, so that one is always coming.
    ["press", 8, every(4, written(cycle(NOTICES, Math.floor(day / 4)), PRESS_CLOSING, day, 1))],
  ];
  return plan.flatMap(([publisherId, hour, words], place) => {
    const id = day * IDS_PER_DAY + place;
    const publishedAt = startOfDayNumber(day) + hour * HOUR + (scatter(`${id}`) % 60) * MINUTE;
    return words ? { id, publisherId, publishedAt, ...words } : [];
  });
}

function published(publisherId: string, days: number[], now: number): SampleStory[] {
  return days
    .flatMap(storiesOfDay)
    .filter((story) => story.publisherId === publisherId && story.publishedAt <= now)
    .sort((a, b) => a.publishedAt - b.publishedAt);
}

/** What a publisher lists at `now`, newest first. */
export function storiesAt(publisherId: string, now: number): SampleStory[] {
  const today = dayNumber(now);
  return published(publisherId, range(today - DAYS_LISTED, today), now).reverse();
}

/** The city's standing notice, renewed every four weeks. */
export function noticeAt(now: number): SampleStory {
  const day = dayNumber(now) - (dayNumber(now) % 28);
  const publishedAt = startOfDayNumber(day);
  return {
    id: (day + 1) * IDS_PER_DAY - 1,
    publisherId: "press",
    publishedAt,
    headline: `${spokenDay(koreaDay(publishedAt))}부터 4주간 시청 야간 민원실 운영 안내`,
    lead: "한빛시청 민원실이 매주 화요일 저녁 8시까지 문을 연다. 여권 신청과 주민등록 서류 발급을 할 수 있다.",
    closing: "공휴일에는 운영하지 않는다.",
  };
}

/** Any story that the publisher has ever listed. */
export function findStory(
  publisherId: string,
  idText: string | null,
  now: number,
): SampleStory | undefined {
  const day = Math.floor(Number(idText) / IDS_PER_DAY);
  if (!(day >= 0 && day <= dayNumber(now))) return undefined;
  return [...published(publisherId, [day], now), noticeAt(startOfDayNumber(day))].find(
    (story) => story.publisherId === publisherId && String(story.id) === idText,
  );
}
