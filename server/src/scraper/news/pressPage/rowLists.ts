import { isTag, type AnyNode, type Element } from "domhandler";
import { isUnseen, textOf } from "../../html/text";
import { FILE_EXTENSION, isFurniture } from "../../html/furniture";
import type { RowLink } from "./pageParts";

/** More links than this make a menu or a whole section, not one article. */
const MOST_LINKS_IN_ROW = 16;
/** How many siblings after its link a row may take, as a `dt` takes its `dd`s. */
const MOST_TRAILING = 6;
/** Rows vote on the shape of a list's links, and undated ones only settle a tie. */
const DATED_VOTE = 100;

export interface Row {
  nodes: AnyNode[];
  /** The link to the article, as opposed to its attachments or category. */
  link: RowLink;
}

export interface PageReader {
  url: string;
  linkOf(element: Element): RowLink | null;
  isDate(node: AnyNode): boolean;
}

/** What a node holds, gathered in one pass from the leaves up. */
interface Contents {
  node: AnyNode;
  best?: { link: RowLink; weight: number };
  links: number;
  dated: boolean;
  holdsList: boolean;
}

interface WeighedRow extends Row {
  weight: number;
  dated: boolean;
}

export interface List {
  parent: Element;
  rows: WeighedRow[];
  shape: string;
}

/** An article's link is the one with the most words, unless that is a file's name. */
export function linkWeight({ element, isAttachment }: RowLink): number {
  const text = textOf(element);
  const namesFile = FILE_EXTENSION.test(text.slice(-20));
  return (1 + Math.min(text.length, 40)) / (isAttachment || namesFile ? 50 : 1);
}

/** Splits siblings into rows: each link starts one, and takes the linkless siblings beside it. */
function rowsAmong(siblings: Contents[]): WeighedRow[] {
  const linked = siblings.filter(({ best }) => best);
  const datesComeFirst =
    !linked.some(({ dated }) => dated) &&
    siblings.findLastIndex(({ dated }) => dated) < siblings.indexOf(linked.at(-1)!);
  const rows: WeighedRow[] = [];
  let open: WeighedRow | undefined;
  for (const { node, best, links, dated, holdsList } of datesComeFirst
    ? siblings.toReversed()
    : siblings) {
    if (holdsList || links > MOST_LINKS_IN_ROW) open = undefined;
    else if (best && best.link.target !== open?.link.target) {
      rows.push((open = { ...best, nodes: [node], dated }));
    } else if (open && open.nodes.length <= MOST_TRAILING) {
      open.nodes.push(node);
      open.dated ||= dated;
      open.weight = Math.max(open.weight, best?.weight ?? 0);
    }
  }
  return datesComeFirst ? rows.reverse() : rows;
}

function listIn(parent: Element, siblings: Contents[]): List | null {
  const rows = rowsAmong(siblings).filter(({ weight }) => weight >= 1);
  const votes = new Map<string, number>();
  for (const { link, dated } of rows)
    votes.set(link.shape, (votes.get(link.shape) ?? 0) + (dated ? DATED_VOTE : 1));
  const shape = [...votes].sort((a, b) => b[1] - a[1])[0]?.[0];
  if (shape === undefined) return null;
  return { parent, shape, rows: rows.filter(({ link, dated }) => dated || link.shape === shape) };
}

export const datedTargets = ({ rows, shape }: List): number =>
  new Set(rows.filter((row) => row.dated && row.link.shape === shape).map((row) => row.link.target))
    .size;

/** Every run of sibling rows with links, menus included. */
export function findLists(root: Element, page: PageReader): List[] {
  const lists: List[] = [];
  const visit = (node: AnyNode, inFurniture: boolean): Contents => {
    const contents: Contents = { node, links: 0, dated: page.isDate(node), holdsList: false };
    if (!isTag(node) || isUnseen(node)) return contents;
    const aside = inFurniture || isFurniture(node);
    const children = node.children
      .filter((child) => isTag(child) || textOf(child) !== "")
      .map((child) => visit(child, aside));
    const link = page.linkOf(node);
    if (link) Object.assign(contents, { links: 1, best: { link, weight: linkWeight(link) } });
    for (const { best, links, dated, holdsList } of children) {
      if (best && best.weight > (contents.best?.weight ?? 0)) contents.best = best;
      contents.links += links;
      contents.dated ||= dated;
      contents.holdsList ||= holdsList;
    }
    const list = contents.best && node.name !== "tr" ? listIn(node, children) : null;
    if (list && !aside) lists.push(list);
    if (list && (datedTargets(list) > 1 || (aside && contents.links > 3)))
      contents.holdsList ||= list.rows.length > 1 && list.rows.some((row) => row.dated);
    return contents;
  };
  visit(root, false);
  return lists;
}
