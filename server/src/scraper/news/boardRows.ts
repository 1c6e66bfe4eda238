import { isTag, type AnyNode, type Element } from "domhandler";
import { isUnseen, textOf } from "../html/text";
import { classesOf, isFurniture, type BoardLink } from "./boardParts";

/** More links than this make a menu or a whole section, not one story. */
const MOST_LINKS_IN_ROW = 16;
/** How many siblings after its link a row may take, as a `dt` takes its `dd`s. */
const MOST_TRAILING = 6;
const LEAST_UNDATED_ROWS = 3;
const LEAST_UNDATED_HEADLINE = 12;
/** How far above a list its other parts may branch off: pinned rows, a featured card, grid lines. */
const LEVELS_TO_OTHER_PARTS = 3;

export interface Row {
  nodes: AnyNode[];
  /** The link to the story, as opposed to its attachments or category. */
  link: BoardLink;
}

export interface BoardPage {
  url: string;
  linkOf(element: Element): BoardLink | null;
  isDate(node: AnyNode): boolean;
}

/** What a node holds, gathered in one pass from the leaves up. */
interface Contents {
  node: AnyNode;
  best?: { link: BoardLink; weight: number };
  links: number;
  dated: boolean;
  holdsList: boolean;
}

interface WeighedRow extends Row {
  weight: number;
  dated: boolean;
}

interface List {
  parent: Element;
  rows: WeighedRow[];
  shape: string;
}

/** A story's link is the one with the most words, unless that is a file's name. */
export function linkWeight({ element, isAttachment }: BoardLink): number {
  const text = textOf(element);
  const namesFile = /\.(hwpx?|pdf|zip|xlsx?|docx?|jpe?g|png)\b/i.test(text.slice(-20));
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
    votes.set(link.shape, (votes.get(link.shape) ?? 0) + (dated ? 100 : 1));
  const shape = [...votes].sort((a, b) => b[1] - a[1])[0]?.[0];
  if (shape === undefined) return null;
  return { parent, shape, rows: rows.filter(({ link, dated }) => dated || link.shape === shape) };
}

const datedTargets = ({ rows, shape }: List): number =>
  new Set(rows.filter((row) => row.dated && row.link.shape === shape).map((row) => row.link.target))
    .size;

function findLists(root: Element, page: BoardPage): List[] {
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

const parametersOf = (url: string | null): string[] =>
  url
    ? [...new URL(url).searchParams].filter(([, value]) => value).map((pair) => pair.join("="))
    : [];

/** How strongly a list looks like the page's own board; 0 for menus and for error pages' links. */
function boardScore(list: List, pageUrl: string): number {
  const { parent, rows } = list;
  const { link, nodes } = rows[0]!;
  const dated = datedTargets(list);
  const words = rows.reduce((sum, { weight }) => sum + weight, 0) / rows.length;
  const isTable = parent.name === "tbody";
  const hasIds = rows.every((row) =>
    /\d[^/]*\/?$|\/\d+\//.test(row.link.target.replace(/^https?:\/\/[^/]+/, "")),
  );
  const isEntry =
    isTable ||
    (nodes[0] as Element).name === "li" ||
    (nodes.length === 1 && /list/i.test(classesOf(parent)));
  const isHeaded =
    isTable &&
    /제 ?목/.test(
      textOf(parent.prev ?? undefined) +
        textOf(parent.parent?.children.find((child) => isTag(child) && child.name === "thead")),
    );
  const isBoard =
    dated > 1 ||
    (hasIds && (isHeaded || (dated === 1 && isEntry && !link.isAttachment))) ||
    (hasIds &&
      rows.length >= LEAST_UNDATED_ROWS &&
      words > LEAST_UNDATED_HEADLINE &&
      new Set(rows.map((row) => row.link.target)).size === rows.length);
  if (!isBoard) return 0;

  const own = parametersOf(pageUrl);
  const continuesPage =
    parametersOf(link.url).some((pair) => own.includes(pair)) || link.url?.startsWith(pageUrl);
  return (
    (dated + rows.length / 5) * Math.min(words, 20) * (isTable ? 2 : 1) * (continuesPage ? 3 : 1)
  );
}

function ancestorsOf(element: Element): Element[] {
  return element.parent && isTag(element.parent)
    ? [element, ...ancestorsOf(element.parent)]
    : [element];
}

/** Finds the rows of the page's own list of stories, whether it is a table, a list or cards. */
export function findRows(root: Element, page: BoardPage): Row[] {
  const lists = findLists(root, page);
  const scores = lists.map((list) => boardScore(list, page.url));
  const top = scores.reduce((most, score) => Math.max(most, score), 0);
  if (top === 0) return [];
  const main = lists[scores.indexOf(top)]!;

  // Parameters that every row shares name the board, so a list of another board lacks them.
  const boardMarks = main.rows
    .map(({ link }) => parametersOf(link.url))
    .reduce((shared, pairs) => shared.filter((pair) => pairs.includes(pair)))
    .filter((pair) => /^[^=]*(bbs|board|bo_|bid|menu|key|^m)/i.test(pair));
  const near = new Set(ancestorsOf(main.parent).slice(0, LEVELS_TO_OTHER_PARTS + 1));
  const isPart = (list: List): boolean =>
    list.shape === main.shape &&
    ancestorsOf(list.parent)
      .slice(0, LEVELS_TO_OTHER_PARTS + 1)
      .some((above) => near.has(above) && above.name !== "html");
  const taken = new Set(main.rows.map(({ link }) => link.target));
  const rowsOf = (list: List): Row[] =>
    list.rows.filter(({ link, dated }) => {
      const belongs = dated && boardMarks.every((mark) => parametersOf(link.url).includes(mark));
      return belongs && !taken.has(link.target) && taken.add(link.target);
    });
  return lists.flatMap((list) => (list === main ? main.rows : isPart(list) ? rowsOf(list) : []));
}
