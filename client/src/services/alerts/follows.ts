import { queryOptions } from "@tanstack/react-query";
import { t } from "i18next";
import { useFollows, useSavedCourses } from "../../stores/follows";
import { useSession } from "../../stores/session";
import { call } from "../call";
import { trueNow } from "../clock";
import { oneAtATime } from "../oneAtATime";
import { resumeOrShowProblem } from "../problemText";
import { queryClient } from "../queryClient";
import { signInFirst } from "../signInFlow";
import { showToast } from "../toast";
import { exchangeApplications } from "./applications";
import { promptToEnablePush, registerDevice } from "./enablePush";
import { askOnceForExactAlarms } from "./exactAlarms";
import { syncSchedule } from "./localSchedule";
import { nextAlertOf, nextAlertText } from "./nextAlert";
import { saveCourses } from "./savedCourses";

// One queue, so that a list fetched before a change never overwrites it.
const inTurn = oneAtATime();

/** A reply that arrives after a sign-out must not put the follows back on the device. */
const isSignedIn = (): boolean => useSession.getState().session !== null;

export const followsQuery = queryOptions({
  queryKey: ["follows"],
  queryFn: () =>
    inTurn(async () => {
      const { follows } = await call("GET /follows");
      if (!isSignedIn()) return follows;
      useFollows.setState({
        courseIds: follows.map(({ courseId }) => courseId),
        followedAt: Object.fromEntries(
          follows.map(({ courseId, createdAt }) => [courseId, Date.parse(createdAt)]),
        ),
      });
      saveCourses(follows.map(({ course }) => course));
      await exchangeApplications(follows);
      return follows;
    }),
});

export async function refreshFollows(): Promise<void> {
  if (!isSignedIn()) return;
  await queryClient.cancelQueries(followsQuery);
  await queryClient.prefetchQuery({ ...followsQuery, staleTime: 0 });
}

/** Says only what the phone has really been set to do. */
async function confirmFollow(courseId: string): Promise<void> {
  await syncSchedule();
  const course = useSavedCourses.getState().byId[courseId];
  const next = course && nextAlertOf(course, trueNow());
  showToast(typeof next === "string" ? nextAlertText(t, next) : t("alerts.followed"));
  if (typeof next === "object" && next.kind === "courseOpen") await askOnceForExactAlarms();
}

async function save(id: string, following: boolean): Promise<void> {
  if (following && !(await registerDevice())) return promptToEnablePush();
  await inTurn(async () => {
    await call(`${following ? "PUT" : "DELETE"} /courses/{id}/follow`, { path: { id } });
    if (!isSignedIn()) return;
    useFollows.setState(({ courseIds, followedAt }) => {
      const others = courseIds.filter((other) => other !== id);
      if (!following) return { courseIds: others };
      return { courseIds: [id, ...others], followedAt: { [id]: trueNow(), ...followedAt } };
    });
  });
  if (!following) showToast(t("alerts.unfollowed"));
  await refreshFollows();
  if (following) await confirmFollow(id);
}

/** Follows or unfollows. A guest, or someone whose token has expired, signs in on the way. */
export function setFollowing(courseId: string, following: boolean): void {
  function attempt(): void {
    save(courseId, following).catch((error) => resumeOrShowProblem(error, attempt));
  }
  signInFirst(attempt);
}
