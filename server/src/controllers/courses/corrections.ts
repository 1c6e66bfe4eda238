/**
 * A corrected course's row holds the corrected values, so lists and alerts know nothing of
 * corrections. The source's own values are kept beneath: the scraper compares with those, an undo
 * restores them, and a change in them is flagged.
 */
import { isDeepStrictEqual } from "node:util";
import { isListed } from "@local-courses/core/rules/courseStatus";
import { toIso } from "@local-courses/core/rules/koreaTime";
import {
  CORRECTABLE,
  type Correction,
  type StaffCourse,
} from "@local-courses/core/schemas/correction";
import type { Context } from "../../context";
import { silenceNotificationsOf } from "../../models/accounts/notifications";
import {
  correctedCourses,
  coursesTitled,
  findCorrectable,
  saveCovered,
} from "../../models/courses/corrections";
import { updateCourses } from "../../models/courses/courses";
import type { CorrectableCourse, StoredCourse } from "../../models/courses/tables";
import { inTransaction, type Db } from "../../models/database";
import { markChanged } from "../../models/marks";
import { lockSource } from "../../models/sources/sources";
import { notFound } from "../Refusal";
import { coverOf, valuesOf } from "./correctedValues";

const MATCHES_SHOWN = 30;

/** Devices keep the copy with the newest `updatedAt`, so it must move on even if the clock has not. */
const laterThan = ({ updatedAt }: StoredCourse, now: number): string =>
  toIso(Math.max(now, Date.parse(updatedAt) + 1));

const save = (trx: Db, course: CorrectableCourse): Promise<void> =>
  saveCovered(trx, course, course.correction ? coverOf(course.correction.values) : {});

/** As residents would see it if it were not hidden. */
const correctedCopy = ({ scraped, correction }: CorrectableCourse): StoredCourse => ({
  ...scraped,
  ...(correction && coverOf({ ...correction.values, hidden: false })),
});

function staffCourse(context: Context, course: CorrectableCourse): StaffCourse {
  const { scraped, correction } = course;
  const [source, shown] = [valuesOf(scraped), valuesOf(correctedCopy(course))];
  const corrected = CORRECTABLE.filter((name) => correction?.values[name]);
  const isNews = (name: keyof typeof source): boolean =>
    [correction!.sourceThen, shown].every((known) => !isDeepStrictEqual(source[name], known[name]));
  return {
    id: scraped.id,
    institutionId: scraped.institutionId,
    source: { ...source, applyUrl: context.publicLink(source.applyUrl) },
    corrected: Object.fromEntries(corrected.map((name) => [name, shown[name]])),
    hidden: correction?.values.hidden ?? false,
    changedAtSource: corrected.filter(isNews),
  };
}

async function existing(db: Db, id: string): Promise<CorrectableCourse> {
  const course = await findCorrectable(db, id);
  if (!course) throw notFound("course");
  return course;
}

export const getStaffCourse = async (context: Context, id: string): Promise<StaffCourse> =>
  staffCourse(context, await existing(context.db, id));

export const searchCourses = async (context: Context, words: string): Promise<StaffCourse[]> =>
  (await coursesTitled(context.db, words, MATCHES_SHOWN)).map((one) => staffCourse(context, one));

/** The corrections that still change what residents see, those to review first. */
export async function listCorrections(context: Context): Promise<StaffCourse[]> {
  const now = context.now();
  return (await correctedCourses(context.db))
    .filter((course) => isListed(course.scraped, now) || isListed(correctedCopy(course), now))
    .map((course) => staffCourse(context, course))
    .sort((a, b) => b.changedAtSource.length - a.changedAtSource.length);
}

/** Replaces the course's correction, which also takes the source's present values as seen. */
export function correctCourse(
  context: Context,
  id: string,
  values: Correction,
): Promise<StaffCourse> {
  return inTransaction(context.db, async (trx) => {
    const { institutionId } = (await existing(trx, id)).scraped;
    await lockSource(trx, { topic: "courses", id: institutionId });
    const { scraped } = await existing(trx, id);
    const isUndo = !Object.values(values).some(Boolean);
    const course = {
      scraped: { ...scraped, updatedAt: laterThan(scraped, context.now()) },
      correction: isUndo ? null : { values, sourceThen: valuesOf(scraped) },
    };
    await save(trx, course);
    if (values.hidden) await silenceNotificationsOf(trx, id);
    await markChanged(trx, "courses");
    return staffCourse(context, course);
  });
}

/** Stores what a read has changed. Corrections are looked up now, since staff do not wait for it. */
export async function storeUnderCorrections(
  trx: Db,
  institutionId: string,
  changed: StoredCourse[],
): Promise<void> {
  if (changed.length === 0) return;
  const uncorrected = new Map(changed.map((course) => [course.id, course]));
  for (const { scraped: before, correction } of await correctedCourses(trx, institutionId)) {
    const read = uncorrected.get(before.id);
    if (!read) continue;
    uncorrected.delete(before.id);
    const updatedAt = laterThan(before, Date.parse(read.updatedAt));
    await save(trx, { scraped: { ...read, updatedAt }, correction });
  }
  await updateCourses(trx, [...uncorrected.values()]);
}
