import { phone, reset } from "expo-calendar/legacy";
import { openSettings } from "expo-linking";
import { values } from "expo-secure-store";
import { Platform } from "react-native";
import { isoAt, storedCourse } from "../../../../server/src/testing/fixedRecords";
import { i18n } from "../../translations";
import { showToast } from "../toast";
import { addToCalendar } from "./addToCalendar";
import { deadlineEvents, openingEvents, sessionEvents } from "./courseEvents";

jest.mock("../toast");
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

const course = storedCourse();
const [first, second] = course.sessions;
const add = (changes = {}) => addToCalendar(sessionEvents({ ...course, ...changes }), "No dates");
const events = () => [...phone.events.values()];
const starts = () => events().map(({ startDate }) => startDate.toISOString());
const toast = () => showToast.mock.lastCall;

beforeEach(async () => {
  reset();
  values.clear();
  await i18n.changeLanguage("en");
});

describe.each(["ios", "android"])("on %s", (os) => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", os));

  test("writes one event per session, in Korea time", async () => {
    await add();
    const shared = {
      calendarId: "own",
      title: course.title,
      location: course.venue,
      timeZone: "Asia/Seoul",
    };
    expect(events()).toMatchObject([
      {
        ...shared,
        startDate: new Date("2027-02-02T01:00Z"),
        endDate: new Date("2027-02-02T03:00Z"),
      },
      {
        ...shared,
        startDate: new Date("2027-02-09T01:00Z"),
        endDate: new Date("2027-02-09T03:00Z"),
      },
    ]);
  });

  test("a double tap and a later tap add nothing", async () => {
    await Promise.all([add(), add()]);
    await add();
    expect(events()).toHaveLength(2);
    expect(toast()[0]).toBe("This is already in your calendar.");
  });

  test("an event that the resident deleted comes back, and one that they edited stays", async () => {
    await add();
    phone.events.delete("1");
    phone.events.get("2").title = "준비물 챙기기";
    await add();
    expect(events().map(({ title }) => title)).toEqual(["준비물 챙기기", course.title]);
  });

  test("follows sessions that the source moved or dropped", async () => {
    await add();
    await add({ sessions: [{ ...first, start: "11:00" }] });
    expect(starts()).toEqual([isoAt("2027-02-02 11:00")]);
    expect(toast()[0]).toBe("Your calendar now has the latest dates.");
  });

  test("when the first class is dropped, the others stay as the resident left them", async () => {
    await add();
    phone.events.get("2").title = "준비물 챙기기";
    await add({ sessions: [second] });
    expect(events()).toMatchObject([{ id: "2", title: "준비물 챙기기" }]);
    await add();
    expect(starts().sort()).toEqual([isoAt("2027-02-02 10:00"), isoAt("2027-02-09 10:00")]);
  });

  test("knows the events that release 0.1.0 stored", async () => {
    phone.events.set("41", { id: "41", startDate: new Date("2027-02-02T01:00Z") });
    const time = JSON.stringify({ start: 1801530000000, end: 1801537200000 });
    values.set(`calendar.${course.id}.sessions.0`, JSON.stringify({ id: "41", time }));
    await add({ sessions: [first] });
    expect(toast()[0]).toBe("This is already in your calendar.");
  });

  test("an opening is one event with a reminder", async () => {
    await addToCalendar(openingEvents(course), "");
    expect(starts()).toEqual([course.applyStart]);
    expect(events()[0].alarms).toMatchObject([{ relativeOffset: -10 }]);
  });

  test("a session with no time fills its own day", async () => {
    await add({ sessions: [{ ...second, start: null, end: null }] });
    const day =
      os === "ios"
        ? { startDate: new Date(2027, 1, 9, 12), endDate: new Date(2027, 1, 9, 12) }
        : { startDate: new Date("2027-02-09"), endDate: new Date("2027-02-10"), timeZone: "UTC" };
    expect(events()).toMatchObject([{ allDay: true, ...day }]);
  });

  test("a deadline is one event with a reminder, which moves when it is extended", async () => {
    await addToCalendar(deadlineEvents(course), "");
    await addToCalendar(
      deadlineEvents({ ...course, applyEnd: isoAt("2027-01-22 23:59:59.999") }),
      "",
    );
    expect(starts()).toEqual([isoAt("2027-01-22 23:59")]);
    expect(events()[0].alarms).toMatchObject([{ relativeOffset: -60 }]);
  });
});

test("an Android phone with no calendar gets one, once", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  phone.calendars = [];
  await add();
  await addToCalendar(deadlineEvents(course), "");
  expect(phone.calendars).toHaveLength(1);
  expect(events()).toHaveLength(3);
});

test("a long course fits the secure store", async () => {
  const sessions = Array(200).fill(first);
  await add({ sessions });
  await add({ sessions });
  expect(events()).toHaveLength(200);
});

test("denied permission gives a toast that leads to Settings", async () => {
  phone.granted = false;
  await add();
  expect(toast()).toMatchObject(["Allow calendar access to add this.", { label: "Settings" }]);
  toast()[1].run();
  expect(openSettings).toHaveBeenCalled();
});

test("with no dates it says why, and asks for nothing", async () => {
  phone.granted = false;
  await add({ sessions: [] });
  expect(toast()).toEqual(["No dates"]);
});

test.each([
  ["22:00", "06:00", "2027-02-03 06:00"],
  ["22:00", "24:00", "2027-02-03 00:00"],
  ["10:00", null, "2027-02-02 11:00"],
])("a class from %s to %s ends at %s", async (start, end, expected) => {
  await add({ sessions: [{ ...first, start, end }] });
  expect(events()[0].endDate.toISOString()).toBe(isoAt(expected));
});
