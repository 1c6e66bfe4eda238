import { MINUTE, SECOND, toIso } from "@local-courses/core/rules/koreaTime";
import { at, inRounds, isoAt, round } from "@local-courses/core/testing/courses";
import { dropAlarms } from "expo-notifications";
import { newPhone, settle } from "../../testing/alertPhone";

const WINDOW = { applyStart: isoAt("2027-01-11 10:00"), applyEnd: isoAt("2027-01-15 18:00") };
const OPENS = "Registration opens Mon, Jan 11 10:00";
const CLOSES = "Registration closes Fri, Jan 15 18:00";
let phone;
let course;

async function following(facts = {}, { device, prepare } = {}) {
  phone = await newPhone(device);
  course = phone.server.add({ ...WINDOW, ...facts });
  prepare?.();
  await phone.open();
  await phone.signIn();
  await phone.follow(course);
}

async function revise(changes) {
  phone.server.revise(course, changes);
  await phone.refreshList();
}

async function serverSends(kind, moment) {
  phone.server.notify({ kind, refId: course.id, title: course.title, moment, hasTime: true });
  await settle(20 * SECOND);
}

const nextAlert = () => phone.app("services/alerts/nextAlert").nextAlertOf(course, Date.now());

describe.each(["android", "ios"])("on %s", (os) => {
  test("a closed app rings at the opening and the closing morning, and never again", async () => {
    await following({}, { device: { os } });
    expect(phone.toasts).toEqual(["Alerts are on for this course."]);
    expect(phone.alarms()).toEqual(["11 10:00", "15 09:00"]);
    phone.kill();
    phone.goTo("11 10:00");
    phone.goTo("15 09:00");
    await phone.open();
    await phone.signIn();
    await serverSends("courseOpen", WINDOW.applyStart);
    await serverSends("courseClose", WINDOW.applyEnd);
    expect(phone.shown()).toEqual([OPENS, CLOSES]);
    expect(phone.alarms()).toEqual([]);
  });

  test("an alert less than a second away is shown at once", async () => {
    await following({}, { device: { os } });
    jest.setSystemTime(at("2027-01-11 10:00") - 300);
    await phone.comeBack();
    phone.goTo("11 10:01");
    expect(phone.shown()).toEqual([OPENS]);
  });
});

test("an alarm that could not be set again still rings only once", async () => {
  await following();
  phone.system.refusesToSchedule = true;
  await phone.comeBack();
  phone.kill();
  phone.goTo("11 10:00");
  await phone.open();
  expect(phone.shown()).toEqual([OPENS]);
});

test.each([
  ["upcoming", 1],
  ["open", 0],
])(
  "an opening today with no hour, followed while %s, rings %i times",
  async (sourceState, times) => {
    await following({
      applyStart: isoAt("2027-01-06 00:00"),
      applyStartHasTime: false,
      sourceState,
    });
    expect(phone.shown()).toEqual([]);
    await revise({ sourceState: "open" });
    await phone.comeBack();
    expect(phone.shown()).toHaveLength(times);
  },
);

test("later rounds are set ahead, and named", async () => {
  const rounds = [
    round("1차", "2027-01-07 10:00", "2027-01-08 18:00"),
    round("2차", "2027-01-14 10:00", "2027-01-14 18:00"),
  ];
  await following(inRounds(...rounds));
  expect(phone.alarms()).toEqual(["07 10:00", "08 09:00", "14 10:00", "14 17:00"]);
  phone.goTo("07 10:00");
  expect(phone.shown()).toEqual(["1차 · Registration opens Thu, Jan 7 10:00"]);
});

test("an opening with no stated time rings at 09:00 and says so", async () => {
  await following({ applyStart: isoAt("2027-01-11 00:00"), applyStartHasTime: false });
  phone.goTo("11 09:00");
  expect(phone.shown()).toEqual([expect.stringMatching(/Jan 11 · time not stated/)]);
});

test("an undated course rings when its source opens it, unless it was open at the follow", async () => {
  await following({ applyStart: null, applyEnd: null, sourceState: "upcoming" });
  await phone.follow(phone.server.add({ applyStart: null, applyEnd: null }));
  expect(phone.shown()).toEqual([]);
  await revise({ sourceState: "open" });
  expect(phone.shown()).toEqual(["Registration is open"]);
});

