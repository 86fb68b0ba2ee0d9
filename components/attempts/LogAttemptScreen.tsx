import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { AssignmentHeading } from "@/components/assignments/AssignmentHeading";
import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { FieldWorkNotice } from "@/components/assignments/FieldWorkNotice";
import { AttemptAddressField } from "@/components/attempts/AttemptAddressField";
import { AttemptResultField } from "@/components/attempts/AttemptResultField";
import { LocationField } from "@/components/form/LocationField";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { PhotoField } from "@/components/photos/PhotoField";
import { Button } from "@/components/ui/Button";
import { Pill } from "@/components/ui/Pill";
import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useStopDestination } from "@/hooks/addresses/useStopDestination";
import { usePendingImportCount } from "@/hooks/photos/usePhotoImports";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useFormScreen } from "@/hooks/useFormScreen";
import { findDefaultAddress } from "@/lib/addresses/attemptAddress";
import {
  attemptFormSchema,
  buildAttemptCreation,
  createAttemptFormValues,
  hasAttemptInput,
  restoreAttemptDraft,
  type AttemptFormInput,
} from "@/lib/evidence/attempts";
import { formatTime } from "@/lib/format/dates";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";
import { attachRunList } from "@/lib/runLists/currentRunList";
import { findRecord } from "@/lib/store/pending/childRecords";

/** Records the time of saving and the latest position, also for a restored draft. */
export function LogAttemptScreen({ assignment }: AssignmentProps): ReactNode {
  const session = useSession();
  const { generateId } = useAdapters();
  const currentTimeMs = useCurrentTimeMs();
  const isStoringPhoto = usePendingImportCount(assignment.id) > 0;
  const draftKey = `attempt:${assignment.id}`;
  const destinationAddress = useStopDestination(assignment)?.address ?? null;

  function getAddressId({
    address_id,
    location,
  }: Pick<AttemptFormInput, "address_id" | "location">): string | null {
    if (address_id !== undefined) return address_id;
    return (
      findDefaultAddress(assignment, location, destinationAddress)?.id ?? null
    );
  }

  const {
    form: { control, setValue },
    submitForm,
  } = useFormScreen({
    draftKey,
    schema: attemptFormSchema,
    getDefaultValues: () => createAttemptFormValues(generateId()),
    hasUserInput: hasAttemptInput,
    restoreDraft: (draft) => restoreAttemptDraft(draft, assignment),
    saveValues: (values) =>
      session.enqueueOperations([
        ...session.draftPhotos.buildCreations(values.photo_id),
        attachRunList(
          buildAttemptCreation(
            assignment.id,
            { ...values, address_id: getAddressId(values) },
            new Date(),
          ),
          session.store.getState(),
        ),
      ]),
    successMessage: "Attempt saved",
  });
  const [address_id, location] = useWatch({
    control,
    name: ["address_id", "location"],
  });
  const addressId = getAddressId({ address_id, location });
  const address = findRecord(assignment.assignment_addresses, addressId);

  return (
    <Screen
      title="Log Attempt"
      navigationButton="close"
      footer={
        <Button
          label="Save attempt"
          fill
          isLoading={isStoringPhoto}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <FieldWorkNotice assignment={assignment} />
        <AssignmentHeading assignment={assignment}>
          <Pill label={formatTime(currentTimeMs)} icon="time" />
        </AssignmentHeading>
        <AttemptResultField control={control} status={assignment.status} />
        <AttemptAddressField
          assignment={assignment}
          addressId={addressId}
          onChange={(id) => setValue("address_id", id)}
        />
        <LocationField
          control={control}
          name="location"
          label="Location"
          suggestedAddress={address?.address_text ?? assignment.address}
          followsDevice
        />
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="What you saw, who you spoke to (optional)"
          hint={AUDIENCE_HINTS.internal}
          multiline
        />
        <PhotoField
          control={control}
          name="photo_id"
          label="Photo (optional)"
          assignment={assignment}
          caption="Attempt"
          draftKey={draftKey}
        />
      </ScrollContent>
    </Screen>
  );
}
