import { SECOND } from "@local-courses/core/rules/koreaTime";
import { QueryObserver } from "@tanstack/react-query";
import { AppState } from "react-native";
import { useClockOffset } from "../../stores/clockOffset";
import { useFollows } from "../../stores/follows";
import { useSession } from "../../stores/session";
import { i18n } from "../../translations";
import { coursesQuery } from "../courses";
import { queryClient } from "../queryClient";
import { registerDevice } from "./enablePush";
import { followsQuery } from "./follows";
import { deliverNew, inboxQuery } from "./inbox";
import { scheduleAlerts } from "./localSchedule";
import { notifier } from "./notifier";
import { openPush } from "./openPush";
import { pushGateway } from "./pushGateway";

const INBOX_INTERVAL = 20 * SECOND;

type Stop = () => void;
const stopAll =
  (...stops: Stop[]): Stop =>
  () =>
    stops.forEach((stop) => stop());

/** For background work that the next poll or change repeats anyway. */
const retriedLater = (): void => {};

function syncSchedule(): void {
  if (!notifier.schedule) return;
  const { courseIds } = useFollows.getState();
  const listed = queryClient.getQueryData(coursesQuery.queryKey)?.courses;
  // With no list there are no dates to go by, and what is pending is the best there is.
  if (!listed && courseIds.length > 0) return;
  // A course opened from a link may be newer than the saved list.
  const followed = queryClient.getQueryData(followsQuery.queryKey)?.map(({ course }) => course);
  const courses = courseIds.flatMap(
    (courseId) =>
      listed?.find(({ id }) => id === courseId) ??
      followed?.find(({ id }) => id === courseId) ??
      [],
  );
  scheduleAlerts(courses).catch(retriedLater);
}

function watchSchedule(): Stop {
  syncSchedule();
  const list = new QueryObserver(queryClient, { ...coursesQuery, notifyOnChangeProps: ["data"] });
  const appState = AppState.addEventListener(
    "change",
    (state) => state === "active" && syncSchedule(),
  );
  i18n.on("languageChanged", syncSchedule);
  return stopAll(
    list.subscribe(syncSchedule),
    useFollows.subscribe(syncSchedule),
    useClockOffset.subscribe(syncSchedule),
    () => appState.remove(),
    () => i18n.off("languageChanged", syncSchedule),
  );
}

function watchAccount(): Stop {
  pushGateway
    .permissionStatus()
    .then((status) => status === "granted" && registerDevice())
    .catch(retriedLater);
  const follows = new QueryObserver(queryClient, {
    ...followsQuery,
    notifyOnChangeProps: ["data"],
  });
  const inbox = new QueryObserver(queryClient, {
    ...inboxQuery,
    refetchInterval: INBOX_INTERVAL,
    refetchIntervalInBackground: true,
    notifyOnChangeProps: ["dataUpdatedAt"],
  });
  return stopAll(
    follows.subscribe(syncSchedule),
    inbox.subscribe(({ data = [] }) => void deliverNew(data).catch(retriedLater)),
  );
}

/** Opens tapped pushes, keeps the phone's schedule in step, and collects the inbox while signed in. */
export function watchAlerts(): Stop {
  let stopAccount = useSession.getState().session ? watchAccount() : undefined;
  return stopAll(
    pushGateway.onReceive(openPush),
    watchSchedule(),
    useSession.subscribe(({ session }, before) => {
      if (session?.token === before.session?.token) return;
      stopAccount?.();
      stopAccount = session ? watchAccount() : undefined;
    }),
    () => stopAccount?.(),
  );
}
