import type { CourseSections } from "../rules/courseSections";
import { fromIso } from "../rules/koreaTime";
import { FEW_SEATS, seatsLeft } from "../rules/seats";
import type { HeadingRow } from "../rules/sectionRows";
import { isOver, type ShownStatus } from "../rules/shownStatus";
import type { Course } from "../schemas/course";
import type { TFunction } from "i18next";
import {
  audienceText,
  cautionTexts,
  clockText,
  deadlineText,
  feeText,
  momentText,
  openingText,
  relativeTo,
  scheduleText,
  seatCountText,
} from "./courseWording";
import { dayHeading, joinFacts } from "./formats";

export interface RowPlace {
  status: ShownStatus;
  section: keyof CourseSections;
  today: string;
  institution: string | undefined;
}

/** A row of the list. It leaves out what its section and its day's heading have said. */
export interface RowWording {
  moment: string;
  state: string | undefined;
  who: string;
  classes: string;
  seats: string;
  fewSeats: boolean;
  /** For a screen reader: whole, and without the countdown, whose ticks would interrupt it. */
  sentence: string;
}

/** A source's wording past this length is left to Detail. */
const LONGEST_WORDING = 24;

export function headingText(t: TFunction, { section, day }: HeadingRow, today: string): string {
  if (!day)
    return t(section === "openingSoon" ? "courses.openingUndated" : `courses.sections.${section}`);
  const date = dayHeading(t, day, today);
  return section === "openingSoon" ? t("courses.openingOn", { date }) : date;
}

function underDayHeading(
  t: TFunction,
  phrase: "opens" | "closes",
  instant: string,
  hasTime: boolean,
): string {
  return hasTime
    ? t(`courses.${phrase}`, { when: clockText(t, fromIso(instant)) })
    : t(`courses.untimed.${phrase}`);
}

function momentOf(t: TFunction, course: Course, { status, section, today }: RowPlace): string {
  const { applyStart, applyEnd } = course;
  if (section === "closingThisWeek")
    return underDayHeading(t, "closes", applyEnd!, course.applyEndHasTime);
  if (section === "openingSoon" && applyStart)
    return underDayHeading(t, "opens", applyStart, course.applyStartHasTime);
  if (!isOver(status)) return deadlineText(t, course, relativeTo(t, today));
  return status === "closed" && applyEnd
    ? momentText(t, applyEnd, course.applyEndHasTime, relativeTo(t, today), "closed")
    : "";
}

function whoOf(t: TFunction, course: Course, institution: string | undefined): string {
  const audience = audienceText(t, course);
  const fee = course.fee === null && !course.feeText ? "" : feeText(t, course);
  return joinFacts(
    institution,
    audience.length > LONGEST_WORDING
      ? audienceText(t, { ...course, audienceText: null })
      : audience,
    fee.length > LONGEST_WORDING ? t("courses.feeInDetail") : fee,
  );
}

export function rowWording(t: TFunction, course: Course, place: RowPlace): RowWording {
  const { status, section, today, institution } = place;
  const [moment, who] = [momentOf(t, course, place), whoOf(t, course, institution)];
  const spoken = (...parts: (string | false | undefined)[]): string =>
    [course.title, ...parts].filter(Boolean).join(", ").replaceAll(" · ", ", ");
  if (isOver(status)) {
    const state = moment ? undefined : t(`courses.statuses.${status}`);
    return {
      moment,
      state,
      who,
      classes: "",
      seats: "",
      fewSeats: false,
      sentence: spoken(moment, state, who),
    };
  }

  const left = status === "open" && course.sourceState !== "waitlist" ? seatsLeft(course) : null;
  const fewSeats = left !== null && left > 0 && left <= FEW_SEATS;
  const counted = status === "upcoming" ? { ...course, applied: null } : course;
  const seats = fewSeats
    ? t("courses.seatsLeft", { count: left })
    : joinFacts(
        seatCountText(t, counted),
        course.selection === "lottery" && t("courses.selections.lottery"),
      );
  const classes = scheduleText(t, course);
  const dayText = relativeTo(t, today);
  const upcoming = status === "upcoming";
  return {
    moment,
    state:
      upcoming && section === "closingThisWeek"
        ? openingText(t, course, relativeTo(t, today, true))
        : undefined,
    who,
    classes,
    seats,
    fewSeats,
    sentence: spoken(
      upcoming && openingText(t, course, dayText),
      deadlineText(t, course, dayText),
      who,
      classes,
      seats,
      ...cautionTexts(t, course),
    ),
  };
}
