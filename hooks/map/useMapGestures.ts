import { useEffect, useMemo } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  panCamera,
  zoomCamera,
  type Camera,
  type Viewport,
} from "@/lib/map/camera";

const TRANSITION_DURATION_MS = 220;

interface MapGestures {
  gesture: ComposedGesture;
  /** What the user sees. It differs from `viewport` during a gesture or transition. */
  liveCamera: SharedValue<Camera>;
}

/** Pans and pinches on the UI thread. React learns of them through `onGestureEnd` alone. */
export function useMapGestures(
  { x, y, zoom, width, height }: Viewport,
  onGestureEnd: (camera: Camera) => void,
): MapGestures {
  const liveCamera = useSharedValue<Camera>({ x, y, zoom });
  const activeGestureCount = useSharedValue(0);

  useEffect(() => {
    if (activeGestureCount.get() > 0) return;
    liveCamera.set(
      withTiming({ x, y, zoom }, { duration: TRANSITION_DURATION_MS }),
    );
  }, [activeGestureCount, liveCamera, x, y, zoom]);

  const gesture = useMemo(() => {
    function startGesture(): void {
      "worklet";
      activeGestureCount.set(activeGestureCount.get() + 1);
    }

    function endGesture(): void {
      "worklet";
      activeGestureCount.set(activeGestureCount.get() - 1);
      if (activeGestureCount.get() === 0) {
        scheduleOnRN(onGestureEnd, liveCamera.get());
      }
    }

    return Gesture.Simultaneous(
      Gesture.Pan()
        .withTestId("map-pan")
        .averageTouches(true)
        .onStart(startGesture)
        .onChange(({ changeX, changeY }) => {
          liveCamera.set(
            panCamera(liveCamera.get(), { x: changeX, y: changeY }),
          );
        })
        .onEnd(endGesture),
      Gesture.Pinch()
        .withTestId("map-pinch")
        .onStart(startGesture)
        .onChange(({ scaleChange, focalX, focalY }) => {
          liveCamera.set(
            zoomCamera(liveCamera.get(), Math.log2(scaleChange), {
              x: focalX - width / 2,
              y: focalY - height / 2,
            }),
          );
        })
        .onEnd(endGesture),
    );
  }, [activeGestureCount, height, liveCamera, onGestureEnd, width]);

  return { gesture, liveCamera };
}
