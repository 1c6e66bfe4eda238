const wordList = (words: string): string => words.trim().split(/\s+/).join("|");

/** Marks that a desk puts around a headline: [포토], [한빛소식], (종합). */
const DESK_MARK =
  /^\s*[[【][^\]】]{0,8}(소식|뉴스|24시|포토|속보|단독|종합|영상|자료)[\]】]|\((종합|석간|조간|\d보)\)/g;

/** Words that editors swap freely, since they say only that something is being done. */
const FILLER = new RegExp(
  `^(${wordList(`
    개최 운영 실시 추진 시행 진행 전개 가동 돌입 착수 시작 마련 체결 본격 적극 안내 사업 행사 연중
    연다 열어 열려 열린다 열었다 나서 나선다 나섰다 펼쳐 펼친다 가져 갖는다 선보여 선보인다
    오는 올해 내년 위한 위해 맞아 앞두고 대상 및 등 첫 문 제 쾌거 영예 기대 눈길 호응 성황리
  `)})$`,
);

const SYNONYMS = Object.entries({
  모집: "접수 신청 공모",
  성료: "마무리 마쳐 마쳤다 폐막",
  확대: "늘린다 늘려 넓힌다",
  지원: "지급 준다 쏜다",
  조성: "신설 설치 구축 만든다 생긴다",
  선정: "선발 뽑는다 뽑혀",
}).flatMap(([word, others]) => others.split(" ").map((other) => [other, word] as const));
const PLAIN_WORD = new Map(SYNONYMS);

/** Words that make another story of a headline even when they are its only addition. */
const TELLING = new RegExp(
  [
    // A district or an institution.
    "^[가-힣]{2,3}(?<![활운행노아공이자감하되으려다])(동|읍|면)$|^[가-힣]{1,3}(?<![가연요촉복])구$",
    `.(${wordList("도서관 복지관 수련관 센터 학교 의회 재단 공사 경찰서 소방서 보건소")})$`,
    // A turn of events.
    `^(${wordList(`
      취소 연기 연장 중단 중지 재개 해제 철회 무산 보류 폐지 변경 정정 추가 재공고 결과 성료 마감
      논란 반발 반대 비판 의혹 부실 촉구 지적 차질 지연 적발 사고 해명 반박
    `)})$`,
    // Whom or when it is for.
    `^(${wordList("어르신 노인 청년 청소년 어린이 아동 여성 장애인 외국인 상반기 하반기")})$|요일$`,
  ].join("|"),
);

const ENDING =
  /(?<=..)(하세요|합니다|한다|했다|된다|됐다|하면|에게|에서|으로|까지|부터|[은는을를에서로와과])$/;
const NUMBER =
  /((?:\d+(?:\.\d+)?[십백천만억조]*(?:(?<=[만억조]) (?=\d+[천만억]))?)+) ?(개소|[년월일시차기회명곳원%](?![가-힣]{2})|(?<! )[가-힣]{1,2}(?![가-힣]))?/g;
const MAGNITUDE: Record<string, number> = { 십: 10, 백: 100, 천: 1e3, 만: 1e4, 억: 1e8, 조: 1e12 };

/** The value of `3000`, `3천` or `1조 200억`. */
function valueOf(written: string): number {
  let total = 0;
  let group = 0;
  for (const [, digits, marks = ""] of written.matchAll(/([\d.]+)(\D*)/g)) {
    group += Number(digits) * (MAGNITUDE[/[십백천]/.exec(marks)?.[0] ?? ""] ?? 1);
    const large = MAGNITUDE[/[만억조]/.exec(marks)?.[0] ?? ""];
    if (large) [total, group] = [total + group * large, 0];
  }
  return total + group;
}

export interface Wording {
  /** The words that carry the story, without their endings. */
  words: string[];
  figures: { value: number; unit: string }[];
}

export const plainText = (text: string): string =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(DESK_MARK, " ")
    .replace(/(?<=\d),(?=\d{3})/g, "");

export const lettersOf = (plain: string): string => plain.replace(/[^\p{L}\p{N}]+/gu, "");

export const isTelling = (word: string): boolean => TELLING.test(word);

export function wordingOf(plain: string): Wording {
  const figures: Wording["figures"] = [];
  const rest = plain.replace(NUMBER, (_all, written: string, unit = "") => {
    figures.push({ value: valueOf(written), unit });
    // A numbered district stays one word: 솔내2동 reads as 솔내동 and a 2.
    return unit === "동" ? unit : " ";
  });
  const words = (rest.match(/\p{L}+/gu) ?? []).flatMap((word) => {
    const stem = isTelling(word) ? word : word.replace(ENDING, "");
    if (FILLER.test(word) || FILLER.test(stem)) return [];
    return PLAIN_WORD.get(word) ?? PLAIN_WORD.get(stem) ?? stem;
  });
  return { words, figures };
}
