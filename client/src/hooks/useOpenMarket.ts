import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

/** The props of a button that closes every screen above the Market tab. */
export function useOpenMarket(): { label: string; onPress(): void } {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return {
    label: t("market.browse"),
    onPress: () => navigate("Tabs", { screen: "Market" }, { pop: true }),
  };
}
