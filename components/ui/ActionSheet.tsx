import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";

export interface SheetAction {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  onClose(): void;
}

export function ActionList({
  actions,
}: Pick<ActionSheetProps, "actions">): ReactNode {
  return (
    <ListCard>
      {actions.map((action) => {
        const tone = action.isDestructive ? "danger" : undefined;
        return (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            titleColor={tone}
            leading={<IconTile icon={action.icon} tone={tone} />}
            onPress={action.onPress}
          />
        );
      })}
    </ListCard>
  );
}

/** A menu that closes before it runs the chosen action. */
export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactNode {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <ActionList
        actions={actions.map((action) => ({
          ...action,
          onPress: () => runAction(action),
        }))}
      />
    </Sheet>
  );
}
