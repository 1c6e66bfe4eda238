import { filterMatcher, NO_FILTER } from "@local-courses/core/rules/courseFilter";
import { buildSections, nextBoundary } from "@local-courses/core/rules/courseSections";
import { countdownTarget, nextCountdownChange } from "@local-courses/core/rules/deadline";
import { koreaDay, nextWholeMinute } from "@local-courses/core/rules/koreaTime";
import { sectionRows, type SectionRow } from "@local-courses/core/rules/sectionRows";
import { shownStatus } from "@local-courses/core/rules/shownStatus";
import { weekOutlook, type WeekOutlook } from "@local-courses/core/rules/weekOutlook";
import type { Institution } from "@local-courses/core/schemas/course";
import type { Context } from "../../context";
import { listCourses } from "../../controllers/courses/courseList";

/** Enough to fill a tall window. */
const ROWS_SHOWN = 24;

/** The top of the unfiltered list. It holds from `madeAt` until a course changes its place. */
export interface HomeOutline {
  madeAt: number;
  validUntil: number;
  rows: SectionRow[];
  outlook: WeekOutlook;
  institutions: Institution[];
  counts: Record<"closingThisWeek" | "open" | "openingSoon" | "free" | "seatsLeft", number>;
}

export async function homeOutline(context: Context): Promise<HomeOutline> {
  const now = context.now();
  const today = koreaDay(now);
  const { courses, institutions, validUntil } = await listCourses(context);
  const sections = buildSections(courses, now);
  const outlook = weekOutlook(sections, now);
  const { closingThisWeek, open, openingSoon } = sections;
  const countWith = (name: "free" | "seatsLeft"): number =>
    [...closingThisWeek, ...open, ...openingSoon].filter(
      filterMatcher({ ...NO_FILTER, [name]: true }, Number(today.slice(0, 4))),
    ).length;
  return {
    madeAt: now,
    validUntil: Math.min(validUntil, nextBoundary(courses, now)),
    rows: sectionRows({ sections, outlook, today, searching: false }).slice(0, ROWS_SHOWN),
    outlook,
    institutions,
    counts: {
      closingThisWeek: closingThisWeek.length,
      open: open.length,
      openingSoon: openingSoon.length,
      free: countWith("free"),
      seatsLeft: countWith("seatsLeft"),
    },
  };
}

/** When the page's words next change: its "last updated" minute, a countdown or the list itself. */
export function nextRewording({ rows, validUntil }: HomeOutline, now: number): number {
  const ticks = rows.map((row) => {
    const target =
      row.type === "course" && countdownTarget(row.course, shownStatus(row.course, now));
    return target ? nextCountdownChange(target.moment, now) : Infinity;
  });
  return Math.min(validUntil, nextWholeMinute(now), ...ticks);
}
