import type { Command } from "commander";
import type { PreviewRequest } from "../controllers/preview/previewSite";

export type PreviewFlags = Omit<PreviewRequest, "location"> & { json?: boolean };

/** Adds `preview <topic>` with the argument and options that every topic has. */
export function addPreviewTopic(
  preview: Command,
  topic: string,
  location = "<file-or-url>",
): Command {
  return preview
    .command(topic)
    .description(`show the ${topic} of a page`)
    .argument(location, "a saved page, which makes no request, or a live one")
    .option("--url <address>", "the address that the saved page came from")
    .option("--encoding <name>", "the encoding of a page that declares none, such as cp949")
    .option("--as-of <day>", "read the page as on this day (YYYY-MM-DD)")
    .option("--json", "print JSON");
}
