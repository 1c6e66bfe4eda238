import { MAX_KEYWORD_ALERTS } from "@local-courses/core/rules/accountLimits";
import type { KeywordAlert } from "@local-courses/core/schemas/alert";
import { joinFacts } from "@local-courses/core/wording/formats";
import Add from "@material-design-icons/svg/filled/add.svg";
import Delete from "@material-design-icons/svg/filled/delete.svg";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/controls/Button";
import { AppText } from "../../../components/text/AppText";
import { useInstitutions } from "../../../hooks/useCity";
import { useWrite } from "../../../hooks/useWrite";
import { canCheckInBackground } from "../../../services/alerts/backgroundCheck";
import { deleteKeywordAlert, keywordAlertsQuery } from "../../../services/alerts/keywordAlerts";
import { useConnected } from "../../../stores/connection";
import { AlertGroup } from "./AlertGroup";

function KeywordRow({ id, keyword, audience, institutionId }: KeywordAlert): ReactNode {
  const { t } = useTranslation();
  const institution = useInstitutions().find((one) => one.id === institutionId);
  const deletion = useWrite(() => deleteKeywordAlert(id));
  return (
    <View className="flex-row items-center gap-2 py-3 pl-4 pr-2">
      <View accessible className="flex-1">
        <AppText size={18} bold>
          {keyword}
        </AppText>
        <AppText size={14} tone="inkSoft">
          {joinFacts(
            audience ? t(`courses.audiences.${audience}`) : t("alerts.anyAudience"),
            institution?.name ?? institutionId ?? t("alerts.anyInstitution"),
          )}
        </AppText>
      </View>
      <Button
        kind="bare"
        iconOnly
        icon={Delete}
        label={t("alerts.deleteKeyword", { keyword })}
        {...deletion}
      />
    </View>
  );
}

export function KeywordAlerts(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const connected = useConnected();
  const query = useQuery(keywordAlertsQuery);
  const inBackground = useQuery({
    queryKey: ["backgroundCheck"],
    queryFn: canCheckInBackground,
  }).data;
  const held = query.data?.length ?? 0;
  return (
    <AlertGroup
      title={t("alerts.keywords")}
      query={query}
      empty={t("alerts.keywordsEmpty")}
      rows={(alerts) => alerts.map((alert) => <KeywordRow key={alert.id} {...alert} />)}
    >
      {held > 0 && (
        <AppText size={14} tone="inkSoft">
          {t("alerts.keywordsHeld", { held, max: MAX_KEYWORD_ALERTS })}{" "}
          {t(inBackground ? "alerts.inBackground" : "alerts.whileOpen")}
        </AppText>
      )}
      <Button
        icon={Add}
        label={t("alerts.addKeyword")}
        disabled={!connected || held >= MAX_KEYWORD_ALERTS}
        onPress={() => navigate("NewKeywordAlert")}
      />
    </AlertGroup>
  );
}
