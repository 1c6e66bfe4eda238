import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { addDays, DAY, koreaDay, toIso } from "@local-courses/core/rules/koreaTime";
import { onTestFinished } from "vitest";
import { folderForTest } from "../server/src/testing/folderForTest";
import { TEST_CITY } from "../server/src/testing/fixedRecords";
import { addProduct, CONTACT } from "../server/src/testing/marketRecords";
import { rssFeed } from "../server/src/testing/newsPages";
import { readyAddress } from "../server/src/testing/readyAddress";
import { serverForTest } from "../server/src/testing/serverForTest";
import { sharedDatabase } from "../server/src/testing/sharedDatabase";
import { siteForTest } from "../server/src/testing/siteForTest";

const BUNDLE = join(import.meta.dirname, "../dist/server/main.js");
export const STORIES_PER_READ = 20;

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  exit: Promise<unknown[]>;
  call(method: string, path: string, token?: string, body?: object): Promise<Response>;
}

/** Answers every read with new stories, after a pause that keeps the sweep under way. */
function endlessFeeds(pause: () => number, allowed: Promise<unknown>) {
  let told = 0;
  return siteForTest(async () => {
    await Promise.all([sleep(pause()), allowed]);
    const story = () => ({
      title: `한빛시 소식 ${++told}호`,
      link: `/story/${told}`,
      date: toIso(Date.now()),
      text: `한빛시가 ${told}번째 소식을 전했습니다.`,
    });
    return rssFeed(Array.from({ length: STORIES_PER_READ }, story));
  });
}

/**
 * A city served by real processes on the real clock. `inside` is a server in this process with no
 * timed jobs, through which a test prepares and inspects the same database.
 */
export async function realCity({
  stock = 100_000,
  feedPause = (): number => 0,
  feedsAnswer = Promise.resolve(),
} = {}) {
  const site = await endlessFeeds(feedPause, feedsAnswer);
  const news = TEST_CITY.news!.map((source) => ({ ...source, url: `${site.url}/${source.id}` }));
  const institutions = [{ ...TEST_CITY.institutions![0]!, url: `${site.url}/courses` }];
  const city = { ...TEST_CITY, news, institutions };
  const database = await sharedDatabase();
  const inside = await serverForTest({ city, database, now: Date.now() });
  const saleEnd = Date.now() + 3 * DAY;
  const product = await addProduct(inside, {
    stock,
    saleDeadline: toIso(saleEnd),
    deliveryDate: addDays(koreaDay(saleEnd), 2),
  });

  const env = {
    PORT: "0",
    WRITES_PER_MINUTE: "0",
    CITY: join(folderForTest({ "city.json": JSON.stringify(city) }), "city.json"),
    ...("sqlitePath" in database
      ? { DATA_DIR: join(database.sqlitePath, "..") }
      : { DATABASE_URL: database.postgresUrl }),
  };
  const printed: string[] = [];

  async function startWith(settings: NodeJS.ProcessEnv): Promise<ServerProcess> {
    const child = spawn(process.execPath, [BUNDLE, "start"], {
      env: { ...env, ...settings },
      detached: true,
    });
    const exit = once(child, "close");
    onTestFinished(async () => void (child.kill("SIGKILL"), await exit));
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding("utf8").on("data", (text) => printed.push(text));
    }
    const url = await readyAddress(child);
    const call: ServerProcess["call"] = (method, path, token, body) =>
      fetch(`${url}/api${path}`, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body && { "content-type": "application/json" }),
        },
        body: body && JSON.stringify(body),
      });
    return { url, child, exit, call };
  }

  const order = { ...CONTACT, method: "pickup", items: [{ productId: product.id, qty: 1 }] };
  return {
    env,
    inside,
    database,
    db: inside.context.db,
    site,
    product,
    order,
    printed,
    start: () => startWith({}),
    startWith,
  };
}
