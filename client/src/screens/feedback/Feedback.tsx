import Edit from "@material-design-icons/svg/filled/edit.svg";
import Forum from "@material-design-icons/svg/filled/forum.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { Board } from "../../components/feedback/Board";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { EmptyState } from "../../components/messages/EmptyState";
import type { ScreenProps } from "../../screenParams";
import { useConnected } from "../../stores/connection";

export function Feedback({ navigation }: ScreenProps<"Feedback">): ReactNode {
  const { t } = useTranslation();
  const write = (
    <Button
      icon={Edit}
      label={t("feedback.write")}
      disabled={!useConnected()}
      onPress={() => navigation.navigate("WriteFeedback")}
    />
  );
  return (
    <ScrollPage footer={write}>
      <Board
        empty={
          <EmptyState icon={Forum} title={t("feedback.empty")} body={t("feedback.emptyBody")} />
        }
      />
    </ScrollPage>
  );
}
