import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { TextField } from "@/components/form/TextField";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useSubmitOperations } from "@/hooks/useSave";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import type { Restriction } from "@/lib/api/types";
import { describeSelection } from "@/lib/assignments/bulkUpdates";
import {
  buildClearance,
  clearanceSchema,
  getRestrictionTitle,
} from "@/lib/assignments/restrictions";
import { getClearanceScope } from "@/lib/rules/restrictions";

interface RestrictionProps extends AssignmentProps {
  restriction: Restriction;
}

function ScopeBanner({ restriction, assignment }: RestrictionProps): ReactNode {
  if (getClearanceScope(restriction, assignment) === "assignment") {
    return (
      <Banner
        tone="neutral"
        title="Clears this order only"
        message={
          restriction.vin
            ? "Orders that still have its earlier VIN stay restricted."
            : undefined
        }
      />
    );
  }
  return (
    <Banner
      tone="warning"
      title="Clears every order with this VIN"
      message={
        assignment.status === "Closed"
          ? "New orders for the vehicle will start Open again."
          : "If this order’s VIN is a typo, correct it with Edit first. Then you can clear this order alone."
      }
    />
  );
}

export function ClearanceSheet({
  restriction,
  assignment: currentAssignment,
  onClose,
}: RestrictionProps & { onClose(): void }): ReactNode {
  const submitOperations = useSubmitOperations();
  // A restriction or VIN edit that is pulled while the sheet is open must cause a conflict.
  const [assignment] = useState(currentAssignment);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(clearanceSchema),
    defaultValues: { authority: "" },
  });
  const dismissSheet = useSheetDismissal(formState.isDirty, onClose);
  const restrictionTitle = getRestrictionTitle(restriction);
  const submitClearance = handleSubmit(async ({ authority }) => {
    const isQueued = await submitOperations(
      [buildClearance(restriction, assignment, authority)],
      () => `${restrictionTitle} cleared`,
    );
    if (isQueued) onClose();
  });

  return (
    <Sheet
      title={`Clear ${restrictionTitle.toLowerCase()}`}
      subtitle={describeSelection([assignment])}
      onClose={dismissSheet}
      footer={
        <Button
          label="Record and clear"
          icon="lock-open"
          fill
          isLoading={formState.isSubmitting}
          onPress={submitClearance}
        />
      }
    >
      <ScopeBanner restriction={restriction} assignment={assignment} />
      <TextField
        control={control}
        name="authority"
        label="Authority"
        placeholder="The court order, waiver or permission, and who sent it"
        hint="Goes in the history of each order that it clears, where its agent can read it. Holds stay until you release them."
        multiline
      />
    </Sheet>
  );
}
