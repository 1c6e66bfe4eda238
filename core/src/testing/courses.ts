import type { Course, CourseDetail, CourseFacts, Round } from "../schemas/course";

type StoredCourse = Omit<Course, "status">;

/** Korea time as people write it, such as "2027-01-08 18:00", as an instant. */
export const at = (korean: string): number => Date.parse(`${korean.replace(" ", "T")}+09:00`);
export const isoAt = (korean: string): string => new Date(at(korean)).toISOString();

/** A Wednesday. */
export const TEST_NOW = at("2027-01-06 14:40");

export function courseFacts(overrides: Partial<CourseFacts> = {}): CourseFacts {
  return {
    externalId: crypto.randomUUID(),
    title: "어린이 코딩 교실",
    audiences: ["elementary"],
    audienceText: "초등 1~3학년",
    birthYears: { from: 2017, to: 2020 },
    field: "digital",
    fee: 0,
    feeText: "무료",
    capacity: 20,
    applied: 7,
    selection: "firstCome",
    applyStart: isoAt("2027-01-04 10:00"),
    applyStartHasTime: true,
    applyEnd: isoAt("2027-01-20 18:00"),
    applyEndHasTime: true,
    rounds: [],
    applyText: null,
    classStart: "2027-02-02",
    classEnd: "2027-02-09",
    sessions: [
      { date: "2027-02-02", start: "10:00", end: "12:00" },
      { date: "2027-02-09", start: "10:00", end: "12:00" },
    ],
    scheduleText: "화 10:00~12:00",
    venue: "2층 배움터",
    applyUrl: "http://127.0.0.1:9/apply",
    sourceState: "open",
    ...overrides,
  };
}

export function storedCourse(overrides: Partial<StoredCourse> = {}): StoredCourse {
  return {
    ...courseFacts(),
    id: crypto.randomUUID(),
    institutionId: "central",
    previousApplyEnd: null,
    closedAt: null,
    removedAt: null,
    firstSeenAt: isoAt("2027-01-04 06:00"),
    updatedAt: isoAt("2027-01-04 06:00"),
    ...overrides,
  };
}

/** A course as the API lists it. Rules go by its dates, so its `status` is never read. */
export const listedCourse = (overrides: Partial<Course> = {}): Course => ({
  ...storedCourse(overrides),
  status: "open",
});

/** A course as its own address gives it. */
export const detailedCourse = (overrides: Partial<CourseDetail> = {}): CourseDetail => ({
  ...listedCourse(),
  description: null,
  phone: null,
  materials: null,
  eligibility: null,
  readAt: isoAt("2027-01-06 12:00"),
  ...overrides,
});

/** A round between two times in Korea. */
export const round = (label: string | null, opens: string, closes: string): Round => ({
  label,
  applyStart: isoAt(opens),
  applyStartHasTime: true,
  applyEnd: isoAt(closes),
  applyEndHasTime: true,
  previousApplyEnd: null,
});

/** The dates of a stored course with these rounds: from the first opening to the last deadline. */
export const inRounds = (...rounds: Round[]): Partial<CourseFacts> => ({
  rounds,
  applyStart: rounds[0]!.applyStart,
  applyEnd: rounds.at(-1)!.applyEnd,
});
