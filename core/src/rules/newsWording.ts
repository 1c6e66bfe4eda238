/** What folding needs to know of Korean news wording: its word tables, names and figures. */

const anyOf = (words: string): string => words.trim().split(/\s+/).join("|");

/** Marks that a desk puts around a headline: [포토], [한빛소식], (종합). */
const DESK_MARK =
  /^\s*[[【][^\]】]{0,8}(소식|뉴스|24시|포토|속보|단독|종합|영상|자료)[\]】]|\((종합|석간|조간|상보|\d보)\)/g;
const OPINION_MARK = new RegExp(
  `[[【<(][^\\]】>)]{0,10}(${anyOf("사설 칼럼 기고 투고 수첩 논단 시론 논평 기자의 오피니언")})`,
);

/** Words that editors swap freely. One that is missing here costs a fold, and never hides a story. */
const FILLER = new RegExp(
  `^(${anyOf(`
    개최 운영 실시 추진 시행 진행 전개 가동 돌입 착수 시작 개시 마련 체결 본격 본격화 적극 안내 사업 행사 연중
    연다 열어 열려 열린다 열었다 나서 나선다 나섰다 펼쳐 펼친다 가져 갖는다 선보여 선보인다
    오는 올해 내년 위한 위해 맞아 앞두고 대상 및 등 첫 문 제 쾌거 영예 기대 눈길 호응 인기 앞장 총력 박차
  `)})$`,
);

const SYNONYMS = Object.entries({
  모집: "접수 신청 공모",
  성료: "마무리 마쳐 마쳤다 폐막 성황 성황리",
  확대: "늘린다 늘려 넓힌다",
  지원: "지급 준다 쏜다",
  조성: "신설 설치 구축 만든다 생긴다",
  선정: "선발 뽑는다 뽑혀",
  수상: "표창 받아 받았다",
  당부: "강조",
}).map(([word, others]) => [word, ...others.split(" ")]);
const SYNONYMS_OF = new Map(SYNONYMS.flatMap((group) => group.map((word) => [word, group])));

/** Negation, and the commonest words for a plan that changed or is disputed. */
const TURN = new RegExp(
  `(?<![가-힣])(안|못)(?= |[한했해된돼됐하])|않|${anyOf(`
    취소 연기 연장 중단 중지 재개 해제 철회 무산 보류 폐지 변경 정정 재공고 실패 불발 부결 탈락 백지화 번복
    논란 반발 반대 비판 의혹 부실 촉구 차질 지연 해명 반박
  `)}`,
  "g",
);

/** Names of one kind stand in for each other in releases that are written from one template. */
const NAME_KINDS = [
  /(?<![가-힣])[가-힣]{2,3}(?<![도임상당동표전게제실개일즉역감무다고])(?:시|군)(?=[은는이가의와과에 ,(]|보건|의회|청)/g,
  /(?<![가-힣])[가-힣]{2,3}\d?(?<![활운행노아공이자감합변작출가충하되으려다])[동읍](?![가-힣]{2})/g,
  new RegExp(`[가-힣]{2,}(?:${anyOf("도서관 복지관 수련관 학교 재단 경찰서 소방서 병원")})`, "g"),
  /[가-힣]{2,5}[로길](?=[를을가와] |에서| 일[원대]| 구간)/g,
  /[월화수목금토일]요일/g,
  /[상하]반기/g,
];

const ENDING =
  /(?<=..)(하세요|합니다|한다|했다|된다|됐다|하면|에게|에서|으로|까지|부터|사업|[은는을를에서로와과])$/;
const NUMBER =
  /((?:\d+(?:\.\d+)?[십백천만억조]*(?:(?<=[만억조]) (?=\d+[천만억]))?)+)여? ?(개소|[년월일시차기회명곳원%](?![가-힣]{2})|(?<! )[가-힣]|)/g;
const MAGNITUDE: Record<string, number> = { 십: 10, 백: 100, 천: 1e3, 만: 1e4, 억: 1e8, 조: 1e12 };
/** The day on which someone spoke, which differs from paper to paper. */
const DAY_OF_REPORT = /\d{1,2}일 (?=밝혔|전했|알렸|말했|(?:\S+ ){0,2}\S+에 따르면)/g;

export const plainText = (text: string): string =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(DESK_MARK, " ")
    .replace(/(?<=\d),(?=\d{3})/g, "");

export const lettersOf = (plain: string): string => plain.replace(/[^\p{L}\p{N}]+/gu, "");

export const isOpinion = (plainHeadline: string): boolean => OPINION_MARK.test(plainHeadline);

export const turnsIn = (plain: string): string[] => plain.match(TURN) ?? [];

/** The towns, districts, institutions, roads, weekdays and half-years that a text names, kind by kind. */
export const namesIn = (plain: string): string[][] =>
  NAME_KINDS.map((kind) => plain.match(kind) ?? []);

export const synonymsOf = (word: string): string[] => SYNONYMS_OF.get(word) ?? [];

/** The words that carry a headline, without their endings. */
export const contentWords = (plain: string): string[] =>
  (plain.replace(NUMBER, " ").match(/\p{L}+/gu) ?? []).flatMap((word) => {
    const stem = word.replace(ENDING, "");
    return FILLER.test(word) || FILLER.test(stem) || stem.length < 2 ? [] : stem;
  });

/** The lead's first sentence, which holds the news, less a closing "…고 밝혔다". */
export const firstStatement = (plainLead: string): string =>
  plainLead
    .replace(/다\..*/s, "다")
    .replace(/(?<=[다라])["”]?고 (\S+ )?(밝혔|전했|알렸|말했)(습니)?다$/, "");

/** Whom a sentence is about: its words with a subject's particle. */
export const subjectsIn = (sentence: string): string[] =>
  sentence.match(/[\p{L}\d]{3,}(?<![하되있없가오리이기주받않])(?=(\([^)]*\))?[은는이가] )/gu) ?? [];

/** Korean marks the past with ㅆ under the verb's last syllable: 열었다, 개최됐다. */
export const isInPastTense = (statement: string): boolean =>
  /[가-힣](?<![있겠])다$/.test(statement) && statement.at(-2)!.normalize("NFD").endsWith("\u11bb");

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

export interface Figure {
  value: number;
  unit: string;
}

export const figuresIn = (plain: string): Figure[] =>
  [...plain.replace(DAY_OF_REPORT, "").matchAll(NUMBER)].map(([, written, unit]) => ({
    value: valueOf(written!),
    unit: unit === "개소" ? "곳" : unit!,
  }));
