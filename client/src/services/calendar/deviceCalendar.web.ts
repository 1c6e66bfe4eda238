import { MINUTE } from "@local-courses/core/rules/koreaTime";
import type { CalendarOutcome, EventSet } from "./courseEvents";

/** A browser has no calendar, so it gets a file. Its stable ids make a second import harmless. */
export async function writeEvents(set: EventSet): Promise<CalendarOutcome> {
  const { icsFile } = await import("./icsFile");
  const url = URL.createObjectURL(new Blob([icsFile(set)], { type: "text/calendar" }));
  Object.assign(document.createElement("a"), { href: url, download: `${set.name}.ics` }).click();
  setTimeout(() => URL.revokeObjectURL(url), MINUTE);
  return "downloaded";
}
