import type { CityStatus } from "@local-courses/core/schemas/city";
import { queryOptions } from "@tanstack/react-query";
import { api } from "./api";
import { correctClock } from "./clock";
import { PUBLIC_LIST } from "./queryClient";

export const cityQuery = queryOptions({
  ...PUBLIC_LIST,
  queryKey: ["city"],
  async queryFn() {
    const sentAt = Date.now();
    // The parameter defeats a proxy that ignores no-store, whose old reply would skew the clock.
    const { data } = await api.get<CityStatus>("/city", { params: { at: sentAt } });
    correctClock(Date.parse(data.now), sentAt, Date.now());
    return data;
  },
});
