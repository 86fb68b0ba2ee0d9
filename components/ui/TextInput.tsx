import { useState, type ReactNode, type Ref } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { InputFrame, type InputFrameProps } from "@/components/ui/InputFrame";
import { FONTS, MAX_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { createStylesHook } from "@/hooks/createStylesHook";

/** A single line cannot wrap. At this scale a VIN still fits beside the scan button. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.5;

export interface TextInputProps
  extends
    Omit<NativeTextInputProps, "style">,
    Omit<InputFrameProps, "isFocused"> {
  accessibilityLabel: string;
  /** A plate, VIN or code: capitals, no autocorrect, and a slashed zero. */
  isIdentifier?: boolean;
  /** One line of text, such as an address, that wraps instead of scrolling sideways. */
  wrapsText?: boolean;
  ref?: Ref<NativeTextInput>;
}

/** A pasted address often has line breaks. */
function joinLines(text: string): string {
  return text
    .split(/,? *[\r\n]+/)
    .filter(Boolean)
    .join(", ");
}

export function TextInput({
  accessibilityLabel,
  icon,
  trailing,
  hasError,
  isIdentifier,
  wrapsText,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}: TextInputProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame
      icon={icon}
      trailing={trailing}
      hasError={hasError}
      isFocused={isFocused}
    >
      <NativeTextInput
        aria-label={accessibilityLabel}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={
          wrapsText || props.multiline
            ? MAX_FONT_SCALE
            : MAX_SINGLE_LINE_FONT_SCALE
        }
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.text}
        {...(isIdentifier && {
          autoCapitalize: "characters",
          autoCorrect: false,
        })}
        {...(wrapsText && {
          multiline: true,
          scrollEnabled: false,
          submitBehavior: "blurAndSubmit",
        })}
        onChangeText={(text) =>
          onChangeText?.(wrapsText ? joinLines(text) : text)
        }
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isIdentifier && Boolean(props.value) && styles.identifier,
        ]}
        {...props}
      />
    </InputFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: SPACING.gap,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The frame's border shows focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 220, textAlignVertical: "top" },
  identifier: { fontFamily: FONTS.identifier },
}));
