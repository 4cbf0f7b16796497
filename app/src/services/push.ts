import type { PushMessage, PushService } from "./appServices";

/** Asks for permission and, if it is granted, registers the device. Gives the function that stops. */
export function startPush(
  push: PushService,
  userId: string,
  onMessage: (message: PushMessage) => void,
): () => void {
  let isStopped = false;
  const stopListening = push.onReceive(onMessage);
  const registration = push
    .requestPermission()
    .then((granted) => (granted && !isStopped ? push.register(userId) : undefined))
    // Notifications still show in the app, and the next start tries again.
    .catch(() => undefined);

  return () => {
    isStopped = true;
    stopListening();
    void registration.then((unregister) => unregister?.());
  };
}
