/**
 * A link may have opened a page that the server prepared. The app draws itself unseen beneath that
 * page, and takes its place once it would show the same: with fresh data, and scrolled as far.
 */
import { SECOND } from "@local-courses/core/rules/koreaTime";
import { queryClient } from "./queryClient";

/** How long saved lists, which are older than the page, wait for the server's. */
const PATIENCE = 2 * SECOND;
/** The first keys of the queries whose data such a page shows. */
const ON_THE_PAGE: unknown[] = ["courses", "course", "city", "products", "marketInfo"];
/** Less than the list draws ahead, so that it measures every row that it passes. */
const SCROLL_STEP = 200;

const nextFrame = (): Promise<number> => new Promise(requestAnimationFrame);

const isAsking = (): boolean =>
  queryClient.isFetching({ predicate: ({ queryKey }) => ON_THE_PAGE.includes(queryKey[0]) }) > 0;

const isDrawn = (app: Element): boolean =>
  app.querySelector("[role=heading]") !== null && !app.querySelector("[role=progressbar]");

/** The last is that of the topmost screen. */
const scrollerIn = (parent: Element): Element | undefined =>
  [...parent.querySelectorAll("div")].findLast(
    (box) => box.scrollHeight > box.clientHeight && getComputedStyle(box).overflowY === "auto",
  );

async function followScroll(page: Element, app: Element): Promise<void> {
  const from = scrollerIn(page);
  const to = from?.scrollTop ? scrollerIn(app) : undefined;
  for (let top = 0; from && to && top !== from.scrollTop; await nextFrame())
    to.scrollTop = top = Math.min(top + SCROLL_STEP, from.scrollTop);
}

async function replacePage(page: Element, app: Element): Promise<void> {
  const patientUntil = performance.now() + PATIENCE;
  const isSettled = (): boolean => !isAsking() || performance.now() > patientUntil;
  // Two frames in a row, since the list draws its rows in the frame after its data.
  for (let calm = 0; calm < 2; calm = isSettled() && isDrawn(app) ? calm + 1 : 0) await nextFrame();
  await followScroll(page, app);
  page.remove();
}

export async function finishWebStart(): Promise<void> {
  const page = document.getElementById("prepared");
  if (page) await replacePage(page, document.getElementById("root")!);
  // Last, since the worker downloads the other screens. Only HTTPS and localhost have workers.
  if (!__DEV__) await navigator.serviceWorker?.register("/sw.js").catch(() => {});
}
