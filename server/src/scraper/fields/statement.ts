import type { SubjectField } from "@local-courses/core/rules/courseTags";
import { opensAt } from "@local-courses/core/rules/rounds";
import type { CourseFacts, CourseNotes } from "@local-courses/core/schemas/course";
import type { ApplyDates } from "./applyPeriod";
import { whoFor } from "./audience";
import { dayOf } from "./calendarDays";
import type { ClassDays } from "./classPeriod";
import { parseFee } from "./fee";
import { classSessions } from "./sessions";
import { subjectField } from "./subject";
import { parseTimetable } from "./timetable";

export type Registration = ApplyDates & Pick<CourseFacts, "rounds" | "applyText">;

/** The values that are taken whole from the first place that states them. */
export type PlainValues = CourseNotes &
  Pick<
    CourseFacts,
    "audienceText" | "feeText" | "capacity" | "applied" | "selection" | "venue" | "sourceState"
  > & { category: SubjectField | null };

/** What one place says of a course: its list row, its own page, or its stored record. */
export interface Statement {
  title: string;
  /** Null where the place says nothing of registration, not even that it has no deadline. */
  registration: Registration | null;
  classDays: ClassDays;
  scheduleText: string | null;
  values: PlainValues;
  /** The state is a bare 대기, which some sites write before the opening and some once it is full. */
  bareWait: boolean;
  /** A day near the course's dates. */
  near: string;
  /** What seemed to be dates and could not be read, worded for the log. */
  unreadable: { registration?: string; classes?: string };
}

export type CourseContent = CourseFacts & CourseNotes;
export type CourseAddress = Pick<CourseFacts, "externalId" | "applyUrl">;

export const NO_REGISTRATION: Registration = {
  applyStart: null,
  applyStartHasTime: false,
  applyEnd: null,
  applyEndHasTime: false,
  rounds: [],
  applyText: null,
};

/** Works out what follows from a statement: audiences, the subject, the fee and each class. */
export function contentOf(
  { externalId, applyUrl }: CourseAddress,
  statement: Statement,
  now: number,
): CourseContent {
  const { title, classDays, scheduleText } = statement;
  const { category, ...values } = statement.values;
  const registration = statement.registration ?? NO_REGISTRATION;
  // Ages are counted on a day of the course's own, so they do not change between reads.
  const ownDay = classDays.classStart ?? dayOf(registration.applyStart) ?? statement.near;
  return {
    externalId,
    applyUrl,
    title,
    ...values,
    ...registration,
    ...whoFor(values.audienceText ?? "", title, ownDay),
    field: subjectField(title, category),
    fee: parseFee(values.feeText ?? ""),
    classStart: classDays.classStart,
    classEnd: classDays.classEnd,
    sessions: classSessions(classDays, parseTimetable(scheduleText)),
    scheduleText,
    sourceState:
      statement.bareWait && now < opensAt(registration) ? "upcoming" : values.sourceState,
  };
}
