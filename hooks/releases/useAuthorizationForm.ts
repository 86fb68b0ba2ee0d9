import type { UseFormReturn } from "react-hook-form";

import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useFormScreen } from "@/hooks/useFormScreen";
import type { Assignment } from "@/lib/api/types";
import {
  buildAuthorizationCreation,
  createAuthorizationFormValues,
  createAuthorizationSchema,
  type AuthorizationFormInput,
  type AuthorizationFormValues,
} from "@/lib/releases/authorizationForm";
import { countHolds } from "@/lib/rules/releaseState";
import { hasRecord } from "@/lib/store/pending/childRecords";

interface AuthorizationFormState {
  form: UseFormReturn<AuthorizationFormInput, unknown, AuthorizationFormValues>;
  submitForm(): Promise<void>;
}

export function useAuthorizationForm(
  assignment: Assignment,
  towId: string,
  companyDate: string,
): AuthorizationFormState {
  const session = useSession();
  const { generateId } = useAdapters();
  const requestConfirmation = useConfirmation();

  return useFormScreen<AuthorizationFormInput, AuthorizationFormValues>({
    draftKey: `release_authorization:${assignment.id}`,
    schema: createAuthorizationSchema(companyDate),
    getDefaultValues: () =>
      createAuthorizationFormValues(generateId(), assignment),
    restoreDraft: (draft) =>
      hasRecord(assignment.release_authorizations, draft.id) ? null : draft,
    confirmSave: async ({ initial_hold_count }) =>
      countHolds(assignment) <= initial_hold_count ||
      requestConfirmation({
        title: "A stop has arrived since you began",
        message:
          "Read the order’s history first. Save only if the client allowed the release after that stop.",
        confirmLabel: "Client allowed it since",
        cancelLabel: "Don’t save",
        isDestructive: true,
      }),
    saveValues: (values) =>
      session.enqueueOperations([
        buildAuthorizationCreation(assignment, towId, values),
      ]),
    successMessage: "Authorization saved",
  });
}
