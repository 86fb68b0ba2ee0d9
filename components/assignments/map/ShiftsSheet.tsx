import type { ReactNode } from "react";

import { describeAgentShift } from "@/components/shifts/AgentShiftStatus";
import { Avatar } from "@/components/ui/Avatar";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useOfflineState } from "@/hooks/useOfflineState";
import { getUserName } from "@/lib/accounts/users";
import type { Coordinates } from "@/lib/device/adapters";
import type { AgentShift } from "@/lib/shifts/agentShifts";

interface ShiftsSheetProps {
  shifts: AgentShift[];
  onSelectPosition(position: Coordinates): void;
  onClose(): void;
}

export function ShiftsSheet({
  shifts,
  onSelectPosition,
  onClose,
}: ShiftsSheetProps): ReactNode {
  const users = useOfflineState((state) => state.users);
  return (
    <Sheet
      title="On shift"
      subtitle="Choose an agent to see the orders around them."
      onClose={onClose}
    >
      <ListCard>
        {shifts.map((shift) => {
          const { agent_id, position } = shift;
          const name = getUserName(users, agent_id);
          return (
            <ListRow
              key={agent_id}
              title={name}
              subtitle={describeAgentShift(shift).replace(", ", " · ")}
              leading={<Avatar name={name} isMuted={!shift.is_reachable} />}
              onPress={position ? () => onSelectPosition(position) : undefined}
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}
