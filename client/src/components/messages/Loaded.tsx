import CloudOff from "@material-design-icons/svg/filled/cloud_off.svg";
import SearchOff from "@material-design-icons/svg/filled/search_off.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { usePalette } from "../../hooks/useTheme";
import { problemOf } from "../../services/api";
import { problemText } from "../../services/problemText";
import { AppText } from "../text/AppText";
import { EmptyState } from "./EmptyState";

export function Loading(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-3 py-10">
      <ActivityIndicator size="large" color={usePalette().accent} aria-hidden />
      <AppText tone="inkSoft">{t("common.loading")}</AppText>
    </View>
  );
}

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

export function Gone(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon={SearchOff} title={t("problems.notFound")} />;
}

/** Shows a query's data whenever it has any, even after a failed refetch; otherwise why not. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Loading />;
  const { code, fields } = problemOf(query.error);
  // A link that was cut short is refused for its id. Trying again would mend neither.
  if (code === "notFound" || fields?.id) return <Gone />;
  return (
    <EmptyState
      icon={CloudOff}
      title={t("common.loadFailed")}
      body={problemText(query.error)}
      action={{ label: t("common.retry"), onPress: () => query.refetch() }}
    />
  );
}
