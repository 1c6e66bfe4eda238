/**
 * A summary is the publisher's own opening, in whole sentences. Each line is split into sentences,
 * what is not the article's text is dropped (see `credits.ts`) along with any subtitles on top, and
 * sentences are then taken until the summary is long enough. A line such as "▲일시: 8일" counts as one.
 */
import { foldText } from "@local-courses/core/rules/searchText";
import { opensWithCredit, withoutCredits } from "./credits";
import { shorten } from "./articleText";

const TARGET_LENGTH = 200;
/** A sentence may run this far before it is cut in the middle. */
const LONGEST = 260;
/** Whole sentences this short are not worth losing the text that follows them. */
const SHORTEST = 30;
const TEXT_READ = 1200;
const LONGEST_SUBTITLE = 70;

const BULLET = /^(?:[□■○●◇◆▶❍ㅇ*=-] |[□■○●❍])/;
const FACT_LINE =
  /^(?:[▲△▷▶□■○●◇◆❍ㅇ※*·•-] ?)?(?!사진)[가-힣 ]{2,9}[:：]|^[▲△▷▶□■○●❍] ?(?:[가-힣]{2} ?)?(?:일시|기간|시간|장소|지역|구간|대상|내용|문의) /;
const SENTENCE_GAP =
  /(?<=[다요][.!?]["”’']?)(?![.!?"”’')]|[라고며는] |라[고며는]) ?|(?<=[가-힣)][.!?]["”’']?)(?: |(?=[/[(<]))|(?<=[a-z%]{3}[.!?]["”’']?) /;
export const SENTENCE_END = /(?<!\.)[.!?]["”’')]?$|[가-힣]다$/;
/** A line that ends in a particle is a sentence wrapped by hand, not a subtitle. */
const RUNS_ON = /[은는이가을를의에로고며서와과,]$/;
const TRAILING_NOTE = /^\([^)]*\)$/;

/** Drops a repeat of the headline, unless the first sentence goes on from it. */
function withoutHeadline(line: string, headline: string): string {
  if (line.length < headline.length + 10 && foldText(line) === foldText(headline)) return "";
  if (!line.startsWith(`${headline} `)) return line;
  const rest = line.slice(headline.length + 1);
  const startsAfresh =
    rest.startsWith("- ") ||
    (headline.length >= 10 && rest.startsWith(headline.split(/[ ,]/)[0]!)) ||
    opensWithCredit(rest);
  return startsAfresh ? rest.replace(/^(- .{5,120}? - ?)*/, "") : line;
}

const piecesOf = (line: string): string[] =>
  withoutCredits(line.split(SENTENCE_GAP)).map((piece) =>
    FACT_LINE.test(piece) ? piece : piece.replace(BULLET, ""),
  );

const isSubtitle = (piece: string): boolean =>
  piece.length <= LONGEST_SUBTITLE &&
  /[가-힣]/.test(piece) &&
  !/\.["”’')]?$|[가-힣]다$/.test(piece) &&
  !RUNS_ON.test(piece) &&
  !FACT_LINE.test(piece);

const isInQuotation = (text: string): boolean =>
  text.lastIndexOf("“") > text.lastIndexOf("”") || text.split('"').length % 2 === 0;

function opening(pieces: string[]): string {
  let [kept, text] = ["", ""];
  for (const piece of pieces) {
    text = `${text} ${piece}`.trim();
    const isFact = FACT_LINE.test(piece) && !/(…|\.\.)$/.test(piece);
    if (text.length > (isFact || kept.length < TARGET_LENGTH / 2 ? LONGEST : TARGET_LENGTH)) break;
    const isWhole = isFact || SENTENCE_END.test(piece) || TRAILING_NOTE.test(piece);
    if (isWhole && !isInQuotation(text)) kept = text;
  }
  return kept.length >= SHORTEST ? kept : shorten(text, TARGET_LENGTH);
}

/** The publisher's own opening sentences, or null where the lines hold nothing but the headline. */
export function summarise(lines: string[], headline: string): string | null {
  const pieces: string[] = [];
  let length = 0;
  for (const line of lines) {
    if (length > TEXT_READ) break;
    for (const piece of piecesOf(withoutHeadline(line.slice(0, TEXT_READ), headline))) {
      pieces.push(piece);
      length += piece.length;
    }
  }
  const first = pieces.findIndex((piece) => !isSubtitle(piece));
  return opening(pieces.slice(Math.max(first, 0))) || null;
}
