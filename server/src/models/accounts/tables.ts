import type { KeywordAlert } from "@local-courses/core/schemas/alert";
import type { Notice } from "@local-courses/core/schemas/notification";
import type { User } from "@local-courses/core/schemas/user";

export type UserRow = User & { passwordHash: string };

export interface FollowRow {
  userId: string;
  courseId: string;
  createdAt: string;
  /** The `occasion` that was announced. Holding it, not a yes or no, lets a moved date re-arm. */
  notifiedOpenFor: string | null;
  notifiedCloseFor: string | null;
}

export type KeywordAlertRow = KeywordAlert & { userId: string };

export interface NotificationRow extends Pick<Notice, "kind" | "refId"> {
  id: string;
  userId: string;
  /** The rest of the notice, as JSON. */
  detail: string;
  sentAt: string;
  delivered: number;
}

export interface AccountTables {
  users: UserRow;
  tokens: { digest: string; userId: string; expiresAt: string };
  passwordAttempts: { counter: string; count: number; lastAt: string | null; expiresAt: string };
  knownDevices: { digest: string; userId: string; seenAt: string };
  follows: FollowRow;
  keywordAlerts: KeywordAlertRow;
  notifications: NotificationRow;
}
