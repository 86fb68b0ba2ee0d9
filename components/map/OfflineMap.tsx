import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactNode,
  type Ref,
} from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import {
  MapCanvas,
  MapDrawing,
  type MapDrawingProps,
} from "@/components/map/MapCanvas";
import { MapButtons, MapLegend } from "@/components/map/MapControls";
import type { MapContent, MapPin } from "@/components/map/types";
import { MAP_COLORS } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { useMapCamera } from "@/hooks/map/useMapCamera";
import { useMapGestures } from "@/hooks/map/useMapGestures";
import type { Coordinates } from "@/lib/device/adapters";
import {
  fitCamera,
  getCoordinatesAt,
  getRegion,
  MAX_ZOOM,
  type Camera,
  type MapRegion,
  type Size,
  type Viewport,
} from "@/lib/map/camera";
import { canSeparatePins, clusterPins } from "@/lib/map/clusters";

const MAX_TAP_DISTANCE = 10;

/** For a screen with a map. From iOS 26 the back swipe covers the whole screen. */
export const MAP_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export interface MapHandle {
  /** Moves the camera as a gesture would, so Recenter returns to `fittedPoints`. */
  showPoints(points: readonly Coordinates[]): void;
  resetCamera(): void;
}

interface OfflineMapProps extends MapContent {
  /** The map keeps these in view until the user moves it. Defaults to the pins. */
  fittedPoints?: readonly Coordinates[];
  /** The space around `fittedPoints`, in points. */
  fitPadding?: number;
  /** A picture that takes no touches, for use in a scrolling list. */
  isStatic?: boolean;
  /** Receives one pin, or several that no zoom separates. Keep it stable. */
  onPinsPress?(pins: MapPin[]): void;
  /** Replaces zooming in on a cluster. Keep it stable. */
  onClusterPress?(pins: MapPin[]): void;
  /** A press that is not on a marker. */
  onPress?(coordinates: Coordinates): void;
  /** Called at the start and after each move, never during a gesture. */
  onRegionChange?(region: MapRegion): void;
  ref?: Ref<MapHandle>;
  /** Must give the map a size. */
  style: StyleProp<ViewStyle>;
}

/** The app's one map, drawn from the data in assets/map. */
export function OfflineMap({ style, ...props }: OfflineMapProps): ReactNode {
  const { scheme } = useTheme();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="map"
      aria-hidden={props.isStatic}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen can report an empty layout.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
      style={[
        styles.frame,
        props.isStatic && styles.static,
        { backgroundColor: MAP_COLORS[scheme].land },
        style,
      ]}
    >
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

function getViewportKey(viewport: Viewport): string {
  return Object.values(viewport).join();
}

interface GestureCanvasProps
  extends MapDrawingProps, Pick<OfflineMapProps, "onPress"> {
  onMoveCamera(camera: Camera): void;
}

/** A separate component, so that a static map creates no gesture or shared value. */
function GestureCanvas({
  onMoveCamera,
  onPress,
  ...drawingProps
}: GestureCanvasProps): ReactNode {
  const { viewport } = drawingProps;
  const { gesture, liveCamera } = useMapGestures(viewport, onMoveCamera);
  const tapGesture = Gesture.Tap()
    .withTestId("map-tap")
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((point) => onPress?.(getCoordinatesAt(point, viewport)));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={tapGesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
        <MapCanvas
          key={getViewportKey(viewport)}
          {...drawingProps}
          liveCamera={liveCamera}
        />
      </View>
    </GestureDetector>
  );
}

function MeasuredMap({
  size,
  pins,
  fittedPoints = pins,
  fitPadding,
  isStatic,
  onPinsPress,
  onClusterPress,
  onPress,
  onRegionChange,
  ref,
  ...shapes
}: Omit<OfflineMapProps, "style"> & { size: Size }): ReactNode {
  const { viewport, isFitted, moveCamera, setZoom, resetCamera } = useMapCamera(
    fittedPoints,
    size,
    fitPadding,
  );
  const { zoom } = viewport;
  const clusters = useMemo(() => clusterPins(pins, zoom), [pins, zoom]);

  useImperativeHandle(ref, () => ({
    showPoints: (points) => moveCamera(fitCamera(points, viewport)),
    resetCamera,
  }));

  const reportRegion = useEffectEvent((region: MapRegion) =>
    onRegionChange?.(region),
  );
  useEffect(() => {
    reportRegion(getRegion(viewport));
  }, [viewport]);

  const handleMarkerPress = useCallback(
    (markerPins: MapPin[]) => {
      if (onClusterPress && markerPins.length > 1) {
        onClusterPress(markerPins);
      } else if (canSeparatePins(markerPins)) {
        const fitted = fitCamera(markerPins, viewport, { maxZoom: MAX_ZOOM });
        // On a small map, fitting a wide cluster would hardly zoom in.
        const minZoom = Math.min(viewport.zoom + 1, MAX_ZOOM);
        moveCamera({ ...fitted, zoom: Math.max(fitted.zoom, minZoom) });
      } else {
        onPinsPress?.(markerPins);
      }
    },
    [moveCamera, onClusterPress, onPinsPress, viewport],
  );

  const drawingProps = { ...shapes, viewport, clusters };
  if (isStatic)
    return <MapDrawing key={getViewportKey(viewport)} {...drawingProps} />;

  return (
    <>
      <GestureCanvas
        {...drawingProps}
        onMarkerPress={handleMarkerPress}
        onMoveCamera={moveCamera}
        onPress={onPress}
      />
      <MapLegend viewport={viewport} />
      <MapButtons
        zoom={zoom}
        onZoom={setZoom}
        onRecenter={isFitted ? undefined : resetCamera}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  static: { pointerEvents: "none" },
});
