import * as Haptics from "expo-haptics";
import {
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactNode,
} from "react";
import { AccessibilityInfo, Keyboard, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { ScrollToViewContext } from "@/context/ScrollContext";

/** Scrolls into view and announces `message` on mount. Change `key` to repeat both. */
export function MissingRequirementsBanner({
  message,
}: {
  message: string;
}): ReactNode {
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);

  const announceMessage = useEffectEvent(() => {
    Keyboard.dismiss();
    if (viewRef.current) scrollToView?.(viewRef.current);
    AccessibilityInfo.announceForAccessibility(message);
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  });
  useEffect(() => announceMessage(), []);

  return (
    <View ref={viewRef} collapsable={false}>
      <Banner tone="danger" title="Not recovered yet" message={message} />
    </View>
  );
}
