import { expect, test } from "vitest";
import { summarise } from "./summary";

const HEADLINE = "가람동 마을 사진전 출품작 접수";
const LEAD = "가람동 주민자치회가 골목 풍경을 담은 사진을 이달 20일까지 받는다.";
const MORE = "뽑힌 작품은 봄에 주민센터 복도에 걸린다.";
const summaryOf = (text) => summarise(text.split("\n"), HEADLINE);

test.each([
  `${LEAD} 신청서는 photo@garam.example 로 보내면 된다.`,
  `${LEAD} 참가비는 5천원(중식 제공)이다.`,
  `${LEAD} (중식 제공)`,
  `${LEAD} 출품 부문은 사진: 골목, 영상: 사람으로 나뉜다.`,
  `${LEAD} 서식은 신청서.hwp 파일을 쓰면 된다.`,
  `${LEAD} 초.중.고 학생은 1.5배의 가점을 받는다.`,
  `${LEAD} 작품의 무단 전재는 금지된다.`,
  `${LEAD} 시민 기자 다섯 명이 심사한다.`,
  `${HEADLINE} 기간이 일주일 늘어난다. ${MORE}`,
  `[골목 사진관] 강좌 수강생도 낼 수 있다. ${MORE}`,
  `<가람뉴스>는 주민이 만드는 소식지다. ${MORE}`,
  `${LEAD} 전시장소 제공 업체도 함께 찾는다.`,
  `사진 제공 동의서도 함께 내야 한다. ${MORE}`,
  `${LEAD} 회장은 “골목이 주인공이다. 누구나 환영한다”고 말했다.`,
  "배수관 공사로 가람동 일부 지역의 수돗물 공급이 잠시 끊긴다.\n▲일시: 1월 9일 01시~05시\n▲장소: 가람동 3통",
  "▲일시 1월 9일 새벽\n▲장소 가람동 3통\n시는 쓸 물을 미리 받아 두라고 당부했다.",
  `${LEAD}\n○ 문의: photo@garam.example`,
])("keeps every word of %j", (text) => {
  expect(summaryOf(text)).toBe(text.replaceAll("\n", " "));
});

test.each([
  `［가람신문 아무개 기자］${LEAD} ${MORE}`,
  `[가람경제(한빛)=아무개기자] ${LEAD} ${MORE}`,
  `가람투데이 아무개 기자 = ${LEAD} ${MORE}`,
  `골목을 주제로 [가람신문 아무개 기자] ${LEAD} ${MORE}`,
  `아무개 기자 desk@paper.example ${LEAD} ${MORE} (끝)`,
  `한빛=아무개 기자 ${LEAD} ${MORE}`,
  `${HEADLINE} ${LEAD} ${MORE}`,
  `${HEADLINE}\n- 골목을 주제로 -\n${LEAD} ${MORE}`,
  `▲ 주민들이 지난해 전시를 둘러보고 있다. 한빛시 제공 ${LEAD} ${MORE}`,
  `지난해 대상 수상작./사진=한빛시 ${LEAD} ${MORE}`,
  `${LEAD}<사진> ${MORE}`,
  `${LEAD}\n사진=가람동 주민자치회 제공\n${MORE}`,
  `${LEAD}\n출품 안내문.pdf (120KB) 내려받기\n${MORE}`,
  `이 브라우저는 동영상 재생을 지원하지 않습니다.\n${LEAD} ${MORE}`,
  `${LEAD} ${MORE} /아무개 기자 desk@paper.example`,
  `${LEAD} ${MORE}\nⓒ 가람신문. 무단 전재 및 재배포 금지.`,
])("keeps only the article's sentences of %j", (text) => {
  expect(summaryOf(text)).toBe(`${LEAD} ${MORE}`);
});

test("never ends inside a quotation", () => {
  expect(summaryOf(`${LEAD} 회장은 “${`${MORE} `.repeat(12)}”라고 말했다.`)).toBe(LEAD);
});
