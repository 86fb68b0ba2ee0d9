/**
 * Makes the browser's font size act as a phone's text size setting. react-native-web
 * always reports a fontScale of 1, and ignores allowFontScaling and maxFontSizeMultiplier.
 */
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from "react-native";

const DEFAULT_ROOT_FONT_SIZE_PX = 16;

function updateFontScale(): void {
  const { fontSize } = getComputedStyle(document.documentElement);
  Dimensions.get("window").fontScale =
    parseFloat(fontSize) / DEFAULT_ROOT_FONT_SIZE_PX;
}

function getScaledStyle({
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
}: TextProps): Record<string, string | undefined> {
  if (!allowFontScaling) return {};

  function scaleLength(length: number | undefined): string | undefined {
    if (length === undefined) return undefined;
    const scaledLength = `${length / DEFAULT_ROOT_FONT_SIZE_PX}rem`;
    return maxFontSizeMultiplier
      ? `min(${scaledLength}, ${length * maxFontSizeMultiplier}px)`
      : scaledLength;
  }

  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  return {
    fontSize: scaleLength(fontSize),
    lineHeight: scaleLength(lineHeight),
  };
}

function addFontScaling(component: object): void {
  if (!("render" in component) || typeof component.render !== "function") {
    throw new TypeError("component must be the result of React.forwardRef");
  }
  const { render } = component;
  component.render = (props: TextProps, ref: unknown): unknown =>
    render({ ...props, style: [props.style, getScaledStyle(props)] }, ref);
}

/** Call it before the first render, so that its Dimensions listener runs first. */
export function enableFontScaling(): void {
  updateFontScale();
  Dimensions.addEventListener("change", updateFontScale);
  addFontScaling(Text);
  addFontScaling(TextInput);
}
