import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { LotEmptyState } from "@/components/lots/LotEmptyState";
import type { LotBoardProps } from "@/components/lots/LotList";
import { LotRow } from "@/components/lots/LotRow";
import { ListCard } from "@/components/ui/Card";
import { SearchBar } from "@/components/ui/SearchBar";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { VinScanButton } from "@/components/vin/VinScanButton";
import { formatNumber } from "@/lib/format/text";
import { searchLotEntries } from "@/lib/lots/lotBoard";
import { getLotStatus, type LotEntry } from "@/lib/lots/lotEntries";

const MAX_ROW_COUNT = 10;

type CheckInSheetProps = LotBoardProps & { onClose(): void };

/** Owns the search text, since a sheet's children get their props one render late. */
function VehicleSearch({
  board,
  serverNowMs,
  onClose,
}: CheckInSheetProps): ReactNode {
  const router = useRouter();
  const [searchText, setSearchText] = useState("");
  const search = searchText.trim();
  const entries = search ? searchLotEntries(board.all, search) : board.arriving;

  function needsCheckIn(entry: LotEntry): boolean {
    const status = getLotStatus(entry, serverNowMs);
    return status === "arriving" || status === "untracked";
  }

  function openEntry(entry: LotEntry): void {
    const { id } = entry.assignment;
    onClose();
    router.push(
      needsCheckIn(entry) ? `/assignments/${id}/lot` : `/assignments/${id}`,
    );
  }

  function findScannedVehicle(vin: string): void {
    const [entry, ...otherEntries] = searchLotEntries(board.arriving, vin);
    if (entry && otherEntries.length === 0) openEntry(entry);
    else setSearchText(vin);
  }

  return (
    <>
      <SearchBar
        value={searchText}
        placeholder="Plate, VIN or name"
        onChangeText={setSearchText}
        trailing={<VinScanButton onScan={findScannedVehicle} />}
      />
      {entries.length === 0 ? (
        <LotEmptyState view="arriving" search={search} onNavigate={onClose} />
      ) : (
        <ListCard>
          {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
            <LotRow
              key={entry.assignment.id}
              entry={entry}
              serverNowMs={serverNowMs}
              onPress={openEntry}
            />
          ))}
        </ListCard>
      )}
      {entries.length > MAX_ROW_COUNT && (
        <Text variant="caption" align="center">
          Search to find the other{" "}
          {formatNumber(entries.length - MAX_ROW_COUNT)}.
        </Text>
      )}
    </>
  );
}

/** Finds the vehicle to check in. One that is already stored or has left opens its assignment. */
export function CheckInSheet(props: CheckInSheetProps): ReactNode {
  return (
    <Sheet
      title="Check a vehicle in"
      subtitle="Scan its VIN, or choose it."
      onClose={props.onClose}
    >
      <VehicleSearch {...props} />
    </Sheet>
  );
}
