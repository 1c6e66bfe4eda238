import type { Notice } from "@local-courses/core/schemas/notification";

export type PermissionStatus = "granted" | "denied" | "undetermined";

/** Where a push leads. "inbox" is the app's own summary of several notifications. */
export type PushMessage =
  | (Pick<Notice, "kind" | "refId"> & {
      /** The notification's id, when it stands for several courses. */
      listId?: string;
      /** Several courses that the phone matched by itself, of which the server has no list. */
      found?: { keyword: string; courseIds: string[] };
    })
  | { kind: "inbox" };

export interface Push {
  title: string;
  body: string;
  message: PushMessage;
}

/** The seam for a push vendor. */
export interface PushGateway {
  /** Asks for permission where needed. Null when it is denied. */
  register(): Promise<string | null>;
  /** Calls `handler` with each push that the resident opens. Returns the way to stop. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  permissionStatus(): Promise<PermissionStatus>;
}

export interface Schedule {
  /** The keys of the pushes that were added and have not rung. */
  pending(): Promise<string[]>;
  /** Replaces a pending push of the same key. `at` is by the device's clock. */
  add(key: string, push: Push, at: number): Promise<void>;
  cancel(key: string): Promise<void>;
}

/** What a phone or a browser can do by itself. */
export interface Notifier {
  permissionStatus(): Promise<PermissionStatus>;
  askPermission(): Promise<void>;
  /** Whether anything can be shown, after asking if that takes permission. */
  prepare(): Promise<boolean>;
  /** Replaces a push of the same key that is still on show. */
  show(push: Push, key?: string): Promise<void>;
  onOpen(handler: (message: PushMessage) => void): () => void;
  /** Missing where nothing can be shown while the app is closed. */
  schedule?: Schedule;
}
