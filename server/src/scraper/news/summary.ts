import { foldText } from "@local-courses/core/rules/searchText";
import { shorten } from "./storyText";

const TARGET_LENGTH = 200;
/** A sentence may run this far before it is cut in the middle. */
const LONGEST = 260;
/** Whole sentences this short are not worth losing the text that follows them. */
const SHORTEST = 30;
const TEXT_READ = 1200;

const REPORTER = "[가-힣]{2,4} ?(?:선임|수습|객원|인턴|시민|전문)?(?:기자|특파원)(?![가-힣])";
const CREDITS = new RegExp(
  [
    // [한빛일보], [한빛=한빛일보], (사진 제공=한빛시), 【한빛일보 ○○○ 기자】, <저작권자 ⓒ 한빛일보>
    "^[[(【][^\\])】]{1,20}[=|｜][^\\])】]{1,30}[\\])】]",
    "[[(【<][^[(【<\\])】>]{0,40}(?:(?:기자|특파원|제공) ?|(?:사진 ?(?:제공)? ?[=:]|저작권자|[ⓒ©])[^\\])】>]{0,80})[\\])】>]",
    "^[[(【][^\\])】]{1,12}(?:일보|신문|뉴스|타임즈|타임스|저널|투데이|방송)[\\])】]",
    "^[|｜][^|｜]{1,30}기자 ?[|｜]",
    "(?:저작권자 ?[ⓒ©(]|Copyrights? ?(?:[ⓒ©]|\\(c\\)|\\d{4})|[ⓒ©]).{0,80}?(?:금지\\.?|reserved\\.?|$)",
    "무단 ?(?:전재|복제).{0,30}?금지\\.?",
    "[/*]? ?사진 ?(?:제공|설명)? ?[=:] ?(?:[^.]{0,80}\\.?$|\\S+(?: 제공)?)",
    "(?:(?<=\\.) |/ ?)[가-힣]{2,12} 제공\\.?(?= |$)",
  ].join("|"),
  "gi",
);
const EMAIL = /[(<[]?(?<![\w.+-])[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+[)>\]]?/g;
const BYLINE = new RegExp(
  `^ ?(?:\\S{1,10} )?${REPORTER} ?[=|｜]|(?:^|(?<=[.”"]) ?|/ ?)(?:\\S{1,10} ?[=/] ?|\\S{1,8}(?:일보|신문|뉴스) )?${REPORTER} *$`,
  "g",
);
const NOT_PROSE =
  /^[▲△▷]|촬영을? ?하고 있다\.?$|^(continue reading|read more|더 ?보기|기사 ?원문|원문 ?보기)/i;
const BULLET = /^(?:[□■○●◇◆▶❍ㅇ*=-] |[□■○●❍])/;
const SENTENCE_GAP =
  /(?<=[가-힣][.!?]["”’']?)(?![.!?"”’')]|[라고며는]) ?|(?<=[a-z)%]{3}[.!?]["”’']?) /;
export const SENTENCE_END = /(?<!\.)[.!?]["”’')]?$|[가-힣]다$/;
/** A line that ends in a particle is a sentence wrapped by hand, not a subtitle. */
const RUNS_ON = /[은는이가을를의에로고며서와과,]$/;

function withoutCredits(line: string): string {
  const text = line.includes("@") ? line.replace(EMAIL, "") : line;
  return text.replace(CREDITS, "").replace(BYLINE, "").replace(/ {2,}/g, " ").trim();
}

/** Many leads open by repeating the headline, which is dropped unless it starts a sentence. */
function withoutHeadline(line: string, headline: string): string {
  if (line.length < headline.length + 10 && foldText(line) === foldText(headline)) return "";
  const repeats = headline.length >= 10 && line.startsWith(headline);
  const rest = line.slice(headline.length);
  return repeats && /^[ -]/.test(rest) ? rest.replace(/^ ?(- .{5,120}? - ?)*/, "") : line;
}

const isSubtitle = (line: string): boolean =>
  line.length <= 70 &&
  /[가-힣]/.test(line) &&
  !/다\.|[가-힣]다$/.test(line) &&
  !RUNS_ON.test(line) &&
  !line.endsWith(".");

function cutAtSentence(text: string): string {
  if (text.length <= TARGET_LENGTH && SENTENCE_END.test(text)) return text;
  let kept = "";
  for (const sentence of text.split(SENTENCE_GAP)) {
    const longer = `${kept} ${sentence}`.trim();
    const limit = kept.length < TARGET_LENGTH / 2 ? LONGEST : TARGET_LENGTH;
    if (!SENTENCE_END.test(sentence) || longer.length > limit) break;
    kept = longer;
  }
  return kept.length >= SHORTEST ? kept : shorten(text, TARGET_LENGTH);
}

/** The publisher's own opening sentences, or null where the lines hold nothing but the headline. */
export function summarise(lines: string[], headline: string): string | null {
  const prose: string[] = [];
  let length = 0;
  for (const line of lines) {
    if (length > TEXT_READ) break;
    const text = withoutHeadline(withoutCredits(line.slice(0, TEXT_READ)), headline);
    if (!/\p{L}/u.test(text) || NOT_PROSE.test(text)) continue;
    prose.push(text.replace(BULLET, ""));
    length += text.length;
  }
  const lead = prose.findIndex((line) => !isSubtitle(line));
  return cutAtSentence(prose.slice(Math.max(lead, 0)).join(" ")) || null;
}
