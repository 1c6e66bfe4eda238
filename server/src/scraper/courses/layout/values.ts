import type { Element } from "domhandler";
import { datesIn } from "../../fields/calendarDays";
import { ancestorsOf } from "../../html/ancestors";
import type { Scope } from "./headings";
import { isCountRole, NAMES_ROUND, type Label, type Role } from "./labels";
import type { Piece } from "./pieces";
import { fits, mentionedType, type ValueType } from "./valueTypes";
import { groupBy } from "./tally";

/** No value has more; the cut bounds the work on a long description. */
const MAX_PIECES = 60;

/** One or more pieces that say one thing. */
export interface Value extends Pick<Piece, "text" | "type" | "element"> {
  scope?: Scope;
  label?: Label;
  /** The label's role at first; the votes replace a vague one. */
  role?: Role;
}

const pathTo = (element: Element): Element[] => [element, ...ancestorsOf(element)];

/** Whether a piece still belongs to `label`, whose first value is `first` and latest is `last`. */
function reaches(label: Piece, first: Piece, last: Piece, piece: Piece): boolean {
  const [labelPath, path] = [pathTo(label.element), pathTo(piece.element)];
  const own = pathTo(first.element).filter((element) => !labelPath.includes(element));
  if (own.length > 0 && path.includes(own.at(-1)!)) return true;
  if (!path.includes((own.at(-1)?.parent ?? first.element) as Element)) return false;
  const looksLikeLabel =
    piece.element.name === label.element.name && first.element.name !== label.element.name;
  if (piece.line === last.line) return !looksLikeLabel;
  // Further rounds, class days or hours follow on lines of their own, unless they name something else.
  const namesOther = /^[^\d]*[가-힣]{2}/.test(piece.text) && !NAMES_ROUND.test(piece.text);
  return (
    last.type === "dates" && (piece.type === "hours" || (piece.type === "dates" && !namesOther))
  );
}

/** The labels over each value: the nearest one before it that reaches it, or its column's. */
export function scopesOf(pieces: Piece[]): Map<Piece, Scope | undefined> {
  const scopes = new Map<Piece, Scope | undefined>();
  let open: { label: Piece; first?: Piece; last?: Piece } | undefined;
  for (const piece of pieces) {
    if (piece.heading !== open?.label.heading) open = undefined;
    if (piece.labels.length > 0) {
      // A cell that repeats its heading, or says only `기간`, adds nothing to it.
      const isVague = /^(period|when)$/.test(piece.labels[0]!.role ?? "");
      const known = piece.heading?.labels.length === 1 && fits("dates", piece.heading.labels[0]!);
      open = isVague && known ? undefined : { label: piece };
      continue;
    }
    if (open?.first && !reaches(open.label, open.first, open.last!, piece)) open = undefined;
    if (open) [open.first, open.last] = [open.first ?? piece, piece];
    scopes.set(piece, open?.label ?? piece.heading);
  }
  return scopes;
}

const isLoneDate = ({ type, text }: Value): boolean =>
  type === "dates" && !/[~∼,]|[가-힣]{2}/.test(text) && datesIn(text).length === 1;

const joined = (pieces: Piece[]): string =>
  pieces.map(({ gap, text }, index) => (index > 0 ? (gap || " ") + text : text)).join("");

/** A start and an end on lines of their own are one range. Gives each start its end. */
function rangeEnds(pieces: Piece[], periods: number): Map<Piece, Piece> {
  const dates = pieces.filter(({ type }) => type === "dates");
  const arePairs = dates.length === 2 * periods && dates.every(isLoneDate);
  const starts = arePairs ? dates.filter((_, index) => index % 2 === 0) : [];
  return new Map(starts.map((start, index) => [start, dates[2 * index + 1]!]));
}

/** Bare numbers stand in the order of their labels; numbers with words explain themselves. */
function countValues(pieces: Piece[], labels: Label[], scope: Scope): Value[] {
  const whole = { ...pieces[0]!, text: joined(pieces), scope };
  const own = whole.text.replace(/(대기|예비|후보).*/, "");
  const numbers = own.match(/\d+(,\d{3})*/g) ?? [];
  if (numbers.length < labels.length || /[가-힣]{2}/.test(own))
    return [{ ...whole, label: labels[0], role: "seats" }];
  return labels.map((label, index) => ({
    ...whole,
    text: numbers[index]!,
    label,
    role: label.role ?? "other",
  }));
}

