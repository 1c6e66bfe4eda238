import { randomUUID } from "node:crypto";
import { stat } from "node:fs/promises";
import { expect, onTestFinished, test, vi } from "vitest";
import {
  countersOf,
  countWrongPassword,
  DEVICES_KEPT,
  PAUSE,
  PER_ADDRESS,
  PER_CALLER,
  PER_NAME,
} from "../../controllers/accounts/guessLimits";
import {
  checkPassword,
  HASHES_AT_ONCE,
  HASHES_WAITING,
  hashPassword,
  LONGEST_WAIT,
  setPassword,
} from "../../controllers/accounts/passwords";
import { signedIn } from "../../testing/accounts";
import { serverForTest } from "../../testing/serverForTest";

const CARRIER = "192.0.2.1";
const ELSEWHERE = "198.51.100.1";

async function cityWithOwner() {
  const server = await serverForTest();
  const owner = await signedIn(server, { username: "owner" });
  async function signIn({ address = CARRIER, ...body } = {}) {
    const reply = await server.app.inject({
      method: "POST",
      url: "/api/auth/sign-in",
      remoteAddress: address,
      payload: { username: "owner", password: owner.password, ...body },
    });
    return reply.statusCode;
  }
  async function guess(times, how = () => ({})) {
    const statuses = [];
    for (let index = 0; index < times; index++) {
      statuses.push(await signIn({ password: `guess ${index}`, ...how(index) }));
    }
    return statuses.filter((status) => status === 401).length;
  }
  return { server, owner, signIn, guess };
}

test("a stranger behind the same address cannot keep out the owner's device or session", async () => {
  const { server, owner, signIn, guess } = await cityWithOwner();
  const deviceId = randomUUID();
  await signIn({ deviceId });
  expect(await guess(15, () => ({ deviceId: randomUUID() }))).toBe(PER_CALLER.allowed);

  expect(await signIn({ deviceId })).toBe(200);
  expect(await signIn({ address: ELSEWHERE })).toBe(200);
  expect(await guess(1)).toBe(0);
  const body = { currentPassword: owner.password, newPassword: "a new password" };
  expect((await server.call("PUT", "/api/account/password", { ...owner, body })).status).toBe(204);
  await guess(PER_CALLER.allowed);
  expect(await signIn({ deviceId, password: body.newPassword })).toBe(200);
});

test("the device that signed up is known from the start", async () => {
  const { server, signIn, guess } = await cityWithOwner();
  const body = { username: "newcomer", password: "long enough", deviceId: randomUUID() };
  await server.call("POST", "/api/auth/sign-up", { body });
  await guess(PER_CALLER.allowed, () => ({ username: body.username }));
  expect(await signIn(body)).toBe(200);
});

test("guesses from many addresses are slowed too, and still spare the owner's device", async () => {
  const { server, signIn, guess } = await cityWithOwner();
  const deviceId = randomUUID();
  await signIn({ deviceId });
  const anywhere = (index) => ({ address: `203.0.113.${index}` });
  expect(await guess(PER_NAME.allowed + 5, anywhere)).toBe(PER_NAME.allowed);
  expect(await signIn({ deviceId })).toBe(200);
  server.clock.now += PAUSE;
  expect(await guess(5, anywhere)).toBe(1);
});

test.each(["owner", "nobody"])("guesses at %s gain nothing side by side", async (username) => {
  const { server, signIn } = await cityWithOwner();
  const guesses = await Promise.all(
    Array.from({ length: 30 }, () => signIn({ username, password: "x" })),
  );
  const checked = guesses.filter((status) => status === 401);
  expect(checked.length).toBeLessThan(PER_CALLER.allowed + HASHES_AT_ONCE);
  expect(await signIn({ username })).toBe(429);
  server.clock.now += PAUSE;
  expect(await signIn({ username })).toBe(username === "owner" ? 200 : 401);
});

test("a known device is limited as well, and is known for its own account only", async () => {
  const { server, signIn, guess } = await cityWithOwner();
  const [ownDevice, neighbourDevice] = [randomUUID(), randomUUID()];
  const neighbour = await signedIn(server);
  await signIn({ deviceId: ownDevice });
  await signIn({ deviceId: neighbourDevice, username: neighbour.username });
  await guess(PER_CALLER.allowed);
  expect(await guess(1, () => ({ deviceId: neighbourDevice }))).toBe(0);
  expect(await guess(15, () => ({ deviceId: ownDevice }))).toBe(PER_CALLER.allowed);
});

test("one address cannot try a password on name after name", async () => {
  const { server, signIn } = await cityWithOwner();
  const { context } = server;
  const deviceId = randomUUID();
  await signIn({ deviceId });
  for (let index = 0; index < PER_ADDRESS.allowed; index++) {
    const counters = await countersOf(context.db, `name${index}`, { address: CARRIER });
    await countWrongPassword(context, counters);
  }
  expect([await signIn(), await signIn({ deviceId })]).toEqual([429, 200]);
});

test("right passwords are never counted, and only the latest devices are kept", async () => {
  const { server, signIn } = await cityWithOwner();
  for (let count = 0; count <= Math.max(PER_CALLER.allowed, DEVICES_KEPT); count++) {
    expect(await signIn({ deviceId: randomUUID() })).toBe(200);
  }
  const devices = await server.context.db.selectFrom("knownDevices").selectAll().execute();
  expect(devices).toHaveLength(DEVICES_KEPT);
});

test("the operator's reset ends a pause", async () => {
  const { server, owner, signIn, guess } = await cityWithOwner();
  await guess(PER_CALLER.allowed);
  await setPassword(server.context, owner.user, "a new password");
  expect(await signIn({ password: "a new password" })).toBe(200);
});

test("a file is read ahead of the passwords that wait to be hashed", async () => {
  let hashed = 0;
  const hashes = Array.from({ length: 40 }, () => hashPassword("waiting").then(() => hashed++));
  await hashes[0];
  await stat(import.meta.dirname);
  expect(hashed).toBeLessThan(30);
  await Promise.all(hashes);
});

function stopStopwatch() {
  vi.useFakeTimers({ toFake: ["performance"] });
  onTestFinished(() => vi.useRealTimers());
}

test("a password that has waited almost as long as the app does is refused, not hashed", async () => {
  stopStopwatch();
  const late = hashPassword("late").catch(({ code }) => code);
  vi.advanceTimersByTime(LONGEST_WAIT + 1);
  const fresh = hashPassword("fresh");
  expect([await late, await fresh]).toEqual([
    "tooManyRequests",
    expect.stringMatching(/^\$argon2/),
  ]);
});

test("the line for hashing has an end", async () => {
  stopStopwatch();
  const { server, owner, guess } = await cityWithOwner();
  // A paused name waits in line like any other, and costs no hash.
  await guess(PER_CALLER.allowed);
  const codes = await Promise.all(
    Array.from({ length: HASHES_AT_ONCE + HASHES_WAITING + 1 }, () =>
      checkPassword(server.context, owner, { address: CARRIER }).catch(({ code }) => code),
    ),
  );
  expect([codes[HASHES_WAITING - 1], codes.at(-1)]).toEqual(["tooManyAttempts", "tooManyRequests"]);
});
