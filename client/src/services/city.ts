import { queryOptions } from "@tanstack/react-query";
import { call } from "./call";
import { correctClock } from "./clock";
import { PUBLIC_LIST } from "./queryClient";

export const cityQuery = queryOptions({
  ...PUBLIC_LIST,
  queryKey: ["city"],
  async queryFn() {
    const sentAt = Date.now();
    // The parameter defeats a proxy that ignores no-store, whose old reply would skew the clock.
    const data = await call("GET /city", { query: { at: String(sentAt) } });
    correctClock(Date.parse(data.now), sentAt, Date.now());
    return data;
  },
});
