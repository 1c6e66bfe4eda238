import type { Application, KeywordAlert } from "@local-courses/core/schemas/alert";
import type { Course } from "@local-courses/core/schemas/course";
import { persistedStore } from "./persistedStore";

// What the phone needs to alert with no token. Closing the app keeps it; signing out does not.

/** Whose they are. The id opens nothing; the phone asks by it whether the account was deleted. */
export const useAlertOwner = persistedStore("alertOwner", { accountId: "" });

export const useFollows = persistedStore("follows", {
  courseIds: [] as string[],
  followedAt: {} as Record<string, number>,
});

/** The newest copy of each followed or applied course, which outlasts its place in the list. */
export const useSavedCourses = persistedStore("savedCourses", {
  byId: {} as Record<string, Course>,
});

/** What the resident, or a guest, says they did about a course. `setApplication` changes it. */
export const useApplications = persistedStore("applications", {
  byCourse: {} as Record<string, Application>,
  /** What the account's follows held when last seen, to tell which side has changed since. */
  onServer: {} as Record<string, Application>,
});

export const useKeywords = persistedStore("keywords", {
  alerts: [] as KeywordAlert[],
  /** By institution, the newest course's `firstSeenAt` when this phone first saw its list. */
  knownThrough: {} as Record<string, string>,
});

export const useAlertLedger = persistedStore("alertLedger", {
  /** When each alert that this phone has scheduled or shown is due, by its key. */
  dueAt: {} as Record<string, number>,
  /** By course, the alerts that were already past when this phone learned of the follow. */
  pastAtStart: {} as Record<string, string[]>,
});

/** Removes the account's follows and keywords from this device. Applications are the device's own. */
export function forgetFollows(): void {
  useAlertOwner.setState({ accountId: "" });
  useFollows.setState({ courseIds: [], followedAt: {} });
  useKeywords.setState({ alerts: [], knownThrough: {} });
  useApplications.setState({ onServer: {} });
  useAlertLedger.setState({ dueAt: {}, pastAtStart: {} });
}
