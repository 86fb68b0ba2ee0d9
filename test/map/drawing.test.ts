import { positionLabels, type Label } from "@/lib/map/labels";
import { buildPath } from "@/lib/map/paths";

const SIZE = { width: 100, height: 100 };
const MARKER = { x: 50, y: 50, width: 30, height: 30 };
const TOWN_LABEL: Label = { ...MARKER, height: 16, text: "Mesa", kind: "town" };

function buildPathThrough(...positions: [number, number][]) {
  return buildPath(
    positions.map(([x, y]) => ({ x, y })),
    SIZE,
  );
}

test("a line beyond one edge is not drawn", () => {
  expect(buildPathThrough([-10, 10], [-20, 500])).toBe("");
});

test("a line that crosses the area is drawn although both ends are outside", () => {
  expect(buildPathThrough([-10, 50], [110, 50])).toBe(
    "M-10.0 50.0 110.0 50.0 ",
  );
});

test("of a detour beyond an edge, only the ends are drawn", () => {
  const path = buildPathThrough([5, 5], [-9, 5], [-80, 7], [-9, 9], [5, 9]);

  expect(path).toBe("M5.0 5.0 -9.0 5.0 -9.0 9.0 5.0 9.0 ");
});

test("a name under a marker moves clear of it", () => {
  expect(positionLabels([TOWN_LABEL], [MARKER])).toMatchObject([{ y: 78 }]);
});

test("a route number under a marker is omitted", () => {
  expect(positionLabels([{ ...TOWN_LABEL, kind: "route" }], [MARKER])).toEqual(
    [],
  );
});
