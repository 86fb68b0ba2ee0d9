import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { PhotoField } from "@/components/photos/PhotoField";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import type {
  HandoverFormInput,
  HandoverFormValues,
} from "@/lib/releases/handoverForm";
import { getNestedDraftKey } from "@/lib/store/draftPhotos";

interface HandoverPhotosSheetProps extends AssignmentProps {
  control: Control<HandoverFormInput, unknown, HandoverFormValues>;
  draftKey: string;
  onClose(): void;
}

/** Shows one empty field after the last photo. It offers no earlier photo of the assignment. */
export function HandoverPhotosSheet({
  assignment,
  control,
  draftKey,
  onClose,
}: HandoverPhotosSheetProps): ReactNode {
  const photoIds = useWatch({ control, name: "photo_ids" });
  const fieldCount = photoIds.findLastIndex(Boolean) + 2;
  return (
    <Sheet
      title="Photos as it leaves"
      subtitle="Of the vehicle only, never an ID. The recipient and the client see them."
      onClose={onClose}
      footer={<Button label="Done" fill onPress={onClose} />}
    >
      {photoIds.slice(0, fieldCount).map((_, index) => (
        <PhotoField
          key={index}
          control={control}
          name={`photo_ids.${index}`}
          label={`Photo ${index + 1}`}
          assignment={assignment}
          photos={[]}
          caption="At handover"
          draftKey={getNestedDraftKey(draftKey, String(index))}
        />
      ))}
    </Sheet>
  );
}
