import { OPERATOR_PAGES, type OperatorPage } from "@local-courses/core/rules/operatorPages";
import type { SourceTopic } from "@local-courses/core/schemas/city";
import { dateTime, joinFacts } from "@local-courses/core/wording/formats";
import OpenInNew from "@material-design-icons/svg/filled/open_in_new.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OperatorLinks } from "../../../components/controls/OperatorLinks";
import { Row } from "../../../components/layout/Row";
import { RowGroup } from "../../../components/layout/RowGroup";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { SampleNotice } from "../../../components/messages/Notices";
import { AppText } from "../../../components/text/AppText";
import { SectionTitle } from "../../../components/text/Titles";
import { useCity } from "../../../hooks/useCity";
import { openInBrowser } from "../../../services/browser";

function SourceList({ topic }: { topic: SourceTopic }): ReactNode {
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

export function About(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollPage>
      <View className="gap-2">
        <SectionTitle>{t("shell.notOfficial")}</SectionTitle>
        <AppText>{t("shell.aboutBody")}</AppText>
        <SampleNotice />
        <OperatorLinks pages={Object.keys(OPERATOR_PAGES) as OperatorPage[]} />
      </View>
      <SourceList topic="courses" />
      <SourceList topic="news" />
    </ScrollPage>
  );
}
