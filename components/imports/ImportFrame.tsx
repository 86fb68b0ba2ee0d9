import type { PropsWithChildren, ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useLayout } from "@/hooks/useLayout";

export const IMPORT_STEP_TITLES = [
  "Choose a file",
  "Match the columns",
  "Check the rows",
  "Choose an agent",
];

interface ImportFrameProps extends PropsWithChildren {
  footer: ReactNode;
  /** Returns to the previous step. */
  onBack?(): void;
}

export function ImportFrame({
  footer,
  onBack,
  children,
}: ImportFrameProps): ReactNode {
  const { hasLargeText } = useLayout();
  useHardwareBack(onBack);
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
