import { COLUMNS, type Column } from "../../../config/institutionSource";
import { parseAudiences } from "../../fields/audience";
import type { CourseTexts } from "../../fields/courseFacts";
import { parseState } from "../../fields/state";
import { seemsHidden } from "../../html/hidden";
import { NAMES_ROUND } from "./labels";
import { highest, weigh } from "./tally";
import type { Value } from "./values";
import { WEIGHTS } from "./weights";

const MAX_TEXT = 2000;
/** The whole text names an audience, unlike `어린이자료실` or a sentence about children. */
const ONLY_AUDIENCE = /^.{0,20}(?<![실관터동]|교육|강좌|프로그램|니다\.?)$/;

/** The value that says how registration stands, among a record's badges and buttons. */
export const stateOf = (values: Value[]): Value | undefined =>
  highest(
    values.filter(
      ({ role, type, text }) => (role ? role === "state" : type === "state") && parseState(text),
    ),
    ({ role, text, element }) =>
      weigh(WEIGHTS.state, {
        cancelled: parseState(text) === "cancelled",
        labelled: role === "state",
        button: /(신청|접수|예약|하기)[\])]?$/.test(text),
        ofClasses: /^\[?(교육|강좌|강의|수업|운영|수강|학습|행사|진행)(?!.*(접수|신청|모집))/.test(
          text,
        ),
        maybeHidden: seemsHidden(element),
      }),
  );

/** The field that a value fills, by its label if it has one and by its type if not. */
function columnOf({ role, type, text, label }: Value): Column | undefined {
  if (role === "applying") {
    if (type === "dates") return "applyPeriod";
    return /\d/.test(text) ? (/모집$/.test(label!.words) ? "seats" : "applied") : undefined;
  }
  if (role) return COLUMNS.find((column) => column === role && column !== "state");
  if (type === "count") return "seats";
  if (type === "fee" || type === "selection") return type;
  return type === "text" && ONLY_AUDIENCE.test(text) && parseAudiences(text, 2000).length > 0
    ? "audience"
    : undefined;
}

export interface ReadValues {
  texts: CourseTexts;
  /** The field that each value went into. The others were left unread. */
  used: Map<Value, Column>;
}

const isRound = ({ label }: Value): boolean => NAMES_ROUND.test(label?.words ?? "");

/** Whether a later value joins a field's first one, as rounds do, and weekdays and hours. */
function addsTo(first: Value, value: Value, column: Column): boolean {
  if (/^(schedule|materials|selection)$/.test(column)) return true;
  if (column === "applyPeriod" && NAMES_ROUND.test(value.text)) return true;
  if (column === "seats" && !first.label) return true;
  return /^(applyPeriod|seats|applied)$/.test(column) && (isRound(first) || isRound(value));
}

/** A field takes its first labelled value, or else its first. */
export function textsOf(values: Value[]): ReadValues {
  const texts: CourseTexts = {};
  const used = new Map<Value, Column>();
  const firsts = new Map<Column, Value>();
  const hours = values.find(({ role }) => role === "applyHours");

  for (const value of values.toSorted((a, b) => Number(!a.label) - Number(!b.label))) {
    const column = columnOf(value);
    if (!column) continue;
    const [first, earlier = ""] = [firsts.get(column), texts[column]];
    const isNamed = isRound(value) || (column === "materials" && value.type !== "text");
    const takesHours =
      hours && /^apply(Period|End)$/.test(column) && !/\d:\d|\d시/.test(value.text);
    if (takesHours) used.set(hours, column);
    const text = [isNamed && value.label!.words, value.text, takesHours && hours.text]
      .filter(Boolean)
      .join(" ");
    if ((first && !addsTo(first, value, column)) || earlier.length > MAX_TEXT) continue;
    if (!earlier.includes(text))
      texts[column] = first ? `${earlier}${column === "schedule" ? " " : " / "}${text}` : text;
    firsts.set(column, first ?? value);
    used.set(value, column);
  }
  const state = stateOf(values);
  if (state) used.set(state, "state");
  return { texts: { ...texts, ...(state && { state: state.text }) }, used };
}
