import { isTag, type Element } from "domhandler";

/** The elements around `element`, the nearest first, and `most` of them at most. */
export function ancestorsOf(element: Element, most = Infinity): Element[] {
  const ancestors = [];
  for (let at = element.parent; at && isTag(at) && ancestors.length < most; at = at.parent) {
    ancestors.push(at);
  }
  return ancestors;
}
