/*
 * How a course list is read, with no knowledge of its site:
 *
 * 1. `pieces` cuts the shown text into pieces. Each has a type (`valueTypes`) or is a label, known
 *    by its head word (`labels`). A column's heading labels its cells (`headings`).
 * 2. `candidates` weighs each row or card by its name and its facts of a course, and `records`
 *    takes those that repeat.
 * 3. `badgeVote` tells a state from a label, and `titleVote` picks the place of the title.
 * 4. `values` gives every other piece the role of its label, where its type fits.
 * 5. `periodVote` settles the dates and hours that no label explains, or leaves them with a warning.
 *    `sharedPeriods` adds a period that is stated once above the list.
 * 6. `courseTexts` joins each record's values into the source's words by role.
 *
 * `listPage` runs these steps, and `coursePage` runs 1, 4 and 6 on a course's own page.
 * Wherever signs are weighed against each other, the weights are these.
 */
export const WEIGHTS = {
  /** A record is worth its kinds of fact, each 1, times its name. */
  record: {
    labelledDates: 2,
    link: 0.5,
    least: 2,
    /** A part with this share of the facts is a course by itself; two such parts make a list. */
    wholeShare: 0.75,
    /** A name that is neither linked, stressed nor labelled. */
    plainName: 0.6,
    /** With no second record to show where one ends, each piece that it takes in has a price. */
    lonePiece: -0.15,
  },
  /** A place's score is the mean of its pieces' signs, plus `varies` by its share of distinct texts. */
  title: {
    named: 6,
    /** Beside `강좌명`, a column headed `과정명` or `프로그램명` names a group of courses. */
    namedAsCourse: 2,
    grouped: 3,
    labelledOtherwise: -5,
    typed: -8,
    linked: 2,
    headline: 2.5,
    stressed: 1,
    byline: -2,
    picture: -3,
    long: 1.5,
    varies: 3,
  },
  /** Above zero for registration, below for classes; within `margin` of zero, neither. */
  period: {
    saysSo: 5,
    fitsState: 3,
    comesFirst: 2,
    otherIsLabelled: 1,
    classHours: -2,
    lastsMonths: -2,
    calledPeriod: -1.5,
    /** On top of that, for `전시기간` or `훈련기간`: a registration is seldom called anything else. */
    calledOtherPeriod: -1.5,
    calledWhen: -4,
    margin: 1.5,
  },
  /** Of several states in one record, the highest is its registration's. */
  state: { cancelled: 9, labelled: 1.5, button: -1, ofClasses: -2, maybeHidden: -4 },
};
