import ical, { ICalAlarmType } from "ical-generator";
import type { EventSet } from "./courseEvents";

// The library draws a default id even when given one, and over plain HTTP a browser has no randomUUID.
crypto.randomUUID ??= () => "0-0-0-0-0";

export function icsFile({ key, revision, events }: EventSet): string {
  return ical({
    prodId: { company: "local-courses", product: "calendar" },
    events: events.map(({ id, title, location, notes, time, remindMinutesBefore }) => ({
      id: `${key}.${id}@local-courses`,
      sequence: revision,
      summary: title,
      location: location || null,
      description: notes,
      ...("day" in time
        ? { allDay: true, start: new Date(time.day) }
        : { start: new Date(time.start), end: time.end > time.start ? new Date(time.end) : null }),
      alarms: remindMinutesBefore
        ? [{ type: ICalAlarmType.display, trigger: remindMinutesBefore * 60 }]
        : [],
    })),
  }).toString();
}
