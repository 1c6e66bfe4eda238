import { t } from "i18next";
import { confirm } from "../../stores/confirmation";
import { useSession } from "../../stores/session";
import { call } from "../call";
import { openSystemSettings } from "../systemSettings";
import { notifier } from "./notifier";
import type { PermissionStatus } from "./push";
import { pushGateway } from "./pushGateway";

/** Saves this device's push token to the account. False when permission is denied. */
export async function registerDevice(): Promise<boolean> {
  const pushToken = await pushGateway.register();
  const { session } = useSession.getState();
  if (pushToken && session && session.user.pushToken !== pushToken) {
    await call("PUT /account/push-token", { body: { pushToken } });
    if (useSession.getState().session === session) {
      useSession.setState({ session: { ...session, user: { ...session.user, pushToken } } });
    }
  }
  return pushToken !== null;
}

/** Asks where the system still lets the app ask, and otherwise leads to its settings. */
export async function allowPush(): Promise<PermissionStatus> {
  if ((await pushGateway.permissionStatus()) === "denied") openSystemSettings();
  else await notifier.askPermission();
  const status = await pushGateway.permissionStatus();
  if (status === "granted") await registerDevice();
  return status;
}

export async function promptToEnablePush(): Promise<void> {
  const question = {
    title: t("alerts.enableTitle"),
    body: t("alerts.enableBody"),
    action: t("alerts.openSettings"),
  };
  if (await confirm(question)) openSystemSettings();
}
