/**
 * The two ready chips. A headline names its topic, and a lead counts only where it says outright
 * that people are sought. An opinion, or a report of an outcome, is in neither.
 */
import type { NewsText } from "./newsSearch";

export const NEWS_TOPICS = ["living", "recruiting"] as const;
export type NewsTopic = (typeof NEWS_TOPICS)[number];

const OPINION = /^\[[^\]]*(?:사설|칼럼|논단|수첩|기고|투고)/;
const OUTCOME =
  /선정|수상|표창|성료|성황|열렸|결과|완료|경쟁률|몰려|합격자|당선|시상|적발|비리|의혹|논란/;

const SEEKS_PEOPLE = /모집|공모(?![가주])|공채|채용|구인|(?:참[가여]|수강) ?(?:신청|접수)|찾습니다/;
const LEAD_SEEKS_PEOPLE = /(?:모집|공모|채용)(?:한다|합니다|하고 있|할 예정|에 나[선섰]| 중이)/;

const DISRUPTIONS = {
  water:
    /(?<![가-힣])(?:임시|일시|긴급|계획)?단수(?! ?(?:공천|추천|후보))|(?:수돗물|급수|상수도) ?(?:공급 ?)?(?:일시 ?)?중단/,
  power:
    /(?<![가-힣])(?:임시|일시|긴급|계획)?(?:정전|단전)(?! ?(?:협정|선언|\d+주년))|(?:전기|전력|가스|난방|온수) ?공급 ?(?:일시 ?)?중단/,
  road: /(?:교통|차량|도로|통행|차로|차도|구간|터널|대교|[가-힣]{2}[로교길] ).{0,24}(?:통제|차단|폐쇄)|통행 ?(?:금지|제한)|운행 ?(?:일시 ?)?중단|운휴/,
  closing: /휴관|휴장|휴무|휴진|휴원|임시 ?휴업|(?:운영|업무|발급|서비스) ?(?:일시 ?|임시 ?)?중단/,
};
type Disruption = keyof typeof DISRUPTIONS;

export const disruptionIn = (headline: string): Disruption | undefined =>
  (Object.keys(DISRUPTIONS) as Disruption[]).find((kind) => DISRUPTIONS[kind].test(headline));

const EVERYDAY_MATTERS = [
  /(?:버스|노선|열차|지하철|주차장).*(?:신설|개편|변경|조정|증차|감차|우회|운행|개방|운영|연다)/,
  /(?:쓰레기|폐기물|재활용|폐가전|종량제).*(?:수거|배출|봉투)/,
  /접종|검진|심야 ?약국|문 ?여는 (?:병|의원|약국)|(?:비상|야간|휴일) ?진료/,
  /주의보|경보|한파|폭염|제설|대설|쉼터|주의 ?(?:당부|하세요)/,
  /납부|[가-힣]세 (?:연납|신고|부과)|요금.*(?:인상|인하|감면)|과태료/,
  /(?:지원금?|수당|바우처|장려금|급여|[가-힣]비).*(?:신청|접수|지급)/,
  /(?:지역화폐|상품권).*(?:할인|싸게)|\d만 ?원 (?:지원|지급)/,
  /민원실|무인 ?민원|안내(?![가-힣])|하세요/,
];

const TESTS: Record<NewsTopic, (story: NewsText) => boolean> = {
  recruiting: ({ headline, summary }) =>
    SEEKS_PEOPLE.test(headline) || LEAD_SEEKS_PEOPLE.test(summary ?? ""),
  living: ({ headline }) =>
    disruptionIn(headline) !== undefined ||
    (!SEEKS_PEOPLE.test(headline) && EVERYDAY_MATTERS.some((matter) => matter.test(headline))),
};

export const isAbout = (story: NewsText, topic: NewsTopic): boolean =>
  TESTS[topic](story) && !OUTCOME.test(story.headline) && !OPINION.test(story.headline);
