import { create } from "zustand";
import { persistedStore } from "./persistedStore";

export const useAlertSettings = persistedStore("alertSettings", {
  earlyReminder: false,
  askedForExactAlarms: false,
});

/** The list that the background check read last. */
export const useLastCheck = persistedStore("lastCheck", { etag: undefined as string | undefined });

/** The followed courses whose alerts the phone would not take at the latest attempt. */
export const useUnscheduled = create(() => ({ courseIds: [] as string[] }));
