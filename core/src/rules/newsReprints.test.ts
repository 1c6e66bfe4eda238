import fc from "fast-check";
import { expect, test } from "vitest";
import { HEADLINE_PAIRS } from "../testing/reprintPairs";
import { DAY } from "./koreaTime";
import { storyFolder } from "./newsFolding";
import { saysMore } from "./newsReprints";

function storySizes(...items) {
  const folder = storyFolder();
  items.forEach((item, at) =>
    folder.add({ publisherId: `p${at}`, position: at, summary: null, ...item }),
  );
  return folder.stories().map((story) => story.length);
}

function folds(a, b) {
  expect(storySizes(b, a)).toEqual(storySizes(a, b));
  return storySizes(a, b).length === 1;
}

const BACKGROUND =
  "예정지는 옛 버스 차고지 터로, 주민들은 여러 해 동안 상업 시설을 지어 달라고 요구해 왔다.";
const article = (headline, statement) => ({ headline, summary: `${statement} ${BACKGROUND}` });
const STATEMENT = "한빛시는 새터동에 복합쇼핑몰 유치를 추진한다고 5일 밝혔다.";
const RELEASE = article("한빛시, 복합쇼핑몰 유치 추진", STATEMENT);

test.each([
  ["한빛시 복합쇼핑몰 유치 나선다", STATEMENT],
  ["장 보러 멀리 갈 일 없어질까", STATEMENT],
  ["새터동 차고지 터에 복합쇼핑몰", "한빛시(시장 아무개)가 새터동에 복합쇼핑몰 유치를 추진한다."],
  ["[포토] 복합쇼핑몰 유치 추진", "6일 한빛시에 따르면 시는 새터동에 복합쇼핑몰 유치를 추진한다."],
])("a reprint headed %s joins the release", (headline, statement) => {
  expect(folds(RELEASE, article(headline, statement))).toBe(true);
});

test.each([
  ["한빛시, 복합쇼핑몰 유치 실패", STATEMENT],
  ["한빛시, 복합쇼핑몰 유치 안 한다", STATEMENT],
  ["한빛시 복합쇼핑몰 유치 ‘산 넘어 산길’", STATEMENT],
  ["장보기 원정은 계속된다", "한빛시가 새터동 복합쇼핑몰 유치를 포기했다."],
  ["[사설] 새터동 주민들의 요구", STATEMENT],
  ["새터동 차고지 터는 어디로", "한빛시는 새터동에 복합쇼핑몰을 유치하지 않는다고 밝혔다."],
  ["복합쇼핑몰 유치, 결국 물거품", "한빛시가 새터동에 복합쇼핑몰을 들이려던 계획을 접었다."],
])("%s tells another story than the release", (headline, statement) => {
  expect(folds(RELEASE, article(headline, statement))).toBe(false);
});

test.each([
  ["시내버스 요금 인상", "시내버스 요금 인상 안 한다"],
  ["한빛선 연장 사업 예타 통과", "한빛선 연장 사업 예타 통과 불발"],
  ["한빛시, 복합쇼핑몰 유치 추진", "[사설] 한빛시, 복합쇼핑몰 유치 추진"],
])("with no leads, %s and %s stay apart", (a, b) => {
  expect(folds({ headline: a }, { headline: b })).toBe(false);
});

test.each([
  [
    "subject",
    "{} 요리 교실 수강생 찾아요",
    "한빛시는 {} 대상 요리 교실의 수강생을 찾는다.",
    "아빠",
    "홀몸노인",
  ],
  ["subject", "{}", "한빛시는 {} 교실의 수강생을 찾는다.", "바리스타", "목공예"],
  [
    "audience",
    "한빛시, {} 스마트폰 교육 참여자 모집",
    "한빛시는 {} 스마트폰 교육의 참여자를 모집한다.",
    "",
    "어르신",
  ],
  ["round", "한빛시, {} 주민 설명회 개최", "한빛시는 {} 주민 설명회를 연다.", "", "2차"],
  ["district", "새해맞이 떡국 나눔", "한빛시 {} 주민자치회가 떡국을 나눴다.", "솔내동", "가람동"],
  ["donor", "이웃돕기 성금 기탁", "{} 이웃돕기 성금을 맡겼다.", "푸른상사가", "별빛제과가"],
  ["road", "도로 통제 안내", "한빛시는 공사로 {}를 통제한다.", "강변로", "중앙대로"],
  ["area", "단수 안내", "공사로 물이 끊긴다. ▲장소: {} 일원", "솔내동", "가람동"],
  ["day", "상수도관 공사로 단수", "{} 오전 9시부터 물이 끊긴다.", "8일", "9일"],
  [
    "tense",
    "한빛시, 주민 설명회 개최",
    "한빛시는 주민 설명회를 {}고 밝혔다.",
    "개최한다",
    "개최했다",
  ],
  [
    "tense",
    "한빛시, 주민 설명회 개최",
    "한빛시는 {}.",
    "오는 8일 설명회를 연다",
    "8일 설명회를 가졌다",
  ],
])("one template with another %s makes two stories", (_kind, headline, statement, a, b) => {
  const filled = (word) => article(headline.replace("{}", word), statement.replace("{}", word));
  expect(folds(filled(a), filled(a))).toBe(true);
  expect(folds(filled(a), filled(b))).toBe(false);
});

test("one headline over unrelated leads makes two stories", () => {
  const summary = "시립 수영장이 보수 공사를 마치고 다시 손님을 맞는다. 강습은 다음 주에 시작한다.";
  expect(folds(RELEASE, { ...RELEASE, summary })).toBe(false);
});

test("by headlines alone, makes no false merge and finds two reprints in three", () => {
  const merged = HEADLINE_PAIRS.filter(({ a, b }) => folds(a, b));
  expect(merged.filter(({ same }) => !same)).toEqual([]);
  expect(merged.length / HEADLINE_PAIRS.filter(({ same }) => same).length).toBeGreaterThan(2 / 3);
});

test("keeps apart one publisher's items, distant days, and two days that a vague article fits", () => {
  expect(storySizes(RELEASE, { ...RELEASE, publisherId: "p0" })).toEqual([1, 1]);
  expect(storySizes(RELEASE, { ...RELEASE, position: 5 * DAY })).toEqual([1, 1]);
  const cut = (day) => article("상수도관 공사로 단수", `${day} 새벽에 물이 끊긴다.`);
  expect(storySizes(cut("8일"), cut("곧"), cut("9일")).sort()).toEqual([1, 2]);
});

test.each([
  ["[포토] 한빛시 복합 쇼핑몰 유치 나선다", false],
  ["복합쇼핑몰 유치", false],
  ["한빛시, 새터동에 복합쇼핑몰 유치", true],
  ["한빛시, 복합쇼핑몰 2곳 유치", true],
  ["한빛시, 복합쇼핑몰 유치 안 해", true],
])("whether %s says more than the release's headline: %s", (headline, more) => {
  expect(saysMore(headline, RELEASE.headline)).toBe(more);
});

test("the order of two articles never matters, whatever they hold", () => {
  const unit = fc.constantFrom(
    ..."다|다.|했| |안|1|.|만|일|(|[|오는 |한빛시가 |복합쇼핑몰|🎉".split("|"),
  );
  const text = fc.string({ unit, maxLength: 15, size: "max" });
  fc.assert(
    fc.property(text, text, text, (headline, a, b) => {
      folds(
        { headline: RELEASE.headline, summary: a },
        { headline: RELEASE.headline + headline, summary: b },
      );
    }),
    { seed: 3 },
  );
});
