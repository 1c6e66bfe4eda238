import type { KeywordAlertInput, KeywordMatches } from "@local-courses/core/schemas/alert";
import { queryOptions } from "@tanstack/react-query";
import { useKeywords } from "../../stores/follows";
import { call } from "../call";
import { queryClient } from "../queryClient";

export const keywordAlertsQuery = queryOptions({
  queryKey: ["keywordAlerts"],
  async queryFn({ signal }) {
    // Signing out cancels the query, so a late reply cannot put the keywords back on the device.
    const { alerts } = await call("GET /keyword-alerts", { signal });
    useKeywords.setState({ alerts });
    return alerts;
  },
});

export async function addKeywordAlert(input: KeywordAlertInput): Promise<void> {
  await call("POST /keyword-alerts", { body: input });
  await queryClient.invalidateQueries(keywordAlertsQuery);
}

export async function deleteKeywordAlert(id: string): Promise<void> {
  await call("DELETE /keyword-alerts/{id}", { path: { id } }).finally(() =>
    queryClient.invalidateQueries(keywordAlertsQuery),
  );
}

export const fetchKeywordMatches = (id: string): Promise<KeywordMatches> =>
  call("GET /notifications/{id}/courses", { path: { id } });
