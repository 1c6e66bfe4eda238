import { SECOND } from "@local-courses/core/rules/koreaTime";
import { isoAt } from "@local-courses/core/testing/courses";
import { BackgroundTaskResult, system } from "expo-background-task";
import { dropAlarms, tap } from "expo-notifications";
import { newPhone, settle } from "../../testing/alertPhone";

let phone;
let course;

const sendMatch = (...courses) =>
  phone.server.notify({
    kind: "keyword",
    keyword: "코딩",
    refId: courses[0].id,
    title: courses[0].title,
    count: courses.length,
    courseIds: courses.map(({ id }) => id),
  });

// A resident follows a course, holds a keyword, and closes the app.
beforeEach(async () => {
  phone = await newPhone();
  course = phone.server.add({ title: "예전 코딩" });
  const filters = { audience: null, institutionId: null };
  phone.server.keywords = [{ keyword: "코딩", ...filters, createdAt: phone.server.now() }];
  await phone.open();
  await phone.signIn();
  await phone.follow(course);
  await settle(2 * SECOND);
  phone.kill();
  phone.goTo("07 06:00");
  phone.server.requests = [];
});

test("makes one conditional request for the list, with no token on the wire or the device", async () => {
  expect(await phone.wake()).toEqual([BackgroundTaskResult.Success]);
  await phone.wake();
  expect(phone.server.requests).toEqual([
    { route: "get /accounts/u1", status: 200, token: undefined },
    { route: "get /courses", status: 200, token: undefined },
    { route: "get /accounts/u1", status: 200, token: undefined },
    { route: "get /courses", status: 304, token: undefined },
  ]);
  const stored = await phone.storage.multiGet(await phone.storage.getAllKeys());
  expect(JSON.stringify(stored)).not.toMatch(/token/i);
  expect(phone.shown()).toEqual([]);
});

test("moves the alarm of a moved deadline, and the older saved list does not move it back", async () => {
  phone.server.revise(course, { applyEnd: isoAt("2027-01-12 18:00") });
  await phone.wake();
  expect(phone.alarms()).toEqual(["12 09:00"]);
  phone.server.offline = true;
  await phone.open();
  expect(phone.alarms()).toEqual(["12 09:00"]);
});

test("a deadline pulled forward to today rings at once", async () => {
  phone.goTo("07 11:00");
  phone.server.revise(course, { applyEnd: isoAt("2027-01-07 18:00") });
  await phone.wake();
  expect([phone.shown(), phone.alarms()]).toEqual([["Registration closes Thu, Jan 7 18:00"], []]);
});

test("tells of a course that was withdrawn and has since left the list", async () => {
  phone.server.revise(course, { removedAt: phone.server.now() });
  phone.server.unlisted = phone.server.courses.splice(0);
  phone.goTo("09 06:00");
  await phone.wake();
  expect([phone.shown(), phone.alarms()]).toEqual([[expect.stringMatching(/off its list/)], []]);
});

test("offline it fails, and still sets the alarms again", async () => {
  dropAlarms();
  phone.server.offline = true;
  expect(await phone.wake()).toEqual([BackgroundTaskResult.Failed]);
  expect(phone.alarms()).toEqual(["20 09:00"]);
});

test("a new match rings once, opens its course, and silences the server's copy", async () => {
  const match = phone.server.add({ title: "Kids 코딩 Club" });
  phone.server.add({ title: "도예" });
  sendMatch(match);
  await phone.wake();
  phone.server.add({ title: "서예" });
  await phone.wake();
  tap(phone.system.shown[0]);
  await phone.open();
  await phone.signIn();
  expect(phone.shown()).toEqual(["New course for “코딩”"]);
  expect(phone.screens).toEqual([["CourseDetail", { id: match.id }]]);
});

test("a match that the server brought first does not ring again", async () => {
  await phone.open();
  await phone.signIn();
  sendMatch(phone.server.add({ title: "코딩 1" }), phone.server.add({ title: "코딩 2" }));
  await settle(20 * SECOND);
  await phone.wake();
  expect(phone.shown()).toEqual(["코딩 1 and 1 more"]);
});

test("several matches ring once, and open a list with no sign-in", async () => {
  const courseIds = ["코딩 1", "코딩 2"].map((title) => phone.server.add({ title }).id);
  await phone.open();
  expect(phone.shown()).toEqual(["코딩 1 and 1 more"]);
  tap(phone.system.shown[0]);
  expect(phone.screens).toEqual([["FoundCourses", { keyword: "코딩", courseIds }]]);
});

test("a source's first import is silent, and its next course is not", async () => {
  const lakeside = { id: "lakeside", lastFetchedAt: null };
  phone.server.institutions.push(lakeside);
  phone.server.add({ title: "먼저 읽은 코딩", institutionId: "lakeside" });
  await phone.wake();
  phone.goTo("07 06:05");
  phone.server.add({ title: "호수 코딩 1", institutionId: "lakeside" });
  lakeside.lastFetchedAt = phone.server.now();
  await phone.wake();
  expect(phone.shown()).toEqual([]);
  phone.goTo("07 12:00");
  phone.server.add({ title: "호수 코딩 2", institutionId: "lakeside" });
  await phone.wake();
  expect(phone.system.shown).toMatchObject([{ content: { title: "호수 코딩 2" } }]);
});

test("an account deleted on another device rings no more", async () => {
  phone.server.accountExists = false;
  phone.server.add({ title: "코딩 1" });
  await phone.wake();
  expect([phone.shown(), phone.alarms()]).toEqual([[], []]);
});

test("speaks the resident's language", async () => {
  const preferences = { state: { theme: "system", language: "ko" }, version: 1 };
  await phone.storage.setItem("preferences", JSON.stringify(preferences));
  phone.server.add({ title: "코딩 1" });
  await phone.wake();
  expect(phone.shown()).toEqual(["‘코딩’ 새 강좌"]);
});

test("signing out ends it, and takes the follows and keywords off the device", async () => {
  await phone.open();
  await phone.signIn();
  phone.app("services/account").signOut();
  await settle();
  expect([system.registered.size, phone.alarms()]).toEqual([0, []]);
  const stored = await phone.storage.multiGet([
    "follows",
    "savedCourses",
    "keywords",
    "alertLedger",
  ]);
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`코딩|${course.id}`));
});
