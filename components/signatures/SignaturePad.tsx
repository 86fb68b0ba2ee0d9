import { useMemo, useState, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type PanGesture,
} from "react-native-gesture-handler";
import Svg, { G, Path } from "react-native-svg";

import { Text } from "@/components/ui/Text";
import { COLORS, RADII, SIGNATURE_COLORS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";
import {
  createStroke,
  PAD_HEIGHT,
  PAD_WIDTH,
  type Point,
  type Stroke,
} from "@/lib/evidence/signatures";

const STROKE_WIDTH = 5;
/** Fits the whole pad between the header and the footer of a phone in landscape. */
const MAX_COMPACT_WIDTH = 320;

interface StrokeListeners {
  /** Keep both callbacks stable: a new one restarts the stroke in progress. */
  onStrokeStart(): void;
  onStrokeEnd(stroke: Stroke): void;
}

function createDrawingGesture(
  viewWidth: number,
  listeners: StrokeListeners & { onPathChange(path: string | null): void },
): PanGesture {
  const scale = PAD_WIDTH / viewWidth;
  const scalePoint = ({ x, y }: Point): Point => ({
    x: x * scale,
    y: y * scale,
  });
  let points: Point[] = [];

  // With no minimum distance, this gesture activates before the scroll view's.
  return Gesture.Pan()
    .withTestId("signature-pad")
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => {
      points = [scalePoint(event)];
      listeners.onStrokeStart();
    })
    .onUpdate((event) => {
      points.push(scalePoint(event));
      listeners.onPathChange(createStroke(points).path);
    })
    .onFinalize(() => {
      listeners.onStrokeEnd(createStroke(points));
      listeners.onPathChange(null);
    });
}

interface SignaturePadProps extends StrokeListeners {
  strokes: Stroke[];
  hasError: boolean;
  /** An opaque view without border radius that contains only the strokes. */
  canvasRef: Ref<View>;
}

export function SignaturePad({
  strokes,
  hasError,
  canvasRef,
  onStrokeStart,
  onStrokeEnd,
}: SignaturePadProps): ReactNode {
  const styles = useStyles();
  const { hasCompactHeight } = useLayout();
  const [viewWidth, setViewWidth] = useState(PAD_WIDTH);
  const [activePath, setActivePath] = useState<string | null>(null);
  const gesture = useMemo(
    () =>
      createDrawingGesture(viewWidth, {
        onStrokeStart,
        onStrokeEnd,
        onPathChange: setActivePath,
      }),
    [onStrokeEnd, onStrokeStart, viewWidth],
  );
  const isEmpty = strokes.length === 0 && activePath === null;

  return (
    <View
      style={[
        styles.frame,
        hasCompactHeight && styles.compact,
        hasError && styles.invalid,
      ]}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`Signature pad, ${isEmpty ? "empty" : "signed"}`}
          accessibilityHint="Double-tap and hold, then draw with one finger"
          collapsable={false}
          onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
        >
          <View ref={canvasRef} collapsable={false} style={styles.canvas}>
            <Svg
              width="100%"
              height="100%"
              viewBox={`0 0 ${PAD_WIDTH} ${PAD_HEIGHT}`}
            >
              <G
                fill="none"
                stroke={SIGNATURE_COLORS.ink}
                strokeWidth={STROKE_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
              >
                {strokes.map(({ path }, index) => (
                  <Path key={index} d={path} />
                ))}
                {activePath !== null && <Path d={activePath} />}
              </G>
            </Svg>
          </View>
          <View style={styles.guide}>
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.3}
              style={styles.guideText}
            >
              Sign above the line
            </Text>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    overflow: "hidden",
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  compact: { alignSelf: "center", width: "100%", maxWidth: MAX_COMPACT_WIDTH },
  invalid: { borderColor: colors.danger },
  canvas: {
    width: "100%",
    aspectRatio: PAD_WIDTH / PAD_HEIGHT,
    backgroundColor: SIGNATURE_COLORS.background,
    pointerEvents: "none",
  },
  guide: {
    position: "absolute",
    top: "76%",
    left: SPACING.large,
    right: SPACING.large,
    alignItems: "center",
    paddingTop: SPACING.small,
    borderTopWidth: 1,
    borderTopColor: COLORS.light.border,
    pointerEvents: "none",
  },
  guideText: { color: COLORS.light.secondaryText },
}));
