import { z } from "zod";
import { daySchema } from "./common";
import { fault, typedText } from "./typedText";

export const MOST_PERIODS = 12;

// A year that is half typed, such as 0027, is a valid date.
const day = z.iso.date("invalid").startsWith("20", "invalid").nullable();
const time = z.iso.time({ precision: -1, error: "invalid" }).nullable();

/** A registration period or one of its rounds, in Korean days and clock times. */
export const periodSchema = z.object({
  label: z.string().nullable(),
  startDay: daySchema.nullable(),
  startTime: z.string().nullable(),
  endDay: daySchema.nullable(),
  endTime: z.string().nullable(),
});
export type Period = z.infer<typeof periodSchema>;

const opensBeforeItCloses = ({ startDay, startTime, endDay, endTime }: Period): boolean =>
  !startDay || !endDay || startDay + (startTime ?? "00:00") < endDay + (endTime ?? "24:00");

const typedPeriodSchema = z
  .object({
    label: typedText({ min: 0, max: 40 }).nullable(),
    startDay: day,
    startTime: time,
    endDay: day,
    endTime: time,
  })
  .refine((period) => period.startDay || !period.startTime, {
    path: ["startDay"],
    error: "required",
  })
  .refine((period) => period.endDay || !period.endTime, { path: ["endDay"], error: "required" })
  .refine(opensBeforeItCloses, { path: ["endDay"], error: "endsBeforeStart" });

/** What is null or left out stays as the source has it, so an empty correction undoes one. */
export const correctionSchema = z.strictObject({
  title: typedText({ max: 200 }).nullable().default(null),
  applyUrl: typedText({ max: 2000 })
    .pipe(z.url({ protocol: /^https?$/, normalize: true, ...fault("badLink") }))
    .nullable()
    .default(null),
  periods: z
    .array(typedPeriodSchema)
    .min(1)
    .max(MOST_PERIODS)
    .nullable()
    .default(null)
    .describe("Replaces every round; a single period has no rounds"),
  hidden: z.boolean().default(false),
});
export type Correction = z.infer<typeof correctionSchema>;

const courseValuesSchema = z.object({
  title: z.string(),
  applyUrl: z.string(),
  periods: z.array(periodSchema),
});
export type CourseValues = z.infer<typeof courseValuesSchema>;
export const CORRECTABLE = courseValuesSchema.keyof().options;

export const staffCourseSchema = z.object({
  id: z.uuid(),
  institutionId: z.string(),
  source: courseValuesSchema.describe("What the source says now"),
  corrected: courseValuesSchema.partial(),
  hidden: z.boolean(),
  changedAtSource: z
    .array(z.enum(CORRECTABLE))
    .describe("Corrected values that the source has changed since, and not to the correction"),
});
export type StaffCourse = z.infer<typeof staffCourseSchema>;

export const staffCourseListSchema = z.object({ courses: z.array(staffCourseSchema) });
export const staffCourseQuerySchema = z.object({ q: typedText({ max: 200 }).optional() });
