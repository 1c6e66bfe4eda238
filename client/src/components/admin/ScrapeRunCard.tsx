import type { ScrapeRun } from "@local-courses/core/schemas/scrapeLog";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { dateTime } from "../../translations/formats";
import { Button } from "../controls/Button";
import { Card } from "../layout/Card";
import { AppText } from "../text/AppText";
import { Badge } from "../text/Badge";

export function ScrapeRunCard({ run }: { run: ScrapeRun }): ReactNode {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const { status, reason, warnings, found, added, changed, removed } = run;
  return (
    <Card className="gap-1 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge kind={status === "ok" ? "open" : "urgent"} label={t(`admin.runs.${status}`)} />
        <AppText size={14} tone="inkSoft">
          {dateTime(t, run.finishedAt)}
        </AppText>
      </View>
      <AppText size={18} bold>
        {run.sourceName}
      </AppText>
      {reason && <AppText selectable>{reason}</AppText>}
      {(status === "ok" || found > 0) && (
        <AppText size={14} tone="inkSoft">
          {t("admin.counts", { found, added, changed, removed })}
        </AppText>
      )}
      {warnings.length > 0 && (
        <Button
          kind="onCard"
          label={t("admin.warnings", { total: warnings.length })}
          aria-expanded={expanded}
          className="mt-1 self-start"
          onPress={() => setExpanded(!expanded)}
        />
      )}
      {expanded && (
        <AppText size={14} selectable>
          {warnings.join("\n")}
        </AppText>
      )}
    </Card>
  );
}
