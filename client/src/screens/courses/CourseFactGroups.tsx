import { deadlineMove } from "@local-courses/core/rules/deadline";
import { endOfKoreaDay, koreaDay } from "@local-courses/core/rules/koreaTime";
import type { ClassSession, Course } from "@local-courses/core/schemas/course";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FactRow } from "../../components/layout/FactRow";
import { RowGroup } from "../../components/layout/RowGroup";
import { audienceText, feeText, momentText, seatCountText } from "../../translations/courseWording";
import { dateTime, fullDate, shortDate } from "../../translations/formats";

const span = (...ends: (string | null | undefined)[]): string =>
  [...new Set(ends.filter(Boolean))].join(" – ");

export function RegistrationFacts({
  course,
  readAt,
}: {
  course: Course;
  readAt: string | null | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { applyStart, applyEnd, previousApplyEnd, selection } = course;
  const dayText = (day: string): string => fullDate(t, day);
  // Whether a former end of day was a stated time is not kept, so it shows as the day alone.
  const formerText = (former: string): string => {
    const at = Date.parse(former);
    return at === endOfKoreaDay(at) ? shortDate(t, koreaDay(at)) : dateTime(t, former);
  };

  return (
    <RowGroup title={t("courses.registration")}>
      <FactRow
        label={t("courses.opening")}
        value={
          applyStart
            ? momentText(t, applyStart, course.applyStartHasTime, dayText)
            : t("courses.notStated")
        }
      />
      <FactRow
        label={t("courses.deadline")}
        value={
          applyEnd
            ? momentText(t, applyEnd, course.applyEndHasTime, dayText)
            : t("courses.noDeadline")
        }
        note={
          previousApplyEnd &&
          deadlineMove(course) &&
          t("courses.formerly", { when: formerText(previousApplyEnd) })
        }
      />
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
    </RowGroup>
  );
}

export function ClassFacts({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const [first] = course.sessions;
  const facts = [
    [t("courses.filters.audience"), audienceText(t, course)],
    [t("courses.filters.field"), t(`courses.fields.${course.field}`)],
    [t("courses.fee"), feeText(t, course)],
    [
      t("courses.classDates"),
      span(...[course.classStart, course.classEnd].map((day) => day && fullDate(t, day))),
    ],
    [t("courses.classTime"), course.scheduleText ?? span(first?.start, first?.end)],
    [t("courses.venue"), course.venue],
  ] as const;
  return (
    <RowGroup title={t("courses.classes")}>
      {facts.map(([label, value]) => (
        <FactRow key={label} label={label} value={value || t("courses.notStated")} />
      ))}
    </RowGroup>
  );
}

export function SessionList({ sessions }: { sessions: ClassSession[] }): ReactNode {
  const { t } = useTranslation();
  if (sessions.length === 0) return null;
  return (
    <RowGroup title={t("courses.sessions", { count: sessions.length })}>
      {sessions.map(({ date, start, end }) => (
        <FactRow key={`${date} ${start}`} label={shortDate(t, date)} value={span(start, end)} />
      ))}
    </RowGroup>
  );
}
