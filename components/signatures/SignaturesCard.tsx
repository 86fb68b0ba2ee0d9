import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { SignatureRow } from "@/components/signatures/SignatureRow";
import { ListCard } from "@/components/ui/Card";

interface SignaturesCardProps extends AssignmentProps {
  /** Restricts the card to one report's signatures. */
  signatureIds?: string[];
}

export function SignaturesCard({
  assignment,
  signatureIds,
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
        />
      ))}
    </ListCard>
  );
}
