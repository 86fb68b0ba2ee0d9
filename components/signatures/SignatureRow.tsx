import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { PhotoImage } from "@/components/photos/PhotoImage";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { RADII, SIGNATURE_COLORS } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import type { Signature } from "@/lib/api/types";
import {
  PAD_HEIGHT,
  PAD_WIDTH,
  SIGNER_ROLE_LABELS,
} from "@/lib/evidence/signatures";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";

export function SignatureRow({
  assignment,
  signature,
}: AssignmentProps & { signature: Signature }): ReactNode {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { signer_name, signer_role, signed_at, image_photo_id } = signature;
  const photo = assignment.photos.find(({ id }) => id === image_photo_id);
  const subtitle = joinDetails(
    SIGNER_ROLE_LABELS[signer_role],
    formatDateTime(signed_at),
  );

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
