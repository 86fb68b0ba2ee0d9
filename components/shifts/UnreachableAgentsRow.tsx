import { useState, type ReactNode } from "react";

import { describeUnreachablePhone } from "@/components/shifts/AgentShiftStatus";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useOfflineState } from "@/hooks/useOfflineState";
import { usePhoneCall } from "@/hooks/usePhoneCall";
import { getUserName } from "@/lib/accounts/users";
import { formatCount, summarizeNames } from "@/lib/format/text";
import type { AgentShift } from "@/lib/shifts/agentShifts";

function AgentCallRow({ shift }: { shift: AgentShift }): ReactNode {
  const users = useOfflineState((state) => state.users);
  const startCall = usePhoneCall();
  const name = getUserName(users, shift.agent_id);
  const phone = users.get(shift.agent_id)?.phone;
  return (
    <ListRow
      title={name}
      subtitle={describeUnreachablePhone(shift)}
      trailing={
        phone ? (
          <Button
            label="Call"
            accessibilityLabel={`Call ${name}`}
            icon="call"
            variant="secondary"
            size="small"
            onPress={() => startCall(phone)}
          />
        ) : null
      }
    />
  );
}

/** The agents on shift whom a hold would not alert. */
export function UnreachableAgentsRow({
  shifts,
}: {
  shifts: AgentShift[];
}): ReactNode {
  const users = useOfflineState((state) => state.users);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = `Holds can’t reach ${formatCount(shifts.length, "agent")} on shift`;
  return (
    <>
      <ListRow
        title={title}
        subtitle={summarizeNames(
          shifts.map(({ agent_id }) => getUserName(users, agent_id)),
        )}
        leading={<IconTile icon="cloud-offline" tone="danger" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={title}
          subtitle="Call them about any hold, and ask them to open Hookline."
          onClose={() => setIsSheetOpen(false)}
        >
          <ListCard>
            {shifts.map((shift) => (
              <AgentCallRow key={shift.agent_id} shift={shift} />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
