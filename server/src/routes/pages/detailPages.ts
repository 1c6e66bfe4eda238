// Course Detail and Product Detail, down to the end of their facts.
import { STATUS_BADGES } from "@local-courses/core/look/badges";
import { applyAction } from "@local-courses/core/rules/applyAction";
import { isOnSale } from "@local-courses/core/rules/orderability";
import { isOver, shownStatus } from "@local-courses/core/rules/shownStatus";
import { classFacts, registrationFacts } from "@local-courses/core/wording/courseFacts";
import { audienceText, deadlineText, feeText } from "@local-courses/core/wording/courseWording";
import {
  dateTime,
  joinFacts,
  shortDate,
  won,
  type Fact,
} from "@local-courses/core/wording/formats";
import { productFacts, saleState } from "@local-courses/core/wording/productWording";
import type { TFunction } from "i18next";
import type { Context } from "../../context";
import { getCourseDetail, listInstitutions } from "../../controllers/courses/courseList";
import { getProduct } from "../../controllers/market/products";
import { notFound } from "../../controllers/Refusal";
import { sourceHealth } from "../../controllers/sources/cityStatus";
import { markup, type Markup } from "../../markup";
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
import type { Page } from "./wholePage";

function stackPage(t: TFunction, title: string, parts: Part[], footer: Part): Markup[] {
  const back = markup`<a href="/" class="line button square" aria-label="${t("common.back")}">${icon("arrow_back")}</a>`;
  return [
    box("line back", back, heading(1, 20, "bar fill", title)),
    box("scroller", box("detail", parts)),
    box("footer", footer),
  ];
}

const factRows = (facts: Fact[]): Markup[] =>
  facts.map(({ label, value, note }) =>
    box(
      "wrap fact",
      text(16, "soft", label),
      text(16, "bold", value),
      note && text(14, "soft whole", note),
    ),
  );

const group = (title: string, ...rows: Part[]): Markup =>
  box("group", heading(2, 20, "", title), box("card", rows));

export async function coursePage(context: Context, id: string): Promise<Page> {
  const course = await getCourseDetail(context, id);
  // Staff hide a course by making it one that its source has removed.
  if (course.status === "removed") throw notFound("course");
  const institution = (await listInstitutions(context)).find(
    (one) => one.id === course.institutionId,
  );
  const source = (await sourceHealth(context)).find(
    (one) => one.topic === "courses" && one.id === course.institutionId,
  );
  const now = context.now();
  const status = shownStatus(course, now);
  const over = isOver(status);
  const { action, promising } = applyAction(course, status, institution);
  const { title, description, phone, readAt } = course;
  const name = institution?.name ?? "";

  const parts = (t: TFunction): Part[] => [
    context.city.sample &&
      box("line tight soft", icon("science", 16), text(14, "fill", t("common.sampleData"))),
    box(
      "card summary",
      box(
        "wrap",
        badge(t(`courses.statuses.${status}`), STATUS_BADGES[status]),
        courseBadges(t, course, status, now),
      ),
      heading(2, 24, "", title),
      text(16, "soft", name),
    ),
    source?.stale &&
      notice("warning", t("courses.sourceStale", { institution: name }), {
        detail: readAt ? t("shell.lastRead", { time: dateTime(t, readAt) }) : undefined,
      }),
    !over &&
      action === "frontPage" &&
      notice("info", t("courses.findOnSite", { institution: name, title })),
    group(
      t("courses.registration"),
      factRows(registrationFacts(t, course, course, over ? null : source?.lastFetchedAt)),
      phone &&
        link(
          `tel:${phone.replace(/\D/g, "")}`,
          "line fact",
          icon("call", 22),
          text(18, "bold fill", t("courses.call", { phone })),
        ),
    ),
    group(t("courses.classes"), factRows(classFacts(t, course, course))),
    description && group(t("courses.description"), text(16, "description", description)),
  ];
  const footer = (t: TFunction): Markup =>
    box(
      "wrap group",
      !over &&
        standIn(
          `line button grow ${status === "upcoming" ? "main" : "outlined"}`,
          icon("notifications_none", 20),
          text(16, "bold", t("courses.notifyMe")),
        ),
      outwardLink(
        course.applyUrl,
        `line button grow ${promising ? "main" : "outlined"}`,
        text(16, "bold", t(`courses.actions.${action}`)),
        icon("open_in_new", 18),
      ),
    );
  return {
    preview: (t) => ({
      title,
      description: joinFacts(
        over
          ? t(`courses.statuses.${status}`)
          : deadlineText(t, course, (day) => shortDate(t, day)),
        name,
        audienceText(t, course),
        feeText(t, course),
      ),
    }),
    screen: (t) => stackPage(t, t("courses.detailTitle"), parts(t), footer(t)),
  };
}

function gallery(images: string[], name: string): Part {
  const picture = (path: string, label = ""): Markup => markup`<img src="${path}" alt="${label}">`;
  const [first] = images;
  return (
    first &&
    box(
      "gallery",
      picture(first, name),
      images.length > 1 &&
        box(
          "wrap tight",
          images.map((path) => picture(path)),
        ),
    )
  );
}

export async function productPage(context: Context, id: string): Promise<Page> {
  const product = await getProduct(context, id);
  const { name, description, images, stock } = product;
  const { pickup = null } = context.city.market;
  const now = context.now();
  const onSale = isOnSale(product, now);

  function parts(t: TFunction): Part[] {
    const { label, kind } = saleState(t, product, now);
    return [
      gallery(images, name),
      box(
        "tight",
        box("line", badge(label, kind)),
        heading(2, 24, "", name),
        text(20, "bold", won(t, product.price)),
      ),
      description && text(16, "", description),
      box("card", factRows(productFacts(t, product, { pickup }, now))),
    ];
  }
  const footer = (t: TFunction): Markup =>
    onSale && stock > 0
      ? standIn(
          "wrap group",
          box("stepper"),
          box("line button grow main", text(16, "bold", t("cart.add"))),
        )
      : notice("event_busy", t(onSale ? "market.soldOutNotice" : "market.endedNotice"));
  return {
    preview: (t) => ({
      title: name,
      description: joinFacts(won(t, product.price), saleState(t, product, now).label, description),
      image: images[0],
    }),
    screen: (t) => stackPage(t, t("market.productTitle"), parts(t), footer(t)),
  };
}
