import { koreaDay } from "@local-courses/core/rules/koreaTime";
import type { CourseNotice, Notice } from "@local-courses/core/schemas/notification";
import type { TFunction } from "i18next";
import { dateTime, shortDate } from "../../translations/formats";
import type { Push } from "./push";

/** Names the date in full, because a notice may be read days after it was sent. */
export function momentText(t: TFunction, { kind, moment, hasTime }: CourseNotice): string {
  if (!moment) return t("alerts.openNow");
  if (hasTime) return t(`alerts.${kind}`, { when: dateTime(t, moment) });
  const text = t(`alerts.${kind}`, { when: shortDate(t, koreaDay(Date.parse(moment))) });
  return t("alerts.timeUnknown", { text });
}

export function describeNotice(t: TFunction, notice: Notice & { id?: string }): Push {
  const message = { kind: notice.kind, refId: notice.refId };
  if (notice.kind === "order") {
    return { title: t("alerts.orderUpdate"), body: t(`alerts.order.${notice.status}`), message };
  }
  if (notice.kind !== "keyword")
    return { title: notice.title, body: momentText(t, notice), message };
  const { id, keyword, title, count } = notice;
  if (count === 1) return { title, body: t("alerts.oneMatch", { keyword }), message };
  return {
    title: t("alerts.manyMatches", { keyword, total: count }),
    body: t("alerts.andOthers", { title, others: count - 1 }),
    message: { ...message, listId: id },
  };
}
