import type { Column, InstitutionSource } from "../../../config/institutionSource";
import { ancestorsOf } from "../../html/ancestors";
import { textOf } from "../../html/text";
import { SourceFailure } from "../../SourceFailure";
import type { CourseRecord } from "./candidates";
import type { ShownPage } from "./shownPage";
import type { Value } from "./values";

export type Settings = Pick<InstitutionSource, "columns" | "selectors">;

/** The values that a source's own selectors pick. They overrule all others of their fields. */
export function withSelected(
  { $ }: ShownPage,
  record: CourseRecord,
  values: Value[],
  { selectors = {} }: Settings,
): Value[] {
  const { item: _item, ...fields } = selectors;
  const picked = Object.entries(fields).flatMap(([role, selector]): Value[] => {
    const [element] = $(record.elements).find(selector);
    const text = textOf(element);
    return element && text
      ? [{ text, type: "text", element, role: role as Column, label: { words: "(selectors)" } }]
      : [];
  });
  const isOverruled = ({ role, element }: Value): boolean =>
    picked.some(
      (one) =>
        one.role === role || one.element === element || ancestorsOf(element).includes(one.element),
    );
  return [...picked, ...values.filter((value) => !isOverruled(value))];
}

export function checkSelectors({ $ }: ShownPage, { selectors = {} }: Settings): void {
  for (const [field, selector] of Object.entries(selectors)) {
    try {
      $("body").is(selector);
    } catch {
      throw new SourceFailure(
        "settings",
        `The selector for "${field}" is not valid CSS: ${selector}`,
      );
    }
  }
}
