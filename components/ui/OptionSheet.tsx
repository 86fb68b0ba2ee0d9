import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { SelectableRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import type { Option } from "@/lib/forms/options";

export type SheetOption<Value> = Option<Value> & { leading?: ReactNode };

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: SheetOption<Value>[];
  selectedValue?: Value;
  onSelect(value: Value): void;
  onClose(): void;
}

/** Picks one option, and closes. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(value: Value): void {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {options.map(({ value, label, description, leading }) => (
          <SelectableRow
            key={String(value)}
            role="radio"
            title={label}
            subtitle={description}
            leading={leading}
            isSelected={value === selectedValue}
            onPress={() => selectOption(value)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
