import { hasChildren, isTag, isText, type AnyNode, type Element } from "domhandler";

const UNSEEN = /^(script|style|noscript|template|head|select|textarea|iframe|svg)$/;
const BLOCK =
  /^(br|p|div|li|ul|ol|dl|dt|dd|table|caption|tr|th|td|h[1-6]|hr|section|article|header|footer|nav|figure|figcaption|blockquote|address|pre)$/;

/** One line of plain text: NFC, with no control or invisible characters and single spaces. */
export const cleanText = (text: string): string =>
  text
    .replace(/(?!\s)[\p{Cc}\p{Cs}]|[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/gu, "")
    .replace(/\s+/g, " ")
    .trim()
    .normalize("NFC");

export const isUnseen = (element: Element): boolean => UNSEEN.test(element.name);

export const isBlock = (element: Element): boolean => BLOCK.test(element.name);

type Skip = (element: Element) => boolean;

function rawText(node: AnyNode, skip?: Skip): string {
  if (isText(node)) return node.data;
  if (!hasChildren(node) || (isTag(node) && (isUnseen(node) || skip?.(node)))) return "";
  const inner = node.children.map((child) => rawText(child, skip)).join("");
  return isTag(node) && isBlock(node) ? ` ${inner} ` : inner;
}

/** What a reader sees of a node or a cheerio selection, less the elements that `skip` picks. */
export function textOf(nodes: AnyNode | Iterable<AnyNode> | undefined, skip?: Skip): string {
  if (!nodes) return "";
  const list = Symbol.iterator in nodes ? [...nodes] : [nodes];
  return cleanText(list.map((node) => rawText(node, skip)).join(" "));
}
