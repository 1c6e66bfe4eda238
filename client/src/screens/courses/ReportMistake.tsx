import Edit from "@material-design-icons/svg/filled/edit.svg";
import Flag from "@material-design-icons/svg/filled/flag.svg";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { signInFirst } from "../../services/signInFlow";
import { useUser } from "../../stores/session";

/** A resident reports a mistake in a course; staff go straight to correcting it. */
export function ReportMistake({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isStaff = useUser()?.role === "staff";
  return (
    <Button
      kind="bare"
      icon={isStaff ? Edit : Flag}
      label={t(isStaff ? "corrections.title" : "corrections.report")}
      className="self-start"
      onPress={() =>
        isStaff
          ? navigate("CorrectCourse", { id })
          : signInFirst(() => navigate("ReportCourse", { id }))
      }
    />
  );
}
