import { canSeparatePins, clusterPins } from "@/lib/map/clusters";
import { PHOENIX } from "@/test/map/viewports";
import { fc } from "@/test/support/seededFastCheck";

const FIRST_PIN = { id: "first", ...PHOENIX };
const PIN_A_MILE_AWAY = { id: "second", ...PHOENIX, lat: PHOENIX.lat + 0.0145 };

function listClusterIds(pins: (typeof FIRST_PIN)[], zoom: number) {
  return clusterPins(pins, zoom).map((cluster) =>
    cluster.pins.map(({ id }) => id),
  );
}

test("pins that would overlap form one cluster, in the order given", () => {
  expect(listClusterIds([PIN_A_MILE_AWAY, FIRST_PIN], 10)).toEqual([
    ["second", "first"],
  ]);
});

test("a higher zoom splits a cluster", () => {
  expect(listClusterIds([FIRST_PIN, PIN_A_MILE_AWAY], 13)).toHaveLength(2);
});

test("a standalone pin joins no cluster", () => {
  const standalonePin = { id: "agent", ...PHOENIX, isStandalone: true };

  expect(listClusterIds([standalonePin, FIRST_PIN], 4)).toEqual([
    ["first"],
    ["agent"],
  ]);
});

test("every pin is in exactly one cluster", () => {
  const positionsArbitrary = fc.array(
    fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    }),
    { size: "medium" },
  );
  fc.assert(
    fc.property(
      positionsArbitrary,
      fc.integer({ min: 2, max: 16 }),
      (positions, zoom) => {
        const pins = positions.map((item, index) => ({
          ...item,
          id: String(index),
        }));

        expect(listClusterIds(pins, zoom).flat().sort()).toEqual(
          pins.map(({ id }) => id).sort(),
        );
      },
    ),
  );
});

test.each([
  ["at one position", FIRST_PIN, false],
  ["a mile apart", PIN_A_MILE_AWAY, true],
])("whether zooming separates pins %s", (_name, pin, isExpected) => {
  expect(canSeparatePins([FIRST_PIN, pin])).toBe(isExpected);
});
