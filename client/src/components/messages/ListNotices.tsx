import Warning from "@material-design-icons/svg/filled/warning.svg";
import type { SourceTopic } from "@local-courses/core/schemas/city";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCity } from "../../hooks/useCity";
import { Notice } from "./Notice";
import { OfflineNotice } from "./OfflineNotice";
import { SampleNotice } from "./SampleNotice";

const NAMES_SHOWN = 3;

/** A long list of names would push the deadlines off the screen, so the rest are in About. */
function StaleSources({ names }: { names: string[] }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const shown = names.slice(0, NAMES_SHOWN).join(", ");
  const count = names.length - NAMES_SHOWN;
  return (
    <Notice
      icon={Warning}
      text={t("common.staleSources")}
      detail={count > 0 ? t("common.andMore", { names: shown, count }) : shown}
      action={count > 0 ? { label: t("common.see"), onPress: () => navigate("About") } : undefined}
    />
  );
}

/** What a reader should know before trusting a list: sample data, no connection, stale sources. */
export function ListNotices({ topic }: { topic?: SourceTopic }): ReactNode {
  const city = useCity();
  const stale = city?.sources.filter((source) => source.topic === topic && source.stale) ?? [];
  return (
    <>
      <SampleNotice />
      <OfflineNotice />
      {stale.length > 0 && <StaleSources names={stale.map(({ name }) => name)} />}
    </>
  );
}
