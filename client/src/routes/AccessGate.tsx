import Lock from "@material-design-icons/svg/filled/lock.svg";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "../components/messages/EmptyState";
import { askToSignIn } from "../services/signInFlow";
import { useUser } from "../stores/session";

export type Access = "resident" | "staff";

/** When a token expires the screen is hidden, not dropped, so a draft survives signing in again. */
export function AccessGate({
  access,
  children,
}: {
  access: Access;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const allowed = user !== undefined && (access === "resident" || user.role === "staff");
  const [ownerId, setOwnerId] = useState<string>();
  if (allowed && ownerId !== user.id) setOwnerId(user.id);

  return (
    <>
      {ownerId && (
        <View key={ownerId} className={allowed ? "flex-1" : "hidden"}>
          {children}
        </View>
      )}
      {!allowed && (
        <EmptyState
          icon={Lock}
          title={t(user ? "common.staffOnly" : "common.signInNeeded")}
          action={user ? undefined : { label: t("common.signIn"), onPress: () => askToSignIn() }}
        />
      )}
    </>
  );
}
