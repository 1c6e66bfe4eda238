import type { Element } from "domhandler";
import type { Page } from "../../fetching/page";
import type { CourseTexts } from "../../fields/courseFacts";
import { ancestorsOf } from "../../html/ancestors";
import { isFurniture } from "../../html/furniture";
import { linkIdentity, linkOf } from "../../html/links";
import { unrecognised } from "../courseReader";
import { textsOf } from "./courseTexts";
import { voteHours } from "./periodVote";
import type { Piece } from "./pieces";
import { findLists } from "./records";
import { showPage, type ShownPage } from "./shownPage";
import { valuesOf } from "./values";

const PROSE = /^.{30,}(다|요)[.!]?$/;
const SMALL_PRINT = /환불|취소|개인정보|만족|저작권|로그인|누리집|브라우저|바랍니다/;

/** The pieces of rows that link to another course's page, and of any list of linked records. */
function otherCourses(shown: ShownPage, url: string): Piece[] {
  const { $, piecesIn } = shown;
  const [ownPath, ownIdentity] = [new URL(url).pathname, linkIdentity(url)];
  const rows = new Set<Element>();
  for (const anchor of $("a")) {
    const link = linkOf(anchor, url);
    if (!link || new URL(link).pathname !== ownPath || linkIdentity(link) === ownIdentity) continue;
    const row = ancestorsOf(anchor).find(({ name }) => name === "li" || name === "tr");
    if (row) rows.add(row);
  }
  const isLinked = ({ element, type }: Piece): boolean =>
    type === "text" && $(element).closest("a").length > 0;
  const lists = findLists(shown).filter(
    (records) =>
      records.length > 1 && records.every(({ pieces }) => pieces.slice(0, 4).some(isLinked)),
  );
  return [
    ...[...rows]
      .filter((row) => $(row).find("table, h1, h2").length === 0)
      .flatMap((row) => piecesIn(row)),
    ...lists.flat().flatMap(({ pieces }) => pieces),
  ];
}

/** A course's own page is one record, with no rows to vote: only what it labels is taken. */
export function readCoursePage(page: Page): CourseTexts {
  const shown = showPage(page.text);
  const furniture = shown
    .$(shown.body)
    .find("*")
    .filter((_, element) => isFurniture(element))
    .not(":is(article, main) header")
    .toArray();
  const foreign = new Set([
    ...furniture.flatMap((element) => shown.piecesIn(element, 1000)),
    ...otherCourses(shown, page.url),
  ]);
  const values = valuesOf(shown.piecesIn(shown.body).filter((piece) => !foreign.has(piece)));
  // Any button on the page could pass for a state, and the list has the title.
  const labelled = values.filter(({ scope, role }) => scope?.labels[0] && role !== "state");
  for (const value of labelled) {
    if (value.type === "dates" && /^(period|when)$/.test(value.role ?? ""))
      value.role = "classPeriod";
  }
  voteHours([labelled]);
  const {
    state: _state,
    title: _title,
    ...texts
  } = textsOf(labelled.filter(({ role }) => role)).texts;
  // A maintenance notice has a period too, so one label alone proves little.
  if (Object.keys(texts).length < 2 && !texts.applyPeriod)
    unrecognised(page, "is not a course's page");

  const prose = values
    .slice(Math.max(values.indexOf(labelled[0]!) - 2, 0))
    .find(({ role, text }) => !role && PROSE.test(text) && !SMALL_PRINT.test(text));
  return { ...(prose && { description: prose.text }), ...texts };
}
