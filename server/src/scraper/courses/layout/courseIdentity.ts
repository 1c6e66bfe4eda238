import type { CheerioAPI } from "cheerio";
import { isTag, type Element } from "domhandler";
import type { InstitutionSource } from "../../../config/institutionSource";
import { firstFullDay } from "../../fields/calendarDays";
import type { CourseTexts } from "../../fields/courseFacts";
import { isStateBadge } from "../../fields/state";
import { linkIdentity, linkOf, scriptCall, withoutListState } from "../../html/links";
import { keyOf, type ListedCourse } from "../courseReader";
import { withoutEllipsis, type CourseItem } from "./listPage";

const LINKS = "a, [onclick]";
const KEY_NAME = /(idx|id|no|seq|sn|key)$/i;

/** Shorter values tend to be the page or the row. */
const isKey = (value = ""): boolean => value.length > 2 && /\d/.test(value);

/** The course's key in a data attribute or a hidden field, for links that a script handles. */
function storedKey($: CheerioAPI, elements: Element[]): string | undefined {
  return [...elements, ...$(elements).find("*")]
    .flatMap(({ attribs }) =>
      attribs.type === "hidden"
        ? [[attribs.name ?? attribs.id, attribs.value]]
        : Object.entries(attribs).filter(([name]) => name.startsWith("data-")),
    )
    .find(([name = "", value]) => KEY_NAME.test(name) && isKey(value))?.[1];
}

/** What stays the same about a course while its state, seats and deadline change. */
function descriptionKey({
  title = "",
  classPeriod,
  audience,
  schedule,
  venue,
}: CourseTexts): string {
  const name = title.replace(/[[(][^[\]()]*[\])]/g, (mark) => (isStateBadge(mark) ? "" : mark));
  return keyOf(name, classPeriod, audience, schedule, venue);
}

function identify(
  $: CheerioAPI,
  { elements, titleAt = elements[0]!, texts }: CourseItem,
  pageUrl: string,
  source: InstitutionSource,
): ListedCourse {
  const plain = (url: string): string => withoutListState(url, source.pageParameter);
  const ownPage = (link: Element): string | undefined => {
    const url = linkOf(link, pageUrl, source.linkTemplate);
    return url && linkIdentity(plain(url)) !== linkIdentity(plain(pageUrl)) ? url : undefined;
  };
  const anchor = [
    ...$(titleAt).closest(LINKS).toArray().filter(isTag),
    ...$(titleAt).find(LINKS),
    ...elements.flatMap((element) => [...$(element).find(LINKS)]),
  ].find((link) => ownPage(link) ?? scriptCall(link));
  const url = anchor && ownPage(anchor);

  if (url) {
    const ownId = source.idParameter && new URL(url).searchParams.get(source.idParameter);
    const applyUrl = plain(url);
    const externalId = ownId || linkIdentity(applyUrl).replace(/^[^/]*/, "");
    return { texts, applyUrl, externalId, detail: { url: applyUrl } };
  }
  const args = (anchor && scriptCall(anchor)?.args) ?? [];
  const externalId =
    args.filter(isKey).join("-") || args[0] || storedKey($, elements) || descriptionKey(texts);
  return { texts, externalId, applyUrl: source.homepage ?? source.url };
}

/** Gives each item its id and address. Different courses that share a link get ids of their own. */
export function identifyCourses(
  $: CheerioAPI,
  items: CourseItem[],
  pageUrl: string,
  source: InstitutionSource,
): ListedCourse[] {
  const ownKey = (texts: CourseTexts): string =>
    keyOf(descriptionKey(texts), firstFullDay(texts.applyPeriod));
  const firsts = new Map<string, CourseItem>();
  const shared = new Set<string>();
  const courses = items.map((item) => {
    const course = identify($, item, pageUrl, source);
    const first = firsts.get(course.externalId) ?? item;
    firsts.set(course.externalId, first);
    // A page's second list, for narrow screens, words things differently and cuts titles short.
    const isSame =
      first.elements[0]!.parent === item.elements[0]!.parent
        ? ownKey(first.texts) === ownKey(item.texts)
        : first.texts.title!.startsWith(withoutEllipsis(item.texts.title!));
    if (!isSame) shared.add(course.externalId);
    return course;
  });
  return courses.map((course) =>
    shared.has(course.externalId)
      ? { ...course, detail: undefined, externalId: keyOf(course.externalId, ownKey(course.texts)) }
      : course,
  );
}
