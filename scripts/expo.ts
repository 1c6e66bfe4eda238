import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import { join } from "node:path";
import { PROJECT_ROOT } from "./buildIfStale.mjs";

export const CLIENT_ROOT = join(PROJECT_ROOT, "client");
const fromClient = createRequire(join(CLIENT_ROOT, "package.json"));
const EXPO_CLI = fromClient.resolve("expo/bin/cli");
export const EXPO_SDK = parseInt(fromClient("expo/package.json").version);

/** The arguments that start Expo's CLI without telemetry, and offline unless `env` says not. */
export function expoCommand(
  args: string[],
  env: NodeJS.ProcessEnv = {},
): { argv: string[]; cwd: string; env: NodeJS.ProcessEnv } {
  return {
    argv: [EXPO_CLI, ...args],
    cwd: CLIENT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  };
}

export function exportApp(platforms: string[], output: string, env?: NodeJS.ProcessEnv): void {
  const flags = platforms.flatMap((platform) => ["--platform", platform]);
  // Hermes has no compiler for Linux on Arm.
  if (process.platform === "linux" && process.arch === "arm64") flags.push("--no-bytecode");
  const { argv, ...options } = expoCommand(["export", ...flags, "--output-dir", output], env);
  execFileSync(process.execPath, argv, { ...options, stdio: ["ignore", 2, 2] });
}
