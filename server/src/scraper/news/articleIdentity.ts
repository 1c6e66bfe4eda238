import { linkIdentity } from "../html/links";

/** List positions, search periods and referrers that press lists and papers append to an article's link. */
const ARRIVAL_PARAMETER =
  /^(\w*page(_?(no|num|index))?|record_?cnt|start|(start|end|from|to|s|e)_?(date|dt)|period\w*|key_?(field|word)|sc_\w+|view_type|from|ref|referr?er|rss|outurl)$/i;

/** The same text for every spelling of one article's address, on the desktop or the mobile site. */
export function articleIdentity(link: string): string {
  const identity = linkIdentity(link).replace(/^(m|mobile)\.(?=[^/]+\.)/, "");
  const [, path = "", query = "", route = ""] = /^([^?#]*)\??([^#]*)(.*)$/.exec(identity)!;
  const kept = query.split("&").filter((pair) => !ARRIVAL_PARAMETER.test(pair.split("=")[0]!));
  return `${path.replace(/\/$/, "")}?${kept.join("&")}${route}`;
}
