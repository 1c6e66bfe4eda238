import type { Element } from "domhandler";

const FURNITURE_NAME =
  /^(top_?|main_?|site[-_]?|sub_?)?(gnb|lnb|snb|nav|menu|aside|side|sidebar|header|footer|quick|banner|popup|popular|rank|ranking|best|related|sitemap)([-_]?(wrap|area|box|menu|list|zone|news))?$/i;

export const FILE_EXTENSION = /\.(?:hwpx?|pdf|zip|xlsx?|docx?|pptx?|jpe?g|png)\b/i;

/** An address or a script's name that fetches a file, and not a page. */
export const ATTACHMENT = new RegExp(
  `download|file_?down|atchfile|synap|preview|viewer|${FILE_EXTENSION.source}`,
  "i",
);

export const classesOf = ({ attribs }: Element): string =>
  `${attribs.class ?? ""} ${attribs.id ?? ""}`;

/** Menus, side lists and footers, which surround a page's own content. */
export const isFurniture = (element: Element): boolean =>
  /^(nav|aside|header|footer)$/.test(element.name) ||
  (!/^(html|body)$/.test(element.name) &&
    classesOf(element)
      .split(/\s+/)
      .some((name) => FURNITURE_NAME.test(name)));
