import type { LocationResult } from "@/lib/device/adapters";
import { findPosition, LOCATION_TIMEOUT_MS } from "@/lib/location/position";
import { captureWarnings } from "@/test/support/TestPhone";

const FOUND_RESULT: LocationResult = {
  status: "found",
  coordinates: { lat: 33.4, lng: -111.8 },
};

function createDelayedService(delayMs: number) {
  return {
    getPosition: () =>
      new Promise<LocationResult>((resolve) =>
        setTimeout(resolve, delayMs, FOUND_RESULT),
      ),
    getRecentPosition: async () => null,
  };
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [LOCATION_TIMEOUT_MS - 1, FOUND_RESULT],
  [LOCATION_TIMEOUT_MS + 1, { status: "unavailable" }],
])("a fix after %i ms gives %j", async (delayMs, expectedResult) => {
  const result = findPosition(createDelayedService(delayMs), {
    canPrompt: true,
  });

  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);

  expect(await result).toEqual(expectedResult);
});

test("a fix after the timeout goes to onLateResult", async () => {
  const onLateResult = jest.fn();
  void findPosition(createDelayedService(20_000), {
    canPrompt: true,
    onLateResult,
  });

  await jest.advanceTimersByTimeAsync(20_000);

  expect(onLateResult).toHaveBeenCalledWith(FOUND_RESULT);
});

test("a rejected lookup is unavailable", async () => {
  captureWarnings();
  const getPosition = () =>
    Promise.reject(new Error("permission query failed"));

  expect(
    await findPosition(
      { getPosition, getRecentPosition: async () => null },
      { canPrompt: true },
    ),
  ).toEqual({
    status: "unavailable",
  });
});

describe("with a recent position", () => {
  const RECENT_RESULT = {
    status: "found",
    coordinates: { lat: 33, lng: -111 },
  };
  const getRecentPosition = async () => RECENT_RESULT.coordinates;

  test.each([
    [LOCATION_TIMEOUT_MS - 1, FOUND_RESULT],
    [LOCATION_TIMEOUT_MS + 1, RECENT_RESULT],
  ])("a fix after %i ms gives %j", async (delayMs, expectedResult) => {
    const result = findPosition(
      { ...createDelayedService(delayMs), getRecentPosition },
      { canPrompt: true },
    );

    await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);

    expect(await result).toEqual(expectedResult);
  });

  test("a lookup without a fix gives it", async () => {
    const getPosition = async () => ({ status: "unavailable" as const });

    expect(
      await findPosition(
        { getPosition, getRecentPosition },
        { canPrompt: true },
      ),
    ).toEqual(RECENT_RESULT);
  });
});
