import type { ScrapeRun } from "@local-courses/core/schemas/scrapeLog";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/text/AppText";

/** Why a read failed, in the operator's language, over the server's English detail. */
export function FailureText({
  failureKind,
  reason,
}: Pick<ScrapeRun, "failureKind" | "reason">): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      {failureKind && <AppText>{t(`sources.failures.${failureKind}`)}</AppText>}
      <AppText size={14} tone="inkSoft" selectable>
        {reason}
      </AppText>
    </View>
  );
}
