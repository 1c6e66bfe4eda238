import { DAY, MINUTE } from "@local-courses/core/rules/koreaTime";
import { expect, onTestFinished, test, vi } from "vitest";
import { startJobs } from "./startJobs";

const run = vi.hoisted(() => vi.fn(async () => {}));
vi.mock("./timedJobs", () => ({ TIMED_JOBS: { tick: { every: "*/15 * * * * *", run } } }));

test("jobs go on after the clock jumps ahead and is corrected", async () => {
  vi.useFakeTimers();
  const stop = startJobs({});
  onTestFinished(() => stop().then(() => void vi.useRealTimers()));
  for (const jump of [30 * DAY, -30 * DAY]) {
    vi.setSystemTime(Date.now() + jump);
    run.mockClear();
    await vi.advanceTimersByTimeAsync(2 * MINUTE);
    expect(run.mock.calls.length).toBeGreaterThan(4);
  }
});
