import { courseAlerts } from "@local-courses/core/rules/courseAlerts";
import { HOUR, MINUTE, toIso } from "@local-courses/core/rules/koreaTime";
import { phone, reset, ring } from "expo-notifications";
import { at, isoAt, storedCourse, TEST_NOW } from "../../../../server/src/testing/fixedRecords";
import { useClockOffset } from "../../stores/clockOffset";
import { useAlertLedger } from "../../stores/follows";
import { i18n } from "../../translations";
import { MOST_PENDING, scheduleAlerts, withoutScheduled } from "./localSchedule";

const OPENS = at("2027-01-11 10:00");
const course = storedCourse({ applyStart: toIso(OPENS), applyEnd: isoAt("2027-01-15 18:00") });
const [opening, closing] = courseAlerts(course, TEST_NOW).map(({ notice }) => notice);
const pending = () => [...phone.pending.values()];
const times = () =>
  pending()
    .map(({ trigger }) => trigger.date)
    .sort();

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  reset();
  useAlertLedger.setState({ dueAt: {} });
  useClockOffset.setState({ offset: 0 });
  await i18n.changeLanguage("en");
});

test("schedules the opening and the closing morning, once however often it runs", async () => {
  await Promise.all([scheduleAlerts([course]), scheduleAlerts([course])]);
  expect(times()).toEqual([OPENS, at("2027-01-15 09:00")]);
  expect(pending().map(({ content }) => content)).toMatchObject([
    {
      title: course.title,
      body: "Registration opens Mon, Jan 11 10:00",
      data: { message: { kind: "courseOpen", refId: course.id } },
    },
    { body: "Registration closes Fri, Jan 15 18:00" },
  ]);
});

test("an opening with no stated time rings at 09:00 and says so", async () => {
  await scheduleAlerts([
    { ...course, applyStart: isoAt("2027-01-11 00:00"), applyStartHasTime: false },
  ]);
  expect(pending()[0]).toMatchObject({
    trigger: { date: at("2027-01-11 09:00") },
    content: { body: "Registration opens Mon, Jan 11 · time not stated" },
  });
});

test("keeps in step with moved dates, removal and unfollowing", async () => {
  await scheduleAlerts([course]);
  await scheduleAlerts([
    { ...course, applyStart: toIso(OPENS + HOUR), applyEnd: isoAt("2027-01-18 18:00") },
  ]);
  expect(times()).toEqual([OPENS + HOUR, at("2027-01-18 09:00")]);
  await scheduleAlerts([{ ...course, removedAt: toIso(TEST_NOW) }]);
  expect(times()).toEqual([]);
  await scheduleAlerts([course]);
  await scheduleAlerts([]);
  expect(times()).toEqual([]);
});

test("rings on time on a phone whose clock is wrong", async () => {
  useClockOffset.setState({ offset: 5 * MINUTE });
  await scheduleAlerts([course]);
  expect(times()[0]).toBe(OPENS - 5 * MINUTE);
});

test("keeps the soonest when there are more than a phone holds", async () => {
  const opens = Array.from({ length: 70 }, (_, index) => OPENS + index * MINUTE);
  await scheduleAlerts(opens.map((time) => storedCourse({ applyStart: toIso(time) })).reverse());
  expect(times()).toEqual(opens.slice(0, MOST_PENDING));
});

test("the server's copy of an alert that the phone rang is dropped", async () => {
  await scheduleAlerts([course]);
  jest.setSystemTime(OPENS + MINUTE);
  ring();
  await scheduleAlerts([{ ...course, applyStart: toIso(OPENS + HOUR) }]);
  expect(phone.shown).toHaveLength(1);
  expect(times()).toEqual([at("2027-01-15 09:00")]);
  expect(await withoutScheduled([opening])).toEqual([]);
});

test("an alarm that Android delays is not cancelled", async () => {
  await scheduleAlerts([course]);
  jest.setSystemTime(OPENS + MINUTE);
  await scheduleAlerts([course]);
  expect(times()).toContain(OPENS);
});

test("the server's copy shows where the phone could not schedule", async () => {
  jest.setSystemTime(OPENS + 100);
  useClockOffset.setState({ offset: -500 });
  await scheduleAlerts([course]);
  expect(await withoutScheduled([opening, closing])).toEqual([opening]);

  phone.permission = "denied";
  await scheduleAlerts([course]);
  expect(await withoutScheduled([closing])).toEqual([closing]);
});
