import type { PropsWithChildren, ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useLayout } from "@/hooks/useLayout";

export const IMPORT_STEP_TITLES = [
  "Choose a file",
  "Match the columns",
  "What do these mean?",
  "Review changes",
];

interface ImportFrameProps extends PropsWithChildren {
  footer: ReactNode;
  /** Returns to the previous step. */
  onBack?(): void;
  isBackDisabled?: boolean;
}

export function ImportFrame({
  footer,
  onBack,
  isBackDisabled,
  children,
}: ImportFrameProps): ReactNode {
  const { hasLargeText } = useLayout();
  useHardwareBack(isBackDisabled ? undefined : onBack);
  return (
    <Screen
      title="Import"
      navigationButton="close"
      footer={
        <>
          {onBack && (
            <Button
              label="Back"
              variant="secondary"
              fill={hasLargeText}
              disabled={isBackDisabled}
              onPress={onBack}
            />
          )}
          {footer}
        </>
      }
    >
      {children}
    </Screen>
  );
}
