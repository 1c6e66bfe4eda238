import { isMuted } from "@local-courses/core/rules/newsStories";
import { hasArrivals } from "@local-courses/core/rules/newsUnread";
import { useQuery } from "@tanstack/react-query";
import { firstPageQuery } from "../../services/news";
import { useNewsSettings, useNewsVisits } from "./newsReader";

/** Whether an unmuted story has come since the reader last had the list open. */
export function useNewsDot(): boolean {
  const page = useQuery(firstPageQuery).data;
  const mutedWords = useNewsSettings((settings) => settings.mutedWords);
  const visits = useNewsVisits();
  return page !== undefined && hasArrivals(page, visits, (story) => !isMuted(story, mutedWords));
}
