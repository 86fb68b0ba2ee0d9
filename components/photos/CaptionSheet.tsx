import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import { SuggestionField } from "@/components/form/SuggestionField";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useSaveOperations } from "@/hooks/useSave";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import type { AssetType, Photo } from "@/lib/api/types";
import {
  buildCaptionUpdate,
  captionFormSchema,
  GUIDED_CAPTIONS,
} from "@/lib/evidence/photoCaptions";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";

interface CaptionSheetProps {
  photo: Photo;
  assetType: AssetType;
  onClose(): void;
}

export function CaptionSheet({
  photo,
  assetType,
  onClose,
}: CaptionSheetProps): ReactNode {
  const saveOperations = useSaveOperations();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(captionFormSchema),
    defaultValues: { caption: photo.caption },
  });
  const typedCaption = useWatch({ control, name: "caption" });
  const dismissSheet = useSheetDismissal(
    typedCaption !== photo.caption,
    onClose,
  );

  const saveCaption = handleSubmit(async ({ caption }) => {
    const operations = [buildCaptionUpdate(photo, caption)];
    if (await saveOperations(operations, "Caption saved")) onClose();
  });

  return (
    <Sheet
      title="Photo caption"
      onClose={dismissSheet}
      footer={<Button label="Save caption" fill onPress={saveCaption} />}
    >
      <SuggestionField
        control={control}
        name="caption"
        label="Caption"
        placeholder="What does this photo show?"
        hint={AUDIENCE_HINTS.client}
        suggestions={GUIDED_CAPTIONS[assetType]}
        returnKeyType="done"
        onSubmitEditing={() => void saveCaption()}
      />
    </Sheet>
  );
}
