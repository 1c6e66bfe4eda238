import { foldKeyword, passesAlertFilters } from "@local-courses/core/rules/keywordMatch";
import type { AddressedNotice } from "../../models/accounts/notifications";
import type { KeywordAlertRow } from "../../models/accounts/tables";
import type { StoredCourse } from "../../models/courses/tables";

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** One notice per user and keyword, even when the user holds the keyword under several filters. */
export function keywordNotices(
  alerts: KeywordAlertRow[],
  courses: StoredCourse[],
): AddressedNotice[] {
  const titles = courses.map(({ title }) => foldKeyword(title));
  const notices: AddressedNotice[] = [];
  for (const [folded, sharing] of groupBy(alerts, ({ keyword }) => foldKeyword(keyword))) {
    const named = courses.filter((_course, index) => titles[index]!.includes(folded));
    for (const [userId, own] of groupBy(sharing, (alert) => alert.userId)) {
      const matches = named.filter((course) =>
        own.some((alert) => passesAlertFilters(alert, course)),
      );
      if (!matches[0]) continue;
      notices.push({
        userId,
        kind: "keyword",
        refId: matches[0].id,
        title: matches[0].title,
        keyword: own[0]!.keyword,
        count: matches.length,
        courseIds: matches.map(({ id }) => id),
      });
    }
  }
  return notices;
}
