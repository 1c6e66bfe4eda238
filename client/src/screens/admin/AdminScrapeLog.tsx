import { SECOND } from "@local-courses/core/rules/koreaTime";
import type { HeldRemoval, ScrapeRun } from "@local-courses/core/schemas/scrapeLog";
import { dateTime } from "@local-courses/core/wording/formats";
import History from "@material-design-icons/svg/filled/history.svg";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { ChipChoice } from "../../components/controls/ChipChoice";
import { Card } from "../../components/layout/Card";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { EmptyState } from "../../components/messages/EmptyState";
import { Loaded } from "../../components/messages/Loaded";
import { AppText } from "../../components/text/AppText";
import { Badge } from "../../components/text/Badge";
import { useWrite } from "../../hooks/useWrite";
import {
  confirmRemoval,
  fetchScrapeLog,
  readSourcesNow,
  SCRAPE_LOG_KEY,
} from "../../services/admin";
import { showToast } from "../../services/toast";
import { FailureText } from "./FailureText";

function HeldRemovalCard({ removal }: { removal: HeldRemoval }): ReactNode {
  const { t } = useTranslation();
  const facts = { source: removal.sourceName, total: removal.count };
  const confirmation = useWrite(() => confirmRemoval(removal), {
    title: t("admin.removeQuestion", facts),
    body: t("admin.removeBody"),
    action: t("admin.remove"),
  });
  return (
    <Card className="gap-2 p-3">
      <AppText bold>{t("admin.missing", facts)}</AppText>
      <AppText size={14} tone="inkSoft">
        {t("admin.missingBody")}
      </AppText>
      <Button kind="onCard" label={t("admin.removeNow")} className="self-end" {...confirmation} />
    </Card>
  );
}

function ScrapeRunCard({ run }: { run: ScrapeRun }): ReactNode {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const { status, warnings, found, added, changed, removed } = run;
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
      {status === "failed" && <FailureText {...run} />}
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

export function AdminScrapeLog(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ScrapeRun["status"] | undefined>();
  const query = useQuery({
    queryKey: [SCRAPE_LOG_KEY, status],
    queryFn: () => fetchScrapeLog(status),
    staleTime: 0,
    refetchInterval: 3 * SECOND,
  });
  const runNow = useWrite(async () => {
    await readSourcesNow();
    showToast(t("admin.started"));
    await query.refetch();
  });
  const reading = query.data?.reading ?? 0;
  const choices = ([undefined, "failed"] as const).map((value) => ({
    value,
    label: value ? t(`admin.runs.${value}`) : t("admin.all"),
  }));
  const footer = (
    <Button
      {...runNow}
      label={reading > 0 ? t("admin.reading", { total: reading }) : t("admin.runNow")}
      busy={runNow.busy || reading > 0}
    />
  );

  return (
    <ScrollPage footer={footer}>
      <ChipChoice
        title={t("feedback.status")}
        hideTitle
        choices={choices}
        value={status}
        onChange={setStatus}
      />
      <Loaded query={query}>
        {({ runs, heldRemovals }) => (
          <View className="gap-3">
            {heldRemovals.map((removal) => (
              <HeldRemovalCard key={removal.sourceId} removal={removal} />
            ))}
            {runs.map((run) => (
              <ScrapeRunCard key={run.id} run={run} />
            ))}
            {runs.length === 0 && (
              <EmptyState icon={History} title={t("admin.noRuns")} body={t("admin.noRunsBody")} />
            )}
          </View>
        )}
      </Loaded>
    </ScrollPage>
  );
}
