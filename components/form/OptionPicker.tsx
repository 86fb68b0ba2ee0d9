import { useState, type ReactNode } from "react";

import { PickerButton } from "@/components/form/PickerButton";
import type { IconName } from "@/components/ui/Icon";
import { OptionSheet, type SheetOption } from "@/components/ui/OptionSheet";

export interface OptionPickerProps<Value> {
  label: string;
  options: SheetOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  icon?: IconName;
  placeholder?: string;
  hasError?: boolean;
}

/** Shows the chosen option, and opens the sheet that changes it. */
export function OptionPicker<Value>({
  label,
  options,
  value,
  onChange,
  ...buttonProps
}: OptionPickerProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
