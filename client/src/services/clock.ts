import { SECOND } from "@local-courses/core/rules/koreaTime";
import { useClockOffset } from "../stores/clockOffset";

const TOLERANCE = 2 * SECOND;

/** The time by the server's clock. Use this, never `Date.now()`, for anything with a deadline. */
export const trueNow = (): number => Date.now() + useClockOffset.getState().offset;

/** Learns from a reply that the server wrote between two readings of the device's clock. */
export function correctClock(serverTime: number, sentAt: number, receivedAt: number): void {
  const { offset } = useClockOffset.getState();
  // A slow reply proves nothing against an offset that could explain it.
  const explains = (candidate: number): boolean =>
    serverTime >= sentAt + candidate - TOLERANCE &&
    serverTime <= receivedAt + candidate + TOLERANCE;
  if (explains(offset)) return;
  const measured = Math.round(serverTime - (sentAt + receivedAt) / 2);
  useClockOffset.setState({ offset: explains(0) ? 0 : measured });
}
