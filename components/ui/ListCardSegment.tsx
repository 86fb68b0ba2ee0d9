import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { RADII } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";

interface ListCardSegmentProps extends PropsWithChildren {
  index: number;
  rowCount: number;
}

/** Frames the rows of a virtualized list, so that together they look like a `ListCard`. */
export function ListCardSegment({
  index,
  rowCount,
  children,
}: ListCardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  segment: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
