import { DAY, HOUR } from "@local-courses/core/rules/koreaTime";
import { expect, test } from "vitest";
import { courseSiteForTest, serverReading } from "../../testing/libraryForTest";
import { sharedDatabase } from "../../testing/sharedDatabase";
import { siteForTest } from "../../testing/siteForTest";
import { reportSources } from "./reportSources";
import { sweep } from "./sweep";

async function twoServersWithWebhook() {
  const hook = { status: 204, messages: [] };
  const { url } = await siteForTest((request, response) => {
    if (hook.status === 204) hook.messages.push(JSON.parse(request.body));
    response.writeHead(hook.status).end();
  });
  const [site, database] = [await courseSiteForTest("central", 1), await sharedDatabase()];
  const servers = [
    await serverReading([site], { database }),
    await serverReading([site], { database }),
  ];
  const report = (options) =>
    Promise.all(
      servers.map(({ context }) => reportSources({ ...context, webhookUrl: url }, options)),
    );
  const pass = (time) => servers.forEach(({ clock }) => (clock.now += time));
  async function read({ broken }) {
    site.fault = broken ? (_request, response) => response.writeHead(404).end() : undefined;
    pass(HOUR);
    await sweep(servers[0].context, { force: true });
  }
  return { hook, report, read, pass };
}

test("two servers send one message when a source breaks and one when it recovers", async () => {
  const { hook, report, read } = await twoServersWithWebhook();
  for (const broken of [false, true, true, false, false]) {
    await read({ broken });
    await report();
  }
  expect(hook.messages).toMatchObject([
    { event: "stale", source: { id: "central" }, text: expect.stringContaining("central 도서관") },
    { event: "recovered", source: { id: "central" } },
  ]);
});

test("a message that the webhook refuses is sent again", async () => {
  const { hook, report, read } = await twoServersWithWebhook();
  await read({ broken: true });
  hook.status = 500;
  await expect(report()).rejects.toThrow("answered 500");
  hook.status = 204;
  await expect.poll(() => report().then(() => hook.messages), { timeout: 20_000 }).toHaveLength(1);
});

test("missed runs are told, though not while a server catches up after its start", async () => {
  const { hook, report, pass } = await twoServersWithWebhook();
  pass(DAY);
  await report({ justStarted: true });
  expect(hook.messages).toEqual([]);
  await report();
  expect(hook.messages).toMatchObject([{ event: "stale" }]);
});
