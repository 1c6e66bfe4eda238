import { t } from "i18next";
import { Linking } from "react-native";
import { showToast } from "./toast";

/** Opens the phone's dialler on the number. The resident still presses Call. */
export function dial(phone: string): void {
  Linking.openURL(`tel:${phone.replace(/\D/g, "")}`).catch(() => showToast(t("common.cannotOpen")));
}
