import type { CheerioAPI } from "cheerio";
import type { Element } from "domhandler";
import type { InstitutionSource } from "../../../config/institutionSource";
import { textOf } from "../../html/text";
import { readCard } from "./cardItems";
import type { CourseItem } from "./courseItem";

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
