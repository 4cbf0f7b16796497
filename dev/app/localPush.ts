import type { PushMessage, PushService } from "@shelfpark/app/src/services/appServices";

const listeners = new Set<(message: PushMessage) => void>();

function deliverPush(message: PushMessage): void {
  for (const listener of listeners) listener(message);
}

/**
 * Shows nothing outside the app. While a user is registered, `deliverPush({ id, type, targetId,
 * opened })` in the JavaScript console plays a push's arrival, or a tap on one.
 */
export const localPush: PushService = {
  requestPermission: async () => true,
  async register() {
    Object.assign(globalThis, { deliverPush });
    return () => Reflect.deleteProperty(globalThis, "deliverPush");
  },
  onReceive(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
