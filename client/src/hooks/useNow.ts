import { endOfKoreaDay, HOUR, koreaDay } from "@local-courses/core/rules/koreaTime";
import { useLayoutEffect, useState } from "react";
import { trueNow } from "../services/clock";
import { onReturnToApp } from "../services/foreground";
import { useClockOffset } from "../stores/clockOffset";

/**
 * The time, renewed only when it matters: at `nextChange(now)`, on return from the background and
 * when the clock is corrected. `nextChange` must be stable between renders and later than `now`.
 */
export function useNow(nextChange: (now: number) => number): number {
  const [now, setNow] = useState(trueNow);

  useLayoutEffect(() => {
    const renew = (): void => setNow(trueNow());
    const due = Math.min(nextChange(now), now + HOUR);
    let timer: ReturnType<typeof setTimeout>;
    // Checks again on waking, because a timer may fire early or the device's clock be set back.
    const wait = (): void => {
      const left = due - trueNow();
      if (left <= 0 || left > HOUR) renew();
      else timer = setTimeout(wait, left);
    };
    wait();
    const stopWatching = onReturnToApp(renew);
    const stopListening = useClockOffset.subscribe(renew);
    return () => {
      clearTimeout(timer);
      stopWatching();
      stopListening();
    };
  }, [now, nextChange]);

  return now;
}

const nextMidnight = (now: number): number => endOfKoreaDay(now) + 1;

/** Today in Korea, as `YYYY-MM-DD`. */
export const useToday = (): string => koreaDay(useNow(nextMidnight));
