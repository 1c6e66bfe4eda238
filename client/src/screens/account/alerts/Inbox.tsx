import { recentTime } from "@local-courses/core/wording/formats";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/controls/Button";
import { Row } from "../../../components/layout/Row";
import { useToday } from "../../../hooks/useNow";
import { describeNotice } from "../../../services/alerts/describeNotice";
import { inboxQuery } from "../../../services/alerts/inbox";
import { openPush } from "../../../services/alerts/openPush";
import { AlertGroup } from "./AlertGroup";

const SHOWN_AT_FIRST = 3;

export function Inbox(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const query = useQuery(inboxQuery);
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const total = query.data?.length ?? 0;
  return (
    <AlertGroup
      title={t("alerts.inbox")}
      query={query}
      empty={t("alerts.inboxEmpty")}
      rows={(notifications) =>
        notifications.slice(0, limit).map((notification) => {
          const { title, body, message } = describeNotice(t, notification);
          const time = recentTime(t, Date.parse(notification.sentAt), today);
          return (
            <Row
              key={notification.id}
              label={title}
              detail={`${body}\n${t("alerts.received", { time })}`}
              onPress={() => openPush(message)}
            />
          );
        })
      }
    >
      {total > limit && (
        <Button
          kind="outlined"
          label={t("alerts.showAll", { total })}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </AlertGroup>
  );
}
