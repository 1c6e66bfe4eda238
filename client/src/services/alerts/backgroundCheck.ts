// Runs with the app closed, when the system allows: no screen is mounted and there is no token.
import { canFollow } from "@local-courses/core/rules/courseAlerts";
import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { useLastCheck } from "../../stores/alertSettings";
import { useClockOffset } from "../../stores/clockOffset";
import { useKeywords } from "../../stores/follows";
import { storesRestored } from "../../stores/persistedStore";
import { forgetAccountIfDeleted } from "../account";
import { cityQuery } from "../city";
import { trueNow } from "../clock";
import { fetchListIfChanged } from "../courses";
import { applyLanguage } from "../language";
import { queryClient } from "../queryClient";
import { syncSchedule } from "./localSchedule";
import { noteFirstLists, ringForNewCourses } from "./newCourses";
import { followedCourses, saveFromList } from "./savedCourses";

const TASK = "checkCourses";
const MINUTES_BETWEEN = 60;
const { Success, Failed } = BackgroundTask.BackgroundTaskResult;

/** After a restart, a clock that was wrong is corrected only once the server confirms it. */
async function confirmClock(): Promise<void> {
  if (useClockOffset.getState().offset !== 0)
    await queryClient.prefetchQuery({ ...cityQuery, staleTime: 0 });
}

async function readList(): Promise<void> {
  const list = await fetchListIfChanged(useLastCheck.getState().etag);
  if (!list) return;
  noteFirstLists(list);
  await ringForNewCourses(list);
  await saveFromList(list.courses);
  useLastCheck.setState({ etag: list.etag });
}

defineTask(TASK, async () => {
  await storesRestored();
  applyLanguage();
  await confirmClock();
  // Each step runs though the one before it failed: offline, the alarms are still set again.
  return forgetAccountIfDeleted()
    .finally(readList)
    .finally(syncSchedule)
    .then(
      () => Success,
      () => Failed,
    );
});

/** False in Expo Go and in the iOS simulator. */
export const canCheckInBackground = async (): Promise<boolean> =>
  (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available;

/** Asks the system to run the check only while there is something to look for. */
export async function syncBackgroundCheck(): Promise<void> {
  if (!(await canCheckInBackground())) return;
  const needed =
    useKeywords.getState().alerts.length > 0 ||
    followedCourses().some((course) => canFollow(course, trueNow()));
  if (needed) await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN });
  else await BackgroundTask.unregisterTaskAsync(TASK);
}
