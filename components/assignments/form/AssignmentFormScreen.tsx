import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { AssetSection } from "@/components/assignments/form/AssetSection";
import { CaseSection } from "@/components/assignments/form/CaseSection";
import { ConcurrentChangeNotice } from "@/components/assignments/form/ConcurrentChangeNotice";
import { DebtorSection } from "@/components/assignments/form/DebtorSection";
import { TypeSection } from "@/components/assignments/form/TypeSection";
import { FormSection } from "@/components/form/FormSection";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Button } from "@/components/ui/Button";
import { useAssignmentForm } from "@/hooks/assignments/useAssignmentForm";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { isBaselineOutdated } from "@/lib/assignments/formValues";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";
import { canEditAssignment } from "@/lib/rules/statusRules";

type FormParams = { rejectedOperationId?: string };

function AssignmentForm({
  assignment,
  rejectedOperationId,
}: Partial<AssignmentProps> & FormParams): ReactNode {
  const user = useCurrentUser();
  const { form, submitForm } = useAssignmentForm(
    assignment,
    rejectedOperationId,
  );
  const baseline = useWatch({ control: form.control, name: "baseline" });
  const isOutdated =
    assignment !== undefined &&
    isBaselineOutdated(baseline, assignment, user.id);
  return (
    <Screen
      title={assignment ? "Edit assignment" : "New assignment"}
      navigationButton="close"
      footer={
        <>
          {assignment && (
            <ConcurrentChangeNotice
              form={form}
              assignment={assignment}
              isOutdated={isOutdated}
            />
          )}
          <Button
            label="Save"
            variant={isOutdated ? "secondary" : "primary"}
            fill
            disabled={assignment && !canEditAssignment(user, assignment)}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <CaseSection form={form} />
        <TypeSection form={form} />
        <DebtorSection form={form} />
        <AssetSection form={form} />
        <FormSection title="For the agent" caption="Optional">
          <TextField
            control={form.control}
            name="notes"
            label="Notes"
            placeholder="Gate codes, work hours, warnings"
            hint={AUDIENCE_HINTS.internal}
            multiline
          />
        </FormSection>
      </ScrollContent>
    </Screen>
  );
}

/** Creates an assignment, or edits `assignment`. */
export function AssignmentFormScreen({
  assignment,
}: Partial<AssignmentProps>): ReactNode {
  const { rejectedOperationId } = useLocalSearchParams<FormParams>();
  // A link to a rejected operation may arrive while this route shows other input.
  return (
    <AssignmentForm
      key={rejectedOperationId}
      assignment={assignment}
      rejectedOperationId={rejectedOperationId}
    />
  );
}
