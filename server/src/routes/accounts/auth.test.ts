import { expect, test } from "vitest";
import { TOKEN_LIFETIME } from "../../controllers/accounts/tokens";
import { signedIn } from "../../testing/accounts";
import { serverForTest } from "../../testing/serverForTest";

const signUp = (server, username, password = "long enough") =>
  server.call("POST", "/api/auth/sign-up", { body: { username, password, role: "staff" } });
const signIn = (server, username, password) =>
  server.call("POST", "/api/auth/sign-in", { body: { username, password } });
const signOut = (server, token) => server.call("POST", "/api/auth/sign-out", { token });

test("signs up a resident, storing neither the password nor the token", async () => {
  const server = await serverForTest();
  const { status, body } = await signUp(server, "reader");
  expect(status).toBe(201);
  expect(body.user).toMatchObject({ authSubject: "reader", role: "resident" });
  expect(body.user).not.toHaveProperty("passwordHash");

  const [user] = await server.context.db.selectFrom("users").selectAll().execute();
  expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
  const tokens = await server.context.db.selectFrom("tokens").selectAll().execute();
  expect(tokens).toHaveLength(1);
  expect(JSON.stringify(tokens)).not.toContain(body.token);
});

test("takes a name and password however the keyboard encodes them", async () => {
  const server = await serverForTest();
  await signUp(server, "독서Club", "비밀번호는 여덟 자");
  const name = ` ${"독서".normalize("NFD")}ＣＬＵＢ `;
  expect((await signIn(server, name, "비밀번호는 여덟 자".normalize("NFD"))).status).toBe(200);
  expect(await signUp(server, name)).toMatchObject({
    status: 409,
    body: { fields: { username: "usernameTaken" } },
  });
});

test("names the fault of each field", async () => {
  const { status, body } = await signUp(await serverForTest(), "two words", "short");
  expect(status).toBe(400);
  expect(body.fields).toEqual({ username: "badUsername", password: "tooShort" });
});

test("refuses a name of invisible letters", async () => {
  const { body } = await signUp(await serverForTest(), "\u3164\u3164");
  expect(body.fields).toEqual({ username: "badUsername" });
});

test("gives one answer for a wrong name and a wrong password", async () => {
  const server = await serverForTest();
  const { username, password } = await signedIn(server);
  const wrongPassword = await signIn(server, username, "not the one");
  expect(wrongPassword).toMatchObject({ status: 401, body: { code: "wrongCredentials" } });
  expect(await signIn(server, "nobody", password)).toEqual(wrongPassword);
});

test("a token ends at sign-out or when it expires", async () => {
  const server = await serverForTest();
  const { token, username, password } = await signedIn(server);
  const other = (await signIn(server, username, password)).body.token;
  expect((await signOut(server, token)).status).toBe(204);
  expect((await signOut(server, token)).status).toBe(401);

  server.clock.now += TOKEN_LIFETIME;
  expect((await signOut(server, other)).status).toBe(401);
  server.clock.now -= 1;
  expect((await signOut(server, other)).status).toBe(204);
});
