/**
 * What publishers put around an article's own words: bylines, picture credits, captions, copyright
 * lines, attachment names and the page's buttons. The same words occur in real sentences (기자회견,
 * 중식 제공, an address to write to), so each pattern here matches a whole mark at the start of a
 * sentence, or a whole piece of text that is no sentence. Nothing is cut from within one.
 */
import { FILE_EXTENSION } from "../html/furniture";

const anyOf = (...patterns: string[]): RegExp => new RegExp(patterns.join("|"), "i");

const REPORTER = "[가-힣]{2,4} ?(?:선임|수습|객원|인턴|시민|전문)?(?:기자|특파원)";
const ADDRESS = "[(<[]?[\\w.+-]{1,64}@[\\w.-]{0,64}[)>\\]]?";
const PAPER = "[^\\s=]{0,10}(?:일보|신문|뉴스|타임[즈스]|저널|투데이|방송|경제|매일|데일리|통신)";
const BAR = "[=|｜ㅣ│]";
/** An office that hands out pictures, as opposed to the lunch in 중식 제공. */
const OFFICE = "[가-힣]{2,14}[시군구도청소회단원관서터교사]";
const PICTURE_BY = "(?:사진|자료|그래픽|영상) ?(?:제공|출처|설명)? ?[=|｜]|사진 ?(?:제공|출처) ?:";

const BRACKETED =
  /^(?:- ?)?(?:[[［【]([^\]］】]{1,80})[\]］】]|\(([^)]{1,80})\)|[<〈]([^>〉]{1,80})[>〉])/;
const CREDIT_IN_BRACKETS = anyOf(
  `${REPORTER}(?![가-힣])`,
  `^[^\\d]{1,30}${BAR}`,
  `^${PAPER}$|^끝$`,
  `^(?:관련 ?)?(?:사진|표|그래픽)(?: ?(?:있음|참조|:.*))?$|${PICTURE_BY}`,
  `${OFFICE} ?제공$`,
  "[ⓒ©]|저작권자|무단 ?전재",
);
/** A bracket with a particle after it is a word of the sentence. */
const PARTICLE = /^(?:[은는이가을를의에와과도]|에서|으?로) /;

const OPENING_BYLINE = anyOf(
  `^${REPORTER} ${ADDRESS} `,
  `^[|｜] ?[^|｜]{1,30}기자 ?[|｜]`,
  `^(?:\\S{1,12} ){0,2}${REPORTER} ?(?:${ADDRESS} ?)?${BAR}`,
  `^(?:\\S{1,12} ?${BAR} ?|\\S{1,12}/|${PAPER} )${REPORTER}(?: ${ADDRESS})?(?= |$)`,
);
/** A byline marks where the article starts, also when a subtitle or caption has run into its line. */
const BEFORE_BYLINE = new RegExp(
  `^.{1,100}?(?=[[［【][^\\]］】]{1,30}(?:기자[\\]］】]|[\\]］】] ?${REPORTER} ?=).{20})`,
);
const OPENING_PICTURE_CREDIT = anyOf(
  // A name that ends in a particle has run into the sentence's subject, and stays.
  `^[/*]? ?(?:${PICTURE_BY}) ?(?:(?:\\S+ ){1,2}제공\\.?|\\S+(?<![은는이가])(?= |$))?`,
  `^/ ?(?:\\S+ ){1,2}제공\\.?`,
);
/** With no slash or bracket, only a caption before it tells this from the start of a sentence. */
const BARE_PICTURE_CREDIT = `^(?:[가-힣]{2} )?${OFFICE} 제공\\.?`;
const CREDIT_AFTER_CAPTION = new RegExp(`${BARE_PICTURE_CREDIT} ?`);

const WHOLE_CREDIT = anyOf(
  `^/? ?(?:\\S{1,12} ?[ =/] ?){0,2}${REPORTER}(?: ?${ADDRESS})?\\.?$`,
  `^/? ?(?:[가-힣]{3} ?)?${ADDRESS}$`,
  "^[/*]? ?사진 ?(?:제공|설명)? ?:",
  `${BARE_PICTURE_CREDIT}$`,
  "[ⓒ©]|^copyrights?\\b|all rights reserved|무단 ?(?:전재|복제).{0,40}금지",
);
const PAGE_CONTROL = anyOf(
  FILE_EXTENSION.source,
  "^(?:continue reading|read more|더 ?보기|기사 ?원문|원문 ?보기)",
  "(?:공유|인쇄|복사|스크랩)하기|미리 ?보기|글[자씨] ?(?:크기|키우기)",
);
/** The page itself speaks in sentences too. */
const WIDGET_NOTICE = anyOf(
  "(?:브라우저|자바스크립트|javascript).{0,40}(?:지원하지 않습니다|활성화.{0,12}(?:니다|세요))",
  "^(?:이|본) (?:기사|콘텐츠|저작물)[는은를을의].{0,80}니다",
  "(?:이미지|사진)[를을] (?:클릭|누르).{0,30}니다|글자 ?크기가 변경 ?됩니다",
  "무단 ?(?:전재|복제).{0,40}금[지]?합니다",
);
const CAPTION = anyOf(
  "(?:전경|야경|모습|포스터|홍보물|조감도|자료 ?사진)\\.$",
  "촬영을? ?하고 있다\\.?$",
  "^[▲△][^▲△:]*(?:전경|모습|포스터|고 있다\\.?|제공)$",
);
const KOREAN_SENTENCE = /[다요][.!?]?["”’']?(?: ?\([^)]*\))?[.!?]?$/;

function openingMark(text: string): string | undefined {
  const [bracketed, ...insides] = BRACKETED.exec(text) ?? [];
  const isCredit =
    bracketed &&
    CREDIT_IN_BRACKETS.test(insides.join("").trim()) &&
    !PARTICLE.test(text.slice(bracketed.length));
  return isCredit
    ? bracketed
    : (OPENING_BYLINE.exec(text) ?? OPENING_PICTURE_CREDIT.exec(text))?.[0];
}

export const opensWithCredit = (text: string): boolean => openingMark(text) !== undefined;

const isNotArticleText = (piece: string): boolean =>
  !/\p{L}/u.test(piece) ||
  WIDGET_NOTICE.test(piece) ||
  CAPTION.test(piece) ||
  (!KOREAN_SENTENCE.test(piece) && (WHOLE_CREDIT.test(piece) || PAGE_CONTROL.test(piece)));

const mayBeCaption = (piece: string): boolean =>
  !KOREAN_SENTENCE.test(piece) || /^[▲△]|고 있다\.$/.test(piece);

/** The article's own text among the pieces of one line: its sentences, and any fragment at its end. */
export function withoutCredits(pieces: string[]): string[] {
  const kept: string[] = [];
  for (const [place, piece] of pieces.entries()) {
    const mayFollowCaption = place === 1 && mayBeCaption(pieces[0]!);
    let text = mayFollowCaption ? piece.replace(CREDIT_AFTER_CAPTION, "") : piece;
    if (place === 0) text = text.replace(BEFORE_BYLINE, "");
    for (let mark = openingMark(text); mark; mark = openingMark(text)) {
      text = text.slice(mark.length).replace(/^[\s=]+/, "");
    }
    const credit = piece.slice(0, piece.length - text.length);
    if (mayFollowCaption && /제공|사진 ?[=|｜]/.test(credit)) kept.pop();
    if (!isNotArticleText(text)) kept.push(text);
  }
  return kept;
}
