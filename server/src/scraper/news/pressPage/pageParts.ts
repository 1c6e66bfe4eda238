import type { Published } from "@local-courses/core/rules/newsOrder";
import { isTag, isText, type AnyNode, type Element } from "domhandler";
import { ATTACHMENT, classesOf } from "../../html/furniture";
import { fillTemplate, linkOf, resolveLink, scriptCall } from "../../html/links";
import { isUnseen, textOf } from "../../html/text";
import { LINK_LIMIT } from "../article";
import { readArticleDate } from "../articleDate";

const RECORD_ATTRIBUTE = /^data-[\w-]*(id|idx|no|seq|sn)$/;
const DATE_LABEL =
  /^[[(]?(?:(?:등록|작성|게시|보도|배포|입력|승인|발행)(?:일자?|일시)?|날짜|일자|date)? ?:? ?|[\])]$/gi;
const LONGEST_DATE_LINE = 60;

/** The nodes and all that is visible inside them, in page order, less what `skip` picks. */
export function within(nodes: AnyNode[], skip?: (node: AnyNode) => boolean): AnyNode[] {
  const found: AnyNode[] = [];
  const visit = (node: AnyNode): void => {
    if (skip?.(node) || (isTag(node) && isUnseen(node))) return;
    found.push(node);
    if (isTag(node)) node.children.forEach(visit);
  };
  nodes.forEach(visit);
  return found;
}

export interface RowLink {
  element: Element;
  /** Null for a script call that no link template turns into an address. */
  url: string | null;
  /** Equal for links to one article. */
  target: string;
  /** Equal for links to the articles of one press list. */
  shape: string;
  isAttachment: boolean;
}

function shapeOf(url: string): string {
  const { host, pathname, search } = new URL(url);
  const path = search ? pathname : pathname.replace(/[^/]+\/?$/, "");
  return host + path.replace(/\d+/g, "0");
}

export function readRowLink(element: Element, pageUrl: string, template?: string): RowLink | null {
  const { href, onclick } = element.attribs;
  if (element.name !== "a" && !onclick) return null;
  const call = scriptCall(element);
  const recordId = Object.entries(element.attribs).find(([name]) =>
    RECORD_ATTRIBUTE.test(name),
  )?.[1];
  const script = call ? `${call.name}(${call.args})` : recordId && `data(${recordId})`;

  let url = linkOf(element, pageUrl, template);
  // An address with no id in it, beside a script that has one, is only the form's action.
  if (
    script &&
    url &&
    url === resolveLink(href, pageUrl) &&
    !call?.args.some((arg) => url!.includes(arg))
  ) {
    const isFormAction = call ? /^\d+$/.test(call.args[0]!) || template : false;
    if (isFormAction) url = null;
  }
  if (!url && script && template) {
    const args = call?.args ?? [recordId!];
    url = resolveLink(fillTemplate(template, args), pageUrl);
  }
  if (url ? url.length > LINK_LIMIT : !script) return null;
  return {
    element,
    url,
    target: url ?? script!,
    shape: url && !template ? shapeOf(url) : (call?.name ?? (url ? shapeOf(url) : "data")),
    isAttachment:
      ATTACHMENT.test(`${href} ${call?.name}`) ||
      /file|down/i.test(`${call?.name} ${element.attribs.class}`),
  };
}

/** The date that a node states by itself, as opposed to a period or a date within a sentence. */
export function dateOf(node: AnyNode, now: number): Published | null {
  const isDateBox = isTag(node) && (node.name === "time" || /date|day/i.test(classesOf(node)));
  if (!isText(node) && !(isDateBox && node.children.length < 10)) return null;
  const stated = isTag(node) ? readArticleDate(node.attribs.datetime, now) : null;
  if (stated) return stated;
  if (isText(node) && !/\d|어제|오늘|방금/.test(node.data)) return null;
  const text = textOf(node);
  if (text.length > LONGEST_DATE_LINE || /[~∼～]|까지|부터/.test(text)) return null;
  for (const part of text.split(/[|｜·]/)) {
    const date = readArticleDate(part.trim().replace(DATE_LABEL, ""), now);
    if (date) return date;
  }
  return null;
}
