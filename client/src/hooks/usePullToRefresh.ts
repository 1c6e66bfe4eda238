import { useState } from "react";
import { showProblem } from "../services/problemText";

export interface PullToRefresh {
  refreshing: boolean;
  onRefresh(): void;
}

/** A list's refresh props. Only a refresh that the reader asked for spins, or reports its failure. */
export function usePullToRefresh(refetch: () => Promise<{ error: unknown }>): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      const { error } = await refetch();
      setRefreshing(false);
      if (error) showProblem(error);
    },
  };
}
