import type { KeywordAlertInput, KeywordMatches } from "@local-courses/core/schemas/alert";
import { queryOptions } from "@tanstack/react-query";
import { call } from "../call";
import { queryClient } from "../queryClient";

export const keywordAlertsQuery = queryOptions({
  queryKey: ["keywordAlerts"],
  queryFn: async () => (await call("GET /keyword-alerts")).alerts,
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
