import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useDebounce } from "use-debounce";

import { ActionBanner } from "@/components/ui/ActionBanner";
import { IconCaption } from "@/components/ui/IconCaption";
import { useSession } from "@/context/SessionContext";
import type { AssignmentFormProps } from "@/hooks/assignments/useAssignmentForm";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useZones } from "@/hooks/zones/useZones";
import type { Zone } from "@/lib/api/types";
import { assignmentFieldSchemas } from "@/lib/assignments/fieldSchemas";
import { joinDetails } from "@/lib/format/text";
import { findZoneAgent } from "@/lib/zones/division";
import { describeZoneAgent } from "@/lib/zones/labels";
import { fetchAddressZone } from "@/lib/zones/zoneRequests";

const INPUT_DEBOUNCE_MS = 400;

function useFormZone({ control }: AssignmentFormProps["form"]): Zone | null {
  const { api } = useSession();
  const { zones } = useZones();
  const [address] = useDebounce(
    useWatch({ control, name: "address" }),
    INPUT_DEBOUNCE_MS,
  );
  const [coordinatesText] = useDebounce(
    useWatch({ control, name: "coordinates" }),
    INPUT_DEBOUNCE_MS,
  );
  const request = {
    address,
    ...assignmentFieldSchemas.coordinates.safeParse(coordinatesText).data,
  };
  const { data } = useQuery({
    queryKey: ["address-zone", request, zones],
    queryFn: () => fetchAddressZone(api, request),
    enabled: zones.length > 0 && address !== "",
  });
  return data ?? null;
}

/** Offers the default agent of the zone that the form's address is in. */
export function ZoneAgentOffer({ form }: AssignmentFormProps): ReactNode {
  const zone = useFormZone(form);
  const users = useOfflineState((state) => state.users);
  const agentId = useWatch({ control: form.control, name: "agent_id" });
  if (!zone) return null;
  const title = `In ${zone.name}`;
  const agent = findZoneAgent(zone, users);
  if (!agent || agent.id === agentId) {
    const agentText = agent
      ? `Assigned to ${agent.display_name}`
      : describeZoneAgent(zone, users);
    return <IconCaption icon="map" text={joinDetails(title, agentText)} />;
  }
  return (
    <ActionBanner
      tone="info"
      icon="map"
      title={title}
      message={`${agent.display_name} covers this zone.`}
      action={{
        label: "Assign",
        accessibilityLabel: `Assign to ${agent.display_name}`,
        onPress: () =>
          form.setValue("agent_id", agent.id, {
            shouldDirty: true,
            shouldValidate: true,
          }),
      }}
    />
  );
}
