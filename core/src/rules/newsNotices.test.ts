import { expect, test } from "vitest";
import { isoAt } from "../testing/courses";
import { newsItem, newsStory } from "../testing/news";
import { koreaClock, koreaDay } from "./koreaTime";
import { announcedPeriod, noticesAmong } from "./newsNotices";

function period(headline, summary = null, published = "2027-01-06 09:00") {
  const found = announcedPeriod({ headline, summary, publishedAt: isoAt(published) });
  if (!found) return undefined;
  const moment = (at) => `${koreaDay(at).slice(5)} ${koreaClock(at)}`;
  if (found.hasTime) return `${moment(found.from)} to ${moment(found.until)}`;
  return `${koreaDay(found.from).slice(5)} to ${koreaDay(found.until - 1).slice(5)}`;
}

test.each([
  ["호수동 8일 단수", null, "01-08 to 01-08"],
  [
    "호수동 단수 안내",
    "▲일시: 2027. 1. 8.(금) 00:00~06:00 ▲장소: 호수동",
    "01-08 00:00 to 01-08 06:00",
  ],
  [
    "호수동 8일 단수",
    "8일 밤 10시부터 다음 날 오전 5시 30분까지 물이 끊긴다고 5일 밝혔다.",
    "01-08 22:00 to 01-09 05:30",
  ],
  [
    "솔빛동 정전 안내",
    "시는 6일 오는 11일 오후 2시부터 4시까지 전기를 끊는다고 했다.",
    "01-11 14:00 to 01-11 16:00",
  ],
  ["솔빛동 정전 안내", "1월 11일 오전 9시부터 3시간 동안이다.", "01-11 09:00 to 01-11 12:00"],
  ["오늘 밤 가람동 단수", "6일 23:00~04:00 작업한다.", "01-06 23:00 to 01-07 04:00"],
  ["물빛길 9일 차량 통제", "9일 2시부터 5시까지 막는다.", "01-09 to 01-09"],
  ["중앙도서관 11~15일 임시휴관", "16일부터 정상 운영한다.", "01-11 to 01-15"],
  ["수영장 휴장", "오는 28일부터 다음 달 3일까지 쉰다.", "01-28 to 02-03"],
  ["수영장 휴장", "12일부터 3일간 쉰다.", "01-12 to 01-14"],
  ["보건소 휴진", "오는 2일 쉰다.", "02-02 to 02-02"],
])("%s, %s is certain", (headline, summary, expected) => {
  expect(period(headline, summary)).toBe(expected);
});

test("a January date that is announced in December is next year's", () => {
  expect(period("도서관 1월 2일(토) 휴관", null, "2026-12-28 09:00")).toBe("01-02 to 01-02");
  expect(period("도서관 오는 2일 휴관", null, "2026-12-28 09:00")).toBe("01-02 to 01-02");
});

test.each([
  ["호수동 단수 안내", "이달 중순에 한다."],
  ["호수동 6일 정전", "200가구가 불편을 겪었다."],
  ["호수동 4일 단수", null],
  ["호수동 단수", "지난 20일 물이 끊겼다."],
  ["호수동 8일(토) 단수", null],
  ["호수동 2월 30일 단수", null],
  ["호수동 8일 단수", "9일 오전 1시부터 5시까지다."],
  ["호수동 8·15일 단수", null],
  ["호수동 단수", "8일 자정부터 오전 6시까지다."],
  ["호수동 8일 단수", "8일 오전 9시부터 10~12시간쯤 걸린다."],
  ["호수동 8일 단수 취소", null],
  ["호수동 8일 단수 없다", null],
  ["도서관 11일부터 휴관", null],
  ["도서관 11일까지 휴관", null],
  ["도서관 11일 휴관", "앞으로 매주 월요일에 쉰다."],
  ["시장 후보 8일 단수 공천", null],
  ["행정전산망 8일 개통", null],
  ["8일 거리 음악회", null],
])("%s, %s stays an ordinary story", (headline, summary) => {
  expect(period(headline, summary)).toBeUndefined();
});

test("notices come soonest first, without one that a later article calls off", () => {
  const moved = { ...newsItem(9, { headline: "노을동 단수 연기" }), saysMore: true };
  const notices = noticesAmong([
    newsStory(5, { headline: "한빛시, 호수동 단수 취소" }),
    newsStory(4, { headline: "한빛시, 호수동 8일 단수" }),
    newsStory(3, { headline: "한빛시, 솔빛동 12일 단수" }),
    newsStory(2, { headline: "호수동 9일 정전" }),
    newsStory(1, { headline: "노을동 10일 단수" }, [moved]),
  ]);
  expect(notices.map(({ story }) => story.id)).toEqual(["story 2", "story 3"]);
});
