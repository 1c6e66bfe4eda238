import { isTag, isText, type AnyNode, type Element } from "domhandler";
import type { CourseTexts } from "../../fields/courseFacts";
import { isStateBadge } from "../../fields/state";
import { cleanText, isBlock, isUnseen, textOf } from "../../html/text";
import { columnOf, labelOf, labelsOf, type Label } from "./labels";

/** A label's words and its colon. One in brackets is a remark on the value before it. */
const INLINE_LABEL = /(?<=^|[\s|/,·•○□■▶*-])((?:[가-힣]{1,8} )?[가-힣]{1,10}) ?[:：]/g;
const PAGE_FRAME = /^(nav|footer|label|option)$/;

/** Keeps the first value of each field; weekday and hours, often labelled apart, are joined. */
export function addText(texts: CourseTexts, label: Label, value: string): void {
  const column = value && columnOf(label, value);
  if (!column) return;
  const earlier = texts[column];
  if (earlier === undefined) texts[column] = value;
  else if (column === "schedule" && !earlier.includes(value)) texts[column] = `${earlier} ${value}`;
}

/** The `td` or `dd` that a `th` or `dt` names. */
function valueBeside(term: Element): Element | undefined {
  let next = term.next;
  while (next && !isTag(next)) next = next.next;
  return next && isTag(next) && /^(td|dd)$/.test(next.name) ? next : undefined;
}

/**
 * The labelled values under `root`: `th`/`td` and `dt`/`dd` pairs, `접수 : …` in running text, and
 * labels in an element of their own. A state needs no label.
 */
export function labelledTexts(root: Element): CourseTexts {
  const paired: CourseTexts = {};
  const inline: CourseTexts = {};
  const taken = new Set<AnyNode>();
  let badge: string | undefined;
  let open: { label: Label; value: string } | undefined;

  function close(): void {
    if (open) addText(inline, open.label, cleanText(open.value).replace(/^[:：] ?|[ |/,]+$/g, ""));
    open = undefined;
  }

  function begin(label: Label | undefined): void {
    close();
    open = label && { label, value: "" };
  }

  function read(text: string): void {
    const awaitsValue = open && !/[^\s:：]/.test(open.value);
    if (
      !awaitsValue &&
      isStateBadge(text) &&
      !/[:：]$/.test(text) &&
      labelOf(text) !== "applying"
    ) {
      badge ??= text;
      return close();
    }
    if (!awaitsValue && isStateBadge(text) && /마감|종료/.test(text)) badge ??= text;
    const whole = labelOf(text);
    if (whole && !/[:：]./.test(text) && !(awaitsValue && isStateBadge(text))) return begin(whole);

    let from = 0;
    for (const { 0: match, 1: words = "", index } of text.matchAll(INLINE_LABEL)) {
      // Mid-text, in `성인 장소 :`, the first word still belongs to the value before.
      const last = words.split(" ").at(-1)!;
      const own = labelOf(words) || index === 0 ? words : last;
      if (open) open.value += ` ${text.slice(from, index + words.length - own.length)}`;
      begin(labelOf(own));
      from = index + match.length;
    }
    if (open) open.value += ` ${text.slice(from)}`;
  }

  function visit(node: AnyNode): void {
    if (isText(node)) {
      const text = cleanText(node.data);
      if (text) read(text);
    }
    if (!isTag(node) || isUnseen(node) || PAGE_FRAME.test(node.name) || taken.has(node)) return;

    const value = /^(th|dt)$/.test(node.name) ? valueBeside(node) : undefined;
    const [label] = value ? labelsOf(textOf(node)) : [];
    if (value && label) {
      close();
      taken.add(value);
      return addText(paired, label, textOf(value));
    }
    // A value runs to the end of its block; a label alone in one takes the next.
    const endsValue = (): unknown =>
      isBlock(node) && node.name !== "br" && /[^\s:：]/.test(open?.value ?? "") && close();
    endsValue();
    if (node.name === "img" && isStateBadge(node.attribs.alt ?? "")) badge ??= node.attribs.alt;
    node.children.forEach(visit);
    endsValue();
  }

  visit(root);
  close();
  return { ...(badge && { state: badge }), ...inline, ...paired };
}
