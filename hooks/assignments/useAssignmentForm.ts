import { useEffect, useState } from "react";
import type { UseFormReturn } from "react-hook-form";

import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useFormScreen } from "@/hooks/useFormScreen";
import { useToast } from "@/hooks/useToast";
import type { Assignment } from "@/lib/api/types";
import {
  createAssignmentFormSchema,
  type AssignmentFormInput,
  type AssignmentFormOutput,
} from "@/lib/assignments/formSchema";
import {
  addMissingFields,
  buildFormOperations,
  buildVinHolds,
  createFormValues,
  findRejectedOperation,
  hasUserInput,
  listDependentUpdates,
  restoreEditDraft,
} from "@/lib/assignments/formValues";

export interface AssignmentFormProps {
  form: UseFormReturn<AssignmentFormInput, unknown, AssignmentFormOutput>;
}

/**
 * Edits `assignment`, or creates one when it is undefined. With `rejectedOperationId`
 * the form opens with that operation's input, and saving replaces the operation.
 */
export function useAssignmentForm(
  assignment: Assignment | undefined,
  rejectedOperationId: string | undefined,
): AssignmentFormProps & { submitForm(): Promise<void> } {
  const session = useSession();
  const { getState } = session.store;
  const { generateId } = useAdapters();
  const showToast = useToast();
  const [rejectedOperation] = useState(() =>
    findRejectedOperation(
      getState().queuedOperations,
      rejectedOperationId,
      assignment?.id,
    ),
  );
  const [schema] = useState(() =>
    createAssignmentFormSchema(
      getState,
      rejectedOperation?.payload.case_number,
    ),
  );

  function restoreDraft(
    storedDraft: AssignmentFormInput,
  ): AssignmentFormInput | null {
    const draft = addMissingFields(storedDraft, assignment);
    if (assignment) return restoreEditDraft(draft, assignment);
    // The process may have been killed between a create and the deletion of its draft.
    return getState().assignments.has(draft.id) ? null : draft;
  }

  async function saveValues(values: AssignmentFormOutput): Promise<void> {
    const inputs = buildFormOperations(values);
    const holds = buildVinHolds(values, getState().assignments);
    const dependents = listDependentUpdates(
      getState().queuedOperations,
      rejectedOperation,
    );
    if (inputs.length === 0) showToast({ message: "No changes to save" });
    else
      await session.enqueueOperations([...inputs, ...dependents], () =>
        assignment ? "Changes saved" : "Assignment created",
      );
    if (holds.length > 0) await session.enqueueOperations(holds);
    if (!rejectedOperation) return;
    for (const { id } of [rejectedOperation, ...dependents])
      await session.discardOperation(id);
  }

  const { form, submitForm } = useFormScreen({
    draftKey: `assignment:${rejectedOperation?.id ?? assignment?.id ?? "new"}`,
    schema,
    getDefaultValues: () =>
      createFormValues(
        assignment?.id ?? rejectedOperation?.record_id ?? generateId(),
        assignment,
        rejectedOperation?.payload,
      ),
    restoreDraft,
    hasUserInput,
    saveValues,
  });

  const { trigger } = form;
  useEffect(() => {
    if (rejectedOperation) void trigger("case_number", { shouldFocus: true });
  }, [rejectedOperation, trigger]);

  return { form, submitForm };
}
