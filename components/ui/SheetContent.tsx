import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { ScrollView, TextInput, View } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

import { Icon } from "@/components/ui/Icon";
import { IsOnSurfaceContext } from "@/components/ui/InputFrame";
import { RADII, SPACING } from "@/constants/theme";
import { ScrollToViewContext } from "@/context/ScrollContext";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useScrollToView } from "@/hooks/useScrollToView";

/** An overflow up to this height hides only the content's padding. */
const OVERFLOW_TOLERANCE = SPACING.gap;

/** The part of a sheet that scrolls, with a cue while more of it lies below. */
export function SheetContent({ children }: PropsWithChildren): ReactNode {
  const { scrollViewRef, contentRef, scrollToView } = useScrollToView();
  const styles = useStyles();
  const metricsRef = useRef({
    offset: 0,
    contentHeight: 0,
    viewHeight: Infinity,
  });
  const [hasOverflow, setHasOverflow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, contentHeight, viewHeight } = metricsRef.current;
    setHasOverflow(contentHeight - viewHeight - offset > OVERFLOW_TOLERANCE);
  }

  // The keyboard shortens the sheet, and iOS then leaves the focused input out of view.
  // KeyboardAwareScrollView would scroll too far: it measures before the sheet rises.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      const focusedInput = TextInput.State.currentlyFocusedInput();
      if (focusedInput) scrollToView(focusedInput);
    });
    return () => subscription.remove();
  }, [scrollToView]);

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) =>
          updateMetrics({ viewHeight: nativeEvent.layout.height })
        }
        onContentSizeChange={(_width, contentHeight) =>
          updateMetrics({ contentHeight })
        }
        onScroll={({ nativeEvent }) =>
          updateMetrics({ offset: nativeEvent.contentOffset.y })
        }
      >
        <View ref={contentRef} collapsable={false}>
          <ScrollToViewContext value={scrollToView}>
            <IsOnSurfaceContext value={true}>{children}</IsOnSurfaceContext>
          </ScrollToViewContext>
        </View>
      </ScrollView>
      {hasOverflow && (
        <View testID="scroll-cue" style={styles.cueEdge}>
          <View style={styles.cueBadge}>
            <Icon name="chevron-down" size={16} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexShrink: 1, overflow: "hidden" },
  cueEdge: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    alignItems: "center",
    backgroundColor: colors.border,
    boxShadow: `0 0 18px 20px ${colors.surface}`,
    pointerEvents: "none",
  },
  cueBadge: {
    position: "absolute",
    bottom: 6,
    paddingHorizontal: SPACING.card,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.neutralFill,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
