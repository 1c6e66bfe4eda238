import { expect, test } from "vitest";
import { isAbout, NEWS_TOPICS } from "./newsTopics";

test.each([
  ["호수동 8일 새벽 단수", null, ["living"]],
  ["마을버스 7번 노선 변경", null, ["living"]],
  ["설 연휴 재활용품 배출 쉬어 갑니다", null, ["living"]],
  ["자동차세 연납하면 깎아 준다", null, ["living"]],
  ["독감 접종 도우미 모집", null, ["recruiting"]],
  ["골목 사진 공모전 연다", null, ["recruiting"]],
  ["우리 동네를 가꿔 볼까요", "주민자치회가 정원사 열 명을 모집한다.", ["recruiting"]],
  ["도시재생 공모 사업에 선정", null, []],
  ["[사설] 마을버스 노선 개편, 서두를 일 아니다", null, []],
  ["유소년 축구단 준우승", "지난봄 모집한 선수들이 뛰었다.", []],
  ["시의회 의장에 단수 후보", null, []],
])("%s", (headline, summary, topics) => {
  expect(NEWS_TOPICS.filter((topic) => isAbout({ headline, summary }, topic))).toEqual(topics);
});
