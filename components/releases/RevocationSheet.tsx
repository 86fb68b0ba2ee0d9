import { zodResolver } from "@hookform/resolvers/zod";
import compact from "lodash/compact";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ChoiceField } from "@/components/form/ChoiceField";
import { TextField } from "@/components/form/TextField";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useAdapters } from "@/context/AdaptersContext";
import { useSubmitOperations } from "@/hooks/useSave";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import type { ReleaseAuthorization } from "@/lib/api/types";
import { describeSelection } from "@/lib/assignments/bulkUpdates";
import { RESTRICTION_KIND_LABELS } from "@/lib/assignments/labels";
import { buildRestrictionCreation } from "@/lib/assignments/restrictions";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";
import { createOptions } from "@/lib/forms/options";
import {
  buildRevocation,
  releaseRestrictionSchema,
  revocationSchema,
} from "@/lib/releases/authorizationForm";

const KIND_OPTIONS = createOptions(RESTRICTION_KIND_LABELS);
const OPTIONAL_KIND_OPTIONS = [...KIND_OPTIONS, { value: null, label: "None" }];

interface RevocationSheetProps extends AssignmentProps {
  /** Without one, the sheet only adds a restriction. */
  authorization?: ReleaseAuthorization;
  onClose(): void;
}

/** Also restricts a Closed assignment, which has no Put on hold. */
export function RevocationSheet({
  assignment,
  onClose,
  ...props
}: RevocationSheetProps): ReactNode {
  const { generateId } = useAdapters();
  const submitOperations = useSubmitOperations();
  const [authorization] = useState(props.authorization);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      authorization ? revocationSchema : releaseRestrictionSchema,
    ),
    defaultValues: { reason: "", restriction_kind: null },
  });
  const dismissSheet = useSheetDismissal(formState.isDirty, onClose);
  const submitRevocation = handleSubmit(
    async ({ reason, restriction_kind: kind }) => {
      const isQueued = await submitOperations(
        compact([
          authorization && buildRevocation(authorization, reason),
          kind &&
            buildRestrictionCreation(generateId(), {
              assignment_id: assignment.id,
              kind,
              note: reason,
            }),
        ]),
        () => (authorization ? "Authorization revoked" : "Restriction added"),
      );
      if (isQueued) onClose();
    },
  );
  const title = authorization ? "Revoke authorization" : "Add restriction";

  return (
    <Sheet
      title={title}
      subtitle={describeSelection([assignment])}
      onClose={dismissSheet}
      footer={
        <Button
          label={title}
          variant="destructive"
          fill
          isLoading={formState.isSubmitting}
          onPress={submitRevocation}
        />
      }
    >
      {assignment.status === "Closed" && (
        <ChoiceField
          control={control}
          name="restriction_kind"
          label="Legal restriction"
          options={authorization ? OPTIONAL_KIND_OPTIONS : KIND_OPTIONS}
        />
      )}
      <TextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="What the client said, or what was wrong"
        hint={AUDIENCE_HINTS.history}
        multiline
      />
    </Sheet>
  );
}
