import type { SubjectField } from "@local-courses/core/rules/courseTags";
import { plainSpelling } from "./spelling";

/** The first that matches wins, so `영어 그림책` is a language and `그림책 미술` an art. */
const KEYWORDS: [SubjectField, RegExp][] = [
  [
    "language",
    /영어|일본어|중국어|외국어|한국어|(스페인|프랑스|독일|이탈리아|베트남|러시아)어|(?<![가-힣])회화|어학|파닉스|한자|한문|문해 ?교[실육]|한글 ?교실|english|토익/i,
  ],
  [
    "digital",
    /코딩|컴퓨터|스마트 ?(폰|기기)|디지털|인공지능|로봇|드론|유튜브|영상|엑셀|파이썬|스크래치|엔트리|키오스크|메타버스|정보화|미디어|데이터|포토샵|아두이노|태블릿|coding|gpt|(?<![a-z])(ai|it|sw|vr|3d|sns)(?![a-z])/i,
  ],
  ["career", /자격|취업|창업|진로|진학|직업|기능사|지도사|면접|입시|대입|바리스타|양성/],
  ["science", /과학|수학|실험|천문|우주|생태|환경|발명|메이커|자연|곤충|공룡|별자리|science/i],
  [
    "music",
    /음악|악기|피아노|기타 ?(교실|반|연주|초급|입문)|통기타|우쿨렐레|바이올린|플루트|오카리나|하모니카|칼림바|드럼|합창|노래|민요|국악|난타|성악|보컬|밴드|클래식|오페라|뮤지컬|가야금|장구|발성/,
  ],
  [
    "health",
    /건강|요가|필라테스|체조|운동|체육|댄스|발레|무용|수영|농구|축구|탁구|배드민턴|줄넘기|태권도|검도|스포츠|헬스|스트레칭|명상|치매|걷기|줌바|에어로빅|클라이밍|골프/,
  ],
  [
    "arts",
    /미술|그림(?!책)|그리기|드로잉|수채화|유화|민화|소묘|스케치|연필|서예|캘리|공예|도예|도자기|사진|만화|웹툰|일러스트|디자인|연극|인형극|공연|영화|종이접기|클레이|뜨개|자수|예술|아트|(?<![a-z])art(?![a-z])/i,
  ],
  [
    "reading",
    /독서|(?<![산정대])책|동화|글쓰기|논술|(?<!인)문학|작가|낭독|북 ?(클럽|토크|스타트|콘서트)|문해력|에세이|소설|동시|시 ?쓰기|토론|읽기/,
  ],
  [
    "humanities",
    /인문|역사|한국사|세계사|철학|심리|고전|신화|교양|경제|시민|인권|문화유산|박물관|여행/,
  ],
  [
    "living",
    /요리|쿠킹|베이킹|제과|제빵|쿠키|디저트|브런치|반찬|한식|커피|원예|정원|텃밭|플라워|꽃|수납|재테크|부동산|경매|금융|투자|육아|부모|반려|생활|취미|바둑|체스|보드게임|마술|목공/,
  ],
];

export function fieldOf(text?: string): SubjectField | undefined {
  const plain = plainSpelling(text);
  return KEYWORDS.find(([, words]) => words.test(plain))?.[0];
}

/** The title decides, before its bracketed series name and the source's own category. */
export const subjectField = (title: string, category: SubjectField | null): SubjectField =>
  fieldOf(title.replace(/^(\[[^\]]*\] ?)+/, "")) ?? category ?? fieldOf(title) ?? "other";
