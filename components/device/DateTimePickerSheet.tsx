import type { PropsWithChildren, ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";

interface DateTimePickerSheetProps extends PropsWithChildren {
  title: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Wraps a picker that has no native dialog. */
export function DateTimePickerSheet({
  title,
  onConfirm,
  onCancel,
  children,
}: DateTimePickerSheetProps): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={onConfirm} fill />}
    >
      {children}
    </Sheet>
  );
}
