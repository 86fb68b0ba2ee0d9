import type { ReactNode } from "react";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { useInputDelay } from "@/hooks/useInputDelay";

const DOUBLE_TAP_INTERVAL_MS = 600;

/** Disabled briefly after mount, so that it ignores a double tap on the button that it replaces. */
export function DelayedButton(props: Omit<ButtonProps, "disabled">): ReactNode {
  return <Button {...props} disabled={useInputDelay(DOUBLE_TAP_INTERVAL_MS)} />;
}
