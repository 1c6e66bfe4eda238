import { escapeUTF8 } from "entities";

/** HTML or XML that is safe to send as it is. */
export class Markup {
  constructor(readonly text: string) {}
}

type Value = string | number | Markup | Value[];

function render(value: Value): string {
  if (Array.isArray(value)) return value.map(render).join("");
  return value instanceof Markup ? value.text : escapeUTF8(String(value));
}

/** A template whose values are escaped, unless they are markup themselves. */
export const markup = (parts: TemplateStringsArray, ...values: Value[]): Markup =>
  new Markup(String.raw({ raw: parts }, ...values.map(render)));
