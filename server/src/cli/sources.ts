import { confirmAllRemovals } from "../controllers/courses/heldRemovals";
import { describeRun } from "../controllers/sources/describeRun";
import { checkSources, sweep } from "../controllers/sources/sweep";
import { withContext } from "./withContext";

export function scrape({ full }: { full?: boolean }): Promise<void> {
  return withContext(async (context) => {
    // A second `scrape` is how an operator at the command line agrees to a mass removal.
    await confirmAllRemovals(context);
    let done = 0;
    const runs = await sweep(context, {
      force: true,
      full,
      onRun: (run, total) => console.log(`[${++done}/${total}] ${describeRun(run)}`),
    });
    const failed = runs.filter((run) => run.status === "failed").length;
    console.log(`${runs.length - failed} sources read, ${failed} failed`);
    if (failed > 0) process.exitCode = 1;
  });
}

export function checkAllSources(): Promise<void> {
  return withContext(
    async (context) => {
      const checks = await checkSources(context);
      const rows = checks.map(({ topic, id, name, found, failure, warnings }) => [
        `${topic}/${id}`,
        { name, result: failure ? "failed" : "ok", found, why: failure ?? warnings[0] ?? "" },
      ]);
      console.table(Object.fromEntries(rows));
      if (checks.some((check) => check.failure)) process.exitCode = 1;
    },
    { database: { sqlitePath: ":memory:" } },
  );
}
