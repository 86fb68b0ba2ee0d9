import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ListRow } from "@/components/ui/ListRow";
import type { Signature } from "@/lib/api/types";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { SIGNER_ROLE_LABELS } from "@/lib/signatures/labels";

export function SignatureRow({
  signature,
}: AssignmentProps & { signature: Signature }): ReactNode {
  return (
    <ListRow
      title={signature.signer_name}
      subtitle={joinDetails(
        SIGNER_ROLE_LABELS[signature.signer_role],
        formatDateTime(signature.signed_at),
      )}
    />
  );
}
