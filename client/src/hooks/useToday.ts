import { endOfKoreaDay, koreaDay } from "@local-courses/core/rules/koreaTime";
import { useNow } from "./useNow";

const nextMidnight = (now: number): number => endOfKoreaDay(now) + 1;

/** Today in Korea, as `YYYY-MM-DD`. */
export const useToday = (): string => koreaDay(useNow(nextMidnight));
