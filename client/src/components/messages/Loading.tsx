import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { usePalette } from "../../hooks/useTheme";
import { AppText } from "../text/AppText";

export function Loading(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-3 py-10">
      <ActivityIndicator size="large" color={usePalette().accent} aria-hidden />
      <AppText tone="inkSoft">{t("common.loading")}</AppText>
    </View>
  );
}
