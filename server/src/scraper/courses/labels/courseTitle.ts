import type { CheerioAPI } from "cheerio";
import { isTag, type Element } from "domhandler";
import { isStateBadge } from "../../fields/state";
import { cleanText, textOf } from "../../html/text";
import { labelOf } from "./labels";

const TITLE_CLASS = /(^|[\s_-])(tit|title|subject|subj|sbj|name)($|[\s_-])|[a-z](Tit|Title|Name)\b/;
/** Classes such as `small_tit` and `lib_name` mark the line beside the title. */
const BYLINE_CLASS = /small|sub(?!j)|cate|lib|org|place|teacher/i;
const DECORATION_CLASS = /(^|[\s_-])(blind|sr-only|hidden|ico|icon|badge|new)($|[\s_-])/i;
const BUTTON_TEXT =
  /^((상세|자세히|더|내용)(보기|정보)?|보기|.{0,4}바로가기|.{0,6}다운로드|.{0,3}계획서|첨부(파일)?|more|)$/i;

const isButtonText = (text: string): boolean => BUTTON_TEXT.test(text.replace(/[^\p{L}\d]/gu, ""));

function pictureText({ name, attribs, children }: Element): string {
  if (name === "img") return cleanText(attribs.alt ?? "");
  return children.filter(isTag).map(pictureText).find(Boolean) ?? "";
}

/** An element's text without the badges and hidden labels inside it. */
export function titleText(element: Element): string {
  const title = textOf(element, (child) => {
    if (child === element) return false;
    const text = textOf(child);
    const decorates = DECORATION_CLASS.test(child.attribs.class ?? "") && text.length < 10;
    const isMark = /^(new|n|hot)$/i.test(text) || labelOf(text) === "title";
    return decorates || isStateBadge(text) || (isMark && child.name !== "a");
  });
  return title || pictureText(element);
}

function isTitle(element: Element): boolean {
  const text = titleText(element);
  const holdsFacts = /(기간|대상|접수|일시|정원) ?[:：]|(접수|신청|교육|모집) ?기간.{0,3}\d/.test(
    text,
  );
  const label = labelOf(text);
  const isLabel = label !== undefined && !(label === "title" && element.name === "a");
  const hasWords = textOf(element) !== "";
  return hasWords && !isButtonText(text) && !isStateBadge(text) && !isLabel && !holdsFacts;
}

const isMarkedTitle = ({ name, attribs }: Element): boolean =>
  /^h[2-6]$/.test(name) || TITLE_CLASS.test(attribs.class ?? "");

/** The element of a card or cell that holds its title, by the surest sign that it has. */
export function titleElement($: CheerioAPI, item: Element): Element | undefined {
  const inside = $(item).find("*").toArray();
  const signs = [
    (element: Element) => isMarkedTitle(element) && !BYLINE_CLASS.test(element.attribs.class ?? ""),
    isMarkedTitle,
    ({ name }: Element) => name === "a",
    ({ name }: Element) => /^(strong|b|dt|caption)$/.test(name),
  ];
  for (const sign of signs) {
    const found = inside.find((element) => sign(element) && isTitle(element));
    // A link leaves out what stands beside it, such as the branch's name.
    if (found) return $(found).find("a").toArray().find(isTitle) ?? found;
  }
  return undefined;
}
