// The Courses tab: its bars, around the first rows of its list.
import { namesInBrief } from "@local-courses/core/wording/formats";
import type { TFunction } from "i18next";
import type { City } from "../../config/city";
import type { Markup } from "../../markup";
import { homeRows, type HomeView } from "./homeRows";
import { box, heading, icon, link, notice, standIn, text, type Part } from "./pageParts";
import type { Page } from "./wholePage";

const TABS = [
  ["Courses", "/", "school"],
  ["News", "/news", "article"],
  ["Market", "/market", "storefront"],
  ["More", "/more", "menu"],
] as const;

/** A longer name of a city is set smaller. */
const SHORT_TITLE = 4;
/** A longer label of the section in view is set smaller. */
const LONG_LABEL = 12;

function titleRow(t: TFunction, { name, sample }: City): Markup {
  return box(
    "line top",
    box(
      "city",
      heading(1, name.length > SHORT_TITLE ? 16 : sample ? 20 : 24, "bar", name),
      sample && text(14, "bar soft", t("common.sample")),
    ),
    standIn("line fill search soft", icon("search", 20), text(16, "", t("courses.search"))),
    link("/my-courses", "mine", icon("bookmark"), text(14, "", t("myCourses.title"))),
  );
}

function filterChips(t: TFunction, { counts }: HomeView): Markup {
  const chip = (label: string, end?: Markup): Markup =>
    box("line chip", text(14, "bold", label), end);
  return standIn(
    "line chips",
    (["audience", "institution", "field", "when"] as const).map((name) =>
      chip(t(`courses.filters.${name}`), icon("expand_more", 18)),
    ),
    (["free", "seatsLeft"] as const).map((name) =>
      chip(t("courses.withCount", { label: t(`courses.filters.${name}`), count: counts[name] })),
    ),
  );
}

function sectionSwitch(t: TFunction, { counts }: HomeView): Markup {
  const pinned = (label: string, look: string): Markup =>
    text(
      label.length > LONG_LABEL ? 16 : 18,
      `bar bold ${look}`,
      `${label} ${counts.closingThisWeek}`,
    );
  return box(
    "line switch",
    box(
      "",
      pinned(t("courses.switch.closingThisWeek"), "whenWide"),
      pinned(t("courses.switch.closing"), "whenNarrow"),
    ),
    (["open", "openingSoon"] as const).map((section) =>
      box("", text(14, "bar soft", `${t(`courses.switch.${section}`)} ${counts[section]}`)),
    ),
  );
}

function staleSources(t: TFunction, names: string[]): Part {
  if (names.length === 0) return null;
  const { brief, isCut } = namesInBrief(t, names);
  const action = isCut ? { label: t("common.see"), href: "/about" } : undefined;
  return notice("warning", t("common.staleSources"), { detail: brief, action });
}

function tabBar(t: TFunction, marketInUse: boolean): Markup {
  const tabs = TABS.filter(([name]) => marketInUse || name !== "Market").map(
    ([name, path, glyph]) =>
      link(
        path,
        path === "/" ? "red" : "soft",
        icon(glyph, 26),
        text(14, path === "/" ? "bar bold" : "bar", t(`shell.tabs.${name}`)),
      ),
  );
  return box("tabs", tabs);
}

export const homePage = (city: City, view: HomeView, marketInUse: boolean): Page => ({
  preview: (t) => ({ title: city.name, description: t("shell.preview", { city: city.name }) }),
  screen: (t) => [
    box("loading"),
    titleRow(t, city),
    // Someone with a saved filter is shown none of this, since the app would show other courses.
    box(
      "fill unfiltered",
      filterChips(t, view),
      sectionSwitch(t, view),
      box("scroller", box("notices", staleSources(t, view.stale)), homeRows(t, view)),
    ),
    tabBar(t, marketInUse),
  ],
});
