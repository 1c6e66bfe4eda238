import type { CheerioAPI } from "cheerio";
import type { Element } from "domhandler";

/** Each rule costs a pass over the page. */
const MAX_RULES = 100;
const DISPLAY = /(?:^|[;\s])(?:display|visibility)\s*:\s*([\w-]+)/i;

/** True if the declarations hide, false if they show, and undefined if they do neither. */
function hides(declarations = ""): boolean | undefined {
  const value = DISPLAY.exec(declarations)?.[1];
  return value === undefined ? undefined : /^(none|hidden)$/i.test(value);
}

interface Rule {
  selector: string;
  hides: boolean;
}

/** The rules that hold on every screen, the least specific first. Those in `@media` do not. */
function displayRules(sheet: string): Rule[] {
  const rules: Rule[] = [];
  let [depth, selectors] = [0, ""];
  for (const [, text = "", brace] of sheet
    .replace(/\/\*[^]*?(\*\/|$)/g, "")
    .matchAll(/([^{}]*)([{}]|$)/g)) {
    if (brace === "{" && depth++ === 0) selectors = text.slice(text.lastIndexOf(";") + 1);
    const verdict = brace === "}" && depth > 0 && --depth === 0 ? hides(text) : undefined;
    if (verdict === undefined) continue;
    for (const selector of selectors.split(","))
      rules.push({ selector: selector.trim(), hides: verdict });
  }
  const specificity = ({ selector }: Rule): number =>
    selector.split("#").length * 100 + selector.split(/[.[]/).length;
  return rules
    .filter(({ selector }) =>
      /^[.#]?[a-z_][\w-]*(( ?> ?| )?[.#][a-z_][\w-]*|( ?> ?| )[a-z]\w*){0,4}$/i.test(
        selector.slice(0, 200),
      ),
    )
    .sort((a, b) => specificity(a) - specificity(b));
}

/** The elements that the `hidden` attribute, an inline style or the page's own style sheet hides. */
export function hiddenElements($: CheerioAPI): Set<Element> {
  const hidden = new Set<Element>($("[hidden]"));
  const rules = displayRules($("style:not([media*=print], [media*=width])").text());
  const relevant = rules.some((rule) => rule.hides) ? rules : [];
  const set = (element: Element, isHidden?: boolean): void => {
    if (isHidden) hidden.add(element);
    else if (isHidden === false) hidden.delete(element);
  };
  for (const rule of relevant.slice(0, MAX_RULES)) {
    for (const element of $<Element, string>(rule.selector)) set(element, rule.hides);
  }
  for (const element of $("[style]")) set(element, hides(element.attribs.style));
  return hidden;
}

/** Its class is one that a linked style sheet commonly hides, which cannot be checked. */
export const seemsHidden = ({ attribs }: Element): boolean =>
  /(^|\s)(hidden|hide|d-none)(\s|$)/.test(attribs.class ?? "");
