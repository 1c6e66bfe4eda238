import type { Course } from "@local-courses/core/schemas/course";
import CalendarIcon from "@material-design-icons/svg/filled/event.svg";
import BellOn from "@material-design-icons/svg/filled/notifications_active.svg";
import BellOff from "@material-design-icons/svg/filled/notifications_none.svg";
import OpenInNew from "@material-design-icons/svg/filled/open_in_new.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "../../components/controls/Button";
import { setFollowing } from "../../services/alerts/follows";
import { openInBrowser } from "../../services/browser";
import { addToCalendar } from "../../services/calendar/addToCalendar";
import { deadlineEvents, sessionEvents } from "../../services/calendar/courseEvents";
import { useConnected } from "../../stores/connection";
import { useFollows } from "../../stores/follows";

interface Props extends Partial<ButtonProps> {
  course: Course;
}

/** Names the course to a screen reader, since a list holds many buttons of one label. */
function CourseButton({
  course,
  spoken,
  ...button
}: Props & ButtonProps & { spoken?: string }): ReactNode {
  const { t } = useTranslation();
  const name = t("courses.actionOn", { action: spoken ?? button.label, title: course.title });
  return <Button aria-label={name} {...button} />;
}

export function ApplyButton(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <CourseButton
      label={t("courses.apply")}
      endIcon={OpenInNew}
      onPress={() => openInBrowser(props.course.applyUrl)}
      {...props}
    />
  );
}

export function NotifyToggle(props: Props): ReactNode {
  const { t } = useTranslation();
  const { id } = props.course;
  const following = useFollows(({ courseIds }) => courseIds.includes(id));
  return (
    <CourseButton
      role="switch"
      aria-checked={following}
      spoken={t("courses.notifyMe")}
      label={t(following ? "courses.notifying" : "courses.notifyMe")}
      icon={following ? BellOn : BellOff}
      disabled={!useConnected()}
      onPress={() => setFollowing(id, !following)}
      {...props}
      kind={following ? "chosen" : props.kind}
    />
  );
}

export function CalendarButton({
  adds,
  ...props
}: Props & { adds: "sessions" | "deadline" }): ReactNode {
  const { t } = useTranslation();
  const add = (): Promise<void> =>
    adds === "sessions"
      ? addToCalendar(sessionEvents(props.course), t("calendar.noSessions"))
      : addToCalendar(deadlineEvents(props.course), t("calendar.noDeadline"));
  return (
    <CourseButton
      label={t(adds === "sessions" ? "courses.addToCalendar" : "courses.addDeadline")}
      icon={CalendarIcon}
      onPress={add}
      {...props}
    />
  );
}
