import type { ReactNode } from "react";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";

interface ChecklistRowProps {
  title: string;
  subtitle: string;
  isDone: boolean;
  /** Without a button, the whole row is pressable. */
  button?: Pick<ButtonProps, "label" | "accessibilityLabel">;
  onPress(): void;
}

export function ChecklistRow({
  isDone,
  button,
  onPress,
  ...textProps
}: ChecklistRowProps): ReactNode {
  return (
    <ListRow
      {...textProps}
      leading={
        <IconTile
          icon={isDone ? "checkmark" : "alert"}
          tone={isDone ? "success" : "danger"}
          shape="circle"
        />
      }
      trailing={
        button && (
          <Button
            {...button}
            variant="secondary"
            size="small"
            onPress={onPress}
          />
        )
      }
      onPress={button ? undefined : onPress}
    />
  );
}
