import { MINUTE, SECOND } from "@local-courses/core/rules/koreaTime";
import { QueryObserver } from "@tanstack/react-query";
import { useAlertSettings } from "../../stores/alertSettings";
import { useClockOffset } from "../../stores/clockOffset";
import { useApplications, useFollows, useKeywords, useSavedCourses } from "../../stores/follows";
import { useSession } from "../../stores/session";
import { i18n } from "../../translations";
import { forgetAccountIfDeleted } from "../account";
import { coursesQuery, type CourseCatalogue } from "../courses";
import { onReturnToApp } from "../foreground";
import { queryClient } from "../queryClient";
import { syncBackgroundCheck } from "./backgroundCheck";
import { registerDevice } from "./enablePush";
import { followsQuery, refreshFollows } from "./follows";
import { deliverNew, inboxQuery } from "./inbox";
import { keywordAlertsQuery } from "./keywordAlerts";
import { syncSchedule } from "./localSchedule";
import { noteFirstLists, ringForNewCourses } from "./newCourses";
import { notifier } from "./notifier";
import { openPush } from "./openPush";
import { pushGateway } from "./pushGateway";
import { saveCourses, saveFromList } from "./savedCourses";

const INBOX_INTERVAL = 20 * SECOND;

type Stop = () => void;
const stopAll =
  (...stops: Stop[]): Stop =>
  () =>
    stops.forEach((stop) => stop());

/** For background work that the next poll or change repeats anyway. */
const retriedLater = (): void => {};

/** A listener for a query whose fetch does all the work. */
const keepFresh = (): void => {};

const cachedList = (): CourseCatalogue | undefined =>
  queryClient.getQueryData(coursesQuery.queryKey);

function matchKeywords(): void {
  const list = cachedList();
  if (!list || !notifier.schedule) return;
  noteFirstLists(list);
  // Signed in, the inbox brings them, and the server knows when a sweep is whole.
  if (!useSession.getState().session) ringForNewCourses(list).catch(retriedLater);
}

function watchList(): Stop {
  function read(): void {
    const list = cachedList();
    if (list) saveFromList(list.courses).catch(retriedLater);
    matchKeywords();
  }
  read();
  const list = new QueryObserver(queryClient, { ...coursesQuery, notifyOnChangeProps: ["data"] });
  return stopAll(
    list.subscribe(read),
    useFollows.subscribe(() => saveCourses(cachedList()?.courses ?? [])),
    useKeywords.subscribe(({ alerts }, before) => alerts !== before.alerts && matchKeywords()),
  );
}

function watchSchedule(): Stop {
  function sync(): void {
    syncSchedule().catch(retriedLater);
    syncBackgroundCheck().catch(retriedLater);
  }
  sync();
  i18n.on("languageChanged", sync);
  const inputs = [
    useFollows,
    useSavedCourses,
    useApplications,
    useKeywords,
    useAlertSettings,
    useClockOffset,
  ];
  return stopAll(...inputs.map((store) => store.subscribe(sync)), onReturnToApp(sync), () =>
    i18n.off("languageChanged", sync),
  );
}

function watchAccount(): Stop {
  pushGateway
    .permissionStatus()
    .then((status) => status === "granted" && registerDevice())
    .catch(retriedLater);
  const inbox = new QueryObserver(queryClient, {
    ...inboxQuery,
    refetchInterval: INBOX_INTERVAL,
    refetchIntervalInBackground: true,
    notifyOnChangeProps: ["dataUpdatedAt"],
  });
  // Each of these two copies itself to the device whenever it is fetched.
  return stopAll(
    new QueryObserver(queryClient, followsQuery).subscribe(keepFresh),
    new QueryObserver(queryClient, keywordAlertsQuery).subscribe(keepFresh),
    inbox.subscribe(({ data = [] }) => void deliverNew(data).catch(retriedLater)),
    useApplications.subscribe(({ byCourse }, before) => {
      if (byCourse !== before.byCourse) void refreshFollows();
    }),
  );
}

/** Starts at a launch and after a refused token, which does not say why it was refused. */
const watchForDeletion = (): Stop =>
  new QueryObserver(queryClient, {
    queryKey: ["accountDeletion"],
    queryFn: () => forgetAccountIfDeleted().then(() => null),
    staleTime: 0,
    refetchInterval: 5 * MINUTE,
  }).subscribe(keepFresh);

const watchSession = (): Stop =>
  useSession.getState().session ? watchAccount() : watchForDeletion();

/** Opens tapped pushes, keeps the phone's schedule in step, and collects the inbox while signed in. */
export function watchAlerts(): Stop {
  let stopSession = watchSession();
  return stopAll(
    pushGateway.onReceive(openPush),
    watchList(),
    watchSchedule(),
    useSession.subscribe(({ session }, before) => {
      if (session?.token === before.session?.token) return;
      stopSession();
      stopSession = watchSession();
    }),
    () => stopSession(),
  );
}
