import Edit from "@material-design-icons/svg/filled/edit.svg";
import Forum from "@material-design-icons/svg/filled/forum.svg";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/controls/Button";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { EmptyState } from "../../../components/messages/EmptyState";
import { useConnected } from "../../../stores/connection";
import { PostList } from "./PostList";

export function Feedback(): ReactNode {
  const navigation = useNavigation();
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
      <PostList
        empty={
          <EmptyState icon={Forum} title={t("feedback.empty")} body={t("feedback.emptyBody")} />
        }
      />
    </ScrollPage>
  );
}
