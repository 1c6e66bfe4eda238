import { isTag, isText, type AnyNode, type Element } from "domhandler";
import type { CourseTexts } from "../../fields/courseFacts";
import { isStateBadge } from "../../fields/state";
import { cleanText, isBlock, isUnseen, textOf } from "../../html/text";
import { cellParts } from "./cellParts";
import { pairBeside, pairsBelow, type Pair } from "./labelledPairs";
import { labelOf, labelsOf, textsOf, type LabelledValue } from "./labels";
import { RunningText } from "./runningText";

/** Menus and search forms use the words of labels, and describe no course. */
function isControl(element: Element): boolean {
  const { name, attribs, children } = element;
  if (name === "label") {
    return "for" in attribs || children.some((child) => isTag(child) && child.name === "input");
  }
  if (name !== "a") return /^(nav|footer|option)$/.test(name);
  const text = textOf(element);
  return labelOf(text) !== undefined && !isStateBadge(text);
}

/**
 * The labelled values under `root`: `th`/`td` and `dt`/`dd` pairs, `접수 : …` in running text, and
 * labels in an element of their own. A state needs no label.
 */
export function labelledTexts(root: Element): CourseTexts {
  const running = new RunningText();
  const paired: LabelledValue[] = [];
  const taken = new Set<AnyNode>();

  function take({ term, values }: Pair): void {
    const labels = labelsOf(textOf(term));
    if (labels.length === 0) return;
    running.endValue();
    for (const element of [term, ...values]) taken.add(element);
    if (labels.length > 1 && values[0]) paired.push(...cellParts(values[0], labels));
    else
      paired.push([
        labels[0]!,
        textOf(values, (child) => child.name === "label" && isControl(child)),
      ]);
  }

  function visit(node: AnyNode): void {
    const text = isText(node) && cleanText(node.data);
    if (text) running.read(text);
    if (!isTag(node) || isUnseen(node) || isControl(node)) return;
    if (node.name === "table") pairsBelow(node).forEach(take);
    const pair = pairBeside(node);
    if (pair) take(pair);
    if (taken.has(node)) return;

    const { alt = "" } = node.attribs;
    if (isStateBadge(alt)) running.badge ??= alt;
    const endsValues = isBlock(node) && node.name !== "br";
    if (endsValues) running.crossBlock();
    node.children.forEach(visit);
    if (endsValues) running.crossBlock();
  }

  visit(root);
  running.endValue();
  const { badge, values } = running;
  return { ...(badge && { state: badge }), ...textsOf(values), ...textsOf(paired) };
}
