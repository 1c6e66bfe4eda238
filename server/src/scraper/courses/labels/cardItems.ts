import type { CheerioAPI } from "cheerio";
import { isText, type Element } from "domhandler";
import { ancestorsOf } from "../../html/ancestors";
import { textOf } from "../../html/text";
import { hasPeriod, type CourseItem } from "./courseItem";
import { titleElement, titleText } from "./courseTitle";
import { labelledTexts } from "./labelledTexts";

const PERIOD_LABEL =
  /(접 ?수|신 ?청|모 ?집|교 ?육|강좌|강의|수업|행사|운 ?영|학습) ?(기 ?간|일시|일정|마감일|[:：\]])|^\s*(접수|기간|일시)\s*[:：]?\s*$/;
const LIST_OR_PAGE = /^(ul|ol|tbody|body|main|form)$/;
/** A card is short. Past this, an element is a part of the page and not one course. */
const MAX_CARD_ELEMENTS = 300;

/** For each element, how many of `elements` are inside it. */
function countWithin(elements: Iterable<Element>): (element: Element) => number {
  const counts = new Map<Element, number>();
  for (const element of elements) {
    for (const outer of ancestorsOf(element)) counts.set(outer, (counts.get(outer) ?? 0) + 1);
  }
  return (element) => counts.get(element) ?? 0;
}

export function readCard($: CheerioAPI, element: Element): CourseItem {
  const titleAt = titleElement($, element);
  const texts = labelledTexts(element);
  return {
    element,
    titleAt,
    texts: { ...texts, title: texts.title ?? (titleAt && titleText(titleAt)) },
  };
}

const holdsPeriodLabel = ({ children }: Element): boolean =>
  children.some((child) => isText(child) && PERIOD_LABEL.test(child.data));

const shapeOf = ({ name, attribs }: Element): string => `${name} ${attribs.class?.split(" ")[0]}`;

/** Cards and definition lists: around each period's label, the element that also holds a title. */
export function cardItems($: CheerioAPI): CourseItem[] {
  const all = $("body *").toArray();
  const sizeOf = countWithin(all);
  const isSmall = (element: Element): boolean => sizeOf(element) <= MAX_CARD_ELEMENTS;
  const readings = new Map<Element, CourseItem>();
  const read = (element: Element): CourseItem =>
    readings.get(element) ?? readings.set(element, readCard($, element)).get(element)!;
  const isCourse = (element: Element): boolean =>
    isSmall(element) && Boolean(read(element).texts.title) && hasPeriod(read(element).texts);

  const cores = new Set(
    all
      .filter(holdsPeriodLabel)
      .flatMap((label) => [label, ...ancestorsOf(label)].find(isCourse) ?? []),
  );
  const coresIn = countWithin(cores);

  /** A card's link, state or seats may stand just outside the part with its title and dates. */
  function wholeCard(core: Element): Element {
    let card = core;
    for (const outer of ancestorsOf(core)) {
      const isItem = card.name === "li" || card.name === "article";
      const outgrows = LIST_OR_PAGE.test(outer.name) || sizeOf(outer) > 2 * sizeOf(card) + 10;
      if (isItem || outgrows || coresIn(outer) > 1) break;
      card = outer;
    }
    return card;
  }

  const cards = new Set([...cores].filter((core) => coresIn(core) === 0).map(wholeCard));
  const shapes = new Map([...cards].map((card) => [card.parent, shapeOf(card)]));
  const isUndatedCard = (element: Element): boolean =>
    shapes.get(element.parent) === shapeOf(element) &&
    coresIn(element) === 0 &&
    isSmall(element) &&
    (Object.keys(read(element).texts).length > 2 ||
      (element.name === "li" && PERIOD_LABEL.test(textOf(element))));
  return all
    .filter((element) => cards.has(element) || isUndatedCard(element))
    .map(read)
    .filter(({ texts }) => texts.title);
}
