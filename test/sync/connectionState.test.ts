import {
  BUSY_PULL_INTERVAL_MS,
  MAX_PULL_AGE_MS,
  PULL_INTERVAL_MS,
} from "@/constants/sync";
import { createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

test.each([
  [6_999, "online"],
  [7_000, "connecting"],
])("%i ms into a hang the state is %s", async (elapsedMs, expectedState) => {
  const { phone } = await createSyncedPhone();
  phone.network.delayResponses("/sync");

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(phone.state.connectionState).toBe(expectedState);
});

test("regular pulls keep the phone online", async () => {
  const { phone } = await createSyncedPhone();

  await jest.advanceTimersByTimeAsync(MAX_PULL_AGE_MS);

  expect(phone.state.connectionState).toBe("online");
});

test("a suspended app is not online until it has pulled again", async () => {
  const { phone } = await createSyncedPhone();
  phone.adapters.emitAppState(false);
  jest.setSystemTime(Date.now() + 60_000);

  phone.adapters.emitAppState(true);

  expect(phone.state.connectionState).toBe("connecting");
});

test("the phone is not online while pages remain", async () => {
  const { phone } = await createSyncedPhone();
  phone.network.interceptRequests("/sync", async (_, forwardRequest) => {
    phone.network.delayResponses("/sync");
    const response = await forwardRequest();
    const page = { ...JSON.parse(response.data), has_more: true };
    return { ...response, data: page };
  });

  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);

  expect(phone.state.connectionState).toBe("connecting");
});

describe("when the server sheds pulls", () => {
  async function createShedPhone(role: "agent" | "manager" = "agent") {
    const { phone } = await createSyncedPhone(role);
    const body = { code: "server_busy", message: "", fields: {} };
    const endOverload = phone.network.stubResponses("/sync", 503, body);
    await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);
    return { phone, endOverload };
  }

  test("the phone is neither online nor offline", async () => {
    const { phone } = await createShedPhone();

    expect(phone.state.connectionState).toBe("connecting");
  });

  test("the next admitted pull makes it online", async () => {
    const { phone, endOverload } = await createShedPhone();
    endOverload();

    await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);

    expect(phone.state.connectionState).toBe("online");
  });

  test("a manager's phone skips the usual interval", async () => {
    const { phone, endOverload } = await createShedPhone("manager");
    endOverload();

    await jest.advanceTimersByTimeAsync(2 * PULL_INTERVAL_MS);

    expect(phone.state.pullFailureCode).toBe("server_busy");
  });

  test("an admitted pull restores a manager's interval", async () => {
    const { phone, endOverload } = await createShedPhone("manager");
    endOverload();

    await jest.advanceTimersByTimeAsync(
      BUSY_PULL_INTERVAL_MS + MAX_PULL_AGE_MS,
    );

    expect(phone.state.connectionState).toBe("online");
  });
});
