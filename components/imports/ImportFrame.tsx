import type { PropsWithChildren, ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";

export const IMPORT_STEP_TITLES = [
  "Choose a file",
  "Match the columns",
  "Check the rows",
  "Choose an agent",
];

export function ImportFrame({
  footer,
  children,
}: PropsWithChildren<{ footer: ReactNode }>): ReactNode {
  return (
    <Screen title="Import" navigationButton="close" footer={footer}>
      {children}
    </Screen>
  );
}
