import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { AttachmentRow } from "@/components/attachments/AttachmentRow";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { findAttachment } from "@/lib/assignments/attachments";
import {
  canSignSurrenderForm,
  findSurrenderSignature,
} from "@/lib/evidence/surrenderForm";
import { formatTimePhrase } from "@/lib/format/dates";
import { canEditAssignment } from "@/lib/rules/statusRules";

/** The client's order and the surrender form, where they apply. */
export function PaperworkCard({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const canEdit = canEditAssignment(useCurrentUser(), assignment);
  const attachment = findAttachment(assignment);
  const signature = findSurrenderSignature(assignment);
  const hasSurrenderRow =
    Boolean(signature) || canSignSurrenderForm(assignment);
  if (!attachment && !canEdit && !hasSurrenderRow) return null;

  return (
    <ListCard>
      {attachment && (
        <AttachmentRow assignment={assignment} attachment={attachment} />
      )}
      {!attachment && canEdit && (
        <ListRow
          title="Attach the client’s order"
          subtitle="A PDF or photo for the agent to show"
          leading={<IconTile icon="document-attach" />}
          onPress={() => router.push(`/assignments/${assignment.id}/order`)}
        />
      )}
      {hasSurrenderRow && (
        <ListRow
          title="Surrender form"
          subtitle={
            signature
              ? `Signed by ${signature.signer_name} ${formatTimePhrase(signature.signed_at)}`
              : "Not signed yet"
          }
          leading={
            <IconTile icon="pencil" tone={signature ? undefined : "warning"} />
          }
          onPress={() => router.push(`/assignments/${assignment.id}/surrender`)}
        />
      )}
    </ListCard>
  );
}
