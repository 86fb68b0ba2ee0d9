import {
  // eslint-disable-next-line no-restricted-imports -- This module is the wrapper.
  FlashList as BaseFlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { View, type ViewProps } from "react-native";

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

export function FlashList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return <BaseFlashList CellRendererComponent={ListCell} {...props} />;
}
