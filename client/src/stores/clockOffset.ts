import { persistedStore } from "./persistedStore";

/** How far the server's clock is ahead of the device's. Kept, so that it also holds offline. */
export const useClockOffset = persistedStore("clockOffset", {
  offset: 0,
  /** By the server's clock, when the offset was last seen to hold. */
  confirmedAt: null as number | null,
});
