import type { Published } from "@local-courses/core/rules/newsOrder";
import { classesOf } from "../../html/furniture";
import { isTag, isText, type AnyNode, type Element } from "domhandler";
import { cleanText, isBlock, textOf } from "../../html/text";
import { dateOf, within } from "./pageParts";
import type { PageReader, Row } from "./rowLists";
import { cleanHeadline, linesOf } from "../articleText";

const BADGE_WORD =
  /^[[(]?(new|n|hot|새 ?글|새로운 ?글|신규|공지|제목|파일 ?(있음|첨부)|첨부 ?파일( ?있음)?|새 ?창.{0,6}|(자세히|상세|더) ?보기|바로 ?가기|more)[\])]?$|^[[(]\d{1,3}[\])]$/i;
const BADGE_CLASS =
  /(?<![a-z])(new(?!s)|ico|badge|label|blind|hidden|hide|skip|sr[-_]only|sound_only|cnt)|cate/i;
const LONGEST_BADGE = 14;
const HEADLINE_CLASS = /tit|subj|sbj|headline/i;
const FORMATTING = /^(b|strong|em|i|u|font|mark)$/;
const POSTED = /등록|작성|게시일|보도일|배포/;
const SHORTEST_HEADLINE = 8;
const SHORTEST_DESCRIPTION = 20;

function isBadge(element: Element): boolean {
  const text = textOf(element);
  return (
    BADGE_WORD.test(text) || (text.length <= LONGEST_BADGE && BADGE_CLASS.test(classesOf(element)))
  );
}

const wordsOf = (node: AnyNode): string =>
  textOf(node, (inner) => inner !== node && isBadge(inner));

const isMarkedHeadline = (element: Element): boolean =>
  /^h[1-6]$/.test(element.name) || HEADLINE_CLASS.test(element.attribs.class ?? "");

/** The element that a run of text belongs to, above any bold or italics within it. */
function holderOf(text: AnyNode, limit: AnyNode[]): AnyNode {
  let holder = text;
  while (
    !limit.includes(holder) &&
    holder.parent &&
    (isText(holder) || FORMATTING.test((holder as Element).name))
  ) {
    holder = holder.parent;
  }
  return holder;
}

/** Within a link that wraps a whole card or row, the part that is the headline. */
function headlinePart(scope: AnyNode[], page: PageReader): AnyNode | undefined {
  const inside = within(scope, (node) => !scope.includes(node) && isTag(node) && isBadge(node));
  const hasWords = (node: AnyNode): boolean =>
    /\p{L}/u.test(wordsOf(node)) && !BADGE_WORD.test(wordsOf(node));
  const marked = inside
    .filter(isTag)
    .find((element) => !scope.includes(element) && isMarkedHeadline(element) && hasWords(element));
  if (marked) return headlinePart([marked], page);

  const texts = inside.filter((node) => isText(node) && hasWords(node));
  const isCard =
    scope.length > 1 ||
    (texts.length > 1 &&
      inside.some(
        (node) => isTag(node) && !scope.includes(node) && node.name !== "br" && isBlock(node),
      )) ||
    inside.some(
      (node) =>
        page.isDate(node) &&
        textOf(node).replace(/[^\p{L}]/gu, "").length <= 5 &&
        !scope.includes(node) &&
        texts.some((text) => text !== node),
    );
  if (!isCard) return scope[0];
  const undated = texts.filter((node) => !page.isDate(node) || textOf(node).length > 24);
  const first =
    undated.find(
      (node) => textOf(node).length >= SHORTEST_HEADLINE && textOf(node).includes(" "),
    ) ?? undated[0];
  return first && (scope.includes(first.parent!) ? first : first.parent!);
}

export function findHeadline({ nodes, link }: Row, page: PageReader): AnyNode | undefined {
  const links = within(nodes)
    .filter(isTag)
    .filter((element) => page.linkOf(element)?.target === link.target)
    .filter((element) => wordsOf(element) !== "" && !BADGE_WORD.test(wordsOf(element)));
  const marked = links.find((element) =>
    [element, element.parent as Element].some(isMarkedHeadline),
  );
  const chosen = marked ?? links[0];
  return headlinePart(chosen ? [chosen] : nodes, page);
}

/** The headline's text; where the list cut it short, the whole of it from the link's tooltip. */
export function headlineText(part: AnyNode | undefined, { link }: Row): string {
  const shown = part ? wordsOf(part) : "";
  const picture = within([link.element])
    .filter(isTag)
    .find(({ name }) => name === "img");
  const tooltip = cleanText(link.element.attribs.title ?? picture?.attribs.alt ?? "").replace(
    / ?(에 대한 글 ?내용|자세히|상세|게시글|내용) ?보기\.?$/,
    "",
  );
  const stem = shown.replace(/ ?(\.{2,3}|…)$/, "");
  const isCutShort = stem !== shown && tooltip.length > stem.length && tooltip.startsWith(stem);
  return cleanHeadline(isCutShort || !shown ? tooltip : shown);
}

/** The day of posting: of the dates that stand alone, the one labelled so, or else one written in full. */
export function findDate(rest: AnyNode[], now: number): Published | null {
  const dates = rest.flatMap((node) => {
    const date = dateOf(node, now);
    if (!date) return [];
    const around = textOf(holderOf(node, []));
    const isLabelled = around.length < 40 && POSTED.test(around);
    const isAlone = textOf(node).replace(/[^\p{L}]/gu, "").length <= 6;
    const isFull = /\d+\D+\d+\D+\d+/.test(textOf(node));
    return { date, trust: 4 * Number(isAlone) + 2 * Number(isLabelled) + Number(isFull) };
  });
  return dates.sort((a, b) => b.trust - a.trust)[0]?.date ?? null;
}

/** The row's teaser: its longest run of prose outside the headline. */
export function findDescription(
  rest: AnyNode[],
  row: Row,
  headline: AnyNode | undefined,
  page: PageReader,
): string[] {
  const longest = rest
    .filter(isText)
    .map((node) => ({ node, text: textOf(node) }))
    .filter(({ text }) => text.length >= SHORTEST_DESCRIPTION && text.split(" ").length > 3)
    .filter(
      ({ node, text }) =>
        !page.isDate(node) &&
        !/\.\w{3,4}\b.{0,20}$|\d ?~ ?\d{4}/.test(text.length < 80 ? text : ""),
    )
    .sort((a, b) => b.text.length - a.text.length)[0];
  if (!longest) return [];
  const holder = holderOf(longest.node, row.nodes);
  return linesOf(
    [holder],
    (element) =>
      element !== holder && (element === headline || isBadge(element) || page.isDate(element)),
  );
}
