import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { TextInput, type TextInputProps } from "@/components/ui/TextInput";

interface SearchBarProps extends Partial<TextInputProps> {
  value: string;
  placeholder: string;
  onChangeText(text: string): void;
}

/** A clear button replaces `trailing` while the input has text. */
export function SearchBar({ trailing, ...props }: SearchBarProps): ReactNode {
  const clearButton = (
    <IconButton
      icon="close-circle"
      color="secondaryText"
      accessibilityLabel="Clear search"
      onPress={() => props.onChangeText("")}
    />
  );
  return (
    <TextInput
      role="searchbox"
      accessibilityLabel="Search"
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={props.value ? clearButton : trailing}
      {...props}
    />
  );
}
