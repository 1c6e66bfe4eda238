import Shown from "@material-design-icons/svg/filled/visibility.svg";
import Hidden from "@material-design-icons/svg/filled/visibility_off.svg";
import { useState, type ComponentProps, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/controls/Button";
import { FormField } from "../../../components/forms/FormField";

export function PasswordField<Input extends FieldValues, Output>(
  props: ComponentProps<typeof FormField<Input, Output>>,
): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const toggle = (
    <Button
      kind="bare"
      iconOnly
      icon={shown ? Hidden : Shown}
      label={t(shown ? "account.hidePassword" : "account.showPassword")}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      after={toggle}
      {...props}
    />
  );
}
