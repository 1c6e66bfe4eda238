import { t } from "i18next";
import { openSystemSettings } from "../systemSettings";
import { showToast } from "../toast";
import type { EventSet } from "./courseEvents";
import { writeEvents } from "./deviceCalendar";

const underWay = new Set<string>();

/** Writes the events and says how it went. A tap that lands while the last one works is dropped. */
export async function addToCalendar(set: EventSet, whyEmpty: string): Promise<void> {
  if (set.events.length === 0) return showToast(whyEmpty);
  if (underWay.has(set.key)) return;
  underWay.add(set.key);
  const outcome = await writeEvents(set).catch(() => "failed" as const);
  underWay.delete(set.key);
  const toSettings = { label: t("shell.settings"), run: openSystemSettings };
  showToast(t(`calendar.${outcome}`), outcome === "denied" ? toSettings : undefined);
}
