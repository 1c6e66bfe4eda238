import { z } from "zod";
import { AUDIENCES, SUBJECT_FIELDS } from "../rules/courseTags";
import { clockSchema, daySchema, instantSchema } from "./common";

export const classSessionSchema = z.object({
  date: daySchema,
  start: clockSchema.nullable(),
  end: clockSchema.nullable(),
});
export type ClassSession = z.infer<typeof classSessionSchema>;

/** What a source says about one course. Whatever it does not state is null. */
export const courseFactsSchema = z.object({
  externalId: z.string(),
  title: z.string(),
  audiences: z.array(z.enum(AUDIENCES)),
  audienceText: z.string().nullable(),
  field: z.enum(SUBJECT_FIELDS),
  fee: z.int().nullable(),
  feeText: z.string().nullable(),
  capacity: z.int().nullable(),
  applied: z.int().nullable(),
  selection: z.enum(["firstCome", "lottery"]).nullable(),
  applyStart: instantSchema.nullable(),
  applyStartHasTime: z.boolean().describe("False when the source gave only the day"),
  applyEnd: instantSchema.nullable(),
  applyEndHasTime: z.boolean().describe("False when the source gave only the day"),
  classStart: daySchema.nullable(),
  classEnd: daySchema.nullable(),
  sessions: z.array(classSessionSchema),
  scheduleText: z.string().nullable(),
  venue: z.string().nullable(),
  applyUrl: z.string(),
  sourceState: z.enum(["upcoming", "open", "waitlist", "closed"]).nullable(),
});
export type CourseFacts = z.infer<typeof courseFactsSchema>;

export const courseSchema = courseFactsSchema.extend({
  id: z.uuid(),
  institutionId: z.string(),
  status: z.enum(["upcoming", "open", "closed", "removed"]),
  previousApplyEnd: instantSchema.nullable().describe("The deadline before the source moved it"),
  closedAt: instantSchema.nullable().describe("When the source was seen to close registration"),
  removedAt: instantSchema.nullable(),
  firstSeenAt: instantSchema,
  updatedAt: instantSchema,
});
export type Course = z.infer<typeof courseSchema>;
export type CourseStatus = Course["status"];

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
