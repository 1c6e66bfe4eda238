import type { Notice } from "@local-courses/core/schemas/notification";
import { joinFacts, shortDate } from "@local-courses/core/wording/formats";
import type { TFunction } from "i18next";

/** Short enough to read out on the phone. */
export const orderNumber = (id: string): string => id.slice(0, 8).toUpperCase();

export function orderNoticeText(
  t: TFunction,
  { refId, status, title, count = 1, movedTo }: Extract<Notice, { kind: "order" }>,
): { title: string; body: string } {
  const goods = count > 1 ? t("orders.andOthers", { title, others: count - 1 }) : title;
  return {
    title: joinFacts(goods, t("orders.numbered", { number: orderNumber(refId) })),
    body: movedTo
      ? t("orders.moved", { date: shortDate(t, movedTo) })
      : t(`orders.headlines.${status}`),
  };
}
