import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { TextField } from "@/components/form/TextField";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { Sheet } from "@/components/ui/Sheet";
import { SPACING } from "@/constants/theme";
import { useSaveOperations } from "@/hooks/useSave";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import type { AssetType, Photo } from "@/lib/api/types";
import {
  buildCaptionUpdate,
  captionFormSchema,
} from "@/lib/photos/captionForm";
import { GUIDED_CAPTIONS } from "@/lib/photos/guidedCaptions";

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
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(captionFormSchema),
    defaultValues: { caption: photo.caption },
  });
  const typedCaption = useWatch({ control, name: "caption" });
  const dismissSheet = useSheetDismissal(
    typedCaption !== photo.caption,
    onClose,
  );

  const saveCaption = handleSubmit(async ({ caption }) => {
    if (
      await saveOperations(
        [buildCaptionUpdate(photo, caption)],
        "Caption saved",
      )
    )
      onClose();
  });

  return (
    <Sheet
      title="Photo caption"
      onClose={dismissSheet}
      footer={<Button label="Save caption" fill onPress={saveCaption} />}
    >
      <TextField
        control={control}
        name="caption"
        label="Caption"
        placeholder="What does this photo show?"
        returnKeyType="done"
        onSubmitEditing={() => void saveCaption()}
      />
      <Row gap={SPACING.small} wrap style={styles.suggestions}>
        {GUIDED_CAPTIONS[assetType].map((caption) => (
          <Chip
            key={caption}
            label={caption}
            isSelected={caption === typedCaption}
            onPress={() =>
              setValue("caption", caption, { shouldValidate: true })
            }
          />
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ suggestions: { rowGap: 0 } });
