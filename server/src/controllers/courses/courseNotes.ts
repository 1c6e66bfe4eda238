import type { CourseFacts, CourseNotes } from "@local-courses/core/schemas/course";

export const notesOf = (course?: CourseNotes): CourseNotes => ({
  description: course?.description ?? null,
  phone: course?.phone ?? null,
  materials: course?.materials ?? null,
  eligibility: course?.eligibility ?? null,
});

export function withoutNotes(course: CourseFacts & CourseNotes): CourseFacts {
  const { description: _d, phone: _p, materials: _m, eligibility: _e, ...facts } = course;
  return facts;
}
