import { isTag, type Element } from "domhandler";

/** The elements around `element`, the nearest first. */
export function ancestorsOf(element: Element): Element[] {
  const ancestors = [];
  for (let at = element.parent; at && isTag(at); at = at.parent) ancestors.push(at);
  return ancestors;
}
