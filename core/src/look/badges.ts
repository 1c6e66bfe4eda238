import type { ShownStatus } from "../rules/shownStatus";

export type BadgeKind = "urgent" | "open" | "soon" | "plain";

export const STATUS_BADGES: Partial<Record<ShownStatus, BadgeKind>> = {
  upcoming: "soon",
  open: "open",
  cancelled: "urgent",
};

export const COUNTDOWN_BADGES = { opening: "soon", deadline: "urgent" } as const;
