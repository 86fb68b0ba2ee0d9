import { io } from "socket.io-client";

import { PROTOCOL_HEADERS } from "@/constants/sync";
import type { LiveUpdateListener, Unsubscribe } from "@/lib/device/adapters";

export const CONNECTION_CHECK_INTERVAL_MS = 15_000;

export function subscribeToLiveUpdates(
  apiBaseUrl: string,
  token: string,
  listener: LiveUpdateListener,
): Unsubscribe {
  // socket.io reads a path in its first argument as a namespace.
  const { origin, pathname } = new URL(apiBaseUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, "")}/socket.io`,
    transports: ["websocket"],
    auth: { token },
    extraHeaders: PROTOCOL_HEADERS,
    forceNew: true,
  });
  socket.on("hold_alerts", listener);
  socket.on("changes_available", listener);
  // Events that were emitted while the socket was down are not replayed.
  socket.on("connect", listener);
  // The server disconnects a session that has ended or whose role has changed. The pull
  // finds out which, and a new connection joins the rooms of the new role.
  socket.on("disconnect", (reason) => {
    if (reason !== "io server disconnect") return;
    listener();
    socket.connect();
  });
  // socket.io reconnects only a broken transport. It does not retry a rejected handshake,
  // and has no timeout for a connect handler that raised.
  const checkTimer = setInterval(() => {
    if (!socket.connected) socket.disconnect().connect();
  }, CONNECTION_CHECK_INTERVAL_MS);
  return () => {
    clearInterval(checkTimer);
    socket.disconnect();
  };
}
