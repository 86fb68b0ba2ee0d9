import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { STATUS_APPEARANCE } from "@/components/assignments/StatusPill";
import { LOT_STATUS_PILLS } from "@/components/lots/statusPills";
import { VIEW_APPEARANCE } from "@/components/lots/viewAppearance";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill, type PillProps } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useStorageLots } from "@/hooks/lots/useStorageLots";
import { describeAsset, STATUS_LABELS } from "@/lib/assignments/labels";
import { joinDetails } from "@/lib/format/text";
import { describeProperty, describeStay } from "@/lib/lots/entryLabels";
import {
  findEntryLot,
  getLotStatus,
  type LotEntry,
  type LotStatus,
} from "@/lib/lots/lotEntries";
import { isReleasable } from "@/lib/rules/releaseState";
import { isHeld } from "@/lib/rules/restrictions";

const TILE_SIZE = 44;

interface LotRowProps {
  entry: LotEntry;
  serverNowMs: number;
  showsProperty?: boolean;
  showsLotName?: boolean;
  onPress(entry: LotEntry): void;
}

function getPill(
  { assignment }: LotEntry,
  status: LotStatus,
  serverNowMs: number,
): PillProps | null {
  if (isReleasable(assignment, serverNowMs)) return VIEW_APPEARANCE.releasable;
  if (isHeld(assignment) && status !== "released")
    return { ...STATUS_APPEARANCE.OnHold, label: STATUS_LABELS.OnHold };
  return status === "stored" ? null : LOT_STATUS_PILLS[status];
}

function SpaceTile({ space }: { space: string | undefined }): ReactNode {
  const styles = useStyles();
  if (!space) return <IconTile icon="car-sport" size={TILE_SIZE} />;
  return (
    <View style={styles.spaceTile}>
      <Text variant="identifier" align="center">
        {space}
      </Text>
    </View>
  );
}

export const LotRow = memo(function LotRow({
  entry,
  serverNowMs,
  showsProperty = false,
  showsLotName = false,
  onPress,
}: LotRowProps): ReactNode {
  const lots = useStorageLots();
  const { assignment, placement } = entry;
  const status = getLotStatus(entry, serverNowMs);
  const pill = getPill(entry, status, serverNowMs);
  const space = placement?.event.space;
  const title = describeAsset(assignment);
  const lines = [
    joinDetails(assignment.plate, assignment.debtor_name),
    showsProperty || status === "released"
      ? describeProperty(entry)
      : joinDetails(
          showsLotName && findEntryLot(entry, lots)?.name,
          describeStay(entry, serverNowMs),
        ),
  ];
  return (
    <ListRow
      title={title}
      subtitle={lines.join("\n")}
      accessibilityLabel={joinDetails(
        title,
        space && `Space ${space}`,
        ...lines,
        pill?.label,
      )}
      leading={<SpaceTile space={space} />}
      titleAccessory={pill && <Pill {...pill} />}
      onPress={() => onPress(entry)}
    />
  );
});

const useStyles = createStylesHook((colors) => ({
  spaceTile: {
    minWidth: TILE_SIZE,
    maxWidth: "33%",
    minHeight: TILE_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
}));
