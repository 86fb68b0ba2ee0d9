import type { ReactNode } from "react";

import { AgentOptionIcon } from "@/components/assignments/actions/AgentRadioList";
import { RequestSheet } from "@/components/form/RequestSheet";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { Banner } from "@/components/ui/Banner";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useSession } from "@/context/SessionContext";
import { useAgentOptions } from "@/hooks/useAgentOptions";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useRequestForm } from "@/hooks/useRequestForm";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import { useToast } from "@/hooks/useToast";
import { useWriteRequest } from "@/hooks/useWriteRequest";
import { useZones } from "@/hooks/zones/useZones";
import type { Zone } from "@/lib/api/types";
import type { AreaFilter, Circle } from "@/lib/assignments/filters";
import { formatCount } from "@/lib/format/text";
import { pickChangedValues } from "@/lib/forms/changedValues";
import { findZoneAgent } from "@/lib/zones/division";
import { describeZoneAgent } from "@/lib/zones/labels";
import {
  createZone,
  deleteZone,
  updateZone,
  ZONE_FIELD_ERRORS,
  zoneSchema,
  type ZoneFormValues,
} from "@/lib/zones/zoneRequests";

const NO_AGENT_OPTION = { value: null, label: "No default agent" };

/** A new zone has only a circle. An existing one has a circle only if it was redrawn. */
export type ZoneEdit =
  { zone?: undefined; circle: Circle } | { zone: Zone; circle?: Circle };

interface ZoneSheetProps {
  edit: ZoneEdit;
  onChangeArea(area: AreaFilter | null): void;
  onClose(): void;
}

function ZoneCommands({
  zone,
  onRedraw,
  onDeleted,
}: {
  zone: Zone;
  onRedraw(): void;
  onDeleted(): void;
}): ReactNode {
  const requestConfirmation = useConfirmation();
  const { runRequest } = useWriteRequest(useZones().refreshZones);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${zone.name}?`,
      message: "Its orders keep their agents.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    runRequest({
      sendRequest: (api) => deleteZone(api, zone.id).then(onDeleted),
      successMessage: "Zone deleted",
      errorTitle: "Not deleted",
      unknownOutcomeMessage: "The zone may have been deleted. Check Zones.",
    });
  }

  return (
    <ListCard>
      <ListRow
        title="Move or resize"
        leading={<IconTile icon="resize" />}
        onPress={onRedraw}
      />
      <ListRow
        title="Delete zone"
        titleColor="danger"
        leading={<IconTile icon="trash" color="danger" />}
        onPress={confirmDeletion}
      />
    </ListCard>
  );
}

export function ZoneSheet({
  edit,
  onChangeArea,
  onClose,
}: ZoneSheetProps): ReactNode {
  const { api } = useSession();
  const showToast = useToast();
  const { refreshZones } = useZones();
  const agentOptions = useAgentOptions();
  const users = useOfflineState((state) => state.users);
  const { zone } = edit;
  const { lat, lng, radius_miles } = edit.zone
    ? (edit.circle ?? edit.zone)
    : edit.circle;
  const agent = zone && findZoneAgent(zone, users);

  function showArea(area: AreaFilter | null): void {
    onClose();
    onChangeArea(area);
  }

  async function saveZone(values: ZoneFormValues): Promise<Zone> {
    try {
      return await (edit.zone
        ? updateZone(api, edit.zone.id, {
            ...pickChangedValues(values, edit.zone),
            ...edit.circle,
          })
        : createZone(api, { ...values, ...edit.circle }));
    } finally {
      await refreshZones();
    }
  }

  const { form, submission } = useRequestForm({
    schema: zoneSchema,
    defaultValues: { name: zone?.name ?? "", agent_id: agent?.id ?? null },
    serverFieldErrors: ZONE_FIELD_ERRORS,
    sendRequest: saveZone,
    onSuccess: ({ id }) => {
      showToast({ message: "Zone saved" });
      showArea({ kind: "zone", zoneId: id });
    },
  });
  const { isDirty } = form.formState;
  const startRedraw = useSheetDismissal(
    isDirty,
    () =>
      showArea({
        kind: "circle",
        circle: { lat, lng, radius_miles },
        zoneId: zone?.id,
      }),
    submission.leavePrompt,
  );

  return (
    <RequestSheet
      title={zone ? "Edit zone" : "New zone"}
      subtitle={`Radius of ${formatCount(radius_miles, "mile")}`}
      submission={submission}
      submitProps={{ label: "Save zone" }}
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      {zone?.agent_id && !agent ? (
        <Banner
          tone="warning"
          title={describeZoneAgent(zone, users)}
          message="New orders here stay unassigned until you choose another agent."
        />
      ) : null}
      <TextField
        control={form.control}
        name="name"
        label="Zone name"
        placeholder="East Valley"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <SelectField
        control={form.control}
        name="agent_id"
        label="Default agent"
        hint="Offered for new orders here. Current orders keep their agents."
        icon="person"
        options={[NO_AGENT_OPTION, ...agentOptions].map((option) => ({
          ...option,
          leading: <AgentOptionIcon option={option} />,
        }))}
      />
      {zone && !edit.circle && (
        <ZoneCommands
          zone={zone}
          onRedraw={startRedraw}
          onDeleted={() => showArea(null)}
        />
      )}
    </RequestSheet>
  );
}
