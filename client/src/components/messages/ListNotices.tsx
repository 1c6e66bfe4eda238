import CloudOff from "@material-design-icons/svg/filled/cloud_off.svg";
import Science from "@material-design-icons/svg/filled/science.svg";
import Warning from "@material-design-icons/svg/filled/warning.svg";
import type { SourceTopic } from "@local-courses/core/schemas/city";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCity } from "../../hooks/useCity";
import { useConnected } from "../../stores/connection";
import { AppText } from "../text/AppText";
import { Icon } from "../text/Icon";
import { Notice } from "./Notice";

/** What a reader should know before trusting a list: sample data, no connection, stale sources. */
export function ListNotices({ topic }: { topic?: SourceTopic }): ReactNode {
  const { t } = useTranslation();
  const city = useCity();
  const connected = useConnected();
  const stale = city?.sources.filter((source) => source.topic === topic && source.stale) ?? [];
  return (
    <>
      {city?.sample && (
        <View className="flex-row items-center gap-1">
          <Icon glyph={Science} size={16} tone="inkSoft" />
          <AppText size={14} tone="inkSoft" className="flex-1">
            {t("common.sampleData")}
          </AppText>
        </View>
      )}
      {!connected && <Notice icon={CloudOff} text={t("common.offline")} />}
      {stale.length > 0 && (
        <Notice
          icon={Warning}
          text={t("common.staleSources")}
          detail={stale.map(({ name }) => name).join(", ")}
        />
      )}
    </>
  );
}
