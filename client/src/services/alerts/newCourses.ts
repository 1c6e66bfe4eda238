import { keywordNotices } from "@local-courses/core/rules/keywordMatch";
import { DAY, toIso } from "@local-courses/core/rules/koreaTime";
import type { CourseList } from "@local-courses/core/schemas/course";
import { t } from "i18next";
import { useKeywords } from "../../stores/follows";
import { trueNow } from "../clock";
import { describeNotice } from "./describeNotice";
import { hasRung, keywordKey, recordNotice, withLedger } from "./ledger";
import { notifier } from "./notifier";

/** Well inside the time for which the ledger remembers a match. */
const NEW_FOR = 30 * DAY;

/** What an institution held when the phone first saw its list is not new, as on the server. */
export function noteFirstLists({ courses, institutions }: CourseList): void {
  const { knownThrough } = useKeywords.getState();
  const found = institutions.flatMap(({ id, lastFetchedAt }) => {
    // A first import is listed in parts, and is whole once the source has been read.
    if (id in knownThrough || !lastFetchedAt) return [];
    const seen = courses.flatMap((one) => (one.institutionId === id ? one.firstSeenAt : []));
    return [[id, seen.sort().at(-1) ?? ""]];
  });
  if (found.length === 0) return;
  useKeywords.setState({ knownThrough: { ...knownThrough, ...Object.fromEntries(found) } });
}

/** Matches the phone's own keywords against the list, and rings once for each that finds news. */
export const ringForNewCourses = ({ courses }: CourseList): Promise<void> =>
  withLedger(async () => {
    if ((await notifier.permissionStatus()) !== "granted") return;
    const { alerts, knownThrough } = useKeywords.getState();
    if (alerts.length === 0) return;
    const now = trueNow();
    const oldest = toIso(now - NEW_FOR);
    const recent = courses.filter(
      ({ institutionId, firstSeenAt }) =>
        firstSeenAt > oldest && firstSeenAt > (knownThrough[institutionId] ?? firstSeenAt),
    );
    const notices = keywordNotices(
      alerts,
      recent,
      now,
      ({ keyword, createdAt }, { id, firstSeenAt }) =>
        firstSeenAt >= createdAt && !hasRung(keywordKey(keyword, id), now),
    );
    for (const notice of notices) {
      await notifier.show(describeNotice(t, notice));
      recordNotice(notice, now);
    }
  });
