import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { SuggestionField } from "@/components/form/SuggestionField";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useSaveOperations } from "@/hooks/useSave";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import type { Photo } from "@/lib/api/types";
import {
  buildPhotoWithdrawal,
  WITHDRAWAL_REASONS,
  withdrawalFormSchema,
} from "@/lib/evidence/photoWithdrawals";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";

interface WithdrawalSheetProps {
  photo: Photo;
  onWithdrawn(): void;
  onClose(): void;
}

export function WithdrawalSheet({
  photo,
  onWithdrawn,
  onClose,
}: WithdrawalSheetProps): ReactNode {
  const saveOperations = useSaveOperations();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(withdrawalFormSchema),
    defaultValues: { reason: "" },
  });
  const dismissSheet = useSheetDismissal(formState.isDirty, onClose);

  const withdrawPhoto = handleSubmit(async ({ reason }) => {
    const operations = [buildPhotoWithdrawal(photo, reason)];
    if (await saveOperations(operations, "Photo withdrawn")) onWithdrawn();
  });

  return (
    <Sheet
      title="Withdraw this photo?"
      onClose={dismissSheet}
      footer={
        <Button
          label="Withdraw"
          variant="destructive"
          fill
          onPress={withdrawPhoto}
        />
      }
    >
      <Text color="secondaryText">
        This removes it from the gallery, the photo count and every document.
        Only managers can still open it. You can’t undo this.
      </Text>
      <SuggestionField
        control={control}
        name="reason"
        label="Reason"
        placeholder="What’s wrong with it?"
        hint={AUDIENCE_HINTS.history}
        suggestions={WITHDRAWAL_REASONS}
        returnKeyType="done"
      />
    </Sheet>
  );
}
