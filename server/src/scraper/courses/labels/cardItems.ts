import type { CheerioAPI } from "cheerio";
import { isTag, isText, type Element } from "domhandler";
import type { InstitutionSource } from "../../../config/institutionSource";
import { textOf } from "../../html/text";
import { hasPeriod, type CourseItem } from "./courseItem";
import { titleElement, titleText } from "./courseTitle";
import { labelledTexts } from "./labelledTexts";

const PERIOD_LABEL =
  /(접수|신청|모집|교육|강좌|강의|수업|행사|운영|학습) ?(기간|일시|일정|마감일|[:：])|^\s*(접수|기간|일시)\s*[:：]?\s*$/;
const LIST_OR_PAGE = /^(ul|ol|tbody|body|main|form)$/;
/** A card is short. Past this, an element is a part of the page and not one course. */
const MAX_CARD_ELEMENTS = 300;

const parentOf = ({ parent }: Element): Element | undefined =>
  parent && isTag(parent) ? parent : undefined;

function ancestorsOf(element: Element): Element[] {
  const ancestors = [];
  for (let at = parentOf(element); at; at = parentOf(at)) ancestors.push(at);
  return ancestors;
}

function tally(elements: Iterable<Element>): Map<Element, number> {
  const counts = new Map<Element, number>();
  for (const element of elements) {
    for (const ancestor of ancestorsOf(element))
      counts.set(ancestor, (counts.get(ancestor) ?? 0) + 1);
  }
  return counts;
}

function readCard($: CheerioAPI, element: Element): CourseItem {
  const titleAt = titleElement($, element);
  const texts = labelledTexts(element);
  return {
    element,
    titleAt,
    texts: { ...texts, title: texts.title ?? (titleAt && titleText(titleAt)) },
  };
}

/** Cards and definition lists: around each period's label, the element that also holds a title. */
export function cardItems($: CheerioAPI): CourseItem[] {
  const all = $("body *").toArray();
  const sizes = tally(all);
  const isSmall = (element: Element): boolean => (sizes.get(element) ?? 0) <= MAX_CARD_ELEMENTS;
  const readings = new Map<Element, CourseItem>();
  const read = (element: Element): CourseItem =>
    readings.get(element) ?? readings.set(element, readCard($, element)).get(element)!;
  const isCourse = (element: Element): boolean =>
    Boolean(read(element).texts.title) && hasPeriod(read(element).texts);

  const cores = new Set(
    all
      .filter(({ children }) =>
        children.some((child) => isText(child) && PERIOD_LABEL.test(child.data)),
      )
      .flatMap((label) => [label, ...ancestorsOf(label)].filter(isSmall).find(isCourse) ?? []),
  );
  const coresWithin = tally(cores);
  const cards = new Set<Element>();
  for (let card of cores) {
    if (coresWithin.has(card)) continue;
    // The card's link, state or seats may stand just outside the part with the title and dates.
    for (
      let outer = parentOf(card);
      outer && coresWithin.get(outer) === 1;
      outer = parentOf(card)
    ) {
      const isItem = card.name === "li" || card.name === "article";
      if (
        isItem ||
        LIST_OR_PAGE.test(outer.name) ||
        sizes.get(outer)! > 2 * (sizes.get(card) ?? 0) + 10
      )
        break;
      card = outer;
    }
    cards.add(card);
  }

  // A card with no dates yet is still one of the list.
  const shape = ({ name, attribs }: Element): string => `${name} ${attribs.class?.split(" ")[0]}`;
  const shapes = new Map([...cards].map((card) => [card.parent, shape(card)]));
  const isUndatedCard = (element: Element): boolean =>
    shapes.get(element.parent) === shape(element) &&
    !coresWithin.has(element) &&
    isSmall(element) &&
    Object.keys(read(element).texts).length > 2;
  return all
    .filter((element) => cards.has(element) || isUndatedCard(element))
    .map(read)
    .filter(({ texts }) => texts.title);
}

/** The items that a source's own selectors pick, with labels filling what they leave open. */
export function selectedItems(
  $: CheerioAPI,
  { item, ...fields }: NonNullable<InstitutionSource["selectors"]>,
  found: CourseItem[],
): CourseItem[] {
  const items = item
    ? $<Element, string>(item)
        .toArray()
        .map((element) => readCard($, element))
    : found;
  return items
    .map(({ element, titleAt, texts }) => {
      const picked = Object.entries(fields).map(([column, selector]) => [
        column,
        textOf($(element).find(selector).first()),
      ]);
      return {
        element,
        titleAt: fields.title ? $(element).find(fields.title)[0] : titleAt,
        texts: { ...texts, ...Object.fromEntries(picked.filter(([, text]) => text)) },
      };
    })
    .filter(({ texts }) => texts.title);
}
