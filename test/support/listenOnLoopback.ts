import { once } from "node:events";
import type { AddressInfo, Server } from "node:net";

/** Binds `server` to a free port and returns its URL. */
export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
