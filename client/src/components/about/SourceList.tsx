import OpenInNew from "@material-design-icons/svg/filled/open_in_new.svg";
import type { SourceTopic } from "@local-courses/core/schemas/city";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCity } from "../../hooks/useCity";
import { openInBrowser } from "../../services/browser";
import { dateTime, joinFacts } from "../../translations/formats";
import { Row } from "../layout/Row";
import { RowGroup } from "../layout/RowGroup";

export function SourceList({ topic }: { topic: SourceTopic }): ReactNode {
  const { t } = useTranslation();
  const sources = useCity()?.sources.filter((source) => source.topic === topic) ?? [];
  if (sources.length === 0) return null;
  return (
    <RowGroup title={t(`shell.sources.${topic}`)}>
      {sources.map(({ id, name, url, lastFetchedAt, stale }) => (
        <Row
          key={id}
          role="link"
          label={name}
          detail={joinFacts(
            lastFetchedAt
              ? t("shell.lastRead", { time: dateTime(t, lastFetchedAt) })
              : t("shell.neverRead"),
            stale && t("shell.mayBeStale"),
          )}
          endIcon={OpenInNew}
          onPress={() => openInBrowser(url)}
        />
      ))}
    </RowGroup>
  );
}
