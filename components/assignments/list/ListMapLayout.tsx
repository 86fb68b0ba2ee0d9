import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { SIZES } from "@/constants/theme";
import { useHasTableLayout } from "@/hooks/assignmentList/useHasTableLayout";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";

const MIN_TABLE_WIDTH = 700;
const TABLE_WIDTH_FRACTION = 0.62;

interface ListMapLayoutProps extends PropsWithChildren {
  toolbar: ReactNode;
  map: ReactNode;
}

function getSideMapWidth(contentWidth: number, hasTable: boolean): number {
  if (!hasTable) return contentWidth / 2;
  // The drawer is closed beside the table.
  const width = contentWidth + SIZES.drawerWidth;
  return width - Math.max(MIN_TABLE_WIDTH, width * TABLE_WIDTH_FRACTION);
}

/**
 * Puts the map beside the list in landscape, and between toolbar and list in portrait.
 * It has one parent in both, so that a rotation keeps its camera and its open sheet.
 */
export function ListMapLayout({
  toolbar,
  map,
  children,
}: ListMapLayoutProps): ReactNode {
  const styles = useStyles();
  const { isLandscape, contentWidth } = useLayout();
  const hasTable = useHasTableLayout();
  const hasSideMap = Boolean(map) && isLandscape;
  const mapWidth = getSideMapWidth(contentWidth, hasTable);
  const mapStyle = hasSideMap
    ? [styles.sideMap, { width: mapWidth }]
    : [styles.upperMap, hasTable && styles.tableUpperMap];
  return (
    <View style={[styles.pane, hasSideMap && { paddingRight: mapWidth }]}>
      {toolbar}
      {map ? <View style={mapStyle}>{map}</View> : null}
      <View style={styles.pane}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pane: { flex: 1 },
  upperMap: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 240,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tableUpperMap: { flexGrow: 0.4 },
  sideMap: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
