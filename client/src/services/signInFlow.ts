import { useSession } from "../stores/session";
import { navigationRef } from "./navigation";

let interrupted: (() => void) | undefined;

/** Opens Sign-in; `resume` runs if the resident signs in there. */
export function askToSignIn(resume?: () => void): void {
  interrupted = resume;
  if (navigationRef.isReady()) navigationRef.navigate("SignIn");
}

export function signInFirst(action: () => void): void {
  if (useSession.getState().session) action();
  else askToSignIn(action);
}

/** Sign-in calls this once the session has started and its screen has closed. */
export function resumeInterrupted(): void {
  const resume = interrupted;
  interrupted = undefined;
  resume?.();
}
