import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SourceList } from "../../components/about/SourceList";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { SampleNotice } from "../../components/messages/SampleNotice";
import { AppText } from "../../components/text/AppText";
import { SectionTitle } from "../../components/text/SectionTitle";

export function About(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollPage>
      <View className="gap-2">
        <SectionTitle>{t("shell.notOfficial")}</SectionTitle>
        <AppText>{t("shell.aboutBody")}</AppText>
        <SampleNotice />
      </View>
      <SourceList topic="courses" />
      <SourceList topic="news" />
    </ScrollPage>
  );
}
