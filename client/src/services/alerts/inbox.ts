import type { InboxNotification } from "@local-courses/core/schemas/notification";
import { queryOptions } from "@tanstack/react-query";
import { t } from "i18next";
import { call } from "../call";
import { COURSES_KEY } from "../courses";
import { refreshOrder } from "../market/orders";
import { queryClient } from "../queryClient";
import { describeNotice } from "./describeNotice";
import { refreshFollows } from "./follows";
import { isCovered, recordNotice, withLedger } from "./ledger";
import { syncSchedule } from "./localSchedule";
import { notifier } from "./notifier";

export const inboxQuery = queryOptions({
  queryKey: ["inbox"],
  staleTime: 0,
  queryFn: async () => (await call("GET /notifications")).notifications,
});

/** Leaves out what the phone rings by itself, and enters the rest in its ledger. */
const leftToRing = (notifications: InboxNotification[]): Promise<InboxNotification[]> =>
  withLedger(async () => {
    if (!notifier.schedule) return notifications;
    const left = notifications.filter((notification) => !isCovered(notification));
    for (const notification of left) recordNotice(notification, Date.parse(notification.sentAt));
    return left;
  });

/** Shows the inbox's undelivered notifications as a push. The server grants each only once. */
export async function deliverNew(inbox: InboxNotification[]): Promise<void> {
  const ids = inbox.filter(({ delivered }) => !delivered).map(({ id }) => id);
  if (ids.length === 0) return;
  // The phone first catches up with the dates that the server went by, and rings what it owes.
  await refreshFollows();
  await syncSchedule();
  const granted = (await call("POST /notifications/delivered", { body: { ids } })).ids;
  const fresh = await leftToRing(inbox.filter(({ id }) => granted.includes(id)));
  if (fresh.some(({ kind }) => kind !== "order")) {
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
