import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ChoiceField } from "@/components/form/ChoiceField";
import { DateTimeField } from "@/components/form/DateTimeField";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { LotHeading } from "@/components/lots/LotHeading";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { MAX_KEY_COUNT } from "@/constants/limits";
import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useStorageLots } from "@/hooks/lots/useStorageLots";
import { useFormScreen } from "@/hooks/useFormScreen";
import { useOfflineState } from "@/hooks/useOfflineState";
import { describeAsset } from "@/lib/assignments/labels";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";
import {
  buildCustodyEventCreation,
  createCustodyEventFormValues,
  custodyEventFormSchema,
  describeStaleEvent,
  listTargetLots,
  type PlacementEventType,
} from "@/lib/lots/custodyEventForm";
import { findSpaceOccupant } from "@/lib/lots/lotBoard";
import { hasRecord } from "@/lib/store/pending/childRecords";

export const EVENT_TEXTS: Record<
  PlacementEventType,
  { title: string; lotLabel: string; submitLabel: string; savedMessage: string }
> = {
  check_in: {
    title: "Check in",
    lotLabel: "Lot",
    submitLabel: "Save check-in",
    savedMessage: "Check-in saved",
  },
  move: {
    title: "Move",
    lotLabel: "Lot",
    submitLabel: "Save move",
    savedMessage: "Move saved",
  },
  transfer: {
    title: "Transfer",
    lotLabel: "To lot",
    submitLabel: "Save transfer",
    savedMessage: "Transfer saved. Check it in when it arrives.",
  },
};

const KEY_OPTIONS = Array.from({ length: MAX_KEY_COUNT + 1 }, (_, value) => ({
  value,
  label: String(value),
}));

interface CustodyEventFormProps extends AssignmentProps {
  eventType: PlacementEventType;
  towId: string;
}

export function CustodyEventForm({
  assignment,
  eventType,
  towId,
}: CustodyEventFormProps): ReactNode {
  const session = useSession();
  const { generateId } = useAdapters();
  const lots = useStorageLots();
  const [initialAssignment] = useState(assignment);
  const targetLots = listTargetLots(eventType, initialAssignment, lots);
  const { title, lotLabel, submitLabel, savedMessage } = EVENT_TEXTS[eventType];
  const {
    form: { control },
    submitForm,
  } = useFormScreen({
    draftKey: `${eventType}:${assignment.id}`,
    schema: custodyEventFormSchema,
    getDefaultValues: () =>
      createCustodyEventFormValues(generateId(), assignment, targetLots),
    restoreDraft: (draft) =>
      hasRecord(assignment.custody_events, draft.id) ? null : draft,
    saveValues: (values) =>
      session.enqueueOperations([
        buildCustodyEventCreation(
          {
            assignment_id: assignment.id,
            event_type: eventType,
            tow_id: towId,
          },
          values,
        ),
      ]),
    successMessage: savedMessage,
  });
  const [id, lotId, space] = useWatch({
    control,
    name: ["id", "storage_lot_id", "space"],
  });
  const occupant = useOfflineState(({ assignments }) =>
    findSpaceOccupant(assignments.values(), {
      assignmentId: assignment.id,
      lotId,
      space,
    }),
  );
  const staleReason =
    !hasRecord(assignment.custody_events, id) &&
    describeStaleEvent(eventType, lotId, assignment, lots);

  return (
    <Screen
      title={title}
      navigationButton="close"
      footer={<Button label={submitLabel} fill onPress={submitForm} />}
    >
      <ScrollContent>
        {staleReason && (
          <Banner
            tone="warning"
            title={staleReason}
            message="What you save here goes only into its history."
          />
        )}
        <LotHeading assignment={assignment} />
        <SelectField
          control={control}
          name="storage_lot_id"
          label={lotLabel}
          icon="business"
          placeholder="Choose a lot"
          options={targetLots.map((lot) => ({
            value: lot.id,
            label: lot.name,
            description: lot.address,
          }))}
        />
        {eventType !== "transfer" && (
          <TextField
            control={control}
            name="space"
            label="Space (optional)"
            placeholder="Such as B4"
            warning={
              occupant &&
              `The ${describeAsset(occupant)} of ${occupant.case_number} is listed in this space.`
            }
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
        <ChoiceField
          control={control}
          name="key_count"
          label="Keys"
          options={KEY_OPTIONS}
          columnCount={4}
        />
        <DateTimeField
          control={control}
          name="at"
          label="Time"
          mode="datetime"
        />
        <TextField
          control={control}
          name="note"
          label="Note (optional)"
          hint={AUDIENCE_HINTS.history}
          multiline
        />
      </ScrollContent>
    </Screen>
  );
}
