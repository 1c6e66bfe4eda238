/** The Material icons that the web build puts into the frame of the server's pages. */
export const PAGE_ICONS = [
  "arrow_back",
  "article",
  "bookmark",
  "call",
  "event",
  "event_available",
  "event_busy",
  "expand_more",
  "info",
  "menu",
  "notifications_none",
  "open_in_new",
  "refresh",
  "school",
  "science",
  "search",
  "share",
  "storefront",
  "warning",
] as const;

export type PageIcon = (typeof PAGE_ICONS)[number];