/** The label of a piece whose type fits none: it may be the only value, or go on with the last. */
function looseLabel({ type }: Piece, { labels }: Scope, last?: Value): Label | undefined {
  const [only] = labels;
  if (/^(state|mark|blank)$/.test(type)) return undefined;
  if (labels.length !== 1 || /^(title|group)$/.test(only!.role!))
    return type === "text" ? last?.label : undefined;
  // Hours beside a period are left to the vote, and a date is never a count.
  if (fits("dates", only!) ? type === "hours" : type === "dates" && isCountRole(only!.role))
    return undefined;
  return !last || type === "text" ? only : undefined;
}

/** Shares a scope's pieces among its labels: by type, and within a type by order. */
function shareOut(all: Piece[], scope: Scope, values: Map<Piece, Value[]>): void {
  const fitting = (type: ValueType): Label[] => scope.labels.filter((label) => fits(type, label));
  // Under several labels, a text that no label of words is waiting for counts as what it mentions.
  const wordy = fitting("text").filter(({ role }) => role !== "materials").length;
  const spare = all.filter(({ type }) => type === "text" && scope.labels[1]).slice(wordy);
  const typeOf = (piece: Piece): ValueType =>
    spare.includes(piece) && fitting(mentionedType(piece.text))[0]
      ? mentionedType(piece.text)
      : piece.type;

  const ends = rangeEnds(all, fitting("dates").length);
  const countLabels = scope.labels.filter(({ role }) => !role || isCountRole(role));
  const counts = countLabels[1] ? all.filter((piece) => /count|number/.test(typeOf(piece))) : [];
  if (counts[0]) values.set(counts[0], countValues(counts, countLabels, scope));

  const pieces = all.filter((piece) => ![...ends.values(), ...counts].includes(piece));
  const types = pieces.map(typeOf);
  // Rounds that follow each other take one turn between them.
  const isRound = (index: number): boolean =>
    types[index] === "dates" && NAMES_ROUND.test(pieces[index]!.text);
  const turns = [...pieces.keys()].filter((index) => !(isRound(index) && isRound(index - 1)));
  let last: Value | undefined;
  pieces.forEach((piece, index) => {
    const type = types[index]!;
    const labels = fitting(type);
    const peers = turns.filter((other) => types[other] === type);
    // Which period is which cannot then be told by order, so the vote decides.
    const isUnsure = type === "dates" && labels.length > 1 && peers.length !== labels.length;
    const label = isUnsure
      ? undefined
      : (labels[peers.findLastIndex((other) => other <= index)] ??
        labels.at(-1) ??
        looseLabel(piece, scope, last));
    const text = ends.has(piece) ? `${piece.text} ~ ${ends.get(piece)!.text}` : piece.text;
    const staysApart = /^(period|when|state)$/.test(label?.role ?? "");
    if (label && label === last?.label && !staysApart) {
      last.text += (piece.gap || " ") + text;
      if (last.type === "text") last.type = type;
    } else
      values.set(piece, [{ text, type, element: piece.element, scope, label, role: label?.role }]);
    if (label) last = values.get(piece)?.[0] ?? last;
  });
}

/** In `신청/정원: 신청 3, 대기 0 / 20` the capacity that the label promises is the last number. */
function promisedSeats(pieces: Piece[], values: Value[]): Value[] {
  const labels = pieces.flatMap(({ labels, heading }) => [...labels, ...(heading?.labels ?? [])]);
  const [label, counts] = [
    labels.find(({ role }) => role === "seats"),
    values.filter(({ role }) => isCountRole(role)),
  ];
  const [ratio, another] = counts.filter(({ text }) => text.includes("/"));
  if (!label || another || ratio?.role !== "waiting" || counts.some(({ role }) => role === "seats"))
    return [];
  return [{ ...ratio, text: ratio.text.split("/")[1]!, label, role: "seats" }];
}

/** The values among `pieces`, in their order, each with the label that names it. */
export function valuesOf(pieces: Piece[]): Value[] {
  const isWorded = ({ standsFor, type, labels }: Piece): boolean =>
    !standsFor || type !== "text" || labels.length > 0;
  const scopes = scopesOf(pieces.filter(isWorded));
  const values = new Map<Piece, Value[]>();
  for (const group of groupBy([...scopes.keys()], (piece) => scopes.get(piece) ?? piece)) {
    shareOut(group.slice(0, MAX_PIECES), scopes.get(group[0]!) ?? { labels: [] }, values);
  }
  const found = pieces
    .flatMap((piece) => values.get(piece) ?? [])
    .filter(({ type }) => !/mark|blank/.test(type));
  return [...found, ...promisedSeats(pieces, found)];
}
