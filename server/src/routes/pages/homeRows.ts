// The rows of the Courses list, as `client/src/screens/courses` draws them.
import { STATUS_BADGES } from "@local-courses/core/look/badges";
import { applyAction } from "@local-courses/core/rules/applyAction";
import { koreaDay, weekdayOf } from "@local-courses/core/rules/koreaTime";
import type { SectionRow } from "@local-courses/core/rules/sectionRows";
import { isOver, shownStatus } from "@local-courses/core/rules/shownStatus";
import { headingText, rowWording } from "@local-courses/core/wording/courseRowWording";
import { momentText, relativeTo } from "@local-courses/core/wording/courseWording";
import { recentTime, weekdayName } from "@local-courses/core/wording/formats";
import type { TFunction } from "i18next";
import { markup, type Markup } from "../../markup";
import type { HomeOutline } from "./homeOutline";
import {
  badge,
  box,
  courseBadges,
  heading,
  icon,
  link,
  notice,
  outwardLink,
  standIn,
  text,
  type Part,
} from "./pageParts";

export interface HomeView extends HomeOutline {
  now: number;
  /** The names of the institutions whose courses may be out of date. */
  stale: string[];
}

function courseRow(
  t: TFunction,
  row: Extract<SectionRow, { type: "course" }>,
  { now, institutions }: HomeView,
): Markup {
  const { course, section } = row;
  const status = shownStatus(course, now);
  const over = isOver(status);
  const weight = over ? "" : "bold";
  const institution = institutions.find(({ id }) => id === course.institutionId);
  const words = rowWording(t, course, {
    status,
    section,
    today: koreaDay(now),
    institution: institution?.name,
  });
  const { classes, seats, fewSeats } = words;
  const seatsPart = fewSeats ? markup`<b style="color:var(--ink)">${seats}</b>` : seats;
  const ownPage = `/courses/${course.id}`;

  const { action, promising } = applyAction(course, status, institution);
  const look = `line button narrow ${promising ? "main" : "onCard"}`;
  const label = text(16, "bold", t(`courses.shortActions.${action}`));
  return box(
    `slot ${row.first ? "first" : ""} ${row.last ? "last" : ""}`,
    box(
      `card course ${over ? "over" : ""}`,
      link(
        ownPage,
        "words",
        box(
          "wrap",
          words.moment && text(14, weight, words.moment),
          words.state && badge(words.state, STATUS_BADGES[status]),
          courseBadges(t, course, status, now),
        ),
        text(18, weight, course.title),
        text(14, "soft", words.who),
        (classes || seats) &&
          text(14, "soft", markup`${classes}${classes && seats && " · "}${seatsPart}`),
      ),
      !over &&
        box(
          "actions",
          // The course's page says what to look for on the institution's front page.
          action === "frontPage"
            ? link(ownPage, look, label)
            : outwardLink(course.applyUrl, look, label),
          standIn("line button square", icon("notifications_none")),
        ),
    ),
  );
}

function weekStrip(t: TFunction, { outlook, now }: HomeView): Markup {
  const today = koreaDay(now);
  const columns = outlook.days.map(({ day, courses: { length } }) => {
    const weekday = weekdayName(t, weekdayOf(day));
    const look = `bar ${day === today ? "bold red" : day < today ? "soft" : ""}`;
    const label = day === today ? t("dates.today") : `${weekday} ${Number(day.slice(8))}`;
    return box(
      "",
      box(
        "day",
        text(14, `${look} whenWide`, label),
        text(14, `${look} whenNarrow`, weekday),
        text(14, `bar bold count ${length > 0 ? "some" : "soft"}`, String(length || "·")),
      ),
    );
  });
  return standIn("strip", columns);
}

function emptyWeek(t: TFunction, { outlook: { nextToClose: next }, stale, now }: HomeView): Markup {
  const words = t(stale.length > 0 ? "courses.noneKnownThisWeek" : "courses.quietWeek");
  if (!next?.applyEnd) return notice("event_available", words);
  const when = momentText(t, next.applyEnd, next.applyEndHasTime, relativeTo(t, koreaDay(now)));
  return notice("event_available", words, {
    detail: t("courses.nextDeadline", { title: next.title, when }),
    action: { label: t("common.see"), href: `/courses/${next.id}` },
  });
}

function weekEnd(t: TFunction, { outlook: { closingMonday }, counts }: HomeView): Markup {
  const [first] = closingMonday;
  return box(
    "inset",
    first &&
      box(
        "spaced",
        notice("event", t("courses.closingMonday", { count: closingMonday.length }), {
          action: { label: t("common.see"), href: `/courses/${first.id}` },
        }),
      ),
    counts.closingThisWeek > 0 &&
      standIn("line button", icon("share", 20), text(16, "bold", t("courses.shareWeek"))),
  );
}

export function homeRows(t: TFunction, view: HomeView): Part[] {
  const today = koreaDay(view.now);
  const firstHeading = view.rows.find(({ type }) => type === "heading");
  const updated = t("common.lastUpdated", { time: recentTime(t, view.now, today) });
  return view.rows.map((row) => {
    switch (row.type) {
      case "strip":
        return weekStrip(t, view);
      case "emptyWeek":
        return box("inset spaced", emptyWeek(t, view));
      case "weekEnd":
        return weekEnd(t, view);
      case "heading":
        return box(
          "wrap heading",
          heading(
            2,
            16,
            `bar ${row.section === "recentlyClosed" ? "soft" : ""}`,
            headingText(t, row, today),
          ),
          row === firstHeading &&
            link("/", "line updated soft", text(14, "bar", updated), icon("refresh", 18)),
        );
      case "course":
        return courseRow(t, row, view);
      default:
        return null;
    }
  });
}
