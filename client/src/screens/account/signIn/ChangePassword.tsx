import { PASSWORD_LENGTH } from "@local-courses/core/rules/accountLimits";
import { passwordChangeSchema } from "@local-courses/core/schemas/user";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/controls/Button";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { useServerForm } from "../../../hooks/useServerForm";
import { changePassword } from "../../../services/account";
import { showToast } from "../../../services/toast";
import { PasswordField } from "./PasswordField";

export function ChangePassword(): ReactNode {
  const { t } = useTranslation();
  const { form, control, submit } = useServerForm({
    schema: passwordChangeSchema,
    defaults: { currentPassword: "", newPassword: "" },
    guardDraft: false,
    async save(change) {
      await changePassword(change);
      showToast(t("account.passwordChanged"));
    },
  });
  return (
    <ScrollPage>
      <PasswordField
        control={control}
        name="currentPassword"
        label={t("account.currentPassword")}
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t("account.newPassword")}
        hint={t("account.passwordHint", PASSWORD_LENGTH)}
        autoComplete="new-password"
        onSubmitEditing={submit.onPress}
      />
      <Button label={t("common.save")} {...submit} />
    </ScrollPage>
  );
}
