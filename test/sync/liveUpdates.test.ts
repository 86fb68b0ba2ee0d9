import { io } from "socket.io-client";

import {
  REFUSAL_RETRY_DELAY_MS,
  subscribeToLiveUpdates,
} from "@/lib/sync/liveUpdates";

jest.mock("socket.io-client", () => {
  const library = jest.requireActual("socket.io-client");
  return {
    // An unconnected socket is inactive, like one that the server has refused.
    io: jest.fn((url, options) =>
      library.io(url, { ...options, autoConnect: false }),
    ),
  };
});

function subscribeAndRefuse() {
  const unsubscribe = subscribeToLiveUpdates(
    "http://127.0.0.1",
    "token",
    () => {},
  );
  const socket = jest.mocked(io).mock.results.at(-1)!.value;
  const connect = jest.spyOn(socket, "connect").mockReturnThis();
  for (const listener of socket.listeners("connect_error"))
    listener(new Error("Connection rejected by server"));
  return { connect, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a socket that the server refused connects again", () => {
  const { connect } = subscribeAndRefuse();

  jest.advanceTimersByTime(REFUSAL_RETRY_DELAY_MS);

  expect(connect).toHaveBeenCalledTimes(1);
});

test("unsubscribing cancels the retry", () => {
  const { connect, unsubscribe } = subscribeAndRefuse();

  unsubscribe();
  jest.advanceTimersByTime(REFUSAL_RETRY_DELAY_MS);

  expect(connect).not.toHaveBeenCalled();
});
