import type {
  KeywordAlert,
  KeywordAlertInput,
  KeywordMatches,
} from "@local-courses/core/schemas/alert";
import { queryOptions } from "@tanstack/react-query";
import { api } from "../api";
import { queryClient } from "../queryClient";

export const keywordAlertsQuery = queryOptions({
  queryKey: ["keywordAlerts"],
  queryFn: async () => (await api.get<{ alerts: KeywordAlert[] }>("/keyword-alerts")).data.alerts,
});

export async function addKeywordAlert(input: KeywordAlertInput): Promise<void> {
  await api.post("/keyword-alerts", input);
  await queryClient.invalidateQueries(keywordAlertsQuery);
}

export async function deleteKeywordAlert(id: string): Promise<void> {
  await api
    .delete(`/keyword-alerts/${id}`)
    .finally(() => queryClient.invalidateQueries(keywordAlertsQuery));
}

export async function fetchKeywordMatches(id: string): Promise<KeywordMatches> {
  return (await api.get<KeywordMatches>(`/notifications/${encodeURIComponent(id)}/courses`)).data;
}
