// Deadlines go by the server's clock. Each reply from /city says how far off the device's is, and
// that offset is used until the device's clock may have been put right behind the app's back.
import { SECOND } from "@local-courses/core/rules/koreaTime";
import { useClockOffset } from "../stores/clockOffset";

const TOLERANCE = 2 * SECOND;

/** Stays the same until the clock is set, the phone sleeps or the app starts again. */
const clockOrigin = (): number => Date.now() - performance.now();
let originWhenConfirmed = NaN;

export function clockOffset(): number {
  const { offset, confirmedAt } = useClockOffset.getState();
  const undisturbed = Math.abs(clockOrigin() - originWhenConfirmed) < TOLERANCE;
  if (confirmedAt === null || undisturbed) return offset;
  // It is at least `confirmedAt` now. A slow clock that has got there may have been put right, and
  // running ahead would close open courses. A fast one that would be short of it certainly has.
  const now = Date.now();
  const putRight = offset > 0 ? now >= confirmedAt : now + offset < confirmedAt - TOLERANCE;
  return putRight ? 0 : offset;
}

/** The time by the server's clock. Use this, never `Date.now()`, for anything with a deadline. */
export const trueNow = (): number => Date.now() + clockOffset();

/** Learns from a reply that the server wrote between two readings of the device's clock. */
export function correctClock(serverTime: number, sentAt: number, receivedAt: number): void {
  const { offset: before } = useClockOffset.getState();
  // A slow reply proves nothing against an offset that could explain it.
  const explains = (candidate: number): boolean =>
    serverTime >= sentAt + candidate - TOLERANCE &&
    serverTime <= receivedAt + candidate + TOLERANCE;
  const offset = [before, 0].find(explains) ?? Math.round(serverTime - (sentAt + receivedAt) / 2);
  originWhenConfirmed = clockOrigin();
  if (offset !== 0 || before !== 0) useClockOffset.setState({ offset, confirmedAt: serverTime });
}
