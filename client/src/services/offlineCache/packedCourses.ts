import type { ClassSession, Course } from "@local-courses/core/schemas/course";

/** Numbers each distinct value. Courses repeat most of theirs: dates, fees, venues, sessions. */
function dictionary<Value>(): { values: Value[]; indexOf(value: Value): number } {
  const values: Value[] = [];
  const indexes = new Map<unknown, number>();
  return {
    values,
    indexOf(value) {
      const key = typeof value === "object" && value ? `\0${JSON.stringify(value)}` : value;
      if (!indexes.has(key)) indexes.set(key, values.push(value) - 1);
      return indexes.get(key)!;
    },
  };
}

interface PackedCourses {
  fields: string[];
  values: unknown[];
  sessions: ClassSession[];
  /** Per course: its sessions' numbers, then a value's number for each field. */
  rows: [number[], ...number[]][];
}

/** The list at about a quarter of its JSON size, so that 5,000 courses fit Android's 6 MB. */
export function packCourses(courses: Course[]): string {
  const fields = Object.keys(courses[0] ?? {}).filter((field) => field !== "sessions");
  const values = dictionary<unknown>();
  const sessions = dictionary<ClassSession>();
  const rows = courses.map((course): PackedCourses["rows"][number] => [
    course.sessions.map(sessions.indexOf),
    ...fields.map((field) => values.indexOf(course[field as keyof Course])),
  ]);
  const packed: PackedCourses = { fields, values: values.values, sessions: sessions.values, rows };
  return JSON.stringify(packed);
}

/** What a list saved before these fields existed has for them. */
const LATER_FIELDS: Partial<Course> = { rounds: [], applyText: null, birthYears: null };

export function unpackCourses(text: string): Course[] {
  const { fields, values, sessions, rows }: PackedCourses = JSON.parse(text);
  return rows.map(([sessionIndexes, ...indexes]) => {
    const course: Record<string, unknown> = {
      ...LATER_FIELDS,
      sessions: sessionIndexes.map((at) => sessions[at]),
    };
    fields.forEach((field, column) => (course[field] = values[indexes[column]!]));
    return course as Course;
  });
}
