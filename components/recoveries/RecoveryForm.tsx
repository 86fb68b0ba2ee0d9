import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { AssignmentHeading } from "@/components/assignments/AssignmentHeading";
import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { DoNotRecoverBanner } from "@/components/holds/DoNotRecoverBanner";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { MissingRequirementsBanner } from "@/components/recoveries/MissingRequirementsBanner";
import { OtherSignatures } from "@/components/recoveries/OtherSignatures";
import { RecoveryChecklist } from "@/components/recoveries/RecoveryChecklist";
import { RecoveryFields } from "@/components/recoveries/RecoveryFields";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { usePendingImportCount } from "@/hooks/photos/usePhotoImports";
import { useFormScreen } from "@/hooks/useFormScreen";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { describeMissingRequirements } from "@/lib/api/failureMessages";
import { STATUS_LABELS } from "@/lib/assignments/labels";
import {
  buildRecoveryCreation,
  createRecoveryFormValues,
  getRecoveryLinks,
  hasRecoveryInput,
  recoveryFormSchema,
  restoreRecoveryDraft,
  selectRecoveryEvidence,
} from "@/lib/evidence/recoveryForm";
import { getMissingRecoveryRequirements } from "@/lib/rules/recoveryGate";
import { isRecoverable, isRemoved } from "@/lib/rules/statusRules";
import { attachRunList } from "@/lib/runLists/currentRunList";

export function RecoveryForm({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const session = useSession();
  const user = useCurrentUser();
  const { generateId } = useAdapters();
  const isStoringPhoto = usePendingImportCount(assignment.id) > 0;
  const [rejectedSubmitCount, setRejectionCount] = useState(0);
  const storageLots = session.store.getState().company?.storage_lots ?? [];
  const evidence = selectRecoveryEvidence(assignment, user);
  const {
    form: { control },
    submitForm,
  } = useFormScreen({
    draftKey: `recovery:${assignment.id}`,
    schema: recoveryFormSchema,
    getDefaultValues: () =>
      createRecoveryFormValues(generateId(), assignment, storageLots),
    hasUserInput: hasRecoveryInput,
    restoreDraft: (draft) =>
      restoreRecoveryDraft(draft, assignment, storageLots),
    saveValues: (values) =>
      session.enqueueOperations([
        attachRunList(
          buildRecoveryCreation(
            assignment,
            values,
            evidence,
            session.store.getState().serverClockOffsetMs,
          ),
          session.store.getState(),
        ),
      ]),
    successMessage: isRemoved(assignment)
      ? "Saved for the office"
      : "Recovery saved",
    onSaved: () => router.dismissTo(`/assignments/${assignment.id}`),
  });
  const missingRequirements = getMissingRecoveryRequirements(
    assignment,
    getRecoveryLinks(evidence),
  );
  const canRecover = isRecoverable(assignment);

  async function confirmRecovery(): Promise<void> {
    if (missingRequirements.length > 0)
      setRejectionCount(rejectedSubmitCount + 1);
    else await submitForm();
  }

  function renderFooter(): ReactNode {
    if (canRecover) {
      return (
        <Button
          label="Confirm recovery"
          fill
          isLoading={isStoringPhoto}
          onPress={confirmRecovery}
        />
      );
    }
    // The vehicle may already be towed. The server flags the rejected recovery even if
    // requirements are missing.
    if (isRemoved(assignment))
      return (
        <Button label="Save and tell the office" fill onPress={submitForm} />
      );
    return (
      <Column fill>
        <Banner
          tone="danger"
          icon="hand-left"
          title={`${STATUS_LABELS[assignment.status]}. This recovery can’t be confirmed.`}
        />
      </Column>
    );
  }

  return (
    <Screen
      title="Mark Recovered"
      navigationButton="close"
      footer={renderFooter()}
    >
      <ScrollContent>
        {!canRecover && <DoNotRecoverBanner assignment={assignment} />}
        <AssignmentHeading assignment={assignment} />
        {canRecover &&
          rejectedSubmitCount > 0 &&
          missingRequirements.length > 0 && (
            <MissingRequirementsBanner
              key={rejectedSubmitCount}
              message={describeMissingRequirements(missingRequirements)}
            />
          )}
        {canRecover && (
          <RecoveryChecklist
            assignment={assignment}
            evidence={evidence}
            missingCount={missingRequirements.length}
          />
        )}
        <RecoveryFields assignment={assignment} control={control} />
        {canRecover && <OtherSignatures assignment={assignment} />}
      </ScrollContent>
    </Screen>
  );
}
