import { PALETTES } from "@local-courses/core/look/palette";
import { DAY } from "@local-courses/core/rules/koreaTime";
// The package's root API throws in Expo Go.
import * as Calendar from "expo-calendar/legacy";
import * as SecureStore from "expo-secure-store";
import { t } from "i18next";
import { Platform } from "react-native";
import type { CalendarEvent, CalendarOutcome, EventSet, EventTime } from "./courseEvents";

/** What was written, so that a date that the source moved can be told from the resident's own edit. */
interface StoredEvent {
  id?: string;
  time?: string;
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

function details({
  title,
  location,
  notes,
  time,
  remindMinutesBefore,
}: CalendarEvent): Partial<Calendar.Event> {
  const alarms = remindMinutesBefore
    ? [{ relativeOffset: -remindMinutesBefore, method: Calendar.AlarmMethod.ALERT }]
    : [];
  return { title, location, notes, ...timeDetails(time), alarms };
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

async function exists(id: string | undefined): Promise<boolean> {
  if (!id) return false;
  try {
    await Calendar.getEventAsync(id);
    return true;
  } catch (error) {
    if (NOT_FOUND_CODES.includes((error as { code: string }).code)) return false;
    throw error;
  }
}

// One numbered slot per event: a long course's ids would not fit in one value.
const slotKey = ({ key }: EventSet, slot: number): string => `calendar.${key}.${slot}`;
const writeSlot = (set: EventSet, slot: number, stored: StoredEvent): Promise<void> =>
  SecureStore.setItemAsync(slotKey(set, slot), JSON.stringify(stored));

async function readSlots(set: EventSet): Promise<StoredEvent[]> {
  const slots: StoredEvent[] = [];
  for (let text; (text = await SecureStore.getItemAsync(slotKey(set, slots.length)));) {
    slots.push(JSON.parse(text));
  }
  return slots;
}

const timeOf = ({ time }: CalendarEvent): string => JSON.stringify(time);

/** An event keeps the slot that has its time. The rest take the slots left over, then new ones. */
function assignSlots(events: CalendarEvent[], slots: StoredEvent[]): (CalendarEvent | undefined)[] {
  const unplaced = [...events];
  const kept = slots.map(({ time }) => {
    const index = unplaced.findIndex((event) => timeOf(event) === time);
    return index < 0 ? undefined : unplaced.splice(index, 1)[0];
  });
  return [...kept.map((event) => event ?? unplaced.shift()), ...unplaced];
}

/** Adds the events that are missing, and moves or deletes those that the source has changed. */
export async function writeEvents(set: EventSet): Promise<CalendarOutcome> {
  if (!(await Calendar.requestCalendarPermissionsAsync()).granted) return "denied";
  const slots = await readSlots(set);
  let calendarId: string | undefined;
  let updated = false;
  for (const [slot, event] of assignSlots(set.events, slots).entries()) {
    const stored = slots[slot] ?? {};
    let id = (await exists(stored.id)) ? stored.id : undefined;
    if (id && event && stored.time === timeOf(event)) continue;
    if (id) {
      await (event ? Calendar.updateEventAsync(id, details(event)) : Calendar.deleteEventAsync(id));
      updated = true;
    } else if (event) {
      calendarId ??= await writableCalendarId();
      id = await Calendar.createEventAsync(calendarId, details(event));
    }
    await writeSlot(set, slot, event ? { id, time: timeOf(event) } : {});
  }
  if (updated) return "updated";
  return calendarId ? "added" : "unchanged";
}
