import { DAY } from "@local-courses/core/rules/koreaTime";
// The package's root API throws in Expo Go.
import * as Calendar from "expo-calendar/legacy";
import * as SecureStore from "expo-secure-store";
import { t } from "i18next";
import { Platform } from "react-native";
import { PALETTES } from "../../theme/palette";
import type { CalendarEvent, CalendarOutcome, EventSet, EventTime } from "./courseEvents";

/** What was written, so that a date that the source moved can be told from the resident's own edit. */
interface StoredEvent {
  id: string;
  time: string;
}

const NOT_FOUND_CODES = ["ERR_EVENT_NOT_FOUND", "E_EVENT_NOT_FOUND"];

function timeDetails(time: EventTime): Partial<Calendar.Event> {
  if ("start" in time) {
    const [startDate, endDate] = [new Date(time.start), new Date(time.end)];
    return { allDay: false, startDate, endDate, timeZone: "Asia/Seoul", endTimeZone: "Asia/Seoul" };
  }
  // iOS reads an all-day event in the device's zone; Android wants UTC midnights.
  if (Platform.OS === "ios") {
    const noon = new Date(`${time.day}T12:00:00`);
    return { allDay: true, startDate: noon, endDate: noon };
  }
  const midnight = Date.parse(time.day);
  const [startDate, endDate] = [new Date(midnight), new Date(midnight + DAY)];
  return { allDay: true, startDate, endDate, timeZone: "UTC", endTimeZone: "UTC" };
}

function details({ time, remindMinutesBefore, ...text }: CalendarEvent): Partial<Calendar.Event> {
  const alarms = remindMinutesBefore
    ? [{ relativeOffset: -remindMinutesBefore, method: Calendar.AlarmMethod.ALERT }]
    : [];
  return { ...text, ...timeDetails(time), alarms };
}

async function writableCalendarId(): Promise<string> {
  if (Platform.OS === "ios") return (await Calendar.getDefaultCalendarAsync()).id;
  // Android has no default calendar, and a phone with no account has none at all.
  const writable = (await Calendar.getCalendarsAsync()).filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible,
  );
  const chosen = writable.find(({ isPrimary }) => isPrimary) ?? writable[0];
  if (chosen) return chosen.id;
  const name = t("shell.appName");
  return Calendar.createCalendarAsync({
    name,
    title: name,
    ownerAccount: name,
    color: PALETTES.light.accent,
    source: { name, type: Calendar.SourceType.LOCAL, isLocalAccount: true },
    accessLevel: Calendar.CalendarAccessLevel.OWNER,
    isVisible: true,
    isSynced: true,
  });
}

async function exists(id: string): Promise<boolean> {
  try {
    await Calendar.getEventAsync(id);
    return true;
  } catch (error) {
    if (NOT_FOUND_CODES.includes((error as { code: string }).code)) return false;
    throw error;
  }
}

// One entry per event: a long course's ids would not fit in one value.
const slotOf = ({ key }: EventSet, index: number): string => `calendar.${key}.${index}`;
const readSlot = async (slot: string): Promise<StoredEvent | null> =>
  JSON.parse((await SecureStore.getItemAsync(slot)) ?? "null");

/** Deletes the events of sessions that the source has dropped, and says whether there were any. */
async function dropSurplus(set: EventSet, index = set.events.length): Promise<boolean> {
  const stored = await readSlot(slotOf(set, index));
  if (!stored) return false;
  await dropSurplus(set, index + 1);
  if (await exists(stored.id)) await Calendar.deleteEventAsync(stored.id);
  await SecureStore.deleteItemAsync(slotOf(set, index));
  return true;
}

/** Adds the events that are missing, and moves those whose time the source has changed. */
export async function writeEvents(set: EventSet): Promise<CalendarOutcome> {
  if (!(await Calendar.requestCalendarPermissionsAsync()).granted) return "denied";
  let calendarId: string | undefined;
  let updated = await dropSurplus(set);
  for (const [index, event] of set.events.entries()) {
    const stored = await readSlot(slotOf(set, index));
    const time = JSON.stringify(event.time);
    let id = stored && (await exists(stored.id)) ? stored.id : undefined;
    if (id && stored?.time === time) continue;
    if (id) {
      await Calendar.updateEventAsync(id, details(event));
      updated = true;
    } else {
      calendarId ??= await writableCalendarId();
      id = await Calendar.createEventAsync(calendarId, details(event));
    }
    await SecureStore.setItemAsync(slotOf(set, index), JSON.stringify({ id, time }));
  }
  if (updated) return "updated";
  return calendarId ? "added" : "unchanged";
}
