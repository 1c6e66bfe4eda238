import { addDays, DAY, HOUR, koreaDay, weekdayOf } from "@local-courses/core/rules/koreaTime";
import type { InstitutionSource } from "../../../config/institutionSource";
import {
  FOUNDATION_PROGRAMMES,
  PORTAL_PROGRAMMES,
  YOUTH_PROGRAMMES,
} from "../content/centreProgrammes";
import { LIBRARY_PROGRAMMES_FOR_ADULTS } from "../content/libraryProgrammesForAdults";
import { LIBRARY_PROGRAMMES_FOR_YOUNG } from "../content/libraryProgrammesForYoung";
import type { ProgrammeGroup } from "../content/programmeGroup";
import { INSTITUTIONS } from "../sources";
import { choose, cycle, range, scatter } from "./choice";
import { dayNumber, startOfDayNumber } from "./days";
import { registrationAt, WEEKS_LISTED, type Registration } from "./registration";
import { WEEKLY_DEADLINES, type WeeklyDeadline } from "./weeklyDeadlines";

type Kind = InstitutionSource["kind"];

export interface SampleCourse extends Registration, Pick<WeeklyDeadline, "wording" | "lottery"> {
  /** Counts the deadlines of its kind of institution, week after week. */
  id: number;
  institution: InstitutionSource;
  title: string;
  audience: string;
  fee: number;
  capacity: number;
  venue: string;
  about: string;
  materials?: string;
  /** Classes are weekly, from the first day to the last. */
  firstDay: string;
  lastDay: string;
  startTime: string;
  endTime: string;
}

const WEEKS_ARCHIVED = 3;

const shuffled = (groups: ProgrammeGroup[]): { title: string; group: ProgrammeGroup }[] =>
  groups
    .flatMap((group) => group.titles.map((title) => ({ title, group })))
    .sort((a, b) => scatter(a.title) - scatter(b.title));

/** Each list outlasts the weeks that a course is listed, so no title is current twice. */
const PROGRAMMES = {
  library: shuffled([...LIBRARY_PROGRAMMES_FOR_YOUNG, ...LIBRARY_PROGRAMMES_FOR_ADULTS]),
  portal: shuffled(PORTAL_PROGRAMMES),
  foundation: shuffled(FOUNDATION_PROGRAMMES),
  youth: shuffled(YOUTH_PROGRAMMES),
};

/** Institutions take turns. The first takes three, so that the central library's list has pages. */
function hostOf(kind: Kind, id: number): InstitutionSource {
  const hosts = INSTITUTIONS.filter((institution) => institution.kind === kind);
  return hosts[id % (hosts.length + 2)] ?? hosts[0]!;
}

function deadlineOf(kind: Kind, id: number): { pattern: WeeklyDeadline; closesAt: number } {
  const pattern = cycle(WEEKLY_DEADLINES[kind], id);
  const week = Math.floor(id / WEEKLY_DEADLINES[kind].length);
  return { pattern, closesAt: startOfDayNumber(week * 7 + pattern.day) + pattern.hour * HOUR };
}

function courseAt(kind: Kind, id: number, now: number): SampleCourse {
  const { pattern, closesAt } = deadlineOf(kind, id);
  const { title, group } = cycle(PROGRAMMES[kind], id);
  const pick = <Entry>(what: string, list: Entry[]): Entry => choose(list, `${kind}${id}${what}`);
  const capacity = pick("capacity", [10, 12, 15, 16, 20, 24, 30]);
  const demand = pattern.lottery
    ? 1.6
    : pattern.outcome === "cancelled"
      ? 0.2
      : pick("demand", [0.4, 0.55, 0.7, 0.85, 0.95]);
  const earliest = koreaDay(closesAt + 4 * DAY);
  const firstDay = addDays(earliest, (pick("day", group.weekdays) + 7 - weekdayOf(earliest)) % 7);
  const weeks = kind === "foundation" ? 1 : pick("weeks", [2, 4, 4, 6, 8]);
  const [startTime = "", endTime = ""] = pick("hours", group.hours).split("~");
  return {
    ...registrationAt(now, closesAt, pattern, { capacity, demand }),
    id,
    institution: hostOf(kind, id),
    title,
    wording: pattern.wording,
    lottery: pattern.lottery,
    audience: pick("audience", group.audiences),
    fee: pick("fee", group.fees),
    venue: pick("venue", group.venues),
    about: group.about,
    materials: group.materials,
    capacity,
    firstDay,
    lastDay: addDays(firstDay, (weeks - 1) * 7),
    startTime,
    endTime,
  };
}

/** The ids of a kind of institution that can be on its lists at `now`. */
function idsAround(kind: Kind, now: number): number[] {
  const week = Math.floor(dayNumber(now) / 7);
  const perWeek = WEEKLY_DEADLINES[kind].length;
  return range((week - WEEKS_ARCHIVED) * perWeek, (week + WEEKS_LISTED + 1) * perWeek - 1);
}

/** What an institution's site lists at `now`, newest first. */
export function coursesAt(institution: InstitutionSource, now: number): SampleCourse[] {
  return idsAround(institution.kind, now)
    .filter((id) => hostOf(institution.kind, id) === institution)
    .map((id) => courseAt(institution.kind, id, now))
    .filter((course) => course.listedAt <= now)
    .sort((a, b) => b.listedAt - a.listedAt || b.id - a.id);
}

/** Any course that the site has ever listed, since links outlive lists. */
export function findCourse(
  institution: InstitutionSource,
  idText: string | null | undefined,
  now: number,
): SampleCourse | undefined {
  const id = Number(idText?.match(/^\d{1,7}$/)?.[0]);
  if (Number.isNaN(id) || id > idsAround(institution.kind, now).at(-1)!) return undefined;
  const course = courseAt(institution.kind, id, now);
  return course.institution === institution && course.listedAt <= now ? course : undefined;
}

/** A library course that is open on the given day and closes some four weeks later. */
export function courseInTheNews(day: number): SampleCourse {
  const id = (Math.floor(day / 7) + 4) * WEEKLY_DEADLINES.library.length + (day % 7);
  return courseAt("library", id, startOfDayNumber(day));
}