test("the alarms follow moved dates, an early close and unfollowing", async () => {
  await following();
  await revise({ applyStart: isoAt("2027-01-11 11:00"), applyEnd: isoAt("2027-01-18 18:00") });
  expect(phone.alarms()).toEqual(["11 11:00", "18 09:00"]);
  await revise({ sourceState: "closed" });
  expect(phone.alarms()).toEqual(["11 11:00"]);
  await phone.follow(course, false);
  expect(phone.alarms()).toEqual([]);
});

test("an hour that changes after it has rung is corrected once, each time", async () => {
  await following({ applyStart: isoAt("2027-01-04 10:00") });
  phone.goTo("15 09:00");
  for (const applyEnd of [isoAt("2027-01-15 13:00"), WINDOW.applyEnd]) {
    phone.server.revise(course, { applyEnd });
    await serverSends("courseClose", applyEnd);
    await phone.refreshList();
  }
  expect(phone.shown()).toEqual([
    CLOSES,
    "Time changed · Registration closes Fri, Jan 15 13:00",
    `Time changed · ${CLOSES}`,
  ]);
});

test.each([
  [{ sourceState: "cancelled" }, "The institution has cancelled this course."],
  [{ removedAt: isoAt("2027-01-06 14:40") }, "The institution has taken this course off its list."],
])("%o rings once and ends the other alerts", async (changes, text) => {
  await following();
  await revise(changes);
  phone.server.notify({ kind: "courseCancelled", refId: course.id, reason: "cancelled" });
  await settle(20 * SECOND);
  expect([phone.shown(), phone.alarms()]).toEqual([[text], []]);
});

test.each([
  ["16:00", ["06 15:00"], "Alerts are on for this course."],
  ["15:00", [], "It closes too soon for an alert. Apply now."],
])("a follow at 14:40 of a course that closes at %s", async (closes, alarms, toast) => {
  await following({ applyStart: null, applyEnd: isoAt(`2027-01-06 ${closes}`) });
  expect([phone.alarms(), phone.toasts, phone.shown()]).toEqual([alarms, [toast], []]);
});

test("the early reminder is off until it is switched on", async () => {
  await following();
  phone.app("stores/alertSettings").useAlertSettings.setState({ earlyReminder: true });
  await settle();
  expect(phone.alarms()).toEqual(["11 09:50", "11 10:00", "15 09:00"]);
  phone.goTo("11 09:50");
  await phone.open();
  phone.goTo("11 10:00");
  expect(phone.shown()).toEqual([`Get ready · ${OPENS}`, OPENS]);
});

test("rings on time on a phone whose clock is wrong", async () => {
  await following({}, { prepare: () => (phone.server.clockAhead = 5 * MINUTE) });
  expect(phone.alarms()).toEqual(["11 09:55", "15 08:55"]);
  phone.goTo("11 09:55");
  await phone.wake();
  expect([phone.shown(), phone.alarms()]).toEqual([[OPENS], ["15 08:55"]]);
});

test("keeps the soonest when there are more than an iPhone holds", async () => {
  phone = await newPhone({ os: "ios" });
  const opens = Array.from({ length: 70 }, (_, index) => at("2027-01-11 10:00") + index * MINUTE);
  for (const time of [...opens].reverse()) {
    const { id } = phone.server.add({ applyStart: toIso(time) });
    phone.server.follows.set(id, { createdAt: phone.server.now(), application: null });
  }
  await phone.open();
  await phone.signIn();
  expect([...phone.system.alarms.values()].sort()).toEqual(opens.slice(0, 60));
});

test("a follow made elsewhere does not ring for its past, but the server's copy does", async () => {
  phone = await newPhone();
  course = phone.server.add(WINDOW);
  phone.server.follows.set(course.id, { createdAt: phone.server.now(), application: null });
  phone.goTo("12 08:00");
  await phone.open();
  await phone.signIn();
  expect([phone.shown(), phone.alarms()]).toEqual([[], ["15 09:00"]]);
  await serverSends("courseOpen", WINDOW.applyStart);
  expect(phone.shown()).toEqual([OPENS]);
});

