import {
  // eslint-disable-next-line no-restricted-imports -- This module is the wrapper.
  FlashList as BaseFlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { useState, type ReactNode, type Ref } from "react";
import { View, type ViewProps } from "react-native";

/** FlashList's default on a phone. */
const DRAW_DISTANCE = 250;
/** Until the first scroll, a row beyond the screen would only delay each search result. */
const INITIAL_DRAW_DISTANCE = 40;
/** The default of 2 rows a pass would lay out and commit the first screen several times. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };

/** FlashList 2 throws on the late layout event of a cell that shorter data has removed. */
function ListCell({
  index,
  onLayout,
  ...viewProps
}: ViewProps & { index: number; ref: Ref<View> }): ReactNode {
  const listContext = useFlashListContext();
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}

export function FlashList<Item>({
  onScroll,
  ...props
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <BaseFlashList
      CellRendererComponent={ListCell}
      drawDistance={hasScrolled ? DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      onScroll={(event) => {
        if (event.nativeEvent.contentOffset.y > 0) setHasScrolled(true);
        onScroll?.(event);
      }}
      {...props}
    />
  );
}
