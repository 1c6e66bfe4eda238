import { join } from "node:path";
import { expect, test } from "vitest";
import { signedIn } from "../testing/accounts";
import { folderForTest } from "../testing/folderForTest";
import { runCli } from "../testing/runCli";
import { serverForTest } from "../testing/serverForTest";

async function city() {
  const folder = folderForTest({ "city.json": JSON.stringify({ name: "한빛" }) });
  const env = { DATA_DIR: folder, CITY: join(folder, "city.json") };
  const server = await serverForTest({ database: { sqlitePath: join(folder, "city.sqlite") } });
  return {
    server,
    cli: (args, input) => runCli(args, env, input),
    signIn: async (username, password) =>
      (await server.call("POST", "/api/auth/sign-in", { body: { username, password } })).body,
  };
}

test("make-staff prints a password that works", async () => {
  const { cli, signIn } = await city();
  const [, password] = cli(["make-staff", "Desk"]).stdout.match(/Password: (\S+)/);
  expect((await signIn("desk", password)).user.role).toBe("staff");
});

test("make-staff promotes someone's account only when told to", async () => {
  const { server, cli } = await city();
  const account = await signedIn(server, { username: "admin" });
  const role = async () => (await server.call("GET", "/api/account", account)).body.role;
  expect(cli(["make-staff", "admin"])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("--existing"),
  });
  expect(await role()).toBe("resident");
  cli(["make-staff", "admin", "--existing"]);
  expect(await role()).toBe("staff");
});

test("reset-password reads standard input, and signs the account out", async () => {
  const { server, cli, signIn } = await city();
  const account = await signedIn(server);
  const { stdout } = cli(
    ["reset-password", account.username, "--password-stdin"],
    "chosen words\r\n",
  );
  expect(stdout).not.toContain("chosen");
  expect((await server.call("GET", "/api/account", account)).status).toBe(401);
  expect((await signIn(account.username, "chosen words")).user.id).toBe(account.user.id);
  expect(cli(["reset-password", "nobody"]).stderr).toBe("There is no account named nobody.\n");
});
