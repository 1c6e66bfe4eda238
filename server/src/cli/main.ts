import { Command } from "commander";
import { VERSION } from "../config/packageInfo";
import { SetupError } from "../config/SetupError";

// Each action imports its own code, so that a command loads only what it uses.
const program = new Command("local-courses").version(VERSION);

program
  .command("start")
  .description("serve the app and the API, and run the timed jobs")
  .action(async () => (await import("./start")).start());

program
  .command("scrape")
  .description("read every source now")
  .action(async () => (await import("./sources")).scrape());

program
  .command("check-sources")
  .description("try every source, store nothing, and say what worked")
  .action(async () => (await import("./sources")).checkAllSources());

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
