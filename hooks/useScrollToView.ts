import { useCallback, useRef, type RefObject } from "react";
import type { ScrollView, View } from "react-native";

import type { ScrollToView } from "@/context/ScrollContext";

/** Keeps an input's label visible, at 200% text size too. */
const TOP_CLEARANCE = 48;
/** A view this near the start is visible without cutting off the heading above it. */
const MAX_UNSCROLLED_TOP = 120;

/** `contentRef` goes on a view, never flattened, that holds all of the scroll view's content. */
export function useScrollToView<Container extends ScrollView>(): {
  scrollViewRef: RefObject<Container | null>;
  contentRef: RefObject<View | null>;
  scrollToView: ScrollToView;
} {
  const scrollViewRef = useRef<Container>(null);
  const contentRef = useRef<View>(null);
  const scrollToView = useCallback<ScrollToView>((view) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({
        y: top <= MAX_UNSCROLLED_TOP ? 0 : top - TOP_CLEARANCE,
      }),
    );
  }, []);
  return { scrollViewRef, contentRef, scrollToView };
}
