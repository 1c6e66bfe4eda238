import type { CourseSections } from "./courseSections";
import { fromIso, koreaDay } from "./koreaTime";
import type { Course } from "../schemas/course";
import type { WeekOutlook } from "./weekOutlook";

export type Section = keyof CourseSections;

export type SectionRow = { key: string; section: Section } & (
  | { type: "strip" | "emptyWeek" | "weekEnd" | "nothing" | "filler" }
  /** `day` is a deadline's or an opening's, in the two sections that go by days. */
  | { type: "heading"; day: string | null }
  | { type: "course"; course: Course; first: boolean; last: boolean }
);

export type HeadingRow = Extract<SectionRow, { type: "heading" }>;

export const FILLER: SectionRow = { type: "filler", key: "filler", section: "recentlyClosed" };

export const headingKey = (section: Section, day: string | null): string => `${section} ${day}`;

function byOpeningDay(courses: Course[], today: string): Map<string | null, Course[]> {
  const days = new Map<string | null, Course[]>();
  let opening: string | null = null;
  let day: string | null = null;
  for (const course of courses) {
    if (course.applyStart !== opening) {
      opening = course.applyStart;
      day = opening && koreaDay(fromIso(opening));
      // The site has yet to open it, though its day has come.
      if (day && day < today) day = today;
    }
    if (!days.get(day)?.push(course)) days.set(day, [course]);
  }
  return days;
}

interface Shown {
  sections: CourseSections;
  outlook: WeekOutlook;
  today: string;
  searching: boolean;
}

/** The sections as one flat list. */
export function sectionRows({ sections, outlook, today, searching }: Shown): SectionRow[] {
  const rows: SectionRow[] = [];
  const addToWeek = (type: "strip" | "emptyWeek" | "weekEnd" | "nothing"): number =>
    rows.push({ type, key: type, section: "closingThisWeek" });

  function addGroup(section: Section, day: string | null, courses: Course[]): void {
    if (courses.length === 0) return;
    const key = headingKey(section, day);
    rows.push({ type: "heading", key, section, day });
    // The list holds its place by key. A course that moves gets a new one, or the list would follow it.
    courses.forEach((course, index) =>
      rows.push({
        type: "course",
        key: key + course.id,
        section,
        course,
        first: index === 0,
        last: index === courses.length - 1,
      }),
    );
  }

  if (Object.values(sections).every((courses) => courses.length === 0)) {
    addToWeek("nothing");
    return rows;
  }
  const hasPinned = sections.closingThisWeek.length > 0;
  if (!searching) addToWeek(hasPinned ? "strip" : "emptyWeek");
  for (const { day, courses } of outlook.days) addGroup("closingThisWeek", day, courses);
  if (hasPinned || outlook.closingMonday.length > 0) addToWeek("weekEnd");
  addGroup("open", null, sections.open);
  for (const [day, courses] of byOpeningDay(sections.openingSoon, today))
    addGroup("openingSoon", day, courses);
  addGroup("recentlyClosed", null, sections.recentlyClosed);
  return rows;
}
