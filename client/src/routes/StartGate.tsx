import { useEffect, useState, type ReactNode } from "react";
import { watchAlerts } from "../services/alerts/watchAlerts";
import { watchConnection } from "../services/connectionWatch";
import { startUp } from "../services/startUp";
import { finishWebStart } from "../services/webStart";

/** Holds the app back until saved choices and lists are read, so that nothing flashes or jumps. */
export function StartGate({ children }: { children: ReactNode }): ReactNode {
  const [ready, setReady] = useState(false);
  useEffect(() => void startUp().finally(() => setReady(true)), []);
  useEffect(() => (ready ? watchConnection() : undefined), [ready]);
  useEffect(() => (ready ? watchAlerts() : undefined), [ready]);
  useEffect(() => void (ready && finishWebStart()), [ready]);
  return ready ? children : null;
}
