import { koreaDay } from "@local-courses/core/rules/koreaTime";
import type { StaffNewsItem } from "@local-courses/core/schemas/news";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useWrite } from "../../hooks/useWrite";
import { setNewsHidden } from "../../services/admin";
import { joinFacts, shortDate } from "../../translations/formats";
import { Button } from "../controls/Button";
import { Card } from "../layout/Card";
import { AppText } from "../text/AppText";
import { Badge } from "../text/Badge";

export function StaffNewsCard({ item }: { item: StaffNewsItem }): ReactNode {
  const { t } = useTranslation();
  const toggle = useWrite(() => setNewsHidden(item.id, !item.hidden));
  const label = t(item.hidden ? "admin.unhide" : "admin.hide");
  return (
    <Card className="gap-1 p-3">
      <AppText size={18} bold>
        {item.headline}
      </AppText>
      <View className="flex-row flex-wrap items-center gap-2">
        {item.hidden && <Badge kind="urgent" label={t("admin.hidden")} />}
        <AppText size={14} tone="inkSoft">
          {joinFacts(item.publisher, shortDate(t, koreaDay(Date.parse(item.publishedAt))))}
        </AppText>
        <Button
          kind="onCard"
          label={label}
          aria-label={`${label}: ${item.headline}`}
          className="ml-auto"
          {...toggle}
        />
      </View>
    </Card>
  );
}
