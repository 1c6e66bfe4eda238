import Delete from "@material-design-icons/svg/filled/delete.svg";
import Key from "@material-design-icons/svg/filled/key.svg";
import Login from "@material-design-icons/svg/filled/login.svg";
import Logout from "@material-design-icons/svg/filled/logout.svg";
import BellOff from "@material-design-icons/svg/filled/notifications_off.svg";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FactRow } from "../../../components/layout/FactRow";
import { Row } from "../../../components/layout/Row";
import { RowGroup } from "../../../components/layout/RowGroup";
import { useWrite } from "../../../hooks/useWrite";
import { deleteAccount, signOut } from "../../../services/account";
import { askToSignIn } from "../../../services/signInFlow";
import { showToast } from "../../../services/toast";
import { forgetFollows, useFollows, useKeywords } from "../../../stores/follows";
import { useUser } from "../../../stores/session";

export function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const user = useUser();
  const keepsFollows = useFollows(({ courseIds }) => courseIds.length > 0);
  const keepsKeywords = useKeywords(({ alerts }) => alerts.length > 0);
  const deletion = useWrite(() => deleteAccount().then(() => showToast(t("account.deleted"))), {
    title: t("account.deleteQuestion"),
    body: t("account.deleteBody"),
    action: t("common.delete"),
  });

  if (!user) {
    return (
      <RowGroup title={t("account.title")}>
        <Row icon={Login} label={t("common.signIn")} onPress={() => askToSignIn()} />
        {(keepsFollows || keepsKeywords) && (
          <Row
            icon={BellOff}
            label={t("account.forgetFollows")}
            detail={t("account.forgetFollowsDetail")}
            endIcon={null}
            onPress={forgetFollows}
          />
        )}
      </RowGroup>
    );
  }
  return (
    <RowGroup title={t("account.title")}>
      <FactRow label={t("account.username")} value={user.authSubject} />
      <Row
        icon={Key}
        label={t("account.changePassword")}
        onPress={() => navigate("ChangePassword")}
      />
      <Row
        icon={Logout}
        label={t("account.signOut")}
        endIcon={null}
        onPress={() => {
          signOut();
          showToast(t("account.signedOut"));
        }}
      />
      <Row
        icon={Delete}
        label={t("account.delete")}
        endIcon={null}
        disabled={deletion.disabled || deletion.busy}
        onPress={deletion.onPress}
      />
    </RowGroup>
  );
}
