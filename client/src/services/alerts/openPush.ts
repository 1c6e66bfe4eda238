import { navigationRef } from "../navigation";
import { signInFirst } from "../signInFlow";
import type { PushMessage } from "./push";

export function openPush(message: PushMessage): void {
  if (!navigationRef.isReady()) {
    const stopWaiting = navigationRef.addListener("ready", () => {
      stopWaiting();
      openPush(message);
    });
    return;
  }
  const { navigate } = navigationRef;
  if (message.kind === "inbox") return signInFirst(() => navigate("Alerts"));
  const { kind, refId: id, listId, found } = message;
  if (kind === "order") signInFirst(() => navigate("OrderResult", { id }));
  else if (listId) signInFirst(() => navigate("KeywordMatches", { id: listId }));
  else if (found) navigate("FoundCourses", found);
  else navigate("CourseDetail", { id });
}
