import { useState, type ReactNode } from "react";

import { AgentRadioList } from "@/components/assignments/actions/AgentRadioList";
import { IncidentWarningBanners } from "@/components/incidents/IncidentWarnings";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useDriverCandidates } from "@/hooks/towing/useDriverCandidates";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { useIsOffline, useOfflineState } from "@/hooks/useOfflineState";
import { useSubmitOperations } from "@/hooks/useSave";
import { getDestination } from "@/lib/addresses/destination";
import { describeAsset } from "@/lib/assignments/labels";
import type { AgentOption } from "@/lib/assignments/options";
import { buildAssignmentUpdate } from "@/lib/assignments/updates";
import {
  describeCandidate,
  type DriverCandidate,
} from "@/lib/dispatch/drivers";
import { joinDetails } from "@/lib/format/text";
import {
  describeRequestForManager,
  type OpenTowRequest,
} from "@/lib/towing/towRequests";

function AvailabilityBanner({
  candidates,
  areShiftsKnown,
}: {
  candidates: DriverCandidate[];
  areShiftsKnown: boolean;
}): ReactNode {
  const isOffline = useIsOffline();
  if (candidates.length === 0)
    return (
      <Banner
        tone="neutral"
        title="No other agent to send"
        message="Invite one from Team, or cancel the truck on the order."
      />
    );
  if (isOffline)
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title="You’re offline"
        message="The driver isn’t told until you reconnect, so call them."
      />
    );
  if (!areShiftsKnown || candidates.some(({ shift }) => shift)) return null;
  return (
    <Banner
      tone="warning"
      title="Nobody else is on shift"
      message="Whoever you send gets a text. Call them to be sure."
    />
  );
}

export function DriverSheet({
  assignment,
  request,
  onClose,
}: OpenTowRequest & { onClose(): void }): ReactNode {
  const submitOperations = useSubmitOperations();
  const serverTimeMs = useServerTimeMs();
  const users = useOfflineState((state) => state.users);
  const availability = useDriverCandidates(assignment, request);
  const [selection, setSelection] = useState<
    AgentOption & { version: number }
  >();
  // Another manager's choice, or the driver's answer, clears the selection.
  const driver = selection?.version === assignment.version ? selection : null;

  async function sendDriver(): Promise<void> {
    if (!driver) return;
    const update = buildAssignmentUpdate(assignment, {
      agent_id: driver.value,
    });
    if (await submitOperations([update], () => `Sent to ${driver.label}`))
      onClose();
  }

  return (
    <Sheet
      title="Choose a driver"
      subtitle={joinDetails(
        describeAsset(assignment),
        assignment.case_number,
        getDestination(assignment)?.title,
      )}
      onClose={onClose}
      footer={
        <Button
          label={driver ? `Send ${driver.label}` : "Send"}
          fill
          disabled={!driver}
          onPress={sendDriver}
        />
      }
    >
      <IncidentWarningBanners assignment={assignment} />
      <Banner
        tone="info"
        icon="megaphone"
        {...describeRequestForManager(request, users, serverTimeMs)}
      />
      <AvailabilityBanner {...availability} />
      <AgentRadioList
        options={availability.candidates.map((candidate) => ({
          value: candidate.agent.id,
          label: candidate.agent.display_name,
          description: describeCandidate(
            candidate,
            availability.areShiftsKnown,
          ),
        }))}
        selectedAgentId={driver?.value}
        onSelect={(option) =>
          setSelection({ ...option, version: assignment.version })
        }
      />
    </Sheet>
  );
}
