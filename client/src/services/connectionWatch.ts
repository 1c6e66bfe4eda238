import { SECOND } from "@local-courses/core/rules/koreaTime";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { t } from "i18next";
import { AppState } from "react-native";
import { useConnection } from "../stores/connection";
import { call } from "./call";
import { watchNetwork } from "./network";
import { showToast } from "./toast";

const PROBE_INTERVAL = 10 * SECOND;

function probe(): void {
  // The API client records the outcome.
  call("GET /health").catch(() => {});
}

/** Tells the resident when the server is lost, and refetches when it is back or the app returns. */
export function watchConnection(): () => void {
  let probing: ReturnType<typeof setInterval> | undefined;
  const stopListening = useConnection.subscribe(({ online, reachable }, before) => {
    if (online && !before.online) probe();
    const connected = online && reachable;
    if (connected === (before.online && before.reachable)) return;
    onlineManager.setOnline(connected);
    clearInterval(probing);
    if (connected) return;
    showToast(t("problems.unreachable"));
    probing = setInterval(probe, PROBE_INTERVAL);
  });
  const stopWatching = watchNetwork((online) => useConnection.setState({ online }));
  const appState = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );

  return () => {
    stopListening();
    stopWatching();
    appState.remove();
    clearInterval(probing);
  };
}
