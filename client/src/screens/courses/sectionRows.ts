import type { Course } from "@local-courses/core/schemas/course";
import type { ShownSections } from "./useCourseSections";

export type LaterSection = "open" | "openingSoon" | "recentlyClosed";

export type SectionRow = { key: string } & (
  | { type: "week" | "closingMonday" | "nothing" | "filler" }
  | { type: "day"; day: string }
  | { type: "section"; section: LaterSection; count: number }
  | { type: "pinnedCourse" | "course"; course: Course }
);

export const FILLER: SectionRow = { type: "filler", key: "filler" };

const LATER_SECTIONS: LaterSection[] = ["open", "openingSoon", "recentlyClosed"];

/** The sections as one flat list. A heading's key is its day or its section's name. */
export function sectionRows({ sections, outlook }: ShownSections): SectionRow[] {
  const rows: SectionRow[] = [{ type: "week", key: "week" }];
  // The list holds its place by key. A course that moves gets a new one, or the list would follow it.
  const addCards = (type: "pinnedCourse" | "course", place: string, courses: Course[]): void => {
    for (const course of courses) rows.push({ type, key: place + course.id, course });
  };

  for (const { day, courses } of outlook.days) {
    if (courses.length > 0) rows.push({ type: "day", key: day, day });
    addCards("pinnedCourse", day, courses);
  }
  if (outlook.closingMonday.length > 0) rows.push({ type: "closingMonday", key: "closingMonday" });
  for (const section of LATER_SECTIONS) {
    const count = sections[section].length;
    if (count > 0) rows.push({ type: "section", key: section, section, count });
    addCards("course", section, sections[section]);
  }
  if (rows.length === 1) rows.push({ type: "nothing", key: "nothing" });
  return rows;
}

export const isHeading = ({ type }: SectionRow): boolean => type === "day" || type === "section";
