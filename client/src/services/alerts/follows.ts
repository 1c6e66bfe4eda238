import { queryOptions } from "@tanstack/react-query";
import { t } from "i18next";
import { useFollows } from "../../stores/follows";
import { useSession } from "../../stores/session";
import { call } from "../call";
import { oneAtATime } from "../oneAtATime";
import { resumeOrShowProblem } from "../problemText";
import { queryClient } from "../queryClient";
import { signInFirst } from "../signInFlow";
import { showToast } from "../toast";
import { promptToEnablePush, registerDevice } from "./enablePush";

// One queue, so that a list fetched before a change never overwrites it.
const inTurn = oneAtATime();

/** A reply that arrives after a sign-out must not put the ids back on the device. */
function keep(courseIds: string[]): void {
  if (useSession.getState().session) useFollows.setState({ courseIds });
}

export const followsQuery = queryOptions({
  queryKey: ["follows"],
  queryFn: () =>
    inTurn(async () => {
      const { follows } = await call("GET /follows");
      keep(follows.map(({ courseId }) => courseId));
      return follows;
    }),
});

async function save(courseId: string, following: boolean): Promise<void> {
  if (following && !(await registerDevice())) return promptToEnablePush();
  await inTurn(async () => {
    await call(`${following ? "PUT" : "DELETE"} /courses/{id}/follow`, { path: { id: courseId } });
    const others = useFollows.getState().courseIds.filter((id) => id !== courseId);
    keep(following ? [courseId, ...others] : others);
  });
  showToast(t(following ? "alerts.followed" : "alerts.unfollowed"));
  await queryClient.cancelQueries(followsQuery);
  await queryClient.invalidateQueries(followsQuery);
}

/** Follows or unfollows. A guest, or someone whose token has expired, signs in on the way. */
export function setFollowing(courseId: string, following: boolean): void {
  function attempt(): void {
    save(courseId, following).catch((error) => resumeOrShowProblem(error, attempt));
  }
  signInFirst(attempt);
}
