import { execFileSync } from "node:child_process";
import { DAY, toIso } from "@local-courses/core/rules/koreaTime";
import { expect, onTestFinished, test } from "vitest";
import { signedIn } from "../server/src/testing/accounts";
import { realCity } from "./realCity";

function childrenOf(server) {
  const table = execFileSync("ps", ["-A", "-o", "pid=,ppid="], { encoding: "utf8" });
  const rows = table.split("\n").map((line) => line.trim().split(/\s+/).map(Number));
  return rows.filter(([, parent]) => parent === server.child.pid).map(([pid]) => pid);
}

/** A server whose reader is waiting for the sites, which answer once `answer` is called. */
async function serverMidRead() {
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  const city = await realCity({ feedsAnswer: answered });
  const server = await city.startWith({
    NODE_OPTIONS: `--import=${new URL("skipMinute.mjs", import.meta.url)}`,
  });
  // A frozen reader cannot notice that a failed test has killed its server.
  onTestFinished(() => void (childrenOf(server).length && process.kill(-server.child.pid, 9)));
  const sources = () => city.db.selectFrom("sources").selectAll().execute();
  await expect.poll(async () => (await sources()).every(({ leaseId }) => leaseId)).toBe(true);
  const runsOfDaily = () =>
    city.db
      .selectFrom("scrapeRuns")
      .selectAll()
      .where("sourceId", "=", "daily")
      .orderBy("finishedAt")
      .execute();
  const makeDue = () =>
    city.db
      .updateTable("sources")
      .set({ nextRunAt: toIso(0) })
      .execute();
  return { ...city, server, reader: childrenOf(server)[0], answer, sources, runsOfDaily, makeDue };
}

test.each([
  ["killed", "SIGKILL", "ended with SIGKILL"],
  ["frozen", "SIGSTOP", "hung and was killed"],
])("a %s reader is logged, and replaced after a wait", async (_name, signal, logged) => {
  const { printed, server, reader, answer, sources, runsOfDaily, makeDue } = await serverMidRead();
  const skipMinute = () => server.child.kill("SIGUSR2");
  process.kill(reader, signal);
  answer();
  if (signal === "SIGKILL") await expect.poll(() => childrenOf(server)).toEqual([]);

  skipMinute();
  await expect.poll(() => printed.join("")).toContain(logged);
  await expect.poll(async () => (await runsOfDaily()).length).toBeGreaterThan(0);
  const [run] = await runsOfDaily();
  expect(run).toMatchObject({ status: "failed", reason: expect.stringContaining("stopped") });
  const { nextRunAt } = (await sources()).find(({ id }) => id === "daily");
  expect(Date.parse(nextRunAt) - Date.parse(run.startedAt)).toBeGreaterThanOrEqual(60_000);

  skipMinute();
  await makeDue();
  await expect.poll(async () => (await runsOfDaily()).at(-1).status).toBe("ok");
});

test("a frozen reader does not outlast SIGTERM", async () => {
  const { server, reader } = await serverMidRead();
  process.kill(reader, "SIGSTOP");
  server.child.kill();
  await expect.poll(() => server.child.exitCode, { timeout: 45_000 }).toBe(0);
  expect(() => process.kill(reader, 0)).toThrow("ESRCH");
});

test("Run now takes the place of the reader at work, and logs no failure", async () => {
  const { inside, server, reader, answer, runsOfDaily } = await serverMidRead();
  const { token } = await signedIn(inside, { role: "staff" });
  expect((await server.call("POST", "/admin/scrape-runs", token)).status).toBe(202);
  await expect.poll(() => childrenOf(server)).not.toContain(reader);
  answer();
  await expect.poll(runsOfDaily).toMatchObject([{ status: "ok" }]);
});

test("a source that was read while the clock ran a month ahead is read again", async () => {
  const { db, start } = await realCity();
  const ahead = toIso(Date.now() + 30 * DAY);
  await db.updateTable("sources").set({ nextRunAt: ahead, lastFetchedAt: ahead }).execute();
  await start();
  await expect.poll(() => db.selectFrom("scrapeRuns").select("id").execute()).toHaveLength(4);
});
