import { persistedStore } from "./persistedStore";

/** Kept until an explicit sign-out, so that the phone's own alerts work with no token. */
export const useFollows = persistedStore("follows", { courseIds: [] as string[] });

/** When each course alert that this device has scheduled or shown is due, by its `alertKey`. */
export const useAlertLedger = persistedStore("alertLedger", {
  dueAt: {} as Record<string, number>,
});
