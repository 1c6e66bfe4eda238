// Without "Alarms & reminders" Android may ring an hour late. No library reads that permission,
// so the app asks once and keeps a way to it in Settings. Returning to the app re-arms the alarms.
import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { t } from "i18next";
import { Platform } from "react-native";
import { useAlertSettings } from "../../stores/alertSettings";
import { confirm } from "../../stores/confirmation";
import { openSystemSettings } from "../systemSettings";

const ANDROID_12 = 31;
const ANDROID_14 = 34;

const isAndroidFrom = (level: number): boolean =>
  Platform.OS === "android" && Platform.Version >= level;

export const hasExactAlarmSetting = (): boolean => isAndroidFrom(ANDROID_12);

export async function openExactAlarmSetting(): Promise<void> {
  const name = isRunningInExpoGo() ? "host.exp.exponent" : Constants.expoConfig?.android?.package;
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${name}`,
  }).catch(openSystemSettings);
}

/** Android 12 and 13 grant it at install. */
export async function askOnceForExactAlarms(): Promise<void> {
  if (!isAndroidFrom(ANDROID_14) || useAlertSettings.getState().askedForExactAlarms) return;
  useAlertSettings.setState({ askedForExactAlarms: true });
  const question = {
    title: t("alerts.exactTitle"),
    body: t("alerts.exactBody"),
    action: t("alerts.openSettings"),
    refusal: t("alerts.notNow"),
  };
  if (await confirm(question)) await openExactAlarmSetting();
}
