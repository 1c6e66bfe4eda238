import { spawnSync, type SpawnSyncReturns } from "node:child_process";
import { join } from "node:path";

const MAIN = join(import.meta.dirname, "../cli/main.ts");

/** Runs a command from source, with `env` as its whole environment. */
export const runCli = (
  args: string[],
  env: NodeJS.ProcessEnv,
  input?: string,
): SpawnSyncReturns<string> =>
  spawnSync(process.execPath, ["--import", "tsx", MAIN, ...args], { env, input, encoding: "utf8" });
