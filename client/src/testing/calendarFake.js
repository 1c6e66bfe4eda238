/* global jest */
// expo-calendar/legacy, with the refusals and error codes of its Swift and Kotlin modules.
const { Platform } = require("react-native");

const { AlarmMethod, CalendarAccessLevel, SourceType } = jest.requireActual("expo-calendar/legacy");

const phone = {};
const reset = () =>
  Object.assign(phone, {
    granted: true,
    nextId: 1,
    events: new Map(),
    calendars: [
      { id: "holidays", allowsModifications: false, isVisible: true, isPrimary: true },
      { id: "own", allowsModifications: true, isVisible: true },
    ],
  });

function refuse(code) {
  throw Object.assign(new Error(code), { code });
}

const guarded =
  (work) =>
  async (...args) =>
    phone.granted ? work(...args) : refuse("E_MISSING_PERMISSIONS");

const eventOf = (id) =>
  phone.events.get(id) ??
  refuse(Platform.OS === "ios" ? "ERR_EVENT_NOT_FOUND" : "E_EVENT_NOT_FOUND");

module.exports = {
  phone,
  reset,
  AlarmMethod,
  CalendarAccessLevel,
  SourceType,
  requestCalendarPermissionsAsync: async () => ({ granted: phone.granted }),
  getCalendarsAsync: guarded(() => phone.calendars),
  getDefaultCalendarAsync: guarded(() =>
    Platform.OS === "ios" ? { id: "own" } : refuse("ERR_UNAVAILABLE"),
  ),
  createCalendarAsync: guarded((details) => {
    const required = ["name", "title", "source", "color", "ownerAccount", "accessLevel"];
    if (required.some((field) => !details[field])) refuse("E_CALENDAR_NOT_SAVED");
    phone.calendars.push({ ...details, id: "created", allowsModifications: true });
    return "created";
  }),
  createEventAsync: guarded((calendarId, details) => {
    const calendar = phone.calendars.find(({ id }) => id === calendarId);
    if (!calendar?.allowsModifications || !details.startDate || !details.endDate)
      refuse("E_EVENT_NOT_SAVED");
    const id = String(phone.nextId++);
    phone.events.set(id, { ...details, id, calendarId });
    return id;
  }),
  getEventAsync: guarded(eventOf),
  updateEventAsync: guarded((id, details) => Object.assign(eventOf(id), details).id),
  deleteEventAsync: guarded((id) => void phone.events.delete(id)),
};
