import type { CourseNotice, Notice } from "@local-courses/core/schemas/notification";
import { momentText } from "@local-courses/core/wording/courseWording";
import { joinFacts, shortDate } from "@local-courses/core/wording/formats";
import type { TFunction } from "i18next";
import { orderNoticeText } from "../../translations/orderWording";
import type { Push } from "./push";

/** Names the date in full, because a notice may be read days after it was sent. */
export function courseNoticeText(t: TFunction, notice: CourseNotice): string {
  if (notice.kind === "courseCancelled") return t(`alerts.${notice.reason}`);
  const { kind, moment, hasTime, round, corrected } = notice;
  if (!moment) return t("alerts.openNow");
  const when = momentText(t, moment, hasTime, (day) => shortDate(t, day), kind);
  return joinFacts(corrected && t("alerts.corrected"), round, when);
}

export function describeNotice(t: TFunction, notice: Notice & { id?: string }): Push {
  const message = { kind: notice.kind, refId: notice.refId };
  if (notice.kind === "order") return { ...orderNoticeText(t, notice), message };
  if (notice.kind !== "keyword")
    return { title: notice.title, body: courseNoticeText(t, notice), message };
  const { id, keyword, title, count, courseIds = [] } = notice;
  if (count === 1) return { title, body: t("alerts.oneMatch", { keyword }), message };
  return {
    title: t("alerts.manyMatches", { keyword, total: count }),
    body: t("alerts.andOthers", { title, others: count - 1 }),
    message: id ? { ...message, listId: id } : { ...message, found: { keyword, courseIds } },
  };
}
