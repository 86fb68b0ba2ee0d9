import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler, type ComponentProps } from "react";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { OfflineMap } from "@/components/map/OfflineMap";
import type { MapPin } from "@/components/map/types";
import { MAP_SIZE, PHOENIX } from "@/test/map/viewports";
import { layOutMap } from "@/test/support/layOutMap";

function createPin(id: string, latOffset: number): MapPin {
  const lat = PHOENIX.lat + latOffset;
  return { id, ...PHOENIX, lat, tone: "info", accessibilityLabel: id };
}

const PINS = [
  createPin("Civic", -0.3),
  createPin("Accord", 0.295),
  createPin("Pilot", 0.3),
];

async function renderMap(props: Partial<ComponentProps<typeof OfflineMap>>) {
  const onRender = jest.fn();
  render(
    <Profiler id="map" onRender={onRender}>
      <OfflineMap pins={PINS} style={MAP_SIZE} {...props} />
    </Profiler>,
  );
  await layOutMap();
  return onRender.mockClear();
}

function emitGestureEvent(testId: string, callbackName: string, event = {}) {
  return act(async () => {
    getByGestureTestId(testId).handlers[callbackName](event);
  });
}

describe.each([
  ["pan", { changeX: 0, changeY: -40 }],
  ["pinch", { scaleChange: 1.5, focalX: 100, focalY: 100 }],
])("a %s", (name, event) => {
  async function startGesture() {
    await emitGestureEvent(`map-${name}`, "onStart");
    await emitGestureEvent(`map-${name}`, "onChange", event);
  }

  test("renders nothing while it lasts", async () => {
    const onRender = await renderMap({});

    await startGesture();

    expect(onRender).not.toHaveBeenCalled();
  });

  test("reports the new region when it ends", async () => {
    const onRegionChange = jest.fn();
    await renderMap({ onRegionChange });

    await startGesture();
    await emitGestureEvent(`map-${name}`, "onEnd");

    const [[before], [after]] = onRegionChange.mock.calls;
    expect(after.northWest.lat).toBeLessThan(before.northWest.lat);
  });
});

test("a press on the map gives its coordinates", async () => {
  const onPress = jest.fn();
  await renderMap({ onPress, fittedPoints: [PHOENIX] });

  await emitGestureEvent("map-tap", "onStart", {
    x: MAP_SIZE.width / 2,
    y: MAP_SIZE.height / 2,
  });

  expect(onPress).toHaveBeenCalledWith({
    lat: expect.closeTo(PHOENIX.lat, 5),
    lng: expect.closeTo(PHOENIX.lng, 5),
  });
});

test("a press on a cluster zooms in until it splits", async () => {
  await renderMap({});

  fireEvent.press(screen.getByLabelText("Accord, and 1 more, on the map"));

  expect(screen.getByLabelText("Pilot, on the map")).toBeOnTheScreen();
});

test("a press on pins at one position reports all of them", async () => {
  const onPinsPress = jest.fn();
  const pins = [createPin("Civic", 0), createPin("Pilot", 0)];
  await renderMap({ pins, onPinsPress });

  fireEvent.press(screen.getByLabelText("Civic, and 1 more, on the map"));

  expect(onPinsPress).toHaveBeenCalledWith(pins);
});
