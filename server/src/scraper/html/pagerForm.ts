import type { CheerioAPI } from "cheerio";
import type { Element } from "domhandler";
import type { Page, PageRequest } from "../fetching/page";
import { encodeFields, formBody, type FormFields } from "../fetching/requestBody";
import { ancestorsOf } from "./ancestors";
import { PAGE_PARAMETER, resolveLink, scriptOf, withQuery, type ScriptCall } from "./links";
import { readPageScript } from "./pageFunction";

const MAX_FORMS = 8;

/** The page that a pager stands on. */
export type PagerSite = Pick<Page, "url" | "encoding">;

/** A press on a pager's link that a script or a form handles. */
export interface Press {
  link: Element;
  call: ScriptCall | null;
  /** The page that it asks for. */
  page: number;
  /** The source's own name for the page field. */
  parameter?: string;
}

interface Submission {
  form: Element;
  /** Values by a field's name or id. */
  changes: Map<string, string>;
  action?: string;
  method?: string;
}

/** A form written between a table's rows is parsed as empty, with its fields beside it. */
function controlsOf($: CheerioAPI, form: Element): Element[] {
  const scope = form.children.length > 0 ? form : form.parent;
  // Not `find`, whose time grows with the square of the scope's children.
  return $("input, select, textarea")
    .toArray()
    .filter((control) => ancestorsOf(control).some((one) => one === scope));
}

function submit(
  $: CheerioAPI,
  { form, changes, action = form.attribs.action, method = form.attribs.method }: Submission,
  page: number,
  site: PagerSite,
): PageRequest {
  const controls = controlsOf($, form);
  const nameOf = (key: string): string =>
    controls.find(({ attribs }) => attribs.id === key)?.attribs.name ?? key;
  const changed = new Map([...changes].map(([key, value]) => [nameOf(key), value]));
  const fields: FormFields = controls
    .flatMap((control) => $(control).serializeArray())
    .flatMap(({ name, value }): FormFields => (changed.has(name) ? [] : [[name, value]]))
    .concat([...changed]);
  const encoding = /utf-?8/i.test(form.attribs["accept-charset"] ?? "") ? "utf-8" : site.encoding;

  const target = resolveLink(action, site.url) ?? site.url;
  const headers = { referer: site.url };
  if (method?.toLowerCase() !== "post") {
    return { url: withQuery(target, encodeFields(fields, encoding)), headers };
  }
  // A server takes the address's page number before the form's.
  const stale = [...new URL(target).searchParams]
    .filter(([name, value]) => changed.has(name) || (PAGE_PARAMETER.test(name) && Number(value)))
    .map(([name]): [string, string] => [name, changed.get(name) ?? String(page)]);
  const url = withQuery(target, encodeFields(stale, encoding));
  return { url, body: formBody(fields, encoding), headers };
}

export const isPostback = (call: ScriptCall | null): boolean =>
  /^(__doPostBack|WebForm_PostBackOptions)$/.test(call?.name ?? "");

/** ASP.NET and submit buttons name what was pressed, and their form is the one around them. */
function ownSubmission($: CheerioAPI, { link, call }: Press): Submission | undefined {
  const form = $(link).closest("form")[0] as Element | undefined;
  if (isPostback(call)) {
    const [target = "", argument = ""] = call!.args;
    const changes = new Map(Object.entries({ __EVENTTARGET: target, __EVENTARGUMENT: argument }));
    const pageForm = form ?? $("form")[0];
    return pageForm && { form: pageForm, changes, method: "post" };
  }
  const { name, value } = link.attribs;
  return form && name && value && !call ? { form, changes: new Map([[name, value]]) } : undefined;
}

/** The request that a press would make, or null if the page does not show it. */
export function requestOfPress($: CheerioAPI, press: Press, site: PagerSite): PageRequest | null {
  const { link, call, page, parameter } = press;
  const own = ownSubmission($, press);
  if (own) return submit($, own, page, site);

  const script = readPageScript($, call, scriptOf(link));
  const address = parameter ? null : resolveLink(script.address, site.url);
  if (address) return { url: address };

  const fromArguments = [...script.fields.keys()].filter((key) =>
    [String(page), ...(call?.args ?? [])].includes(script.fields.get(key)!),
  );
  const isPageField = (key = ""): boolean =>
    parameter ? key === parameter : fromArguments.includes(key) || PAGE_PARAMETER.test(key);
  const pageFieldOf = (form: Element): string | undefined =>
    controlsOf($, form).find(({ attribs }) => isPageField(attribs.name) || isPageField(attribs.id))
      ?.attribs.name;
  const leadsToList = ({ attribs: { action = "" } }: Element): boolean =>
    /list/i.test(action) ||
    new URL(resolveLink(action, site.url) ?? site.url).pathname === new URL(site.url).pathname;

  const forms = $("form").toArray();
  const named = forms
    .filter(({ attribs: { name = "", id = "" } }) =>
      [name, id].some((word) => script.words.has(word)),
    )
    .slice(0, MAX_FORMS);
  // Where each row has a form of its own, the pager's stands before or after them all.
  const outer = forms.filter((_, index) => index < MAX_FORMS || index >= forms.length - MAX_FORMS);
  const paged = outer.filter(pageFieldOf);
  const form = named.find(pageFieldOf) ?? named[0] ?? paged.find(leadsToList) ?? paged[0];
  if (!form) return null;

  const changes = new Map(script.fields);
  const setsField = controlsOf($, form).some(({ attribs: { name = "", id = "" } }) =>
    [name, id].some((key) => fromArguments.includes(key)),
  );
  const field = parameter ?? (setsField ? undefined : pageFieldOf(form));
  if (field) changes.set(field, String(page));
  else if (fromArguments.length === 0 && !script.action) return null;
  // A form that also opens a record has its action set by a script, which may be in another file.
  const action = script.action ?? (script.fields.size > 0 || leadsToList(form) ? undefined : "");
  return submit($, { form, changes, action, method: script.method }, page, site);
}
