import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { AddressLocationFields } from "@/components/addresses/AddressLocationFields";
import { AssignmentHeading } from "@/components/assignments/AssignmentHeading";
import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { FieldWorkNotice } from "@/components/assignments/FieldWorkNotice";
import { AttemptResultField } from "@/components/attempts/AttemptResultField";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { PhotoField } from "@/components/photos/PhotoField";
import { Button } from "@/components/ui/Button";
import { Pill } from "@/components/ui/Pill";
import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useAddressSelection } from "@/hooks/addresses/useAddressSelection";
import { usePendingImportCount } from "@/hooks/photos/usePhotoImports";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useFormScreen } from "@/hooks/useFormScreen";
import { useGoBack } from "@/hooks/useGoBack";
import {
  attemptFormSchema,
  buildAttemptCreation,
  createAttemptFormValues,
  hasAttemptInput,
  restoreAttemptDraft,
} from "@/lib/evidence/attempts";
import { formatTime } from "@/lib/format/dates";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";
import { attachRunList } from "@/lib/runLists/currentRunList";

const INCIDENT_PROMPT = {
  title: "Did anyone object or threaten you?",
  message: "Report it, so that the office and the next agent know.",
  confirmLabel: "Report incident",
  cancelLabel: "No",
};

/** Records the time of saving and the latest position, also for a restored draft. */
export function LogAttemptScreen({ assignment }: AssignmentProps): ReactNode {
  const session = useSession();
  const router = useRouter();
  const goBack = useGoBack();
  const requestConfirmation = useConfirmation();
  const { generateId } = useAdapters();
  const currentTimeMs = useCurrentTimeMs();
  const isStoringPhoto = usePendingImportCount(assignment.id) > 0;
  const draftKey = `attempt:${assignment.id}`;
  const getAddressId = useAddressSelection(assignment);

  async function offerIncidentReport(attemptId: string): Promise<void> {
    if (await requestConfirmation(INCIDENT_PROMPT))
      router.push(
        `/assignments/${assignment.id}/incident?attemptId=${attemptId}`,
      );
  }

  const {
    form: { control },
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
    onSaved: ({ id, result }) => {
      goBack();
      if (result === "refused") void offerIncidentReport(id);
    },
  });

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
        <AddressLocationFields
          control={control}
          name="location"
          label="Location"
          addressName="address_id"
          assignment={assignment}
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
