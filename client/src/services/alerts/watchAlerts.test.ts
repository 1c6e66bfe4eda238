import { SECOND } from "@local-courses/core/rules/koreaTime";
import { AxiosError } from "axios";
import { phone, reset, tap } from "expo-notifications";
import { at, isoAt, storedCourse, TEST_NOW } from "../../../../server/src/testing/fixedRecords";
import { useConfirmation } from "../../stores/confirmation";
import { useFollows } from "../../stores/follows";
import { endSession, useSession } from "../../stores/session";
import { authenticate, forgetFollows, signOut } from "../account";
import { api } from "../api";
import { coursesQuery } from "../courses";
import { navigationRef } from "../navigation";
import { queryClient } from "../queryClient";
import { resumeInterrupted } from "../signInFlow";
import { setFollowing } from "./follows";
import { localPushGateway } from "./pushGateway";
import { watchAlerts } from "./watchAlerts";

jest.mock("../toast");
jest.mock("../serverAddress", () => ({ SERVER_URL: "http://127.0.0.1:9" }));
jest.mock("../navigation", () => ({ navigationRef: { isReady: () => true, navigate: jest.fn() } }));

const match = { kind: "keyword", refId: "c1", title: "코딩 교실", keyword: "코딩", count: 1 };
const settle = (ms = 100) => jest.advanceTimersByTimeAsync(ms);
const times = () => [...phone.pending.values()].map(({ trigger }) => trigger.date);
let server;
let stop;

function answer({ method, url, data }) {
  const { course, inbox } = server;
  if (url === "/auth/sign-in")
    return { token: String(Math.random()), user: { id: "u1", authSubject: "reader" } };
  if (url === "/city") return { now: new Date().toISOString(), sources: [] };
  if (url === "/courses") return { courses: [course], institutions: [] };
  if (url === "/follows")
    return { follows: server.following ? [{ courseId: course.id, course }] : [] };
  if (url === "/notifications") return { notifications: JSON.parse(JSON.stringify(inbox)) };
  if (url === "/notifications/delivered") {
    const ids = inbox.filter(({ delivered }) => !delivered).map(({ id }) => id);
    for (const notification of inbox) notification.delivered = true;
    return { ids };
  }
  if (url === "/account/push-token") server.pushToken = JSON.parse(data).pushToken;
  if (url.endsWith("/follow")) server.following = method === "put";
}

async function signIn() {
  server.expired = false;
  await authenticate("sign-in", {});
  resumeInterrupted();
  await settle();
}

async function follow() {
  setFollowing(server.course.id, true);
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  jest.clearAllMocks();
  reset();
  server = { course: storedCourse(), inbox: [], following: false };
  api.defaults.adapter = async (config) => {
    const refusal = { status: 401, data: { code: "signInRequired" } };
    if (server.expired) throw new AxiosError("401", "", config, null, refusal);
    return { status: 200, headers: {}, config, data: answer(config) };
  };
  stop = watchAlerts();
  await settle();
});

afterEach(() => {
  stop();
  endSession();
  forgetFollows();
  queryClient.clear();
  useConfirmation.setState({ question: null });
});

test("a guest's follow waits for sign-in, asks permission, and saves the push token", async () => {
  phone.permission = "unasked";
  await follow();
  expect(navigationRef.navigate).toHaveBeenLastCalledWith("SignIn");
  await signIn();
  expect(server).toMatchObject({ following: true, pushToken: await localPushGateway.register() });
  expect(useFollows.getState().courseIds).toEqual([server.course.id]);
  expect(times()).toEqual([at("2027-01-20 09:00")]);
});

test("a follow that meets an expired token resumes after sign-in", async () => {
  await signIn();
  server.expired = true;
  await follow();
  expect(useSession.getState().session).toBeNull();
  await signIn();
  expect(server.following).toBe(true);
});

test.each(["denied", "switchedOff"])(
  "permission %s shows the prompt and saves nothing",
  async (permission) => {
    phone.permission = permission;
    await signIn();
    await follow();
    expect(await localPushGateway.permissionStatus()).toBe("denied");
    expect(await localPushGateway.register()).toBeNull();
    expect(useConfirmation.getState().question.title).toBe("알림을 켜 주세요");
    expect(server.following).toBe(false);
  },
);

test("with no token the alerts follow a moved deadline; only signing out ends them", async () => {
  await signIn();
  await follow();
  endSession();
  server.course = { ...server.course, applyEnd: isoAt("2027-01-22 18:00") };
  await queryClient.refetchQueries(coursesQuery);
  await settle();
  expect(times()).toEqual([at("2027-01-22 09:00")]);

  await signIn();
  signOut();
  await settle();
  expect([times(), useFollows.getState().courseIds]).toEqual([[], []]);
});

test("collects the inbox while signed in, shows each push once, and opens its course", async () => {
  await signIn();
  server.inbox.push({ ...match, id: "n1" });
  await settle(60 * SECOND);
  expect(phone.shown).toMatchObject([{ content: { title: "코딩 교실" } }]);
  tap(phone.shown[0]);
  expect(navigationRef.navigate).toHaveBeenLastCalledWith("CourseDetail", { id: "c1" });
});

test.each([
  [[{ ...match, id: "n1", count: 3 }], ["KeywordMatches", { id: "n1" }]],
  [
    [
      { ...match, id: "n1" },
      { ...match, id: "n2" },
    ],
    ["Alerts"],
  ],
])("several courses or notifications make one push (%#)", async (inbox, screen) => {
  server.inbox = inbox;
  await signIn();
  expect(phone.shown).toHaveLength(1);
  tap(phone.shown[0]);
  expect(navigationRef.navigate).toHaveBeenLastCalledWith(...screen);
});

test("the tap that launched the app opens its course, once", () => {
  stop();
  tap({ content: { data: { message: { kind: "courseOpen", refId: "c2" } } } });
  watchAlerts()();
  stop = watchAlerts();
  expect(navigationRef.navigate.mock.calls).toEqual([["CourseDetail", { id: "c2" }]]);
});

test("the local gateway fires a push on demand", () => {
  localPushGateway.fire({ kind: "courseClose", refId: "c3" });
  expect(navigationRef.navigate).toHaveBeenLastCalledWith("CourseDetail", { id: "c3" });
});

test("an order's push opens the order, after sign-in", async () => {
  localPushGateway.fire({ kind: "order", refId: "o1" });
  expect(navigationRef.navigate).toHaveBeenLastCalledWith("SignIn");
  await signIn();
  expect(navigationRef.navigate).toHaveBeenLastCalledWith("OrderResult", { id: "o1" });
});
