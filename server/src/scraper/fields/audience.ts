import { AUDIENCES, type Audience } from "@local-courses/core/rules/courseTags";
import type { BirthYears, CourseFacts } from "@local-courses/core/schemas/course";
import {
  ADULT,
  ageMentions,
  bornInStages,
  ELEMENTARY,
  SENIOR,
  STAGE_WORD,
  TEEN,
  TODDLER,
  type AgeMention,
} from "./ageMentions";
import { plainSpelling } from "./spelling";

type WhoFor = Pick<CourseFacts, "audiences" | "birthYears">;

const CHILD = /어린이(?!집)|아동/;
const EVERYONE = /누구나|전체|제한 ?없|전 ?연령|모든|모두|남녀노소|무관/;
const GROWN_UP = /부모|양육자|보호자|[시구군도주]민|여성|남성|교사|강사/;
const PARENTS_ONLY =
  /(자녀|아이)[를가] ?(둔|있는|키우는)|^[^,·/+및와과(]*\(?(학부모|양육자)\)?( ?\d+ ?명)?$/;
/** What may follow the last age in a phrase that names people. */
const NAMES_PEOPLE =
  /^(?:이상|이하|미만|부터|까지|누구나|모두|어린이|아동|학생|가능|전?학년|명|[^\p{L}])*$/u;

/** The oldest stage that `이상` can reach: `청소년(초4 이상)` stops at teens. */
function ceilingOf(textBefore: string): number {
  if (/청소년 ?\([^)]*$/.test(textBefore)) return TEEN;
  return /(어린이|아동) ?\([^)]*$/.test(textBefore) ? ELEMENTARY : SENIOR;
}

/** Stretches each mention as far as the `~`, `이상` or `이하` after it reaches. */
function withReach(mentions: AgeMention[], text: string, day: string): AgeMention[] {
  return mentions.map((mention, index) => {
    const { from, to, low, high, born } = mention;
    const next = mentions[index + 1];
    const after = text.slice(to, next?.from);
    const leadsToNext = /^ ?(부터|이상)? ?[~-]? ?$/.test(after) && /[~-]|부터/.test(after);
    const upwards = /^ ?(이상|부터|~ ?$)/.test(after);
    if (next && (leadsToNext || (upwards && /^ ?(이하|미만|까지)/.test(text.slice(next.to))))) {
      return { ...mention, high: Math.max(high, next.high) };
    }
    if (upwards) {
      const namesChild = /^ ?이상의? ?(어린이|아동)/.test(after) ? ELEMENTARY : SENIOR;
      const ceiling = Math.min(ceilingOf(text.slice(0, from)), namesChild);
      const top = Math.max(high, next && /^ ?이상의? ?$/.test(after) ? next.high : ceiling);
      const oldest = Math.min(born[0], bornInStages(top, top, day)[0]);
      return { ...mention, high: top, born: [oldest, born[1]] };
    }
    if (index > 0 || !/^ ?(이하|미만)/.test(after)) return mention;
    const oldest = born[0] + (/^ ?미만/.test(after) ? 1 : 0);
    return {
      ...mention,
      low: Math.min(low, high < ADULT ? TODDLER : ADULT),
      born: [oldest, Infinity],
    };
  });
}

function tagsOf(all: AgeMention[], text: string, day: string): Audience[] {
  // In `초등학생(7~12세)` and `6세(2021년생)` the bracket only explains what stands before it.
  const explains = ({ from, by }: AgeMention): boolean =>
    all.some(
      (earlier) =>
        /^ ?\($/.test(text.slice(earlier.to, from)) &&
        (earlier.by === "age" ? by === "birthYear" : isNumber(by) && earlier.high <= ELEMENTARY),
    );
  const mentions = all.filter((mention) => !explains(mention));
  const childAgeGiven = mentions.some(({ by, low }) => isNumber(by) && low <= ELEMENTARY);
  const namesChild = CHILD.test(text.replace(STAGE_WORD, "")) && !childAgeGiven;
  const reached = withReach(mentions, text, day);
  return AUDIENCES.filter(
    (_, stage) =>
      (stage === ELEMENTARY && namesChild) ||
      reached.some(({ low, high }) => low <= stage && stage <= high),
  );
}

const isNumber = (by: AgeMention["by"]): boolean => by === "age" || by === "birthYear";

const SURENESS = { word: 0, grade: 1, age: 1, birthYear: 2 };

/** The span of every mention, less those that a surer one narrows, as in `유아(2021년생)`. */
function birthYearsOf(all: AgeMention[], text: string, day: string): BirthYears | null {
  if (all.every(({ by }) => by === "word")) return null;
  const mentions = withReach(all, text, day);
  const isNarrowed = ({ by, low, high }: AgeMention): boolean =>
    all.some(
      (other) => SURENESS[other.by] > SURENESS[by] && other.low <= high && low <= other.high,
    );
  const years = mentions.filter((_, index) => !isNarrowed(all[index]!)).flatMap(({ born }) => born);
  const [from, to] = [Math.min(...years), Math.max(...years)].map((year) =>
    Number.isFinite(year) ? year : null,
  );
  return from === null && to === null ? null : { from: from!, to: to! };
}

function statedIn(text: string, day: string): WhoFor {
  const mentions = ageMentions(text, day);
  return { audiences: tagsOf(mentions, text, day), birthYears: birthYearsOf(mentions, text, day) };
}

/**
 * After "everyone", a note narrows the audience only if it ends by naming people. One that goes on
 * to say something about them, as `(초6까지 보호자 동반)` does, is a condition.
 */
function withoutCondition(text: string, day: string): string {
  const [, head = "", note = ""] = /^([^(※*]*)([(※*].*)$/.exec(text) ?? [];
  if (!EVERYONE.test(head)) return text;
  const afterAges = note.slice(ageMentions(note, day).at(-1)?.to ?? 0);
  return NAMES_PEOPLE.test(afterAges) ? text : head;
}

/** Reads ages, grades, birth years and words. A general word counts only where it stands alone. */
export function parseAudience(written: string | undefined, day: string): WhoFor {
  const text = withoutCondition(
    plainSpelling(written)
      .replace(/[^(),]*(제외|불가)/g, "")
      .replace(/(?<!\d)([4-6]\d)\+/, "$1세 이상")
      .replace(/(?<!\d)(\d{4})년 ?이전 ?출?생/, "$1년생 이상")
      .replace(/(?<!\d)(\d{4})년 ?이후 ?출?생/, "$1년생 이하"),
    day,
  );
  const only = (...audiences: Audience[]): WhoFor => ({ audiences, birthYears: null });
  if (PARENTS_ONLY.test(text)) return only("adult");
  const stated = statedIn(text, day);
  if (stated.audiences.length > 0) return stated;
  if (EVERYONE.test(text)) return only(...AUDIENCES);
  if (text.includes("가족")) return only("toddler", "elementary", "adult");
  return GROWN_UP.test(text) ? only("adult") : only();
}

export const parseAudiences = (written: string | undefined, year: number): Audience[] =>
  parseAudience(written, `${year}-07-01`).audiences;

/** The audience's own text decides. A title fills in for it, or gives the children's ages. */
export function whoFor(audienceText: string | undefined, title: string, day: string): WhoFor {
  const stated = parseAudience(audienceText, day);
  const titled = statedIn(plainSpelling(title), day);
  const audiences = stated.audiences.length > 0 ? stated.audiences : titled.audiences;
  // `100세 시대` in a title is a subject, not an age.
  const titleFits = titled.audiences.every(
    (tag) => audiences.includes(tag) && AUDIENCES.indexOf(tag) < ADULT,
  );
  return { audiences, birthYears: stated.birthYears ?? (titleFits ? titled.birthYears : null) };
}
