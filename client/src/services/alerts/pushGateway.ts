import { notifier } from "./notifier";
import type { PushGateway, PushMessage } from "./push";

const fakeToken = `local-${Math.random().toString(36).slice(2)}`;
const handlers = new Set<(message: PushMessage) => void>();

/** The gateway that needs no vendor: its pushes are the device's own notifications. */
export const localPushGateway = {
  register: async () => ((await notifier.prepare()) ? fakeToken : null),
  permissionStatus: () => notifier.permissionStatus(),
  onReceive(handler) {
    handlers.add(handler);
    const stopListening = notifier.onOpen(handler);
    return () => {
      handlers.delete(handler);
      stopListening();
    };
  },
  /** Acts as if the resident had opened this push. */
  fire: (message) => handlers.forEach((handler) => handler(message)),
} satisfies PushGateway & { fire(message: PushMessage): void };

export const pushGateway: PushGateway = localPushGateway;
