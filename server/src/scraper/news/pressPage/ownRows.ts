import { isTag, type Element } from "domhandler";
import { ancestorsOf } from "../../html/ancestors";
import { classesOf } from "../../html/furniture";
import { textOf } from "../../html/text";
import { datedTargets, findLists, type PageReader, type List, type Row } from "./rowLists";

const LEAST_UNDATED_ROWS = 3;
const LEAST_UNDATED_HEADLINE = 12;
/** How far above a list its other parts may branch off: pinned rows, a featured card, grid lines. */
const LEVELS_TO_OTHER_PARTS = 3;

const WEIGHTS = {
  /** Against 1 for a row with a date. */
  anyRow: 0.2,
  /** Headlines are longer than a calendar's or an archive's labels, up to this many letters. */
  longestHeadline: 20,
  table: 2,
  /** Its links keep the page's own address or parameters, as another list's do not. */
  continuesPage: 3,
};

const parametersOf = (url: string | null): string[] =>
  url
    ? [...new URL(url).searchParams].filter(([, value]) => value).map((pair) => pair.join("="))
    : [];

/** How strongly a list looks like the page's own press list; 0 for menus and for error pages' links. */
function ownListScore(list: List, pageUrl: string): number {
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
  const listsArticles =
    dated > 1 ||
    (hasIds && (isHeaded || (dated === 1 && isEntry && !link.isAttachment))) ||
    (hasIds &&
      rows.length >= LEAST_UNDATED_ROWS &&
      words > LEAST_UNDATED_HEADLINE &&
      new Set(rows.map((row) => row.link.target)).size === rows.length);
  if (!listsArticles) return 0;

  const own = parametersOf(pageUrl);
  const continuesPage =
    parametersOf(link.url).some((pair) => own.includes(pair)) || link.url?.startsWith(pageUrl);
  return (
    (dated + rows.length * WEIGHTS.anyRow) *
    Math.min(words, WEIGHTS.longestHeadline) *
    (isTable ? WEIGHTS.table : 1) *
    (continuesPage ? WEIGHTS.continuesPage : 1)
  );
}

const surroundingsOf = ({ parent }: List): Element[] => [
  parent,
  ...ancestorsOf(parent).slice(0, LEVELS_TO_OTHER_PARTS),
];

/** Finds the rows of the page's own list of articles, whether it is a table, a list or cards. */
export function findRows(root: Element, page: PageReader): Row[] {
  const lists = findLists(root, page);
  const scores = lists.map((list) => ownListScore(list, page.url));
  const top = scores.reduce((most, score) => Math.max(most, score), 0);
  if (top === 0) return [];
  const main = lists[scores.indexOf(top)]!;

  // Parameters that every row shares name the press list, so a list of another press list lacks them.
  const listMarks = main.rows
    .map(({ link }) => parametersOf(link.url))
    .reduce((shared, pairs) => shared.filter((pair) => pairs.includes(pair)))
    .filter((pair) => /^[^=]*(bbs|board|bo_|bid|menu|key|^m)/i.test(pair));
  const near = new Set(surroundingsOf(main));
  const isPart = (list: List): boolean =>
    list.shape === main.shape &&
    surroundingsOf(list).some((above) => near.has(above) && above.name !== "html");
  const taken = new Set(main.rows.map(({ link }) => link.target));
  const rowsOf = (list: List): Row[] =>
    list.rows.filter(({ link, dated }) => {
      const belongs = dated && listMarks.every((mark) => parametersOf(link.url).includes(mark));
      return belongs && !taken.has(link.target) && taken.add(link.target);
    });
  return lists.flatMap((list) => (list === main ? main.rows : isPart(list) ? rowsOf(list) : []));
}
