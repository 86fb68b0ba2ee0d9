import compact from "lodash/compact";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  type AnimatedStyle,
  type SharedValue,
} from "react-native-reanimated";

import { BaseMap } from "@/components/map/BaseMap";
import { MapLabel } from "@/components/map/MapLabel";
import {
  getMarkerDiameter,
  MapMarker,
  POSITION_DIAMETER,
  PositionMarker,
} from "@/components/map/MapMarker";
import { MapShapes, projectCircle } from "@/components/map/MapShapes";
import type { MapCircle, MapContent, MapPin } from "@/components/map/types";
import { SIZES } from "@/constants/theme";
import {
  containsPoint,
  getScreenPoint,
  getWorldSize,
  type Camera,
  type Point,
  type Viewport,
} from "@/lib/map/camera";
import type { Cluster } from "@/lib/map/clusters";
import {
  findLabels,
  getFrameLines,
  LABEL_HEIGHT,
  positionLabels,
  type Box,
} from "@/lib/map/labels";

/** Drawn beyond each edge, for a pan to reveal. */
const OVERSCAN = 160;
const MAX_LABEL_WIDTH = 240;
const MIN_LABELLED_RADIUS = 28;

interface MapAnchorProps extends Omit<ViewProps, "style"> {
  point: Point;
  width?: number;
  /** Omitted on a static map, since an animated view is costlier to mount. */
  scaleStyle?: AnimatedStyle<ViewStyle>;
}

/** Centres its children on `point`. */
function MapAnchor({
  point: { x, y },
  width = SIZES.touchTarget,
  scaleStyle,
  ...viewProps
}: MapAnchorProps): ReactNode {
  const style = [
    styles.anchor,
    { left: x - width / 2, top: y - SIZES.touchTarget / 2, width },
  ];
  return scaleStyle ? (
    <Animated.View {...viewProps} style={[style, scaleStyle]} />
  ) : (
    <View {...viewProps} style={style} />
  );
}

function getCircleLabelPoint(
  circle: MapCircle,
  canvas: Viewport,
): Point | null {
  const { x, y, radius } = projectCircle(circle, canvas);
  const point = { x, y: y - radius - LABEL_HEIGHT / 2 };
  return radius >= MIN_LABELLED_RADIUS && containsPoint(canvas, point)
    ? point
    : null;
}

/** What labels avoid besides the markers. They do not move again as the phone does. */
function listFixedObstacles(
  canvas: Viewport,
  overscan: number,
  { circles = [], position }: Pick<MapContent, "circles" | "position">,
): Box[] {
  const points = [
    position && getScreenPoint(position, canvas),
    ...circles.map((circle) => getCircleLabelPoint(circle, canvas)),
  ];
  return [
    ...getFrameLines(canvas, overscan),
    ...compact(points).map((point) => ({
      ...point,
      width: POSITION_DIAMETER,
      height: POSITION_DIAMETER,
    })),
  ];
}

export interface MapDrawingProps extends Omit<MapContent, "pins"> {
  viewport: Viewport;
  clusters: Cluster<MapPin>[];
  onMarkerPress?(pins: MapPin[]): void;
}

/** Draws everything for `viewport`, and `overscan` beyond each edge. Give it a key per viewport. */
export function MapDrawing({
  viewport,
  clusters,
  circles,
  lines,
  position,
  onMarkerPress,
  overscan = 0,
  scaleStyle,
}: MapDrawingProps &
  Pick<MapAnchorProps, "scaleStyle"> & { overscan?: number }): ReactNode {
  const canvas = useMemo(
    () => ({
      ...viewport,
      width: viewport.width + 2 * overscan,
      height: viewport.height + 2 * overscan,
    }),
    [overscan, viewport],
  );

  const [fixedObstacles] = useState(() =>
    listFixedObstacles(canvas, overscan, { circles, position }),
  );
  // Memoized as elements, so that a new position renders none of them.
  const { markerViews, labelViews } = useMemo(() => {
    const markers = clusters
      .map(({ pins, ...coordinates }) => ({
        ...getScreenPoint(coordinates, canvas),
        width: getMarkerDiameter(pins),
        height: getMarkerDiameter(pins),
        pins,
      }))
      // Markers in the overscan would be two thirds of the cost of a drawing.
      .filter((marker) =>
        containsPoint(canvas, marker, overscan - marker.width / 2),
      );
    const obstacles = [...markers, ...fixedObstacles];
    return {
      markerViews: markers.map((marker) => (
        <MapAnchor
          key={marker.pins[0].id}
          aria-hidden={
            !containsPoint(canvas, marker, overscan + SIZES.touchTarget / 2)
          }
          point={marker}
          scaleStyle={scaleStyle}
        >
          <MapMarker pins={marker.pins} onPress={onMarkerPress} />
        </MapAnchor>
      )),
      labelViews: positionLabels(findLabels(canvas), obstacles).map((label) => (
        <MapAnchor
          key={`${label.x},${label.y}`}
          point={label}
          width={MAX_LABEL_WIDTH}
          scaleStyle={scaleStyle}
        >
          <MapLabel text={label.text} kind={label.kind} />
        </MapAnchor>
      )),
    };
  }, [canvas, clusters, fixedObstacles, onMarkerPress, overscan, scaleStyle]);

  return (
    <>
      <View aria-hidden style={styles.drawing}>
        <BaseMap viewport={canvas} />
        <MapShapes circles={circles} lines={lines} viewport={canvas} />
        {labelViews}
        {position && (
          <MapAnchor
            point={getScreenPoint(position, canvas)}
            width={POSITION_DIAMETER}
            scaleStyle={scaleStyle}
          >
            <PositionMarker />
          </MapAnchor>
        )}
      </View>
      {markerViews}
      <View aria-hidden style={styles.drawing}>
        {circles?.map((circle) => {
          const point = getCircleLabelPoint(circle, canvas);
          return (
            point && (
              <MapAnchor
                key={circle.id}
                point={point}
                width={MAX_LABEL_WIDTH}
                scaleStyle={scaleStyle}
              >
                <MapLabel text={circle.label} kind={circle.variant} />
              </MapAnchor>
            )
          );
        })}
      </View>
    </>
  );
}

/**
 * A drawing that follows `liveCamera` with a transform. Give it a key per viewport, so
 * that a new drawing and its transform appear in the same frame.
 */
export function MapCanvas({
  liveCamera,
  ...drawingProps
}: MapDrawingProps & { liveCamera: SharedValue<Camera> }): ReactNode {
  const { viewport } = drawingProps;
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = liveCamera.get();
    return {
      transform: [
        { translateX: (viewport.x - x) * getWorldSize(zoom) },
        { translateY: (viewport.y - y) * getWorldSize(zoom) },
        { scale: 2 ** (zoom - viewport.zoom) },
      ],
    };
  });
  const constantSizeStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 2 ** (viewport.zoom - liveCamera.get().zoom) }],
  }));
  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.canvas, cameraStyle]}
    >
      <MapDrawing
        {...drawingProps}
        overscan={OVERSCAN}
        scaleStyle={constantSizeStyle}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: "absolute", inset: -OVERSCAN },
  anchor: {
    position: "absolute",
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  drawing: { position: "absolute", inset: 0, pointerEvents: "none" },
});
