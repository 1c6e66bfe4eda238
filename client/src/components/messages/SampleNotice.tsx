import Science from "@material-design-icons/svg/filled/science.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCity } from "../../hooks/useCity";
import { AppText } from "../text/AppText";
import { Icon } from "../text/Icon";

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
