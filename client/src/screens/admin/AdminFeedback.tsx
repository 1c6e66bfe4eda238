import { FEEDBACK_STATUSES, type Feedback } from "@local-courses/core/schemas/feedback";
import Forum from "@material-design-icons/svg/filled/forum.svg";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChipChoice } from "../../components/controls/ChipChoice";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { EmptyState } from "../../components/messages/EmptyState";
import { PostList } from "../account/feedback/PostList";

export function AdminFeedback(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Feedback["status"] | undefined>();
  const choices = [undefined, ...FEEDBACK_STATUSES].map((value) => ({
    value,
    label: value ? t(`feedback.statuses.${value}`) : t("admin.all"),
  }));
  return (
    <ScrollPage>
      <ChipChoice
        title={t("feedback.status")}
        hideTitle
        choices={choices}
        value={status}
        onChange={setStatus}
      />
      <PostList
        status={status}
        empty={<EmptyState icon={Forum} title={t(status ? "admin.noPosts" : "feedback.empty")} />}
      />
    </ScrollPage>
  );
}
