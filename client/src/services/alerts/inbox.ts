import type { InboxNotification } from "@local-courses/core/schemas/notification";
import { queryOptions } from "@tanstack/react-query";
import { t } from "i18next";
import { call } from "../call";
import { COURSES_KEY } from "../courses";
import { refreshOrder } from "../market/orders";
import { queryClient } from "../queryClient";
import { describeNotice } from "./describeNotice";
import { withoutScheduled } from "./localSchedule";
import { notifier } from "./notifier";

export const inboxQuery = queryOptions({
  queryKey: ["inbox"],
  staleTime: 0,
  queryFn: async () => (await call("GET /notifications")).notifications,
});

/** Shows the inbox's undelivered notifications as a push. The server grants each only once. */
export async function deliverNew(inbox: InboxNotification[]): Promise<void> {
  const ids = inbox.filter(({ delivered }) => !delivered).map(({ id }) => id);
  if (ids.length === 0) return;
  const granted = (await call("POST /notifications/delivered", { body: { ids } })).ids;
  const fresh = await withoutScheduled(inbox.filter(({ id }) => granted.includes(id)));
  if (fresh.some(({ kind }) => kind === "keyword")) {
    void queryClient.invalidateQueries({ queryKey: [COURSES_KEY] });
  }

  for (const { kind, refId } of fresh) if (kind === "order") void refreshOrder(refId);
  const [newest, ...others] = fresh.map((notice) => describeNotice(t, notice));
  if (!newest) return;
  if (others.length === 0) return notifier.show(newest);
  // Several at once, as after days away, ring once.
  await notifier.show({
    title: t("alerts.several", { total: fresh.length }),
    body: t("alerts.andOthers", { title: newest.title, others: others.length }),
    message: { kind: "inbox" },
  });
}
