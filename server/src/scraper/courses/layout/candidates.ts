import type { Element } from "domhandler";
import { ATTACHMENT, isFurniture } from "../../html/furniture";
import { childrenOf, shapeOf, type Scope } from "./headings";
import type { Piece } from "./pieces";
import type { ShownPage } from "./shownPage";
import { titleSigns } from "./titleVote";
import { scopesOf } from "./values";
import { groupBy, highest, sum } from "./tally";
import { WEIGHTS } from "./weights";

/** Past this, an element is a part of the page and not one course. */
const MAX_PIECES = 200;
const MAX_SIBLINGS = 12;
const NO_FACT = /^(other|otherDate|waiting|subject|phone|description|text|number|mark|blank)$/;
export const DATED = /^(apply(Period|Start|End)|class|period|when|dates)/;
const ENROLS = /^(state|seats|count)$/;

/** One course's part of a page: a row, a card, or a heading with what follows it. */
export interface CourseRecord {
  elements: Element[];
  pieces: Piece[];
}

export interface Candidate extends CourseRecord {
  kind: "row" | "element" | "run";
  /** Equal for candidates that stand alike in the page. */
  list: string;
  /** Its kinds of fact, each with its weight. */
  facts: Map<string, number>;
  /** Zero if it cannot be a course. */
  worth: number;
  /** It is, or only wraps, a row or a list's item. */
  item?: "is" | "wraps";
}

/** What one piece tells of the record around it. */
interface Clue {
  facts: string[];
  weight: number;
  /** How well it would do as the record's name. */
  name: number;
  isLinked: boolean;
}

function clueOf(piece: Piece, scope?: Scope): Clue {
  const { named, grouped, typed, labelledOtherwise, linked, headline, stressed, byline } =
    titleSigns(piece, scope);
  const isDates = piece.type === "dates";
  const roles = (scope?.labels ?? []).map(({ role = "other", words }) => {
    if (role === "applying" && isDates) return "applyPeriod";
    // Every notice board has a `제목`.
    return words === "제목" ? "text" : role === "group" ? "title" : role;
  });
  const isBareDay = isDates && !/[~∼]| - /.test(piece.text);
  const ownType = piece.labels.length > 0 ? [] : [isBareDay ? "day" : piece.type];
  const facts = labelledOtherwise ? roles : [...roles, ...ownType];
  const isName = piece.type !== "blank" && !labelledOtherwise && (named || !typed);
  const standsOut = (named || grouped || linked || headline || stressed) && !byline;
  return {
    facts:
      piece.type === "blank" && !piece.heading ? [] : facts.filter((fact) => !NO_FACT.test(fact)),
    weight:
      isDates && roles.some((role) => /^(apply|class)/.test(role))
        ? WEIGHTS.record.labelledDates
        : 1,
    name: isName ? (standsOut ? 1 : WEIGHTS.record.plainName) : 0,
    isLinked: Boolean(linked),
  };
}

export const has = ({ facts }: Pick<Candidate, "facts">, kinds: RegExp): boolean =>
  [...facts.keys()].some((fact) => kinds.test(fact));
export const amountOf = ({ facts }: Pick<Candidate, "facts">): number => sum([...facts.values()]);

/** Weighs a stretch of the page as one course. `inner` are the candidates nearest within it. */
function appraise(
  { elements, pieces }: CourseRecord,
  clues: Map<Piece, Clue>,
  inner: Candidate[],
): Pick<Candidate, "facts" | "worth" | "item"> {
  const own = pieces.map((piece) => clues.get(piece)!);
  const links = pieces.filter(
    ({ element, text }, index) =>
      element.name === "a" &&
      own[index]!.name === 1 &&
      !ATTACHMENT.test(`${element.attribs.href} ${text}`),
  );
  const facts = new Map<string, number>();
  for (const { facts: kinds, weight } of own) {
    for (const fact of kinds) {
      // Two ranges are a course's two periods, unless there are two linked names as well.
      const kind = fact === "dates" && facts.has(fact) && links.length < 2 ? "datesAgain" : fact;
      facts.set(kind, Math.max(weight, facts.get(kind) ?? 0));
    }
  }
  const amount = amountOf({ facts });
  const whole = inner.filter((one) => amountOf(one) >= WEIGHTS.record.wholeShare * amount);
  const isMenu =
    links.filter(
      ({ element: { parent } }) => parent !== elements[0] && (parent as Element).name === "li",
    ).length > 1;
  const isForm =
    pieces.some(({ standsFor, heading }) => standsFor === "field" && !heading) &&
    !pieces.some(({ type }) => type === "dates");
  const isCourse =
    amount >= WEIGHTS.record.least &&
    (has({ facts }, DATED) || has({ facts }, ENROLS)) &&
    whole.length < 2 &&
    !isMenu &&
    !isForm;
  const name = highest(own, (clue) => clue.name)?.name ?? 0;
  const link = own.some(({ isLinked }) => isLinked) ? WEIGHTS.record.link : 0;
  const wraps = inner.some(
    (one) => one.item && (whole.includes(one) || one.worth >= amountOf(one)),
  );
  const item = /^(li|article)$/.test(elements[0]!.name) ? "is" : wraps ? "wraps" : undefined;
  return { facts, item, worth: isCourse ? name * (amount + link) : 0 };
}

