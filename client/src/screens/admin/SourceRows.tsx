import type { SourceReport } from "@local-courses/core/schemas/overview";
import { joinFacts, recentTime } from "@local-courses/core/wording/formats";
import OpenInNew from "@material-design-icons/svg/filled/open_in_new.svg";
import Refresh from "@material-design-icons/svg/filled/refresh.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { RowGroup } from "../../components/layout/RowGroup";
import { AppText } from "../../components/text/AppText";
import { Badge } from "../../components/text/Badge";
import { useToday } from "../../hooks/useNow";
import { useWrite } from "../../hooks/useWrite";
import { readSourceAgain } from "../../services/admin";
import { openInBrowser } from "../../services/browser";
import { FailureText } from "./FailureText";

function SourceRow({ source }: { source: SourceReport }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const readAgain = useWrite(() => readSourceAgain(source));
  const { name, url, lastFetchedAt, lastStatus, stale, courses, reading } = source;
  const time = lastFetchedAt && recentTime(t, Date.parse(lastFetchedAt), today);
  // A source that works needs no more than a line, so its buttons are icons.
  const action = (label: string) =>
    ({
      kind: stale ? "onCard" : "bare",
      iconOnly: !stale,
      label,
      "aria-label": `${label}: ${name}`,
    }) as const;

  return (
    <View
      role="listitem"
      className={stale ? "gap-2 px-4 py-3" : "flex-row items-center py-1 pl-4 pr-1"}
    >
      <View className={stale ? "" : "flex-1"}>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText bold className="shrink">
            {name}
          </AppText>
          {stale && <Badge kind="urgent" label={t("admin.runs.failed")} />}
        </View>
        <AppText size={14} tone="inkSoft">
          {joinFacts(
            time ? t("sources.lastSuccess", { time }) : t("sources.noSuccess"),
            courses !== null && t("sources.courses", { total: courses }),
            reading && t("sources.reading"),
          )}
        </AppText>
      </View>
      {lastStatus === "failed" && <FailureText {...source} />}
      {stale && lastStatus === "ok" && <AppText>{t("sources.overdue")}</AppText>}
      <View className={stale ? "flex-row flex-wrap justify-end gap-2" : "flex-row"}>
        <Button
          role="link"
          icon={OpenInNew}
          {...action(t("sources.openPage"))}
          onPress={() => openInBrowser(url)}
        />
        <Button icon={Refresh} {...action(t("sources.readAgain"))} {...readAgain} />
      </View>
    </View>
  );
}

export function SourceRows({ sources }: { sources: SourceReport[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup title={t("sources.title")} role="list">
      {sources.map((source) => (
        <SourceRow key={`${source.topic}/${source.id}`} source={source} />
      ))}
    </RowGroup>
  );
}
