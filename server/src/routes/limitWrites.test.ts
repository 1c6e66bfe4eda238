import { expect, test } from "vitest";
import { readSettings } from "../config/settings";
import { signedIn } from "../testing/accounts";
import { serverForTest } from "../testing/serverForTest";

async function statuses(count, send) {
  const seen = [];
  for (let index = 0; index < count; index++) seen.push((await send(index)).status);
  return seen;
}

const signUpVia = (server, forwardedFor) =>
  fetch(`${server.url}/api/auth/sign-up`, {
    method: "POST",
    headers: { "x-forwarded-for": forwardedFor },
  });

test("is on by default", () => {
  expect(readSettings({}).writesPerMinute).toBe(300);
});

test("limits each user apart, and never a read", async () => {
  const server = await serverForTest({ writesPerMinute: 2 });
  const [busy, neighbour] = [await signedIn(server), await signedIn(server)];
  const write = ({ token }) =>
    server.call("POST", "/api/feedback", { token, body: { category: "bug", body: "안 열려요" } });

  expect(await statuses(3, () => write(busy))).toEqual([201, 201, 429]);
  expect((await write(busy)).body.code).toBe("tooManyRequests");
  expect((await write(neighbour)).status).toBe(201);
  for (const path of ["/api/courses", "/api/feedback"]) {
    expect(await statuses(3, () => server.call("GET", path, busy))).toEqual([200, 200, 200]);
  }
});

test("never counts the web app's files or pages", async () => {
  const server = await serverForTest({ writesPerMinute: 2 });
  for (const url of ["/", "/favicon.ico", "/courses/any"]) {
    const open = () => fetch(server.url + url, { headers: { accept: "text/html" } });
    expect(await statuses(3, open)).not.toContain(429);
  }
});

test("lets a crowd sign in from one address, but not one person without end", async () => {
  const server = await serverForTest({ writesPerMinute: 2 });
  const signIn = ({ username, password }) =>
    server.call("POST", "/api/auth/sign-in", { body: { username, password } });
  expect(await statuses(3, async () => signIn(await signedIn(server)))).toEqual([200, 200, 200]);
  const busy = await signedIn(server);
  expect(await statuses(3, () => signIn(busy))).toEqual([200, 200, 429]);
});

test.each([
  [undefined, 429],
  ["127.0.0.1", 400],
])("with trusted proxy %s, a third address's sign-up gets %i", async (trustProxy, third) => {
  const server = await serverForTest({ writesPerMinute: 2, trustProxy });
  expect(await statuses(3, (index) => signUpVia(server, `192.0.2.${index}`))).toEqual([
    400,
    400,
    third,
  ]);
});
