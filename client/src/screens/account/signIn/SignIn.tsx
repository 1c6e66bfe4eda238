import { PASSWORD_LENGTH, USERNAME_LENGTH } from "@local-courses/core/rules/accountLimits";
import { consentSchema, signInSchema, signUpSchema } from "@local-courses/core/schemas/user";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/controls/Button";
import { OperatorLinks } from "../../../components/controls/OperatorLinks";
import { FormField } from "../../../components/forms/FormField";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { AppText } from "../../../components/text/AppText";
import { useServerForm } from "../../../hooks/useServerForm";
import { authenticate } from "../../../services/account";
import { resumeInterrupted } from "../../../services/signInFlow";
import { useRememberedName } from "../../../stores/rememberedName";
import { ConsentFields, NO_CONSENT, type CredentialsDraft } from "./ConsentFields";
import { PasswordField } from "./PasswordField";

const withConsent = signUpSchema.extend({ consent: consentSchema });

function CredentialsForm({ isNew }: { isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remembered = useRememberedName(({ username }) => (isNew ? "" : username));
  const { form, control, submit } = useServerForm<CredentialsDraft, CredentialsDraft, void>({
    schema: isNew ? withConsent : signInSchema,
    defaults: { username: remembered, password: "", consent: NO_CONSENT },
    guardDraft: false,
    fieldOfProblem: { wrongCredentials: "password", tooManyAttempts: "password" },
    save: (credentials) => authenticate(isNew ? "sign-up" : "sign-in", credentials),
    onSaved() {
      navigation.goBack();
      resumeInterrupted();
    },
  });

  return (
    <ScrollPage>
      <AppText>{t(isNew ? "account.signUpIntro" : "account.signInIntro")}</AppText>
      <FormField
        control={control}
        name="username"
        label={t("account.username")}
        hint={isNew ? t("account.usernameHint", USERNAME_LENGTH) : undefined}
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        label={t("account.password")}
        hint={isNew ? t("account.passwordHint", PASSWORD_LENGTH) : undefined}
        autoComplete={isNew ? "new-password" : "current-password"}
        autoFocus={remembered !== ""}
        enterKeyHint="go"
        onSubmitEditing={submit.onPress}
      />
      {isNew && <ConsentFields control={control} />}
      <Button label={t(isNew ? "account.signUp" : "common.signIn")} {...submit} />
      <Button
        kind="outlined"
        label={t(isNew ? "account.toSignIn" : "account.toSignUp")}
        onPress={() => navigation.dispatch(StackActions.replace(isNew ? "SignIn" : "SignUp"))}
      />
      {!isNew && (
        <View>
          <AppText size={14} tone="inkSoft">
            {t("account.forgotten")}
          </AppText>
          <OperatorLinks pages={["contact", "privacyNotice"]} />
        </View>
      )}
    </ScrollPage>
  );
}

export const SignIn = (): ReactNode => <CredentialsForm isNew={false} />;
export const SignUp = (): ReactNode => <CredentialsForm isNew />;
