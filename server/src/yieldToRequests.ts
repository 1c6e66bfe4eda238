/** Awaited between the steps of long work, so that requests are answered meanwhile. */
export { setImmediate as yieldToRequests } from "node:timers/promises";
