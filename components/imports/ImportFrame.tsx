import type { PropsWithChildren, ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useLayout } from "@/hooks/useLayout";

/** Below this width, a long action can leave Back on a line of its own. */
const MIN_SINGLE_LINE_FOOTER_WIDTH = 360;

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
  const { contentWidth, hasLargeText } = useLayout();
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
              fill={hasLargeText || contentWidth < MIN_SINGLE_LINE_FOOTER_WIDTH}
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
