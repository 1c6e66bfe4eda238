import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

/** A query's first data, for a form: nothing that happens to the query later can drop a draft. */
export function useFirstLoaded<Data>(
  query: UseQueryResult<Data>,
): Pick<UseQueryResult<Data>, "data" | "error" | "refetch"> {
  const [data, setData] = useState<Data>();
  if (data === undefined && query.data !== undefined && !query.isFetching) setData(query.data);
  return { data, error: query.error, refetch: query.refetch };
}
