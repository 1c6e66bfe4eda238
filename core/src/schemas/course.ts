import { z } from "zod";
import { AUDIENCES, SUBJECT_FIELDS } from "../rules/courseTags";
import { clockSchema, daySchema, instantSchema } from "./common";

export const classSessionSchema = z.object({
  date: daySchema,
  start: clockSchema.nullable(),
  end: clockSchema.nullable(),
});
export type ClassSession = z.infer<typeof classSessionSchema>;

const applyDates = {
  applyStart: instantSchema.nullable(),
  applyStartHasTime: z.boolean().describe("False when the source gave only the day"),
  applyEnd: instantSchema.nullable(),
  applyEndHasTime: z.boolean().describe("False when the source gave only the day"),
};
const previousApplyEnd = instantSchema
  .nullable()
  .describe("The deadline before the source moved it");

/** One of several registration windows. Its dates are named as the course's own. */
export const roundSchema = z.object({
  label: z.string().nullable().describe("The source's name for it, such as 1차"),
  ...applyDates,
  previousApplyEnd,
});
export type Round = z.infer<typeof roundSchema>;

export const birthYearsSchema = z.object({
  from: z.int().nullable().describe("The birth year of the oldest who may come"),
  to: z.int().nullable().describe("The birth year of the youngest"),
});
export type BirthYears = z.infer<typeof birthYearsSchema>;

/** What a source says about one course. Whatever it does not state is null. */
export const courseFactsSchema = z.object({
  externalId: z.string(),
  title: z.string(),
  audiences: z.array(z.enum(AUDIENCES)),
  audienceText: z.string().nullable(),
  birthYears: birthYearsSchema.nullable().describe("From stated ages, grades or birth years"),
  field: z.enum(SUBJECT_FIELDS),
  fee: z.int().nullable(),
  feeText: z.string().nullable(),
  capacity: z.int().nullable(),
  applied: z.int().nullable(),
  selection: z.enum(["firstCome", "lottery"]).nullable(),
  ...applyDates,
  rounds: z
    .array(roundSchema)
    .describe("Empty unless there are several; the course's dates are then the current round's"),
  applyText: z.string().nullable().describe("The source's wording of a deadline that was not read"),
  classStart: daySchema.nullable(),
  classEnd: daySchema.nullable(),
  sessions: z.array(classSessionSchema),
  scheduleText: z.string().nullable(),
  venue: z.string().nullable(),
  applyUrl: z.string(),
  sourceState: z.enum(["upcoming", "open", "waitlist", "closed", "cancelled"]).nullable(),
});
export type CourseFacts = z.infer<typeof courseFactsSchema>;

export const courseSchema = courseFactsSchema.extend({
  id: z.uuid(),
  institutionId: z.string(),
  status: z.enum(["upcoming", "open", "closed", "removed"]),
  previousApplyEnd,
  closedAt: instantSchema.nullable().describe("When the source was seen to close registration"),
  removedAt: instantSchema.nullable(),
  firstSeenAt: instantSchema,
  updatedAt: instantSchema,
});
export type Course = z.infer<typeof courseSchema>;
export type CourseStatus = Course["status"];

/** What only a course's own screen shows, and so stays out of the list. */
export const courseNotesSchema = z.object({
  description: z.string().nullable(),
  phone: z.string().nullable().describe("Digits and hyphens, ready to dial"),
  materials: z.string().nullable(),
  eligibility: z.string().nullable().describe("Who may apply"),
});
export type CourseNotes = z.infer<typeof courseNotesSchema>;

export const courseDetailSchema = courseSchema.extend({
  ...courseNotesSchema.shape,
  readAt: instantSchema.nullable().describe("When its deadline was last read from the source"),
});
export type CourseDetail = z.infer<typeof courseDetailSchema>;

export const institutionSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(["portal", "library", "foundation", "youth"]),
  sourceUrl: z.string(),
  lastFetchedAt: instantSchema.nullable().describe("The last read that succeeded"),
  lastStatus: z.enum(["ok", "failed"]),
});
export type Institution = z.infer<typeof institutionSchema>;

export const courseListSchema = z.object({
  courses: z.array(courseSchema),
  institutions: z.array(institutionSchema),
});
export type CourseList = z.infer<typeof courseListSchema>;
