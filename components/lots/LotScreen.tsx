import { useState, type ReactNode } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";

import { EmptyListContent } from "@/components/assignments/list/EmptyListContent";
import { Screen } from "@/components/layout/Screen";
import { CheckInSheet } from "@/components/lots/CheckInSheet";
import { LotList } from "@/components/lots/LotList";
import { NoLotsState } from "@/components/lots/NoLotsState";
import { Button } from "@/components/ui/Button";
import { useLotBoard } from "@/hooks/lots/useLotBoard";
import { useStorageLots } from "@/hooks/lots/useStorageLots";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";

export function LotScreen(): ReactNode {
  const serverNowMs = useServerTimeMs();
  const board = useLotBoard(serverNowMs);
  const lots = useStorageLots();
  const hasCompletedFirstSync = useOfflineState(
    (state) => state.hasCompletedFirstSync,
  );
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isCheckInOpen, setIsCheckInOpen] = useState(false);

  if (lots.length === 0 || (!hasCompletedFirstSync && board.all.length === 0)) {
    return (
      <Screen title="Lot" navigationButton="menu">
        {hasCompletedFirstSync ? <NoLotsState /> : <EmptyListContent />}
      </Screen>
    );
  }
  return (
    <Screen
      title="Lot"
      navigationButton="menu"
      footer={
        !isKeyboardVisible && (
          <Button
            label="Check a vehicle in"
            icon="barcode-outline"
            fill
            onPress={() => setIsCheckInOpen(true)}
          />
        )
      }
    >
      <LotList board={board} serverNowMs={serverNowMs} />
      {isCheckInOpen && (
        <CheckInSheet
          board={board}
          serverNowMs={serverNowMs}
          onClose={() => setIsCheckInOpen(false)}
        />
      )}
    </Screen>
  );
}