/** Every element, row and run of siblings that could be one course, the inner before the outer. */
export function candidatesIn(
  { body, piecesIn, hasText, headings }: ShownPage,
  inFurniture: boolean,
): Candidate[] {
  const all = piecesIn(body);
  const scopes = scopesOf(all);
  const clues = new Map(all.map((piece) => [piece, clueOf(piece, scopes.get(piece))]));
  const found: Candidate[] = [];
  const paths = new Map<string, number>();

  function consider(
    kind: Candidate["kind"],
    elements: Element[],
    list: string,
    inner: Candidate[],
  ): Candidate {
    const pieces = (kind === "row" ? elements.slice(1) : elements).flatMap((element) =>
      piecesIn(element, MAX_PIECES),
    );
    const candidate = {
      kind,
      elements,
      pieces,
      list,
      ...appraise({ elements, pieces }, clues, inner),
    };
    if (kind === "row") candidate.item = "is";
    if (pieces.length > 0) found.push(candidate);
    return candidate;
  }

  /** A `dt` with its `dd`s, or a heading with its table, has no element of its own. */
  function considerRuns(children: Element[], inner: Candidate[][], path: number): void {
    const leads = children.flatMap((child, index) =>
      piecesIn(child, MAX_PIECES).some((piece) => clues.get(piece)!.name === 1) ? index : [],
    );
    for (const starts of groupBy(leads, (index) => shapeOf(children[index]!))) {
      const lengths = starts.slice(1).map((start, index) => start - starts[index]!);
      if (lengths.some((length) => length < 2 || length > MAX_SIBLINGS)) continue;
      lengths.push(highest(lengths, Number) ?? MAX_SIBLINGS);
      starts.forEach((from, index) => {
        const [run, within] = [
          children.slice(from, from + lengths[index]!),
          inner.slice(from, from + lengths[index]!),
        ];
        if (run.length > 1) consider("run", run, `${path} ${shapeOf(run[0]!)}+`, within.flat());
      });
    }
  }

  /** Returns the outermost candidates within `parent`. */
  function visit(parent: Element, path: number): Candidate[] {
    // A card that is marked `best` among its like is no side box.
    const shown = childrenOf(parent).filter(hasText);
    const alone = new Set(
      groupBy(shown, shapeOf).flatMap((alike) =>
        alike.length > 1 || alike[0]!.name === "li" ? [] : alike,
      ),
    );
    const children = shown.filter(
      (child) => inFurniture || !alone.has(child) || !isFurniture(child),
    );
    const inner = children.map((child) => {
      const row = headings.rows.get(child);
      const key = `${path} ${shapeOf(child)}`;
      if (!paths.has(key)) paths.set(key, paths.size + 1);
      const asRow = row && consider("row", [child, ...row.cells], row.header, []);
      if (asRow?.worth) return [asRow];
      const within = visit(child, paths.get(key)!);
      const own = row ? undefined : consider("element", [child], `${path} ${child.name}`, within);
      return own?.worth ? [own] : within.slice(0, MAX_SIBLINGS);
    });
    if (![parent, ...children].some((element) => headings.rows.has(element)))
      considerRuns(children, inner, path);
    return inner.flat();
  }
  visit(body, 0);
  return found;
}
