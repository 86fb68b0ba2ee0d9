import uniq from "lodash/uniq";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { MapPin } from "@/components/map/types";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SIZES, type ColorName } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { createStylesHook } from "@/hooks/createStylesHook";
import { formatNumber } from "@/lib/format/text";
import type { Cluster } from "@/lib/map/clusters";

export const POSITION_DIAMETER = 30;
const PIN_DIAMETER = 30;
const DIAMETER_PER_DIGIT = 6;
const TONE_DOT_DIAMETER = 11;

type Pins = Cluster<MapPin>["pins"];

export function getMarkerDiameter(pins: Pins): number {
  if (pins[0].text) return PIN_DIAMETER;
  return PIN_DIAMETER + DIAMETER_PER_DIGIT * (String(pins.length).length - 1);
}

function getMarkerColors(
  pins: Pins,
  isApproximate: boolean,
): Record<"fill" | "outline" | "content", ColorName> {
  const [first] = pins;
  const hasOneTone = pins.every(({ tone }) => tone === first.tone);
  const tone = hasOneTone || first.text ? first.tone : "info";
  const isSelected = first.text
    ? first.isSelected
    : pins.every((pin) => pin.isSelected);
  if (isSelected) {
    return { fill: "primary", outline: "background", content: "onPrimary" };
  }
  const colors = isApproximate
    ? ({ fill: `${tone}Surface`, outline: tone, content: tone } as const)
    : ({ fill: tone, outline: "background", content: "onPrimary" } as const);
  return pins.some((pin) => pin.isSelected)
    ? { ...colors, outline: "primary" }
    : colors;
}

function describePins(pins: Pins): string {
  return [
    pins[0].accessibilityLabel,
    pins.length > 1 && `and ${formatNumber(pins.length - 1)} more`,
    pins.every((pin) => pin.isApproximate) && "approximate",
    "on the map",
  ]
    .filter(Boolean)
    .join(", ");
}

function MarkerDisc({ pins }: { pins: Pins }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [first] = pins;
  const isCluster = pins.length > 1;
  const isApproximate = pins.every((pin) => pin.isApproximate);
  const { fill, outline, content } = getMarkerColors(pins, isApproximate);
  const diameter = getMarkerDiameter(pins);
  const text = first.text ?? (isCluster ? formatNumber(pins.length) : null);
  // A dot for each, so that a cluster does not conceal a hold or a sighting.
  const otherTones =
    isCluster && !first.text
      ? uniq(pins.map(({ tone }) => tone)).filter(
          (tone) => tone !== "info" && tone !== fill && tone !== content,
        )
      : [];
  return (
    <>
      <View
        style={[
          styles.disc,
          {
            width: diameter,
            height: diameter,
            backgroundColor: colors[fill],
            borderColor: colors[outline],
            // Dashes around a solid fill would look like a gear.
            borderStyle:
              isApproximate && fill !== "primary" ? "dashed" : "solid",
          },
        ]}
      >
        {text ? (
          <Text variant="badge" color={content} allowFontScaling={false}>
            {text}
          </Text>
        ) : (
          <Icon name={first.icon ?? "ellipse"} size={15} color={content} />
        )}
        {otherTones.map((tone, index) => (
          <View
            key={tone}
            style={[
              styles.toneDot,
              {
                backgroundColor: colors[tone],
                marginRight: index * TONE_DOT_DIAMETER,
              },
            ]}
          />
        ))}
      </View>
      {isCluster && first.text ? (
        <Text
          variant="badge"
          allowFontScaling={false}
          style={[styles.tag, styles.count]}
        >
          +{pins.length - 1}
        </Text>
      ) : null}
    </>
  );
}

interface MapMarkerProps {
  pins: Pins;
  onPress?(pins: MapPin[]): void;
}

/** One pin, or a cluster of several. */
export function MapMarker({ pins, onPress }: MapMarkerProps): ReactNode {
  const styles = useStyles();
  if (!onPress) return <MarkerDisc pins={pins} />;
  return (
    <Touchable
      accessibilityLabel={describePins(pins)}
      aria-selected={pins.every((pin) => pin.isSelected)}
      onPress={() => onPress(pins)}
      style={styles.target}
    >
      <MarkerDisc pins={pins} />
      {pins[0].caption ? (
        <Text
          variant="badge"
          allowFontScaling={false}
          style={[styles.tag, styles.caption]}
        >
          {pins[0].caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

export function PositionMarker(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.positionHalo} />
      <View style={styles.positionDot} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    // Creates a background on Android, without which the map's tap gesture takes the touch.
    borderRadius: SIZES.touchTarget / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: SIZES.touchTarget / 2,
  },
  toneDot: {
    position: "absolute",
    top: -6,
    right: -4,
    width: TONE_DOT_DIAMETER,
    height: TONE_DOT_DIAMETER,
    borderWidth: 1.5,
    borderRadius: TONE_DOT_DIAMETER / 2,
    borderColor: colors.background,
  },
  count: { top: 1, right: 0 },
  caption: { bottom: -3 },
  tag: {
    position: "absolute",
    paddingHorizontal: 3,
    fontSize: 10,
    lineHeight: 13,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  positionHalo: {
    position: "absolute",
    width: POSITION_DIAMETER,
    height: POSITION_DIAMETER,
    borderRadius: POSITION_DIAMETER / 2,
    backgroundColor: colors.text,
    opacity: 0.18,
  },
  positionDot: {
    width: 16,
    height: 16,
    borderWidth: 2,
    borderRadius: 8,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
