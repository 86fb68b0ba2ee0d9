import { startTransition, useOptimistic, type ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { TextInput, type TextInputProps } from "@/components/ui/TextInput";

interface SearchBarProps extends Partial<TextInputProps> {
  value: string;
  placeholder: string;
  onChangeText(text: string): void;
}

/**
 * Shows a character at once, and calls `onChangeText` in a transition, so that typing never
 * waits for results. A clear button replaces `trailing` while the input has text.
 */
export function SearchBar({
  value,
  trailing,
  onChangeText,
  ...props
}: SearchBarProps): ReactNode {
  const [text, setText] = useOptimistic(value);

  function changeText(newText: string): void {
    startTransition(() => {
      setText(newText);
      onChangeText(newText);
    });
  }

  const clearButton = (
    <IconButton
      icon="close-circle"
      color="secondaryText"
      accessibilityLabel="Clear search"
      onPress={() => changeText("")}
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
      value={text}
      trailing={text ? clearButton : trailing}
      onChangeText={changeText}
      {...props}
    />
  );
}
