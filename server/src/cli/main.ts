import { Command } from "commander";
import { VERSION } from "../config/packageInfo";
import { SetupError } from "../config/SetupError";
import { READER_COMMAND } from "../jobs/readerProcess";
import { addPreviewTopic } from "./previewCommand";

// Each action imports its own code, so that a command loads only what it uses.
const program = new Command("local-courses").version(VERSION);

program
  .command("start")
  .description("serve the app and the API, and run the timed jobs")
  .action(async () => (await import("./start")).start());

program
  .command("scrape")
  .description("read every source now")
  .option("--full", "also read the course pages that were read lately")
  .action(async (flags) => (await import("./sources")).scrape(flags));

program
  .command("check-sources")
  .description("try every source, store nothing, and say what worked")
  .action(async () => (await import("./sources")).checkAllSources());

program
  .command(READER_COMMAND, { hidden: true })
  .action(async () => (await import("./readForServer")).readForServer());

const PASSWORD_STDIN = ["--password-stdin", "read the password from standard input"] as const;

program
  .command("make-staff <username>")
  .description("create a staff account, and print its password")
  .option(...PASSWORD_STDIN)
  .option("--existing", "promote an account that already exists")
  .action(async (username, flags) => (await import("./accounts")).makeStaff(username, flags));

program
  .command("reset-password <username>")
  .description("give an account a new password, and print it")
  .option(...PASSWORD_STDIN)
  .action(async (username, flags) => (await import("./accounts")).resetPassword(username, flags));

program
  .command("backup <file>")
  .description("write the whole city to a new file, while the server runs or not")
  .action(async (file) => (await import("./backups")).writeBackup(file));

const REPLACE = ["--replace", "save what the database holds as a backup, then replace it"] as const;

program
  .command("restore <file>")
  .description("fill the database from a backup")
  .option(...REPLACE)
  .action(async (file, flags) => (await import("./backups")).restoreBackup(file, flags));

program
  .command("move-to-postgres")
  .description("copy the SQLite city in DATA_DIR into DATABASE_URL; stop its server first")
  .option(...REPLACE)
  .action(async (flags) => (await import("./backups")).moveToPostgres(flags));

const preview = program
  .command("preview")
  .description("show what a reader makes of a page, and store nothing");

addPreviewTopic(preview, "courses", "[file-or-url]")
  .option("--source <id>", "use this institution's settings, and its address if none is given")
  .option("--reader <name>", "the reader to use; course-list by default")
  .action(async (location, flags) =>
    (await import("./previewCourses")).printCourses(location, flags),
  );

addPreviewTopic(preview, "news")
  .option("--link-template <address>", "a story's address, with {1} for its script link's argument")
  .action(async (location, flags) => (await import("./previewNews")).printNews(location, flags));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
