import { hasChildren, isTag, isText, type AnyNode, type Element } from "domhandler";
import { decodeHTMLStrict } from "entities";
import { parseDocument } from "htmlparser2";
import { cleanText, isBlock, isUnseen } from "../html/text";

const HEADLINE_LIMIT = 300;
/** A lead is at the start, so the rest of a long description is never parsed. */
const MARKUP_READ = 30_000;
const DEPTH_READ = 100;

const TAG_NAMES =
  "a|abbr|article|audio|b|big|blockquote|br|button|caption|center|cite|code|col|colgroup|dd|del|div|dl|dt|em|embed|figcaption|figure|font|h[1-6]|hr|i|iframe|img|input|ins|li|link|mark|meta|noscript|o:p|object|ol|p|path|picture|pre|s|script|section|small|source|span|strike|strong|style|sub|sup|svg|table|tbody|td|th|thead|time|tr|tt|u|ul|video|wbr";
/** What follows the `<` of real markup. In `<눈보다 귀>` or `<A Day>`, the bracket is text. */
const TAG_BODY = `/?(?:${TAG_NAMES})(?:\\s*/?>|\\s[^<>=]{1,200}=)|!--`;
const MARKUP = new RegExp(`<(?:${TAG_BODY})`, "i");
const TEXT_BRACKET = new RegExp(`<(?!${TAG_BODY})`, "gi");
const CAPTION = /caption|photo|credit/i;
const NEW_BADGE = /^[[(](new|새 ?글)[\])] ?| ?[[(](new|새 ?글)[\])]$/i;
const BARE_NEW_BADGE = /(?<=[가-힣].*) (NEW|새글)$/;

/** Feeds encode entities twice or even three times over. */
const decodeEntities = (text: string): string =>
  text.includes("&") ? decodeHTMLStrict(decodeHTMLStrict(text)) : text;

export function isCaption({ name, attribs }: Element): boolean {
  return name === "figure" || name === "figcaption" || CAPTION.test(attribs.class ?? "");
}

/** The visible text, one entry for each paragraph or line. */
export function linesOf(nodes: AnyNode[], skip: (element: Element) => boolean): string[] {
  const read = (node: AnyNode, depth: number): string => {
    if (isText(node)) return node.data;
    if (!hasChildren(node) || depth > DEPTH_READ) return "";
    if (isTag(node) && (isUnseen(node) || skip(node))) return "";
    const inner = node.children.map((child) => read(child, depth + 1)).join("");
    return isTag(node) && isBlock(node) ? `\n${inner}\n` : inner;
  };
  return splitLines(nodes.map((node) => read(node, 0)).join(""));
}

const splitLines = (text: string): string[] =>
  decodeEntities(text).split("\n").map(cleanText).filter(Boolean);

const parseMarkup = (markup: string): AnyNode[] =>
  parseDocument(markup.replace(TEXT_BRACKET, "&lt;")).children;

/** The lines of a description, which may be text, markup, or markup that was escaped once more. */
export function descriptionLines(description: string): string[] {
  const start = description.slice(0, MARKUP_READ);
  const markup = MARKUP.test(start) ? start : decodeEntities(start);
  return MARKUP.test(markup) ? linesOf(parseMarkup(markup), isCaption) : splitLines(markup);
}

export function shorten(text: string, limit: number): string {
  if (text.length <= limit) return text;
  const space = text.lastIndexOf(" ", limit - 1);
  return `${cleanText(text.slice(0, space > limit / 2 ? space : limit - 1))}…`;
}

/** A headline as plain text, without formatting or a "NEW" badge. */
export function cleanHeadline(written: string): string {
  const text = decodeEntities(written.slice(0, 10 * HEADLINE_LIMIT));
  // A tag that is never closed is being talked about, not used.
  const isFormatted = /<\/(a|b|i|u|p|em|strong|span|font|su[bp])>|<(br|img)\b/i.test(text);
  const plain = isFormatted ? linesOf(parseMarkup(text), () => false).join(" ") : cleanText(text);
  return shorten(plain, HEADLINE_LIMIT).replace(NEW_BADGE, "").replace(BARE_NEW_BADGE, "");
}
