import type { Element } from "domhandler";
import { ancestorsOf } from "../../html/ancestors";
import type { Scope } from "./headings";
import type { Piece } from "./pieces";
import { scopesOf } from "./values";
import { groupBy, highest, mean, weigh } from "./tally";
import { WEIGHTS } from "./weights";

const TITLE_CLASS = /tit|subj|sbj|(lec|edu|course|prog|class)\w*(name|nm)/i;
const STRESS_CLASS = /^name$|bold/;
/** Classes such as `small_tit` and `lib_name` mark the line beside the title. */
const BYLINE_CLASS = /small|sub(?!j)|cate|ctgr|lib|org|place|teacher|desc|badge|label|tag/i;
const BYLINE_TEXT =
  /^[[(][^\])]*[\])]$|^#|^\S+ ?\S*(도서관|센터|[회습련지화]관|문화의집)$|.{70}|(니다|세요)\.?$/;
const FULL_LENGTH = 15;

export type TitleSigns = Partial<Record<keyof typeof WEIGHTS.title, boolean | number>>;

/** What speaks for and against one piece being a title. */
export function titleSigns(piece: Piece, scope?: Scope): TitleSigns {
  const { element, text } = piece;
  const around = [element, ...ancestorsOf(element, 2)];
  const roles = scope?.labels.map(({ role }) => role) ?? [];
  const [named, grouped] = [roles.includes("title"), roles.includes("group")];
  return {
    named,
    namedAsCourse: named && /강좌|강의|과목/.test(scope!.labels[0]!.words),
    grouped,
    labelledOtherwise: roles.length > 0 && !named && !grouped,
    typed: piece.type !== "text" || piece.labels.length > 0,
    linked: around.some(({ name, attribs }) => name === "a" || "onclick" in attribs),
    headline: around.some(
      ({ name, attribs: { class: classes = "" } }) =>
        /^h\d$/.test(name) || (TITLE_CLASS.test(classes) && !BYLINE_CLASS.test(classes)),
    ),
    stressed: around
      .slice(0, 2)
      .some(
        ({ name, attribs }) =>
          /^(strong|b|dt|th|caption)$/.test(name) || STRESS_CLASS.test(attribs.class ?? ""),
      ),
    byline: BYLINE_CLASS.test(element.attribs.class ?? "") || BYLINE_TEXT.test(text),
    picture: piece.standsFor !== undefined,
    long: Math.min(text.length / FULL_LENGTH, 1),
  };
}

interface Row {
  elements: Element[];
  pieces: Piece[];
}

interface Placed {
  piece: Piece;
  place: string;
  signs: TitleSigns;
}

const classesOf = ({ attribs }: Element): string[] => attribs.class?.split(/\s+/) ?? [];

/** Names each piece's place: its column and path, by the classes that most rows have. */
function lineUp(rows: Row[]): Placed[][] {
  const paths = rows.map(({ elements, pieces }) =>
    pieces.map(({ element }) => {
      const path = [element, ...ancestorsOf(element, 8)];
      return path.slice(0, path.findIndex((outer) => elements.includes(outer)) + 1 || undefined);
    }),
  );
  const classes = paths.flatMap((row) => [...new Set(row.flat().flatMap(classesOf))]);
  const common = new Set(
    groupBy(classes, String).flatMap((uses) => (uses.length > 0.6 * rows.length ? uses[0]! : [])),
  );
  return rows.map(({ pieces }, row) => {
    const scopes = scopesOf(pieces);
    const seen = new Map<string, number>();
    return pieces.map((piece, index) => {
      const steps = paths[row]![index]!.map((step) => [
        step.name,
        ...classesOf(step).filter((name) => common.has(name)),
      ]);
      // A badge comes and goes, and must not move what follows it.
      const isBadge = piece.type === "state" || piece.type === "mark";
      const path = `${piece.heading?.labels[0]?.words} ${steps.join(" ")} ${isBadge && piece.element.name !== "a"}`;
      seen.set(path, (seen.get(path) ?? 0) + 1);
      const scope = scopes.has(piece) ? scopes.get(piece) : piece.heading;
      return { piece, place: `${path} ${seen.get(path)}`, signs: titleSigns(piece, scope) };
    });
  });
}

/** The pieces of each row's title, or none for a row that has no title. */
export function voteTitles(rows: Row[]): Piece[][] {
  const placed = lineUp(rows).map((row) => row.filter(({ piece }) => piece.type !== "blank"));
  const places = new Map(
    groupBy(placed.flat(), ({ place }) => place).map((all) => {
      const varies = new Set(all.map(({ piece }) => piece.text)).size / rows.length;
      const inEveryRow = all.length / rows.length;
      const own = mean(all.map(({ signs }) => weigh(WEIGHTS.title, signs)));
      return [all[0]!.place, { inEveryRow, score: own + weigh(WEIGHTS.title, { varies }) }];
    }),
  );
  const scoreOf = ({ place }: Placed): number => places.get(place)!.score;
  const winner = highest(placed.flat(), scoreOf)?.place;
  const titleIn = (row: Placed[]): Placed | undefined => row.find(({ place }) => place === winner);
  // What stands beside a title elsewhere, such as a teacher's name, does not stand in for one.
  const taken = new Set(placed.filter(titleIn).flatMap((row) => row.map(({ place }) => place)));
  const couldBe = ({ place, signs }: Placed): boolean =>
    !signs.typed && !signs.labelledOtherwise && !taken.has(place);
  const isRare = ({ place }: Placed): boolean =>
    rows.length > 1 && places.get(place)!.inEveryRow <= 0.5;

  return placed.map((row) => {
    const title = titleIn(row) ?? highest(row.filter(couldBe), scoreOf);
    return title ? wholeTitle(row, title, isRare) : [];
  });
}

/** A title takes in the text beside it that is plainly part of it, such as a word in bold. */
function wholeTitle(row: Placed[], title: Placed, isRare: (one: Placed) => boolean): Piece[] {
  const { element, line, heading } = title.piece;
  const link = [element, ...ancestorsOf(element, 1)].find(({ name }) => /^(a|h\d)$/.test(name));
  function belongs(one?: Placed): boolean {
    if (!one || one.piece.heading !== heading || /^(state|mark)$/.test(one.piece.type))
      return false;
    const { piece, signs } = one;
    if (piece.element === element) {
      const isWords = !signs.typed && !signs.labelledOtherwise;
      return piece.line === line
        ? isRare(one) || isWords
        : element === link && isRare(one) && isWords;
    }
    const isEmphasis =
      /^(b|strong|font|mark|u)$/.test(piece.element.name) &&
      piece.element.parent === (link ?? element);
    return piece.line === line && (isEmphasis || piece.element === link);
  }
  let [from, to] = [row.indexOf(title), row.indexOf(title) + 1];
  while (belongs(row[from - 1])) from--;
  while (belongs(row[to])) to++;
  return row.slice(from, to).map(({ piece }) => piece);
}
