import { deadlineMove } from "@local-courses/core/rules/deadline";
import { endOfKoreaDay, koreaDay } from "@local-courses/core/rules/koreaTime";
import type { Course, CourseDetail, Round } from "@local-courses/core/schemas/course";
import Phone from "@material-design-icons/svg/filled/call.svg";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FactRow } from "../../components/layout/FactRow";
import { Row } from "../../components/layout/Row";
import { RowGroup } from "../../components/layout/RowGroup";
import { dial } from "../../services/dial";
import {
  audienceText,
  feeText,
  momentText,
  seatCountText,
  weeklyPatterns,
} from "../../translations/courseWording";
import { dateTime, fullDate, monthDay, shortDate } from "../../translations/formats";

interface Props {
  course: Course;
  /** What the list leaves out, once the server has sent it. */
  detail: CourseDetail | undefined;
}

const span = (...ends: (string | false | null | undefined)[]): string =>
  [...new Set(ends.filter(Boolean))].join(" – ");

function formerDeadline(t: TFunction, dates: Omit<Round, "label">): string | null {
  const former = dates.previousApplyEnd;
  if (!former || !deadlineMove(dates)) return null;
  // Whether a former end of day was a stated time is not kept, so it shows as the day alone.
  const at = Date.parse(former);
  return t("courses.formerly", {
    when: at === endOfKoreaDay(at) ? shortDate(t, koreaDay(at)) : dateTime(t, former),
  });
}

function RoundRow({ round, number }: { round: Round; number: number }): ReactNode {
  const { t } = useTranslation();
  const { applyStart, applyEnd } = round;
  const dayText = (day: string): string => shortDate(t, day);
  const dates = [
    applyStart && momentText(t, applyStart, round.applyStartHasTime, dayText, "opens"),
    applyEnd
      ? momentText(t, applyEnd, round.applyEndHasTime, dayText, "closes")
      : t("courses.noDeadline"),
  ];
  return (
    <FactRow
      label={round.label ?? t("courses.round", { number })}
      value={dates.filter(Boolean).join("\n")}
      note={formerDeadline(t, round)}
    />
  );
}

export function RegistrationFacts({
  course,
  detail,
  readAt,
}: Props & { readAt: string | null | undefined }): ReactNode {
  const { t } = useTranslation();
  const { applyStart, applyEnd, selection, rounds } = course;
  const dayText = (day: string): string => fullDate(t, day);
  return (
    <RowGroup title={t("courses.registration")}>
      {rounds.map((round, index) => (
        <RoundRow key={index} round={round} number={index + 1} />
      ))}
      {rounds.length === 0 && (
        <FactRow
          label={t("courses.opening")}
          value={
            applyStart
              ? momentText(t, applyStart, course.applyStartHasTime, dayText)
              : t("courses.notStated")
          }
        />
      )}
      {rounds.length === 0 && (
        <FactRow
          label={t("courses.deadline")}
          value={
            applyEnd
              ? momentText(t, applyEnd, course.applyEndHasTime, dayText)
              : (course.applyText ?? t("courses.noDeadline"))
          }
          note={
            applyEnd && course.applyText
              ? t("courses.siteNowSays", { text: course.applyText })
              : formerDeadline(t, course)
          }
        />
      )}
      <FactRow
        label={t("courses.seats")}
        value={seatCountText(t, course) || t("courses.notStated")}
        note={
          course.applied !== null && readAt
            ? t("courses.seatsRead", { when: dateTime(t, readAt) })
            : null
        }
      />
      {selection && (
        <FactRow label={t("courses.selection")} value={t(`courses.selections.${selection}`)} />
      )}
      {detail?.eligibility && (
        <FactRow label={t("courses.eligibility")} value={detail.eligibility} />
      )}
      {detail?.phone && (
        <Row
          role="link"
          icon={Phone}
          endIcon={null}
          label={t("courses.call", { phone: detail.phone })}
          onPress={() => dial(detail.phone!)}
        />
      )}
    </RowGroup>
  );
}

export function ClassFacts({ course, detail }: Props): ReactNode {
  const { t } = useTranslation();
  const { classStart, classEnd, sessions } = course;
  const patterns = weeklyPatterns(t, sessions, ({ start, end }) => span(start, end));
  const fact = (label: string, value: string | null): ReactNode => (
    <FactRow label={label} value={value || t("courses.notStated")} />
  );
  return (
    <RowGroup title={t("courses.classes")}>
      {fact(t("courses.filters.audience"), audienceText(t, course))}
      {fact(t("courses.filters.field"), t(`courses.fields.${course.field}`))}
      {fact(t("courses.fee"), feeText(t, course))}
      {fact(
        t("courses.classDates"),
        span(...[classStart, classEnd].map((day) => day && fullDate(t, day))),
      )}
      {patterns.length === 0 && fact(t("courses.classTime"), course.scheduleText)}
      {patterns.map(({ text, sessions: alike }) => (
        <FactRow
          key={text}
          label={t("courses.sessions", { count: alike.length })}
          value={text}
          note={
            sessions.length > 1
              ? alike.map(({ date }) => monthDay(t, date).replaceAll(" ", "\u00a0")).join(", ")
              : null
          }
        />
      ))}
      {fact(t("courses.venue"), course.venue)}
      {detail?.materials && fact(t("courses.materials"), detail.materials)}
    </RowGroup>
  );
}
