import type { Element } from "domhandler";
import { datesIn } from "../../fields/calendarDays";
import { cleanText, textOf } from "../../html/text";
import { SourceFailure } from "../../SourceFailure";
import { voteBadges } from "./badgeVote";
import type { CourseRecord } from "./candidates";
import { textsOf, type ReadValues } from "./courseTexts";
import { saysEmpty } from "./emptyList";
import { votePeriods } from "./periodVote";
import type { Piece } from "./pieces";
import { findLists } from "./records";
import { checkSelectors, withSelected, type Settings } from "./selectors";
import { sharePeriods, textAbove } from "./sharedPeriods";
import type { ShownPage } from "./shownPage";
import { voteTitles } from "./titleVote";
import { valuesOf, type Value } from "./values";
import { groupBy, mean } from "./tally";

/** How many of the first lists a later one is compared with. */
const MAX_COPIES = 20;

/** One course of a list page, with the values that it was read from. */
export interface CourseItem extends CourseRecord, ReadValues {
  values: Value[];
  /** Where the title stands, which is the likeliest place of its link. */
  titleAt?: Element;
}

export interface ListReading {
  items: CourseItem[];
  warnings: string[];
}

export const withoutEllipsis = (title: string): string => title.replace(/ ?(…|\.{2,3})$/, "");

function titleValue(pieces: Piece[]): Value[] {
  const [first] = pieces;
  if (!first) return [];
  const shown = cleanText(
    pieces.map(({ gap, text }, index) => (index > 0 ? gap : "") + text).join(""),
  );
  // A title that is cut short may stand whole in its tooltip.
  const whole = cleanText(first.element.attribs.title ?? "");
  const text =
    shown !== withoutEllipsis(shown) && whole.startsWith(withoutEllipsis(shown)) ? whole : shown;
  return [
    { text, type: "text", element: first.element, role: "title", label: first.heading?.labels[0] },
  ];
}

function recordsOf(page: ShownPage, { columns, selectors }: Settings): CourseRecord[][] {
  if (selectors?.item) {
    const items = page.$<Element, string>(selectors.item).toArray().filter(page.hasText);
    return [items.map((item) => ({ elements: [item], pieces: page.piecesIn(item) }))];
  }
  const lists = findLists(page);
  // Pinned columns fit any table of their width, such as a calendar, so the values must agree.
  const isPinned = ({ pieces }: CourseRecord): boolean =>
    pieces.some(({ heading, type }) => heading && type === "dates");
  if (columns) return lists.filter((records) => records.some(isPinned));
  // A page that never closes its header has all of its content in there.
  return lists.length > 0 || saysEmpty(page) ? lists : findLists(page, true);
}

/** Nothing has a capacity of zero, so a list with `20/0` and no `3/20` puts the capacity first. */
function turnRatios(values: Value[]): void {
  const RATIO = /^(\d+)( ?명? ?\/ ?)(\d+)/;
  const ratios = values.filter(({ type, role }) => type === "count" && role === "seats");
  const pairs = ratios.map(({ text }) => RATIO.exec(text)?.map(Number) ?? []);
  const isPlain = pairs.some(([, first = 1, , second = 0]) => first === 0 || first < second);
  if (isPlain || !pairs.some((pair) => pair[3] === 0)) return;
  for (const value of ratios) value.text = value.text.replace(RATIO, "$3$2$1");
}

/** A second list for narrow screens repeats the first, perhaps with its titles cut short. */
const areCopies = (list: CourseItem[], other: CourseItem[]): boolean =>
  list.length === other.length &&
  list.every(({ texts }, index) => {
    const [shorter, longer] = [texts.title!, other[index]!.texts.title!]
      .map(withoutEllipsis)
      .sort();
    const [own, others] = [texts, other[index]!.texts].map(({ applyPeriod }) => applyPeriod);
    return (
      longer!.startsWith(shorter!) &&
      (!own || !others || datesIn(own).at(-1)?.day === datesIn(others).at(-1)?.day)
    );
  });

const fullness = (list: CourseItem[]): number =>
  mean(list.map(({ texts }) => Object.keys(texts).length + texts.title!.length));

/** Each record's values, the title first. */
function rowsOf(page: ShownPage, records: CourseRecord[], settings: Settings): Value[][] {
  voteBadges(records.map(({ pieces }) => pieces));
  return voteTitles(records).map((title, index) => {
    const record = records[index]!;
    const others = valuesOf(record.pieces.filter((piece) => !title.includes(piece)));
    return withSelected(page, record, [...titleValue(title), ...others], settings);
  });
}

/** The items that are courses. A course that has no title fails the read, and is never dropped. */
function titledOf(items: CourseItem[]): CourseItem[] {
  const untitled = items.find(
    ({ texts, used }) =>
      !texts.title && (texts.applyPeriod || texts.classPeriod || (texts.state && used.size > 1)),
  );
  if (untitled) {
    const text = textOf(untitled.elements[0]).slice(0, 80);
    throw new SourceFailure("unrecognised", `A course has no title: "${text}"`);
  }
  return items.filter(
    ({ texts, used }) => texts.title && (used.size > 1 || !texts.title.includes("없습니다")),
  );
}

/** Reads the courses of a list page. `today` lets the rows' states speak of their dates. */
export function readListPage(page: ShownPage, settings: Settings, today: string): ListReading {
  checkSelectors(page, settings);
  const lists: CourseItem[][] = [];
  const warnings: string[] = [];
  const found = recordsOf(page, settings);
  const above = textAbove(page.piecesIn(page.body), found.flat());
  for (const records of found) {
    const rows = rowsOf(page, records, settings);
    warnings.push(...votePeriods(rows, today));
    turnRatios(rows.flat());
    for (const section of groupBy([...rows.keys()], (row) => records[row]!.elements[0]!.parent)) {
      const sectionRows = section.map((row) => rows[row]!);
      sharePeriods(above(records[section[0]!]!), sectionRows, today);
    }
    const items = titledOf(
      rows.map((values, index) => {
        const titleAt = values.find(({ role }) => role === "title")?.element;
        return { ...records[index]!, ...textsOf(values), values, titleAt };
      }),
    );
    const copied = lists.slice(0, MAX_COPIES).findIndex((other) => areCopies(other, items));
    if (copied < 0) lists.push(items);
    else if (fullness(items) > fullness(lists[copied]!)) lists[copied] = items;
  }
  return { items: lists.flat(), warnings };
}
