import { EventEmitter, once } from "node:events";

import { io, type Socket } from "socket.io-client";

import {
  CONNECTION_CHECK_INTERVAL_MS,
  subscribeToLiveUpdates,
} from "@/lib/device/liveUpdates";
import { createContractCompany } from "@/test/contract/contractClient";
import { getRealServerUrl } from "@/test/support/realServer/devClient";

jest.mock("socket.io-client", () => ({
  io: jest.fn(jest.requireActual("socket.io-client").io),
}));

let token: string;
let unsubscribe: () => void;

beforeAll(async () => {
  token = (await createContractCompany()).agent.login.token;
});
beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] }),
);
afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

async function subscribeOnRealServer(sessionToken = token) {
  const emitter = new EventEmitter();
  unsubscribe = subscribeToLiveUpdates(
    await getRealServerUrl(),
    sessionToken,
    () => emitter.emit("notification"),
  );
  const socket: Socket = jest.mocked(io).mock.results.at(-1)!.value;
  return { socket, emitter };
}

function sendInvalidToken(socket: Socket) {
  socket.auth = { token: "invalid" };
  return new Promise((resolve) => socket.once("connect_error", resolve));
}

/** The transport opens, and the callback that would send the token is never called. */
function stallHandshake(socket: Socket) {
  return new Promise((resolve) => (socket.auth = resolve));
}

test.each([
  ["is rejected", sendInvalidToken],
  ["gets no answer", stallHandshake],
])("a socket whose handshake %s connects again", async (_, failHandshake) => {
  const { socket, emitter } = await subscribeOnRealServer();
  await failHandshake(socket);
  socket.auth = { token };

  jest.advanceTimersByTime(CONNECTION_CHECK_INTERVAL_MS);
  await once(emitter, "notification");

  expect(socket.connected).toBe(true);
});

test("unsubscribing ends the attempts to connect", async () => {
  const { socket } = await subscribeOnRealServer();
  await sendInvalidToken(socket);

  unsubscribe();
  jest.advanceTimersByTime(CONNECTION_CHECK_INTERVAL_MS);

  expect(socket.active).toBe(false);
});

test("a socket that a role change disconnects is reconnected without a delay", async () => {
  const { manager, agent } = await createContractCompany();
  const { socket, emitter } = await subscribeOnRealServer(agent.login.token);
  await once(emitter, "notification");
  const initialSocketId = socket.id;
  const reconnection = new Promise<void>((resolve) =>
    socket.once("connect", resolve),
  );

  await manager.api.put(`/team/${agent.user.id}/role`, { role: "manager" });
  await reconnection;

  expect(socket.id).not.toBe(initialSocketId);
});
