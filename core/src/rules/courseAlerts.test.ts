import { expect, test } from "vitest";
import { at, inRounds, isoAt, round, storedCourse, TEST_NOW } from "../testing/courses";
import { nextAlert, owedAlerts } from "./courseAlerts";
import { koreaClock, koreaDay } from "./koreaTime";

// Times are days and hours of January 2027, in Korea.
const on = (time) => at(`2027-01-${time}`);
const window = (opens, closes) => ({
  applyStart: opens && isoAt(`2027-01-${opens}`),
  applyEnd: closes && isoAt(`2027-01-${closes}`),
});
const follower = ({ followed, applied = false, ...told } = {}) => ({
  followedAt: followed ? on(followed) : TEST_NOW,
  applied,
  told: (kind) => told[kind]?.map((occasion) => `2027-01-${occasion}`) ?? [],
});

function owed(facts, state, now = state?.followed ?? "06 14:40") {
  return owedAlerts(storedCourse(facts), follower(state), on(now)).map(({ at, notice }) => {
    const when = at === null ? "now" : `${koreaDay(at).slice(8)} ${koreaClock(at)}`;
    return `${notice.kind.replace("course", "")} ${when}${notice.corrected ? " corrected" : ""}`;
  });
}

test.each([
  ["11 10:00", true, "Open 11 10:00"],
  ["11 00:00", true, "Open 11 00:00"],
  ["11 00:00", false, "Open 11 09:00"],
])("an opening at %s (time stated: %s) gives %s", (opens, applyStartHasTime, alert) => {
  expect(owed({ ...window(opens, null), applyStartHasTime })).toEqual([alert]);
});

test.each([
  ["15 18:00", "06 14:40", ["Close 15 09:00"]],
  ["15 23:59:59.999", "06 14:40", ["Close 15 09:00"]],
  ["15 09:01", "06 14:40", ["Close 15 09:00"]],
  ["15 09:00", "06 14:40", ["Close 14 09:00"]],
  ["15 00:30", "06 14:40", ["Close 14 09:00"]],
  ["15 18:00", "15 09:00", ["Close 15 17:00"]],
  ["15 23:59:59.999", "15 12:00", ["Close 15 23:00"]],
  ["15 18:00", "15 17:00", []],
])("a deadline at %s, followed at %s, gives %j", (closes, followed, alerts) => {
  expect(owed(window("04 10:00", closes), { followed })).toEqual(alerts);
});

test.each([
  ["11 10:00", "11 18:00", ["Open 11 10:00", "Close 11 17:00"]],
  ["11 09:00", "11 18:00", ["Open 11 09:00", "Close 11 17:00"]],
  ["11 07:00", "11 18:00", ["Open 11 07:00", "Close 11 09:00"]],
  ["11 10:00", "11 11:00", ["Open 11 10:00"]],
])("a window from %s to %s never closes before it opens", (opens, closes, alerts) => {
  expect(owed(window(opens, closes))).toEqual(alerts);
});

test.each([
  ["is unchanged", "15 18:00", "15 10:00", []],
  ["comes forward", "15 13:00", "15 10:00", ["Close now corrected"]],
  ["goes back", "15 21:00", "15 10:00", ["Close now corrected"]],
  ["has passed while the old hour has not", "15 13:00", "15 14:00", ["Close now corrected"]],
  ["has passed, as has the old hour", "15 13:00", "15 18:01", []],
  ["moves to another day", "18 18:00", "15 10:00", ["Close 18 09:00"]],
])("after its alert, a deadline that %s", (_what, closes, now, alerts) => {
  expect(owed(window("04 10:00", closes), { courseClose: ["15T18:00"] }, now)).toEqual(alerts);
});

test("a source that stops stating the hour corrects nothing", () => {
  const facts = { ...window("04 10:00", "15 23:59:59.999"), applyEndHasTime: false };
  expect(owed(facts, { courseClose: ["15T18:00"] }, "15 10:00")).toEqual([]);
});

