import { AppState } from "react-native";

/** Calls `listener` each time that the app comes back to the front, until the result is called. */
export function onReturnToApp(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}
