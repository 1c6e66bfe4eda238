import { applyAction } from "@local-courses/core/rules/applyAction";
import type { ShownStatus } from "@local-courses/core/rules/shownStatus";
import type { Course, Institution } from "@local-courses/core/schemas/course";
import BellOn from "@material-design-icons/svg/filled/notifications_active.svg";
import BellOff from "@material-design-icons/svg/filled/notifications_none.svg";
import OpenInNew from "@material-design-icons/svg/filled/open_in_new.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "../../components/controls/Button";
import { setFollowing } from "../../services/alerts/follows";
import { openInBrowser } from "../../services/browser";
import { confirm } from "../../stores/confirmation";
import { useConnected } from "../../stores/connection";
import { useFollows } from "../../stores/follows";
import { askIfApplied } from "./AppliedQuestion";
import { useApplication } from "./useMyCourses";

interface Props extends Partial<ButtonProps> {
  course: Course;
}

interface ApplyProps extends Props {
  status: ShownStatus;
  institution: Institution | undefined;
  /** On a card, with a label of one word. */
  inRow?: boolean;
}

/** Opens the institution's site. It is red only where applying now can bring a seat. */
export function ApplyButton({
  course,
  status,
  institution,
  inRow,
  ...button
}: ApplyProps): ReactNode {
  const { t } = useTranslation();
  const { action, promising } = applyAction(course, status, institution);
  const application = useApplication(course.id);
  const name = t(`courses.actions.${action}`);

  async function open(): Promise<void> {
    // Detail has this on its page; a row has no room for it.
    const where = {
      title: name,
      body: t("courses.findOnSite", { institution: institution?.name, title: course.title }),
      action: t("courses.openSite"),
    };
    if (action === "frontPage" && inRow && !(await confirm(where))) return;
    openInBrowser(course.applyUrl);
    if (status === "open") askIfApplied(course);
  }
  const quiet = inRow ? "onCard" : "outlined";
  return (
    <Button
      kind={promising && !application ? "main" : quiet}
      label={inRow ? t(`courses.shortActions.${action}`) : name}
      // A list holds many buttons of one label.
      aria-label={t("courses.actionOn", { action: name, title: course.title })}
      endIcon={inRow ? undefined : OpenInNew}
      narrow={inRow}
      onPress={open}
      {...button}
    />
  );
}

export function NotifyToggle({ course: { id, title }, kind, ...button }: Props): ReactNode {
  const { t } = useTranslation();
  const following = useFollows(({ courseIds }) => courseIds.includes(id));
  return (
    <Button
      role="switch"
      aria-checked={following}
      aria-label={t("courses.actionOn", { action: t("courses.notifyMe"), title })}
      label={t(following ? "courses.notifying" : "courses.notifyMe")}
      icon={following ? BellOn : BellOff}
      kind={following && kind !== "bare" ? "chosen" : kind}
      disabled={!useConnected()}
      onPress={() => setFollowing(id, !following)}
      {...button}
    />
  );
}
