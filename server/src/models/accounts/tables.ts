import type { Application, KeywordAlert } from "@local-courses/core/schemas/alert";
import type { Notice } from "@local-courses/core/schemas/notification";
import type { User } from "@local-courses/core/schemas/user";

export type UserRow = User & {
  passwordHash: string;
  /** When they agreed to the terms and the privacy notice, and said that they are 14 or older. */
  consentedAt: string | null;
};

export interface FollowRow {
  userId: string;
  courseId: string;
  createdAt: string;
  application: Application | null;
  /** The occasions announced, oldest first and parted by spaces. A moved date is a new one. */
  notifiedOpenFor: string | null;
  notifiedCloseFor: string | null;
  notifiedCancelFor: string | null;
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
