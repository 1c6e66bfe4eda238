import type { Context } from "../context";
import { pruneAccountRecords } from "../controllers/accounts/account";
import { announceNewCourses } from "../controllers/alerts/announceNewCourses";
import { sendCourseAlerts } from "../controllers/alerts/sendCourseAlerts";
import { pruneImages } from "../controllers/market/images";
import { followUpOrders } from "../controllers/market/settleOrder";
import { pruneNews } from "../controllers/news/pruneNews";
import { reportSources } from "../controllers/sources/reportSources";
import { isSweepDue, pruneScrapeLog } from "../controllers/sources/sweep";

const CATCHING_UP_SECONDS = 15 * 60;

export interface TimedJob {
  /** A cron pattern with seconds, in Korea time. */
  every: string;
  run(context: Context): Promise<unknown>;
}

/** Every timed job. Each also runs at start, and is safe to run on two servers at once. */
export const TIMED_JOBS = {
  readDueSources: {
    every: "*/15 * * * * *",
    run: async (context) => (await isSweepDue(context)) && context.readSources(),
  },
  reportSources: {
    every: "50 * * * * *",
    run: (context) =>
      reportSources(context, { justStarted: process.uptime() < CATCHING_UP_SECONDS }),
  },
  pruneNews: { every: "0 20 * * * *", run: pruneNews },
  pruneScrapeLog: { every: "0 10 4 * * *", run: pruneScrapeLog },
  sendCourseAlerts: { every: "1 * * * * *", run: sendCourseAlerts },
  announceNewCourses: { every: "40 * * * * *", run: announceNewCourses },
  pruneAccountRecords: { every: "0 20 4 * * *", run: pruneAccountRecords },
  followUpOrders: { every: "*/20 * * * * *", run: followUpOrders },
  pruneImages: { every: "0 20 4 * * *", run: pruneImages },
} satisfies Record<string, TimedJob>;
