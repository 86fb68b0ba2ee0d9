import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView, TextInput, View } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

import { IsOnSurfaceContext } from "@/components/ui/InputFrame";
import { ScrollToViewContext } from "@/context/ScrollContext";
import { useScrollToView } from "@/hooks/useScrollToView";

/** The part of a sheet that scrolls. */
export function SheetContent({ children }: PropsWithChildren): ReactNode {
  const { scrollViewRef, contentRef, scrollToView } = useScrollToView();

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
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View ref={contentRef} collapsable={false}>
        <ScrollToViewContext value={scrollToView}>
          <IsOnSurfaceContext value={true}>{children}</IsOnSurfaceContext>
        </ScrollToViewContext>
      </View>
    </ScrollView>
  );
}
