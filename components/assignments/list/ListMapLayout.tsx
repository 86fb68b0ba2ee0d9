import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { useHasTableLayout } from "@/hooks/assignmentList/useHasTableLayout";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";

const MIN_TABLE_WIDTH = 700;

interface ListMapLayoutProps extends PropsWithChildren {
  toolbar: ReactNode;
  map: ReactNode;
}

/** Puts the map beside the list in landscape, and between toolbar and list in portrait. */
export function ListMapLayout({
  toolbar,
  map,
  children,
}: ListMapLayoutProps): ReactNode {
  const styles = useStyles();
  const { isLandscape } = useLayout();
  const hasTable = useHasTableLayout();
  return (
    <View style={styles.panes}>
      <View style={[styles.pane, isLandscape && hasTable && styles.tablePane]}>
        {toolbar}
        {map && !isLandscape ? (
          <View style={[styles.upperMap, hasTable && styles.tableUpperMap]}>
            {map}
          </View>
        ) : null}
        <View style={styles.pane}>{children}</View>
      </View>
      {map && isLandscape ? <View style={styles.sideMap}>{map}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1 },
  tablePane: { flex: 1.6, minWidth: MIN_TABLE_WIDTH },
  upperMap: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 240,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tableUpperMap: { flexGrow: 0.4 },
  sideMap: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
