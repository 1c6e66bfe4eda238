import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useConfirmation } from "../../stores/confirmation";
import { Button } from "../controls/Button";
import { Sheet } from "../layout/Sheet";
import { AppText } from "../text/AppText";

export function ConfirmDialog(): ReactNode {
  const { t } = useTranslation();
  const { question } = useConfirmation();
  if (!question) return null;
  const { title, body, action, refusal, answer } = question;
  const answers = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        kind="outlined"
        label={refusal ?? t("common.cancel")}
        className="grow"
        onPress={() => answer(false)}
      />
      <Button label={action} className="grow" onPress={() => answer(true)} />
    </View>
  );
  return (
    <Sheet title={title} onClose={() => answer(false)} footer={answers}>
      {body && <AppText>{body}</AppText>}
    </Sheet>
  );
}
