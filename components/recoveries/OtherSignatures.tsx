import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { SignaturesCard } from "@/components/signatures/SignaturesCard";
import { Button } from "@/components/ui/Button";

/** The optional signatures that the recovery report prints beside the agent's. */
export function OtherSignatures({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const signatureIds = assignment.signatures
    .filter(
      ({ signer_role, is_for_report }) =>
        signer_role !== "agent" && !is_for_report,
    )
    .map(({ id }) => id);
  return (
    <>
      <SignaturesCard assignment={assignment} signatureIds={signatureIds} />
      <Button
        label="Add a signature (optional)"
        icon="add"
        variant="dashed"
        onPress={() =>
          router.push(`/assignments/${assignment.id}/signature?role=debtor`)
        }
      />
    </>
  );
}
