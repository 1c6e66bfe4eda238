import type { Element } from "domhandler";
import { scriptCall } from "../../html/links";
import {
  amountOf,
  candidatesIn,
  DATED,
  has,
  type Candidate,
  type CourseRecord,
} from "./candidates";
import { shapeOf } from "./headings";
import type { Piece } from "./pieces";
import type { ShownPage } from "./shownPage";
import { groupBy, highest, sum } from "./tally";
import { WEIGHTS } from "./weights";

const NOTICE_ROW = /^[[(]?(공지|알림|[합소총]?계)[\])]?$|없습니다/;

/** A list's courses: those like its usual one, even with few facts, and no box or notice among them. */
function coursesOf(members: Candidate[]): Candidate[] {
  const shape = ({ elements }: Candidate): string => shapeOf(elements[0]!);
  const sure = members.filter(({ worth }) => worth > 0);
  const alike = highest(groupBy(sure, shape), (group) => sum(group.map(({ worth }) => worth)));
  const usual = alike && highest(alike, ({ worth }) => worth);
  if (!usual) return [];
  const parents = new Set(sure.map(({ elements }) => elements[0]!.parent));
  return members.filter((member) => {
    const { kind, pieces, facts, elements, worth } = member;
    if (kind === "row") {
      const isNotice = pieces.some(({ text }) => NOTICE_ROW.test(text));
      return pieces.some(({ type }) => type === "dates") || (facts.size > 0 && !isNotice);
    }
    const shared = [...usual.facts.keys()].filter((fact) => facts.has(fact)).length;
    const isSibling = parents.has(elements[0]!.parent);
    if (shape(member) !== shape(usual)) return isSibling && shared > usual.facts.size / 2;
    const hasLabel = pieces.some(({ labels }) => labels.length > 0);
    return worth > 0 || (isSibling && (shared > 0 || hasLabel));
  });
}

function listWorth(courses: Candidate[]): number {
  const [lone, second] = courses.filter(({ worth }) => worth > 0);
  if (!lone || second || lone.kind === "row") return sum(courses.map(({ worth }) => worth));
  if (
    !has(lone, DATED) ||
    lone.item === "wraps" ||
    /^(main|form|ul|ol|tbody)$/.test(lone.elements[0]!.name)
  )
    return 0;
  return Math.max(lone.worth + lone.pieces.length * WEIGHTS.record.lonePiece, Number.EPSILON);
}

/** Where a record's links lead, less what tells one course from another. */
function linkKind({ pieces }: CourseRecord): string | undefined {
  const link = pieces
    .flatMap(({ element }) => [element, element.parent as Element])
    .find(({ name }) => name === "a");
  return link && (scriptCall(link)?.name ?? link.attribs.href?.replace(/[?#].*|\d+/g, ""));
}

const areAkin = (one: Candidate, model: Candidate): boolean =>
  (!!linkKind(one) && linkKind(one) === linkKind(model)) ||
  (one.kind === "row"
    ? one.facts.has("title")
    : shapeOf(one.elements[0]!) === shapeOf(model.elements[0]!) &&
      amountOf(one) >= WEIGHTS.record.wholeShare * amountOf(model));

/** The groups of alike candidates that could be lists, the best first. */
function rankLists(candidates: Candidate[]): Candidate[][] {
  const lists = groupBy(candidates, ({ list }) => list)
    .map(coursesOf)
    .map((courses) => ({ courses, worth: listWorth(courses), isRun: courses[0]?.kind === "run" }))
    .filter(({ worth }) => worth > 0);
  // Beside a table of named courses, a lone box with no link holds what they have in common.
  const hasTable = lists.some(
    ({ courses: [first, second] }) => second && first!.kind === "row" && first!.facts.has("title"),
  );
  const isBox = ([first, second]: Candidate[]): boolean =>
    !second && first!.kind !== "row" && !linkKind(first!);
  // Of two that are worth the same, the outer comes first, since it has the links and keys.
  return lists
    .filter(({ courses }) => !(hasTable && isBox(courses)))
    .reverse()
    .sort((a, b) => b.worth - a.worth || Number(a.isRun) - Number(b.isRun))
    .map(({ courses }) => courses);
}

/** The page's lists of courses in their order. Each is akin to the one that is worth the most. */
export function findLists(page: ShownPage, inFurniture = false): CourseRecord[][] {
  const bestOf = (courses: Candidate[]): Candidate => highest(courses, ({ worth }) => worth)!;
  const lists: Candidate[][] = [];
  const taken = new Set<Piece>();
  let model: Candidate | undefined;
  for (const courses of rankLists(candidatesIn(page, inFurniture))) {
    const pieces = courses.flatMap((course) => course.pieces);
    if (pieces.some((piece) => taken.has(piece))) continue;
    if (model && !areAkin(bestOf(courses), model)) continue;
    model ??= bestOf(courses);
    lists.push(courses);
    for (const piece of pieces) taken.add(piece);
  }
  return lists.sort(([a], [b]) => a!.pieces[0]!.line - b!.pieces[0]!.line);
}
