import type { SourceTopic } from "@local-courses/core/schemas/city";
import { namesInBrief } from "@local-courses/core/wording/formats";
import CloudOff from "@material-design-icons/svg/filled/cloud_off.svg";
import Science from "@material-design-icons/svg/filled/science.svg";
import Warning from "@material-design-icons/svg/filled/warning.svg";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCity } from "../../hooks/useCity";
import { useConnected } from "../../stores/connection";
import { AppText } from "../text/AppText";
import { Icon } from "../text/Icon";
import { Notice } from "./Notice";

export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  return !useConnected() && <Notice icon={CloudOff} text={t("common.offline")} />;
}

export function SampleNotice(): ReactNode {
  const { t } = useTranslation();
  if (!useCity()?.sample) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Icon glyph={Science} size={16} tone="inkSoft" />
      <AppText size={14} tone="inkSoft" className="flex-1">
        {t("common.sampleData")}
      </AppText>
    </View>
  );
}

function StaleSources({ names }: { names: string[] }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { brief, isCut } = namesInBrief(t, names);
  return (
    <Notice
      icon={Warning}
      text={t("common.staleSources")}
      detail={brief}
      action={isCut ? { label: t("common.see"), onPress: () => navigate("About") } : undefined}
    />
  );
}

/** What a reader should know before trusting a list: no connection, stale sources. */
export function ListNotices({ topic }: { topic?: SourceTopic }): ReactNode {
  const city = useCity();
  const stale = city?.sources.filter((source) => source.topic === topic && source.stale) ?? [];
  return (
    <>
      <OfflineNotice />
      {stale.length > 0 && <StaleSources names={stale.map(({ name }) => name)} />}
    </>
  );
}
