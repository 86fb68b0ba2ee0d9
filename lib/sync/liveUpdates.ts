import { io } from "socket.io-client";

import type { Unsubscribe } from "@/lib/device/adapters";

export const REFUSAL_RETRY_DELAY_MS = 5000;

/** Calls `listener` when a pull would bring something new. Events carry no records. */
export function subscribeToLiveUpdates(
  apiBaseUrl: string,
  token: string,
  listener: () => void,
): Unsubscribe {
  // socket.io reads a path in its first argument as a namespace.
  const { origin, pathname } = new URL(apiBaseUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, "")}/socket.io`,
    transports: ["websocket"],
    auth: { token },
    forceNew: true,
  });
  socket.on("changes_available", listener);
  // Events that were emitted while the socket was down are not replayed.
  socket.on("connect", listener);
  // socket.io reconnects by itself, except after a refusal. The server also refuses
  // while its database is down, and an ended session unsubscribes at its next pull.
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  socket.on("connect_error", () => {
    if (!socket.active)
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
  });
  return () => {
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}
