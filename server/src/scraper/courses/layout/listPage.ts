import type { Element } from "domhandler";
import { datesIn } from "../../fields/calendarDays";
import { cleanText, textOf } from "../../html/text";
import { SourceFailure } from "../../SourceFailure";
import { voteBadges } from "./badgeVote";
import { textsOf, type ReadValues } from "./courseTexts";
import { saysEmpty } from "./emptyList";
import { votePeriods } from "./periodVote";
import type { Piece } from "./pieces";
import { findLists, type CourseRecord } from "./records";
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

/** Reads the courses of a list page. `today` lets the rows' states speak of their dates. */
export function readListPage(page: ShownPage, settings: Settings, today: string): ListReading {
  checkSelectors(page, settings);
  const lists: CourseItem[][] = [];
  const warnings: string[] = [];
  const found = recordsOf(page, settings);
  const above = textAbove(page.piecesIn(page.body), found.flat());
  for (const records of found) {
    voteBadges(records.map(({ pieces }) => pieces));
    const titles = voteTitles(records);
    const rows = records.map((record, index) => {
      const title = titles[index]!;
      const values = [
        ...titleValue(title),
        ...valuesOf(record.pieces.filter((piece) => !title.includes(piece))),
      ];
      return withSelected(page, record, values, settings);
    });
    warnings.push(...votePeriods(rows, today));
    turnRatios(rows.flat());
    for (const section of groupBy([...rows.keys()], (row) => records[row]!.elements[0]!.parent)) {
      sharePeriods(
        above(records[section[0]!]!),
        section.map((row) => rows[row]!),
        today,
      );
    }
    const items = rows.map((values, index): CourseItem => {
      const titleAt = values.find(({ role }) => role === "title")?.element;
      return { ...records[index]!, ...textsOf(values), values, titleAt };
    });

    const untitled = items.find(
      ({ texts, used }) =>
        !texts.title && (texts.applyPeriod || texts.classPeriod || (texts.state && used.size > 1)),
    );
    if (untitled) {
      throw new SourceFailure(
        "unrecognised",
        `A course has no title: "${textOf(untitled.elements[0]).slice(0, 80)}"`,
      );
    }
    const titled = items.filter(
      ({ texts, used }) => texts.title && (used.size > 1 || !texts.title.includes("없습니다")),
    );
    const copied = lists.slice(0, MAX_COPIES).findIndex((other) => areCopies(other, titled));
    if (copied < 0) lists.push(titled);
    else if (fullness(titled) > fullness(lists[copied]!)) lists[copied] = titled;
  }
  return { items: lists.flat(), warnings };
}