describe("Android's alarms", () => {
  test("come back when the app is opened after a force-stop, even offline", async () => {
    await following();
    phone.kill();
    dropAlarms();
    phone.server.offline = true;
    await phone.open();
    expect(phone.alarms()).toEqual(["11 10:00", "15 09:00"]);
  });

  test("one that a force-stop swallowed rings on opening, once", async () => {
    await following();
    phone.kill();
    dropAlarms();
    phone.goTo("11 10:05");
    await phone.open();
    await phone.signIn();
    await serverSends("courseOpen", WINDOW.applyStart);
    expect(phone.shown()).toEqual([OPENS]);
  });

  test("Android 14 is asked for exact ones at the first opening, and they are set again", async () => {
    const prepare = () => (phone.system.exactAlarms = false);
    await following({ applyStart: null }, { device: { version: 34 }, prepare });
    const question = () => phone.app("stores/confirmation").useConfirmation.getState().question;
    expect(question()).toBeNull();

    await phone.follow(phone.server.add({ ...WINDOW, applyEnd: null }));
    question().answer(true);
    await settle();
    expect(phone.intents).toEqual([
      [
        "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
        { data: expect.stringMatching(/^package:/) },
      ],
    ]);
    expect(phone.alarms()).toEqual(["11 11:00", "15 10:00"]);
    phone.system.exactAlarms = true;
    await phone.comeBack();
    expect(phone.alarms()).toEqual(["11 10:00", "15 09:00"]);

    await phone.follow(phone.server.add(WINDOW));
    expect(question()).toBeNull();
  });

  test("a late one is overtaken when the server's copy arrives", async () => {
    await following({}, { prepare: () => (phone.system.exactAlarms = false) });
    phone.goTo("11 10:00");
    await serverSends("courseOpen", WINDOW.applyStart);
    expect(phone.shown()).toEqual([OPENS]);
    phone.goTo("11 11:00");
    expect(phone.shown()).toEqual([OPENS]);
  });

  test("Expo Go, which refuses the channel, rings on the default one", async () => {
    const prepare = () => Object.assign(phone.system, { inExpoGo: true, permission: "unasked" });
    await following({}, { prepare });
    phone.goTo("11 10:00");
    expect(phone.system.shown).toMatchObject([{ channel: "fallback" }]);
  });
});

test("an alert that the phone refused is not promised, and arrives all the same", async () => {
  await following({}, { prepare: () => (phone.system.refusesToSchedule = true) });
  expect(phone.toasts).toEqual([expect.stringMatching(/could not set the alert/)]);
  expect(nextAlert()).toBe("unscheduled");
  phone.goTo("11 10:00");
  await serverSends("courseOpen", WINDOW.applyStart);
  expect(phone.shown()).toEqual([OPENS]);
});

test("a revoked permission is said, and giving it back sets the alarms again", async () => {
  await following();
  phone.system.permission = "denied";
  dropAlarms();
  await phone.open();
  expect(nextAlert()).toBe("unscheduled");
  phone.system.permission = "granted";
  await phone.comeBack();
  expect(phone.alarms()).toEqual(["11 10:00", "15 09:00"]);
  expect(nextAlert()).toEqual({ at: at("2027-01-11 10:00"), kind: "courseOpen" });
});

test("the follows, ledger and alarms of release 0.1.0 carry over, and nothing rings again", async () => {
  phone = await newPhone();
  course = phone.server.add(WINDOW);
  const other = phone.server.add({ applyStart: null, applyEnd: isoAt("2027-01-18 18:00") });
  const waiting = `courseClose.${other.id}.2027-01-18`;
  const dueAt = {
    [`courseOpen.${course.id}.2027-01-11`]: at("2027-01-11 10:00"),
    [`courseClose.${course.id}.2027-01-15`]: at("2027-01-15 09:00"),
    [waiting]: at("2027-01-18 09:00"),
  };
  const stores = {
    follows: { courseIds: [course.id, other.id] },
    alertLedger: { dueAt },
    rememberedName: { username: "reader" },
  };
  for (const [name, state] of Object.entries(stores)) {
    await phone.storage.setItem(name, JSON.stringify({ state, version: 1 }));
  }
  phone.system.pending.set(waiting, { identifier: waiting });
  phone.system.alarms.set(waiting, dueAt[waiting]);
  for (const { id } of [course, other]) {
    phone.server.follows.set(id, { createdAt: phone.server.now(), application: null });
  }

  phone.goTo("15 11:00");
  await phone.open();
  expect(phone.alarms()).toEqual(["18 09:00"]);
  await phone.signIn();
  await serverSends("courseClose", WINDOW.applyEnd);
  expect([phone.shown(), phone.alarms()]).toEqual([[], ["18 09:00"]]);
});
