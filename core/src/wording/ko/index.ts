import type { en } from "../en";
import { courses, myCourses } from "./courses";

const dates = {
  weekdays: "일 월 화 수 목 금 토",
  months: "1월 2월 3월 4월 5월 6월 7월 8월 9월 10월 11월 12월",
  monthDay: "{{month}} {{day}}일",
  withWeekday: "{{date}}({{weekday}})",
  withYear: "{{year}}년 {{date}}",
  today: "오늘",
  tomorrow: "내일",
  yesterday: "어제",
  midnight: "밤 12시",
};

export const ko: typeof en = {
  dates,
  courses,
  myCourses,
  common: {
    back: "뒤로",
    lastUpdated: "{{time}} 업데이트",
    sample: "예시",
    sampleData: "예시 데이터예요. 실제 도시가 아니에요.",
    staleSources: "일부 출처의 정보가 최신이 아닐 수 있어요",
    andMore: "{{names}} 외 {{count}}곳",
    see: "보기",
    won: "{{amount}}원",
  },
  shell: {
    appName: "우리 동네 강좌",
    preview: "{{city}} 강좌를 한곳에 모아, 이번 주에 마감하는 것부터 보여 드려요.",
    tabs: { Courses: "강좌", News: "소식", Market: "장터", More: "더보기" },
    lastRead: "{{time}} 확인",
  },
  market: {
    productTitle: "상품 정보",
    until: "{{date}}까지 예약",
    ended: "예약 마감",
    endedNotice: "예약 판매가 끝난 상품이에요.",
    soldOut: "품절",
    soldOutNotice: "준비한 수량이 모두 팔렸어요.",
    region: "생산지",
    deadline: "주문 마감",
    deliveryDate: "배송 예정일",
    stock: "남은 수량",
    left: "{{stock}}개 남음",
    deliveryOrPickup: "배송 또는 직접 수령",
    deliveryOnly: "배송만 가능",
  },
  cart: {
    add: "장바구니 담기",
    method: "받는 방법",
    feeRule: "배송비 {{fee}}, {{from}} 이상 무료",
  },
};
