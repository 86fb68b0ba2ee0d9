import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { SignaturesCard } from "@/components/signatures/SignaturesCard";
import { SurrenderForm } from "@/components/surrender/SurrenderForm";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/context/SessionContext";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useShareDocument } from "@/hooks/useShareDocument";
import { getSurrenderFormDownload } from "@/lib/assignments/documents";
import {
  canSignSurrenderForm,
  findSurrenderSignature,
  getSurrenderDraftKey,
} from "@/lib/evidence/surrenderForm";

/** The signed form, or the form to sign. */
export function SurrenderScreen({ assignment }: AssignmentProps): ReactNode {
  const { drafts } = useSession();
  const company = useOfflineState((state) => state.company);
  const shareDocument = useShareDocument();
  const signature = findSurrenderSignature(assignment);
  const canSign = canSignSurrenderForm(assignment);
  // Decided once, so that a pull never closes the form under the signer's finger.
  const [isSigning, setIsSigning] = useState(
    () =>
      (canSign && !signature) ||
      drafts.getDraft(getSurrenderDraftKey(assignment.id)) !== undefined,
  );

  if (isSigning && company)
    return <SurrenderForm assignment={assignment} company={company} />;
  return (
    <Screen
      title="Surrender form"
      footer={
        signature && (
          <>
            {canSign && (
              <Button
                label="Sign again"
                variant="secondary"
                onPress={() => setIsSigning(true)}
              />
            )}
            <Button
              label="Share PDF"
              icon="share-outline"
              fill
              onPress={() =>
                shareDocument(getSurrenderFormDownload(assignment))
              }
            />
          </>
        )
      }
    >
      <ScrollContent>
        {signature ? (
          <>
            <Card title="Signed statement">
              <Text selectable>{signature.surrender_statement}</Text>
            </Card>
            <SignaturesCard
              assignment={assignment}
              signatureIds={[signature.id]}
            />
          </>
        ) : (
          <EmptyState
            icon="pencil"
            title="No surrender form"
            message="One can be signed for a voluntary assignment that isn’t on hold or closed."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
