import { MINUTE, SECOND } from "@local-courses/core/rules/koreaTime";
import { tap } from "expo-notifications";
import { newPhone, settle } from "../../testing/alertPhone";

const match = { kind: "keyword", refId: "c1", title: "코딩 교실", keyword: "코딩", count: 1 };
let phone;
let server;
let course;

const gateway = () => phone.app("services/alerts/pushGateway").localPushGateway;
const stores = () => phone.app("stores/follows");

async function apply(application) {
  phone.app("services/alerts/applications").setApplication(course, application);
  await settle();
}

beforeEach(async () => {
  phone = await newPhone();
  ({ server } = phone);
  course = server.add();
  await phone.open();
});

test("a guest's follow waits for sign-in, asks permission, and saves the push token", async () => {
  phone.system.permission = "unasked";
  await phone.follow(course);
  expect(phone.screens).toEqual([["SignIn"]]);
  await phone.signIn();
  expect(server.pushToken).toBe(await gateway().register());
  expect([server.follows.has(course.id), phone.alarms()]).toEqual([true, ["20 09:00"]]);
});

test("a follow that meets an expired token resumes after sign-in", async () => {
  await phone.signIn();
  server.refusesTokens = true;
  await phone.follow(course);
  expect(phone.screens.at(-1)).toEqual(["SignIn"]);
  server.refusesTokens = false;
  await phone.signIn();
  expect(server.follows.has(course.id)).toBe(true);
});

test.each(["denied", "switchedOff"])(
  "permission %s shows the prompt and saves nothing",
  async (permission) => {
    phone.system.permission = permission;
    await phone.signIn();
    await phone.follow(course);
    expect(await gateway().permissionStatus()).toBe("denied");
    expect(await gateway().register()).toBeNull();
    const { question } = phone.app("stores/confirmation").useConfirmation.getState();
    expect([question.title, server.follows.size]).toEqual(["Turn on notifications", 0]);
  },
);

test("follows are readable after a restart, offline and with no sign-in", async () => {
  await phone.signIn();
  await phone.follow(course);
  server.offline = true;
  await phone.open();
  expect(phone.app("services/alerts/savedCourses").followedCourses()).toEqual([course]);
});

describe.each([
  ["refuses its token", () => settle(20 * SECOND)],
  ["is asked at the next start", () => phone.open()],
])("when the server %s, a phone", (_when, hearFromServer) => {
  async function alarmsLeft(state) {
    await phone.signIn();
    await phone.follow(course);
    Object.assign(server, { refusesTokens: true }, state);
    await hearFromServer();
    return phone.alarms();
  }

  test("goes on alerting for an account that is still there", async () => {
    expect(await alarmsLeft({})).toEqual(["20 09:00"]);
  });

  test("stops for one that was deleted on another device", async () => {
    expect(await alarmsLeft({ accountExists: false })).toEqual([]);
    expect(stores().useFollows.getState().courseIds).toEqual([]);
  });
});

test("an app that stays open with no token learns that its account was deleted", async () => {
  await phone.signIn();
  await phone.follow(course);
  await phone.open();
  server.accountExists = false;
  await settle(5 * MINUTE);
  expect(phone.alarms()).toEqual([]);
});

describe("an application", () => {
  test("stops the closing alert with no token, and reaches the follow at the next sign-in", async () => {
    await phone.signIn();
    await phone.follow(course);
    await phone.open();
    await apply("applied");
    expect(phone.alarms()).toEqual([]);
    await phone.signIn();
    expect(server.follows.get(course.id).application).toBe("applied");

    await apply(null);
    expect([server.follows.get(course.id).application, phone.alarms()]).toEqual([
      null,
      ["20 09:00"],
    ]);
  });

  test("by a guest outlasts the list, and holds for each later follow", async () => {
    await apply("waiting");
    server.unlisted = server.courses.splice(0);
    await phone.open();
    expect(stores().useSavedCourses.getState().byId).toEqual({ [course.id]: course });
    await phone.signIn();
    for (const following of [true, false, true]) await phone.follow(course, following);
    expect([server.follows.get(course.id).application, phone.alarms()]).toEqual(["waiting", []]);
  });

  test("made on another device stops the alert here", async () => {
    await phone.signIn();
    await phone.follow(course);
    server.follows.get(course.id).application = "applied";
    await phone.open();
    await phone.signIn();
    expect(stores().useApplications.getState().byCourse).toEqual({ [course.id]: "applied" });
    expect(phone.alarms()).toEqual([]);
  });
});

test("collects the inbox while signed in, shows each push once, and opens its course", async () => {
  await phone.signIn();
  server.notify(match);
  await settle(60 * SECOND);
  expect(phone.system.shown).toMatchObject([{ content: { title: "코딩 교실" } }]);
  tap(phone.system.shown[0]);
  expect(phone.screens).toEqual([["CourseDetail", { id: "c1" }]]);
});

test.each([
  [[{ ...match, count: 3 }], ["KeywordMatches", { id: "n0" }]],
  [[match, { ...match, refId: "c2" }], ["Alerts"]],
])("several courses or notifications make one push (%#)", async (inbox, screen) => {
  inbox.forEach(server.notify);
  await phone.signIn();
  expect(phone.system.shown).toHaveLength(1);
  tap(phone.system.shown[0]);
  expect(phone.screens).toEqual([screen]);
});

test("the tap that launched the app opens its course, once", async () => {
  phone.kill();
  tap({ content: { data: { message: { kind: "courseOpen", refId: "c2" } } } });
  await phone.open();
  await phone.open();
  expect(phone.screens).toEqual([["CourseDetail", { id: "c2" }]]);
});

test("the local gateway fires a push on demand", () => {
  gateway().fire({ kind: "courseClose", refId: "c3" });
  expect(phone.screens).toEqual([["CourseDetail", { id: "c3" }]]);
});

test("an order's push opens the order, after sign-in", async () => {
  gateway().fire({ kind: "order", refId: "o1" });
  await phone.signIn();
  expect(phone.screens).toEqual([["SignIn"], ["OrderResult", { id: "o1" }]]);
});
