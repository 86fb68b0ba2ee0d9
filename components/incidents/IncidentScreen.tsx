import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";

import { AddressLocationFields } from "@/components/addresses/AddressLocationFields";
import { AssignmentHeading } from "@/components/assignments/AssignmentHeading";
import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { FieldWorkNotice } from "@/components/assignments/FieldWorkNotice";
import { ChoiceField } from "@/components/form/ChoiceField";
import { DateTimeField } from "@/components/form/DateTimeField";
import { TextField } from "@/components/form/TextField";
import { INCIDENT_ICONS } from "@/components/incidents/IncidentRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { PhotoField } from "@/components/photos/PhotoField";
import { Button } from "@/components/ui/Button";
import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useAddressSelection } from "@/hooks/addresses/useAddressSelection";
import { usePendingImportCount } from "@/hooks/photos/usePhotoImports";
import { useFormScreen } from "@/hooks/useFormScreen";
import {
  buildIncidentCreation,
  createIncidentFormValues,
  hasIncidentInput,
  INCIDENT_TYPE_OPTIONS,
  incidentFormSchema,
  restoreIncidentDraft,
  type IncidentFormInput,
  type IncidentFormOutput,
} from "@/lib/evidence/incidentForm";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";
import { getNestedDraftKey } from "@/lib/store/draftPhotos";

const TYPE_OPTIONS = INCIDENT_TYPE_OPTIONS.map((option) => ({
  ...option,
  icon: INCIDENT_ICONS[option.value],
}));

const HOOK_OPTIONS = [
  { value: false, label: "No" },
  { value: true, label: "Yes" },
];

interface IncidentPhotoFieldsProps extends AssignmentProps {
  control: Control<IncidentFormInput, unknown, IncidentFormOutput>;
  draftKey: string;
}

/** A field for each photo, and one empty field while there is room. */
function IncidentPhotoFields({
  assignment,
  control,
  draftKey,
}: IncidentPhotoFieldsProps): ReactNode {
  const photoIds = useWatch({ control, name: "photo_ids" });
  const emptyIndex = photoIds.indexOf(null);
  return photoIds.map(
    (photoId, index) =>
      (photoId !== null || index === emptyIndex) && (
        <PhotoField
          key={index}
          control={control}
          name={`photo_ids.${index}`}
          label={`Photo ${index + 1}${photoId ? "" : " (optional)"}`}
          assignment={assignment}
          photos={[]}
          caption="Incident"
          photoType="incident"
          draftKey={getNestedDraftKey(draftKey, String(index))}
        />
      ),
  );
}

export function IncidentScreen({ assignment }: AssignmentProps): ReactNode {
  const session = useSession();
  const { generateId } = useAdapters();
  const { attemptId } = useLocalSearchParams<{ attemptId?: string }>();
  const isStoringPhoto = usePendingImportCount(assignment.id) > 0;
  const getAddressId = useAddressSelection(assignment);
  const draftKey = `incident:${assignment.id}`;
  const {
    form: { control },
    submitForm,
  } = useFormScreen({
    draftKey,
    schema: incidentFormSchema,
    getDefaultValues: () =>
      createIncidentFormValues(generateId(), assignment, attemptId),
    hasUserInput: hasIncidentInput,
    restoreDraft: (draft) => restoreIncidentDraft(draft, assignment),
    saveValues: (values) =>
      session.enqueueOperations([
        ...values.photo_ids.flatMap((photoId) =>
          session.draftPhotos.buildCreations(photoId),
        ),
        buildIncidentCreation(assignment.id, {
          ...values,
          address_id: getAddressId(values),
        }),
      ]),
    successMessage: "Incident saved",
  });

  return (
    <Screen
      title="Report incident"
      navigationButton="close"
      footer={
        <Button
          label="Save incident"
          fill
          isLoading={isStoringPhoto}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <FieldWorkNotice assignment={assignment} />
        <AssignmentHeading assignment={assignment} />
        <ChoiceField
          control={control}
          name="incident_type"
          label="What kind?"
          hint="An objection or threat warns every later agent."
          options={TYPE_OPTIONS}
          columnCount={2}
        />
        <TextField
          control={control}
          name="description"
          label="What happened?"
          placeholder="Who was there, and what they said or did"
          hint={AUDIENCE_HINTS.caseFile}
          multiline
        />
        <ChoiceField
          control={control}
          name="was_on_hook"
          label="Was the vehicle on hook?"
          options={HOOK_OPTIONS}
          columnCount={2}
        />
        <DateTimeField
          control={control}
          name="at"
          label="When"
          mode="datetime"
        />
        {/* An agent who was threatened drives away before they report it. */}
        <AddressLocationFields
          control={control}
          name="location"
          label="Exact place (optional)"
          addressName="address_id"
          assignment={assignment}
          isPastLocation
        />
        <TextField
          control={control}
          name="witnesses"
          label="Witnesses (optional)"
          placeholder="Names and phone numbers"
          hint={AUDIENCE_HINTS.caseFile}
          multiline
        />
        <IncidentPhotoFields
          assignment={assignment}
          control={control}
          draftKey={draftKey}
        />
      </ScrollContent>
    </Screen>
  );
}