test.each([
  ["11 14:00", "Open 11 14:00 corrected"],
  ["11 09:00", "Open now corrected"],
])("after its alert, an opening that moves to %s gives %s", (opens, alert) => {
  expect(owed(window(opens, null), { courseOpen: ["11T10:00"] }, "11 10:30")).toEqual([alert]);
});

test("a second round on the same day is no correction of the first", () => {
  const rounds = inRounds(
    round("오전", "2027-01-11 09:00", "2027-01-11 12:00"),
    round("오후", "2027-01-11 14:00", "2027-01-11 18:00"),
  );
  const told = { courseOpen: ["11T09:00"], courseClose: ["11T12:00"] };
  expect(owed(rounds, told, "11 11:30")).toEqual(["Open 11 14:00", "Close 11 17:00"]);
});

test("a round that closed early has no closing alert, and the next keeps both", () => {
  const rounds = inRounds(
    round("1차", "2027-01-04 10:00", "2027-01-08 18:00"),
    round("2차", "2027-01-11 10:00", "2027-01-15 18:00"),
  );
  const closed = { sourceState: "closed", closedAt: isoAt("2027-01-05 12:00") };
  expect(owed(closed)).toEqual([]);
  expect(owed({ ...rounds, ...closed })).toEqual(["Open 11 10:00", "Close 15 09:00"]);
});

test("a course that was seen to close early is not announced as open", () => {
  const closed = { sourceState: "closed", closedAt: isoAt("2027-01-11 10:20") };
  expect(owed({ ...window("11 10:00", "15 18:00"), ...closed }, {}, "11 10:30")).toEqual([]);
  expect(owed({ ...window(null, "15 18:00"), sourceState: "closed" })).toEqual([]);
});

test("a source that takes no applications yet does not silence the opening", () => {
  const closed = { sourceState: "closed", closedAt: isoAt("2027-01-05 12:00") };
  expect(owed({ ...window("11 10:00", "15 18:00"), ...closed })).toEqual(["Open 11 10:00"]);
});

test.each([
  ["upcoming", {}, "11 12:00", []],
  ["open", {}, "11 14:00", ["Open now"]],
  ["open", { courseOpen: ["11T00:00"] }, "11 14:00", []],
  ["open", {}, "12 14:00", []],
])(
  "followed after 09:00 on an opening day with no hour: its source says %s (%j, at %s)",
  (sourceState, told, now, alerts) => {
    const facts = { ...window("11 00:00", null), applyStartHasTime: false, sourceState };
    expect(owed(facts, { followed: "11 09:30", ...told }, now)).toEqual(alerts);
  },
);

test("an application stops the closing alert, and not the news of a cancellation", () => {
  expect(owed({}, { applied: true })).toEqual([]);
  expect(owed({ sourceState: "cancelled" }, { applied: true })).toEqual(["Cancelled now"]);
});

test("a course that filled up and then left its list was not withdrawn", () => {
  const removedAt = isoAt("2027-01-06 12:00");
  expect(owed({ removedAt })).toEqual(["Cancelled now"]);
  expect(owed({ removedAt, sourceState: "closed" })).toEqual([]);
});

test("nothing is owed once registration has ended", () => {
  expect(owed(window("11 10:00", "15 18:00"), {}, "15 18:01")).toEqual([]);
});

test("a course with no dates alerts only once its source calls it open", () => {
  expect(owed({ ...window(null, null), sourceState: "upcoming" })).toEqual([]);
  expect(owed({ ...window(null, null), sourceState: "open" })).toEqual(["Open now"]);
});

test.each([
  ["15 08:00", false, { at: on("15 09:00"), kind: "courseClose" }],
  ["15 12:00", false, { at: on("15 17:00"), kind: "courseClose" }],
  ["15 17:30", false, "tooLate"],
  ["15 17:30", true, undefined],
])("the next alert of a follow at %s (applied: %s)", (followed, applied, expected) => {
  const course = storedCourse(window("04 10:00", "15 18:00"));
  expect(nextAlert(course, follower({ followed, applied }), on(followed))).toEqual(expected);
});
