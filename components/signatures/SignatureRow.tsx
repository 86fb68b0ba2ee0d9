import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { PhotoImage } from "@/components/photos/PhotoImage";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { RADII, SIGNATURE_COLORS } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useConfirmation } from "@/hooks/useConfirmation";
import type { Signature } from "@/lib/api/types";
import {
  PAD_HEIGHT,
  PAD_WIDTH,
  SIGNER_ROLE_LABELS,
} from "@/lib/evidence/signatures";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";

const REMOVAL_PROMPT = {
  title: "Remove this signature?",
  message:
    "It comes off the report, and can’t be put back. The assignment keeps a record of it.",
  confirmLabel: "Remove signature",
  isDestructive: true,
};

interface SignatureRowProps extends AssignmentProps {
  signature: Signature;
  isDetached: boolean;
  /** Offers to detach the signature from a draft report. */
  onRemove?(signatureId: string): void;
}

export function SignatureRow({
  assignment,
  signature,
  isDetached,
  onRemove,
}: SignatureRowProps): ReactNode {
  const styles = useStyles();
  const requestConfirmation = useConfirmation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { signer_name, signer_role, signed_at, image_photo_id } = signature;
  const photo = assignment.photos.find(({ id }) => id === image_photo_id);
  const subtitle = joinDetails(
    SIGNER_ROLE_LABELS[signer_role],
    formatDateTime(signed_at),
    isDetached && "Not on any report",
  );

  async function removeSignature(): Promise<void> {
    if (await requestConfirmation(REMOVAL_PROMPT)) onRemove?.(signature.id);
  }

  if (!photo) return <ListRow title={signer_name} subtitle={subtitle} />;
  return (
    <>
      <ListRow
        title={signer_name}
        subtitle={subtitle}
        trailing={
          <PhotoImage
            photo={photo}
            contentFit="contain"
            style={[styles.image, styles.thumbnail]}
          />
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={signer_name}
          subtitle={subtitle}
          onClose={() => setIsSheetOpen(false)}
          footer={
            onRemove && (
              <Button
                label="Remove from report"
                variant="destructiveSecondary"
                fill
                onPress={removeSignature}
              />
            )
          }
        >
          <PhotoImage
            photo={photo}
            size="full"
            contentFit="contain"
            accessibilityLabel={`Signature of ${signer_name}`}
            style={styles.image}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  image: {
    width: "100%",
    aspectRatio: PAD_WIDTH / PAD_HEIGHT,
    borderRadius: RADII.cell,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: SIGNATURE_COLORS.background,
  },
  thumbnail: { width: 84 },
}));
