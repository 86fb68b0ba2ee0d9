import type { BrowserContext, WebSocketRoute } from "@playwright/test";

/** Cuts only the API, so that an offline page can still be reloaded. */
export async function interceptApiConnection(
  context: BrowserContext,
  apiUrl: string,
) {
  const isApiUrl = (url: URL) => url.host === new URL(apiUrl).host;
  const sockets: WebSocketRoute[] = [];
  let isOffline = false;

  await context.routeWebSocket(isApiUrl, async (socket) => {
    if (isOffline) await socket.close();
    else sockets.push(socket, socket.connectToServer());
  });

  return {
    async goOffline() {
      isOffline = true;
      await context.route(isApiUrl, (route) =>
        route.abort("internetdisconnected"),
      );
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    async goOnline() {
      isOffline = false;
      await context.unroute(isApiUrl);
    },
  };
}
