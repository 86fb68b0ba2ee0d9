import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { SignatureRow } from "@/components/signatures/SignatureRow";
import { ListCard } from "@/components/ui/Card";
import { isSignatureDetached } from "@/lib/evidence/signatures";

interface SignaturesCardProps extends AssignmentProps {
  /** Restricts the card to the signatures of one report or recovery. */
  signatureIds?: string[];
  onRemove?(signatureId: string): void;
}

export function SignaturesCard({
  assignment,
  signatureIds,
  onRemove,
}: SignaturesCardProps): ReactNode {
  const signatures = assignment.signatures.filter(
    ({ id }) => signatureIds?.includes(id) ?? true,
  );
  if (signatures.length === 0) return null;
  return (
    <ListCard title="Signatures">
      {signatures.map((signature) => (
        <SignatureRow
          key={signature.id}
          assignment={assignment}
          signature={signature}
          isDetached={
            !signatureIds && isSignatureDetached(assignment, signature)
          }
          onRemove={onRemove}
        />
      ))}
    </ListCard>
  );
}
